import { ApiError } from "@joinery/api-client/ApiError";
import type { SyncClient } from "@joinery/api-client/SyncClient";
import { REQUEST_TIMEOUT_MS } from "@joinery/api-client/sendRequest";
import type { Clock } from "@joinery/platform/clock";
import { type SyncRecord, syncRecordSchema } from "@joinery/shared/records";
import type { SyncResponse } from "@joinery/shared/syncPayloads";
import { assertSessionOwnsData } from "../account/dataOwner";
import type { Session } from "../account/session";
import type { Database, Transaction } from "../database/Database";
import type { CorrectedClock } from "../records/CorrectedClock";
import type { RecordRepository } from "../records/RecordRepository";
import { AdaptiveBatchSize } from "./AdaptiveBatchSize";
import { applyRemoteRecords } from "./applyRemoteRecords";
import { type PushEntry, readPushBatch } from "./readPushBatch";
import { settlePushBatch } from "./settlePushBatch";
import { readCursor, resetSyncProgress, writeCursor } from "./syncCursor";
import { markEntriesRejected } from "./syncQueue";

interface SyncEngineDependencies {
  database: Database;
  records: RecordRepository;
  syncClient: SyncClient;
  clock: Clock;
  correctedClock: CorrectedClock;
}

interface Exchange {
  since: string | null;
  batch: readonly PushEntry[];
  response: SyncResponse;
}

/** Drops unknown fields, and skips records that only a newer version of the app can read. */
function parseRemoteRecords(changes: readonly unknown[]): SyncRecord[] {
  return changes
    .map((change) => syncRecordSchema.safeParse(change).data)
    .filter((record) => record !== undefined);
}

/** Runs the record protocol. `SyncService` decides when, and never starts two runs at once. */
export class SyncEngine {
  private readonly batchSize = new AdaptiveBatchSize();

  constructor(private readonly dependencies: SyncEngineDependencies) {}

  /** Pulls every page, then pushes the queue, so that conflicts merge before any overwrite. */
  async syncRecords(session: Session, onProgress: () => void): Promise<void> {
    const { database, records } = this.dependencies;
    let cursor = await database.runQuery(async (connection) => {
      await assertSessionOwnsData(connection, session);
      return readCursor(connection);
    });
    let batch: PushEntry[] = [];
    do {
      try {
        cursor = await this.exchangeUntilCurrent(session, cursor, batch);
      } catch (error) {
        if (!(error instanceof ApiError && error.status === 413 && batch.length > 0)) throw error;
        await this.rejectIndivisibleBatch(session, batch);
      }
      if (batch.length > 0) onProgress();
      batch = await database.runQuery(async (connection) => {
        await assertSessionOwnsData(connection, session);
        return readPushBatch(connection, records, this.batchSize.value);
      });
    } while (batch.length > 0);
  }

  /** Sends `batch`, then pulls until the server has nothing more. Returns the committed cursor. */
  private async exchangeUntilCurrent(
    session: Session,
    since: string | null,
    batch: readonly PushEntry[],
  ): Promise<string> {
    let exchange = await this.sendBatch(session, since, batch);
    while (exchange.response.hasMore || exchange.response.isCursorUnknown) {
      const { isCursorUnknown, serverTime } = exchange.response;
      // The next page downloads while this one commits. Its failure is raised by the `await` below.
      const nextExchange = this.sendBatch(session, isCursorUnknown ? null : serverTime, []);
      nextExchange.catch(() => undefined);
      await this.commitExchange(session, exchange);
      exchange = await nextExchange;
    }
    await this.commitExchange(session, exchange);
    return exchange.response.serverTime;
  }

  private async sendBatch(
    session: Session,
    since: string | null,
    batch: readonly PushEntry[],
  ): Promise<Exchange> {
    const { syncClient, clock, correctedClock } = this.dependencies;
    const changes = batch.map(({ record }) => record);
    const startTimeMs = clock.getTimeMs();
    try {
      const request = { since, changes, pageSize: this.batchSize.value };
      const response = await syncClient.exchangeChanges(request, session);
      const durationMs = clock.getTimeMs() - startTimeMs;
      this.batchSize.recordSuccess(Math.max(changes.length, response.changes.length), durationMs);
      // Any other duration means that the app was suspended or its clock was changed meanwhile.
      if (response.wallClockTime && durationMs >= 0 && durationMs <= REQUEST_TIMEOUT_MS) {
        const midpointMs = startTimeMs + Math.round(durationMs / 2);
        correctedClock.offsetMs = Date.parse(response.wallClockTime) - midpointMs;
      }
      return { since, batch, response };
    } catch (error) {
      if (error instanceof ApiError && (error.code === "timeout" || error.status === 413))
        this.batchSize.recordFailure(changes.length);
      throw error;
    }
  }

  private async commitExchange(
    session: Session,
    { since, batch, response }: Exchange,
  ): Promise<void> {
    const { records, correctedClock } = this.dependencies;
    if (response.isCursorUnknown) return this.runOwnedTransaction(session, resetSyncProgress);
    if (batch.length === 0 && response.changes.length === 0 && response.serverTime === since)
      return;
    await this.runOwnedTransaction(session, async (transaction) => {
      const timestamp = correctedClock.getTimestamp();
      const remoteRecords = parseRemoteRecords(response.changes);
      await settlePushBatch(transaction, records, batch, response, timestamp);
      await applyRemoteRecords(transaction, records, remoteRecords, timestamp);
      await writeCursor(transaction, response.serverTime);
    });
  }

  /** After a 413, a larger batch is resent in halves. One record is set aside, so it blocks none. */
  private async rejectIndivisibleBatch(session: Session, batch: PushEntry[]): Promise<void> {
    if (batch.length > 1) return;
    const sequences = batch.map(({ sequence }) => sequence);
    await this.runOwnedTransaction(session, (transaction) =>
      markEntriesRejected(transaction, sequences, "too_large"),
    );
  }

  private runOwnedTransaction(
    session: Session,
    operation: (transaction: Transaction) => Promise<void>,
  ): Promise<void> {
    return this.dependencies.database.runTransaction(async (transaction) => {
      await assertSessionOwnsData(transaction, session);
      await operation(transaction);
    });
  }
}
