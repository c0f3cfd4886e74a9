import { doesClientVersionWin } from "@joinery/shared/mergeRule";
import type { Item, SyncRecord } from "@joinery/shared/records";
import { isLiveItem } from "@joinery/shared/records";
import { getFieldTimestamp, getFieldValue, TIMESTAMPED_FIELDS } from "../records/timestampedFields";

export interface MergeResult {
  /** `repair` is a new version, which must be queued. */
  outcome: "local" | "remote" | "repair";
  record: SyncRecord;
  /** The versions whose text `record` does not hold. */
  replacedItems: Item[];
}

/** Every write replaces a whole record, so `winner` can hold a stale `text` or `isHidden`. */
function createRepair(winner: SyncRecord, loser: SyncRecord): SyncRecord | null {
  const field = TIMESTAMPED_FIELDS[winner.entityType];
  if (!field || winner.deleted || loser.deleted) return null;
  if (getFieldTimestamp(loser, field) <= getFieldTimestamp(winner, field)) return null;
  return {
    ...winner,
    [field.valueField]: getFieldValue(loser, field),
    [field.timestampField]: getFieldTimestamp(loser, field),
    updatedAt: new Date(Date.parse(winner.updatedAt) + 1).toISOString(),
  };
}

export function mergeVersions(local: SyncRecord, remote: SyncRecord): MergeResult {
  const isLocalWinner = doesClientVersionWin(local, remote);
  const [winner, loser] = isLocalWinner ? [local, remote] : [remote, local];
  const repair = createRepair(winner, loser);
  const record = repair ?? winner;
  const remainingText = isLiveItem(record) ? record.text : "";
  const replacedItems = [local, remote]
    .filter(isLiveItem)
    .filter(({ text }) => text !== "" && text !== remainingText);
  if (repair) return { outcome: "repair", record, replacedItems };
  return { outcome: isLocalWinner ? "local" : "remote", record, replacedItems };
}
