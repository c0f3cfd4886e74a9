import type { DocumentPicker, PickedDocument } from "@joinery/platform/documentPicker";
import type { FileStorage } from "@joinery/platform/fileStorage";
import type { Project, SyncRecord } from "@joinery/shared/records";
import { SlicedTask, type TaskOptions } from "../common/SlicedTask";
import type { Database } from "../database/Database";
import { createUnreadableFileError } from "../import/ImportService";
import type { ProjectCatalog } from "../projects/ProjectCatalog";
import type { RecordRepository } from "../records/RecordRepository";
import type { RecoveryService } from "../recovery/RecoveryService";
import { BackupArchive } from "./BackupArchive";
import { assertRestorableSize, type BackupHeader } from "./backupFormat";

interface RestoreServiceDependencies {
  database: Database;
  documentPicker: Pick<DocumentPicker, "openDocument">;
  fileStorage: FileStorage;
  projectCatalog: ProjectCatalog;
  records: RecordRepository;
  recovery: RecoveryService;
}

export interface BackupOverview extends BackupHeader {
  /** `isHidden` is also true for a project that has been hidden since the backup. */
  projects: Pick<Project, "id" | "title" | "isHidden">[];
}

export interface RestoreResult {
  /** The records that were added or revived. */
  restoredCount: number;
  /** The texts that differ from a live item's and became its earlier versions. */
  versionCount: number;
  /** The visible projects beyond the plan's limit, after the restore. */
  readOnlyCount: number;
}

export class RestoreService {
  constructor(private readonly dependencies: RestoreServiceDependencies) {}

  async readOverview(file: PickedDocument, options?: TaskOptions): Promise<BackupOverview> {
    const { database, records } = this.dependencies;
    const { header, projects } = await this.runWithArchive(file, options, (archive) =>
      archive.readOverview(),
    );
    const hiddenProjects = await database.runQuery((connection) =>
      records.findRecords(connection, "project", "is_hidden"),
    );
    const hiddenIds = new Set(hiddenProjects.map(({ id }) => id));
    return {
      ...header,
      projects: projects.map(({ id, title, isHidden }) => ({
        id,
        title,
        isHidden: isHidden || hiddenIds.has(id),
      })),
    };
  }

  /** Restores every record and image of `file`, or none. */
  async restoreBackup(file: PickedDocument, options?: TaskOptions): Promise<RestoreResult> {
    const { database, fileStorage, projectCatalog, recovery } = this.dependencies;
    const counts = { restoredCount: 0, versionCount: 0 };
    const writtenObjectKeys: string[] = [];

    async function restoreImages(archive: BackupArchive, batch: SyncRecord[]): Promise<void> {
      for (const record of batch) {
        if (!("objectKey" in record) || (await fileStorage.getFileUri(record.objectKey))) continue;
        await fileStorage.writeFile(record.objectKey, await archive.readImage(record.objectKey));
        writtenObjectKeys.push(record.objectKey);
      }
    }

    await this.runWithArchive(file, options, async (archive) => {
      try {
        await database.runTransaction((transaction) =>
          archive.readRecords(async (batch) => {
            await restoreImages(archive, batch);
            const result = await recovery.restoreSnapshots(transaction, batch);
            counts.restoredCount += result.addedCount + result.revivedCount;
            counts.versionCount += result.versionCount;
          }),
        );
      } catch (error) {
        for (const objectKey of writtenObjectKeys) await fileStorage.deleteFile(objectKey);
        throw error;
      }
    });
    const { entries } = projectCatalog.store.getState();
    return { ...counts, readOnlyCount: entries.filter(({ isReadOnly }) => isReadOnly).length };
  }

  private async runWithArchive<Result>(
    { uri, sizeBytes }: PickedDocument,
    options: TaskOptions | undefined,
    operation: (archive: BackupArchive) => Promise<Result>,
  ): Promise<Result> {
    assertRestorableSize(sizeBytes);
    const document = await this.dependencies.documentPicker.openDocument(uri).catch((error) => {
      throw createUnreadableFileError(error);
    });
    try {
      return await operation(await BackupArchive.open(document, new SlicedTask(options)));
    } finally {
      await document.close();
    }
  }
}
