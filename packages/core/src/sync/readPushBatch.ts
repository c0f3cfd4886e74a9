import { MAX_SYNC_BODY_BYTES } from "@joinery/shared/limits";
import type { SyncRecord } from "@joinery/shared/records";
import { splitIntoBatches } from "../common/splitIntoBatches";
import type { Connection } from "../database/Database";
import { groupByEntityType } from "../records/entityRegistry";
import type { RecordRepository } from "../records/RecordRepository";
import { readSendableEntries } from "./syncQueue";

/** A UTF-16 code unit takes at most three bytes in UTF-8. The margin covers the other fields. */
const MAX_BATCH_JSON_LENGTH = (MAX_SYNC_BODY_BYTES - 4096) / 3;
/** Bounds how many long texts are read beyond the size limit. */
const RECORDS_PER_READ = 100;

export interface PushEntry {
  sequence: number;
  record: SyncRecord;
}

/** Returns the oldest queued records: at most `maxCount`, and no more than fit in one request. */
export async function readPushBatch(
  connection: Connection,
  records: RecordRepository,
  maxCount: number,
): Promise<PushEntry[]> {
  const queueEntries = await readSendableEntries(connection, 0, maxCount);
  const batch: PushEntry[] = [];
  let jsonLength = 0;
  for (const [entityType, group] of groupByEntityType(queueEntries)) {
    for (const entries of splitIntoBatches(group, RECORDS_PER_READ)) {
      const recordsById = await records.findRecordMap(connection, entityType, entries);
      for (const { sequence, id } of entries) {
        const record = recordsById.get(id);
        if (!record) continue;
        jsonLength += JSON.stringify(record).length;
        if (jsonLength > MAX_BATCH_JSON_LENGTH && batch.length > 0) return batch;
        batch.push({ sequence, record });
      }
    }
  }
  return batch;
}
