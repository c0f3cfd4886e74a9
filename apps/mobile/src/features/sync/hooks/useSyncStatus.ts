import { formatCount } from "@joinery/core/common/formatCount";
import type { SyncState } from "@joinery/core/sync/SyncService";
import { ArrowsClockwiseIcon } from "phosphor-react-native/src/icons/ArrowsClockwise";
import { CloudArrowUpIcon } from "phosphor-react-native/src/icons/CloudArrowUp";
import { CloudCheckIcon } from "phosphor-react-native/src/icons/CloudCheck";
import { CloudSlashIcon } from "phosphor-react-native/src/icons/CloudSlash";
import { CloudWarningIcon } from "phosphor-react-native/src/icons/CloudWarning";
import { useSyncExternalStore } from "react";
import { useStore } from "zustand";
import type { IconComponent } from "@/components/Icon";
import { useCurrentMinute } from "@/hooks/useCurrentMinute";
import { formatRelativeTime } from "@/lib/formatRelativeTime";
import { useServices } from "@/lib/services";

interface Headline {
  icon: IconComponent;
  title: string;
  isProblem?: boolean;
  /** What went wrong and what happens next. */
  explanation?: string;
}

interface SyncStatus extends Headline {
  details: string[];
  /** The whole status in one line. */
  summary: string;
}

const UP_TO_DATE: Headline = { icon: CloudCheckIcon, title: "Up to date" };

function selectHeadline(state: SyncState, needsSignIn: boolean, isOnline: boolean): Headline {
  const problem = { icon: CloudWarningIcon, isProblem: true };
  if (needsSignIn) return { ...problem, title: "Sign in again to sync" };
  if (!isOnline) return { ...problem, icon: CloudSlashIcon, title: "Offline" };
  if (state.status === "syncing") return { icon: ArrowsClockwiseIcon, title: "Syncing…" };
  const error = state.lastError ?? state.mediaError;
  if (error)
    return { ...problem, title: "Couldn't sync", explanation: `${error} Joinery will try again.` };
  if (state.rejectedRecords.length > 0) return { ...problem, title: "Partly synced" };
  if (state.waitingCount > 0) return { icon: CloudArrowUpIcon, title: "Waiting to sync" };
  return UP_TO_DATE;
}

/** Describes the sync state of a signed-in user. */
export function useSyncStatus(): SyncStatus {
  const { sync, account, networkStatus } = useServices();
  const state = useStore(sync.store);
  const needsSignIn = useStore(account.store, (accountState) => accountState.needsSignIn);
  const isOnline = useSyncExternalStore(networkStatus.subscribe, networkStatus.isOnline);
  const nowMs = useCurrentMinute();

  const headline = selectHeadline(state, needsSignIn, isOnline);
  const { waitingCount, pendingDownloadCount, lastSyncAt } = state;
  const changeCount = formatCount(waitingCount, "change");
  const lastSyncTime = lastSyncAt && formatRelativeTime(lastSyncAt, nowMs);
  const details = [
    headline.explanation,
    waitingCount > 0 && `${changeCount} saved on this device`,
    pendingDownloadCount > 0 && `${formatCount(pendingDownloadCount, "file")} to download`,
    lastSyncTime ? `Last synced ${lastSyncTime}` : "Not synced yet",
  ].filter((detail) => typeof detail === "string");
  const summary =
    headline === UP_TO_DATE && lastSyncTime
      ? `Synced ${lastSyncTime}`
      : headline.title +
        (headline.isProblem && waitingCount > 0 ? ` · ${changeCount} waiting` : "");
  return { ...headline, details, summary };
}
