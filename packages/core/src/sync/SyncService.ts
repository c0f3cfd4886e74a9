import { isUnauthorized } from "@joinery/api-client/ApiError";
import type { Clock } from "@joinery/platform/clock";
import type { NetworkStatus } from "@joinery/platform/networkStatus";
import { createStore, type StoreApi } from "zustand/vanilla";
import type { Logger } from "../common/createLogger";
import { clearRejections } from "../records/syncQueue";
import type { SessionManager } from "../session/SessionManager";
import { SESSION_ENDED_MESSAGE, type Session } from "../session/session";
import { CoalescingTask } from "./CoalescingTask";
import { isUploadRejection, type MediaTransferService } from "./media/MediaTransferService";
import { RetryBackoff, type SyncTrigger } from "./RetryBackoff";
import { EMPTY_QUEUE_SUMMARY, type QueueSummary, readQueueSummary } from "./readQueueSummary";
import { type SyncProgress, SyncRun, type SyncRunDependencies } from "./SyncRun";
import { describeRequestError, describeTransferError } from "./syncMessages";
import type { SyncMetadata } from "./syncMetadata";

export interface SyncState extends QueueSummary {
  /** Describes records only. Media transfers continue after it returns to `idle`. */
  status: "idle" | "syncing" | "error";
  /** By the device's clock. */
  lastSyncAt: string | null;
  lastError: string | null;
  mediaError: string | null;
  /** The records that the current or last run has received. */
  pulledRecordCount: number;
}

interface SyncServiceDependencies extends SyncRunDependencies {
  sessions: SessionManager;
  mediaTransfers: MediaTransferService;
  backoff: RetryBackoff;
  metadataStore: StoreApi<SyncMetadata>;
  clock: Clock;
  networkStatus: NetworkStatus;
  logger: Logger;
}

function getInitialStatus(
  sessions: SessionManager,
): Pick<SyncState, "status" | "lastError" | "mediaError"> {
  return sessions.store.getState().needsSignIn
    ? { status: "error", lastError: SESSION_ENDED_MESSAGE, mediaError: null }
    : { status: "idle", lastError: null, mediaError: null };
}

/** Runs sync and publishes its state. No method rejects: failures appear in `store`. */
export class SyncService {
  readonly store: StoreApi<SyncState>;
  /** Separate from the records' backoff, so that a failing file delays no text. */
  readonly mediaBackoff: RetryBackoff;
  private readonly recordTask = new CoalescingTask(() => this.syncRecords());
  private readonly mediaTask = new CoalescingTask(() => this.transferMedia());
  private readonly summaryTask = new CoalescingTask(() => this.publishQueueSummary());
  private readonly pendingTriggers: SyncTrigger[] = [];
  private readonly pendingMediaTriggers: SyncTrigger[] = [];
  private isFirstRun = true;

  constructor(private readonly dependencies: SyncServiceDependencies) {
    const { records, sessions, backoff, metadataStore, clock } = dependencies;
    this.mediaBackoff = new RetryBackoff(clock);
    this.store = createStore<SyncState>(() => ({
      ...getInitialStatus(sessions),
      ...EMPTY_QUEUE_SUMMARY,
      lastSyncAt: metadataStore.getState().lastSyncAt,
      pulledRecordCount: 0,
    }));
    metadataStore.subscribe(({ lastSyncAt }) => this.store.setState({ lastSyncAt }));
    records.changes.subscribe(({ origin }) => {
      if (origin === "local") void this.summaryTask.requestRun();
    });
    sessions.changes.subscribe(() => {
      backoff.resetFailures();
      this.mediaBackoff.resetFailures();
      this.store.setState(getInitialStatus(sessions));
      void this.summaryTask.requestRun();
    });
  }

  /** "Sync now": bypasses the backoff and retries rejections. Resolves before media transfers. */
  syncNow(): Promise<void> {
    return this.requestSync("manual");
  }

  requestSync(trigger: SyncTrigger): Promise<void> {
    this.pendingTriggers.push(trigger);
    return this.recordTask.requestRun();
  }

  requestTransfers(trigger: SyncTrigger): void {
    this.pendingMediaTriggers.push(trigger);
    void this.mediaTask.requestRun();
  }

  /**
   * "Sync now", including media. Resolves to true when records and media synced without an error
   * and every record was readable. Rejected changes and files that no device has uploaded yet
   * remain in `waitingCount` and `pendingDownloadCount`.
   */
  async syncEverything(): Promise<boolean> {
    const session = this.dependencies.sessions.getSession();
    const isSuccessful = await this.syncRecordsAndMedia("manual");
    const hasSession = session?.signal.aborted === false;
    return isSuccessful && hasSession && this.store.getState().unreadableCount === 0;
  }

  runBackgroundSync(): Promise<boolean> {
    return this.syncRecordsAndMedia("resume");
  }

