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
import { addImage, setProjectHidden } from "../sync/launchSyncApp";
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
