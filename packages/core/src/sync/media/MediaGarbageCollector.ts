import type { FileStorage } from "@joinery/platform/fileStorage";
import type { StoreApi } from "zustand/vanilla";
import type { Database } from "../../database/Database";
import { findUnreferencedKeys } from "../../records/mediaReferences";
import type { SyncMetadata } from "../syncMetadata";

/** Bounds the work of one launch. */
const MAX_MARKED_KEY_COUNT = 200;

interface MediaGarbageCollectorDependencies {
  database: Database;
  fileStorage: FileStorage;
  metadataStore: StoreApi<SyncMetadata>;
}

/**
 * Deletes unreferenced files in two phases. While the app runs, such a file may belong to a write
 * in progress, so it is only marked. The next launch deletes it.
 */
export class MediaGarbageCollector {
  constructor(private readonly dependencies: MediaGarbageCollectorDependencies) {}

  async markUnreferencedFiles(): Promise<void> {
    const { fileStorage, metadataStore } = this.dependencies;
    const files = await fileStorage.listFiles();
    const objectKeys = await this.filterUnreferencedKeys(files.map(({ objectKey }) => objectKey));
    metadataStore.setState({ markedObjectKeys: objectKeys.slice(0, MAX_MARKED_KEY_COUNT) });
  }

  /** Must finish at launch, before any feature can write a file or a record. */
  async sweepMarkedFiles(): Promise<void> {
    const { metadataStore } = this.dependencies;
    const { markedObjectKeys } = metadataStore.getState();
    if (markedObjectKeys.length === 0) return;
    await this.deleteUnreferencedFiles(markedObjectKeys);
    metadataStore.setState({ markedObjectKeys: [] });
  }

  async deleteUnreferencedFiles(objectKeys: readonly string[]): Promise<void> {
    for (const objectKey of await this.filterUnreferencedKeys(objectKeys))
      await this.dependencies.fileStorage.deleteFile(objectKey);
  }

  private filterUnreferencedKeys(objectKeys: readonly string[]): Promise<string[]> {
    return this.dependencies.database.runQuery((connection) =>
      findUnreferencedKeys(connection, objectKeys),
    );
  }
}
