import { expect } from "@playwright/test";
import { syncDevice, test } from "./support/apiFixtures";

test("the status line counts a replaced edit until it is viewed", async ({
  app,
  secondApp,
  signIn,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/ERR_INTERNET_DISCONNECTED/);
  // The long text makes the first push a compressed one.
  await Promise.all([app.launchWithProject(["draft", "long ".repeat(400)]), secondApp.launch()]);
  await signIn(app);
  await signIn(secondApp);
  await app.page.context().setOffline(true);
  await app.editItem("draft", "phone version");
  await app.tap("Back");
  await secondApp.openProject("Test");
  await secondApp.editItem("draft", "tablet version");
  await syncDevice(secondApp);
  await app.page.context().setOffline(false);

  await app.tap("Synced just now · 1 edit replaced");
  await expect(app.getText("phone version")).toBeVisible();
  await app.tap("Back");
  await expect(app.getButton("Synced just now")).toBeVisible();
});
