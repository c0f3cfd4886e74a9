import { expect } from "@playwright/test";
import { test } from "./support/fixtures";

test("typed text is stored without closing the editor", async ({ app }) => {
  await app.launchWithProject([]);
  await app.tap("Add item");
  await app.getField("Item text").pressSequentially("amber lantern");
  await app.page.goBack();
  await expect(app.getProjectRow("Test")).toContainText("amber lantern");
  await app.relaunch();
  await app.openProject("Test");
  await app.expectItems(["amber lantern"]);
});

test("a new item left empty is discarded", async ({ app }) => {
  await app.launchWithProject(["A"]);
  await app.tap("Add item");
  await app.getField("Item text").fill("temporary");
  await app.getField("Item text").fill("");
  await app.tap("Done");
  await app.expectItems(["A"]);
});

test("closing a changed editor offers Undo", async ({ app }) => {
  await app.launchWithProject(["original"]);
  await app.editItem("original", "changed");
  await app.expectItems(["changed"]);
  await app.tap("Undo");
  await app.expectItems(["original"]);
});

test("reopening the editor withdraws the Undo of the earlier edit", async ({ app }) => {
  await app.launchWithProject(["first"]);
  await app.editItem("first", "second");
  await expect(app.getButton("Undo")).toBeVisible();
  await app.tap("Edit second");
  await app.getField("Item text").fill("third");
  expect(await app.getButton("Undo").count()).toBe(0);
});

test("a placeholder chip inserts at the cursor and the result is shown", async ({ app }) => {
  await app.launchWithProject(["A", "Step done"]);
  await app.tap("Edit Step done");
  await expect(app.page.getByRole("button", { name: /^Insert %/ })).toHaveCount(14);
  for (const _character of "done") await app.getField("Item text").press("ArrowLeft");
  await app.tap("Insert %d Item number");
  await app.page.keyboard.type(" ");
  await expect(app.getField("Item text")).toHaveValue("Step %{d} done");
  await expect(app.getText("Result: Step 2 done")).toBeVisible();
});

test("autosave does not interrupt IME composition", async ({ app, context }) => {
  await app.launchWithProject([]);
  await app.tap("Add item");
  await expect(app.getField("Item text")).toBeFocused();
  const session = await context.newCDPSession(app.page);
  for (const text of ["ね", "ねこ"]) {
    await session.send("Input.imeSetComposition", {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
    await app.page.evaluate(() => joinery.services.database.runQuery(async () => undefined));
  }
  await session.send("Input.insertText", { text: "猫" });
  await app.tap("Done");
  await app.expectItems(["猫"]);
});

test("a pasted 60-tag prompt splits into items that join back to the same text", async ({
  app,
}) => {
  const tags = ["(red, blue:1.2)", ...Array.from({ length: 59 }, (_, index) => `tag ${index}`)];
  await app.launchWithProject([]);
  await app.tap("Add item");
  await app.getField("Item text").fill(tags.join(", "));
  await app.tap("Split by commas (60)");
  await app.tap("Copy output");
  await app.expectClipboard(tags.join(", "));
  await app.getCheckbox("tag 0").click();
  await app.tap("Copy output");
  await app.expectClipboard(tags.filter((tag) => tag !== "tag 0").join(", "));
});

test("text over the length limit is refused and the existing text is kept", async ({ app }) => {
  await app.launchWithProject(["existing"]);
  await app.tap("Edit existing");
  await app.getField("Item text").fill("x".repeat(100_001));
  await expect(app.page.getByRole("alert")).toContainText("up to 100,000 characters");
  await expect(app.getField("Item text")).toHaveValue("existing");
});

test("a failed write is reported, keeps typed text and reverts a checkbox", async ({
  app,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/SQLITE_FULL/);
  await app.launchWithProject(["A"]);
  await app.setStorageFull(true);
  await app.getCheckbox("A").click();
  await expect(app.page.getByRole("alert")).toContainText("Couldn't save");
  await expect(app.getCheckbox("A")).toBeChecked();
  await app.tap("Edit A");
  await app.getField("Item text").fill("unsaved");
  await expect(app.page.getByRole("dialog").getByRole("alert")).toContainText("Couldn't save");
  await app.tap("Done");
  await expect(app.getField("Item text")).toHaveValue("unsaved");
  await app.setStorageFull(false);
  await app.tap("Done");
  await app.expectItems(["unsaved"]);
  await app.relaunch();
  await app.expectItems(["unsaved"]);
  await app.setStorageFull(true);
  await app.tap("Add item");
  await app.getField("Item text").fill("new");
  await app.tap("Add another");
  await expect(app.getField("Item text")).toHaveValue("new");
});
