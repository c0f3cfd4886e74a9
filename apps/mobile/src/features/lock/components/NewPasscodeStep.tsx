import { UserError } from "@joinery/core/common/UserError";
import { type ReactNode, useState } from "react";
import { PasscodeEntry } from "./PasscodeEntry";

interface NewPasscodeStepProps {
  /** Runs once the same passcode has been entered twice. */
  onSubmit(passcode: string): Promise<void>;
}

export function NewPasscodeStep({ onSubmit }: NewPasscodeStepProps): ReactNode {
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
