import { discardTombstones } from "@joinery/core/recovery/discardTombstones";
import { resetSyncProgress } from "@joinery/core/sync/syncCursor";
import { describe, expect, it } from "vitest";
import {
  CONFLICTS,
  DELETIONS,
  getVersionList,
  readEntryTexts,
  restoreNewestEntry,
} from "../support/recoveryLists";
import {
  advanceTime,
  createSyncedDevices,
  DAY_MS,
  isPush,
  readItemTexts,
  syncInOrder,
} from "./createSyncFixture";
import { NETWORK_FAILURE } from "./createTransportAdapter";
import { addImage, readItems, readReplacedTexts, setProjectHidden } from "./launchSyncApp";

/** The tablet's unsynced text loses to a later edit on the phone. */
async function createConflict() {
  const fixture = await createSyncedDevices();
  const { phone, tablet, item } = fixture;
  await tablet.items.updateItem(item, { text: "lost" });
  await advanceTime(1000);
  await phone.items.updateItem(item, { text: "won" });
  return fixture;
}

describe("Recently deleted", () => {
  it("has one row on each device for a project of 5,000 items, which both can restore", async () => {
    const texts = Array.from({ length: 5000 }, (_, index) => `item ${index}`);
    const { phone, tablet, projectId } = await createSyncedDevices(texts);
    await phone.projects.deleteProject(projectId);
    await tablet.items.setSelection(projectId, []);
    await syncInOrder(phone, tablet);
    for (const app of [phone, tablet]) {
      expect(await app.recovery.listEntries(DELETIONS)).toMatchObject([
        {
          excerpt: "Shared",
          recordCounts: { item: 5000 },
          origin: app === phone ? "local" : "remote",
        },
      ]);
      expect(await readReplacedTexts(app)).toEqual([]);
      await restoreNewestEntry(app, DELETIONS);
    }
    await syncInOrder(phone, tablet);
    expect((await readItems(tablet, projectId)).map(({ text }) => text)).toEqual(texts);
  }, 60_000);

  it("has one row for each action on another device, until that is undone", async () => {
    const { phone, tablet, projectId, itemIds } = await createSyncedDevices(["a", "b", "c"]);
    await phone.items.setItemsColor(projectId, [itemIds[0]], 2);
    await phone.items.deleteItems(projectId, itemIds.slice(0, 2));
    await advanceTime(1000);
    const undo = await phone.items.deleteItems(projectId, [itemIds[2]]);
    await syncInOrder(phone, tablet);
    const firstRow = { recordCounts: { item: 2 }, projectTitle: "Shared" };
    expect(await tablet.recovery.listEntries(DELETIONS)).toMatchObject([
      { excerpt: "c" },
      firstRow,
    ]);
    await undo();
    await syncInOrder(phone, tablet);
    expect(await tablet.recovery.listEntries(DELETIONS)).toMatchObject([firstRow]);
  });

  it("restores a project whole on another device, and uploads its image again", async () => {
    const { phone, tablet, projectId, itemIds, item } = await createSyncedDevices(["a", "b"]);
    const objectKey = await addImage(phone, projectId);
    await phone.projects.setDelimiter(projectId, " | ");
    await phone.items.setItemsColor(projectId, [item.id], 5);
    await phone.items.setSelection(projectId, [itemIds[1]]);
    await phone.items.moveItemToEnd(item);
    await setProjectHidden(phone, projectId, true);
    const expected = await readItems(phone, projectId);
    await syncInOrder(phone, tablet);
    await phone.projects.deleteProject(projectId);
    await syncInOrder(phone, tablet);

    tablet.lockStore.setState({ isUnlocked: true });
    await restoreNewestEntry(tablet, DELETIONS);
    await syncInOrder(tablet, phone);
    expect(tablet.takeRequests().at(-1)).toMatchObject({ url: expect.stringContaining("/media/") });
    expect(await tablet.fileStorage.readFile(objectKey)).not.toBeNull();
    expect(phone.projectCatalog.getProject(projectId)).toMatchObject({
      title: "Shared",
      delimiter: " | ",
      isHidden: true,
    });
    expect(await readItems(phone, projectId)).toEqual(expected);
    expect(await readEntryTexts(phone, DELETIONS)).toEqual([]);
  });

  it("restores a whole action that includes a conflict", async () => {
    const { phone, tablet, projectId, itemIds } = await createSyncedDevices(["a", "b"]);
    await tablet.items.updateItem({ id: itemIds[1], projectId }, { text: "unsynced" });
    await advanceTime(1000);
    await phone.items.deleteItems(projectId, itemIds);
    await syncInOrder(phone, tablet);
    await restoreNewestEntry(tablet, DELETIONS);
    expect(await readItemTexts(tablet)).toEqual(["a", "unsynced"]);
  });

  it("turns an entry into a version when its item returns with other text", async () => {
    const { phone, tablet, item } = await createSyncedDevices();
    await phone.items.deleteItem(item);
    await advanceTime(1000);
    await tablet.items.updateItem(item, { text: "edited" });
    await syncInOrder(phone, tablet, phone);
    expect(await readEntryTexts(phone, DELETIONS)).toEqual([]);
    expect(await readEntryTexts(phone, getVersionList(item))).toEqual(["original"]);
  });

  it("keeps an entry and its file for 30 days", async () => {
    const { phone, projectId, launchApp } = await createSyncedDevices();
    const objectKey = await addImage(phone, projectId);
    await phone.projects.deleteProject(projectId);
    async function runMaintenanceAfter(delayMs: number) {
      await advanceTime(delayMs);
      const app = await launchApp(phone.device);
      app.syncTriggers.start();
      await advanceTime(60_000);
      app.syncTriggers.stop();
      await launchApp(phone.device);
      const rows = await app.sqlDatabase.executeStatement("SELECT id FROM recovery_entries");
      return {
        entryCount: rows.length,
        hasFile: (await app.fileStorage.readFile(objectKey)) !== null,
      };
    }
    expect(await runMaintenanceAfter(29.9 * DAY_MS)).toEqual({ entryCount: 3, hasFile: true });
    expect(await runMaintenanceAfter(0.1 * DAY_MS)).toEqual({ entryCount: 0, hasFile: false });
  });

  it("keeps entries restorable after their tombstones are discarded, which then delete nothing", async () => {
    const { phone, projectId, readServerTexts } = await createSyncedDevices();
    await phone.projects.deleteProject(projectId);
    await phone.database.runTransaction(discardTombstones);
    await syncInOrder(phone);
    expect(await readServerTexts()).toEqual(["original"]);
    await restoreNewestEntry(phone, DELETIONS);
    expect(await readItemTexts(phone)).toEqual(["original"]);
  });
});

