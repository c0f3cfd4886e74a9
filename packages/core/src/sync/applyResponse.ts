import type { SyncResponse } from "@joinery/shared/syncPayloads";
import { enqueueRecords } from "../records/syncQueue";
import { applyRemoteRecords } from "./applyRemoteRecords";
import { parseRemoteRecords } from "./parseRemoteRecords";
import type { PushEntry } from "./readPushBatch";
import { type ResponseContext, settlePushBatch } from "./settlePushBatch";
import { resetSyncProgress, writeCursor } from "./syncCursor";
import {
  addUnreadableRecords,
  clearUnreadableRecords,
  removeUnreadableRecords,
} from "./unreadableRecords";

export interface SentRequest {
  since: string | null;
  batch: readonly PushEntry[];
}

/** Writes the records, the queue changes and the cursor that result from sending `batch`. */
export async function applyResponse(
  context: ResponseContext,
  { since, batch }: SentRequest,
  response: SyncResponse,
): Promise<void> {
  const { transaction, records, timestamp } = context;
  if (response.isCursorUnknown) return resetSyncProgress(transaction);
  const { records: remoteRecords, unreadableChanges } = parseRemoteRecords(response.changes);
  if (batch.length > 0) await settlePushBatch(context, batch, response);
  await applyRemoteRecords(transaction, records, remoteRecords, timestamp);
  if (batch.length > 0 && response.hasMore) {
    // The cursor does not cover appended winners either, so they stay queued until it does.
    const sentIds = new Set(batch.map(({ record }) => record.id));
    const winners = remoteRecords.filter(({ id }) => sentIds.has(id));
    await enqueueRecords(transaction, winners);
  }
  if (since === null) await clearUnreadableRecords(transaction);
  // A sent record replaced the stored version, unless the response returns that version.
  const sentRecords = batch.map(({ record }) => record);
  await removeUnreadableRecords(transaction, [...sentRecords, ...remoteRecords]);
  await addUnreadableRecords(transaction, unreadableChanges);
  await writeCursor(transaction, response.serverTime);
}
