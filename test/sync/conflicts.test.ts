import { DictionaryService } from "@joinery/core/dictionary/DictionaryService";

import { describe, expect, it } from "vitest";
import { getVersionList, readEntryTexts } from "../support/recoveryLists";
import {
  advanceTime,
  createSyncedDevices,
  isPush,
  readItemTexts,
  syncInOrder,
} from "./createSyncFixture";
import { readAllRecords, readItems, readReplacedTexts, setProjectHidden } from "./launchSyncApp";

describe.each(["phone", "tablet"])("when the %s syncs first", (firstDevice) => {
  async function createConflictFixture(texts?: string[]) {
    const fixture = await createSyncedDevices(texts);
    const { phone, tablet } = fixture;
    const apps = firstDevice === "phone" ? [phone, tablet] : [tablet, phone];
    async function convergeDevices() {
      await syncInOrder(...apps, ...apps);
      expect(await readAllRecords(phone)).toEqual(await readAllRecords(tablet));
    }
    return { ...fixture, mergingApp: apps[1], convergeDevices };
  }

  it("keeps the later edit and lists the earlier one", async () => {
    const { phone, tablet, mergingApp, item, convergeDevices } = await createConflictFixture();
    await phone.items.updateItem(item, { text: "earlier" });
    await advanceTime(1);
    await tablet.items.updateItem(item, { text: "later" });
    await convergeDevices();
    expect(await readItemTexts(phone)).toEqual(["later"]);
    expect(await readReplacedTexts(mergingApp)).toEqual(["earlier"]);
  });

  it("keeps the server's version on a tie", async () => {
    const { phone, tablet, item, convergeDevices } = await createConflictFixture();
    await phone.items.updateItem(item, { text: "phone" });
    await tablet.items.updateItem(item, { text: "tablet" });
    await convergeDevices();
    expect(await readItemTexts(phone)).toEqual([firstDevice]);
  });

  it("combines a text edit with a later checkbox tap on stale text", async () => {
    const { phone, tablet, projectId, item, convergeDevices } = await createConflictFixture();
    await phone.items.updateItem(item, { text: "edited" });
    await advanceTime(1000);
    await tablet.items.setItemsSelected(projectId, [item.id], false);
    await convergeDevices();
    expect(await readAllRecords(phone)).toMatchObject([{}, { text: "edited", selected: false }]);
  });

  it.each([true, false])(
    "keeps isHidden=%s after a later write on a stale device",
    async (isHidden) => {
      const { phone, tablet, projectId, convergeDevices } = await createConflictFixture();
      await setProjectHidden(tablet, projectId, !isHidden);
      await convergeDevices();
      await setProjectHidden(phone, projectId, isHidden);
      await advanceTime(1000);
      await tablet.projects.setDelimiter(projectId, "|");
      await convergeDevices();
      expect(await readAllRecords(phone)).toMatchObject([{ isHidden, delimiter: "|" }, {}]);
    },
  );

  it("keeps the phone's changes when a stale tablet clears and picks a delimiter", async () => {
    const { phone, tablet, projectId, itemIds, item, convergeDevices } =
      await createConflictFixture(["reordered", "colored", "deleted", "moved"]);
    const targetId = await phone.projects.createProject("Target");
    await phone.items.moveItemToEnd(item);
    await phone.items.setItemsColor(projectId, [itemIds[1]], 3);
    await phone.items.deleteItems(projectId, [itemIds[2]]);
    await phone.items.moveItemsToProject(projectId, [itemIds[3]], targetId);
    await phone.projects.renameProject(projectId, "Renamed");
    await advanceTime(1000);
    await tablet.items.setSelection(projectId, []);
    await tablet.projects.setDelimiter(projectId, "|");
    await convergeDevices();
    expect(phone.projectCatalog.getProject(projectId)).toMatchObject({
      title: "Renamed",
      delimiter: "|",
    });
    expect(await readItems(phone, projectId)).toMatchObject([
      { text: "colored", color: 3, selected: false },
      { text: "reordered", selected: false },
    ]);
    expect(await readItems(phone, targetId)).toMatchObject([{ id: itemIds[3] }]);
  });

  it("keeps 30 items deleted when a stale drag renumbers the project", async () => {
    const texts = ["a", "b", "c", ...Array<string>(30).fill("deleted")];
    const { phone, tablet, projectId, itemIds, item, convergeDevices } =
      await createConflictFixture(texts);
    // Two older apps that appended offline left equal positions.
    const fields = { position: (await readItems(phone, projectId))[1].position };
    await phone.database.runTransaction((transaction) =>
      phone.recordWriter.saveRecords(transaction, [
        { entityType: "item", id: itemIds[2], operation: "update", fields },
      ]),
    );
    await convergeDevices();
    await phone.items.deleteItems(projectId, itemIds.slice(3));
    await advanceTime(1000);
    await tablet.items.moveItem(item, itemIds[1]);
    await convergeDevices();
    expect(await readItems(phone, projectId)).toMatchObject(
      ["b", "a", "c"].map((text, index) => ({ text, position: index + 1 })),
    );
  });

  it.each([true, false])(
    "keeps a project with isHidden=%s deleted after a stale delimiter change",
    async (isHidden) => {
      const { phone, tablet, projectId, convergeDevices } = await createConflictFixture();
      await setProjectHidden(phone, projectId, isHidden);
      await phone.projects.deleteProject(projectId);
      await advanceTime(1000);
      await tablet.projects.setDelimiter(projectId, "|");
      await convergeDevices();
      expect(await readAllRecords(phone)).toMatchObject([
        { deleted: true, isHidden, delimiter: "" },
        { deleted: true },
      ]);
    },
  );

  it("spares a moved item when a stale device deletes its old project", async () => {
    const { phone, tablet, projectId, item, convergeDevices } = await createConflictFixture();
    const targetId = await phone.projects.createProject("Target");
    await phone.items.moveItemToProject(item, targetId);
    await advanceTime(1000);
    await tablet.projects.deleteProject(projectId);
    await convergeDevices();
    expect(await readItems(tablet, targetId)).toMatchObject([{ text: "original" }]);
  });

  it("does not interleave items appended one by one on both devices, across a relaunch", async () => {
    const { phone, tablet, projectId, launchApp, convergeDevices } = await createConflictFixture();
    for (const index of [1, 2, 3]) {
      await (await launchApp(phone.device)).items.addItems(projectId, [`p${index}`]);
      await (await launchApp(tablet.device)).items.addItems(projectId, [`t${index}`]);
    }
    await convergeDevices();
    const texts = (await readItems(phone, projectId)).map(({ text }) => text);
    expect(texts).toEqual(["original", "p1", "p2", "p3", "t1", "t2", "t3"]);
  });

  it("keeps a term editable that both devices added", async () => {
    const { phone, tablet, convergeDevices } = await createConflictFixture();
    const fields = { term: "SQL", reading: "sequel", caseSensitive: false };
    const dictionary = new DictionaryService(phone);
    await dictionary.saveEntry(fields);
    await new DictionaryService(tablet).saveEntry(fields);
    await convergeDevices();
    const [{ id }] = await dictionary.loadEntries();
    await dictionary.saveEntry({ ...fields, reading: "ess cue ell" }, id);
    expect(await dictionary.loadEntries()).toMatchObject([{ reading: "ess cue ell" }, fields]);
  });
});

it("repairs an edit that reached the server between this device's pull and push", async () => {
  const { phone, tablet, item, readServerTexts } = await createSyncedDevices();
  await phone.items.updateItem(item, { text: "edited" });
  await advanceTime(1000);
  await tablet.items.updateItem(item, { color: 3 });
  tablet.setInterceptor(async (request) => {
    if (isPush(request)) {
      tablet.setInterceptor();
      await phone.sync.syncNow();
    }
    return undefined;
  });
  await tablet.sync.syncNow();
  expect(await readServerTexts()).toEqual(["edited"]);
});

it("leaves the text in an open editor alone when a change arrives", async () => {
  const { phone, tablet, item } = await createSyncedDevices();
  const draft = phone.createItemDraft({ ...item, text: "original", color: 0 });
  draft.setText("typing");
  await advanceTime(1000);
  await tablet.items.updateItem(item, { text: "remote" });
  await syncInOrder(tablet, phone);
  expect(draft.store.getState().text).toBe("typing");
  draft.setText("typing more");
  await draft.save();
  await syncInOrder(phone, tablet);
  expect(await readItemTexts(tablet)).toEqual(["typing more"]);
  expect(await readEntryTexts(tablet, getVersionList(item))).toEqual(["remote", "original"]);
});
