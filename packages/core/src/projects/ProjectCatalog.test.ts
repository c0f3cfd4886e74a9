import { randomUUID } from "node:crypto";
import {
  createOpenProject,
  grantPremium,
  launchTestApp,
  type TestApp,
} from "@joinery/test/support/createTestDevice";
import { beforeEach, describe, expect, it, vi } from "vitest";

const PROJECT_LIMIT_ERROR = { reason: "projectLimit" };

/** Creates projects titled "1" to `projectCount`, oldest first, and then lets the plan expire. */
async function launchAfterExpiry(projectCount: number, { isFirstHidden = false } = {}) {
  const app = await launchTestApp();
  grantPremium(app);
  const openProjects = [];
  while (openProjects.length < projectCount) {
    vi.advanceTimersByTime(1_000);
    openProjects.push(await createOpenProject(app, ["A", "B"], `${openProjects.length + 1}`));
  }
  const projectIds = openProjects.map(({ projectId }) => projectId);
  await app.projects.setHidden(projectIds[0], isFirstHidden);
  app.planPolicy.store.setState({ plan: "free" });
  return { ...app, projectIds, newestItem: openProjects.at(-1).getItems()[1] };
}

function getReadOnlyTitles({ projectCatalog }: TestApp) {
  const { entries } = projectCatalog.store.getState();
  return entries.flatMap(({ project, isReadOnly }) => (isReadOnly ? [project.title] : [])).sort();
}

beforeEach(() => {
  vi.useFakeTimers();
  return () => vi.useRealTimers();
});

describe("project limit", () => {
  it("refuses a fourth project, new or duplicated, and counts hidden projects", async () => {
    const { projects, projectIds } = await launchAfterExpiry(3, { isFirstHidden: true });
    await expect(projects.createProject("4")).rejects.toMatchObject(PROJECT_LIMIT_ERROR);
    await expect(projects.duplicateProject(projectIds[1])).rejects.toMatchObject(
      PROJECT_LIMIT_ERROR,
    );
  });

  it("creates only one of two concurrent third projects", async () => {
    const { projects } = await launchAfterExpiry(2);
    const results = await Promise.allSettled(
      ["3", "4"].map((title) => projects.createProject(title)),
    );
    expect(results).toMatchObject([{ status: "fulfilled" }, { reason: PROJECT_LIMIT_ERROR }]);
  });

  it("counts the projects that the same transaction inserted", async () => {
    const { projects, database, projectCatalog } = await launchAfterExpiry(2);
    const insertion = database.runTransaction(async (transaction) => {
      for (const title of ["3", "4"]) await projects.insertProject(transaction, title);
    });
    await expect(insertion).rejects.toMatchObject(PROJECT_LIMIT_ERROR);
    expect(projectCatalog.store.getState().entries).toHaveLength(2);
  });

  it("keeps a project that arrives by sync, and ranks it by createdAt", async () => {
    const app = await launchAfterExpiry(3);
    const remoteProject = {
      ...app.projectCatalog.getProject(app.projectIds[0]),
      id: randomUUID(),
      createdAt: "2001-01-01T00:00:00.000Z",
    };
    await app.database.runTransaction((transaction) =>
      app.records.upsertRecords(transaction, [remoteProject], "remote"),
    );
    expect(app.projectCatalog.store.getState().entries).toHaveLength(4);
    expect(getReadOnlyTitles(app)).toEqual(["3"]);
  });
});

describe("expiry with five projects", () => {
  it("leaves the three oldest editable until a renewal", async () => {
    const app = await launchAfterExpiry(5);
    await app.projects.renameProject(app.projectIds[2], "Renamed");
    expect(getReadOnlyTitles(app)).toEqual(["4", "5"]);
    grantPremium(app);
    expect(getReadOnlyTitles(app)).toEqual([]);
  });

  it.each(
    Object.entries({
      renameProject: ({ projects }, item) => projects.renameProject(item.projectId, "X"),
      setDelimiter: ({ projects }, item) => projects.setDelimiter(item.projectId, ","),
      addItems: ({ items }, item) => items.addItems(item.projectId, ["X"]),
      updateItem: ({ items }, item) => items.updateItem(item, { text: "X" }),
      setItemsSelected: ({ items }, item) =>
        items.setItemsSelected(item.projectId, [item.id], false),
      moveItem: ({ items }, item) => items.moveItem(item, null),
      duplicateItem: ({ items }, item) => items.duplicateItem(item),
      deleteItem: ({ items }, item) => items.deleteItem(item),
      moveItemToProject: ({ items, projectIds }, item) =>
        items.moveItemToProject(item, projectIds[0]),
    }),
  )("refuses %s in a read-only project", async (_name, editProject) => {
    const app = await launchAfterExpiry(5);
    await expect(editProject(app, app.newestItem)).rejects.toMatchObject({
      reason: "readOnlyProject",
    });
    expect(await app.output.getOutput(app.projectIds[4])).toBe("A\nB");
  });

  it("lets a read-only project be copied and deleted", async () => {
    const app = await launchAfterExpiry(5);
    await app.output.sendOutput(app.projectIds[4], "clipboard");
    await app.projects.deleteProject(app.projectIds[4]);
    expect(app.copiedTexts).toEqual(["A\nB"]);
    expect(getReadOnlyTitles(app)).toEqual(["4"]);
  });

  it("makes the next oldest project editable when an editable one is deleted", async () => {
    const app = await launchAfterExpiry(5);
    await app.projects.deleteProject(app.projectIds[0]);
    expect(getReadOnlyTitles(app)).toEqual(["5"]);
  });
});
