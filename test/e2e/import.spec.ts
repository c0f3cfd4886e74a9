import { expect } from "@playwright/test";
import { chooseFile } from "./support/chooseFile";
import { test } from "./support/fixtures";
import {
  enterPasscode,
  hideProject,
  TEST_PASSCODE,
  triggerAutoLock,
  unlockProjects,
} from "./support/lockActions";

test("a CSV file is previewed and imported into a new project without its first row", async ({
  app,
}) => {
  await app.launch();
  await chooseFile(app, "Import a file", "Styles.csv", 'name;prompt\r\nmist;"a; b"\r\nfog;c');
  const previewRows = app.page.getByRole("listitem");
  await expect(previewRows).toHaveText(["name, prompt", "mist, a; b", "fog, c"]);
  await app.page.getByRole("switch", { name: "Skip first row" }).click();
  await expect(previewRows).toHaveText(["mist, a; b", "fog, c"]);
  await app.tap("Import 2 items");
  await expect(app.getHeading("Styles")).toBeVisible();
  await app.relaunch();
  await app.expectItems(["mist, a; b", "fog, c"]);
});

test("the destination and column survive a change of file and encoding, and Undo reverts the import", async ({
  app,
}) => {
  await app.launch();
  await app.seedProject("Styles", ["first"]);
  await chooseFile(app, "Import a file", "a.json", '[{"prompt":"%d a"},{"prompt":"b"}]');
  await app.getRadio("prompt").click();
  await expect(app.page.getByRole("switch", { name: "Fill in placeholders" })).not.toBeChecked();
  await app.tap(/^Import into/);
  await app.tap("Styles");
  await chooseFile(app, /^File/, "b.csv", Buffer.from("name;prompt\nx;caf\xe9", "latin1"));
  await app.tap("Choose encoding");
  await app.getRadio("Western").click();
  await expect(app.getButton(/^Separator/)).toContainText("Semicolon");
  await app.tap("Import 1 item");
  await app.expectItems(["first", "café"]);
  await app.tap("Undo");
  await app.expectItems(["first"]);
});

test("an auto-lock in the file picker asks for an unlock and keeps the hidden destination", async ({
  app,
}) => {
  await app.page.clock.install();
  await app.launch();
  await hideProject(app, await app.seedProject("Diary"));
  await unlockProjects(app);
  await app.openProject("Diary");
  const chooserPromise = app.page.waitForEvent("filechooser");
  await app.tap("Import from a file");
  const chooser = await chooserPromise;
  await triggerAutoLock(app);
  await chooser.setFiles({ name: "a.txt", mimeType: "", buffer: Buffer.from("private") });
  await enterPasscode(app, TEST_PASSCODE);
  await app.tap("Import 1 item");
  await expect(app.getHeading("Diary")).toBeVisible();
  await app.expectItems(["private"]);
});

test("a refusal names its cause, and a chosen encoding imports into the open project", async ({
  app,
}) => {
  await app.launchWithProject(["first"]);
  await app.tap("Project menu");
  await chooseFile(app, "Import into this project", "big.txt", "a".repeat(5 * 1024 * 1024 + 1));
  await expect(app.page.getByRole("alert")).toContainText("larger than 5 MB");
  await chooseFile(app, "Choose another file", "old.txt", Buffer.from("caf\xe9\x85", "latin1"));
  await expect(app.page.getByRole("alert")).toContainText("text encoding");
  await app.tap("Choose encoding");
  await app.getRadio("Cyrillic").click();
  await expect(app.page.getByRole("listitem")).toHaveText("cafй…");
  await app.tap(/^Encoding/);
  await app.getRadio("Western").click();
  await app.tap("Import 1 item");
  await app.expectItems(["first", "café…"]);
  await app.tap("Back");
  await expect(app.getProjectRow("Test")).toContainText("2 items");
});

test("at the project limit, import opens the Paywall and keeps the file for another destination", async ({
  app,
}) => {
  await app.launch();
  for (const title of ["One", "Two", "Three"]) await app.seedProject(title);
  await chooseFile(app, "Import a file", "tags.txt", "a\nb");
  await app.tap("Import 2 items");
  await expect(app.page).toHaveURL(/paywall/);
  await app.page.goBack();
  await app.tap(/^Import into/);
  await app.tap("Two");
  await app.tap("Import 2 items");
  await expect(app.getHeading("Two")).toBeVisible();
  await app.expectItems(["a", "b"]);
});

test("a failed import adds nothing and can be repeated", async ({ app, expectedConsoleErrors }) => {
  expectedConsoleErrors.push(/SQLITE_FULL/);
  await app.launchWithProject([]);
  await chooseFile(app, "Import from a file", "tags.txt", "a\nb");
  await app.setStorageFull(true);
  await app.tap("Import 2 items");
  await expect(app.getText(/free storage/)).toBeVisible();
  await app.setStorageFull(false);
  await app.tap("Import 2 items");
  await app.expectItems(["a", "b"]);
});

test("an import into a long project opens at the first imported item", async ({ app }) => {
  await app.launchWithProject(Array.from({ length: 200 }, (_, index) => `row ${index}`));
  await app.tap("Project menu");
  await chooseFile(app, "Import into this project", "tags.txt", `first${"\nmore".repeat(49)}`);
  await app.tap("Import 50 items");
  await expect(app.getCheckbox("first")).toBeInViewport();
});
