import { getUserMessage } from "@joinery/core/common/UserError";
import type { UnlockPurpose } from "@joinery/core/projects/UnlockRequiredError";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useId, useState } from "react";
import { z } from "zod";
import { Notice } from "@/components/Notice";
import { ScrollScreen } from "@/components/Screen";
import { Spinner } from "@/components/Spinner";
import { useContinuation } from "@/lib/continuation";
import { useServices } from "@/lib/services";
import { showToast } from "@/lib/toastStore";
import { PasscodeSetupSteps, type SetupState } from "./PasscodeSetupSteps";
import { CurrentPasscodeStep, UnlockStep } from "./UnlockSteps";

const LOCK_ACTIONS = ["unlock", "set", "change", "remove", "enableBiometrics"] as const;

const DESCRIPTIONS_BY_PURPOSE = new Map<unknown, string>(
  Object.entries({
    project: "Unlock to continue. Hidden projects lock after 60 seconds away.",
    signIn: "Unlock to sign in and upload this device's projects, hidden ones too.",
    removeData: "Unlock to remove the projects from this device, hidden ones too.",
    deleteAccount: "Your account has hidden projects. Unlock before you delete it.",
  } satisfies Record<UnlockPurpose, string>),
);

const DESCRIPTIONS = {
  unlock: "Hidden projects lock again after 60 seconds away, or at a restart.",
  set: "You can choose a new one next.",
  change: "You can choose a new one next.",
  remove: "Hidden projects stay hidden until you set a passcode again.",
  enableBiometrics: "Every face or fingerprint saved on this device will be able to unlock.",
};

interface LockStepsProps {
  action: (typeof LOCK_ACTIONS)[number];
  /** Null when the device has a passcode. */
  initialSetupState: SetupState | null;
}

function LockSteps({ action, initialSetupState }: LockStepsProps): ReactNode {
  const { lock, passcodeSettings } = useServices();
  const [setupState, setSetupState] = useState(initialSetupState);
  const continueAction = useContinuation("/lock");
  const purposeDescription = DESCRIPTIONS_BY_PURPOSE.get(useLocalSearchParams().purpose);
  const startReset = (): void => setSetupState({ needsVerification: true });

  async function finishSetup(passcode: string): Promise<void> {
    if (action === "unlock") await lock.unlockWithPasscode(passcode);
    continueAction();
  }

  async function submitCurrentPasscode(passcode: string): Promise<void> {
    if (action === "remove") {
      await passcodeSettings.removePasscode(passcode);
      showToast({ message: "Passcode removed" });
      continueAction();
    } else if (action === "enableBiometrics") {
      await passcodeSettings.enableBiometrics(passcode);
      continueAction();
    } else {
      const authorization = await passcodeSettings.authorizeWithPasscode(passcode);
      setSetupState({ needsVerification: false, authorization });
    }
  }

  if (setupState) return <PasscodeSetupSteps initialState={setupState} onSaved={finishSetup} />;
  if (action === "unlock")
    return (
      <UnlockStep
        description={purposeDescription ?? DESCRIPTIONS.unlock}
        onUnlock={continueAction}
        onResetRequest={startReset}
      />
    );
  return (
    <CurrentPasscodeStep
      description={DESCRIPTIONS[action]}
      onSubmit={submitCurrentPasscode}
      onResetRequest={startReset}
    />
  );
}

const actionSchema = z.enum(LOCK_ACTIONS).catch("unlock");

const TITLES = {
  unlock: "Hidden projects",
  set: "Set a passcode",
  change: "Change passcode",
  remove: "Remove passcode",
  enableBiometrics: "Biometric unlock",
};

/** Runs the route's `action` parameter, then goes back. Without a passcode, it sets one. */
export function LockScreen(): ReactNode {
  const { lock, passcodeSettings } = useServices();
  const action = actionSchema.parse(useLocalSearchParams().action);
  const setupQuery = useQuery({
    // Each visit has its own key, so that it never starts from a cached answer.
    queryKey: ["passcodeSetupState", useId()],
    async queryFn(): Promise<SetupState | null> {
      if ((await lock.loadPasscodeStatus()).hasPasscode) return null;
      return { needsVerification: await passcodeSettings.isAuthorizationRequired() };
    },
  });
  return (
    <ScrollScreen title={TITLES[action]}>
      {setupQuery.isPending && <Spinner />}
      {setupQuery.isError && (
        <Notice
          isError
          message={getUserMessage(setupQuery.error)}
          action={{ label: "Try again", onPress: setupQuery.refetch }}
        />
      )}
      {setupQuery.isSuccess && <LockSteps action={action} initialSetupState={setupQuery.data} />}
    </ScrollScreen>
  );
}
