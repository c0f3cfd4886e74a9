import type { SimulatedDevice } from "./SimulatedDevice";

/** What users did, recorded independently of the engine. Every text is unique. */
export class UserHistory {
  readonly writes: { text: string; itemId: string; author: SimulatedDevice }[] = [];
  /** Texts that a user overwrote or deleted while seeing them, by `getVersionKey`. */
  readonly discardedVersions = new Set<string>();
  /** Texts that a user moved from "Replaced by sync" to an item. */
  readonly restoredTexts = new Set<string>();
  readonly deletedRecordIds = new Set<string>();
  readonly hiddenProjectIds = new Set<string>();
  readonly unhiddenProjectIds = new Set<string>();
  private textCount = 0;

  generateText() {
    this.textCount += 1;
    return `text ${this.textCount}`;
  }
}

export function getVersionKey({ id, text }: { id: string; text: string }) {
  return `${id}/${text}`;
}