describe("Replaced by sync", () => {
  it("counts a conflict until it is viewed, and adds its text once", async () => {
    const { phone, tablet } = await createConflict();
    await syncInOrder(phone, tablet);
    expect(await tablet.recovery.countUnviewedConflicts()).toBe(1);
    await tablet.recovery.markConflictsViewed();
    expect(await tablet.recovery.countUnviewedConflicts()).toBe(0);
    const [{ id }] = await tablet.recovery.listEntries(CONFLICTS);
    await tablet.recovery.restoreEntry(id);
    await expect(tablet.recovery.restoreEntry(id)).rejects.toThrow("already been restored");
    await syncInOrder(tablet, phone);
    expect(await readItemTexts(phone)).toEqual(["lost", "won"]);
  });

  it("files an ordinary pulled edit as a version, also under an unsynced tick", async () => {
    const { phone, tablet, projectId, item } = await createSyncedDevices();
    await phone.items.updateItem(item, { text: "edited" });
    await advanceTime(1000);
    await tablet.items.setSelection(projectId, []);
    await syncInOrder(phone, tablet, phone);
    expect(await readEntryTexts(tablet, getVersionList(item))).toEqual(["original"]);
    for (const app of [phone, tablet]) expect(await readReplacedTexts(app)).toEqual([]);
  });

  it("recognizes this device's own half-typed text after a lost response", async () => {
    const { phone, item, sendToServer } = await createSyncedDevices();
    await phone.items.updateItem(item, { text: "he" });
    phone.setInterceptor((request) =>
      isPush(request) ? sendToServer(request).then(() => NETWORK_FAILURE) : undefined,
    );
    await syncInOrder(phone);
    phone.setInterceptor();
    await phone.items.updateItem(item, { text: "hello" }, { sessionText: "he" });
    await syncInOrder(phone);
    expect(await readReplacedTexts(phone)).toEqual([]);
  });

  it.each(["phone", "tablet"] as const)(
    "lists an edit that a later deletion removed on the %s, which syncs last",
    async (name) => {
      const fixture = await createSyncedDevices();
      const { phone, tablet, projectId, item } = fixture;
      await phone.items.updateItem(item, { text: "unseen" });
      await advanceTime(1000);
      await tablet.items.deleteItem(item);
      await syncInOrder(name === "phone" ? tablet : phone, fixture[name]);
      await restoreNewestEntry(fixture[name], CONFLICTS);
      expect(await readItems(fixture[name], projectId)).toMatchObject([
        { id: item.id, text: "unseen" },
      ]);
    },
  );

  it.each(["phone", "tablet"] as const)(
    "restores on the %s what the tablet added to a deleted project, beyond the plan's limit",
    async (name) => {
      const fixture = await createSyncedDevices(["a", "b"]);
      const { phone, tablet, projectId, [name]: app } = fixture;
      await phone.projects.deleteProject(projectId);
      await tablet.items.addItems(projectId, ["c", "d"]);
      await addImage(tablet, projectId);
      for (const title of ["Second", "Third", "Fourth"]) await phone.projects.createProject(title);
      await syncInOrder(phone, tablet, phone);
      const entries = await app.recovery.listEntries(CONFLICTS);
      expect(entries.map(({ entityType }) => entityType).sort()).toEqual([
        "item",
        "item",
        "projectImage",
      ]);

      app.planPolicy.store.setState({ plan: "free" });
      expect(await restoreNewestEntry(app, CONFLICTS)).toEqual({
        projectId,
        readOnlyTitles: ["Fourth"],
      });
      await syncInOrder(app, phone, tablet);
      for (const device of [phone, tablet]) {
        expect(device.projectCatalog.getProject(projectId).title).toBe("Shared");
        expect(await readItemTexts(device)).toEqual(["a", "b", "c", "d"]);
        for (const list of [CONFLICTS, DELETIONS])
          expect(await readEntryTexts(device, list)).toEqual([]);
      }
    },
  );

  it("does not list again what was permanently deleted when everything is pulled again", async () => {
    const { phone, tablet, projectId } = await createSyncedDevices();
    await phone.projects.deleteProject(projectId);
    await tablet.items.addItems(projectId, ["added"]);
    await syncInOrder(phone, tablet);
    const [{ id }] = await tablet.recovery.listEntries(CONFLICTS);
    await tablet.recovery.deleteEntries([id]);
    await tablet.database.runTransaction(resetSyncProgress);
    await syncInOrder(tablet);
    expect(await tablet.recovery.listEntries(DELETIONS)).toMatchObject([
      { recordCounts: { item: 1 } },
    ]);
  });

  it("lists a write that commits just after sync deleted its project", async () => {
    const { phone, tablet, projectId } = await createSyncedDevices([]);
    await phone.projects.deleteProject(projectId);
    await syncInOrder(phone, tablet);
    await tablet.database.runTransaction((transaction) =>
      tablet.items.appendItems(transaction, projectId, ["late"]),
    );
    expect(await readReplacedTexts(tablet)).toEqual(["late"]);
  });
});

