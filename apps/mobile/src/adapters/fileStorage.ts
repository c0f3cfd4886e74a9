import type { FileStorage, StoredFile } from "@joinery/platform/fileStorage";
import type { UploadBody } from "@joinery/platform/requestBody";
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
  // XMLHttpRequest reads a `uri` body natively, and would convert bytes to base64. `File.upload`
  // decodes the response as text, which corrupts audio.
  async createUploadBody(objectKey): Promise<UploadBody | null> {
    const file = findFile(objectKey);
    return file && { data: { uri: file.uri }, byteCount: file.size };
  },
  deleteFile: async (objectKey) => findFile(objectKey)?.delete(),
  async listFiles(): Promise<StoredFile[]> {
    return openMediaDirectory()
      .list()
      .map(({ name, size }) => ({ objectKey: name, sizeBytes: size ?? 0 }));
  },
};
