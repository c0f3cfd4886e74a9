import type { FileHandle } from "node:fs/promises";
import { MAX_ACCOUNT_MEDIA_OBJECT_COUNT } from "@joinery/shared/limits";
import { TimeSlicer } from "@joinery/shared/TimeSlicer";
import { lockAccount } from "../accounts/lockAccount";
import { DAY_MS } from "../common/durations";
import { HttpError } from "../common/HttpError";
import type { Database } from "../database/Database";
import type { Upload } from "../http/requestBody";
import type { MediaFileStore } from "../storage/MediaFileStore";
import {
  deleteUnreferencedObjects,
  findAccountsWithUnreferencedObjects,
  listReferencedKeys,
  type MediaUsage,
  readOtherObjectUsage,
  upsertObject,
} from "./mediaQueries";

const UNREFERENCED_OBJECT_RETENTION_MS = 30 * DAY_MS;

interface MediaServiceDependencies {
  database: Database;
  mediaFiles: MediaFileStore;
  maxAccountMediaBytes: number;
  getTimeMs(): number;
}

export class MediaService {
  constructor(private readonly dependencies: MediaServiceDependencies) {}

  /** The account's other uploads in progress count toward the quota. */
  async saveObject(accountId: string, key: string, { openBody, lease }: Upload): Promise<void> {
    const { database, mediaFiles, getTimeMs } = this.dependencies;
    const chunks = await lease.runExclusively(async () => {
      const usage = await readOtherObjectUsage(database.orm, accountId, key);
      return openBody((byteCount) => {
        const pendingByteCount = lease.getConcurrentUsage("temporaryFileBytes");
        this.assertWithinQuota(usage, pendingByteCount + byteCount);
        lease.reserveResource("temporaryFileBytes", byteCount);
      });
    });
    await using file = await mediaFiles.writeTemporaryFile(chunks, { flush: true });
    const { byteCount } = file;
    await lease.runExclusively(async () => {
      await database.runTransaction(async (transaction) => {
        await lockAccount(transaction, accountId);
        // Uploads in other processes may have committed since the first check.
        this.assertWithinQuota(await readOtherObjectUsage(transaction, accountId, key), byteCount);
        const lastReferencedAt = new Date(getTimeMs());
        await upsertObject(transaction, { accountId, key, byteCount, lastReferencedAt });
        await mediaFiles.commitFile(file, accountId, key);
      });
      lease.reserveResource("temporaryFileBytes", 0);
    });
  }

  /** Returns the keys that live records reference and that lack a row or a file, as after a restore. */
  async findMissingKeys(accountId: string): Promise<string[]> {
    const { database, mediaFiles } = this.dependencies;
    const references = await listReferencedKeys(database.orm, accountId);
    const hasFile = await mediaFiles.createExistenceCheck(accountId);
    const timeSlicer = new TimeSlicer();
    const missingKeys: string[] = [];
    for (const { key, hasRow } of references) {
      if (!hasRow || !hasFile(key)) missingKeys.push(key);
      if (timeSlicer.isDue()) await timeSlicer.yieldIfDue();
    }
    return missingKeys;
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

  private assertWithinQuota({ objectCount, byteCount }: MediaUsage, addedByteCount: number): void {
    const { maxAccountMediaBytes } = this.dependencies;
    if (
      byteCount + addedByteCount > maxAccountMediaBytes ||
      objectCount >= MAX_ACCOUNT_MEDIA_OBJECT_COUNT
    ) {
      const message = `The account's media would exceed ${maxAccountMediaBytes} bytes or ${MAX_ACCOUNT_MEDIA_OBJECT_COUNT} objects`;
      throw new HttpError(413, "quota_exceeded", message);
    }
  }
}
