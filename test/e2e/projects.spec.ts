import { expect } from "@playwright/test";
import { TABLET_VIEWPORT } from "./support/browserOptions";
import { test } from "./support/fixtures";

test("acceptance 01: a new project lists its items in the order they were added", async ({
  app,
}) => {
  await app.launch();
  await expect(app.getHeading("Create your first project")).toBeVisible();
  await app.createProject("Test");
  await app.addItems(["First", "Second", "Third"]);
  await app.expectItems(["First", "Second", "Third"]);
  await app.tap("Back");
  await expect(app.getProjectRow("Test")).toContainText("3 items · just now");
});

test("renames, duplicates and deletes a project", async ({ app }) => {
  await app.launchWithProject(["A", "B"]);
  await app.tap("Project menu");
  await app.tap("Rename");
  await app.getField("Title").fill("Harbor");
  await app.tap("Done");
  await expect(app.getHeading("Harbor")).toBeVisible();
  await expect(app.getButton("Undo")).toBeVisible();
  await app.tap("Project menu");
  await expect(app.page.getByRole("dialog")).toBeVisible();
  expect(await app.getButton("Undo").count()).toBe(0);
  await app.tap("Duplicate");
  await expect(app.getHeading("Harbor copy")).toBeVisible();
  await app.expectItems(["A", "B"]);
  await app.tap("Project menu");
  await app.tap("Delete");
  await app.tap("Delete project");
  await expect(app.page.getByRole("link")).toHaveCount(1);
  await app.relaunch();
  await expect(app.page.getByRole("link")).toHaveText([/^HarborA · B2 items/]);
});

test("a link to a missing project shows a not-found screen", async ({ app }) => {
  await app.launch("/projects/00000000-0000-4000-8000-000000000000");
  await expect(app.getHeading("Project not found")).toBeVisible();
  await app.tap("Go to projects");
  await expect(app.getHeading("Create your first project")).toBeVisible();
});

test("a tablet shows the list and output beside the items, and a phone in landscape does not", async ({
  app,
}) => {
  await app.page.setViewportSize(TABLET_VIEWPORT);
  await app.launchWithProject(["A"], { title: "First" });
  await app.seedProject("Second", ["B"]);
  await app.openProject("Second");
  await app.addItems(["C"]);
  await app.expectItems(["B", "C"]);
  await expect(app.getProjectRow("Second")).toContainText("2 items");
  expect((await app.getOutputBar().boundingBox())?.height).toBe(TABLET_VIEWPORT.height);
  await app.addItems(["D", "E"]);
  await app.page.setViewportSize({ width: 844, height: 390 });
  await expect(app.getProjectRow("Second")).toBeHidden();
  for (const text of "BCDE") await expect(app.getCheckbox(text)).toBeInViewport({ ratio: 0.9 });
});

test("a toast stays clear of the output bar and out of the Paywall", async ({ app }) => {
  await app.launchWithProject(["A"]);
  await app.tap("Clear selection");
  const toastBottom = await app.page
    .getByRole("status")
    .evaluate((element) => element.getBoundingClientRect().bottom);
  expect((await app.getOutputBar().boundingBox())?.y).toBeGreaterThan(toastBottom);
  await app.tap("Color filter");
  await expect(app.getHeading("Joinery Premium")).toBeVisible();
  expect(await app.getButton("Undo").count()).toBe(0);
});

test("the theme follows the system until the user chooses one", async ({ app }) => {
  await app.page.emulateMedia({ colorScheme: "dark" });
  await app.launch("/settings");
  await expect(app.getHeading("Settings")).toHaveCSS("color", "rgb(238, 238, 236)");
  await app.tap(/^Theme/);
  await app.getRadio("Light").click();
  await app.relaunch();
  await expect(app.getHeading("Settings")).toHaveCSS("color", "rgb(33, 32, 28)");
});

test("a second tab says that the app is already open", async ({ app, context, createDriver }) => {
  await app.launch();
  const secondTab = await createDriver(await context.newPage());
  await secondTab.page.goto("/");
  await expect(secondTab.getText("Joinery is open in another tab")).toBeVisible();
  await app.page.close();
  await secondTab.tap("Try again");
  await expect(secondTab.getHeading("Projects")).toBeVisible();
});
