import {
  createOpenProject,
  createTestDevice,
  grantPremium,
  launchTestApp,
} from "@joinery/test/support/createTestDevice";
import { failCommits } from "@joinery/test/support/failCommits";
import { DELETIONS, restoreNewestEntry } from "@joinery/test/support/recoveryLists";
import { describe, expect, it, vi } from "vitest";

/** Opens a draft in a fourth project, which only a plan keeps editable, and commits "half". */
async function startTyping(kind: "item" | "title" | "delimiter") {
  const device = createTestDevice();
  const app = await launchTestApp(device);
  grantPremium(app);
  for (const title of ["A", "B", "C"]) await app.projects.createProject(title);
  const { projectId, getItems } = await createOpenProject(app, ["old"]);
  const createDraft = () =>
    kind === "item"
      ? app.drafts.createItemDraft(getItems()[0])
      : app.drafts.createProjectDraft(app.projectCatalog.getProject(projectId), kind);
  const draft = createDraft();
  const closeDraft = draft.open();
  draft.setText("half");
  await draft.save();
  return {
    app,
    device,
    draft,
    projectId,
    getItems,
    createDraft,
    finishTyping: () => {
      draft.setText("half and rest");
      return closeDraft();
    },
    getStoredText: () =>
      kind === "item" ? getItems()[0].text : app.projectCatalog.getProject(projectId)[kind],
  };
}

async function readDraftTexts({ drafts }) {
  return (await drafts.readUnsavedDrafts()).map(({ store }) => store.getState().text);
}

describe.each(["item", "title", "delimiter"] as const)("a draft of kind %s", (kind) => {
  it("survives its sheet while storage is full, and is saved in the foreground", async () => {
    const { app, draft, finishTyping, createDraft, getStoredText } = await startTyping(kind);
    const restoreCommits = failCommits(app);
    app.settingsStorage.setItem = () => Promise.reject(new Error("ENOSPC"));
    await finishTyping();
    expect(await draft.save()).toBe(false);
    expect(await readDraftTexts(app)).toEqual(["half and rest"]);
    expect(createDraft()).toBe(draft);

    restoreCommits();
    app.setForeground(true);
    await expect.poll(() => readDraftTexts(app)).toEqual([]);
    expect(getStoredText()).toBe("half and rest");
  });

  it("survives an expired plan and a relaunch, and is saved after an upgrade", async () => {
    const { app, device, projectId, finishTyping } = await startTyping(kind);
    app.planPolicy.store.setState({ plan: "free" });
    await finishTyping();

    const relaunchedApp = await launchTestApp(device);
    await relaunchedApp.drafts.loadDrafts();
    const [draft] = await relaunchedApp.drafts.readUnsavedDrafts();
    expect(draft.store.getState()).toMatchObject({ text: "half and rest", needsPlan: true });
    grantPremium(relaunchedApp);
    await expect.poll(() => readDraftTexts(relaunchedApp)).toEqual([]);
    const storedText =
      kind === "item"
        ? await relaunchedApp.output.getOutput(projectId)
        : relaunchedApp.projectCatalog.getProject(projectId)[kind];
    expect(storedText).toBe("half and rest");
    expect([...device.settingsStorage.values.values()].join()).not.toContain("half");
  });

  it("outlives its project, and is saved when that is restored", async () => {
    const { app, projectId, finishTyping, getStoredText } = await startTyping(kind);
    await app.projects.deleteProject(projectId);
    await finishTyping();
    expect(await readDraftTexts(app)).toEqual(["half and rest"]);
    await restoreNewestEntry(app, DELETIONS);
    await expect.poll(() => readDraftTexts(app)).toEqual([]);
    expect(getStoredText()).toBe("half and rest");
  });

  it("overwrites a later change only when the user retries", async () => {
    const { app, draft, projectId, getItems, finishTyping, getStoredText } =
      await startTyping(kind);
    const restoreCommits = failCommits(app);
    await finishTyping();
    restoreCommits();
    if (kind === "item") await app.items.updateItem(getItems()[0], { text: "later" });
    else
      await app.projects[kind === "title" ? "renameProject" : "setDelimiter"](projectId, "later");
    await app.drafts.retryDrafts();
    expect(getStoredText()).toBe("later");
    expect(draft.store.getState().saveError).toMatch("has since been changed");
    expect(await draft.save()).toBe(true);
    expect(getStoredText()).toBe("half and rest");
  });

  it("offers Undo only for what was committed", async () => {
    const { app, draft, createDraft, getStoredText } = await startTyping(kind);
    await draft.createUndoAction()();
    expect(getStoredText()).toBe({ item: "old", title: "Test", delimiter: "\\n" }[kind]);
    failCommits(app);
    const failedDraft = createDraft();
    failedDraft.setText("unsaved");
    expect(await failedDraft.save()).toBe(false);
    expect(failedDraft.createUndoAction()).toBeNull();
  });
});

it.each([
  {
    name: "is hidden",
    input: ({ projects }, { projectId }) => projects.setHidden(projectId, true),
  },
  {
    name: "was hidden when it was deleted",
    input: ({ projects }, { projectId }) =>
      projects.setHidden(projectId, true).then(() => projects.deleteProject(projectId)),
  },
  {
    name: "moved the item to a hidden one",
    input: async ({ projects, items }, item) => {
      const targetId = await projects.createProject("Secret");
      await projects.setHidden(targetId, true);
      await items.moveItemToProject(item, targetId);
    },
  },
])("lists a draft only while unlocked when its project $name", async ({ input }) => {
  const { app, getItems, finishTyping } = await startTyping("item");
  app.lockStore.setState({ isUnlocked: true });
  await input(app, getItems()[0]);
  failCommits(app);
  await finishTyping();
  app.lockStore.setState({ isUnlocked: false });
  expect(await readDraftTexts(app)).toEqual([]);
  expect(app.drafts.getProjectIds()).toHaveLength(1);
  app.lockStore.setState({ isUnlocked: true });
  expect(await readDraftTexts(app)).toEqual(["half and rest"]);
});

it("discards one draft with Undo, and removes all from memory and storage", async () => {
  const { app, device, draft, finishTyping, getStoredText } = await startTyping("item");
  const restoreCommits = failCommits(app);
  await finishTyping();
  restoreCommits();
  const restoreDraft = draft.discard();
  expect(await readDraftTexts(app)).toEqual([]);
  restoreDraft();
  expect([...device.settingsStorage.values.values()].join()).toContain("half and rest");

  await app.drafts.removeAll();
  await draft.save();
  expect(app.drafts.getProjectIds()).toEqual([]);
  expect([...device.settingsStorage.values.values()].join()).not.toContain("half");
  expect(getStoredText()).toBe("half");
});

it("launches although the stored drafts are unreadable", async () => {
  const app = await launchTestApp();
  vi.spyOn(app.settingsStorage, "getItem").mockResolvedValue("{");
  await app.drafts.loadDrafts();
  expect(app.logEntries).toHaveLength(1);
});
