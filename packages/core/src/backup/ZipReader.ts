import type { DocumentReader } from "@joinery/platform/documentPicker";
import { Inflate, strFromU8, ZipPassThrough } from "fflate";
import type { SlicedTask } from "../common/SlicedTask";
import { DamagedBackupError } from "./backupFormat";

export interface ZipEntry {
  isDeflated: boolean;
  crc: number;
  compressedBytes: number;
  sizeBytes: number;
  headerOffset: number;
}

const END_RECORD = { signature: 0x06054b50, sizeBytes: 22, maxCommentBytes: 0xffff };
const DIRECTORY_RECORD = { signature: 0x02014b50, sizeBytes: 46 };
const LOCAL_HEADER = { signature: 0x04034b50, sizeBytes: 30 };
const DEFLATE_METHOD = 8;
const CHUNK_BYTES = 64 * 1024;
/** Deflate expands its input up to 1,032 times. */
const DEFLATED_CHUNK_BYTES = 8 * 1024;

/**
 * Reads entries through the central directory and verifies their checksums. fflate's streaming
 * `Unzip` does neither: it ends an entry at any bytes that resemble a header, also inside an image.
 */
export class ZipReader {
  private readByteCount = 0;

  constructor(
    private readonly document: DocumentReader,
    private readonly task: SlicedTask,
  ) {}

  /** Returns the entries by name. */
  async readDirectory(): Promise<Map<string, ZipEntry>> {
    const { sizeBytes } = this.document;
    const tailBytes = Math.min(sizeBytes, END_RECORD.sizeBytes + END_RECORD.maxCommentBytes);
    const tail = await this.readView(sizeBytes - tailBytes, tailBytes);
    let endIndex = tailBytes - END_RECORD.sizeBytes;
    while (endIndex >= 0 && tail.getUint32(endIndex, true) !== END_RECORD.signature) endIndex -= 1;
    if (endIndex < 0) throw new DamagedBackupError();

    const entries = new Map<string, ZipEntry>();
    let offset = tail.getUint32(endIndex + 16, true);
    for (let count = tail.getUint16(endIndex + 10, true); count > 0; count -= 1) {
      const record = await this.readRecord(offset, DIRECTORY_RECORD);
      const nameBytes = record.getUint16(28, true);
      offset += DIRECTORY_RECORD.sizeBytes;
      entries.set(strFromU8(await this.readBytes(offset, nameBytes), true), {
        isDeflated: record.getUint16(10, true) === DEFLATE_METHOD,
        crc: record.getInt32(16, true),
        compressedBytes: record.getUint32(20, true),
        sizeBytes: record.getUint32(24, true),
        headerOffset: record.getUint32(42, true),
      });
      offset += nameBytes + record.getUint16(30, true) + record.getUint16(32, true);
    }
    return entries;
  }

  /** Passes the content to `handleChunk`, and rejects after the last chunk if it is not intact. */
  async readEntry(
    entry: ZipEntry,
    handleChunk: (chunk: Uint8Array, offset: number) => unknown,
    isFinished = (): boolean => false,
  ): Promise<void> {
    const header = await this.readRecord(entry.headerOffset, LOCAL_HEADER);
    const variableBytes = header.getUint16(26, true) + header.getUint16(28, true);
    const start = entry.headerOffset + LOCAL_HEADER.sizeBytes + variableBytes;
    const end = start + entry.compressedBytes;
    const stepBytes = entry.isDeflated ? DEFLATED_CHUNK_BYTES : CHUNK_BYTES;
    const inflateChunk = entry.isDeflated ? createInflater() : undefined;
    // fflate exports its CRC-32 only through this class.
    const checksum = new ZipPassThrough("");
    checksum.ondata = (): void => undefined;
    for (let offset = start; offset < end; offset += stepBytes) {
      const input = await this.readBytes(offset, Math.min(stepBytes, end - offset));
      const output = inflateChunk?.(input) ?? input;
      if (checksum.size + output.length > entry.sizeBytes) throw new DamagedBackupError();
      for (let index = 0; index < output.length; index += CHUNK_BYTES) {
        const chunk = output.subarray(index, index + CHUNK_BYTES);
        await handleChunk(chunk, checksum.size);
        if (isFinished()) return;
        checksum.push(chunk);
        await this.task.yieldIfDue();
      }
      this.readByteCount += input.length;
    }
    checksum.push(new Uint8Array(0), true);
    if (checksum.size !== entry.sizeBytes || checksum.crc !== entry.crc)
      throw new DamagedBackupError();
  }

  private async readBytes(offset: number, byteCount: number): Promise<Uint8Array> {
    await this.task.yieldIfDue(Math.min(1, this.readByteCount / (this.document.sizeBytes || 1)));
    const bytes = await this.document.readBytes(offset, byteCount);
    if (bytes.length < byteCount) throw new DamagedBackupError();
    return bytes;
  }

  private async readView(offset: number, byteCount: number): Promise<DataView> {
    const bytes = await this.readBytes(offset, byteCount);
    return new DataView(bytes.buffer, bytes.byteOffset, byteCount);
  }

  private async readRecord(offset: number, layout: typeof LOCAL_HEADER): Promise<DataView> {
    const view = await this.readView(offset, layout.sizeBytes);
    if (view.getUint32(0, true) !== layout.signature) throw new DamagedBackupError();
    return view;
  }
}

function createInflater(): (input: Uint8Array) => Uint8Array {
  let output: Uint8Array;
  const inflater = new Inflate((chunk) => {
    output = chunk;
  });
  return (input) => {
    try {
      inflater.push(input);
    } catch {
      throw new DamagedBackupError();
    }
    return output;
  };
}
