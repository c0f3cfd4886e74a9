import { expect } from "@playwright/test";
import type { AppDriver } from "./support/AppDriver";
import { syncDevice, test } from "./support/apiFixtures";
import { signInByForm } from "./support/signInByForm";

async function tapSyncNow(app: AppDriver) {
  await app.tap("Settings");
  await app.tap("Sync now");
  await expect(app.getText("Up to date")).toBeVisible();
  await app.tap("Back");
}

/** Fails the device's API requests until the returned function is called. The app still loads. */
async function blockApi({ page }: AppDriver, apiUrl: string) {
  await page.route(`${apiUrl}/**`, (route) => route.abort("internetdisconnected"));
  return () => page.unrouteAll();
}

test("acceptance 11: an edit on one device appears on the other after Sync now", async ({
  app,
  secondApp,
  apiServer,
  email,
}) => {
  await app.launch();
  await app.seedProject("Replies", ["Thanks for writing"]);
  await secondApp.launch();
  for (const device of [app, secondApp]) {
    await device.tap("Sign in to sync");
    await signInByForm(device, apiServer, email);
    await expect(device.getButton("Synced just now")).toBeVisible();
  }

  await app.openProject("Replies");
  const push = app.page.waitForResponse((response) =>
    Boolean(response.request().postData()?.includes("Thanks for your patience")),
  );
  await app.editItem("Thanks for writing", "Thanks for your patience");
  await push;

  await tapSyncNow(secondApp);
  await secondApp.openProject("Replies");
  await secondApp.expectItems(["Thanks for your patience"]);
});

test.describe("two signed-in devices", () => {
  test.beforeEach(async ({ app, secondApp, signIn }) => {
    await Promise.all([app.launchWithProject(["first draft"]), secondApp.launch()]);
    await signIn(app);
    await signIn(secondApp);
    await secondApp.openProject("Test");
  });

  test("an offline edit survives a relaunch and is sent on reconnect", async ({
    app,
    secondApp,
    apiUrl,
    expectedConsoleErrors,
  }) => {
    expectedConsoleErrors.push(/ERR_INTERNET_DISCONNECTED/);
    const unblockApi = await blockApi(app, apiUrl);
    await app.editItem("first draft", "written offline");
    await app.relaunch();
    await app.expectItems(["written offline"]);
    await app.page.context().setOffline(true);
    await app.tap("Back");
    await expect(app.getButton("Offline · 1 change waiting")).toBeVisible();

    await unblockApi();
    await app.page.context().setOffline(false);
    await expect(app.getButton("Synced just now")).toBeVisible();
    await syncDevice(secondApp);
    await secondApp.expectItems(["written offline"]);
  });

  test("a 401 keeps the queue until the user signs in again", async ({
    app,
    secondApp,
    apiServer,
    email,
    signIn,
    expectedConsoleErrors,
  }) => {
    expectedConsoleErrors.push(/status of 401/);
    await apiServer.database.pool.query("DELETE FROM sessions");
    await app.editItem("first draft", "kept in the queue");
    await app.tap("Back");
    await app.tap("Sign in again to sync · 1 change waiting");
    await app.tap("Sign in");
    await signInByForm(app, apiServer, email);
    await expect(app.getText("Up to date")).toBeVisible();

    await signIn(secondApp);
    await secondApp.expectItems(["kept in the queue"]);
  });

  test("a checkbox tap on a stale device does not revert a text edit", async ({
    app,
    secondApp,
  }) => {
    await app.editItem("first draft", "second draft");
    await syncDevice(app);
    await secondApp.getCheckbox(/first draft/).click();
    await syncDevice(secondApp);
    await syncDevice(app);

    for (const device of [app, secondApp]) {
      await device.expectItems(["second draft"]);
      await expect(device.getCheckbox(/second draft/)).not.toBeChecked();
    }
  });

  test("a pulled edit leaves an open editor alone, and the losing text can be restored", async ({
    app,
    secondApp,
  }) => {
    await secondApp.tap("Edit first draft");
    await app.editItem("first draft", "phone version");
    await syncDevice(app);
    await syncDevice(secondApp);
    await expect(secondApp.getField("Item text")).toHaveValue("first draft");
    await secondApp.getField("Item text").fill("tablet version");
    await secondApp.tap("Done");
    await secondApp.expectItems(["tablet version"]);
    await syncDevice(secondApp);
    await syncDevice(app);
    await app.expectItems(["tablet version"]);

    await app.runItemAction("tablet version", "Earlier versions");
    await app.tap("Restore phone version");
    await app.expectItems(["phone version"]);
  });
});
