import type { FileHandle } from "node:fs/promises";
import { MAX_MEDIA_OBJECT_BYTES } from "@joinery/shared/limits";
import { lockAccount } from "../accounts/lockAccount";
import { DAY_MS } from "../common/durations";
import { HttpError } from "../common/HttpError";
import { createBodyTooLargeError } from "../common/limitBody";
import type { Database } from "../database/Database";
import type { MediaFileStore } from "./MediaFileStore";
import {
  deleteUnreferencedObjects,
  findAccountsWithUnreferencedObjects,
  sumOtherObjectBytes,
  upsertObject,
} from "./mediaQueries";

const UNREFERENCED_OBJECT_RETENTION_MS = 30 * DAY_MS;

interface MediaServiceDependencies {
  database: Database;
  mediaFiles: MediaFileStore;
  maxAccountMediaBytes: number;
  getTimeMs(): number;
}

interface Upload {
  chunks: AsyncIterable<Uint8Array>;
  /** The Content-Length header, or 0 for a chunked upload. */
  declaredByteCount: number;
}

export class MediaService {
  constructor(private readonly dependencies: MediaServiceDependencies) {}

  async saveObject(accountId: string, key: string, upload: Upload): Promise<void> {
    const { database, mediaFiles, getTimeMs } = this.dependencies;
    const usedByteCount = await sumOtherObjectBytes(database.orm, accountId, key);
    this.assertWithinLimits(upload.declaredByteCount, usedByteCount);
    await using file = await mediaFiles.writeTemporaryFile(
      this.limitChunks(upload.chunks, usedByteCount),
    );
    const { byteCount } = file;
    await database.runTransaction(async (transaction) => {
      await lockAccount(transaction, accountId);
      // Concurrent uploads may have used the quota since the first check.
      this.assertWithinLimits(byteCount, await sumOtherObjectBytes(transaction, accountId, key));
      const lastReferencedAt = new Date(getTimeMs());
      await upsertObject(transaction, { accountId, key, byteCount, lastReferencedAt });
      await mediaFiles.commitFile(file, accountId, key);
    });
  }

  /** The caller closes the handle. */
  async openObject(accountId: string, key: string): Promise<FileHandle> {
    const file = await this.dependencies.mediaFiles.openFile(accountId, key);
    if (!file) throw new HttpError(404, "not_found", `No media object has the key ${key}`);
    return file;
  }

  async deleteExpiredFiles(): Promise<void> {
    const { database, mediaFiles, getTimeMs } = this.dependencies;
    await mediaFiles.deleteTemporaryFilesBefore(getTimeMs() - DAY_MS);
    const since = new Date(getTimeMs() - UNREFERENCED_OBJECT_RETENTION_MS);
    for (const accountId of await findAccountsWithUnreferencedObjects(database.orm, since)) {
      await database.runTransaction(async (transaction) => {
        // The lock keeps a sync or an upload from reusing a key while its file is deleted.
        await lockAccount(transaction, accountId);
        for (const key of await deleteUnreferencedObjects(transaction, accountId, since)) {
          await mediaFiles.deleteFile(accountId, key);
        }
      });
    }
  }

  private assertWithinLimits(byteCount: number, usedByteCount: number): void {
    const { maxAccountMediaBytes } = this.dependencies;
    if (byteCount > MAX_MEDIA_OBJECT_BYTES) throw createBodyTooLargeError(MAX_MEDIA_OBJECT_BYTES);
    if (usedByteCount + byteCount > maxAccountMediaBytes) {
      const message = `The account's media would exceed ${maxAccountMediaBytes} bytes`;
      throw new HttpError(413, "quota_exceeded", message);
    }
  }

  private async *limitChunks(
    chunks: AsyncIterable<Uint8Array>,
    usedByteCount: number,
  ): AsyncIterable<Uint8Array> {
    let byteCount = 0;
    for await (const chunk of chunks) {
      byteCount += chunk.byteLength;
      this.assertWithinLimits(byteCount, usedByteCount);
      yield chunk;
    }
  }
}
