import { hash, randomUUID } from "node:crypto";
import {
  type FileHandle,
  mkdir,
  open,
  readdir,
  rename,
  rm,
  stat,
  writeFile,
} from "node:fs/promises";
import { join } from "node:path";

export interface TemporaryFile extends AsyncDisposable {
  path: string;
  byteCount: number;
}

function ignoreMissingFile(error: NodeJS.ErrnoException): undefined {
  if (error.code !== "ENOENT") throw error;
}

/** Hashing keeps keys that differ only in case distinct on a case-insensitive file system. */
function getFileName(key: string): string {
  return hash("sha256", key);
}

async function flushDirectory(path: string): Promise<void> {
  // Windows cannot fsync a directory.
  if (process.platform === "win32") return;
  await using directory = await open(path, "r");
  await directory.sync();
}

/** Stores each object at `<directory>/<account id>/<SHA-256 of the key>`. */
export class MediaFileStore {
  private readonly temporaryDirectory: string;

  constructor(private readonly directory: string) {
    this.temporaryDirectory = join(directory, "tmp");
  }

  /** Disposing the result deletes the file, unless `commitFile` has moved it. */
  async writeTemporaryFile(
    chunks: AsyncIterable<Uint8Array>,
    { flush }: { flush: boolean },
  ): Promise<TemporaryFile> {
    await mkdir(this.temporaryDirectory, { recursive: true });
    const path = join(this.temporaryDirectory, randomUUID());
    const deleteFile = (): Promise<void> => rm(path, { force: true });
    try {
      await writeFile(path, chunks, { mode: 0o600, flush });
      return { path, byteCount: (await stat(path)).size, [Symbol.asyncDispose]: deleteFile };
    } catch (error) {
      await deleteFile();
      throw error;
    }
  }

  async commitFile(file: TemporaryFile, accountId: string, key: string): Promise<void> {
    const accountDirectory = join(this.directory, accountId);
    const createdPath = await mkdir(accountDirectory, { recursive: true });
    if (createdPath) await flushDirectory(this.directory);
    await rename(file.path, this.getObjectPath(accountId, key));
    await flushDirectory(accountDirectory);
  }

  openFile(accountId: string, key: string): Promise<FileHandle | undefined> {
    return open(this.getObjectPath(accountId, key), "r").catch(ignoreMissingFile);
  }

  /** Reads the account's directory once, and returns a predicate on object keys. */
  async createExistenceCheck(accountId: string): Promise<(key: string) => boolean> {
    const accountDirectory = join(this.directory, accountId);
    const fileNames = new Set(await readdir(accountDirectory).catch(ignoreMissingFile));
    return (key) => fileNames.has(getFileName(key));
  }

  deleteFile(accountId: string, key: string): Promise<void> {
    return rm(this.getObjectPath(accountId, key), { force: true });
  }

  deleteAccountFiles(accountId: string): Promise<void> {
    return rm(join(this.directory, accountId), { recursive: true, force: true });
  }

  /** Deletes the partial uploads of processes that were killed. */
  async deleteTemporaryFilesBefore(timeMs: number): Promise<void> {
    const fileNames = await readdir(this.temporaryDirectory).catch(ignoreMissingFile);
    for (const fileName of fileNames ?? []) {
      const path = join(this.temporaryDirectory, fileName);
      const stats = await stat(path).catch(ignoreMissingFile);
      if (stats && stats.mtimeMs < timeMs) await rm(path, { force: true });
    }
  }

  private getObjectPath(accountId: string, key: string): string {
    return join(this.directory, accountId, getFileName(key));
  }
}
