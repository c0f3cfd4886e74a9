import { MAX_ITEM_TEXT_LENGTH } from "@joinery/shared/limits";
import { formatCount } from "../common/formatCount";
import { UserError } from "../common/UserError";

export const MAX_IMPORT_MEGABYTES = 5;
export const MAX_IMPORT_BYTES = MAX_IMPORT_MEGABYTES * 1024 * 1024;
export const MAX_IMPORT_ITEM_COUNT = 100_000;

export function assertImportSize(sizeBytes: number): void {
  if (sizeBytes <= MAX_IMPORT_BYTES) return;
  throw new UserError(
    `This file is larger than ${MAX_IMPORT_MEGABYTES} MB. Split it into smaller files.`,
  );
}

export function assertImportItemCount(itemCount: number): void {
  if (itemCount <= MAX_IMPORT_ITEM_COUNT) return;
  throw new UserError(
    `This file has more than ${formatCount(MAX_IMPORT_ITEM_COUNT, "item")}. Split it into smaller files.`,
  );
}

export function assertImportItems(texts: readonly string[]): void {
  if (texts.length === 0) throw new UserError("This file is empty: it has no text to import.");
  assertImportItemCount(texts.length);
  const index = texts.findIndex((text) => text.length > MAX_ITEM_TEXT_LENGTH);
  if (index === -1) return;
  throw new UserError(
    `Item ${index + 1} of this file is too long. An item holds up to ${formatCount(MAX_ITEM_TEXT_LENGTH, "character")}.`,
  );
}
