import { readFileSync } from "node:fs";
import { SearchService } from "@joinery/core/search/SearchService";
import { expect, it } from "vitest";
import migrations from "../../packages/core/src/database/migrations/bundle.json";
import { createTestDevice } from "../support/createTestDevice";
import { CONFLICTS, DELETIONS, readEntryTexts, restoreNewestEntry } from "../support/recoveryLists";
import { ACCOUNT_ID, createSyncFixture, readItemTexts, syncInOrder } from "./createSyncFixture";
import { readAllRecords, readItems } from "./launchSyncApp";

const ITEM_TEXTS = ["light\u00adhouse", "moved secret", "queued edit", "second draft", "ネコ"];

function readFixtureLines(fileName: string) {
  const text = readFileSync(new URL(`fixtures/${fileName}`, import.meta.url), "utf8");
  return text.split("\n").filter((line) => line !== "" && !line.startsWith("--"));
}

/** Opens a database and an account that the app of schema version 1 wrote. */
async function launchUpgradedApp() {
  const fixture = createSyncFixture();
  const changes = readFixtureLines("version1Server.jsonl").map((line) => JSON.parse(line));
  await fixture.backend.handleSync(ACCOUNT_ID, { since: null, changes });
  const device = createTestDevice();
  for (const statement of [...migrations[0], ...readFixtureLines("version1Device.sql")])
    await device.sqlDatabase.executeStatement(statement);
  const [[objectKey]] = await device.sqlDatabase.executeStatement(
    "SELECT object_key FROM project_images",
  );
  await device.fileStorage.writeFile(String(objectKey), Uint8Array.of(1));
  return { ...fixture, app: await fixture.launchSignedInApp(device) };
}

it("keeps the records with the age of their text", async () => {
  const { app } = await launchUpgradedApp();
  expect(await readItemTexts(app)).toEqual(ITEM_TEXTS);
  expect(await readAllRecords(app)).toContainEqual(
    expect.objectContaining({
      text: "second draft",
      color: 3,
      textUpdatedAt: "2029-12-31T00:00:06.000Z",
    }),
  );
});

it("sends the queued changes", async () => {
  const { app, launchSignedInApp, readServerTexts } = await launchUpgradedApp();
  const newApp = await launchSignedInApp();
  await syncInOrder(app, newApp);
  expect(await readServerTexts()).toEqual(ITEM_TEXTS);
  expect(await readAllRecords(newApp)).toEqual(await readAllRecords(app));
  expect(await newApp.fileStorage.listFiles()).toHaveLength(1);
  expect(await readEntryTexts(app, DELETIONS)).toEqual(["Weekly status"]);
});

it("lists the replaced texts as viewed, and the hidden ones only while unlocked", async () => {
  const { app } = await launchUpgradedApp();
  expect(await readEntryTexts(app, CONFLICTS)).toEqual(["next", "done", "first draft"]);
  expect(await app.recovery.countUnviewedConflicts()).toBe(0);
  app.lockStore.setState({ isUnlocked: true });
  expect(await readEntryTexts(app, CONFLICTS)).toEqual([
    "dear diary",
    "next",
    "done",
    "moved secret",
    "first draft",
  ]);
});

it("restores a replaced text and a project that sync deleted", async () => {
  const { app } = await launchUpgradedApp();
  const projectId = String((await restoreNewestEntry(app, CONFLICTS)).projectId);
  expect(app.projectCatalog.getProject(projectId)).toMatchObject({
    title: "Weekly status",
    delimiter: " | ",
  });
  expect(await readItems(app, projectId)).toMatchObject([{ text: "done" }, { text: "next" }]);
  await restoreNewestEntry(app, CONFLICTS);
  expect(await readItemTexts(app)).toEqual(["done", "next", "first draft", ...ITEM_TEXTS].sort());
});

it.each([
  { input: "ねこ", expected: "ネコ" },
  { input: "lighthouse", expected: "light\u00adhouse" },
])("finds $input in text that the earlier folding left unchanged", async ({ input, expected }) => {
  const { app } = await launchUpgradedApp();
  expect((await new SearchService(app).findMatches(input)).items).toMatchObject([
    { text: expected },
  ]);
});
