import { expect } from "@playwright/test";
import { test } from "./support/fixtures";

test("acceptance 04: a dragged order persists across a relaunch", async ({ app }) => {
  await app.launchWithProject(["A", "B", "C"]);
  await app.dragItem("C", "A");
  await app.expectItems(["C", "A", "B"]);
  await app.relaunch();
  await app.expectItems(["C", "A", "B"]);
});

test("dragging works after a tap on a handle and after a row grows", async ({ app }) => {
  await app.launchWithProject(["A", "B", "C", "D"]);
  await app.getButton("Reorder B").click({ delay: 150 });
  await app.getButton("Reorder B").click();
  await app.editItem("A", "A\nA\nA");
  await app.dragItem("B", "C");
  await app.expectItems(["A\nA\nA", "C", "B", "D"]);
});

test("the dragged row stays visible during a long auto-scroll", async ({ app }) => {
  await app.launchWithProject(Array.from({ length: 56 }, (_, index) => `row ${index}`));
  const handle = app.getButton("Reorder row 14");
  // Otherwise a touch browser scrolls the list and cancels the drag.
  await expect(handle).toHaveCSS("touch-action", "none");
  await handle.hover();
  await app.page.mouse.down();
  await app.page.waitForTimeout(200);
  await app.page.mouse.move(350, 700, { steps: 25 });
  await expect(app.getCheckbox("row 55")).toBeInViewport();
  await expect(app.getCheckbox("row 14")).toBeInViewport();
});

test("a link scrolls to row 4,000 of 5,000, where dragging and adding still work", async ({
  app,
}) => {
  const createText = (index: number) => `row ${index}${index % 7 === 0 ? " wide".repeat(12) : ""}`;
  const projectId = await app.launchWithProject(
    Array.from({ length: 5_000 }, (_, index) => createText(index)),
  );
  const itemId = await app.page.evaluate(
    (id) => joinery.services.itemCache.store.getState()[id]?.[4_000]?.id,
    projectId,
  );
  await app.launch(`/projects/${projectId}?itemId=${itemId}`);
  const markedRow = app.page.getByRole("group", { name: "Search result" });
  await expect(markedRow).toHaveText("row 4000");
  await expect(markedRow).toBeInViewport({ ratio: 1 });
  await app.dragItem("row 4003", "row 4001");
  await expect
    .poll(async () => (await app.readItemTexts()).join())
    .toContain("row 4000,row 4003,row 4001,row 4002");
  await app.addItems(["last row"]);
  await expect(app.getCheckbox("last row")).toBeInViewport();
});

test("the item menu duplicates, moves, recolors, copies and deletes with Undo", async ({ app }) => {
  await app.launchWithProject(["A", "B", "%L"]);
  await app.runItemAction("%L", "Move to top");
  await app.runItemAction("A", "Move to bottom");
  await app.expectItems(["%L", "B", "A"]);
  await app.runItemAction("%L", "Color");
  await app.getRadio("Green").click();
  await app.runItemAction("%L", "Copy");
  await app.expectClipboard("Green");
  await app.runItemAction("B", "Delete");
  await app.expectItems(["%L", "A"]);
  await app.tap("Undo");
  await app.runItemAction("B", "Duplicate");
  await app.expectItems(["%L", "B", "B", "A"]);
});

test("an item moves or is copied to another project", async ({ app }) => {
  await app.launchWithProject(["A", "B"]);
  await app.seedProject("Target", ["C"]);
  await app.runItemAction("A", "Move to project");
  await app.tap("Target");
  await app.runItemAction("B", "Copy to project");
  await app.tap("Target");
  await app.expectItems(["B"]);
  await app.tap("Back");
  await expect(app.getProjectRow("Test")).toContainText("1 item ·");
  await app.openProject("Target");
  await app.expectItems(["C", "A", "B"]);
});

test("the item menu shows the actions chosen in Settings, in their order", async ({ app }) => {
  await app.launch("/settings");
  await app.tap("Item menu");
  await app.getCheckbox("Duplicate").dblclick();
  await app.getCheckbox("Share").click();
  await app.tap("Copy: move up");
  await app.launchWithProject(["A"]);
  await app.openMenu(app.getButton("Edit A"));
  const labels = await app.page.getByRole("dialog").getByRole("button").allTextContents();
  expect(labels.slice(1, 4)).toEqual(["Copy", "Edit", "Duplicate"]);
  expect(labels).not.toContain("Share");
});
