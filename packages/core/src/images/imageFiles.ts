import type { FileStorage } from "@joinery/platform/fileStorage";
import type { ImageEncoder, StorableImage } from "@joinery/platform/imageEncoder";
import type { Logger } from "../common/createLogger";
import { UserError } from "../common/UserError";
import type { Database, Transaction } from "../database/Database";

const MAX_IMAGE_DIMENSION = 2048;

export interface ImageFile {
  objectKey: string;
  width: number;
  height: number;
}

export interface ImageFileDependencies {
  database: Database;
  fileStorage: FileStorage;
  imageEncoder: ImageEncoder;
  logger: Logger;
  generateId(): string;
}

export class UnreadableImageError extends UserError {
  constructor(imageCount = 1) {
    super(
      imageCount === 1
        ? "An image couldn't be read. Try a JPEG or PNG version of it."
        : `${imageCount} images couldn't be read. Try JPEG or PNG versions of them.`,
    );
  }
}

/** Removes the metadata of `sourceUri` and bounds its size. Resolves to null when it is unreadable. */
export function encodeForStorage(
  { imageEncoder, logger }: ImageFileDependencies,
  sourceUri: string,
): Promise<StorableImage | null> {
  return imageEncoder.encodeImage(sourceUri, MAX_IMAGE_DIMENSION).catch((error: unknown) => {
    logger.warn("Encoding an image failed", error);
    return null;
  });
}

/** Writes the image under a new object key and commits `insertReference`, or leaves no file. */
export async function storeImageFile(
  { database, fileStorage, generateId }: ImageFileDependencies,
  { bytes, width, height, extension }: StorableImage,
  insertReference: (transaction: Transaction, file: ImageFile) => Promise<void>,
): Promise<void> {
  const objectKey = `${generateId()}.${extension}`;
  await fileStorage.writeFile(objectKey, bytes).catch((cause: unknown) => {
    throw new UserError("Couldn't save the image. Check that this device has free storage.", {
      cause,
    });
  });
  try {
    await database.runTransaction((transaction) =>
      insertReference(transaction, { objectKey, width, height }),
    );
  } catch (error) {
    // No row has ever referenced `objectKey`. All other files are left to MediaGarbageCollector.
    await fileStorage.deleteFile(objectKey);
    throw error;
  }
}
