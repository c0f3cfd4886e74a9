import { describe, expect, it } from "vitest";
import {
  advanceTime,
  createSyncedDevices,
  DAY_MS,
  readItemTexts,
  syncInOrder,
} from "./createSyncFixture";
import { readReplacedTexts, type SyncApp, setProjectHidden } from "./launchSyncApp";

async function findVersionId(app: SyncApp, text: string) {
  const versions = (await app.replacedTexts.listGroups()).flatMap((group) => group.versions);
  return versions.find((version) => version.text === text)?.id as number;
}

it("groups replaced and deleted texts by item, newest first", async () => {
  const { phone, tablet, item } = await createSyncedDevices();
  for (const content of [{ text: "second" }, { color: 2 }]) {
    await phone.items.updateItem(item, content);
    await syncInOrder(phone, tablet);
  }
  await phone.items.deleteItem(item);
  await syncInOrder(phone, tablet);
  const versions = [{ text: "second" }, { text: "original" }];
  expect(await tablet.replacedTexts.listGroups()).toMatchObject([
    { itemId: item.id, projectTitle: "Shared", isProjectDeleted: false, versions },
  ]);
  expect(await readReplacedTexts(phone)).toEqual([]);
});

it("lists incoming text that loses the merge", async () => {
  const { phone, tablet, item } = await createSyncedDevices();
  await phone.items.updateItem(item, { text: "earlier" });
  await advanceTime(1000);
  await tablet.items.deleteItem(item);
  await syncInOrder(phone, tablet);
  expect(await readReplacedTexts(tablet)).toEqual(["earlier"]);
});

it("keeps a text for 30 days", async () => {
  const { phone, tablet, item } = await createSyncedDevices();
  await phone.items.updateItem(item, { text: "edited" });
  await syncInOrder(phone, tablet);
  await advanceTime(30 * DAY_MS);
  await tablet.replacedTexts.deleteExpiredTexts();
  expect(await readReplacedTexts(tablet)).toEqual(["original"]);
  tablet.syncTriggers.start();
  await advanceTime(60_000);
  expect(await tablet.sqlDatabase.executeStatement("SELECT * FROM replaced_texts")).toEqual([]);
});

it("restores a text once, as a new item", async () => {
  const { phone, tablet, item } = await createSyncedDevices();
  await phone.items.updateItem(item, { text: "edited" });
  await syncInOrder(phone, tablet);
  const versionId = await findVersionId(tablet, "original");
  await tablet.replacedTexts.restoreText(versionId);
  await expect(tablet.replacedTexts.restoreText(versionId)).rejects.toThrow("no longer available");
  await syncInOrder(tablet, phone);
  expect(await readItemTexts(phone)).toEqual(["edited", "original"]);
});

it("lists an item added to a project that another device deleted, and revives both", async () => {
  const { phone, tablet, projectId } = await createSyncedDevices();
  await tablet.items.addItems(projectId, ["added"]);
  await phone.projects.deleteProject(projectId);
  await syncInOrder(phone, tablet, phone);
  expect(tablet.projectCatalog.store.getState().entries).toEqual([]);
  expect((await readReplacedTexts(tablet)).sort()).toEqual(["added", "original"]);
  expect(await readReplacedTexts(phone)).toEqual(["added"]);

  await tablet.replacedTexts.restoreText(await findVersionId(tablet, "added"));
  await syncInOrder(tablet, phone);
  expect(phone.projectCatalog.getProject(projectId).title).toBe("Shared");
  expect(await readItemTexts(phone)).toEqual(["added"]);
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

describe("lock", () => {
  it("neither lists nor restores a hidden project's text while locked", async () => {
    const { phone, tablet, projectId, item } = await createSyncedDevices();
    await phone.items.updateItem(item, { text: "edited" });
    await syncInOrder(phone, tablet);
    const versionId = await findVersionId(tablet, "original");
    await setProjectHidden(phone, projectId, true);
    await syncInOrder(phone, tablet);
    expect(await readReplacedTexts(tablet)).toEqual([]);
    await expect(tablet.replacedTexts.restoreText(versionId)).rejects.toThrow("no longer");
    tablet.lockStore.setState({ isUnlocked: true });
    expect(await readReplacedTexts(tablet)).toEqual(["original"]);
  });

  it("revives a project as hidden, even if the deleting device did not know it was", async () => {
    const { phone, tablet, projectId } = await createSyncedDevices();
    await setProjectHidden(tablet, projectId, true);
    await advanceTime(1000);
    await phone.projects.deleteProject(projectId);
    await syncInOrder(phone, tablet);
    const versionId = await findVersionId(tablet, "original");
    tablet.lockStore.setState({ isUnlocked: false });
    expect(await readReplacedTexts(tablet)).toEqual([]);
    tablet.lockStore.setState({ isUnlocked: true });
    await tablet.replacedTexts.restoreText(versionId);
    expect(tablet.projectCatalog.getProject(projectId).isHidden).toBe(true);
  });

  it("hides the text of an item that moved to a hidden project", async () => {
    const { phone, tablet, item } = await createSyncedDevices();
    const hiddenProjectId = await phone.projects.createProject("Private");
    await setProjectHidden(phone, hiddenProjectId, true);
    await phone.items.moveItemToProject(item, hiddenProjectId);
    await syncInOrder(phone, tablet);
    expect(await readReplacedTexts(tablet)).toEqual([]);
    tablet.lockStore.setState({ isUnlocked: true });
    expect(await readReplacedTexts(tablet)).toEqual(["original"]);
  });
});
