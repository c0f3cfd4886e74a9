import { createOpenProject, launchTestApp } from "@joinery/test/support/createTestDevice";
import { failCommits } from "@joinery/test/support/failCommits";
import { describe, expect, it } from "vitest";
import { MAX_INCREMENTAL_CHANGE_COUNT } from "./ItemCache";

const BULK_TEXTS = Array.from({ length: MAX_INCREMENTAL_CHANGE_COUNT + 1 }, (_, index) =>
  String(index),
);

it("loads the pages of a project in display order", async () => {
  const app = await launchTestApp();
  const projectId = await app.projects.createProject("Long items");
  const texts = Array.from({ length: 25 }, (_, index) => String(index).padEnd(100_000));
  const { itemIds } = await app.items.addItems(projectId, texts);
  await app.items.moveItem({ id: itemIds[24], projectId }, null);
  const loadedIds = await app.itemCache.runWithItems(projectId, (items) =>
    items.map(({ id }) => id),
  );
  expect(loadedIds).toEqual([itemIds[24], ...itemIds.slice(0, 24)]);
});

describe("a commit that reloads the project", () => {
  it("publishes one list, which keeps unchanged items and a pending write", async () => {
    const app = await launchTestApp();
    const { projectId, getItems, getTexts } = await createOpenProject(app, ["A", "B"]);
    const [first, second] = getItems();
    const bulkCommit = app.database.runTransaction((transaction) =>
      app.items.appendItems(transaction, projectId, BULK_TEXTS),
    );
    const tickCommit = app.items.setItemsSelected(projectId, [second.id], false);
    const states: unknown[] = [];
    app.itemCache.store.subscribe(() => states.push([getItems().length, getItems()[1].selected]));
    await Promise.all([bulkCommit, tickCommit]);
    expect(states).toEqual([[BULK_TEXTS.length + 2, false]]);
    expect(getTexts()).toEqual(["A", "B", ...BULK_TEXTS]);
    expect(getItems()[0]).toBe(first);
  });

  it("delays the output until a selection that is too large to show has committed", async () => {
    const app = await launchTestApp();
    const { projectId, getItems } = await createOpenProject(app, ["A", ...BULK_TEXTS]);
    const commit = app.items.setSelection(projectId, [getItems()[0].id]);
    expect(await app.output.getOutput(projectId)).toBe("A");
    await commit;
  });

  it("updates both projects of a move, and neither when it fails", async () => {
    const app = await launchTestApp();
    const source = await createOpenProject(app, BULK_TEXTS);
    const target = await createOpenProject(app, ["A"]);
    const itemIds = source.getItems().map(({ id }) => id);
    const moveItems = () =>
      app.items.moveItemsToProject(source.projectId, itemIds, target.projectId);
    const restoreCommits = failCommits(app);
    await expect(moveItems()).rejects.toThrow("Couldn't save");
    expect([source.getTexts(), target.getTexts()]).toEqual([BULK_TEXTS, ["A"]]);
    restoreCommits();
    await moveItems();
    expect([source.getTexts(), target.getTexts()]).toEqual([[], ["A", ...BULK_TEXTS]]);
  });
});

it("shows a cleared selection of any size before its commit", async () => {
  const app = await launchTestApp();
  const { projectId, getItems } = await createOpenProject(app, BULK_TEXTS);
  const commitPromise = app.items.setSelection(projectId, []);
  expect(getItems().some(({ selected }) => selected)).toBe(false);
  await commitPromise;
  expect(getItems().filter(({ selected }) => !selected)).toHaveLength(BULK_TEXTS.length);
});
