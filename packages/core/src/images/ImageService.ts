import type { PhotoPicker } from "@joinery/platform/photoPicker";
import type { RecordOf } from "@joinery/shared/records";
import { createStore } from "zustand/vanilla";
import { compareStrings } from "../common/compareStrings";
import { UserError } from "../common/UserError";
import type { Connection, Transaction } from "../database/Database";
import type { UndoAction } from "../items/ItemService";
import type { ProjectCatalog } from "../projects/ProjectCatalog";
import type { CorrectedClock } from "../records/CorrectedClock";
import type { RecordRepository } from "../records/RecordRepository";
import type { RecordWriter } from "../records/RecordWriter";
import {
  type ImageFile,
  type ImageFileDependencies,
  storeImageFile,
  UnreadableImageError,
} from "./storeImageFile";

export const MAX_PROJECT_IMAGE_COUNT = 20;

export type ProjectImage = RecordOf<"projectImage">;

interface ImageServiceDependencies extends ImageFileDependencies {
  records: RecordRepository;
  recordWriter: RecordWriter;
  projectCatalog: ProjectCatalog;
  correctedClock: CorrectedClock;
  photoPicker: PhotoPicker;
}

export class ImageService {
  /** The number of chosen photos that are still to be stored, by project id. */
  readonly pendingCountStore = createStore<Record<string, number>>(() => ({}));

  constructor(private readonly dependencies: ImageServiceDependencies) {}

  /** Returns the project's images, oldest first. Sync can bring more than the limit. */
  readImages(projectId: string): Promise<ProjectImage[]> {
    const { database, projectCatalog } = this.dependencies;
    return database.runQuery((connection) =>
      this.findImages(connection, projectCatalog.getProject(projectId).id),
    );
  }

  /** Opens the photo picker for as many photos as the project has room for, and adds them. */
  async addFromLibrary(projectId: string): Promise<void> {
    const { database, photoPicker, projectCatalog } = this.dependencies;
    projectCatalog.assertProjectEditable(projectId);
    const images = await database.runQuery((connection) =>
      this.assertBelowLimit(connection, projectId),
    );
    const sourceUris = await photoPicker.pickPhotos(MAX_PROJECT_IMAGE_COUNT - images.length);
    await this.addPhotos(projectId, sourceUris);
  }

  /**
   * Stores one photo at a time, so that memory holds one decoded photo and each appears when it is
   * ready. Unreadable photos are skipped and reported last; any other refusal ends the batch.
   */
  async addPhotos(projectId: string, sourceUris: readonly string[]): Promise<void> {
    let remainingCount = sourceUris.length;
    let unreadableCount = 0;
    this.changePendingCount(projectId, remainingCount);
    try {
      for (const sourceUri of sourceUris) {
        await storeImageFile(this.dependencies, sourceUri, (transaction, file) => {
          this.dependencies.projectCatalog.assertProjectEditable(projectId);
          return this.appendImage(transaction, projectId, file);
        }).catch((error: unknown) => {
          if (!(error instanceof UnreadableImageError)) throw error;
          unreadableCount += 1;
        });
        remainingCount -= 1;
        this.changePendingCount(projectId, -1);
      }
    } finally {
      this.changePendingCount(projectId, -remainingCount);
    }
    if (unreadableCount > 0) throw new UnreadableImageError(unreadableCount);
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
        projectCatalog.assertProjectEditable(projectId);
        await this.assertBelowLimit(transaction, projectId);
        await recordWriter.saveRecords(transaction, [
          { entityType, id, operation: "restore", fields: {} },
        ]);
      });
  }

  /** Returns the project's images. Throws when there is no room for another. */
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
    return images.sort(
      (first, second) =>
        compareStrings(first.createdAt, second.createdAt) || compareStrings(first.id, second.id),
    );
  }

  private changePendingCount(projectId: string, difference: number): void {
    this.pendingCountStore.setState((counts) => ({
      [projectId]: (counts[projectId] ?? 0) + difference,
    }));
  }
}
