import type { OutgoingFile } from "@joinery/platform/fileSharer";
import type { FileStorage } from "@joinery/platform/fileStorage";
import { strToU8 } from "fflate";
import { createBaseName } from "../common/createBaseName";
import type { SlicedTask } from "../common/SlicedTask";
import type { BackupSource } from "./BackupSource";
import {
  BACKUP_ENTITY_TYPES,
  BACKUP_FORMAT,
  BACKUP_VERSION,
  type BackupHeader,
  getImageEntryName,
  RECORDS_ENTRY_NAME,
} from "./backupFormat";
import { ZipWriter } from "./ZipWriter";

/** For the progress: an image takes about as long as this many records. */
const IMAGE_WORK_UNITS = 500;

interface BackupJob {
  source: BackupSource;
  fileStorage: FileStorage;
  file: OutgoingFile;
  task: SlicedTask;
  createdAt: string;
}

/** Numbers a title that repeats, also in another letter case, which many file systems ignore. */
function createTextEntryName(title: string, usedNames: Set<string>): string {
  const baseName = `projects/${createBaseName(title)}`;
  let name = `${baseName}.txt`;
  for (let number = 2; usedNames.has(name.toLowerCase()); number += 1)
    name = `${baseName} ${number}.txt`;
  usedNames.add(name.toLowerCase());
  return name;
}

/** Writes the records, a text file for each project, and the images. */
export async function writeBackup(job: BackupJob): Promise<void> {
  const { source, fileStorage, file, task, createdAt } = job;
  const zip = new ZipWriter(file, task);
  const { counts } = await source.countRecords();
  const header: BackupHeader = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    createdAt,
    counts,
  };
  const recordCount = Object.values(counts).reduce((sum, count) => sum + count);
  const totalUnitCount = recordCount + counts.item + counts.projectImage * IMAGE_WORK_UNITS;
  let finishedUnitCount = 0;
  function reportWork(unitCount: number): Promise<void> {
    finishedUnitCount += unitCount;
    return task.yieldIfDue(finishedUnitCount / totalUnitCount);
  }

  const objectKeys = new Set<string>();
  await zip.writeEntry({ name: RECORDS_ENTRY_NAME, isCompressed: true }, async (writeBytes) => {
    const writeLines = (values: readonly unknown[]): Promise<void> =>
      writeBytes(strToU8(values.map((value) => `${JSON.stringify(value)}\n`).join("")));
    await writeLines([header]);
    for (const entityType of BACKUP_ENTITY_TYPES) {
      await source.readPages(entityType, async (records) => {
        for (const record of records) if ("objectKey" in record) objectKeys.add(record.objectKey);
        await writeLines(records);
        await reportWork(records.length);
      });
    }
  });

  const usedNames = new Set<string>();
  for (const { id, title } of source.scope.projects) {
    const name = createTextEntryName(title, usedNames);
    await zip.writeEntry({ name, isCompressed: true }, async (writeBytes) => {
      await writeBytes(strToU8(`${title}\n`));
      await source.readPages(
        "item",
        async (items) => {
          await writeBytes(strToU8(items.map(({ text }) => `\n${text}\n`).join("")));
          await reportWork(items.length);
        },
        [id],
      );
    });
  }

  for (const objectKey of objectKeys) {
    const bytes = await fileStorage.readFile(objectKey);
    if (!bytes) throw new Error(`Image file was deleted during the backup: objectKey=${objectKey}`);
    const name = getImageEntryName(objectKey);
    await zip.writeEntry({ name, isCompressed: false }, (writeBytes) => writeBytes(bytes));
    await reportWork(IMAGE_WORK_UNITS);
  }
  await zip.writeDirectory();
}