describe("lock", () => {
  it("conceals the texts of an item that moved to a hidden project, and restores them there", async () => {
    const { phone, tablet, item } = await createConflict();
    const hiddenProjectId = await phone.projects.createProject("Private");
    await setProjectHidden(phone, hiddenProjectId, true);
    await phone.items.moveItemToProject(item, hiddenProjectId);
    await syncInOrder(phone, tablet);
    for (const list of [CONFLICTS, DELETIONS, getVersionList(item)])
      expect(await readEntryTexts(tablet, list)).toEqual([]);
    expect(await tablet.recovery.countUnviewedConflicts()).toBe(0);
    tablet.lockStore.setState({ isUnlocked: true });
    await restoreNewestEntry(tablet, CONFLICTS);
    expect(await readItems(tablet, hiddenProjectId)).toMatchObject([
      { text: "won" },
      { text: "lost" },
    ]);
  });

  it("keeps a project hidden that a stale device deleted, and refuses its entry while locked", async () => {
    const { phone, tablet, projectId } = await createSyncedDevices();
    await setProjectHidden(tablet, projectId, true);
    await advanceTime(1000);
    await phone.projects.deleteProject(projectId);
    const [{ id }] = await phone.recovery.listEntries(DELETIONS);
    await syncInOrder(phone, tablet, phone);
    expect(await readEntryTexts(phone, DELETIONS)).toEqual([]);
    expect(await phone.recovery.readEntry(id)).toEqual([]);
    await expect(phone.recovery.restoreEntry(id)).rejects.toThrow("restored or removed");
    await phone.recovery.deleteEntries([id]);
    phone.lockStore.setState({ isUnlocked: true });
    await phone.recovery.restoreEntry(id);
    expect(phone.projectCatalog.getProject(projectId).isHidden).toBe(true);
  });
});
