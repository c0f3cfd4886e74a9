import { describe, expect, it } from "vitest";
import { addBackupServices } from "../backup/launchBackupApp";
import { failCommits } from "../support/failCommits";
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
import {
  addImage,
  readAllRecords,
  readItems,
  type SyncApp,
  setProjectHidden,
} from "./launchSyncApp";

describe.each(["phone", "tablet"])("when the %s syncs first", (firstName) => {
  function syncBoth(phone: SyncApp, tablet: SyncApp) {
    const apps = firstName === "phone" ? [phone, tablet] : [tablet, phone];
    return syncInOrder(...apps, ...apps);
  }

  it("keeps a title and a delimiter that the restoring device never saw", async () => {
    const { phone, tablet, projectId } = await createSyncedDevices();
    await phone.projects.renameProject(projectId, "Renamed");
    await tablet.projects.setDelimiter(projectId, " | ");
    await advanceTime(1000);
    await tablet.projects.deleteProject(projectId);
    await syncBoth(phone, tablet);
    await restoreNewestEntry(tablet, DELETIONS);
    await syncBoth(phone, tablet);
    const expected = { title: "Renamed", delimiter: " | " };
    for (const app of [phone, tablet])
      expect(app.projectCatalog.getProject(projectId)).toMatchObject(expected);
  });

  it("spares an item moved with a future timestamp when its old project is deleted", async () => {
    const { phone, tablet, projectId, item } = await createSyncedDevices();
    phone.clock.getTimeMs = () => Date.now() + DAY_MS;
    const targetId = await phone.projects.createProject("Target");
    await phone.items.moveItemToProject(item, targetId);
    await advanceTime(1000);
    await tablet.projects.deleteProject(projectId);
    await syncBoth(phone, tablet);
    for (const app of [phone, tablet])
      expect(await readItems(app, targetId)).toMatchObject([{ id: item.id, text: "original" }]);
  });

  it("lets a later move replace one whose future timestamp was corrected", async () => {
    const { phone, tablet, item } = await createSyncedDevices();
    phone.clock.getTimeMs = () => Date.now() + DAY_MS;
    const firstTargetId = await phone.projects.createProject("First");
    await phone.items.moveItemToProject(item, firstTargetId);
    await syncInOrder(phone);
    await advanceTime(1000);
    const secondTargetId = await tablet.projects.createProject("Second");
    await tablet.items.moveItemToProject(item, secondTargetId);
    await advanceTime(1000);
    await phone.items.setItemsColor(firstTargetId, [item.id], 3);
    await syncBoth(phone, tablet);
    for (const app of [phone, tablet])
      expect(await readItems(app, secondTargetId)).toMatchObject([{ id: item.id, color: 3 }]);
  });

  it("keeps a later edit when a text with a corrected future timestamp is restored", async () => {
    const { phone, tablet, item } = await createSyncedDevices();
    phone.clock.getTimeMs = () => Date.now() + DAY_MS;
    await phone.items.updateItem(item, { text: "earlier" });
    await phone.items.deleteItem(item);
    await syncInOrder(phone);
    await advanceTime(1000);
    await tablet.items.updateItem(item, { text: "later" });
    await advanceTime(1000);
    await restoreNewestEntry(phone, DELETIONS);
    await syncBoth(phone, tablet);
    for (const app of [phone, tablet]) expect(await readItemTexts(app)).toEqual(["later"]);
  });
});

it("keeps the title of a project that is revived by a device that never held it", async () => {
  const { phone, tablet, projectId, launchSignedInApp } = await createSyncedDevices();
  await phone.projects.deleteProject(projectId);
  await tablet.items.addItems(projectId, ["added"]);
  const newPhone = await launchSignedInApp();
  await syncInOrder(phone, tablet, newPhone);
  await restoreNewestEntry(newPhone, DELETIONS);
  await syncInOrder(newPhone, phone, tablet, newPhone);
  for (const app of [phone, tablet, newPhone])
    expect(app.projectCatalog.getProject(projectId).title).toBe("Shared");
  await restoreNewestEntry(phone, DELETIONS);
  expect(await readItemTexts(phone)).toEqual(["added", "original"]);
});

