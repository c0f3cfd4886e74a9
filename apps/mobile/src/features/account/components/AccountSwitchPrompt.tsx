import type { PendingAccountSwitch } from "@joinery/core/account/AccountService";
import { useMutation } from "@tanstack/react-query";
import { UserSwitchIcon } from "phosphor-react-native/src/icons/UserSwitch";
import { type ReactNode, useEffect } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { goBack } from "@/lib/navigation";
import { reportActionError } from "@/lib/runAction";
import { describeDataRemoval } from "../describeDataRemoval";

interface AccountSwitchPromptProps {
  accountSwitch: PendingAccountSwitch;
  onSwitched(): void;
}

/** Asks before another account replaces the local data. Leaving the screen cancels the switch. */
export function AccountSwitchPrompt({
  accountSwitch,
  onSwitched,
}: AccountSwitchPromptProps): ReactNode {
  const confirmation = useMutation({
    mutationFn: accountSwitch.confirm,
    onSuccess: onSwitched,
    onError: reportActionError,
  });
  useEffect(() => accountSwitch.cancel, [accountSwitch]);
  return (
    <EmptyState
      icon={UserSwitchIcon}
      title="Replace the projects on this device?"
      description={`They belong to ${accountSwitch.ownerEmail}, and switching accounts removes them from this device. ${describeDataRemoval(accountSwitch.unsyncedChangeCount)}`}
    >
      <Button
        variant="destructive"
        label="Replace and sign in"
        isBusy={confirmation.isPending}
        onPress={confirmation.mutate}
      />
      <Button variant="text" label="Keep them and cancel" onPress={() => goBack("/settings")} />
    </EmptyState>
  );
}
