import { IncompleteSyncError } from "@joinery/core/account/AccountService";
import type { RemovalSummary } from "@joinery/core/account/LocalData";
import { formatCount } from "@joinery/core/common/formatCount";
import { getUserMessage } from "@joinery/core/common/UserError";
import type { SyncState } from "@joinery/core/sync/SyncService";
import { useMutation, useQuery } from "@tanstack/react-query";
import { type ReactNode, useId } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Spinner } from "@/components/Spinner";
import { Sheet } from "@/components/sheet/Sheet";
import { closeSheet, useSheetStore } from "@/components/sheet/sheetStore";
import { Text } from "@/components/Text";
import { ContinuedBillingNotice } from "@/features/plans/components/CurrentPlan";
import { reportActionError, runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { showToast } from "@/lib/toastStore";
import { RemovalNotices } from "./RemovalNotices";

/** Aborts the signal of `operation` when the open sheet closes or is replaced. */
function runUntilSheetCloses(operation: (signal: AbortSignal) => Promise<void>): Promise<void> {
  const controller = new AbortController();
  const unsubscribe = useSheetStore.subscribe((_, { isOpen }) => isOpen && controller.abort());
  return operation(controller.signal).finally(unsubscribe);
}

function describeProgress(state: SyncState): string {
  const { status, pulledRecordCount, waitingCount, pendingDownloadCount } = state;
  if (status === "syncing" && pulledRecordCount > 0)
    return `Syncing… ${formatCount(pulledRecordCount, "change")} received`;
  if (waitingCount > 0) return `Sending ${formatCount(waitingCount, "change")}…`;
  if (pendingDownloadCount > 0) return `Downloading ${formatCount(pendingDownloadCount, "file")}…`;
  return "Syncing…";
}

function SyncProgress(): ReactNode {
  const description = useStore(useServices().sync.store, describeProgress);
  return (
    <View role="status" className="min-h-[42px] flex-row items-center gap-2.5">
      <Spinner />
      <Text tone="secondary" className="flex-1">
        {description}
      </Text>
    </View>
  );
}

export function SignOutSheet(): ReactNode {
  const { account } = useServices();
  const query = useQuery({
    queryKey: ["removalSummary", useId()],
    queryFn: () => account.summarizeRemoval(),
  });
  const summary = query.isSuccess && !query.isFetching ? query.data : undefined;
  const removal = useMutation({
    mutationFn: (acceptedSummary: RemovalSummary) =>
      runUntilSheetCloses((signal) =>
        account.signOut({ removeLocalData: true, acceptedSummary, signal }),
      ),
  });

  async function removeProjects(acceptedSummary: RemovalSummary): Promise<void> {
    await removal.mutateAsync(acceptedSummary, {
      onSuccess: closeSheet,
      onError: () => query.refetch(),
    });
    showToast({ message: "Signed out" });
  }

  async function keepProjects(): Promise<void> {
    closeSheet();
    await account.signOut();
    showToast({ message: "Signed out" });
  }

  return (
    <Sheet title="Sign out?" closeLabel="Cancel">
      <Text tone="secondary">You can keep your projects on this device, or remove them.</Text>
      {query.isFetching && <SyncProgress />}
      {query.isError && <Notice isError message={getUserMessage(query.error)} />}
      {summary && <RemovalNotices summary={summary} />}
      <Button label="Sign out and keep projects" onPress={() => runAction(keepProjects)} />
      <Button
        variant={summary?.isLossless === false ? "destructive" : "secondary"}
        label="Sign out and remove projects"
        isDisabled={!summary}
        isBusy={removal.isPending}
        onPress={() => summary && runAction(() => removeProjects(summary))}
      />
    </Sheet>
  );
}

export function DeleteAccountSheet(): ReactNode {
  const { account } = useServices();
  const deletion = useMutation({
    mutationFn: (skipsSync: boolean) =>
      runUntilSheetCloses((signal) => account.deleteAccount({ skipsSync, signal })),
    onSuccess: () => showToast({ message: "Account deleted" }),
    onError: (error) => !useSheetStore.getState().isOpen && reportActionError(error),
  });
  const isSyncIncomplete = deletion.error instanceof IncompleteSyncError;
  const deleteAccount = (skipsSync: boolean): void =>
    deletion.mutate(skipsSync, { onSuccess: closeSheet });

  return (
    <Sheet title="Delete your account?" closeLabel="Cancel">
      <Text tone="secondary">
        Everything in the account is first downloaded to this device, where it stays. It is then
        deleted from the server, and all your devices are signed out. This can't be undone.
      </Text>
      <ContinuedBillingNotice />
      {deletion.isPending && !deletion.variables && <SyncProgress />}
      {deletion.isError && <Notice isError message={getUserMessage(deletion.error)} />}
      {isSyncIncomplete && (
        <Button
          variant="secondary"
          label="Sync again and delete"
          onPress={() => deleteAccount(false)}
        />
      )}
      <Button
        variant="destructive"
        label={isSyncIncomplete ? "Delete without syncing" : "Delete account"}
        isBusy={deletion.isPending}
        onPress={() => deleteAccount(isSyncIncomplete)}
      />
    </Sheet>
  );
}
