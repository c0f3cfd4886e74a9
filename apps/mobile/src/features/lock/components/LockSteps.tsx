import { type ReactNode, useState } from "react";
import { useContinuation } from "@/lib/continuation";
import { useServices } from "@/lib/services";
import { showToast } from "@/lib/toastStore";
import { CurrentPasscodeStep } from "./CurrentPasscodeStep";
import { PasscodeSetupSteps, type SetupState } from "./PasscodeSetupSteps";
import { UnlockStep } from "./UnlockStep";

export const LOCK_ACTIONS = [
  "unlock",
  "continue",
  "set",
  "change",
  "remove",
  "enableBiometrics",
] as const;

const DESCRIPTIONS = {
  unlock: "Hidden projects lock again after 60 seconds away from Joinery, or when it restarts.",
  continue: "Unlock to continue. Hidden projects lock after 60 seconds away from Joinery.",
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

export function LockSteps({ action, initialSetupState }: LockStepsProps): ReactNode {
  const { lock, passcodeSettings } = useServices();
  const [setupState, setSetupState] = useState(initialSetupState);
  const continueAction = useContinuation("/lock");
  const isUnlocking = action === "unlock" || action === "continue";
  const startReset = (): void => setSetupState({ needsVerification: true });

  async function finishSetup(passcode: string): Promise<void> {
    if (isUnlocking) await lock.unlockWithPasscode(passcode);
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
  if (isUnlocking)
    return (
      <UnlockStep
        description={DESCRIPTIONS[action]}
        onUnlock={continueAction}
        onForgot={startReset}
      />
    );
  return (
    <CurrentPasscodeStep
      description={DESCRIPTIONS[action]}
      onSubmit={submitCurrentPasscode}
      onForgot={startReset}
    />
  );
}
