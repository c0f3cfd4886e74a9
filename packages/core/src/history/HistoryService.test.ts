import {
  createOpenProject,
  createTestDevice,
  grantPremium,
  launchTestApp,
} from "@joinery/test/support/createTestDevice";
import { describe, expect, it } from "vitest";
import { hasHiddenHistory } from "./historyQueries";

async function launchWithProject(texts = ["fox", "heron"]) {
  const device = createTestDevice();
  const app = await launchTestApp(device);
  grantPremium(app);
  const { projectId, getItems } = await createOpenProject(app, texts);
  const itemIds = getItems().map(({ id }) => id);
  return {
    ...app,
    device,
    projectId,
    itemIds,
    async addEntries(templates: string[], isAutomatic = false) {
      for (const template of templates)
        await app.history.addEntry({ projectId, itemIds, template, isAutomatic });
    },
    readExcerpts: async (id = projectId) =>
      (await app.history.readEntries(id)).map(({ excerpt }) => excerpt),
  };
}

it("records copies and shares with their items, across a relaunch", async () => {
  const { output, items, device, projectId, itemIds } = await launchWithProject();
  await output.sendOutput(projectId, "clipboard");
  await items.setItemsSelected(projectId, [itemIds[0]], false);
  await output.sendOutput(projectId, "shareSheet");
  await items.setItemsSelected(projectId, itemIds, false);
  const { history } = await launchTestApp(device);
  const entries = await history.readEntries(projectId);
  expect(entries).toMatchObject([
    { excerpt: "heron", itemCount: 1 },
    { excerpt: "fox heron", itemCount: 2 },
  ]);
  expect(await history.readOutput(entries[1])).toEqual({
    projectId,
    itemIds,
    template: "fox\nheron",
  });
});

it("keeps the last 50 distinct texts of each project", async () => {
  const app = await launchWithProject();
  const otherId = await app.projects.createProject("Other");
  await app.history.addEntry({ projectId: otherId, itemIds: [], template: "10" });
  await app.addEntries([...Array.from({ length: 52 }, (_, index) => String(index)), "10"]);
  const excerpts = await app.readExcerpts();
  expect([excerpts.length, new Set(excerpts).size]).toEqual([50, 50]);
  expect([excerpts[0], excerpts[1], excerpts[49]]).toEqual(["10", "51", "2"]);
  await app.history.clearHistory(app.projectId);
  expect(await app.readExcerpts()).toEqual([]);
  expect(await app.readExcerpts(otherId)).toEqual(["10"]);
});

it("tells apart long texts that differ only at the end", async () => {
  const app = await launchWithProject();
  await app.addEntries(["a", "b"].map((suffix) => "x".repeat(5_000) + suffix));
  expect(await app.readExcerpts()).toHaveLength(2);
});

it("shows where a variation differs from the adjacent entry", async () => {
  const app = await launchWithProject();
  const start = "red fox, snowy birch forest, ";
  await app.addEntries(["owl", `${start}moonlight, 4k`, `${start}moonrise, 4k`, "heron"]);
  const entries = await app.history.readEntries(app.projectId);
  expect(entries.map(({ variation }) => variation)).toEqual([
    undefined,
    "…moonrise, 4k",
    "…moonlight, 4k",
    undefined,
  ]);
});

describe("auto-copies in a row", () => {
  it("make one entry", async () => {
    const app = await launchWithProject();
    await app.addEntries(["a", "b"], true);
    await app.addEntries(["c"]);
    await app.addEntries(["d", "d", "e"], true);
    expect(await app.readExcerpts()).toEqual(["e", "c", "b"]);
  });

  it("do not remove a manual copy that they pass through", async () => {
    const app = await launchWithProject();
    await app.addEntries(["a"]);
    await app.addEntries(["b", "a", "c"], true);
    expect(await app.readExcerpts()).toEqual(["c", "a"]);
  });

  it("end when the user leaves the app", async () => {
    const app = await launchWithProject();
    await app.addEntries(["a", "b"], true);
    app.setForeground(false);
    app.setForeground(true);
    await app.addEntries(["c", "d"], true);
    expect(await app.readExcerpts()).toEqual(["d", "b"]);
  });
});

describe("an entry", () => {
  it("is deleted with its project", async () => {
    const app = await launchWithProject();
    await app.addEntries(["a"]);
    await app.projects.deleteProject(app.projectId);
    expect(await app.sqlDatabase.executeStatement("SELECT id FROM copy_history")).toEqual([]);
  });

  it("follows the lock of its project", async () => {
    const app = await launchWithProject();
    await app.addEntries(["a"]);
    const [entry] = await app.history.readEntries(app.projectId);
    await app.projects.setHidden(app.projectId, true);
    await expect(app.readExcerpts()).rejects.toThrow("no longer available");
    await expect(app.history.readOutput(entry)).rejects.toThrow("no longer available");
    expect(await app.database.runQuery(hasHiddenHistory)).toBe(true);
  });

  it("follows the lock of a project that now holds one of its items", async () => {
    const app = await launchWithProject();
    const { projectId, itemIds, history } = app;
    await app.addEntries(["fox heron"]);
    await history.addEntry({ projectId, itemIds: [itemIds[0]], template: "fox" });
    const secretId = await app.projects.createProject("Secret");
    await app.items.moveItemsToProject(projectId, [itemIds[1]], secretId);
    const [, entry] = await history.readEntries(projectId);
    expect(await app.database.runQuery(hasHiddenHistory)).toBe(false);

    await app.projects.setHidden(secretId, true);
    expect(await app.readExcerpts()).toEqual(["fox"]);
    await expect(history.readOutput(entry)).rejects.toThrow("no longer in the history");
    expect(await app.database.runQuery(hasHiddenHistory)).toBe(true);
    await history.clearHistory(projectId);
    app.lockStore.setState({ isUnlocked: true });
    expect(await app.readExcerpts()).toEqual(["fox heron"]);
  });
});
