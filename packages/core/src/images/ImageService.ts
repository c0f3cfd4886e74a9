import type { PhotoPicker } from "@joinery/platform/photoPicker";
import { createStore } from "zustand/vanilla";
import { UserError } from "../common/UserError";
import type { Connection, Transaction } from "../database/Database";
import type { UndoAction } from "../items/ItemService";
import type { ProjectCatalog } from "../projects/ProjectCatalog";
import { runResumableStep } from "../projects/UnlockRequiredError";
import type { CorrectedClock } from "../records/CorrectedClock";
import type { RecordRepository } from "../records/RecordRepository";
import type { RecordWriter } from "../records/RecordWriter";
import {
  encodeForStorage,
  type ImageFile,
  type ImageFileDependencies,
  storeImageFile,
  UnreadableImageError,
} from "./imageFiles";
import { compareImages, MAX_PROJECT_IMAGE_COUNT, type ProjectImage } from "./projectImage";

/** Bounds memory: a decoded 12 MP photo takes 48 MB. */
const ENCODING_CONCURRENCY = 2;

export interface PendingPhoto {
  id: string;
  projectId: string;
  sourceUri: string;
}

interface ImageServiceDependencies extends ImageFileDependencies {
  records: RecordRepository;
  recordWriter: RecordWriter;
  projectCatalog: ProjectCatalog;
  correctedClock: CorrectedClock;
  photoPicker: PhotoPicker;
}

export class ImageService {
  /** Chosen photos that are not stored yet, in order. */
  readonly pendingStore = createStore<{ photos: readonly PendingPhoto[] }>(() => ({ photos: [] }));

  constructor(private readonly dependencies: ImageServiceDependencies) {}

  /** Resolves to null until sync has downloaded the file. */
  getFileUri(objectKey: string): Promise<string | null> {
    return this.dependencies.fileStorage.getFileUri(objectKey);
  }

  /** Returns the project's images, oldest first. Sync can bring more than the limit. */
  readImages(projectId: string): Promise<ProjectImage[]> {
    const { database, projectCatalog } = this.dependencies;
    return database.runQuery((connection) =>
      this.findImages(connection, projectCatalog.getProject(projectId).id),
    );
  }

  /** Opens the photo picker for at most the remaining image count, and adds the photos. */
  async addFromLibrary(projectId: string): Promise<void> {
    const { database, photoPicker, projectCatalog } = this.dependencies;
    projectCatalog.assertProjectEditable(projectId);
    const images = await database.runQuery((connection) =>
      this.assertBelowLimit(connection, projectId),
    );
    const sourceUris = await photoPicker.pickPhotos(MAX_PROJECT_IMAGE_COUNT - images.length);
    await this.addPhotos(projectId, sourceUris);
  }

  /** Commits each photo in order. Unreadable ones are reported last; other errors end the batch. */
  addPhotos(projectId: string, sourceUris: readonly string[]): Promise<void> {
    const { generateId } = this.dependencies;
    const photos = sourceUris.map((sourceUri) => ({ id: generateId(), projectId, sourceUri }));
    const progress = { processedCount: 0, unreadableCount: 0 };
    return runResumableStep(() =>
      this.storePhotos(photos.slice(progress.processedCount), progress),
    );
  }

  /** Adds `file` at the end of a project inside `transaction`. The caller checks that it is editable. */
  async appendImage(transaction: Transaction, projectId: string, file: ImageFile): Promise<void> {
    const { recordWriter, correctedClock, generateId } = this.dependencies;
    const lastImage = (await this.assertBelowLimit(transaction, projectId)).at(-1);
    const createdAt = new Date(
      Math.max(correctedClock.getTimeMs(), lastImage ? Date.parse(lastImage.createdAt) + 1 : 0),
    ).toISOString();
    const fields = { ...file, projectId, createdAt };
    await recordWriter.saveRecords(transaction, [
      { entityType: "projectImage", id: generateId(), operation: "create", fields },
    ]);
  }

  /** Keeps the file, which Undo or a duplicated project may need. */
  async deleteImage({ entityType, id, projectId }: ProjectImage): Promise<UndoAction> {
    const { database, recordWriter, projectCatalog } = this.dependencies;
    await database.runTransaction((transaction) => {
      projectCatalog.assertProjectEditable(projectId);
      return recordWriter.saveRecords(transaction, [{ entityType, id, operation: "delete" }]);
    });
    return () =>
      database.runTransaction(async (transaction) => {
        projectCatalog.getProject(projectId);
        await this.assertBelowLimit(transaction, projectId);
        await recordWriter.restoreRecords(transaction, [id]);
      });
  }

  private async storePhotos(
    photos: readonly PendingPhoto[],
    progress: { processedCount: number; unreadableCount: number },
  ): Promise<void> {
    const encodePhoto = ({ sourceUri }: PendingPhoto): ReturnType<typeof encodeForStorage> =>
      encodeForStorage(this.dependencies, sourceUri);
    this.pendingStore.setState((state) => ({ photos: [...state.photos, ...photos] }));
    const encodings = photos.slice(0, ENCODING_CONCURRENCY).map(encodePhoto);
    try {
      for (const [index, photo] of photos.entries()) {
        const image = await encodings.shift();
        const nextPhoto = photos[index + ENCODING_CONCURRENCY];
        if (nextPhoto) encodings.push(encodePhoto(nextPhoto));
        if (image) {
          await storeImageFile(this.dependencies, image, (transaction, file) => {
            this.dependencies.projectCatalog.assertProjectEditable(photo.projectId);
            return this.appendImage(transaction, photo.projectId, file);
          });
        } else progress.unreadableCount += 1;
        progress.processedCount += 1;
        this.removePendingPhotos([photo]);
      }
    } finally {
      this.removePendingPhotos(photos);
    }
    if (progress.unreadableCount > 0) throw new UnreadableImageError(progress.unreadableCount);
  }

  /** Returns the project's images. Throws when their count has reached the limit. */
  private async assertBelowLimit(
    connection: Connection,
    projectId: string,
  ): Promise<ProjectImage[]> {
    const images = await this.findImages(connection, projectId);
    if (images.length >= MAX_PROJECT_IMAGE_COUNT)
      throw new UserError(`Limit ${MAX_PROJECT_IMAGE_COUNT} images per project`);
    return images;
  }

  private async findImages(connection: Connection, projectId: string): Promise<ProjectImage[]> {
    const { records } = this.dependencies;
    const images = await records.findLiveProjectRecords(connection, "projectImage", projectId);
    return images.sort(compareImages);
  }

  private removePendingPhotos(removedPhotos: readonly PendingPhoto[]): void {
    this.pendingStore.setState(({ photos }) => ({
      photos: photos.filter((photo) => !removedPhotos.includes(photo)),
    }));
  }
}
