import { doesClientVersionWin } from "@joinery/shared/mergeRule";
import type { SyncRecord } from "@joinery/shared/records";
import type { RecordUsage } from "../accounts/lockAccount";
import type { StoredVersion } from "./SyncRepository";

interface MergePlan {
  acceptedRecords: SyncRecord[];
  /** The JSON of each accepted record. */
  payloads: string[];
  overQuotaRecords: SyncRecord[];
  /** Stored versions that accepted records overwrite. */
  replacedVersions: StoredVersion[];
  /** Stored versions that won against a change. */
  winningVersions: StoredVersion[];
  /** The account's usage after the write. */
  usage: RecordUsage;
}

interface Write {
  record: SyncRecord;
  payload: string;
  stored: StoredVersion | undefined;
  delta: RecordUsage;
}

function createWrite(record: SyncRecord, stored: StoredVersion | undefined): Write {
  // React Native on iOS decodes a response in chunks, and corrupts one that starts with U+FEFF.
  const payload = JSON.stringify(record).replaceAll("\ufeff", "\\ufeff");
  const delta = {
    liveRecordCount: Number(!record.deleted) - Number(stored?.deleted === false),
    recordByteCount: Buffer.byteLength(payload) + 1 - (stored?.byteCount ?? 0),
  };
  return { record, payload, stored, delta };
}

function isQuotaExempt({ record, stored }: Write): boolean {
  return record.deleted && stored !== undefined;
}

/**
 * Decides which `records` to store. Deleting a stored record always succeeds, and counts before the
 * other changes wherever it is in `records`. Any other change fails if it increases a total past
 * `quota`.
 */
export function planMerge(
  records: SyncRecord[],
  storedVersions: Map<number, StoredVersion>,
  { liveRecordCount, recordByteCount }: RecordUsage,
  quota: RecordUsage,
): MergePlan {
  const usage = { liveRecordCount, recordByteCount };
  const plan: MergePlan = {
    acceptedRecords: [],
    payloads: [],
    overQuotaRecords: [],
    replacedVersions: [],
    winningVersions: [],
    usage,
  };
  const addUsage = ({ delta }: Write): void => {
    usage.liveRecordCount += delta.liveRecordCount;
    usage.recordByteCount += delta.recordByteCount;
  };
  const exceedsQuota = ({ delta }: Write, total: keyof RecordUsage): boolean =>
    delta[total] > 0 && usage[total] + delta[total] > quota[total];

  const writes: Write[] = [];
  records.forEach((record, index) => {
    const stored = storedVersions.get(index);
    if (stored && !doesClientVersionWin(record, stored)) plan.winningVersions.push(stored);
    else writes.push(createWrite(record, stored));
  });
  writes.filter(isQuotaExempt).forEach(addUsage);
  for (const write of writes) {
    if (!isQuotaExempt(write)) {
      if (exceedsQuota(write, "liveRecordCount") || exceedsQuota(write, "recordByteCount")) {
        plan.overQuotaRecords.push(write.record);
        continue;
      }
      addUsage(write);
    }
    plan.acceptedRecords.push(write.record);
    plan.payloads.push(write.payload);
    if (write.stored) plan.replacedVersions.push(write.stored);
  }
  return plan;
}
