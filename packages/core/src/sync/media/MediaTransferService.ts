import {
  ApiError,
  isLinkFailure,
  isServerBusy,
  isUnauthorized,
} from "@joinery/api-client/ApiError";
import type { MediaClient } from "@joinery/api-client/MediaClient";
import type { FileStorage } from "@joinery/platform/fileStorage";
import type { EventEmitter } from "../../common/EventEmitter";
import type { Connection, Database } from "../../database/Database";
import {
  dequeueTransfer,
  enqueueTransfers,
  type MediaTransfer,
  readTransfers,
} from "../../records/mediaQueue";
import { SELECT_LIVE_OBJECT_KEYS } from "../../records/mediaReferences";
import { SessionDatabase } from "../../session/SessionDatabase";
import type { Session } from "../../session/session";

interface MediaTransferDependencies {
  database: Database;
  fileStorage: FileStorage;
  mediaClient: MediaClient;
  mediaDownloads: EventEmitter<string>;
}

/** True for a failure that the remaining transfers would meet as well. */
function isConnectionFailure(error: unknown): boolean {
  return isLinkFailure(error) || isServerBusy(error) || isUnauthorized(error);
}

/** True for a refusal that a retry would only repeat. */
export function isUploadRejection(error: unknown): boolean {
  return error instanceof ApiError && (error.code === "quota_exceeded" || error.status === 413);
}

/** Returns the referenced keys that have no queued transfer. The server should hold all of them. */
async function readTransferredKeys(connection: Connection): Promise<Set<string>> {
  const rows = await connection.executeStatement(
    `SELECT object_key FROM (${SELECT_LIVE_OBJECT_KEYS})
     EXCEPT SELECT object_key FROM media_transfers`,
  );
  return new Set(rows.flat() as string[]);
}

export class MediaTransferService {
  /** Refused uploads by sequence. They are skipped, since each attempt sends the whole file. */
  private readonly rejections = new Map<number, unknown>();

  constructor(private readonly dependencies: MediaTransferDependencies) {}

  clearRejections(): void {
    this.rejections.clear();
  }

  /**
   * Queues the objects that the server has lost, and resolves to true when there were any. A backup
   * taken between a record's push and its upload keeps the cursor valid, so no pull detects this.
   */
  async enqueueMissingObjects(session: Session): Promise<boolean> {
    const database = new SessionDatabase(this.dependencies.database, session);
    const transferredKeys = await database.runQuery(readTransferredKeys);
    if (transferredKeys.size === 0) return false;
    const missingKeys = await this.dependencies.mediaClient.listMissingObjects(session);
    const objectKeys = missingKeys.filter((objectKey) => transferredKeys.has(objectKey));
    if (objectKeys.length > 0) await enqueueUploads(database, objectKeys);
    return objectKeys.length > 0;
  }

  /** Attempts each queued transfer once. Failed ones stay queued, and one error is thrown. */
  async transferQueuedObjects(session: Session, onProgress: () => void): Promise<void> {
    const database = new SessionDatabase(this.dependencies.database, session);
    const errors: unknown[] = [];
    for (const transfer of await database.runQuery(readTransfers)) {
      const { sequence, objectKey, direction, isReferenced } = transfer;
      await database.assertOwnership();
      try {
        if (isReferenced && !(await this.transferObject(transfer, session, onProgress))) continue;
        await database.runTransaction((transaction) => dequeueTransfer(transaction, sequence));
        onProgress();
      } catch (error) {
        if (isConnectionFailure(error)) {
          // An upload restarts at its first byte, so one that is too long for the link goes last.
          if (direction === "upload" && isLinkFailure(error))
            await enqueueUploads(database, [objectKey]);
          throw error;
        }
        if (isUploadRejection(error)) this.rejections.set(sequence, error);
        errors.push(error);
      }
    }
    if (errors.length > 0) throw errors.find((error) => !isUploadRejection(error)) ?? errors[0];
  }

  /** Resolves to false when neither this device nor the server has the object yet. */
  private async transferObject(
    { sequence, objectKey, direction }: MediaTransfer,
    session: Session,
    onProgress: () => void,
  ): Promise<boolean> {
    const { fileStorage, mediaClient, mediaDownloads } = this.dependencies;
    const rejection = this.rejections.get(sequence);
    if (rejection) throw rejection;
    const localFile = await fileStorage.createUploadBody(objectKey);
    if (localFile) {
      if (direction === "upload") await mediaClient.uploadObject(objectKey, localFile, session);
      return true;
    }
    // An upload has no file when its record is a copy of one whose download was still pending.
    const remoteBytes = await mediaClient.downloadObject(objectKey, session, onProgress);
    if (!remoteBytes) return false;
    await fileStorage.writeFile(objectKey, remoteBytes);
    mediaDownloads.emit(objectKey);
    return true;
  }
}

/** Puts `objectKeys` at the end of the queue. */
function enqueueUploads(database: SessionDatabase, objectKeys: readonly string[]): Promise<void> {
  return database.runTransaction((transaction) =>
    enqueueTransfers(transaction, "upload", objectKeys),
  );
}