it("restores an edit that a project's deletion removed into its item, on both devices", async () => {
  const { phone, tablet, projectId, item } = await createSyncedDevices(["a", "b"]);
  await tablet.items.updateItem(item, { text: "edited" });
  await advanceTime(1000);
  await phone.projects.deleteProject(projectId);
  await syncInOrder(tablet, phone, tablet);
  await restoreNewestEntry(phone, CONFLICTS);
  await restoreNewestEntry(tablet, DELETIONS);
  await syncInOrder(phone, tablet, phone);
  expect(await readItemTexts(phone)).toEqual(["b", "edited"]);
  expect(await readEntryTexts(phone, getVersionList(item))).toEqual(["a"]);
});

it("adds nothing for a conflict whose text another device has already restored", async () => {
  const { phone, tablet, item, launchSignedInApp } = await createSyncedDevices();
  const newPhone = await launchSignedInApp();
  await syncInOrder(newPhone);
  await phone.items.updateItem(item, { text: "lost" });
  await advanceTime(1000);
  for (const app of [tablet, newPhone]) await app.items.updateItem(item, { text: "won" });
  tablet.setInterceptor((request) => (isPush(request) ? NETWORK_FAILURE : undefined));
  await syncInOrder(phone, tablet, newPhone);
  await restoreNewestEntry(newPhone, CONFLICTS);
  await syncInOrder(newPhone, tablet);
  await restoreNewestEntry(tablet, CONFLICTS);
  expect(await readItemTexts(tablet)).toEqual(["lost", "won"]);
});

it("does not undo the move of an item that sync has since moved to a hidden project", async () => {
  const { phone, tablet, projectId, item, itemIds } = await createSyncedDevices(["a", "b"]);
  const targetId = await phone.projects.createProject("Target");
  const undo = await phone.items.moveItemsToProject(projectId, itemIds, targetId);
  await advanceTime(1000);
  const hiddenId = await tablet.projects.createProject("Private");
  await setProjectHidden(tablet, hiddenId, true);
  await tablet.items.moveItemToProject(item, hiddenId);
  await tablet.items.updateItem({ ...item, projectId: hiddenId }, { text: "secret" });
  await syncInOrder(tablet, phone);
  await undo();
  expect(await readItems(phone, projectId)).toMatchObject([{ text: "b" }]);
});

it("keeps a deleted project hidden when another account holds an earlier, visible copy", async () => {
  const { phone, tablet, projectId, item } = await createSyncedDevices();
  await setProjectHidden(phone, projectId, true);
  await phone.items.updateItem(item, { text: "secret" });
  await phone.items.addItems(projectId, ["another secret"]);
  await phone.projects.deleteProject(projectId);
  for (const app of [tablet, phone]) {
    await (await app.account.signIn("other@example.com", "123456"))?.addLocalData();
    await syncInOrder(app);
  }
  phone.lockStore.setState({ isUnlocked: false });
  for (const list of [DELETIONS, CONFLICTS, getVersionList(item)])
    expect(await readEntryTexts(phone, list)).toEqual([]);
  phone.lockStore.setState({ isUnlocked: true });
  expect(await readEntryTexts(phone, DELETIONS)).toEqual(["another secret"]);
});

it("changes no record, entry or queue row when an action's commit fails", async () => {
  const { phone, projectId, item, itemIds } = await createSyncedDevices(["a", "b", "c"]);
  const app = addBackupServices(phone);
  await addImage(app, projectId);
  const bytes = await app.shareBackup();
  const targetId = await app.projects.createProject("Target");
  await app.items.updateItem(item, { text: "edited" });
  const actions = [
    await app.items.deleteItems(projectId, [itemIds[1]]),
    await app.items.moveItemsToProject(projectId, [itemIds[2]], targetId),
    () => app.items.moveItemsToProject(projectId, itemIds, targetId),
    () => app.items.copyItemsToProject(projectId, itemIds, targetId),
    () => app.projects.duplicateProject(projectId),
    () => app.projects.deleteProject(projectId),
    () => restoreNewestEntry(app, DELETIONS),
    () => restoreNewestEntry(app, getVersionList(item)),
    () => app.restoreBackup(bytes),
  ];
  const readState = async () => [
    await readAllRecords(app),
    await app.sqlDatabase.executeStatement("SELECT * FROM recovery_entries"),
    await app.sqlDatabase.executeStatement("SELECT * FROM sync_queue"),
    app.projectCatalog.store.getState().entries,
  ];
  const expected = await readState();
  failCommits(app);
  for (const action of actions) {
    await expect(action()).rejects.toThrow();
    expect(await readState()).toEqual(expected);
  }
});
