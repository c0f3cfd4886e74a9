import type { AppLifecycle } from "@joinery/platform/appLifecycle";
import type { Cryptography } from "@joinery/platform/cryptography";
import type { IncomingShare, ShareReceiver } from "@joinery/platform/shareReceiver";
import { getUserMessage } from "../common/UserError";
import type { CaptureQueue } from "./CaptureQueue";
import { type CaptureSource, createTextSource } from "./capture";
import type { ShareJournalLoader } from "./shareJournal";

const UNSUPPORTED_SHARE_MESSAGE =
  "The warehouse takes text and images. To add a file, use Import on the project list.";

export type ShareEvent =
  /** `refusal` explains the part of the share that the warehouse cannot take. */
  | { type: "received"; refusal: string | null }
  /** The system's redelivery cannot be told from sharing the same content again, so the user decides. */
  | { type: "repeated"; storeAgain(): Promise<void> };

type ShareListener = (event: ShareEvent) => void;

interface IncomingShareDependencies {
  appLifecycle: AppLifecycle;
  cryptography: Cryptography;
  shareReceiver: ShareReceiver;
  captureQueue: CaptureQueue;
  loadJournal: ShareJournalLoader;
}

function extractSources(share: IncomingShare): {
  sources: CaptureSource[];
  refusal: string | null;
} {
  const sources: CaptureSource[] = [];
  let refusal: string | null = null;
  for (const text of share.texts) {
    try {
      const source = createTextSource(text);
      if (source) sources.push(source);
    } catch (error) {
      refusal = getUserMessage(error);
    }
  }
  for (const uri of share.imageUris) sources.push({ kind: "image", uri });
  if (share.otherFileUris.length > 0 || sources.length === 0) refusal ??= UNSUPPORTED_SHARE_MESSAGE;
  return { sources, refusal };
}

/** Turns each share from another app into captures, once. */
export class IncomingShareService {
  constructor(private readonly dependencies: IncomingShareDependencies) {}

  /** Also resumes the captures that an earlier run left. Returns a function that stops receiving. */
  startReceiving(listener: ShareListener): () => void {
    const { appLifecycle, shareReceiver, captureQueue } = this.dependencies;
    void captureQueue.storePendingCaptures();
    const unsubscribeShares = shareReceiver.subscribe(
      (share) => void this.receiveShare(share, listener),
    );
    const unsubscribeLifecycle = appLifecycle.subscribe((isForeground) => {
      if (isForeground) void captureQueue.storePendingCaptures();
    });
    return () => {
      unsubscribeShares();
      unsubscribeLifecycle();
    };
  }

  private async receiveShare(share: IncomingShare, listener: ShareListener): Promise<void> {
    const { sources, refusal } = extractSources(share);
    const storeSources = (): Promise<void> => {
      listener({ type: "received", refusal });
      return this.dependencies.captureQueue.enqueueSources(sources, share.otherFileUris);
    };
    if (share.launchKey === undefined || (await this.recordLaunchKey(share.launchKey)))
      await storeSources();
    else if (sources.length > 0) listener({ type: "repeated", storeAgain: storeSources });
  }

  /** Resolves to false when `launchKey` equals the one recorded last. */
  private async recordLaunchKey(launchKey: string): Promise<boolean> {
    const { cryptography, loadJournal } = this.dependencies;
    const launchKeyHash = await cryptography.computeSha256(launchKey);
    const journal = await loadJournal();
    if (journal.getState().launchKeyHash === launchKeyHash) return false;
    journal.setState({ launchKeyHash });
    return true;
  }
}
