import { expect } from "@playwright/test";
import { test } from "./support/fixtures";

test("deleted items can be read, copied, restored and permanently deleted after a relaunch", async ({
  app,
}) => {
  await app.launchWithProject(["overcast", "heavy fog", "harbor"]);
  for (const text of ["overcast", "heavy fog"]) await app.runItemAction(text, "Delete");
  await app.relaunch();
  for (const buttonName of ["Back", "Settings", "Recently deleted", /^overcast/, "Copy text"])
    await app.tap(buttonName);
  await app.expectClipboard("overcast");
  await app.tap("Restore");
  await expect(app.getButton("Restore overcast")).toBeHidden();
  await app.tap("Empty");
  await app.tap("Delete for good");
  await expect(app.getHeading("Nothing to restore")).toBeVisible();
  await app.launch();
  await app.openProject("Test");
  await app.expectItems(["overcast", "harbor"]);
});
