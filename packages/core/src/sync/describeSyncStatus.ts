import { formatCount } from "../common/formatCount";
import type { SyncState } from "./SyncService";
import { SERVER_OUTDATED_MESSAGE } from "./syncMessages";

const STATUSES = {
  sessionEnded: { title: "Sign in again to sync", isWarning: true },
  offline: { title: "Offline", isWarning: true },
  syncing: { title: "Syncing…", isWarning: false },
  serverOutdated: { title: "The server needs an update", isWarning: true },
  failed: { title: "Couldn't sync", isWarning: true },
  appOutdated: { title: "Update Joinery", isWarning: true },
  rejected: { title: "Partly synced", isWarning: true },
  pendingUpload: { title: "Waiting to sync", isWarning: false },
  pendingDownload: { title: "Waiting for files", isWarning: false },
  upToDate: { title: "Up to date", isWarning: false },
};

export type SyncStatusKind = keyof typeof STATUSES;

export interface SyncStatus {
  kind: SyncStatusKind;
  title: string;
  isWarning: boolean;
  details: string[];
  /** The whole status in one line. */
  summary: string;
}

interface StatusInput extends SyncState {
  needsSignIn: boolean;
  isOnline: boolean;
}

function selectKind(input: StatusInput): SyncStatusKind {
  if (input.needsSignIn) return "sessionEnded";
  if (!input.isOnline) return "offline";
  if (input.status === "syncing") return "syncing";
  if (input.lastError === SERVER_OUTDATED_MESSAGE) return "serverOutdated";
  if (input.lastError ?? input.mediaError) return "failed";
  if (input.unreadableCount > 0) return "appOutdated";
  if (input.rejectedRecords.length > 0) return "rejected";
  if (input.waitingCount > 0 || !input.lastSyncAt) return "pendingUpload";
  return input.pendingDownloadCount > 0 ? "pendingDownload" : "upToDate";
}

/** Describes the sync state of a signed-in user. */
export function describeSyncStatus(
  input: StatusInput,
  formatTime: (timestamp: string) => string,
): SyncStatus {
  const { waitingCount, pendingDownloadCount, unreadableCount, lastSyncAt } = input;
  const kind = selectKind(input);
  const { title, isWarning } = STATUSES[kind];
  const changeCount = formatCount(waitingCount, "change");
  const lastSyncTime = lastSyncAt && formatTime(lastSyncAt);
  const details = [
    kind === "serverOutdated" && "Ask whoever runs it to update it. Joinery will try again.",
    kind === "failed" && `${input.lastError ?? input.mediaError} Joinery will try again.`,
    unreadableCount > 0 &&
      `${formatCount(unreadableCount, "change needs", "changes need")} a newer version of Joinery`,
    waitingCount > 0 && `${changeCount} saved on this device`,
    pendingDownloadCount > 0 && `${formatCount(pendingDownloadCount, "file")} to download`,
    lastSyncTime ? `Last synced ${lastSyncTime}` : "Not synced yet",
  ].filter((detail) => typeof detail === "string");
  const summary =
    kind === "upToDate"
      ? `Synced ${lastSyncTime}`
      : title + (isWarning && waitingCount > 0 ? ` · ${changeCount} waiting` : "");
  return { kind, title, isWarning, details, summary };
}
