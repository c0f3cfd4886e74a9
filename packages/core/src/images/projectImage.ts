import type { RecordOf, SyncRecord } from "@joinery/shared/records";
import { compareStrings } from "../common/compareStrings";

export const MAX_PROJECT_IMAGE_COUNT = 20;

export type ProjectImage = RecordOf<"projectImage">;

/** Orders by `(createdAt, id)`, so that devices agree on images with equal times. */
export function compareImages(first: ProjectImage, second: ProjectImage): number {
  return compareStrings(first.createdAt, second.createdAt) || compareStrings(first.id, second.id);
}

/** Returns the project's sorted `images` after the commit of `changedRecords`. */
export function applyImageChanges(
  projectId: string,
  images: readonly ProjectImage[],
  changedRecords: readonly SyncRecord[],
): ProjectImage[] {
  const imagesById = new Map(images.map((image) => [image.id, image]));
  for (const record of changedRecords)
    if (record.entityType === "projectImage") imagesById.set(record.id, record);
  return [...imagesById.values()]
    .filter((image) => image.projectId === projectId && !image.deleted)
    .sort(compareImages);
}
