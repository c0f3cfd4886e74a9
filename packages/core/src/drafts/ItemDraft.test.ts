import { createOpenProject, launchTestApp } from "@joinery/test/support/createTestDevice";
import { failCommits } from "@joinery/test/support/failCommits";
import { DELETIONS, getVersionList, readEntryTexts } from "@joinery/test/support/recoveryLists";
import { expect, it } from "vitest";

/** Opens a draft of the project's first item, or of a new item when `texts` is empty. */
async function openDraft(texts: string[] = []) {
  const app = await launchTestApp();
  const project = await createOpenProject(app, texts);
  const newItem = { projectId: project.projectId, text: "", color: 0 };
  return { app, draft: app.createItemDraft(project.getItems()[0] ?? newItem), ...project };
}

it("stores rapid keystrokes as one new item", async () => {
  const { draft, getTexts } = await openDraft();
  for (const text of ["a", "am", "amber"]) draft.setText(text);
  await draft.save();
  expect(getTexts()).toEqual(["amber"]);
});

it("discards a new item that was typed and then cleared", async () => {
  const { app, draft, getTexts } = await openDraft();
  draft.setText("a");
  await draft.save();
  draft.setText(" ");
  await draft.discardIfBlank();
  expect(getTexts()).toEqual([]);
  expect(await readEntryTexts(app, DELETIONS)).toEqual([]);
});

it("keeps one earlier version for each editing session", async () => {
  const { app, getItems } = await openDraft(["first"]);
  for (const keystrokeTexts of [
    ["s", "se", "second"],
    ["t", "third"],
  ]) {
    const draft = app.createItemDraft(getItems()[0]);
    for (const text of keystrokeTexts) {
      draft.setText(text);
      await draft.save();
    }
  }
  expect(await readEntryTexts(app, getVersionList(getItems()[0]))).toEqual(["second", "first"]);
});

it("keeps the typed text after a failed write, and stores it on retry", async () => {
  const { app, draft, getTexts } = await openDraft(["old"]);
  const restoreCommits = failCommits(app);
  draft.setText("new");
  expect(await draft.save()).toBe(false);
  expect(draft.store.getState().text).toBe("new");
  expect(draft.store.getState().saveError).toMatch("Couldn't save");
  restoreCommits();
  expect(await draft.save()).toBe(true);
  expect(getTexts()).toEqual(["new"]);
});

it("does not overwrite text that changed elsewhere when only the color is edited", async () => {
  const { app, draft, getItems } = await openDraft(["old"]);
  await app.items.updateItem(getItems()[0], { text: "changed elsewhere" });
  draft.setColor(2);
  await draft.save();
  expect(getItems()).toMatchObject([{ text: "changed elsewhere", color: 2 }]);
});

it("revives an item that was deleted while its text is being typed", async () => {
  const { app, draft, getItems, getTexts } = await openDraft(["old"]);
  await app.items.deleteItem(getItems()[0]);
  draft.setText("still typing");
  await draft.save();
  expect(getTexts()).toEqual(["still typing"]);
});

it("splits once on a double tap, and undoes the split with its delimiter", async () => {
  const { app, draft, projectId, getTexts } = await openDraft();
  draft.setText("fog, dusk");
  const [undo] = await Promise.all([draft.splitItem("commas"), draft.splitItem("commas")]);
  expect(getTexts()).toEqual(["fog", "dusk"]);
  expect(await app.output.getOutput(projectId)).toBe("fog, dusk");
  await undo?.();
  expect(getTexts()).toEqual(["fog, dusk"]);
  expect(app.projectCatalog.getProject(projectId).delimiter).toBe("\\n");
});

it.each([
  { input: "傑作、少女", mode: "commas" },
  { input: "fog, sea\nBREAK\nfox", mode: "commas" },
  { input: "fog,\n\tsea", mode: "commas" },
  { input: "Hello,\n\nThanks", mode: "lines" },
] as const)("copies $input unchanged after a split by $mode", async ({ input, mode }) => {
  const { app, draft, projectId, getItems } = await openDraft();
  draft.setText(input);
  await draft.splitItem(mode);
  expect(getItems()).toHaveLength(2);
  expect(await app.output.getOutput(projectId)).toBe(input);
});

it("reports the progress of a long split, and rolls it back with its delimiter on abort", async () => {
  const text = "a,".repeat(2_000);
  const { app, draft, projectId, getTexts } = await openDraft([text]);
  const controller = new AbortController();
  const fractions: number[] = [];
  function onProgress(fraction: number) {
    fractions.push(fraction);
    if (fraction === 0.5) controller.abort();
  }
  const options = { signal: controller.signal, onProgress };
  await expect(draft.splitItem("commas", options)).rejects.toThrow();
  expect(fractions).toEqual([0, 0.25, 0.5]);
  expect(getTexts()).toEqual([text]);
  expect(app.projectCatalog.getProject(projectId).delimiter).toBe("\\n");
  draft.setText("edited");
  await draft.save();
  expect(getTexts()).toEqual(["edited"]);
});

it("keeps the delimiter of a project that has other items", async () => {
  const { app, draft, projectId } = await openDraft(["a,b", "c"]);
  await draft.splitItem("commas");
  expect(await app.output.getOutput(projectId)).toBe("a\nb\nc");
});
