import { MAX_CLOCK_SKEW_MS } from "@joinery/shared/limits";
import { doesClientVersionWin, getLatestTimestamp } from "@joinery/shared/mergeRule";
import { clearUserText, type SyncRecord, syncRecordSchema } from "@joinery/shared/records";
import type { RejectedChange } from "@joinery/shared/syncPayloads";
import { z } from "zod";

const recordSchema = z.compile(syncRecordSchema);

interface ValidatedChanges {
  /** At most one version of each record. */
  records: SyncRecord[];
  rejectedChanges: RejectedChange[];
}

function truncateString(value: unknown, maxLength: number): string {
  return typeof value === "string" ? value.slice(0, maxLength) : "";
}

/** Truncates the identifiers, so that a response can hold 2,000 rejections and the largest record. */
export function createRejection(change: unknown, reason: RejectedChange["reason"]): RejectedChange {
  const { entityType, id } = Object(change);
  return { entityType: truncateString(entityType, 32), id: truncateString(id, 128), reason };
}

/** Validates each change separately and resolves duplicate ids by the merge rule. */
export function validateChanges(changes: unknown[], timeMs: number): ValidatedChanges {
  const maxTimestamp = new Date(timeMs + MAX_CLOCK_SKEW_MS).toISOString();
  const recordsByKey = new Map<string, SyncRecord>();
  const rejectedChanges: RejectedChange[] = [];
  for (const change of changes) {
    const { data: record } = recordSchema.safeParse(change);
    if (!record) {
      rejectedChanges.push(createRejection(change, "invalid_record"));
    } else if (getLatestTimestamp(record) > maxTimestamp) {
      rejectedChanges.push(createRejection(change, "future_timestamp"));
    } else {
      const key = record.entityType + record.id;
      const duplicate = recordsByKey.get(key);
      if (duplicate && !doesClientVersionWin(record, duplicate)) continue;
      recordsByKey.set(key, record.deleted ? clearUserText(record) : record);
    }
  }
  return { records: [...recordsByKey.values()], rejectedChanges };
}
