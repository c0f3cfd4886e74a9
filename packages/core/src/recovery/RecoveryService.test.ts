import type { SyncRecord } from "@joinery/shared/records";
import { createOpenProject, launchTestApp } from "@joinery/test/support/createTestDevice";
import { failCommits } from "@joinery/test/support/failCommits";
import {
  DELETIONS,
  getVersionList,
  readEntryTexts,
  restoreNewestEntry,
} from "@joinery/test/support/recoveryLists";
import { readAllRecords, setProjectHidden } from "@joinery/test/sync/launchSyncApp";
import { describe, expect, it } from "vitest";
import { DictionaryService } from "../dictionary/DictionaryService";

async function launchWithProject(texts = ["original"]) {
  const app = await launchTestApp();
  const project = await createOpenProject(app, texts);
  const [item] = project.getItems();
  const readStoredTexts = async () =>
    (await app.sqlDatabase.executeStatement("SELECT text FROM recovery_entries")).flat();
  return { app, ...project, item, versions: getVersionList(item), readStoredTexts };
}

describe("Earlier versions", () => {
  it("keeps one for an editing session, even if typing passes through its text", async () => {
    const { app, item, readStoredTexts } = await launchWithProject(["abc"]);
    let sessionText: string | undefined;
    for (const text of ["abcd", "abc", "ab\0", "abx"]) {
      await app.items.updateItem(item, { text }, { sessionText });
      sessionText = text;
      expect(await readStoredTexts()).toEqual(["abc"]);
    }
  });

  it("conceals one from a hidden project after its item has moved out", async () => {
    const { app, projectId, item, versions } = await launchWithProject(["secret"]);
    await setProjectHidden(app, projectId, true);
    await app.items.updateItem(item, { text: "redacted" });
    await app.items.moveItemToProject(item, await app.projects.createProject("Visible"));
    expect(await readEntryTexts(app, versions)).toEqual(["secret"]);
    app.lockStore.setState({ isUnlocked: false });
    expect(await readEntryTexts(app, versions)).toEqual([]);
  });

  it("lists none that has expired and is not deleted yet", async () => {
    const { app, item, versions } = await launchWithProject();
    await app.items.updateItem(item, { text: "edited" });
    app.correctedClock.offsetMs = 31 * 24 * 60 * 60 * 1000;
    expect(await readEntryTexts(app, versions)).toEqual([]);
  });

  it("keeps the last 20", async () => {
    const { app, item, versions } = await launchWithProject();
    const texts = Array.from({ length: 25 }, (_, index) => `text ${index}`);
    for (const text of texts) await app.items.updateItem(item, { text });
    expect(await readEntryTexts(app, versions)).toEqual(texts.slice(4, 24).reverse());
  });

  it("swaps a restored version with the current text", async () => {
    const { app, projectId, item, versions, getTexts } = await launchWithProject(["a, b"]);
    await app.items.addItems(projectId, ["a", "b"], { replacedItemId: item.id });
    await restoreNewestEntry(app, versions);
    expect(getTexts()).toEqual(["a, b", "b"]);
    expect(await readEntryTexts(app, versions)).toEqual(["a"]);
  });

  it("gains none from a tick, a color or a move", async () => {
    const { app, projectId, item, readStoredTexts } = await launchWithProject();
    await app.items.setSelection(projectId, []);
    await app.items.updateItem(item, { color: 1 });
    await app.items.moveItemToProject(item, await app.projects.createProject("Other"));
    expect(await readStoredTexts()).toEqual([]);
  });
});

