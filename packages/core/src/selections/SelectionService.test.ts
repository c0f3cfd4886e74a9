import { MAX_SELECTION_ITEM_COUNT } from "@joinery/shared/limits";
import { createOpenProject, launchTestApp } from "@joinery/test/support/createTestDevice";
import { describe, expect, it } from "vitest";

async function launchWithProject(texts = [..."abcde"]) {
  const app = await launchTestApp();
  const project = await createOpenProject(app, texts);
  const getItem = (text: string) => project.getItems().filter((item) => item.text === text)[0];
  return {
    ...app,
    ...project,
    getItem,
    getIds: (letters: string) => [...letters].map((text) => getItem(text).id),
    getSelectedTexts: () =>
      project
        .getItems()
        .flatMap(({ text, selected }) => (selected ? text : []))
        .join(""),
    readSelections: () => app.selections.readSavedSelections(project.projectId),
  };
}

it.each([
  ["d", "b", "adbce"],
  ["b", "d", "acdbe"],
  ["c", "a", "cabde"],
  ["a", "e", "bcdea"],
  ["c", "c", "abcde"],
])("dropping %s on %s gives %s", async (text, neighborText, expectedOrder) => {
  const { selections, getItem, getTexts } = await launchWithProject();
  await selections.dropItem(getItem(text), getItem(neighborText).id);
  expect(getTexts().join("")).toBe(expectedOrder);
});

it("undoes All and Clear for only the rows that they changed", async () => {
  const { selections, projectId, getIds, getItems, getSelectedTexts } = await launchWithProject();
  await selections.applySelection(projectId, getIds("bd"));
  for (const [selected, expectedCount, expectedTexts] of [
    [true, 3, "abcde"],
    [false, 2, ""],
  ] as const) {
    const { itemCount, undo } = await selections.setRowsSelected(projectId, getItems(), selected);
    expect([itemCount, getSelectedTexts()]).toEqual([expectedCount, expectedTexts]);
    await undo();
    expect(getSelectedTexts()).toBe("bd");
  }
});

describe("a saved selection", () => {
  it("ticks exactly its items, with Undo", async () => {
    const app = await launchWithProject();
    await app.selections.saveSelection(app.projectId, " Winter ", app.getIds("ac"));
    const [selection] = await app.readSelections();
    expect(selection.name).toBe("Winter");
    const { undo } = await app.selections.applySelection(app.projectId, selection.itemIds);
    expect(app.getSelectedTexts()).toBe("ac");
    await undo();
    expect(app.getSelectedTexts()).toBe("abcde");
  });

  it("skips a deleted item until it is restored", async () => {
    const app = await launchWithProject();
    await app.selections.saveSelection(app.projectId, "Winter", app.getIds("ac"));
    const undo = await app.items.deleteItems(app.projectId, app.getIds("a"));
    expect(await app.readSelections()).toMatchObject([{ itemIds: app.getIds("c") }]);
    await undo();
    expect(await app.readSelections()).toMatchObject([{ itemIds: app.getIds("ac") }]);
  });

  it("leaves the ticks alone when none of its items remains", async () => {
    const app = await launchWithProject();
    const itemIds = app.getIds("a");
    await app.items.deleteItems(app.projectId, itemIds);
    await expect(app.selections.applySelection(app.projectId, itemIds)).rejects.toThrow(
      "no longer",
    );
    expect(app.getSelectedTexts()).toBe("bcde");
  });

  it("is renamed, and deleted with Undo", async () => {
    const app = await launchWithProject();
    await app.selections.saveSelection(app.projectId, "", app.getIds("ac"));
    const [untitled] = await app.readSelections();
    expect(untitled.name).toBe("Untitled selection");
    await app.selections.renameSelection(untitled, "Negative");
    const undo = await app.selections.deleteSelection((await app.readSelections())[0]);
    expect(await app.readSelections()).toEqual([]);
    await undo();
    expect(await app.readSelections()).toEqual([{ ...untitled, name: "Negative" }]);
  });

  it("is refused beyond the size that sync accepts", async () => {
    const app = await launchWithProject(Array(MAX_SELECTION_ITEM_COUNT + 1).fill("a"));
    const itemIds = await app.selections.getSelectedIds(app.projectId);
    await expect(app.selections.saveSelection(app.projectId, "All", itemIds)).rejects.toThrow(
      "up to 10,000 items",
    );
  });
});

it("gives a duplicated project saved selections of its own items", async () => {
  const app = await launchWithProject();
  await app.selections.saveSelection(app.projectId, "Winter", app.getIds("ac"));
  const copyId = await app.projects.duplicateProject(app.projectId);
  const [{ name, itemIds }] = await app.selections.readSavedSelections(copyId);
  const texts = await app.itemCache.runWithItems(copyId, (items) =>
    items.filter(({ id }) => itemIds.includes(id)).map(({ text }) => text),
  );
  expect([name, texts]).toEqual(["Winter", ["a", "c"]]);
});
