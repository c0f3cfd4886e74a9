import { getUserMessage, UserError } from "@joinery/core/common/UserError";
import {
  AuthorizationRequiredError,
  type PasscodeAuthorization,
} from "@joinery/core/lock/PasscodeSettingsService";
import { useMutation } from "@tanstack/react-query";
import { LockIcon } from "phosphor-react-native/src/icons/Lock";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Spinner } from "@/components/Spinner";
import { Text } from "@/components/Text";
import { CodeForm } from "@/features/account/components/SignInForms";
import { useServices } from "@/lib/services";
import { showToast } from "@/lib/toastStore";
import { useAuthenticationCapabilities } from "../hooks/usePasscode";
import { PasscodeEntry } from "./PasscodeEntry";

const NO_METHOD_HINT = "Turn on a screen lock in this device's settings, then come back here.";

interface OwnerVerificationStepProps {
  onAuthorized(authorization: PasscodeAuthorization): void;
}

/** Asks for the device's own authentication or an emailed code. */
function OwnerVerificationStep({ onAuthorized }: OwnerVerificationStepProps): ReactNode {
  const { account, lock, passcodeSettings } = useServices();
  const ownerEmail = useStore(account.store, (state) => state.ownerEmail);
  const hasPasscode = useStore(lock.passcodeStore, (status) => status.hasPasscode);
  const capabilities = useAuthenticationCapabilities();
  const [isCodeSent, setIsCodeSent] = useState(false);
  const request = useMutation({
    async mutationFn(method: "screenLock" | "email"): Promise<void> {
      if (method === "email") return account.requestOwnerCode().then(() => setIsCodeSent(true));
      const authorization = await passcodeSettings.authorizeWithScreenLock();
      if (!authorization) throw new UserError("The device didn't confirm it. Try again.");
      onAuthorized(authorization);
    },
  });

  if (!capabilities) return <Spinner />;
  if (ownerEmail && isCodeSent) {
    return (
      <CodeForm
        email={ownerEmail}
        onSubmit={(code) => passcodeSettings.authorizeWithEmailCode(code).then(onAuthorized)}
        onResend={() => account.requestOwnerCode()}
      />
    );
  }

  const purpose = hasPasscode
    ? "Then choose a new passcode. Your hidden projects are kept."
    : "This device has hidden projects and no passcode. Once you have confirmed, you can set one.";
  const hasMethod = capabilities.hasScreenLock || ownerEmail !== null;
  return (
    <EmptyState
      icon={LockIcon}
      title="Confirm that it's you"
      description={hasMethod ? purpose : NO_METHOD_HINT}
    >
      <View className="gap-2">
        {capabilities.hasScreenLock && (
          <Button
            label="Use screen lock"
            isDisabled={request.isPending}
            onPress={() => request.mutate("screenLock")}
          />
        )}
        {ownerEmail !== null && (
          <>
            <Button
              variant={capabilities.hasScreenLock ? "secondary" : "primary"}
              label="Email me a code"
              isBusy={request.isPending && request.variables === "email"}
              onPress={() => request.mutate("email")}
            />
            <Button
              variant="text"
              label="I already have a code"
              onPress={() => setIsCodeSent(true)}
            />
          </>
        )}
        {request.isError && (
          <Text role="alert" variant="caption" tone="danger" className="text-center">
            {getUserMessage(request.error)}
          </Text>
        )}
      </View>
    </EmptyState>
  );
}

interface NewPasscodeStepProps {
  /** Runs once the same passcode has been entered twice. */
  onSubmit(passcode: string): Promise<void>;
}

function NewPasscodeStep({ onSubmit }: NewPasscodeStepProps): ReactNode {
  const [firstEntry, setFirstEntry] = useState<string | null>(null);

  async function submitEntry(passcode: string): Promise<void> {
    if (firstEntry === null) return setFirstEntry(passcode);
    if (passcode === firstEntry) return onSubmit(passcode);
    setFirstEntry(null);
    throw new UserError("The two passcodes didn't match. Start again.");
  }

  return (
    <PasscodeEntry
      title={firstEntry === null ? "Choose a new passcode" : "Repeat the new passcode"}
      description="Four digits unlock your hidden projects on this device."
      onSubmit={submitEntry}
    />
  );
}

export interface SetupState {
  needsVerification: boolean;
  authorization?: PasscodeAuthorization;
}

interface PasscodeSetupStepsProps {
  initialState: SetupState;
  onSaved(passcode: string): Promise<void>;
}

export function PasscodeSetupSteps({ initialState, onSaved }: PasscodeSetupStepsProps): ReactNode {
  const { passcodeSettings } = useServices();
  const [state, setState] = useState(initialState);

  async function savePasscode(passcode: string): Promise<void> {
    try {
      await passcodeSettings.setPasscode(passcode, state.authorization);
    } catch (error) {
      // The app locked meanwhile, or sync brought a hidden project.
      if (error instanceof AuthorizationRequiredError) return setState({ needsVerification: true });
      throw error;
    }
    showToast({ message: "Passcode saved" });
    await onSaved(passcode);
  }

  if (!state.needsVerification) return <NewPasscodeStep onSubmit={savePasscode} />;
  return (
    <OwnerVerificationStep
      onAuthorized={(authorization) => setState({ needsVerification: false, authorization })}
    />
  );
}