describe("Recently deleted", () => {
  it("restores an item after a failed Undo and a relaunch", async () => {
    const { app, item } = await launchWithProject();
    const undo = await app.items.deleteItem(item);
    const allowCommits = failCommits(app);
    await expect(undo()).rejects.toThrow("Couldn't save");
    allowCommits();
    const relaunched = await launchTestApp(app);
    await restoreNewestEntry(relaunched, DELETIONS);
    expect(await readAllRecords(relaunched)).toMatchObject([{}, { ...item, deleted: false }]);
  });

  it("reads a row in full and in list order", async () => {
    const longText = "long ".repeat(1000);
    const { app, projectId, item } = await launchWithProject([longText, "%d second"]);
    await app.items.moveItemToEnd(item);
    await app.projects.deleteProject(projectId);
    const [{ id }] = await app.recovery.listEntries(DELETIONS);
    expect(await app.recovery.readEntryText(id)).toBe(`%d second\n${longText}`);
  });

  it.each([
    { input: "Test", expected: ["b"] },
    { input: "a", expected: ["a", "b"] },
  ])(
    "restores $expected from the row $input of a project with an earlier deletion",
    async ({ input, expected }) => {
      const { app, projectId, item, getTexts } = await launchWithProject(["a", "b"]);
      await app.items.deleteItem(item);
      await app.projects.deleteProject(projectId);
      const entries = await app.recovery.listEntries(DELETIONS);
      await app.recovery.restoreEntry(Number(entries.find(({ excerpt }) => excerpt === input)?.id));
      expect(getTexts()).toEqual(expected);
      expect(app.projectCatalog.getProject(projectId).title).toBe("Test");
    },
  );

  it("deletes a row permanently, with its earlier versions", async () => {
    const { app, item, getItems, readStoredTexts } = await launchWithProject(["a", "b"]);
    await app.items.deleteItem(getItems()[1]);
    await app.items.updateItem(item, { text: "edited" });
    await app.items.deleteItem(item);
    const [{ id }] = await app.recovery.listEntries(DELETIONS);
    await app.recovery.deleteEntries([id]);
    expect(await readStoredTexts()).toEqual(["b"]);
  });

  it.each([
    { input: " ", expected: [] },
    { input: "cleared", expected: [""] },
  ])("lists a blank item only if it has a version: '$input'", async ({ input, expected }) => {
    const { app, item } = await launchWithProject([input]);
    await app.items.updateItem(item, { text: "" });
    await app.items.deleteItem(item);
    expect(await readEntryTexts(app, DELETIONS)).toEqual(expected);
  });

  it("restores a dictionary term", async () => {
    const app = await launchTestApp();
    const dictionary = new DictionaryService(app);
    const fields = { term: "SQL", reading: "sequel", caseSensitive: true };
    await dictionary.saveEntry(fields);
    await dictionary.deleteEntry((await dictionary.loadEntries())[0]);
    await restoreNewestEntry(app, DELETIONS);
    expect(await dictionary.loadEntries()).toMatchObject([fields]);
  });

  it("restores the saved selection of a duplicated project with the copy's item ids", async () => {
    const { app, projectId, item } = await launchWithProject();
    const createdAt = app.correctedClock.getTimestamp();
    const fields = { projectId, name: "Winter", itemIds: [item.id, app.generateId()], createdAt };
    await app.database.runTransaction((transaction) =>
      app.recordWriter.saveRecords(transaction, [
        { entityType: "savedSelection", id: app.generateId(), operation: "create", fields },
      ]),
    );
    const copyId = await app.projects.duplicateProject(projectId);
    const readChildren = async () =>
      (await readAllRecords(app)).filter(
        (record) => "projectId" in record && record.projectId === copyId,
      );
    await app.projects.deleteProject(copyId);
    expect((await readChildren())[1]).toMatchObject({ deleted: true, name: "", itemIds: [] });
    await restoreNewestEntry(app, DELETIONS);
    const [itemCopy, selection] = await readChildren();
    expect(selection).toMatchObject({ deleted: false, name: "Winter", itemIds: [itemCopy.id] });
  });
});

describe("restoreSnapshots", () => {
  const restore = (
    { database, recovery }: Awaited<ReturnType<typeof launchTestApp>>,
    snapshots: SyncRecord[],
  ) => database.runTransaction((transaction) => recovery.restoreSnapshots(transaction, snapshots));

  it("adds missing records with their own timestamps", async () => {
    const { app, item } = await launchWithProject();
    await app.items.updateItem(item, { color: 2 });
    const snapshots = await readAllRecords(app);
    const emptyApp = await launchTestApp();
    expect(await restore(emptyApp, snapshots)).toMatchObject({ addedCount: 2 });
    expect(await readAllRecords(emptyApp)).toEqual(snapshots);
  });

  it("revives deleted records and files a differing text, once", async () => {
    const { app, item, versions, getItems, getTexts } = await launchWithProject(["a", "b"]);
    const snapshots = await readAllRecords(app);
    await app.items.updateItem(item, { text: "edited" }, { sessionText: "a" });
    await app.items.deleteItem(getItems()[1]);
    expect(await restore(app, snapshots)).toEqual({
      addedCount: 0,
      revivedCount: 1,
      versionCount: 1,
    });
    expect(await restore(app, snapshots)).toEqual({
      addedCount: 0,
      revivedCount: 0,
      versionCount: 0,
    });
    expect(getTexts()).toEqual(["edited", "b"]);
    expect(await readEntryTexts(app, versions)).toEqual(["a"]);
    expect(await readEntryTexts(app, DELETIONS)).toEqual([]);
  });

  it("returns an item that was deleted with a project outside the backup", async () => {
    const { app, item, getTexts } = await launchWithProject();
    const snapshots = await readAllRecords(app);
    const otherProjectId = await app.projects.createProject("Other");
    await app.items.moveItemToProject(item, otherProjectId);
    await app.projects.deleteProject(otherProjectId);
    await restore(app, snapshots);
    expect(getTexts()).toEqual(["original"]);
  });
});
