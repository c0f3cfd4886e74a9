import { expect } from "@playwright/test";
import type { AppDriver } from "./support/AppDriver";
import { syncDevice, test } from "./support/apiFixtures";
import { grantPremium } from "./support/grantPremium";
import { listRoutes } from "./support/listRoutes";
import {
  enterPasscode,
  hideProject,
  setPageVisibility,
  TEST_PASSCODE,
  triggerAutoLock,
  unlockProjects,
} from "./support/lockActions";
import { drawPhoto, getImageTiles } from "./support/photos";

const SECRET_TITLE = "Zqxtitle diary";
const SECRET_TEXT = "zqxtext lantern";
const SECRET_PATTERN = /zqx/i;

async function launchWithHiddenProject(app: AppDriver) {
  await app.launch();
  const projectId = await app.seedProject(SECRET_TITLE, [SECRET_TEXT]);
  await hideProject(app, projectId);
  return projectId;
}

async function chooseNewPasscode(app: AppDriver, passcode: string) {
  await expect(app.getHeading("Choose a new passcode")).toBeVisible();
  await enterPasscode(app, passcode);
  await enterPasscode(app, passcode);
}

/** Searches the markup, so that accessible names and covered screens count too. */
async function expectNoSecret({ page }: AppDriver) {
  await expect(page.getByRole("heading").first()).toBeVisible();
  await page.evaluate(() => joinery.services.database.runQuery(async () => undefined));
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  expect(SECRET_PATTERN.test(await page.content()), page.url()).toBe(false);
}

async function expectSecretOnlyWhileUnlocked(app: AppDriver) {
  await expectNoSecret(app);
  await unlockProjects(app);
  await expect(app.getText(SECRET_TEXT)).toBeVisible();
  await app.page.evaluate(() => joinery.services.lock.lockNow());
  await expectNoSecret(app);
}

test("acceptance 10: a hidden project needs the passcode, and 5 wrong entries lock out for 60 s", async ({
  app,
}) => {
  await app.page.clock.install();
  await app.launchWithProject([SECRET_TEXT], { title: SECRET_TITLE });
  await app.tap("Project menu");
  await app.tap("Hide");
  await app.tap(/^Subscribe/);
  await chooseNewPasscode(app, TEST_PASSCODE);
  await expect(app.getHeading("All your projects are hidden")).toBeVisible();
  await expectNoSecret(app);

  await app.tap("Unlock hidden projects");
  await enterPasscode(app, TEST_PASSCODE);
  await expect(app.getProjectRow(SECRET_TITLE)).toContainText("Hidden");
  await app.tap("Lock now");
  await expect(app.getProjectRow(SECRET_TITLE)).toBeHidden();

  await app.tap("Unlock hidden projects");
  for (let index = 0; index < 5; index += 1) await enterPasscode(app, "1111");
  await expect(app.getText(/Try again in (60|5\d) seconds/)).toBeVisible();
  await app.relaunch();
  await expect(app.getText(/Try again in \d+ seconds/)).toBeVisible();
  await expect(app.getButton("2")).toBeDisabled();
  await app.page.clock.fastForward("01:00");
  await enterPasscode(app, TEST_PASSCODE);
  await expect(app.getProjectRow(SECRET_TITLE)).toBeVisible();
});

test("no route shows a hidden project's title or text while locked", async ({ app }) => {
  test.slow();
  const projectId = await launchWithHiddenProject(app);
  const visibleProjectId = await app.seedProject("Harbor", ["harbor lantern"]);
  const itemId = await app.page.evaluate(
    (id) =>
      joinery.services.database.runTransaction(async (transaction) => {
        const [row] = await transaction.executeStatement(
          `INSERT INTO recovery_entries
             (entity_type, record_id, project_id, cause, origin, created_at, fields, text)
           SELECT 'item', id, project_id, 'conflict', 'remote', updated_at, '{}', text || '!'
           FROM items WHERE project_id = ? RETURNING record_id`,
          [id],
        );
        return String(row[0]);
      }),
    projectId,
  );

  for (const route of listRoutes({ projectId, itemId }).filter((path) => path.includes("?"))) {
    await app.launch(route);
    await expectNoSecret(app);
  }
  for (const subpath of ["/translate", "/preview", ""]) {
    await app.launch(`/projects/${visibleProjectId}${subpath}?itemId=${itemId}`);
    await expectNoSecret(app);
  }
  await app.runItemAction("harbor lantern", "Move to project");
  await expect(app.getText("There is no other project")).toBeVisible();
  await expectNoSecret(app);
  for (const buttonName of ["Close", "Back", "Search all projects"]) await app.tap(buttonName);
  await app.getField("Search all projects").fill("lantern");
  await expect(app.getText("harbor lantern")).toBeVisible();
  await expectSecretOnlyWhileUnlocked(app);
  for (const buttonName of ["Back", "Settings", /^Replaced by sync/]) await app.tap(buttonName);
  await expectSecretOnlyWhileUnlocked(app);
});

