import type { RecordOf } from "@joinery/shared/records";
import { compareStrings } from "../common/strings";

export const MAX_PROJECT_IMAGE_COUNT = 20;

export type ProjectImage = RecordOf<"projectImage">;

/** Orders by `(createdAt, id)`, so that devices agree on images with equal times. */
export function compareImages(first: ProjectImage, second: ProjectImage): number {
  return compareStrings(first.createdAt, second.createdAt) || compareStrings(first.id, second.id);
}
