import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";
import { reportActionError } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { BIOMETRIC_METHODS } from "../biometricMethods";
import { useAuthenticationCapabilities } from "../hooks/useAuthenticationCapabilities";
import { CurrentPasscodeStep } from "./CurrentPasscodeStep";

interface UnlockStepProps {
  description: string;
  onUnlock(): void;
  onForgot(): void;
}

/** Prompts for biometrics at once when they are enabled. The keypad is the fallback. */
export function UnlockStep({ description, onUnlock, onForgot }: UnlockStepProps): ReactNode {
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
      onForgot={onForgot}
    />
  );
}
