import { formatCount } from "@joinery/core/common/formatCount";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";
import { Button } from "@/components/Button";
import { reportActionError } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import {
  BIOMETRIC_METHODS,
  useAuthenticationCapabilities,
  useLockoutSecondCount,
} from "../hooks/usePasscode";
import { type KeyProps, PasscodeEntry } from "./PasscodeEntry";

interface CurrentPasscodeStepProps {
  description: string;
  extraKey?: KeyProps;
  onSubmit(passcode: string): Promise<void>;
  onResetRequest(): void;
}

export function CurrentPasscodeStep({
  onResetRequest,
  ...props
}: CurrentPasscodeStepProps): ReactNode {
  const secondCount = useLockoutSecondCount();
  const lockoutMessage = `Too many wrong entries.\nTry again in ${formatCount(secondCount, "second")}.`;
  return (
    <PasscodeEntry
      title="Enter your passcode"
      lockoutMessage={secondCount > 0 ? lockoutMessage : undefined}
      {...props}
    >
      <Button variant="text" label="Forgot passcode?" onPress={onResetRequest} />
    </PasscodeEntry>
  );
}

interface UnlockStepProps {
  description: string;
  onUnlock(): void;
  onResetRequest(): void;
}

/** Prompts for biometrics at once when they are enabled. The keypad is the fallback. */
export function UnlockStep({ description, onUnlock, onResetRequest }: UnlockStepProps): ReactNode {
  const { lock } = useServices();
  const isBiometricEnabled = useStore(lock.passcodeStore, (status) => status.isBiometricEnabled);
  const biometricType = useAuthenticationCapabilities()?.biometricType;
  const method = isBiometricEnabled && biometricType ? BIOMETRIC_METHODS[biometricType] : undefined;
  const biometricUnlock = useMutation({
    mutationFn: () => lock.unlockWithBiometrics(),
    onError: (error) => reportActionError(error),
  });

  function promptForBiometrics(): void {
    if (biometricUnlock.isPending) return;
    biometricUnlock.mutate(undefined, { onSuccess: (isUnlocked) => isUnlocked && onUnlock() });
  }

  const handleMethodLoaded = useEffectEvent(promptForBiometrics);
  useEffect(() => {
    if (method) handleMethodLoaded();
  }, [method]);

  return (
    <CurrentPasscodeStep
      description={description}
      extraKey={method && { ...method, onPress: promptForBiometrics }}
      onSubmit={(passcode) => lock.unlockWithPasscode(passcode).then(onUnlock)}
      onResetRequest={onResetRequest}
    />
  );
}
