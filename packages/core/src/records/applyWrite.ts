import {
  type EntityType,
  type RecordOf,
  type SyncRecord,
  USER_TEXT_FIELDS,
} from "@joinery/shared/records";
import { removeUnstorableCharacters } from "@joinery/shared/storableText";
import { getFieldValue, TIMESTAMPED_FIELDS } from "./timestampedFields";

export type RecordFields<Type extends EntityType> = Omit<
  RecordOf<Type>,
  "entityType" | "id" | "updatedAt" | "textUpdatedAt" | "isHiddenUpdatedAt" | "deleted"
>;

type Operation<Type extends EntityType> =
  | { operation: "create"; fields: RecordFields<Type> }
  /** Skips a tombstone, unless `revive` is set. */
  | {
      operation: "update";
      fields: Partial<RecordFields<Type>>;
      revive?: boolean;
    }
  | { operation: "delete" }
  /** Undoes a delete: `fields` puts back the user text, which does not count as an edit. */
  | { operation: "restore"; fields: Partial<RecordFields<Type>> };

export type RecordWrite<Types extends EntityType = EntityType> = {
  [Type in Types]: { entityType: Type; id: string } & Operation<Type>;
}[Types];

type Patch = Record<string, unknown>;

function createPatch(write: RecordWrite, previous: SyncRecord | undefined): Patch | null {
  if (write.operation === "create") return { ...write.fields, deleted: false };
  if (!previous) return null;
  if (write.operation === "delete") {
    const emptyFields = USER_TEXT_FIELDS[write.entityType].map((field) => [field, ""]);
    return { ...Object.fromEntries(emptyFields), deleted: true };
  }
  const isApplicable =
    write.operation === "restore" ? previous.deleted : !previous.deleted || write.revive;
  return isApplicable ? { ...write.fields, deleted: false } : null;
}

/** Returns the version that `write` makes of `previous`, or null when it changes nothing. */
export function applyWrite(
  write: RecordWrite,
  previous: SyncRecord | undefined,
  timeMs: number,
): SyncRecord | null {
  const patch = createPatch(write, previous);
  if (!patch) return null;
  for (const field of USER_TEXT_FIELDS[write.entityType]) {
    const value = patch[field];
    if (typeof value === "string") patch[field] = removeUnstorableCharacters(value);
  }
  const previousFields: Patch = previous ?? {};
  if (Object.keys(patch).every((field) => patch[field] === previousFields[field])) return null;

  const updatedAt = new Date(
    previous ? Math.max(timeMs, Date.parse(previous.updatedAt) + 1) : timeMs,
  ).toISOString();
  const record = {
    ...previous,
    ...patch,
    entityType: write.entityType,
    id: write.id,
    updatedAt,
  } as SyncRecord;
  const field = TIMESTAMPED_FIELDS[write.entityType];
  const isEdit = write.operation === "create" || write.operation === "update";
  if (field && isEdit && getFieldValue(record, field) !== previousFields[field.valueField])
    Reflect.set(record, field.timestampField, updatedAt);
  return record;
}
