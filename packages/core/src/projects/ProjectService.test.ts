import {
  createOpenProject,
  createTestDevice,
  launchTestApp,
  type TestApp,
} from "@joinery/test/support/createTestDevice";
import { expect, it } from "vitest";

const listTitles = (app: TestApp) =>
  app.projectCatalog.store.getState().entries.map(({ project }) => project.title);

it.each([
  { input: "  Replies ", expected: "Replies" },
  { input: " ", expected: "Untitled project" },
])("stores the title $input as $expected", async ({ input, expected }) => {
  const app = await launchTestApp();
  await app.projects.createProject(input);
  expect(listTitles(app)).toEqual([expected]);
});

it("sorts projects by their last item edit, also after a relaunch", async () => {
  const device = createTestDevice();
  let timeMs = Date.UTC(2027, 0, 1);
  device.clock.getTimeMs = () => ++timeMs;
  const app = await launchTestApp(device);
  const older = await createOpenProject(app, ["A"], "Older");
  await createOpenProject(app, ["B"], "Newer");
  expect(listTitles(app)).toEqual(["Newer", "Older"]);

  await app.items.updateItem(older.getItems()[0], { text: "edited" });

  expect(listTitles(app)).toEqual(["Older", "Newer"]);
  expect(listTitles(await launchTestApp(device))).toEqual(["Older", "Newer"]);
});

it("duplicates a project into one that is independent of the original", async () => {
  const app = await launchTestApp();
  const { projectId, getItems } = await createOpenProject(app, ["%P", "B", "C"]);
  await app.projects.setDelimiter(projectId, "|");
  await app.items.setItemsSelected(projectId, [getItems()[1].id], false);

  const copyId = await app.projects.duplicateProject(projectId);
  await app.projects.deleteProject(projectId);

  expect(await app.output.getOutput(copyId)).toBe("Test copy|C");
  expect(await app.projects.readSummary(copyId)).toMatchObject({ itemCount: 3 });
});

it("deletes a project as queued tombstones that hold no text", async () => {
  const app = await launchTestApp();
  const { projectId } = await createOpenProject(app, ["A", "B"]);
  await app.sqlDatabase.executeStatement("DELETE FROM sync_queue");

  await app.projects.deleteProject(projectId);

  expect(
    await app.sqlDatabase.executeStatement(
      "SELECT deleted, title FROM projects UNION ALL SELECT deleted, text FROM items",
    ),
  ).toEqual(Array(3).fill([1, ""]));
  expect(await app.sqlDatabase.executeStatement("SELECT count(*) FROM sync_queue")).toEqual([[3]]);
});

it("rejects a rename that commits after the project's deletion", async () => {
  const { projects } = await launchTestApp();
  const projectId = await projects.createProject("Old");
  void projects.deleteProject(projectId);
  await expect(projects.renameProject(projectId, "New")).rejects.toThrow("no longer available");
});
