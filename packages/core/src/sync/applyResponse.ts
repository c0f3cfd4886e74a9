import type { SyncResponse } from "@joinery/shared/syncPayloads";
import { enqueueRecords } from "../records/syncQueue";
import { applyRemoteRecords } from "./applyRemoteRecords";
import { parseRemoteRecords } from "./parseRemoteRecords";
import type { PushEntry } from "./readPushBatch";
import { type ResponseContext, settlePushBatch } from "./settlePushBatch";
import { resetSyncProgress, writeCursor } from "./syncCursor";

/** Writes the records, the queue changes and the cursor that result from sending `batch`. */
export async function applyResponse(
  context: ResponseContext,
  batch: readonly PushEntry[],
  response: SyncResponse,
): Promise<void> {
  const { transaction, records, timestamp } = context;
  if (response.isCursorUnknown) return resetSyncProgress(transaction);
  const remoteRecords = parseRemoteRecords(response.changes);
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
