import type { PendingAccountSwitch } from "@joinery/core/account/AccountService";
import { useMutation } from "@tanstack/react-query";
import { type ReactNode, useEffect } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Text } from "@/components/Text";
import { goBack } from "@/lib/navigation";
import { runAction } from "@/lib/runAction";
import { RemovalNotices } from "./RemovalNotices";

interface AccountSwitchPromptProps {
  accountSwitch: PendingAccountSwitch;
  onSwitched(): void;
}

/** Asks what becomes of another account's local data. Leaving the screen cancels the sign-in. */
export function AccountSwitchPrompt({
  accountSwitch,
  onSwitched,
}: AccountSwitchPromptProps): ReactNode {
  const { ownerEmail, nextEmail } = accountSwitch;
  const addition = useMutation({ mutationFn: accountSwitch.addLocalData, onSuccess: onSwitched });
  const removal = useMutation({ mutationFn: accountSwitch.confirm, onSuccess: onSwitched });
  useEffect(() => accountSwitch.cancel, [accountSwitch]);
  return (
    <>
      <Text tone="secondary">
        {ownerEmail === nextEmail
          ? `The account for ${ownerEmail} no longer existed, so this is a new one. The projects on this device are from the old account.`
          : `The projects on this device belong to ${ownerEmail}. Choose what happens to them.`}
      </Text>
      <Card className="gap-3 p-3.5">
        <Text role="heading" variant="title">
          Add them to this account
        </Text>
        <Text variant="caption" tone="secondary">
          They stay on this device and are uploaded to {nextEmail}, hidden ones too.
        </Text>
        <Button
          label="Add and sign in"
          isBusy={addition.isPending}
          isDisabled={removal.isPending}
          onPress={() => runAction(addition.mutateAsync)}
        />
      </Card>
      <Card className="gap-3 p-3.5">
        <Text role="heading" variant="title">
          Remove them from this device
        </Text>
        <RemovalNotices summary={accountSwitch} />
        <Button
          variant="destructive"
          label="Replace and sign in"
          isBusy={removal.isPending}
          isDisabled={addition.isPending}
          onPress={() => runAction(removal.mutateAsync)}
        />
      </Card>
      <Button variant="text" label="Keep them and cancel" onPress={() => goBack("/settings")} />
    </>
  );
}