test("the app is covered in the background, and locks after 60 s there", async ({ app }) => {
  await app.page.clock.install();
  await launchWithHiddenProject(app);
  await unlockProjects(app);
  await app.openProject(SECRET_TITLE);
  await app.tap(`Edit ${SECRET_TEXT}`);
  await setPageVisibility(app, "hidden");
  await expect(app.page.getByRole("img", { name: "covered for privacy" })).toBeVisible();
  await app.page.clock.fastForward("01:00");
  await setPageVisibility(app, "visible");
  await expect(app.getHeading("Project not found")).toBeVisible();
  await expectNoSecret(app);
  await app.tap("Unlock");
  await enterPasscode(app, TEST_PASSCODE);
  await app.expectItems([SECRET_TEXT]);
});

test("an action continues after an auto-lock in the photo picker or in a purchase", async ({
  app,
}) => {
  await app.page.clock.install();
  await app.launch();
  for (const title of ["One", "Two", "Three"]) await app.seedProject(title);
  await grantPremium(app);
  await hideProject(app, await app.seedProject(SECRET_TITLE, [SECRET_TEXT]));
  await unlockProjects(app);
  await app.openProject(SECRET_TITLE);

  // The store reports the plan again at the next foreground, as it does after a purchase.
  await app.page.evaluate(() => joinery.services.planPolicy.store.setState({ plan: "free" }));
  await app.page.getByRole("checkbox").click();
  await expect(app.getHeading("Joinery Premium")).toBeVisible();
  await triggerAutoLock(app);
  await enterPasscode(app, TEST_PASSCODE);
  await expect(app.page.getByRole("checkbox")).not.toBeChecked();

  await app.tap("Images");
  const chooserPromise = app.page.waitForEvent("filechooser");
  await app.tap("Add images");
  const chooser = await chooserPromise;
  await triggerAutoLock(app);
  await chooser.setFiles(Array(2).fill(await drawPhoto(app)));
  await expect(app.getText("lock after 60 seconds away")).toBeVisible();
  await expectNoSecret(app);
  await app.page.setViewportSize({ width: 844, height: 390 });
  for (const name of ["1", "0", "Forgot passcode?"])
    await expect(app.getButton(name)).toBeInViewport({ ratio: 1 });
  await enterPasscode(app, TEST_PASSCODE);
  await expect(getImageTiles(app)).toHaveCount(2);
});

test("a project's menu on the list closes when the project becomes hidden", async ({ app }) => {
  await app.launch();
  const projectId = await app.seedProject(SECRET_TITLE);
  await app.openMenu(app.getProjectRow(SECRET_TITLE));
  await hideProject(app, projectId);
  await expect(app.page.getByRole("dialog")).toBeHidden();
  await expectNoSecret(app);
});

test("changes the passcode, unlocks with biometrics or their fallback, and removes it", async ({
  app,
}) => {
  await launchWithHiddenProject(app);
  await app.tap("Settings");
  await app.tap("Passcode and biometrics On");
  await app.tap("Change passcode");
  for (const passcode of [TEST_PASSCODE, "1379", "1378"]) await enterPasscode(app, passcode);
  await expect(app.getText("didn't match")).toBeVisible();
  await chooseNewPasscode(app, "1379");
  await app.page.getByRole("switch", { name: "Unlock with biometrics" }).click();
  await enterPasscode(app, "1379");

  await app.tap("Unlock hidden projects");
  await app.tap("Approve");
  await app.tap("Lock now");
  await app.tap("Unlock hidden projects");
  await app.tap("Deny");
  await enterPasscode(app, "1379");
  await expect(app.getButton("Lock now")).toBeVisible();

  await app.tap("Remove passcode");
  await enterPasscode(app, "1379");
  await app.tap("Set a passcode");
  await app.tap("Use screen lock");
  await app.tap("Approve");
  await expect(app.getHeading("Choose a new passcode")).toBeVisible();
});

test("hiding syncs, and a second device needs an emailed code to set its passcode", async ({
  app,
  secondApp,
  signIn,
  apiServer,
  email,
}) => {
  const [projectId] = await Promise.all([launchWithHiddenProject(app), secondApp.launch()]);
  await unlockProjects(app);
  await signIn(app);
  await expectNoSecret(app);
  await apiServer.resetRateLimits();
  await signIn(secondApp);
  await apiServer.resetRateLimits();
  await secondApp.tap("Unlock hidden projects");
  await secondApp.tap("Email me a code");
  const codeField = secondApp.getField("Six-digit code");
  await expect(codeField).toBeVisible();
  await expectNoSecret(secondApp);
  await codeField.fill(apiServer.smtpServer.readCode(email));
  await chooseNewPasscode(secondApp, "1379");

  await secondApp.openMenu(secondApp.getProjectRow(SECRET_TITLE));
  await secondApp.tap("Unhide");
  await expect(secondApp.getText("Project is no longer hidden")).toBeVisible();
  await syncDevice(secondApp);
  await syncDevice(app);
  await app.openProject(SECRET_TITLE);
  await app.tap(`Edit ${SECRET_TEXT}`);

  await hideProject(secondApp, projectId);
  await syncDevice(secondApp);
  await syncDevice(app);
  await expect(app.getHeading("Project not found")).toBeVisible();
  await expectNoSecret(app);
});
