import { BackupService } from "@joinery/core/backup/BackupService";
import { BACKUP_ENTITY_TYPES } from "@joinery/core/backup/backupFormat";
import { RestoreService } from "@joinery/core/backup/RestoreService";
import type { TaskOptions } from "@joinery/core/common/SlicedTask";
import { DictionaryService } from "@joinery/core/dictionary/DictionaryService";
import type { DocumentPicker } from "@joinery/platform/documentPicker";
import type { StreamingFileSharer } from "@joinery/platform/fileSharer";
import { launchTestApp, type TestApp } from "../support/createTestDevice";

/** Adds backup and restore to `app`, with a share sheet and a picker that keep files in memory. */
export function addBackupServices<App extends TestApp>(app: App) {
  const sharedFiles: { fileName: string; bytes: Uint8Array }[] = [];
  const discardedFileNames: string[] = [];
  let pickedBytes: Uint8Array = new Uint8Array();
  const fileSharer: Pick<StreamingFileSharer, "createFile"> = {
    async createFile({ fileName }) {
      const chunks: Uint8Array[] = [];
      return {
        writeBytes: async (bytes) => void chunks.push(Buffer.from(bytes)),
        share: async () => void sharedFiles.push({ fileName, bytes: Buffer.concat(chunks) }),
        discard: async () => void discardedFileNames.push(fileName),
      };
    },
  };
  const documentPicker: Pick<DocumentPicker, "openDocument"> = {
    openDocument: async () => ({
      sizeBytes: pickedBytes.length,
      readBytes: async (offset, byteCount) => pickedBytes.subarray(offset, offset + byteCount),
      close: async () => undefined,
    }),
  };
  const backups = new BackupService({ ...app, fileSharer });
  const backupRestore = new RestoreService({ ...app, documentPicker });
  const pickFile = (bytes: Uint8Array) => {
    pickedBytes = bytes;
    return { fileName: "backup.zip", uri: "memory://backup.zip", sizeBytes: bytes.length };
  };
  return {
    ...app,
    backups,
    backupRestore,
    dictionary: new DictionaryService(app),
    sharedFiles,
    discardedFileNames,
    pickFile,
    async shareBackup(projectId?: string) {
      await (await backups.createBackup(projectId))();
      return sharedFiles.at(-1)?.bytes ?? new Uint8Array();
    },
    restoreBackup: (bytes: Uint8Array, options?: TaskOptions) =>
      backupRestore.restoreBackup(pickFile(bytes), options),
  };
}

export async function launchBackupApp() {
  return addBackupServices(await launchTestApp());
}

/** Returns every live record that a backup covers, and every media file. */
export async function readContent(app: TestApp) {
  const records = await Promise.all(
    BACKUP_ENTITY_TYPES.map((entityType) =>
      app.database.runQuery((connection) =>
        app.records.findRecords(connection, entityType, "NOT deleted ORDER BY id"),
      ),
    ),
  );
  const files: Record<string, string> = {};
  for (const { objectKey } of await app.fileStorage.listFiles())
    files[objectKey] = Buffer.from((await app.fileStorage.readFile(objectKey)) ?? []).toString(
      "hex",
    );
  return { records: records.flat(), files };
}

export function addSavedSelection(app: TestApp, projectId: string, itemIds: string[]) {
  const fields = {
    projectId,
    itemIds,
    name: "Winter",
    createdAt: app.correctedClock.getTimestamp(),
  };
  return app.database.runTransaction((transaction) =>
    app.recordWriter.saveRecords(transaction, [
      { entityType: "savedSelection", id: app.generateId(), operation: "create", fields },
    ]),
  );
}
