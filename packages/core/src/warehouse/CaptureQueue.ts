import type { ShareReceiver } from "@joinery/platform/shareReceiver";
import { createStore } from "zustand/vanilla";
import type { Logger } from "../common/createLogger";
import { Mutex } from "../common/Mutex";
import { getUserMessage } from "../common/UserError";
import type { Capture, CaptureSource } from "./capture";
import type { PendingCapture, ShareJournalLoader } from "./shareJournal";
import type { WarehouseService } from "./WarehouseService";

/** Keeps an image that exhausts memory from crashing every launch. */
const MAX_UNFINISHED_ATTEMPT_COUNT = 2;

interface CaptureQueueState {
  /** The number of captures that the current run has yet to attempt. */
  remainingCount: number;
  /** The captures that the last run could not store. They stay queued. */
  failures: readonly { capture: Capture; message: string }[];
}

interface CaptureQueueDependencies {
  warehouse: WarehouseService;
  shareReceiver: ShareReceiver;
  loadJournal: ShareJournalLoader;
  logger: Logger;
}

/**
 * Holds shared content, across launches, until it is stored or the user discards it. No method
 * rejects: failures appear in `store`.
 */
export class CaptureQueue {
  readonly store = createStore<CaptureQueueState>(() => ({ remainingCount: 0, failures: [] }));
  private readonly mutex = new Mutex();

  constructor(private readonly dependencies: CaptureQueueDependencies) {}

  /** `refusedFileUris` are the share's files that are not among `sources`. */
  async enqueueSources(
    sources: readonly CaptureSource[],
    refusedFileUris: readonly string[],
  ): Promise<void> {
    const { warehouse, loadJournal } = this.dependencies;
    const captures = sources.map((source) => warehouse.createCapture(source));
    (await loadJournal()).setState(({ pendingCaptures }) => ({
      pendingCaptures: [...pendingCaptures, ...captures],
    }));
    await this.releaseFiles(refusedFileUris);
    await this.storePendingCaptures();
  }

  /** Attempts each queued capture once. */
  storePendingCaptures(): Promise<void> {
    const { loadJournal } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      const { pendingCaptures } = (await loadJournal()).getState();
      const failures: CaptureQueueState["failures"][number][] = [];
      for (const [index, capture] of pendingCaptures.entries()) {
        this.store.setState({ remainingCount: pendingCaptures.length - index });
        const message = await this.attemptCapture(capture);
        if (message) failures.push({ capture, message });
      }
      this.store.setState({ remainingCount: 0, failures });
    });
  }

  async retryFailedCaptures(): Promise<void> {
    for (const { capture } of this.store.getState().failures)
      await this.setUnfinishedAttemptCount(capture, 0);
    await this.storePendingCaptures();
  }

  discardFailedCaptures(): Promise<void> {
    return this.mutex.runExclusive(async () => {
      for (const { capture } of this.store.getState().failures) await this.dequeueCapture(capture);
      this.store.setState({ failures: [] });
    });
  }

  /** Resolves to null when `capture` is stored, otherwise to the reason for the user. */
  private async attemptCapture({
    unfinishedAttemptCount = 0,
    ...capture
  }: PendingCapture): Promise<string | null> {
    const { warehouse, logger } = this.dependencies;
    if (unfinishedAttemptCount >= MAX_UNFINISHED_ATTEMPT_COUNT)
      return "Joinery closed while saving. What you shared may be too large for this device.";
    await this.setUnfinishedAttemptCount(capture, unfinishedAttemptCount + 1);
    try {
      await warehouse.storeCapture(capture);
    } catch (error) {
      logger.warn("Storing a capture failed", error);
      await this.setUnfinishedAttemptCount(capture, 0);
      return getUserMessage(error);
    }
    await this.dequeueCapture(capture);
    return null;
  }

  private async setUnfinishedAttemptCount(
    { id }: Capture,
    unfinishedAttemptCount: number,
  ): Promise<void> {
    (await this.dependencies.loadJournal()).setState(({ pendingCaptures }) => ({
      pendingCaptures: pendingCaptures.map((capture) =>
        capture.id === id ? { ...capture, unfinishedAttemptCount } : capture,
      ),
    }));
  }

  private async dequeueCapture({ id, source }: Capture): Promise<void> {
    (await this.dependencies.loadJournal()).setState(({ pendingCaptures }) => ({
      pendingCaptures: pendingCaptures.filter((capture) => capture.id !== id),
    }));
    await this.releaseFiles(source.kind === "image" ? [source.uri] : []);
  }

  /** Also resets the intent, once no capture is pending. */
  private async releaseFiles(fileUris: readonly string[]): Promise<void> {
    const { shareReceiver, loadJournal, logger } = this.dependencies;
    const logError = (error: unknown): void => logger.warn("Releasing a share failed", error);
    for (const fileUri of fileUris) await shareReceiver.releaseFile(fileUri).catch(logError);
    if ((await loadJournal()).getState().pendingCaptures.length === 0)
      await shareReceiver.resetIntent().catch(logError);
  }
}
