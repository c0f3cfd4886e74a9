import {
  AuthorizationRequiredError,
  type PasscodeAuthorization,
} from "@joinery/core/lock/PasscodeSettingsService";
import { type ReactNode, useState } from "react";
import { useServices } from "@/lib/services";
import { showToast } from "@/lib/toastStore";
import { NewPasscodeStep } from "./NewPasscodeStep";
import { OwnerVerificationStep } from "./OwnerVerificationStep";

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
