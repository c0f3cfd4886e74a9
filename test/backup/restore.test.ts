import { MAX_BACKUP_BYTES } from "@joinery/core/backup/backupFormat";
import { UserError } from "@joinery/core/common/UserError";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";
import { describe, expect, it, vi } from "vitest";
import { createOpenProject, grantPremium } from "../support/createTestDevice";
import { getVersionList, readEntryTexts } from "../support/recoveryLists";
import {
  advanceTime,
  createSyncedDevices,
  EMAIL,
  readItemTexts,
  syncInOrder,
} from "../sync/createSyncFixture";
import { addImage, readItems, setProjectHidden } from "../sync/launchSyncApp";
import { addBackupServices, launchBackupApp, readContent } from "./launchBackupApp";

const NO_CONTENT = { records: [], files: {} };

async function createBackedUpProject() {
  const app = await launchBackupApp();
  const project = await createOpenProject(app, ["a", "b", "c"]);
  const objectKey = await addImage(app, project.projectId);
  await app.dictionary.saveEntry({ term: "GPU", reading: "card", caseSensitive: false });
  return { app, ...project, objectKey, bytes: await app.shareBackup() };
}

function replaceInRecords(bytes: Uint8Array, pattern: string | RegExp, replacement: string) {
  const entries = unzipSync(bytes);
  const lines = strFromU8(entries["records.jsonl"] as Uint8Array).replace(pattern, replacement);
  return zipSync({ ...entries, "records.jsonl": strToU8(lines) });
}

/** Changes the uncompressed size that the directory states for its first entry. */
function setDeclaredSize(bytes: Uint8Array, sizeBytes: number) {
  const copy = Buffer.from(bytes);
  copy.writeUInt32LE(sizeBytes, copy.indexOf("PK\x01\x02") + 24);
  return copy;
}

