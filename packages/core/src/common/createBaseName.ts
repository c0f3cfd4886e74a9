import { truncateText } from "./strings";

const MAX_BASE_NAME_LENGTH = 60;

/** Returns a file name for `title`, without an extension, that every file system accepts. */
export function createBaseName(title: string): string {
  const safeTitle = title.replace(/[^\p{L}\p{M}\p{N}_-]+/gu, " ").trim();
  return truncateText(safeTitle, MAX_BASE_NAME_LENGTH) || "Joinery";
}
