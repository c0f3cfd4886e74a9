import type { OutgoingFile } from "@joinery/platform/fileSharer";
import { Zip, ZipDeflate, ZipPassThrough } from "fflate";
import type { SlicedTask } from "../common/SlicedTask";
import { UserError } from "../common/UserError";
import { MAX_BACKUP_BYTES } from "./backupFormat";

const CHUNK_BYTES = 64 * 1024;
/** A zip file without the Zip64 extension counts its entries in 16 bits. */
const MAX_ENTRY_COUNT = 0xfffe;

type WriteBytes = (bytes: Uint8Array) => Promise<void>;

/** Streams one entry after another to `file`. It refuses to write more than a restore accepts. */
export class ZipWriter {
  private readonly pendingChunks: Uint8Array[] = [];
  private readonly zip = new Zip((error, chunk) => {
    if (error) throw error;
    this.pendingChunks.push(chunk);
  });
  private entryCount = 0;
  private contentBytes = 0;
  private fileBytes = 0;

  constructor(
    private readonly file: OutgoingFile,
    private readonly task: SlicedTask,
  ) {}

  async writeEntry(
    { name, isCompressed }: { name: string; isCompressed: boolean },
    writeContent: (writeBytes: WriteBytes) => Promise<void>,
  ): Promise<void> {
    const entry = isCompressed ? new ZipDeflate(name, { level: 1 }) : new ZipPassThrough(name);
    this.entryCount += 1;
    this.zip.add(entry);
    await writeContent(async (bytes) => {
      this.contentBytes += bytes.length;
      for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
        entry.push(bytes.subarray(offset, offset + CHUNK_BYTES));
        await this.flushChunks();
      }
    });
    entry.push(new Uint8Array(0), true);
    await this.flushChunks();
  }

  writeDirectory(): Promise<void> {
    this.zip.end();
    return this.flushChunks();
  }

  private async flushChunks(): Promise<void> {
    for (const chunk of this.pendingChunks.splice(0)) {
      this.fileBytes += chunk.length;
      if (chunk.length > 0) await this.file.writeBytes(chunk);
    }
    const sizeBytes = Math.max(this.contentBytes, this.fileBytes);
    if (sizeBytes > MAX_BACKUP_BYTES || this.entryCount > MAX_ENTRY_COUNT) {
      throw new UserError(
        "A backup holds up to 1 GB. Export your projects one by one, from each project's menu.",
      );
    }
    await this.task.yieldIfDue();
  }
}
