import { ApiError } from "@joinery/api-client/ApiError";
import type { SyncResponse } from "@joinery/shared/syncPayloads";
import type { Database } from "../database/Database";
import type { CorrectedClock } from "../records/CorrectedClock";
import type { RecordRepository } from "../records/RecordRepository";
import { markEntriesRejected } from "../records/syncQueue";
import { SessionDatabase } from "../session/SessionDatabase";
import type { Session } from "../session/session";
import { applyResponse, type SentRequest } from "./applyResponse";
import { compileRecordSchema } from "./parseRemoteRecords";
import { type PushEntry, readPushBatch } from "./readPushBatch";
import type { SyncRequestSender } from "./SyncRequestSender";
import { readCursor } from "./syncCursor";

/** Below this count, compiling the schema takes longer than it saves. */
const MIN_COMPILED_CHANGE_COUNT = 100;

export interface SyncRunDependencies {
  database: Database;
  records: RecordRepository;
  requestSender: SyncRequestSender;
  correctedClock: CorrectedClock;
}

/** The records of one committed request. */
export interface SyncProgress {
  pushedCount: number;
  pulledCount: number;
}

interface PendingRequest extends SentRequest {
  responsePromise: Promise<SyncResponse>;
}

/**
 * One run of the record protocol. It pulls every page and then pushes the queue in order, so that
 * conflicts merge before any overwrite. One request is in flight at a time. Meanwhile the previous
 * response commits and the next batch is read.
 */
export class SyncRun {
  private readonly database: SessionDatabase;
  private readonly correctedRecordIds = new Set<string>();
  /** A record that this run must send again is enqueued again, after this sequence. */
  private lastAnsweredSequence = 0;

  constructor(
    private readonly dependencies: SyncRunDependencies,
    private readonly session: Session,
    /** Called after each commit that sent or received records. */
    private readonly onProgress: (progress: SyncProgress) => void,
  ) {
    this.database = new SessionDatabase(dependencies.database, session);
  }

  async syncRecords(): Promise<void> {
    const cursor = await this.database.runQuery(readCursor);
    const firstPull = this.startRequest(cursor, []);
    // A first pull is likely to be large, and the thread is idle until its first page arrives.
    if (cursor === null) setTimeout(compileRecordSchema);
    // The first pull usually returns nothing, so a push can follow it without waiting for a read.
    let request = await this.completeRequest(firstPull, true);
    while (request) request = await this.completeRequest(request, request.batch.length > 0);
  }

  /** Commits the response to `request`. Returns the next request, or null when the run is over. */
  private async completeRequest(
    request: PendingRequest,
    shouldPrefetch: boolean,
  ): Promise<PendingRequest | null> {
    const lastSequence = request.batch.at(-1)?.sequence ?? this.lastAnsweredSequence;
    const prefetchedBatch = shouldPrefetch ? await this.readBatch(lastSequence) : [];
    let response: SyncResponse;
    try {
      response = await request.responsePromise;
    } catch (error) {
      const isOversized = error instanceof ApiError && error.status === 413;
      if (isOversized && request.batch.length > 0) return this.restartOversizedPush(request);
      throw error;
    }
    this.lastAnsweredSequence = lastSequence;
    const nextRequest = this.startRequestBeforeCommit(response, prefetchedBatch);
    await this.commitResponse(request, response);
    return nextRequest ?? this.startPush(response.serverTime);
  }

  /** Returns null when the next request depends on the result of committing `response`. */
  private startRequestBeforeCommit(
    { serverTime, changes, hasMore, isCursorUnknown }: SyncResponse,
    prefetchedBatch: readonly PushEntry[],
  ): PendingRequest | null {
    if (isCursorUnknown) return this.startRequest(null, []);
    if (hasMore) return this.startRequest(serverTime, []);
    if (changes.length > 0 || prefetchedBatch.length === 0) return null;
    return this.startRequest(serverTime, prefetchedBatch);
  }

  /** The batch size is already halved. A single record is marked instead, so that it blocks none. */
  private async restartOversizedPush(request: PendingRequest): Promise<PendingRequest | null> {
    const sequences = request.batch.map(({ sequence }) => sequence);
    if (sequences.length === 1) {
      await this.database.runTransaction((transaction) =>
        markEntriesRejected(transaction, sequences, "too_large"),
      );
    }
    return this.startPush(request.since);
  }

  private async startPush(since: string | null): Promise<PendingRequest | null> {
    const batch = await this.readBatch(this.lastAnsweredSequence);
    return batch.length > 0 ? this.startRequest(since, batch) : null;
  }

  private startRequest(since: string | null, batch: readonly PushEntry[]): PendingRequest {
    const { requestSender } = this.dependencies;
    const responsePromise = requestSender.sendChanges(this.session, since, batch);
    // The request can fail before `completeRequest` awaits it.
    responsePromise.catch(() => undefined);
    return { since, batch, responsePromise };
  }

  private readBatch(afterSequence: number): Promise<PushEntry[]> {
    const { records, requestSender } = this.dependencies;
    return this.database.runQuery((connection) =>
      readPushBatch(connection, records, afterSequence, requestSender.getBatchLimits()),
    );
  }

  private async commitResponse(
    { since, batch }: PendingRequest,
    response: SyncResponse,
  ): Promise<void> {
    const { records, correctedClock } = this.dependencies;
    const isCursorCurrent = response.serverTime === since && !response.isCursorUnknown;
    if (isCursorCurrent && batch.length === 0 && response.changes.length === 0) return;
    if (response.changes.length >= MIN_COMPILED_CHANGE_COUNT) compileRecordSchema();
    const { correctedRecordIds } = this;
    await this.database.runTransaction((transaction) => {
      const timestamp = correctedClock.getTimestamp();
      const context = { transaction, records, timestamp, correctedRecordIds };
      return applyResponse(context, { since, batch }, response);
    });
    if (response.isCursorUnknown) return;
    const progress = { pushedCount: batch.length, pulledCount: response.changes.length };
    if (progress.pushedCount + progress.pulledCount > 0) this.onProgress(progress);
  }
}
