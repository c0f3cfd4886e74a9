import { createOpenProject, grantPremium } from "@joinery/test/support/createTestDevice";
import { launchPlanApp } from "@joinery/test/support/launchPlanApp";
import { beforeEach, expect, it, vi } from "vitest";

async function launchWithAutoCopy(texts = ["A", "B", "C"]) {
  const app = await launchPlanApp();
  grantPremium(app);
  const { projectId, getItems } = await createOpenProject(app, texts);
  app.autoCopy.setEnabled(true);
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
    name: "an addition",
    input: ({ items, projectId }) => items.addItems(projectId, ["D"]),
    expected: ["A\nB\nC\nD"],
  },
  {
    name: "a deletion and its Undo",
    input: async ({ items, getItems }) => (await items.deleteItem(getItems()[0]))(),
    expected: ["B\nC", "A\nB\nC"],
  },
  {
    name: "a duplication",
    input: ({ items, getItems }) => items.duplicateItem(getItems()[0]),
    expected: ["A\nA\nB\nC"],
  },
  {
    name: "a move to another project",
    input: async ({ items, projects, getItems }) =>
      items.moveItemToProject(getItems()[0], await projects.createProject("Other")),
    expected: ["B\nC"],
  },
  {
    name: "an addition to a project that is not open",
    input: async ({ items, projects }) =>
      items.addItems(await projects.createProject("Other"), ["D"]),
    expected: [],
  },
  {
    name: "a color change, which the output does not show",
    input: ({ items, getItems }) => items.updateItem(getItems()[0], { color: 2 }),
    expected: [],
  },
  {
    name: "a replaced text",
    input: ({ items, projectId, itemIds }) =>
      items.updateItem({ id: itemIds[0], projectId }, { text: "D" }),
    expected: ["D\nB\nC"],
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

it("copies once when a changed editor closes, and not for an unchanged one", async () => {
  const { createItemDraft, getItems, readCopiedTexts } = await launchWithAutoCopy();
  await createItemDraft(getItems()[0]).open()();
  const draft = createItemDraft(getItems()[0]);
  const closeDraft = draft.open();
  for (const text of ["D", "DE"]) {
    draft.setText(text);
    await draft.save();
  }
  expect(await readCopiedTexts()).toEqual([]);
  await closeDraft();
  expect(await readCopiedTexts()).toEqual(["DE\nB\nC"]);
});

it("draws new random values before copying, and keeps them on display", async () => {
  const { items, output, history, projectId, itemIds, readCopiedTexts } = await launchWithAutoCopy([
    "fog",
    "--seed %R %U",
  ]);
  const listener = vi.spyOn(history, "addEntry");
  const previousOutput = await output.getOutput(projectId);
  await items.setItemsSelected(projectId, [itemIds[0]], false);
  const [template] = await readCopiedTexts();
  expect(await output.getOutput(projectId)).toBe(template);
  expect(previousOutput).not.toContain(template);
  expect(listener).toHaveBeenCalledWith({
    projectId,
    itemIds: [itemIds[1]],
    template,
    isAutomatic: true,
  });
});

it.each(["%{Name:you}", "%{clipboard}"])("pauses while the output has %s", async (input) => {
  const { items, projectId, itemIds, readCopiedTexts } = await launchWithAutoCopy([
    "A",
    "B",
    input,
  ]);
  await items.setItemsSelected(projectId, [itemIds[0]], false);
  expect(await readCopiedTexts()).toEqual([]);
  await items.setItemsSelected(projectId, [itemIds[2]], false);
  expect(await readCopiedTexts()).toEqual(["B"]);
});

it("is not triggered by a sync, but by the action that reverts one", async () => {
  const { database, records, items, projectId, itemIds, getItems, readCopiedTexts } =
    await launchWithAutoCopy();
  await database.runTransaction(async (transaction) => {
    const [item] = await records.findRecordsByIds(transaction, "item", [itemIds[0]]);
    await records.upsertRecords(transaction, [{ ...item, selected: false }], "remote");
  });
  expect(getItems()[0].selected).toBe(false);
  expect(await readCopiedTexts()).toEqual([]);
  await items.setItemsSelected(projectId, [itemIds[0]], true);
  expect(await readCopiedTexts()).toEqual(["A\nB\nC"]);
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
