import { ApiError } from "@joinery/api-client/ApiError";
import type { MediaClient } from "@joinery/api-client/MediaClient";
import type { FileStorage } from "@joinery/platform/fileStorage";
import type { EventEmitter } from "../../common/EventEmitter";
import type { Database } from "../../database/Database";
import { dequeueTransfer, type MediaTransfer, readTransfers } from "../../records/mediaQueue";
import { SessionDatabase } from "../../session/SessionDatabase";
import type { Session } from "../../session/session";

interface MediaTransferDependencies {
  database: Database;
  fileStorage: FileStorage;
  mediaClient: MediaClient;
  mediaDownloads: EventEmitter<string>;
}

/** True for a failure that the remaining transfers would meet as well. */
function isConnectionFailure({ code, status }: ApiError): boolean {
  return code === "network" || status === 401 || status === 429;
}

function isRejection({ code, status }: ApiError): boolean {
  return code === "quota_exceeded" || status === 413;
}

export class MediaTransferService {
  /** Refused uploads by sequence. They are skipped, since each attempt sends the whole file. */
  private readonly rejections = new Map<number, ApiError>();

  constructor(private readonly dependencies: MediaTransferDependencies) {}

  clearRejections(): void {
    this.rejections.clear();
  }

  /** Attempts each queued transfer once. Failed ones stay queued, and the first error is thrown. */
  async transferQueuedObjects(session: Session, onProgress: () => void): Promise<void> {
    const database = new SessionDatabase(this.dependencies.database, session);
    const errors: unknown[] = [];
    for (const transfer of await database.runQuery(readTransfers)) {
      await database.assertOwnership();
      try {
        if (transfer.isReferenced && !(await this.transferObject(transfer, session))) continue;
        await database.runTransaction((transaction) =>
          dequeueTransfer(transaction, transfer.sequence),
        );
        onProgress();
      } catch (error) {
        if (error instanceof ApiError && isConnectionFailure(error)) throw error;
        if (error instanceof ApiError && isRejection(error))
          this.rejections.set(transfer.sequence, error);
        errors.push(error);
      }
    }
    if (errors.length > 0) throw errors[0];
  }

  /** Resolves to false when neither this device nor the server has the object yet. */
  private async transferObject(
    { sequence, objectKey, direction }: MediaTransfer,
    session: Session,
  ): Promise<boolean> {
    const { fileStorage, mediaClient, mediaDownloads } = this.dependencies;
    const rejection = this.rejections.get(sequence);
    if (rejection) throw rejection;
    const localBytes = await fileStorage.readFile(objectKey);
    if (localBytes) {
      if (direction === "upload") await mediaClient.uploadObject(objectKey, localBytes, session);
      return true;
    }
    // An upload has no file when its record is a copy of one whose download was still pending.
    const remoteBytes = await mediaClient.downloadObject(objectKey, session);
    if (!remoteBytes) return false;
    await fileStorage.writeFile(objectKey, remoteBytes);
    mediaDownloads.emit(objectKey);
    return true;
  }
}
