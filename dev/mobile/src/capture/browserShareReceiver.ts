import { EventEmitter } from "@joinery/core/common/EventEmitter";
import type { IncomingShare, ShareReceiver } from "@joinery/platform/shareReceiver";
import { testHooks } from "../testHooks";

declare module "../testHooks" {
  interface TestHooks {
    /** Set before the app loads. Arrives as the share that launched the app. */
    launchShare?: Partial<IncomingShare>;
    /** Delivers a share to the running app. */
    deliverShare?(share: Partial<IncomingShare>): void;
  }
}

const shares = new EventEmitter<IncomingShare>();

export function deliverShare(share: Partial<IncomingShare>): void {
  shares.emit({ texts: [], imageUris: [], otherFileUris: [], ...share });
}

testHooks.deliverShare = deliverShare;

/** A browser has no share target. Shares come from the dev panel and from `testHooks`. */
export const browserShareReceiver: ShareReceiver = {
  subscribe(listener): () => void {
    const unsubscribe = shares.subscribe(listener);
    const { launchShare } = testHooks;
    if (launchShare) deliverShare({ ...launchShare, launchKey: JSON.stringify(launchShare) });
    return unsubscribe;
  },
  releaseFile: async (fileUri) => URL.revokeObjectURL(fileUri),
  async resetIntent(): Promise<void> {
    testHooks.launchShare = undefined;
  },
};
