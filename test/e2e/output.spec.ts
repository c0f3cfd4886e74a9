import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import { grantPremium } from "./support/grantPremium";

test("acceptance 02: copies the selected items joined by the delimiter", async ({ app }) => {
  await app.launchWithProject(["A", "B", "C"]);
  await app.getCheckbox("B").click();
  await app.tap("Join: Newline");
  await expect(app.page.getByRole("radio")).toHaveCount(9);
  await app.getRadio("Comma A,B,C").click();
  await app.tap("Copy output");
  await app.expectClipboard("A,C");
  await expect(app.getOutputBar()).toContainText(/2 of 3 selected.*3 chars/);
});

test("acceptance 03: the preview resolves the item number and the current time", async ({
  app,
}) => {
  await app.page.clock.setSystemTime("2027-03-04T15:06:00Z");
  await app.launchWithProject(["First", { text: "Unselected", selected: false }, "Step %d at %T"]);
  await app.tap("Preview");
  await expect(app.getHeading("Preview")).toBeVisible();
  await expect(app.getText("Step 2 at Mar 4, 2027, 3:06 PM")).toBeVisible();
});

test("an empty selection leaves the clipboard untouched", async ({ app }) => {
  await app.launchWithProject(["A", "B"]);
  await app.page.evaluate(() => navigator.clipboard.writeText("previous"));
  // Clear commits, and offers its Undo, only after Copy has failed.
  await app.page.evaluate(() => {
    globalThis.databaseRelease = Promise.withResolvers();
    void joinery.services.database.runQuery(() => globalThis.databaseRelease.promise);
  });
  await app.tap("Clear selection");
  await app.tap("Copy output");
  await app.page.evaluate(() => {
    globalThis.databaseRelease.resolve();
    return joinery.services.database.runQuery(async () => undefined);
  });
  await expect(app.page.getByRole("alert")).toHaveText("Select at least one item");
  await app.expectClipboard("previous");
  await app.tap("Select all");
  await app.tap("Copy output");
  await app.expectClipboard("A\nB");
});

test("a custom delimiter unescapes newline and tab", async ({ app }) => {
  await app.launchWithProject(["A", "B"]);
  await app.tap("Join: Newline");
  await app.getRadio("Custom").click();
  await app.getField("Text between items").fill("\\n--\\t");
  await app.tap("Done");
  await app.tap("Copy output");
  await app.expectClipboard("A\n--\tB");
});

test("copy uses the random values on display, then replaces them", async ({ app }) => {
  await app.launchWithProject(["id=%U"]);
  const displayedOutput = app.getOutputBar().getByText(/^id=/);
  const expectedText = await displayedOutput.innerText();
  await app.tap("Copy output");
  await app.expectClipboard(expectedText);
  await expect(displayedOutput).not.toHaveText(expectedText);
});

test("share passes the output to the share sheet", async ({ app }) => {
  await app.launchWithProject(["A", "B"], { delimiter: "|" });
  await app.tap("Share");
  await expect(app.page.getByRole("dialog", { name: "Share" })).toContainText("A|B");
});

test("emoji, CJK and right-to-left text are stored and copied exactly", async ({ app }) => {
  const texts = ["👩‍👩‍👧 e\u0301 🇯🇵", "窓辺で眠る黒猫", "مرحبا بالعالم", '--seed "42"'];
  await app.launchWithProject([]);
  await app.addItems(texts);
  await app.relaunch();
  await app.tap("Copy output");
  await app.expectClipboard(texts.join("\n"));
});

test("the color filter changes the view and not the output", async ({ app }) => {
  await app.launchWithProject([
    { text: "A", color: 1, selected: false },
    { text: "B", color: 5 },
    { text: "C", selected: false },
  ]);
  await grantPremium(app);
  await app.tap("Color filter");
  await app.getCheckbox("Red").click();
  await app.tap("Done");
  await app.expectItems(["A"]);
  await expect(app.getOutputBar()).toContainText("1 hidden by the filter");
  await app.tap("Select all");
  await app.tap("Copy output");
  await app.expectClipboard("A\nB");
  await app.tap("Clear selection");
  await expect(app.getOutputBar()).toContainText("0 of 3 selected");
});
