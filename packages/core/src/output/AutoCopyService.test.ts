import { createOpenProject, grantPremium } from "@joinery/test/support/createTestDevice";
import { launchPlanApp } from "@joinery/test/support/launchPlanApp";
import { beforeEach, expect, it, vi } from "vitest";

async function launchWithAutoCopy() {
  const app = await launchPlanApp();
  grantPremium(app);
  app.autoCopy.setEnabled(true);
  const { projectId, getItems } = await createOpenProject(app, ["A", "B", "C"]);
  const readCopiedTexts = async () => {
    await vi.advanceTimersByTimeAsync(0);
    return app.copiedTexts;
  };
  return { ...app, projectId, itemIds: getItems().map(({ id }) => id), getItems, readCopiedTexts };
}

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

it.each([
  {
    name: "a selection change",
    input: ({ items, projectId, itemIds }) =>
      items.setItemsSelected(projectId, [itemIds[1]], false),
    expected: ["A\nC"],
  },
  {
    name: "a move",
    input: ({ items, projectId, itemIds }) => items.moveItem({ id: itemIds[2], projectId }, null),
    expected: ["C\nA\nB"],
  },
  {
    name: "a delimiter change",
    input: ({ projects, projectId }) => projects.setDelimiter(projectId, ","),
    expected: ["A,B,C"],
  },
  {
    name: "a text edit",
    input: ({ items, projectId, itemIds }) =>
      items.updateItem({ id: itemIds[0], projectId }, { text: "D" }),
    expected: [],
  },
  {
    name: "clearing the selection",
    input: ({ items, projectId, itemIds }) => items.setItemsSelected(projectId, itemIds, false),
    expected: [],
  },
])("copies $expected after $name", async ({ input, expected }) => {
  const app = await launchWithAutoCopy();
  const listener = vi.fn();
  app.autoCopy.results.subscribe(listener);
  await input(app);
  expect(await app.readCopiedTexts()).toEqual(expected);
  expect(listener.mock.calls).toEqual(expected.map(() => [{ projectId: app.projectId }]));
});

it("leaves the latest output on the clipboard after rapid changes", async () => {
  const { items, projectId, itemIds, readCopiedTexts } = await launchWithAutoCopy();
  await Promise.all([
    items.setItemsSelected(projectId, [itemIds[0]], false),
    items.setItemsSelected(projectId, [itemIds[1]], false),
    items.setItemsSelected(projectId, [itemIds[0]], true),
  ]);
  expect((await readCopiedTexts()).at(-1)).toBe("A\nC");
});

it("is not triggered by a sync", async () => {
  const { database, records, itemIds, getItems, readCopiedTexts } = await launchWithAutoCopy();
  await database.runTransaction(async (transaction) => {
    const [item] = await records.findRecordsByIds(transaction, "item", [itemIds[0]]);
    await records.upsertRecords(transaction, [{ ...item, selected: false }], "remote");
  });
  expect(getItems()[0].selected).toBe(false);
  expect(await readCopiedTexts()).toEqual([]);
});

it.each([
  { name: "it is turned off", input: (app) => app.autoCopy.setEnabled(false) },
  { name: "the plan expires", input: (app) => app.planPolicy.store.setState({ plan: "free" }) },
])("stops when $name", async ({ input }) => {
  const app = await launchWithAutoCopy();
  input(app);
  await app.projects.setDelimiter(app.projectId, ",");
  expect(await app.readCopiedTexts()).toEqual([]);
});

it("reports a refused clipboard write", async () => {
  const app = await launchWithAutoCopy();
  vi.spyOn(app.clipboard, "setText").mockResolvedValue(false);
  const result = new Promise((resolve) => app.autoCopy.results.subscribe(resolve));
  await app.projects.setDelimiter(app.projectId, ",");
  expect(await result).toMatchObject({
    error: { message: expect.stringMatching("Couldn't copy") },
  });
});

it("cannot be enabled without a plan", async () => {
  const { autoCopy } = await launchPlanApp();
  expect(() => autoCopy.setEnabled(true)).toThrow("Auto-copy is a Premium feature.");
});