  /** Resolves to false when either failed. */
  private async syncRecordsAndMedia(trigger: SyncTrigger): Promise<boolean> {
    await this.requestSync(trigger);
    await this.mediaTask.waitUntilIdle();
    await this.summaryTask.waitUntilIdle();
    const { lastError, mediaError } = this.store.getState();
    return lastError === null && mediaError === null;
  }

  private async syncRecords(): Promise<void> {
    const { sessions, backoff } = this.dependencies;
    const triggers = this.pendingTriggers.splice(0);
    const session = sessions.getSession();
    if (session && triggers.some((trigger) => backoff.isTriggerAllowed(trigger)))
      await this.runEngine(session, triggers);
    else await this.summaryTask.requestRun();
  }

  private async runEngine(session: Session, triggers: readonly SyncTrigger[]): Promise<void> {
    const { backoff, metadataStore, clock, correctedClock, networkStatus } = this.dependencies;
    this.store.setState({ status: "syncing", pulledRecordCount: 0 });
    try {
      if (triggers.includes("manual") || this.isFirstRun) await this.retryRejections();
      const handleProgress = (progress: SyncProgress): void => this.recordProgress(progress);
      const run = new SyncRun(this.dependencies, session, handleProgress);
      // The counts precede the status, which would otherwise read "Up to date" for a moment.
      await run.syncRecords().finally(() => this.summaryTask.requestRun());
      if (session.signal.aborted) return;
      backoff.resetFailures();
      metadataStore.setState({
        lastSyncAt: new Date(clock.getTimeMs()).toISOString(),
        clockOffsetMs: correctedClock.offsetMs,
      });
      this.store.setState({ status: "idle", lastError: null });
      // A retry of the records must not bypass the media's own `Retry-After`.
      for (const trigger of triggers)
        this.requestTransfers(trigger === "retry" ? "resume" : trigger);
    } catch (error) {
      if (await this.handleSessionEnd(session, error)) return;
      this.dependencies.logger.warn("Record sync failed", error);
      backoff.recordFailure(error);
      const lastError = describeRequestError(error, networkStatus.isOnline());
      this.store.setState({ status: "error", lastError });
    }
  }

  private recordProgress({ pushedCount, pulledCount }: SyncProgress): void {
    this.dependencies.backoff.resetFailures();
    if (pushedCount > 0) void this.summaryTask.requestRun();
    this.store.setState((state) => ({ pulledRecordCount: state.pulledRecordCount + pulledCount }));
  }

  private async retryRejections(): Promise<void> {
    this.dependencies.mediaTransfers.clearRejections();
    await this.dependencies.database.runQuery(clearRejections);
    this.isFirstRun = false;
  }

  private async transferMedia(): Promise<void> {
    const { sessions, mediaTransfers, networkStatus, logger } = this.dependencies;
    const triggers = this.pendingMediaTriggers.splice(0);
    const session = sessions.getSession();
    // The records have just synced, so a scheduled run waits only for `Retry-After` too.
    const isAllowed = (trigger: SyncTrigger): boolean =>
      this.mediaBackoff.isTriggerAllowed(trigger === "scheduled" ? "resume" : trigger);
    if (!session || !triggers.some(isAllowed)) return;
    try {
      // Scheduled runs are frequent, so they omit this request.
      const isCheckDue = triggers.some((trigger) => trigger !== "scheduled");
      if (isCheckDue && (await mediaTransfers.enqueueMissingObjects(session)))
        void this.summaryTask.requestRun();
      await mediaTransfers.transferQueuedObjects(session, () => {
        this.mediaBackoff.resetFailures();
        this.store.setState({ mediaError: null });
        void this.summaryTask.requestRun();
      });
      this.mediaBackoff.resetFailures();
      this.store.setState({ mediaError: null });
    } catch (error) {
      if (await this.handleSessionEnd(session, error)) return;
      logger.warn("Media transfer failed", error);
      if (!isUploadRejection(error)) this.mediaBackoff.recordFailure(error);
      this.store.setState({ mediaError: describeTransferError(error, networkStatus.isOnline()) });
    }
  }

  /** Resolves to true when `session` is over: the user ended it, or `error` is a 401. */
  private async handleSessionEnd(session: Session, error: unknown): Promise<boolean> {
    if (session.signal.aborted) return true;
    if (!isUnauthorized(error)) return false;
    await this.dependencies.sessions.expireSession(session);
    return true;
  }

  private async publishQueueSummary(): Promise<void> {
    const { database, records, sessions, logger } = this.dependencies;
    try {
      // The queue grows without bound while signed out, and no screen shows its length then.
      const summary = sessions.store.getState().email
        ? await database.runQuery((connection) => readQueueSummary(connection, records))
        : EMPTY_QUEUE_SUMMARY;
      this.store.setState(summary);
    } catch (error) {
      logger.warn("Reading the queue summary failed", error);
    }
  }
}
