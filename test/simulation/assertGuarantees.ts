import assert from "node:assert/strict";
import type { SyncRecord } from "@joinery/shared/records";
import { readAllRecords, readReplacedTexts } from "../sync/launchSyncApp";
import type { SimulatedDevice } from "./SimulatedDevice";
import { getVersionKey, type UserHistory } from "./UserHistory";
import { selectVisibleRecords } from "./userActions";

function indexRecords(records: readonly SyncRecord[]) {
  return Object.fromEntries(records.map((record) => [record.id, record]));
}

/** Every device holds exactly the server's records and their files, and has nothing left to send. */
export async function assertConvergence(
  devices: readonly SimulatedDevice[],
  serverRecords: readonly SyncRecord[],
) {
  for (const { app } of devices) {
    const { status, waitingCount, pendingDownloadCount } = app.sync.store.getState();
    assert.deepEqual(
      { status, waitingCount, pendingDownloadCount },
      { status: "idle", waitingCount: 0, pendingDownloadCount: 0 },
    );
    assert.deepEqual(indexRecords(await readAllRecords(app)), indexRecords(serverRecords));
    for (const record of serverRecords) {
      if (!("objectKey" in record) || record.deleted) continue;
      assert(await app.fileStorage.readFile(record.objectKey), `Missing file ${record.objectKey}`);
    }
  }
}

/** Every text is in its item, was discarded by a user who saw it, or is listed for its author. */
export async function assertNoTextLost(history: UserHistory, records: readonly SyncRecord[]) {
  const visibleVersions = new Set(selectVisibleRecords(records).items.map(getVersionKey));
  for (const [author, writes] of Map.groupBy(history.writes, (write) => write.author)) {
    const listedTexts = await readReplacedTexts(author.app);
    for (const { itemId, text } of writes) {
      const versionKey = getVersionKey({ id: itemId, text });
      assert(
        visibleVersions.has(versionKey) ||
          history.discardedVersions.has(versionKey) ||
          listedTexts.includes(text) ||
          history.restoredTexts.has(text),
        `Lost text: "${text}" of item ${itemId}`,
      );
    }
  }
}

/**
 * No item ends with a text that a user overwrote, and only a user unhides a project. The protocol
 * makes two exceptions: records that were deleted, and records whose timestamps were moved back.
 */
export function assertNoFieldReverted(
  history: UserHistory,
  records: readonly SyncRecord[],
  correctedRecordIds: ReadonlySet<string>,
) {
  const isCovered = ({ id }: SyncRecord) =>
    !history.deletedRecordIds.has(id) && !correctedRecordIds.has(id);
  const { items, projects } = selectVisibleRecords(records);
  for (const item of items.filter(isCovered)) {
    assert(
      !history.discardedVersions.has(getVersionKey(item)),
      `Reverted text: item ${item.id} ends with the overwritten "${item.text}"`,
    );
  }
  for (const { id, isHidden } of projects.filter(isCovered)) {
    if (history.unhiddenProjectIds.has(id)) continue;
    assert.equal(isHidden, history.hiddenProjectIds.has(id), `Reverted isHidden: project ${id}`);
  }
}
