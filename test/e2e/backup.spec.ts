import { readFileSync } from "node:fs";
import { BACKUP_ENTITY_TYPES } from "@joinery/core/backup/backupFormat";
import { expect } from "@playwright/test";
import type { AppDriver } from "./support/AppDriver";
import { chooseFile } from "./support/chooseFile";
import { test } from "./support/fixtures";
import { enterPasscode, hideProject, TEST_PASSCODE } from "./support/lockActions";
import { seedImages } from "./support/photos";

function readContent({ page }: AppDriver) {
  return page.evaluate(async (entityTypes) => {
    const { database, records, fileStorage } = joinery.services;
    const groups = await Promise.all(
      entityTypes.map((entityType) =>
        database.runQuery((connection) =>
          records.findRecords(connection, entityType, "TRUE ORDER BY id"),
        ),
      ),
    );
    const files: Record<string, string | undefined> = {};
    for (const { objectKey } of await fileStorage.listFiles())
      files[objectKey] = (await fileStorage.readFile(objectKey))?.join();
    return { groups, files };
  }, BACKUP_ENTITY_TYPES);
}

test("workflow backup", async ({ app, secondApp }) => {
  const texts = ["Hello %{Name},", "黒猫 🌙", "unticked"];
  await app.launch("/settings");
  const items = texts.map((text, color) => ({ text, color, selected: color < 2 }));
  const projectId = await app.seedProject("Replies", items, ", ");
  await seedImages(app, projectId, 2);
  await hideProject(app, await app.seedProject("Diary", ["private"]));
  await app.page.evaluate(async (id) => {
    const { dictionary, itemCache, selections } = joinery.services;
    await dictionary.saveEntry({ term: "GPU", reading: "graphics card", caseSensitive: false });
    const itemIds = await itemCache.runWithItems(id, (rows) => rows.map((item) => item.id));
    await selections.saveSelection(id, "Winter", itemIds);
  }, projectId);

  await app.tap("Back up");
  await expect(app.getText("Hidden projects are not included.")).toBeVisible();
  await app.page.getByRole("dialog").getByRole("button", { name: "Unlock" }).click();
  await enterPasscode(app, TEST_PASSCODE);
  await expect(app.getText("Hidden projects are included.")).toBeVisible();
  const downloadPromise = app.page.waitForEvent("download");
  await app.tap("Share zip file");
  const download = await downloadPromise;
  const bytes = readFileSync(await download.path());

  await secondApp.launch();
  await chooseFile(secondApp, "Import a file", "cut.zip", bytes.subarray(0, -100));
  await expect(secondApp.page.getByRole("alert")).toContainText("damaged");
  await chooseFile(secondApp, "Choose another file", download.suggestedFilename(), bytes);
  await expect(secondApp.getText("1 hidden project")).toBeVisible();
  await expect(secondApp.getText("Diary")).toBeHidden();
  await secondApp.tap("Restore backup");
  await secondApp.openProject("Replies");
  await secondApp.relaunch();
  await secondApp.expectItems(texts);

  const content = await readContent(secondApp);
  expect(content.groups.map(({ length }) => length)).toEqual([2, 4, 2, 1, 1]);
  expect(Object.keys(content.files)).toHaveLength(2);
  expect(content).toEqual(await readContent(app));
});
