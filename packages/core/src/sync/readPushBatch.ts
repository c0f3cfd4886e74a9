import type { SerializedChange } from "@joinery/api-client/SyncClient";
import type { SyncRecord } from "@joinery/shared/records";
import type { Connection } from "../database/Database";
import type { RecordRepository } from "../records/RecordRepository";
import { readSendableEntries } from "../records/syncQueue";
import type { BatchLimits } from "./SyncRequestSender";

/** Each read doubles the batch within these bounds, so few long texts are read beyond its limit. */
const MIN_RECORDS_PER_READ = 4;
const MAX_RECORDS_PER_READ = 128;

const textEncoder = new TextEncoder();

export interface PushEntry extends SerializedChange {
  sequence: number;
  record: SyncRecord;
}

/** Returns the queued records after `afterSequence` that fit in `limits`. */
export async function readPushBatch(
  connection: Connection,
  records: RecordRepository,
  afterSequence: number,
  limits: BatchLimits,
): Promise<PushEntry[]> {
  const queueEntries = await readSendableEntries(connection, afterSequence, limits.recordCount);
  const batch: PushEntry[] = [];
  let totalByteCount = 0;
  while (queueEntries.length > 0) {
    const readCount = Math.min(Math.max(batch.length, MIN_RECORDS_PER_READ), MAX_RECORDS_PER_READ);
    const entries = queueEntries.splice(0, readCount);
    for (const [{ sequence }, record] of await records.joinRecords(connection, entries)) {
      const json = JSON.stringify(record);
      const byteCount = textEncoder.encode(json).length;
      totalByteCount += byteCount;
      if (totalByteCount > limits.byteCount && batch.length > 0) return batch;
      batch.push({ sequence, record, json, byteCount });
    }
  }
  return batch;
}
