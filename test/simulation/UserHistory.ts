import assert from "node:assert/strict";
import { isDeepStrictEqual } from "node:util";
import type { RecordChangeEvent } from "@joinery/core/records/RecordRepository";
import { getFieldValue, isLiveItem, type SyncRecord } from "@joinery/shared/records";

export interface UserWrite {
  record: SyncRecord;
  changedFields: string[];
  isRestore: boolean;
}

/** What one device held, derived from the values that it committed. */
export class DeviceHistory {
  readonly records = new Map<string, SyncRecord>();
  readonly heldRecordIds = new Set<string>();
  /** The ids of the items that held each text. */
  readonly heldTexts = new Map<string, Set<string>>();
  /** The running user action, with the fields that it may change in existing records. */
  action: { fields: readonly string[]; isRestore?: boolean } = { fields: [] };
}

/** What users did, recorded without the engine's field timestamps. Every typed text is unique. */
export class UserHistory {
  readonly writesById = new Map<string, UserWrite[]>();
  private textCount = 0;

  generateText() {
    this.textCount += 1;
    return `text ${this.textCount}`;
  }

  recordCommit(device: DeviceHistory, { records, origin }: RecordChangeEvent) {
    for (const record of records) {
      if (origin === "local") this.recordWrite(device, record);
      device.records.set(record.id, record);
      if (!record.deleted) device.heldRecordIds.add(record.id);
      if (isLiveItem(record))
        device.heldTexts.set(
          record.text,
          new Set(device.heldTexts.get(record.text)).add(record.id),
        );
    }
  }

  private recordWrite({ records, action }: DeviceHistory, record: SyncRecord) {
    const previous = records.get(record.id);
    const changedFields = Object.keys(record).filter(
      (name) =>
        !/updatedAt$/i.test(name) &&
        !(
          previous && isDeepStrictEqual(getFieldValue(record, name), getFieldValue(previous, name))
        ),
    );
    assert(
      !previous || changedFields.every((name) => action.fields.includes(name)),
      `An action on ${action.fields} changed ${changedFields} of ${record.id}`,
    );
    const write = { record, changedFields, isRestore: action.isRestore ?? false };
    this.writesById.set(record.id, [...(this.writesById.get(record.id) ?? []), write]);
  }
}
