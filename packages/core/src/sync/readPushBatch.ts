import { MAX_SYNC_BODY_BYTES } from "@joinery/shared/limits";
import type { SyncRecord } from "@joinery/shared/records";
import { splitIntoBatches } from "../common/collections";
import type { Connection } from "../database/Database";
import type { RecordRepository } from "../records/RecordRepository";
import { readSendableEntries } from "../records/syncQueue";

/** A UTF-16 code unit takes at most three bytes in UTF-8. The margin covers the other fields. */
const MAX_BATCH_JSON_LENGTH = (MAX_SYNC_BODY_BYTES - 4096) / 3;
/** Bounds how many long texts are read beyond the size limit. */
const RECORDS_PER_READ = 100;

export interface PushEntry {
  sequence: number;
  record: SyncRecord;
  json: string;
}

/** Returns at most `maxCount` queued records after `afterSequence`, as far as one request holds. */
export async function readPushBatch(
  connection: Connection,
  records: RecordRepository,
  afterSequence: number,
  maxCount: number,
): Promise<PushEntry[]> {
  const queueEntries = await readSendableEntries(connection, afterSequence, maxCount);
  const batch: PushEntry[] = [];
  let jsonLength = 0;
  for (const entries of splitIntoBatches(queueEntries, RECORDS_PER_READ)) {
    for (const [{ sequence }, record] of await records.joinRecords(connection, entries)) {
      const json = JSON.stringify(record);
      jsonLength += json.length;
      if (jsonLength > MAX_BATCH_JSON_LENGTH && batch.length > 0) return batch;
      batch.push({ sequence, record, json });
    }
  }
  return batch;
}
