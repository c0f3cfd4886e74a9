import type { FileStorage, StoredFile } from "@joinery/platform/fileStorage";
import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";

function openMediaDirectory(): Directory {
  const directory = new Directory(Paths.document, "media");
  directory.create({ idempotent: true });
  return directory;
}

function findFile(objectKey: string): File | null {
  const file = new File(openMediaDirectory(), objectKey);
  return file.exists ? file : null;
}

export const fileStorage: FileStorage = {
  async writeFile(objectKey, bytes): Promise<void> {
    const temporaryFile = new File(Paths.cache, randomUUID());
    temporaryFile.write(bytes);
    await temporaryFile.move(new File(openMediaDirectory(), objectKey), { overwrite: true });
  },
  readFile: async (objectKey) => findFile(objectKey)?.bytes() ?? null,
  getFileUri: async (objectKey) => findFile(objectKey)?.uri ?? null,
  deleteFile: async (objectKey) => findFile(objectKey)?.delete(),
  async listFiles(): Promise<StoredFile[]> {
    return openMediaDirectory()
      .list()
      .map(({ name, size }) => ({ objectKey: name, sizeBytes: size ?? 0 }));
  },
};