describe("restore", () => {
  it("revives deleted items, and keeps a differing text as an earlier version", async () => {
    const { app, projectId, getItems, getTexts, bytes } = await createBackedUpProject();
    const [edited, deleted] = getItems() as [never, never];
    await app.items.updateItem(edited, { text: "newer" });
    await app.items.deleteItem(deleted);
    await app.items.addItems(projectId, ["added"]);
    await app.sqlDatabase.executeStatement("DELETE FROM recovery_entries");
    expect(await app.restoreBackup(bytes)).toMatchObject({ restoredCount: 1, versionCount: 1 });
    await expect.poll(getTexts).toEqual(["newer", "b", "c", "added"]);
    expect(await app.restoreBackup(bytes)).toMatchObject({ restoredCount: 0, versionCount: 0 });
    expect(await readEntryTexts(app, getVersionList(edited))).toEqual(["a"]);
  });

  it("revives a project that was hidden and deleted as hidden", async () => {
    const { app, projectId, bytes } = await createBackedUpProject();
    await setProjectHidden(app, projectId, true);
    await app.projects.deleteProject(projectId);
    app.lockStore.setState({ isUnlocked: false });
    expect(await app.backupRestore.readOverview(app.pickFile(bytes))).toMatchObject({
      counts: { project: 1, item: 3, projectImage: 1, savedSelection: 0, dictEntry: 1 },
      projects: [{ id: projectId, isHidden: true }],
    });
    expect((await app.restoreBackup(bytes)).restoredCount).toBe(5);
    expect(app.projectCatalog.store.getState()).toMatchObject({
      entries: [],
      hiddenProjectCount: 1,
    });
  });

  it("revives a project as hidden when only the backup has it hidden", async () => {
    const { app, projectId } = await createBackedUpProject();
    await setProjectHidden(app, projectId, true);
    const bytes = await app.shareBackup();
    await setProjectHidden(app, projectId, false);
    await app.projects.deleteProject(projectId);
    await app.restoreBackup(bytes);
    expect(app.projectCatalog.getProject(projectId).isHidden).toBe(true);
  });

  it("does not return an item that was deleted with a hidden project", async () => {
    const { app, projectId, getItems, bytes } = await createBackedUpProject();
    const hiddenId = await app.projects.createProject("Private");
    await setProjectHidden(app, hiddenId, true);
    await app.items.moveItemToProject(getItems()[0], hiddenId);
    await app.projects.deleteProject(hiddenId);
    await app.restoreBackup(bytes);
    expect(await readItems(app, projectId)).toMatchObject([{ text: "b" }, { text: "c" }]);
  });

  it("revives a hidden project's text in that project, not where the item was deleted", async () => {
    const { phone, projectId, item } = await createSyncedDevices(["secret"]);
    await setProjectHidden(phone, projectId, true);
    const app = addBackupServices(phone);
    const bytes = await app.shareBackup();
    const visibleId = await app.projects.createProject("Visible");
    await app.items.updateItem(item, { text: "redacted" });
    await app.items.moveItemToProject(item, visibleId);
    await app.items.deleteItems(visibleId, [item.id]);
    await app.restoreBackup(bytes);
    expect(await readItems(app, projectId)).toMatchObject([{ id: item.id, text: "secret" }]);
  });

  it("hides a project that the backup hid later, but not one that was unhidden since", async () => {
    const { phone, tablet, projectId } = await createSyncedDevices();
    await setProjectHidden(phone, projectId, true);
    await phone.items.addItems(projectId, ["secret"]);
    const bytes = await addBackupServices(phone).shareBackup();
    await setProjectHidden(phone, projectId, false);
    for (const app of [phone, tablet]) await addBackupServices(app).restoreBackup(bytes);
    expect(tablet.projectCatalog.store.getState().hiddenProjectCount).toBe(1);
    expect(phone.projectCatalog.store.getState().hiddenProjectCount).toBe(0);
  });

  it("does not pull a revived item out of a hidden project that it moved to elsewhere", async () => {
    const { phone, tablet, item } = await createSyncedDevices();
    const app = addBackupServices(phone);
    const bytes = await app.shareBackup();
    const otherId = await phone.projects.createProject("Other");
    await phone.items.moveItemToProject(item, otherId);
    await syncInOrder(phone, tablet);
    await advanceTime(1_000);
    const hiddenId = await tablet.projects.createProject("Private");
    await setProjectHidden(tablet, hiddenId, true);
    await tablet.items.moveItemsToProject(otherId, [item.id], hiddenId);
    await tablet.items.updateItem({ ...item, projectId: hiddenId }, { text: "secret" });
    await advanceTime(1_000);
    await phone.projects.deleteProject(otherId);
    await app.restoreBackup(bytes);
    await syncInOrder(phone, tablet, phone);
    expect(await readItems(phone, hiddenId)).toMatchObject([{ id: item.id, text: "secret" }]);
  });

  it("overwrites nothing newer at a later sign-in", async () => {
    const { phone, item, itemIds, launchApp } = await createSyncedDevices(["old", "deleted"]);
    const bytes = await addBackupServices(phone).shareBackup();
    await phone.items.updateItem(item, { text: "newer" });
    await phone.items.deleteItem({ ...item, id: itemIds[1] as string });
    await syncInOrder(phone);
    await advanceTime(1_000);
    const newPhone = await launchApp();
    await addBackupServices(newPhone).restoreBackup(bytes);
    expect(await readItemTexts(newPhone)).toEqual(["deleted", "old"]);
    await newPhone.account.signIn(EMAIL, "123456");
    await syncInOrder(newPhone, phone);
    for (const app of [phone, newPhone]) expect(await readItemTexts(app)).toEqual(["newer"]);
  });

  it("makes the projects beyond the plan read-only", async () => {
    const [source, target] = [await launchBackupApp(), await launchBackupApp()];
    grantPremium(source);
    for (const title of "abcde") await source.projects.createProject(title);
    const result = await target.restoreBackup(await source.shareBackup());
    expect(result).toMatchObject({ restoredCount: 5, readOnlyCount: 2 });
  });

  it("opens an extracted backup that was zipped again, and ignores its other entries", async () => {
    const { app, bytes } = await createBackedUpProject();
    const target = await launchBackupApp();
    const entries = unzipSync(replaceInRecords(bytes, /\n/g, "\r\n"));
    await target.restoreBackup(zipSync({ Backup: { ...entries, "images/../../x": strToU8("x") } }));
    expect(await readContent(target)).toEqual(await readContent(app));
  });

  it.each<[string, (bytes: Uint8Array) => Uint8Array, string]>([
    ["an empty file", () => new Uint8Array(), "damaged"],
    ["a truncated file", (bytes) => bytes.subarray(0, -30), "damaged"],
    ["another zip file", () => zipSync({ "a.txt": strToU8("a") }), "isn't a Joinery backup"],
    [
      "a newer format",
      (bytes) => replaceInRecords(bytes, '"version":1', '"version":2'),
      "Update Joinery",
    ],
    ["a missing last record", (bytes) => replaceInRecords(bytes, /.*\n$/, ""), "damaged"],
    ["an invalid field", (bytes) => replaceInRecords(bytes, '"color":0', '"color":9'), "damaged"],
    [
      "an item without its project",
      (bytes) => replaceInRecords(bytes, /"projectId":"\w{8}/, '"projectId":"00000000'),
      "damaged",
    ],
    [
      "a path as an object key",
      (bytes) => replaceInRecords(bytes, '"objectKey":"', '"objectKey":"../'),
      "damaged",
    ],
    [
      "a missing image",
      (bytes) => replaceInRecords(bytes, '"objectKey":"', '"objectKey":"x'),
      "damaged",
    ],
    [
      "content past the limit",
      (bytes) => setDeclaredSize(bytes, MAX_BACKUP_BYTES),
      "more than 1 GB",
    ],
    ["content past its stated size", (bytes) => setDeclaredSize(bytes, 10), "damaged"],
  ])("refuses %s and changes nothing", async (_name, changeFile, expected) => {
    const { bytes } = await createBackedUpProject();
    const target = await launchBackupApp();
    await expect(target.restoreBackup(changeFile(bytes))).rejects.toThrow(expected);
    expect(await readContent(target)).toEqual(NO_CONTENT);
  });

  it("restores everything or nothing when any one byte is damaged", async () => {
    const { app, bytes } = await createBackedUpProject();
    const content = await readContent(app);
    let target = await launchBackupApp();
    for (let index = 0; index < bytes.length; index += 7) {
      const damagedBytes = bytes.map((byte, offset) => (offset === index ? byte ^ 0x55 : byte));
      const result = await target.restoreBackup(damagedBytes).catch((error) => error);
      const isRefused = result instanceof UserError;
      expect(result.cause).toBeUndefined();
      expect(await readContent(target)).toEqual(isRefused ? NO_CONTENT : content);
      if (!isRefused) target = await launchBackupApp();
    }
  });

  it("refuses an oversized file without opening it", async () => {
    const app = await launchBackupApp();
    const file = { ...app.pickFile(new Uint8Array()), sizeBytes: MAX_BACKUP_BYTES + 1 };
    await expect(app.backupRestore.readOverview(file)).rejects.toThrow("more than 1 GB");
  });

  it("changes nothing when it is canceled after an image was written", async () => {
    const { bytes } = await createBackedUpProject();
    const target = await launchBackupApp();
    const controller = new AbortController();
    const { writeFile } = target.fileStorage;
    vi.spyOn(target.fileStorage, "writeFile").mockImplementation((...parameters) => {
      controller.abort();
      return writeFile(...parameters);
    });
    await expect(target.restoreBackup(bytes, controller)).rejects.toThrow();
    expect(await readContent(target)).toEqual(NO_CONTENT);
  });
});
