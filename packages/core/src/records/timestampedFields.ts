import type { EntityType, SyncRecord } from "@joinery/shared/records";

interface TimestampedField {
  valueField: string;
  timestampField: string;
}

/** Fields with their own timestamp, so that a stale device's other writes do not revert them. */
export const TIMESTAMPED_FIELDS: Partial<Record<EntityType, TimestampedField>> = {
  item: { valueField: "text", timestampField: "textUpdatedAt" },
  project: { valueField: "isHidden", timestampField: "isHiddenUpdatedAt" },
};

export function getFieldValue(record: SyncRecord, { valueField }: TimestampedField): unknown {
  return Reflect.get(record, valueField);
}

export function getFieldTimestamp(
  record: SyncRecord,
  { timestampField }: TimestampedField,
): string {
  return Reflect.get(record, timestampField);
}
