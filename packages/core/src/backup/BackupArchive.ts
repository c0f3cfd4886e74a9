import { TextDecoder } from "@exodus/bytes/encoding-lite.js";
import type { DocumentReader } from "@joinery/platform/documentPicker";
import { MAX_MEDIA_OBJECT_BYTES, MAX_SYNC_BODY_BYTES } from "@joinery/shared/limits";
import { type Project, type SyncRecord, syncRecordSchema } from "@joinery/shared/records";
import type { SlicedTask } from "../common/SlicedTask";
import { UserError } from "../common/UserError";
import {
  assertRestorableSize,
  BACKUP_ENTITY_TYPES,
  BACKUP_VERSION,
  type BackupHeader,
  backupHeaderSchema,
  backupSignatureSchema,
  DamagedBackupError,
  getImageEntryName,
  RECORDS_ENTRY_NAME,
} from "./backupFormat";
import { type ZipEntry, ZipReader } from "./ZipReader";

/** Turns the chunks of `records.jsonl` into its header and validated records. */
class RecordParser {
  header: BackupHeader | undefined;
  readonly projectsById = new Map<string, Project>();
  private readonly decoder = new TextDecoder("utf-8", { fatal: true });
  private readonly counts = new Map<string, number>(BACKUP_ENTITY_TYPES.map((type) => [type, 0]));
  private partialLine = "";

  /** Without `chunk`, it parses the last line. */
  parseChunk(chunk?: Uint8Array): SyncRecord[] {
    try {
      const text = this.decoder.decode(chunk, { stream: chunk !== undefined });
      const lines = (this.partialLine + text).split("\n");
      this.partialLine = (chunk && lines.pop()) ?? "";
      if (this.partialLine.length > MAX_SYNC_BODY_BYTES) throw new DamagedBackupError();
      const values = lines.filter((line) => line.trim() !== "").map((line) => JSON.parse(line));
      if (values.length > 0) this.header ??= parseHeader(values.shift());
      return values.map((value) => this.parseRecord(value));
    } catch (error) {
      throw error instanceof UserError ? error : new DamagedBackupError();
    }
  }

  hasEveryRecord(entityType: (typeof BACKUP_ENTITY_TYPES)[number]): boolean {
    return this.counts.get(entityType) === this.header?.counts[entityType];
  }

  private parseRecord(value: unknown): SyncRecord {
    const record = syncRecordSchema.parse(value);
    const count = this.counts.get(record.entityType);
    const isOrphan = "projectId" in record && !this.projectsById.has(record.projectId);
    if (count === undefined || record.deleted || isOrphan) throw new DamagedBackupError();
    this.counts.set(record.entityType, count + 1);
    if (record.entityType === "project") this.projectsById.set(record.id, record);
    return record;
  }
}

function parseHeader(value: unknown): BackupHeader {
  if (backupSignatureSchema.parse(value).version > BACKUP_VERSION)
    throw new UserError("This backup was made by a newer version. Update Joinery to restore it.");
  return backupHeaderSchema.parse(value);
}

/** The content of a backup file. An entry's name is only looked up, and never becomes a path. */
export class BackupArchive {
  private constructor(
    private readonly zip: ZipReader,
    private readonly entries: ReadonlyMap<string, ZipEntry>,
    /** Not empty in a backup whose extracted directory was compressed again. */
    private readonly namePrefix: string,
  ) {}

  static async open(document: DocumentReader, task: SlicedTask): Promise<BackupArchive> {
    const zip = new ZipReader(document, task);
    const entries = await zip.readDirectory();
    const recordsName = [...entries.keys()].find((name) =>
      `/${name}`.endsWith(`/${RECORDS_ENTRY_NAME}`),
    );
    if (!recordsName)
      throw new UserError("This zip file isn't a Joinery backup. Unzip it to import its files.");
    assertRestorableSize([...entries.values()].reduce((sum, entry) => sum + entry.sizeBytes, 0));
    return new BackupArchive(zip, entries, recordsName.slice(0, -RECORDS_ENTRY_NAME.length));
  }

  /** Reads no further than the last project. */
  async readOverview(): Promise<{ header: BackupHeader; projects: Project[] }> {
    const parser = new RecordParser();
    const isFinished = (): boolean => parser.hasEveryRecord("project");
    const entry = this.getEntry(RECORDS_ENTRY_NAME);
    await this.zip.readEntry(entry, (chunk) => parser.parseChunk(chunk), isFinished);
    if (!isFinished()) parser.parseChunk();
    if (!parser.header || !isFinished()) throw new DamagedBackupError();
    return { header: parser.header, projects: [...parser.projectsById.values()] };
  }

  /** A project precedes its children. Damage may be found only after the last batch. */
  async readRecords(handleBatch: (records: SyncRecord[]) => Promise<void>): Promise<void> {
    const parser = new RecordParser();
    const entry = this.getEntry(RECORDS_ENTRY_NAME);
    await this.zip.readEntry(entry, (chunk) => handleBatch(parser.parseChunk(chunk)));
    await handleBatch(parser.parseChunk());
    if (!BACKUP_ENTITY_TYPES.every((entityType) => parser.hasEveryRecord(entityType)))
      throw new DamagedBackupError();
  }

  async readImage(objectKey: string): Promise<Uint8Array> {
    const entry = this.getEntry(getImageEntryName(objectKey));
    if (entry.sizeBytes > MAX_MEDIA_OBJECT_BYTES) throw new DamagedBackupError();
    const bytes = new Uint8Array(entry.sizeBytes);
    await this.zip.readEntry(entry, (chunk, offset) => bytes.set(chunk, offset));
    return bytes;
  }

  private getEntry(name: string): ZipEntry {
    const entry = this.entries.get(this.namePrefix + name);
    if (!entry) throw new DamagedBackupError();
    return entry;
  }
}
