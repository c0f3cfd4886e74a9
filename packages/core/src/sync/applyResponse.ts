import { type SyncRecord, syncRecordSchema } from "@joinery/shared/records";
import type { SyncResponse } from "@joinery/shared/syncPayloads";
import { z } from "zod";
import { applyRemoteRecords } from "./applyRemoteRecords";
import type { PushEntry } from "./readPushBatch";
import { type ResponseContext, settlePushBatch } from "./settlePushBatch";
import { resetSyncProgress, writeCursor } from "./syncCursor";
import { enqueueRecords } from "./syncQueue";

let compiledRecordSchema: typeof syncRecordSchema | undefined;

/** Drops unknown fields. Returns undefined for a record that only a newer app can read. */
function parseRemoteRecord(change: unknown): SyncRecord | undefined {
  compiledRecordSchema ??= z.compile(syncRecordSchema);
  return compiledRecordSchema.safeParse(change).data;
}

/** Writes the records, the queue changes and the cursor that result from sending `batch`. */
export async function applyResponse(
  context: ResponseContext,
  batch: readonly PushEntry[],
  response: SyncResponse,
): Promise<void> {
  const { transaction, records, timestamp } = context;
  if (response.isCursorUnknown) return resetSyncProgress(transaction);
  const remoteRecords = response.changes
    .map(parseRemoteRecord)
    .filter((record) => record !== undefined);
  if (batch.length > 0) await settlePushBatch(context, batch, response);
  await applyRemoteRecords(transaction, records, remoteRecords, timestamp);
  if (batch.length > 0 && response.hasMore) {
    // The cursor does not cover appended winners either, so they stay queued until it does.
    const sentIds = new Set(batch.map(({ record }) => record.id));
    const winners = remoteRecords.filter(({ id }) => sentIds.has(id));
    await enqueueRecords(transaction, winners);
  }
  await writeCursor(transaction, response.serverTime);
}
