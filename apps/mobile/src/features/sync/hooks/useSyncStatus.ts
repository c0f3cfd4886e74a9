import {
  describeSyncStatus,
  type SyncStatus,
  type SyncStatusKind,
} from "@joinery/core/sync/describeSyncStatus";
import { ArrowsClockwiseIcon } from "phosphor-react-native/src/icons/ArrowsClockwise";
import { CloudArrowDownIcon } from "phosphor-react-native/src/icons/CloudArrowDown";
import { CloudArrowUpIcon } from "phosphor-react-native/src/icons/CloudArrowUp";
import { CloudCheckIcon } from "phosphor-react-native/src/icons/CloudCheck";
import { CloudSlashIcon } from "phosphor-react-native/src/icons/CloudSlash";
import { CloudWarningIcon } from "phosphor-react-native/src/icons/CloudWarning";
import { useSyncExternalStore } from "react";
import { useStore } from "zustand";
import type { IconComponent } from "@/components/Icon";
import { useCurrentMinute } from "@/hooks/useCurrentMinute";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { formatRelativeTime } from "@/lib/formatRelativeTime";
import { useServices } from "@/lib/services";

const STATUS_ICONS: Record<SyncStatusKind, IconComponent> = {
  sessionEnded: CloudWarningIcon,
  offline: CloudSlashIcon,
  syncing: ArrowsClockwiseIcon,
  serverOutdated: CloudWarningIcon,
  failed: CloudWarningIcon,
  appOutdated: CloudWarningIcon,
  rejected: CloudWarningIcon,
  pendingUpload: CloudArrowUpIcon,
  pendingDownload: CloudArrowDownIcon,
  upToDate: CloudCheckIcon,
};

/** Describes the sync state of a signed-in user. */
export function useSyncStatus(): SyncStatus & { icon: IconComponent } {
  const { sync, account, networkStatus } = useServices();
  const state = useStore(sync.store);
  const needsSignIn = useStore(account.store, (accountState) => accountState.needsSignIn);
  const isOnline = useSyncExternalStore(networkStatus.subscribe, networkStatus.isOnline);
  const nowMs = useCurrentMinute();
  const status = describeSyncStatus({ ...state, needsSignIn, isOnline }, (timestamp) =>
    formatRelativeTime(timestamp, nowMs),
  );
  return { ...status, icon: STATUS_ICONS[status.kind] };
}

/** Counts the entries that are new in "Replaced by sync". */
export function useUnviewedConflictCount(): number {
  const { recovery } = useServices();
  const { data } = useLiveQuery({
    queryKey: ["unviewedConflictCount"],
    queryFn: () => recovery.countUnviewedConflicts(),
    tableNames: ["recovery_entries", "projects"],
  });
  return data ?? 0;
}
