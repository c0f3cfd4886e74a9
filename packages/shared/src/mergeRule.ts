import { ENTITIES, getFieldValue, type SyncRecord, type TimestampedField } from "./records";

interface Version {
  /** Canonical ISO timestamp, as `syncRecordSchema` produces it. */
  updatedAt: string;
}

/** Last write wins by `updatedAt`. On a tie the version stored on the server wins. */
export function doesClientVersionWin(clientVersion: Version, serverVersion: Version): boolean {
  return clientVersion.updatedAt > serverVersion.updatedAt;
}

/**
 * Returns when `field` last changed. An absent timestamp means `updatedAt`, with two exceptions that
 * yield "" and so lose to any timestamp: a `projectId` that never moved, and a value that an older
 * app dropped.
 */
export function getFieldTimestamp(
  record: SyncRecord,
  { name, timestampName }: TimestampedField,
): string {
  if (getFieldValue(record, name) === undefined) return "";
  const timestamp = getFieldValue(record, timestampName) as string | undefined;
  return timestamp ?? (name === "projectId" ? "" : record.updatedAt);
}

/** Returns the greatest of `updatedAt` and the field timestamps. */
export function getLatestTimestamp(record: SyncRecord): string {
  let latestTimestamp = record.updatedAt;
  for (const { timestampName } of ENTITIES[record.entityType].timestampedFields) {
    const timestamp = getFieldValue(record, timestampName) as string | undefined;
    if (timestamp !== undefined && timestamp > latestTimestamp) latestTimestamp = timestamp;
  }
  return latestTimestamp;
}

/** Returns a copy with a new `updatedAt`. Absent field timestamps are set, so fields keep their age. */
export function createNextVersion(
  record: SyncRecord,
  updatedAt: string,
): SyncRecord & Record<string, unknown> {
  const version: SyncRecord & Record<string, unknown> = { ...record, updatedAt };
  for (const field of ENTITIES[record.entityType].timestampedFields) {
    const timestamp = getFieldTimestamp(record, field);
    if (timestamp) version[field.timestampName] = timestamp;
  }
  return version;
}
