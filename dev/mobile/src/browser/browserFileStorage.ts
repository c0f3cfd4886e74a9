import type { FileStorage, StoredFile } from "@joinery/platform/fileStorage";
import type { UploadBody } from "@joinery/platform/requestBody";

const PATH_PREFIX = "/media/";
const objectUrls = new Map<string, string>();

const openCache = (): Promise<Cache> => caches.open("joinery-media");

async function readBlob(objectKey: string): Promise<Blob | undefined> {
  return (await (await openCache()).match(PATH_PREFIX + objectKey))?.blob();
}

/** Keeps files in the Cache API, because expo-file-system has no browser implementation. */
export const browserFileStorage: FileStorage = {
  async writeFile(objectKey, bytes): Promise<void> {
    await (await openCache()).put(PATH_PREFIX + objectKey, new Response(bytes.slice()));
    objectUrls.delete(objectKey);
  },
  async readFile(objectKey): Promise<Uint8Array | null> {
    const blob = await readBlob(objectKey);
    return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
  },
  async getFileUri(objectKey): Promise<string | null> {
    const blob = await readBlob(objectKey);
    if (!blob) return null;
    const objectUrl = objectUrls.get(objectKey) ?? URL.createObjectURL(blob);
    objectUrls.set(objectKey, objectUrl);
    return objectUrl;
  },
  async createUploadBody(objectKey): Promise<UploadBody | null> {
    const blob = await readBlob(objectKey);
    return blob ? { data: blob, byteCount: blob.size } : null;
  },
  async deleteFile(objectKey): Promise<void> {
    await (await openCache()).delete(PATH_PREFIX + objectKey);
  },
  async listFiles(): Promise<StoredFile[]> {
    const requests = await (await openCache()).keys();
    const objectKeys = requests.map(({ url }) => new URL(url).pathname.slice(PATH_PREFIX.length));
    return Promise.all(
      objectKeys.map(async (objectKey) => ({
        objectKey,
        sizeBytes: (await readBlob(objectKey))?.size ?? 0,
      })),
    );
  },
};
