import { MAX_ITEM_TEXT_LENGTH } from "@joinery/shared/limits";
import type { Item } from "@joinery/shared/records";
import { formatCount } from "../common/formatCount";
import { compareStrings } from "../common/strings";
import { UserError } from "../common/UserError";

/** A live item without its sync metadata. */
export type ProjectItem = Pick<
  Item,
  "id" | "projectId" | "text" | "color" | "selected" | "position"
>;

/** Indexed by `Item.color`. */
export const COLOR_NAMES = [
  "",
  "Red",
  "Orange",
  "Yellow",
  "Green",
  "Blue",
  "Purple",
  "Pink",
] as const;

type Positioned = Pick<Item, "id" | "position">;

/** Orders by `(position, id)`, so that devices agree on items with equal positions. */
export function compareItems(first: Positioned, second: Positioned): number {
  return first.position - second.position || compareStrings(first.id, second.id);
}

export function assertItemTextLength(text: string): void {
  if (text.length > MAX_ITEM_TEXT_LENGTH) {
    throw new UserError(
      `An item holds up to ${formatCount(MAX_ITEM_TEXT_LENGTH, "character")}. This text has ${formatCount(text.length, "character")}.`,
    );
  }
}
