import type { Clock } from "@joinery/platform/clock";
import type { OutgoingFile, StreamingFileSharer } from "@joinery/platform/fileSharer";
import type { FileStorage } from "@joinery/platform/fileStorage";
import { lightFormat } from "date-fns/lightFormat";
import { createBaseName } from "../common/createBaseName";
import { SlicedTask, type TaskOptions } from "../common/SlicedTask";
import { UserError } from "../common/UserError";
import type { Database } from "../database/Database";
import type { ProjectCatalog } from "../projects/ProjectCatalog";
import { runResumableStep } from "../projects/UnlockRequiredError";
import type { RecordRepository } from "../records/RecordRepository";
import { BackupSource } from "./BackupSource";
import { BACKUP_EXTENSION, type RecordCounts } from "./backupFormat";
import { writeBackup } from "./writeBackup";

interface BackupServiceDependencies {
  clock: Clock;
  database: Database;
  fileSharer: Pick<StreamingFileSharer, "createFile">;
  fileStorage: FileStorage;
  projectCatalog: ProjectCatalog;
  records: RecordRepository;
}

export interface BackupPlan {
  counts: RecordCounts;
  /** The images that are left out, because sync has not downloaded their files. */
  missingImageCount: number;
}

/** With a `projectId`, a backup holds that project. Without one, it holds all that is not locked. */
export class BackupService {
  constructor(private readonly dependencies: BackupServiceDependencies) {}

  planBackup(projectId?: string): Promise<BackupPlan> {
    return this.runWithSource(projectId, (source) => source.countRecords());
  }

  /** Writes the zip file, and resolves to the function that opens the share sheet with it. */
  async createBackup(projectId?: string, options?: TaskOptions): Promise<() => Promise<void>> {
    const { clock, fileSharer, fileStorage, projectCatalog } = this.dependencies;
    const now = new Date(clock.getTimeMs());
    const title = projectId ? projectCatalog.getProject(projectId).title : "Joinery backup";
    const fileName = `${createBaseName(title)} ${lightFormat(now, "yyyy-MM-dd")}${BACKUP_EXTENSION}`;
    let file: OutgoingFile | undefined;
    try {
      const job = {
        file: await fileSharer.createFile({ fileName, mimeType: "application/zip" }),
        fileStorage,
        task: new SlicedTask(options),
        createdAt: now.toISOString(),
      };
      file = job.file;
      const { projects } = await this.runWithSource(projectId, async (source) => {
        await writeBackup({ ...job, source });
        return source.scope;
      });
      return () =>
        runResumableStep(async () => {
          // The app may have locked while the file was written.
          for (const { id, isHidden } of projects) if (isHidden) projectCatalog.getProject(id);
          await job.file.share();
        });
    } catch (error) {
      await file?.discard();
      if (error instanceof UserError) throw error;
      throw new UserError(
        "Couldn't make the backup. Check that this device has free storage, then try again.",
        { cause: error },
      );
    }
  }

  /** Holds the database until `operation` ends, so that it reads one consistent state. */
  private runWithSource<Result>(
    projectId: string | undefined,
    operation: (source: BackupSource) => Promise<Result>,
  ): Promise<Result> {
    const { database, fileStorage, projectCatalog, records } = this.dependencies;
    return database.runQuery(async (connection) => {
      const storedObjectKeys = (await fileStorage.listFiles()).map(({ objectKey }) => objectKey);
      const projects = projectId
        ? [projectCatalog.getProject(projectId)]
        : projectCatalog.store.getState().entries.map(({ project }) => project);
      const scope = { projects, includesDictionary: !projectId, storedObjectKeys };
      return operation(new BackupSource(connection, records, scope));
    });
  }
}
