import { ItemDraft } from "@joinery/core/editor/ItemDraft";
import { describe, expect, it } from "vitest";
import {
  advanceTime,
  createSyncedDevices,
  isPush,
  readItemTexts,
  syncInOrder,
} from "./createSyncFixture";
import { readAllRecords, readReplacedTexts, setProjectHidden } from "./launchSyncApp";

describe.each(["phone", "tablet"])("when the %s syncs first", (firstDevice) => {
  async function createConflictFixture() {
    const fixture = await createSyncedDevices();
    const { phone, tablet } = fixture;
    const apps = firstDevice === "phone" ? [phone, tablet] : [tablet, phone];
    async function convergeDevices() {
      await syncInOrder(...apps, ...apps);
      expect(await readAllRecords(phone)).toEqual(await readAllRecords(tablet));
    }
    return { ...fixture, convergeDevices };
  }

  it("keeps the later edit and lists the earlier one", async () => {
    const { phone, tablet, item, convergeDevices } = await createConflictFixture();
    await phone.items.updateItem(item, { text: "earlier" });
    await advanceTime(1);
    await tablet.items.updateItem(item, { text: "later" });
    await convergeDevices();
    expect(await readItemTexts(phone)).toEqual(["later"]);
    expect(await readReplacedTexts(phone)).toEqual(["earlier"]);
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

  it("orders items with equal positions by id on open screens", async () => {
    const { phone, tablet, projectId, item, convergeDevices } = await createConflictFixture();
    const addedIds: string[] = [];
    for (const app of [phone, tablet]) {
      await app.itemCache.openProject(projectId).loadPromise;
      addedIds.push(...(await app.items.addItems(projectId, ["added"])).itemIds);
    }
    await convergeDevices();
    const expected = [item.id, ...addedIds.sort()].map((id) => ({ id }));
    for (const app of [phone, tablet])
      expect(app.itemCache.store.getState()[projectId]).toMatchObject(expected);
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
  const draft = new ItemDraft(phone, { ...item, text: "original", color: 0 });
  draft.setText("typing");
  await advanceTime(1000);
  await tablet.items.updateItem(item, { text: "remote" });
  await syncInOrder(tablet, phone);
  expect(draft.store.getState().text).toBe("typing");
  draft.setText("typing more");
  await draft.save();
  await syncInOrder(phone, tablet);
  expect(await readItemTexts(tablet)).toEqual(["typing more"]);
  expect(await readReplacedTexts(tablet)).toEqual(["remote"]);
});
