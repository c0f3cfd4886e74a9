import { createNextVersion, getLatestTimestamp } from "@joinery/shared/mergeRule";
import {
  clearUserText,
  ENTITIES,
  type EntityType,
  getFieldValue,
  type RecordOf,
  type SyncRecord,
} from "@joinery/shared/records";
import { removeUnstorableCharacters } from "@joinery/shared/storableText";

export type RecordFields<Type extends EntityType> = Omit<
  RecordOf<Type>,
  "entityType" | "id" | "updatedAt" | "deleted" | `${string}UpdatedAt`
>;

type Operation<Type extends EntityType> =
  /** On an existing record, it is an update that revives. */
  | { operation: "create"; fields: RecordFields<Type> }
  /** Adds a record with its own timestamps. Skips an existing one. */
  | { operation: "insert"; fields: RecordOf<Type> }
  /** Skips a tombstone, unless `revive` is set. */
  | { operation: "update"; fields: Partial<RecordFields<Type>>; revive?: boolean }
  | { operation: "delete" }
  /** Undoes a delete. `fields` puts back a tombstone's user text with its timestamps. */
  | { operation: "restore"; fields: Partial<RecordOf<Type>> };

export type RecordWrite<Types extends EntityType = EntityType> = {
  [Type in Types]: { entityType: Type; id: string } & Operation<Type>;
}[Types];

type Fields = Record<string, unknown>;

function sanitizeFields(entityType: EntityType, fields: Fields): Fields {
  const { userTextFields, timestampedFields } = ENTITIES[entityType];
  const sanitizedFields = { ...fields };
  for (const name of userTextFields) {
    const value = fields[name];
    if (typeof value === "string") sanitizedFields[name] = removeUnstorableCharacters(value);
  }
  // A copy of another record does not inherit its timestamps.
  for (const { timestampName } of timestampedFields)
    if (timestampName in fields) delete sanitizedFields[timestampName];
  return sanitizedFields;
}

/** Returns `timestamp`, or the first one after all of `previous` if that is later. */
export function getNextTimestamp(previous: SyncRecord, timestamp: string): string {
  const latestTimestamp = getLatestTimestamp(previous);
  return timestamp > latestTimestamp
    ? timestamp
    : new Date(Date.parse(latestTimestamp) + 1).toISOString();
}

function applyUpdate(previous: SyncRecord, fields: Fields, updatedAt: string): SyncRecord | null {
  const { userTextFields, timestampedFields } = ENTITIES[previous.entityType];
  const changedFields = timestampedFields.filter(
    ({ name }) => fields[name] !== undefined && fields[name] !== getFieldValue(previous, name),
  );
  if (changedFields.length === 0) return null;
  const version = createNextVersion(previous, updatedAt);
  for (const { name, timestampName } of changedFields) {
    version[name] = fields[name];
    version[timestampName] = updatedAt;
    // A revived project would return without its children, so its text is no reason to revive it.
    const isTextEdit = previous.entityType !== "project" && userTextFields.includes(name);
    if (isTextEdit || name === "projectId") version.deletedUpdatedAt = updatedAt;
  }
  return version;
}

/** Returns the version that `write` makes of `previous`, or null when it changes nothing. */
export function applyWrite(
  write: RecordWrite,
  previous: SyncRecord | undefined,
  timestamp: string,
): SyncRecord | null {
  const { entityType, id } = write;
  if (write.operation === "insert") return previous ? null : write.fields;
  if (!previous) {
    if (write.operation !== "create") return null;
    const metadata = { entityType, id, updatedAt: timestamp, deleted: false };
    return Object.assign(sanitizeFields(entityType, write.fields), metadata) as SyncRecord;
  }
  const updatedAt = getNextTimestamp(previous, timestamp);
  if (write.operation === "delete" || write.operation === "restore") {
    const deleted = write.operation === "delete";
    const version = {
      ...createNextVersion(previous, updatedAt),
      deleted,
      deletedUpdatedAt: updatedAt,
    };
    if (write.operation === "delete") return previous.deleted ? null : clearUserText(version);
    return previous.deleted ? Object.assign(version, write.fields) : version;
  }
  if (previous.deleted && write.operation === "update" && !write.revive) return null;
  const fields = { ...sanitizeFields(entityType, write.fields), deleted: false };
  return applyUpdate(previous, fields, updatedAt);
}
