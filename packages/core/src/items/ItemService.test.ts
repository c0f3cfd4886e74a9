import { createOpenProject, launchTestApp } from "@joinery/test/support/createTestDevice";
import { failCommits } from "@joinery/test/support/failCommits";
import * as fc from "fast-check";
import { describe, expect, it, vi } from "vitest";
import { readProjectItems } from "./itemQueries";
import { createUpdate } from "./itemWrites";

async function launchWithProject(texts: string[]) {
  const app = await launchTestApp();
  const project = await createOpenProject(app, texts);
  const readStoredItems = (projectId = project.projectId) =>
    app.database.runQuery((connection) => readProjectItems(connection, projectId));
  return { app, readStoredItems, ...project };
}

describe("moveItem", () => {
  it("takes the midpoint and leaves the other items alone", async () => {
    const { app, getItems } = await launchWithProject(["A", "B", "C"]);
    const [first, , third] = getItems();
    await app.items.moveItem(third, first.id);
    expect(getItems().map(({ text, position }) => [text, position - first.position])).toEqual([
      ["A", 0],
      ["C", 0.5],
      ["B", 1],
    ]);
  });

  it("renumbers every item when the gap would drop below 1e-6", async () => {
    const { app, getItems } = await launchWithProject(["A", "B", "C"]);
    const moveLastAfterFirst = () => app.items.moveItem(getItems()[2], getItems()[0].id);
    for (let moveCount = 0; moveCount < 19; moveCount += 1) await moveLastAfterFirst();
    expect(getItems()[1].position - getItems()[0].position).toBe(2 ** -19);
    await moveLastAfterFirst();
    expect(getItems().map(({ position }) => position)).toEqual([1, 2, 3]);
  });

  it("gives the order of an array model after any sequence of moves", async () => {
    const texts = ["A", "B", "C", "D", "E"];
    const index = fc.nat(texts.length - 1);
    // Repeating a move halves one gap each time, which forces renumbering.
    const moves = fc.array(fc.tuple(index, index, fc.constantFrom(1, 1, 2, 25)), { maxLength: 8 });
    let renumberCount = 0;
    await fc.assert(
      fc.asyncProperty(moves, async (moveRuns) => {
        const { app, getItems, getTexts, readStoredItems } = await launchWithProject(texts);
        app.records.changes.subscribe(({ records }) => {
          if (records.length > 1) renumberCount += 1;
        });
        const expected = [...getItems()];
        for (const [fromIndex, toIndex, repeatCount] of moveRuns) {
          for (let moveCount = 0; moveCount < repeatCount; moveCount += 1) {
            expected.splice(toIndex, 0, ...expected.splice(fromIndex, 1));
            await app.items.moveItem(expected[toIndex], expected[toIndex - 1]?.id ?? null);
            expect(getTexts()).toEqual(expected.map(({ text }) => text));
          }
        }
        const storedItems = await readStoredItems();
        expect(storedItems.map(({ text }) => text)).toEqual(getTexts());
        for (const [offset, item] of storedItems.slice(1).entries())
          expect(item.position - storedItems[offset].position).toBeGreaterThanOrEqual(1e-6);
      }),
      { seed: 2027, numRuns: 60 },
    );
    expect(renumberCount).toBeGreaterThan(0);
  });
});

it("shows a write before its commit, and reverts it when the commit fails", async () => {
  const { app, projectId, getItems } = await launchWithProject(["A"]);
  failCommits(app);
  const write = app.items.setItemsSelected(projectId, [getItems()[0].id], false);
  expect(getItems()[0].selected).toBe(false);
  await expect(write).rejects.toThrow("Couldn't save");
  expect(getItems()[0].selected).toBe(true);
});

it.each([1, 600])("adds none of %i texts when the next is over the length limit", async (count) => {
  const { app, projectId, readStoredItems } = await launchWithProject([]);
  await expect(
    app.items.addItems(projectId, [...Array(count).fill("A"), "x".repeat(100_001)]),
  ).rejects.toThrow("An item holds up to 100,000 characters");
  expect(await readStoredItems()).toEqual([]);
});

it("undoes a deletion with the item's text, color and position", async () => {
  const { app, getItems, getTexts, readStoredItems } = await launchWithProject(["A", "B", "C"]);
  await app.items.updateItem(getItems()[1], { color: 4 });
  const expected = await readStoredItems();
  const undo = await app.items.deleteItem(getItems()[1]);
  expect(getTexts()).toEqual(["A", "C"]);
  await undo();
  expect(await readStoredItems()).toEqual(expected);
});

it("orders items with equal positions by id", async () => {
  const { app, getItems, getTexts } = await launchWithProject(["A", "B"]);
  const [first, second] = getItems();
  await app.items.moveItemToEnd(first);
  await app.database.runTransaction((transaction) =>
    app.recordWriter.saveRecords(transaction, [
      createUpdate(first.id, { position: second.position }),
    ]),
  );
  expect(getTexts()).toEqual(["A", "B"]);
});

it.each([
  { input: "setSelection", expected: ["A0+ B0 C0+", "X0+"] },
  { input: "setItemsSelected", argument: false, expected: ["A0 B0+ C0", "X0+"] },
  { input: "setItemsColor", argument: 4, expected: ["A4+ B0+ C4+", "X0+"] },
  { input: "deleteItems", expected: ["B0+", "X0+"] },
  { input: "copyItemsToProject", expected: ["A0+ B0+ C0+", "X0+ A0+ C0+"] },
  { input: "moveItemsToProject", expected: ["B0+", "X0+ A0+ C0+"] },
] as const)("runs $input in one commit, with one Undo", async ({ input, argument, expected }) => {
  const { app, ...source } = await launchWithProject(["A", "B", "C"]);
  const target = await createOpenProject(app, ["X"], "Target");
  const describeProjects = () =>
    [source, target].map(({ getItems }) =>
      getItems()
        .map(({ text, color, selected }) => `${text}${color}${selected ? "+" : ""}`)
        .join(" "),
    );
  const original = describeProjects();
  const onCommit = vi.fn();
  app.commits.subscribe(onCommit);
  const [first, , third] = source.getItems();
  const undo = await app.items[input](
    source.projectId,
    [third.id, first.id],
    (argument ?? target.projectId) as never,
  );
  expect(describeProjects()).toEqual(expected);
  expect(onCommit).toHaveBeenCalledOnce();
  await undo();
  expect(describeProjects()).toEqual(original);
});

it("skips listed items that have since been moved or deleted, also at Undo", async () => {
  const { app, projectId, getItems, getTexts } = await launchWithProject(["A", "B", "C"]);
  const target = await createOpenProject(app, [], "Target");
  const itemIds = getItems().map(({ id }) => id);
  await app.items.moveItemsToProject(projectId, [itemIds[0]], target.projectId);
  await app.items.deleteItems(projectId, [itemIds[1]]);

  await app.items.setItemsColor(projectId, itemIds, 4);
  const undo = await app.items.deleteItems(projectId, itemIds);
  expect(target.getItems()).toMatchObject([{ text: "A", color: 0 }]);
  await undo();
  expect(getTexts()).toEqual(["C"]);
});
