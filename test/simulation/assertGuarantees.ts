import assert from "node:assert/strict";
import { isDeepStrictEqual } from "node:util";
import { MAX_VERSION_COUNT } from "@joinery/core/records/planRecoveryEntries";
import {
  ENTITIES,
  getFieldValue,
  getProjectId,
  type Item,
  type SyncRecord,
} from "@joinery/shared/records";
import { CONFLICTS, DELETIONS, getVersionList, readEntryTexts } from "../support/recoveryLists";
import { readAllRecords } from "../sync/launchSyncApp";
import type { SimulatedDevice } from "./SimulatedDevice";
import type { UserHistory, UserWrite } from "./UserHistory";
import { CONTENT_FIELDS, selectVisibleRecords } from "./userActions";

const REVIVING_FIELDS = ["deleted", "text", "reading", "projectId"];

export function indexRecords(records: readonly { id: string }[]) {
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

function getLatestTime(writes: readonly UserWrite[]) {
  return Math.max(0, ...writes.map(({ record }) => Date.parse(record.updatedAt)));
}

function assertLatestValues(record: SyncRecord, writes: readonly UserWrite[]) {
  // A tombstone erases user text, so a revival can bring back an earlier one.
  const erasedFields = writes.some((write) => write.record.deleted)
    ? ["deleted", ...ENTITIES[record.entityType].userTextFields]
    : [];
  for (const name of writes[0].changedFields.filter((field) => !erasedFields.includes(field))) {
    const changes = writes.filter(({ changedFields }) => changedFields.includes(name));
    const latestValues = changes
      .filter((change) => getLatestTime([change]) === getLatestTime(changes))
      .map((change) => getFieldValue(change.record, name));
    assert(
      latestValues.some((value) => isDeepStrictEqual(value, getFieldValue(record, name))),
      `Reverted field: ${name} of ${record.id} is ${getFieldValue(record, name)}, expected ${latestValues}`,
    );
  }
}

/** A write that did not know the item's last move may lose to one that did, whatever its time. */
function assertDeletionState(record: SyncRecord, writes: readonly UserWrite[]) {
  const isInFinalProject = (write: UserWrite) =>
    getProjectId(write.record) === getProjectId(record);
  const knowsLastMove = (write: UserWrite) =>
    isInFinalProject(write) &&
    (write.record as Item).projectIdUpdatedAt === (record as Item).projectIdUpdatedAt;
  const deletions = writes.filter((write) => write.record.deleted);
  const revivals = writes.filter(
    (write) =>
      !write.record.deleted &&
      (write.isRestore || write.changedFields.some((name) => REVIVING_FIELDS.includes(name))),
  );
  const [winners, losers] = record.deleted ? [deletions, revivals] : [revivals, deletions];
  assert(
    winners.some(isInFinalProject) &&
      getLatestTime(winners) >= getLatestTime(losers.filter(knowsLastMove)),
    `Reverted field: deleted of ${record.id} is ${record.deleted}`,
  );
}

/**
 * Each field ends with the value that a user gave it last, and only a text edit, a move or a restore
 * revives a record. Records whose timestamps the server made a device move back have no such order.
 */
export function assertNoFieldReverted(
  history: UserHistory,
  records: readonly SyncRecord[],
  correctedRecordIds: ReadonlySet<string>,
) {
  assert.deepEqual(new Set(records.map(({ id }) => id)), new Set(history.writesById.keys()));
  for (const record of records.filter(({ id }) => !correctedRecordIds.has(id))) {
    const writes = history.writesById.get(record.id) ?? [];
    assertLatestValues(record, writes);
    assertDeletionState(record, writes);
  }
}

/** Restores every deletion and conflict. Then every record and text that the device held is back. */
export async function assertRestorable({ app, history }: SimulatedDevice) {
  history.action = { fields: CONTENT_FIELDS };
  for (const list of [DELETIONS, CONFLICTS]) {
    let [entry] = await app.recovery.listEntries(list);
    while (entry) {
      const { id } = entry;
      await app.recovery.restoreEntry(id);
      [entry] = await app.recovery.listEntries(list);
      assert.notEqual(entry?.id, id, `Entry ${id} is still listed after its restore`);
    }
  }
  const { all, projects, items } = selectVisibleRecords(await readAllRecords(app));
  const recordsById = indexRecords(all);
  for (const id of history.heldRecordIds) assert(recordsById[id], `Lost content: record ${id}`);
  assert([...projects.map(({ title }) => title), ...items.map(({ text }) => text)].every(Boolean));

  const textsById = new Map<string, string[]>();
  for (const item of items)
    textsById.set(item.id, [item.text, ...(await readEntryTexts(app, getVersionList(item)))]);
  for (const [text, itemIds] of history.heldTexts) {
    const isKeptOrExpired = (texts: string[] = []) =>
      texts.includes(text) || texts.length >= MAX_VERSION_COUNT;
    assert(
      [...itemIds].some((id) => isKeptOrExpired(textsById.get(id))),
      `Lost content: "${text}" of ${[...itemIds]}`,
    );
  }
}
