import { doesClientVersionWin } from "@joinery/shared/mergeRule";
import type { SyncRecord } from "@joinery/shared/records";
import type { StoredVersion } from "./SyncRepository";

interface MergePlan {
  acceptedRecords: SyncRecord[];
  overQuotaRecords: SyncRecord[];
  /** Stored versions that accepted records overwrite. */
  replacedVersions: StoredVersion[];
  /** Stored versions that won against a change. */
  winningVersions: StoredVersion[];
  liveRecordCountDelta: number;
}

/**
 * Decides which `records` to store. `remainingQuota` is the number of live records that the account
 * can add; the request's deletions count first, wherever they are in `records`.
 */
export function planMerge(
  records: SyncRecord[],
  storedVersions: Map<number, StoredVersion>,
  remainingQuota: number,
): MergePlan {
  const plan: MergePlan = {
    acceptedRecords: [],
    overQuotaRecords: [],
    replacedVersions: [],
    winningVersions: [],
    liveRecordCountDelta: 0,
  };
  for (const [index, stored] of storedVersions) {
    const record = records[index];
    if (record?.deleted && !stored.deleted && doesClientVersionWin(record, stored)) {
      plan.liveRecordCountDelta -= 1;
    }
  }
  records.forEach((record, index) => {
    const stored = storedVersions.get(index);
    const addsLiveRecord = !record.deleted && (!stored || stored.deleted);
    if (stored && !doesClientVersionWin(record, stored)) {
      plan.winningVersions.push(stored);
    } else if (addsLiveRecord && plan.liveRecordCountDelta >= remainingQuota) {
      plan.overQuotaRecords.push(record);
    } else {
      plan.acceptedRecords.push(record);
      if (stored) plan.replacedVersions.push(stored);
      if (addsLiveRecord) plan.liveRecordCountDelta += 1;
    }
  });
  return plan;
}
