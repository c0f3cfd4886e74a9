import { formatCount } from "@joinery/core/common/formatCount";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { useLockoutSecondCount } from "../hooks/useLockoutSecondCount";
import type { KeyProps } from "./Keypad";
import { PasscodeEntry } from "./PasscodeEntry";

interface CurrentPasscodeStepProps {
  description: string;
  extraKey?: KeyProps;
  onSubmit(passcode: string): Promise<void>;
  onForgot(): void;
}

export function CurrentPasscodeStep({ onForgot, ...props }: CurrentPasscodeStepProps): ReactNode {
  const secondCount = useLockoutSecondCount();
  const lockoutMessage = `Too many wrong entries.\nTry again in ${formatCount(secondCount, "second")}.`;
  return (
    <PasscodeEntry
      title="Enter your passcode"
      lockoutMessage={secondCount > 0 ? lockoutMessage : undefined}
      {...props}
    >
      <Button variant="text" label="Forgot passcode?" onPress={onForgot} />
    </PasscodeEntry>
  );
}
