import { doesClientVersionWin } from "@joinery/shared/mergeRule";
import type { Item, SyncRecord } from "@joinery/shared/records";

export interface MergeResult {
  /** `repair` is a new version, which must be queued. */
  outcome: "local" | "remote" | "repair";
  record: SyncRecord;
  /** The versions whose text `record` does not hold. */
  replacedItems: Item[];
}

export function isLiveItem(record: SyncRecord): record is Item {
  return record.entityType === "item" && !record.deleted;
}

/** Selecting, recoloring and reordering rewrite a whole item, so `winner` can hold stale text. */
function createTextRepair(winner: SyncRecord, loser: SyncRecord): Item | null {
  if (!isLiveItem(winner) || !isLiveItem(loser)) return null;
  if (loser.textUpdatedAt <= winner.textUpdatedAt) return null;
  return {
    ...winner,
    text: loser.text,
    textUpdatedAt: loser.textUpdatedAt,
    updatedAt: new Date(Date.parse(winner.updatedAt) + 1).toISOString(),
  };
}

export function mergeVersions(local: SyncRecord, remote: SyncRecord): MergeResult {
  const isLocalWinner = doesClientVersionWin(local, remote);
  const [winner, loser] = isLocalWinner ? [local, remote] : [remote, local];
  const repair = createTextRepair(winner, loser);
  const record = repair ?? winner;
  const remainingText = isLiveItem(record) ? record.text : "";
  const replacedItems = [local, remote]
    .filter(isLiveItem)
    .filter(({ text }) => text !== "" && text !== remainingText);
  if (repair) return { outcome: "repair", record, replacedItems };
  return { outcome: isLocalWinner ? "local" : "remote", record, replacedItems };
}
