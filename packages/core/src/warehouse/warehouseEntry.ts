import { truncateText } from "../common/strings";
import type { warehouseEntriesTable } from "../database/schema";
import type { ImageFile } from "../images/imageFiles";

const EXCERPT_LENGTH = 300;

export type WarehouseRow = typeof warehouseEntriesTable.$inferInsert;

/** An entry as the list shows it. `WarehouseService.readText` returns the whole text. */
export type WarehouseEntry = { id: string; capturedAt: string } & (
  | { kind: "text"; excerpt: string }
  | { kind: "image"; file: ImageFile }
);

export function createExcerpt(text: string): string {
  return truncateText(text.trim(), EXCERPT_LENGTH).replace(/\s+/g, " ");
}

export function createEntry(row: Omit<WarehouseRow, "text">): WarehouseEntry {
  const { id, capturedAt, excerpt, objectKey, width, height } = row;
  return objectKey
    ? { id, capturedAt, kind: "image", file: { objectKey, width: width ?? 0, height: height ?? 0 } }
    : { id, capturedAt, kind: "text", excerpt: excerpt ?? "" };
}
