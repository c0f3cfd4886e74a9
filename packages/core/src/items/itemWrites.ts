import { AbortError } from "@joinery/shared/runAbortable";
import type { TaskOptions } from "../common/SlicedTask";
import type { RecordFields, RecordWrite } from "../records/applyWrite";
import { RECORDS_PER_BATCH } from "../records/RecordRepository";
import type { SavedRecord } from "../records/RecordWriter";
import type { PositionPlan } from "./planPositions";
import { assertItemTextLength } from "./projectItem";

export type ItemWrite = RecordWrite<"item">;
export type ItemFields = RecordFields<"item">;
export type NewItem = Pick<ItemFields, "text"> & Partial<Pick<ItemFields, "color" | "selected">>;

export function createInsert(
  id: string,
  projectId: string,
  position: number,
  { text, color = 0, selected = true }: NewItem,
): ItemWrite {
  assertItemTextLength(text);
  const fields = { projectId, text, color, selected, position };
  return { entityType: "item", id, operation: "create", fields };
}

/** Writing text revives an item that sync deleted meanwhile, so that the text is not lost. */
export function createUpdate(id: string, fields: Partial<ItemFields>): ItemWrite {
  if (fields.text !== undefined) assertItemTextLength(fields.text);
  return { entityType: "item", id, operation: "update", fields, revive: fields.text !== undefined };
}

export function createDelete(id: string): ItemWrite {
  return { entityType: "item", id, operation: "delete" };
}

export function createRenumberWrites(plan: PositionPlan): ItemWrite[] {
  return plan.renumberedItems.map(({ id, position }) => createUpdate(id, { position }));
}

/** Creates each batch on demand, so that no single task creates the writes of a long split. */
export function* generateWriteBatches(
  texts: readonly string[],
  createWrite: (text: string) => ItemWrite,
  { signal, onProgress }: TaskOptions,
): Generator<ItemWrite[], undefined> {
  for (let start = 0; start < texts.length; start += RECORDS_PER_BATCH) {
    if (signal?.aborted) throw new AbortError("canceled");
    onProgress?.(start / texts.length);
    yield texts.slice(start, start + RECORDS_PER_BATCH).map(createWrite);
  }
}

/** Returns the writes that delete the created `savedRecords` and revert `fieldNames` of the others. */
export function createUndoWrites(
  savedRecords: readonly SavedRecord<"item">[],
  fieldNames: readonly (keyof ItemFields)[],
): ItemWrite[] {
  return savedRecords.map(({ previous, current }) => {
    if (!previous) return createDelete(current.id);
    const changedNames = fieldNames.filter((name) => previous[name] !== current[name]);
    return createUpdate(
      current.id,
      Object.fromEntries(changedNames.map((name) => [name, previous[name]])),
    );
  });
}
