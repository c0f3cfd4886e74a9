import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import { grantPremium } from "./support/grantPremium";
import { selectDevOption } from "./support/selectDevOption";

test("acceptance 05: a fourth project opens the Paywall, and a purchase continues with it", async ({
  app,
}) => {
  await app.launch();
  for (const title of ["One", "Two", "Three"]) await app.seedProject(title);
  await app.tap("New project");
  await expect(app.getHeading("Joinery Premium")).toBeVisible();
  await expect(
    app.getText("The free plan holds 3 projects. Hidden projects count too."),
  ).toBeVisible();
  await expect(app.getRadio("Annual $19.99 a year, save 44%")).toBeChecked();
  await app.getRadio(/^Monthly/).click();
  await expect(app.getText("renews every month until you cancel")).toBeVisible();
  await app.tap("Subscribe for $2.99 a month");
  await app.getField("Title").fill("Four");
  await app.tap("Create project");
  await expect(app.getHeading("Four")).toBeVisible();
});

test("acceptance 06: the eleventh copy opens the Paywall, and copy works the next day", async ({
  app,
}) => {
  await app.page.clock.install({ time: "2027-03-01T23:00:00Z" });
  await app.launchWithProject(["A", "B"]);
  for (let index = 0; index < 6; index += 1) await app.tap("Copy output");
  await expect(app.getOutputBar()).not.toContainText("free cop");
  for (const expected of ["3 free copies", "2 free copies", "1 free copy", "No free copies"]) {
    await app.tap("Copy output");
    await expect(app.getOutputBar()).toContainText(`${expected} left`);
  }
  await app.page.getByRole("checkbox").first().click();
  // Two taps in one frame open one Paywall.
  await app.getButton("Copy output").evaluate((button: HTMLElement) => {
    button.click();
    button.click();
  });
  await expect(app.getText("You have used today's 10 free copies and shares.")).toBeVisible();
  await app.expectClipboard("A\nB");
  await app.tap("Back");
  await app.page.clock.fastForward("01:00:00");
  await expect(app.getOutputBar()).not.toContainText("free cop");
  await app.tap("Copy output");
  await app.expectClipboard("B");
});

test("the Paywall explains each outcome that grants no plan", async ({ app }) => {
  const purchaseBar = app.page.getByRole("region", { name: "Purchase" });
  await app.launch();
  await selectDevOption(app, "Store unreachable");
  await app.tap("Get Premium");
  await expect(purchaseBar).toContainText("Couldn't reach the store");
  await app.tap("Privacy");
  await expect(app.getText("What the server keeps")).toBeVisible();
  await app.tap("Back");
  await selectDevOption(app, "Fails");
  await app.tap("Try again");
  await app.tap(/^Subscribe/);
  await expect(purchaseBar).toContainText("The purchase didn't go through");
  await app.tap("Restore purchases");
  await expect(purchaseBar).toContainText("No subscription was found");
  await selectDevOption(app, "Is canceled");
  await app.tap(/^Subscribe/);
  await expect(purchaseBar).toHaveText("Subscribe for $19.99 a year");
  await selectDevOption(app, "Stays pending");
  await app.tap(/^Subscribe/);
  await expect(purchaseBar).toContainText("waiting for approval or payment");

  // The store approves the pending purchase.
  await app.tap("Dev panel");
  await app.getRadio("Annual").click();
  await expect(app.getHeading("Projects")).toBeVisible();
  await expect(app.getButton("Get Premium")).toBeHidden();
});

test("after expiry with five projects, the two newest are read-only", async ({ app }) => {
  await app.page.clock.install();
  await app.launch();
  await grantPremium(app);
  for (const title of ["One", "Two", "Three", "Four", "Five"])
    await app.seedProject(title, [{ text: "A", color: 1 }, "B"]);
  await app.openProject("Five");
  await app.tap("Color filter");
  await app.getCheckbox("Red").click();
  await app.tap("Done");
  await app.expectItems(["A"]);

  await app.page.clock.setSystemTime(Date.now() + 366 * 24 * 3_600_000);
  await app.page.clock.fastForward("01:00");
  await expect(app.getText("This project is read-only.")).toBeVisible();
  await app.expectItems(["A", "B"]);
  await app.tap("Copy output");
  await app.expectClipboard("A\nB");
  await app.tap("Edit A");
  await expect(app.page.getByRole("dialog", { name: "Item" })).toContainText("read-only");
  await expect(app.getField("Item text")).toBeHidden();
  await app.tap("Done");
  for (const buttonName of ["Add item", "Color filter"]) {
    await app.tap(buttonName);
    await expect(app.getHeading("Joinery Premium")).toBeVisible();
    await app.tap("Back");
  }
  await expect(app.getHeading("Five")).toBeVisible();
  await app.tap("Back");
  await expect(app.page.getByRole("link", { name: "Read-only" })).toHaveText([/^Five/, /^Four/]);

  // The drag that opened the Paywall does not resume after the purchase.
  await app.openProject("Five");
  await app.getButton("Reorder A").click({ delay: 200 });
  await app.tap(/^Subscribe/);
  await expect(app.getText("Premium is on")).toBeVisible();
  await app.getCheckbox("B").uncheck();
});

test("auto-copy needs a plan, and then copies after each tick", async ({ app }) => {
  await app.launch("/settings");
  await app.seedProject("Test", ["A", "B", "C"]);
  const autoCopySwitch = app.page.getByRole("switch", { name: "Auto-copy" });
  await autoCopySwitch.click();
  await expect(app.getText("Auto-copy is a Premium feature.")).toBeVisible();
  await app.tap(/^Subscribe/);
  await expect(autoCopySwitch).toBeChecked();
  await app.launch();
  await app.openProject("Test");
  await app.page.getByRole("checkbox").nth(1).click();
  await app.expectClipboard("A\nC");
});
