import type { FileStorage } from "@joinery/platform/fileStorage";
import type { UploadBody } from "@joinery/platform/requestBody";
import { UserError } from "./UserError";

/** Passes `bytes` to `upload` as a file. One that a crash leaves is collected as unreferenced media. */
export async function uploadFromTemporaryFile<Result>(
  { fileStorage, generateId }: { fileStorage: FileStorage; generateId(): string },
  bytes: Uint8Array,
  upload: (file: UploadBody) => Promise<Result>,
): Promise<Result> {
  const objectKey = `${generateId()}.tmp`;
  await fileStorage.writeFile(objectKey, bytes).catch((cause) => {
    throw new UserError("Check that this device has free storage, then try again.", { cause });
  });
  try {
    const file = await fileStorage.createUploadBody(objectKey);
    if (!file) throw new Error(`Temporary file not found: objectKey=${objectKey}`);
    return await upload(file);
  } finally {
    await fileStorage.deleteFile(objectKey);
  }
}
