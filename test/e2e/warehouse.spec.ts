import type { IncomingShare } from "@joinery/platform/shareReceiver";
import { expect } from "@playwright/test";
import type { AppDriver } from "./support/AppDriver";
import { test } from "./support/fixtures";
import { createDataUri, drawPhoto, getImageTiles, seedImages } from "./support/photos";

function deliverShare({ page }: AppDriver, share: Partial<IncomingShare>) {
  return page.evaluate(`joinery.deliverShare(${JSON.stringify(share)})`);
}

const getEntries = (app: AppDriver) => app.getButton(/^View /);

test("acceptance 12: shared text becomes a warehouse entry, then an item", async ({ app }) => {
  await app.launchWithProject(["A"]);
  await app.tap("Dev panel");
  await app.tap("Share text");
  await app.getField("Shared text").fill("amber lantern");
  await app.tap("Share to Joinery");
  await expect(getEntries(app)).toHaveText(["amber lantern"]);
  await app.tap("Move to project: amber lantern");
  await app.tap("Test");
  await expect(app.getText("choose Joinery in the share sheet")).toBeVisible();
  await app.tap("Back");
  await app.expectItems(["A", "amber lantern"]);
});

test("a share that launches the app is stored once, also when it is redelivered", async ({
  app,
}) => {
  await app.page.addInitScript(`joinery.launchShare = { texts: ["cold start"] }`);
  await app.launch();
  await expect(getEntries(app)).toHaveText(["cold start"]);
  await app.relaunch();
  await expect(app.getButton("Save again")).toBeVisible();
  await deliverShare(app, { texts: ["warm start"] });
  await expect(getEntries(app)).toHaveText(["warm start", "cold start"]);
  await app.tap("Back");
  await expect(app.getHeading("Projects")).toBeVisible();
});

test("a share survives full storage", async ({ app }) => {
  await app.launch();
  await app.setStorageFull(true);
  await deliverShare(app, { texts: ["keep me"] });
  await expect(app.page.getByRole("alert")).toContainText("free storage");
  await app.setStorageFull(false);
  await app.tap("Try again");
  await expect(getEntries(app)).toHaveText(["keep me"]);
  await expect(app.page.getByRole("alert")).toBeHidden();
});

test("pastes text and an image, deletes both and undoes it", async ({ app }) => {
  await app.launch("/warehouse");
  await app.page.evaluate(() => navigator.clipboard.writeText("<b>雨夜</b> street"));
  await app.tap("Paste from clipboard");
  await expect(getEntries(app)).toHaveText(["<b>雨夜</b> street"]);
  await app.page.evaluate(
    async (uri) => {
      const blob = await (await fetch(uri)).blob();
      await navigator.clipboard.write([new ClipboardItem({ [blob.type]: blob })]);
    },
    createDataUri(await drawPhoto(app, { isTransparent: true })),
  );
  await app.tap("Paste from clipboard");
  await app.tap("Delete image");
  await app.tap("Delete <b>雨夜</b> street");
  await expect(app.getText("2 entries deleted")).toBeVisible();
  await app.tap("Undo");
  await expect(getEntries(app)).toHaveText(["", "<b>雨夜</b> street"]);
});

test("a refused move leaves the entry", async ({ app }) => {
  await app.launch();
  await seedImages(app, await app.seedProject("Full"), 20);
  await app.seedProject("Second");
  await deliverShare(app, { texts: ["note"], imageUris: [createDataUri(await drawPhoto(app))] });
  await app.tap("Move to project: image");
  await app.tap("Full");
  await expect(app.page.getByRole("alert")).toHaveText("Limit 20 images per project");
  await app.tap("Move to project: image");
  await app.tap("New project");
  await app.tap("Open");
  await expect(app.getText("1 of 20")).toBeVisible();
  await expect(getImageTiles(app).locator("img")).toBeVisible();
  await app.tap("Back");
  await app.tap("Move to project: note");
  await app.tap("New project");
  await expect(app.page).toHaveURL(/paywall\?reason=projectLimit/);
  await app.page.goBack();
  await expect(getEntries(app)).toHaveText(["note"]);
});
