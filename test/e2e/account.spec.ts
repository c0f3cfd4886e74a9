import { expect } from "@playwright/test";
import type { AppDriver } from "./support/AppDriver";
import { test } from "./support/apiFixtures";
import { grantPremium } from "./support/grantPremium";
import { enterPasscode, hideProject, TEST_PASSCODE, triggerAutoLock } from "./support/lockActions";
import { signInByForm } from "./support/signInByForm";

async function openAccountScreen(app: AppDriver) {
  await app.tap("Settings");
  await app.tap(/^Account/);
}

test("sign-in explains a malformed address and a wrong code, and resends", async ({
  app,
  apiServer,
  email,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/status of 40[01]/);
  await app.launch("/sign-in");
  await app.getField("Email address").fill("name.example.com");
  await app.tap("Send code");
  await expect(app.getText("Enter an email address like name@example.com")).toBeVisible();

  await app.getField("Email address").fill(` ${email.toUpperCase()} `);
  await app.tap("Send code");
  await expect(app.getText(email)).toBeVisible();
  const wrongCode = apiServer.smtpServer.readCode(email) === "000000" ? "000001" : "000000";
  await app.getField("Six-digit code").fill(wrongCode);
  await expect(app.getText(/That code is wrong or has expired/)).toBeVisible();

  await app.tap("Send a new code");
  await expect(app.getField("Six-digit code")).toHaveValue("");
  const spacedCode = apiServer.smtpServer.readCode(email).replace(/^\d{3}/, "$& ");
  await app.getField("Six-digit code").fill(spacedCode);
  await expect(app.getButton("Synced just now")).toBeVisible();
});

test("a code works after leaving the form and after an auto-lock", async ({
  app,
  apiServer,
  email,
}) => {
  await app.page.clock.install();
  await app.launch("/settings");
  await hideProject(app, await app.seedProject("Diary"));
  for (const buttonName of [/^Sign in to sync/, "Unlock"]) await app.tap(buttonName);
  await enterPasscode(app, TEST_PASSCODE);
  await app.getField("Email address").fill(email);
  await app.tap("Send code");
  await expect(app.getField("Six-digit code")).toBeVisible();
  for (const buttonName of ["Back", /^Sign in to sync/]) await app.tap(buttonName);
  await app.getField("Email address").fill(email);
  await app.tap("I already have a code");
  await triggerAutoLock(app);
  await app.getField("Six-digit code").fill(apiServer.smtpServer.readCode(email));
  await enterPasscode(app, TEST_PASSCODE);

  for (const buttonName of [/^Account/, "Sign out", "Sign out and remove projects"])
    await app.tap(buttonName);
  await expect(app.getText("Unlock to remove the projects")).toBeVisible();
  await enterPasscode(app, TEST_PASSCODE);
  await expect(app.getHeading("You're signed out")).toBeVisible();
  await app.tap("Back");
  await expect(app.getButton("Passcode and biometrics Off")).toBeVisible();
});

test("sign-in says so when the build has no API address", async ({ app }) => {
  await app.setApiUrl("");
  await app.launch("/sign-in");
  await expect(app.getHeading("This version can't sign in")).toBeVisible();
});

test.describe("a signed-in device", () => {
  test.beforeEach(async ({ app, signIn }) => {
    await app.launch();
    await app.seedProject("Replies", ["Thanks"]);
    await signIn(app);
    await openAccountScreen(app);
  });

  test("signing out can remove the projects, and signing in brings them back", async ({
    app,
    signIn,
  }) => {
    await app.tap("Sign out");
    await expect(app.getText("Everything has synced")).toBeVisible();
    await app.tap("Sign out and remove projects");
    await expect(app.getText(/^Signed out$/)).toBeVisible();
    await app.launch();
    await expect(app.getHeading("Create your first project")).toBeVisible();
    await signIn(app);
    await expect(app.getProjectRow("Replies")).toBeVisible();
  });

  test("another address replaces the projects only after a question", async ({
    app,
    apiServer,
    email,
  }) => {
    await app.tap("Sign out");
    await app.tap("Sign out and keep projects");
    await app.tap("Sign in");
    await app.seedProject("Unsynced", ["only here"]);
    await signInByForm(app, apiServer, `other-${email}`);
    await expect(
      app.getText(/only copy of “Unsynced” and “Replies”, with 2 changes/),
    ).toBeVisible();
    await app.tap("Replace and sign in");
    await expect(app.getText("Up to date")).toBeVisible();
    await app.tap("Back");
    await expect(app.getHeading("Create your first project")).toBeVisible();
  });

  test("after a deletion elsewhere, it warns, offers Sign in and asks before uploading", async ({
    app,
    apiServer,
    email,
    expectedConsoleErrors,
  }) => {
    expectedConsoleErrors.push(/status of 401/);
    await apiServer.database.pool.query("DELETE FROM accounts WHERE email = $1", [email]);
    await app.tap("Sign out");
    await expect(app.getText("This device may hold the only copy of “Replies”.")).toBeVisible();
    await app.tap("Back up");
    await expect(app.getButton("Share zip file")).toBeVisible();
    for (const buttonName of ["Close", "Sign in"]) await app.tap(buttonName);
    await signInByForm(app, apiServer, email);
    await expect(app.getText("no longer existed")).toBeVisible();
    for (const buttonName of ["Add and sign in", "Sign out"]) await app.tap(buttonName);
    await expect(app.getText("Everything has synced")).toBeVisible();
  });

  test("deleting the account keeps the projects on the device", async ({
    app,
    apiServer,
    email,
  }) => {
    await grantPremium(app);
    await app.tap("Delete account");
    await expect(app.getText("Billing continues until you cancel")).toBeVisible();
    await app.page.getByRole("dialog").getByRole("button", { name: "Delete account" }).click();
    await expect(app.getText("Account deleted")).toBeVisible();
    const accounts = await apiServer.database.pool.query("SELECT FROM accounts WHERE email = $1", [
      email,
    ]);
    expect(accounts.rowCount).toBe(0);
    await app.launch();
    await expect(app.getProjectRow("Replies")).toBeVisible();
  });
});
