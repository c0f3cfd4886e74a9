import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import {
  enterPasscode,
  hideProject,
  TEST_PASSCODE,
  triggerAutoLock,
  unlockProjects,
} from "./support/lockActions";
import { drawPhoto } from "./support/photos";
import { addProviderKeys } from "./support/providerFixtures";

test("a photo, a system translation and an audio export continue after an auto-lock", async ({
  app,
}) => {
  const { page } = app;
  await page.clock.install();
  await hideProject(app, await app.launchWithProject(["Surprise party"]));
  await unlockProjects(app);
  await addProviderKeys(app);

  await app.tap("AI");
  await app.tap(/^AI compose/);
  const chooserPromise = page.waitForEvent("filechooser");
  await app.tap("Add photo");
  await triggerAutoLock(app);
  await (await chooserPromise).setFiles([await drawPhoto(app)]);
  await enterPasscode(app, TEST_PASSCODE);
  await expect(page.getByRole("img", { name: "Attached photo" })).toBeVisible();
  await app.tap("Back");

  // Like a phone's translator, and unlike the browser's stand-in, this one outlasts the lock.
  await page.evaluate(() => {
    globalThis.translator = Promise.withResolvers();
    joinery.services.deviceTranslateEngines.system.translateText = () =>
      globalThis.translator.promise;
  });
  await app.tap("Translate");
  await app.getCheckbox("System").click();
  await triggerAutoLock(app);
  await page.evaluate(() => globalThis.translator.resolve("Fête surprise"));
  await expect(app.getButton("0")).toBeVisible();
  await expect(page.getByText("Fête surprise")).toHaveCount(0);
  await enterPasscode(app, TEST_PASSCODE);
  await expect(app.getText("Fête surprise")).toBeVisible();
  await app.tap("Back");

  await app.tap("Preview");
  await app.tap("Voice System");
  await app.tap("Export audio");
  await page.evaluate(() => {
    const { voiceSynth } = joinery.services;
    const { synthesizeSpeech } = voiceSynth;
    globalThis.synthesis = Promise.withResolvers();
    voiceSynth.synthesizeSpeech = (request) =>
      globalThis.synthesis.promise.then(() => synthesizeSpeech(request));
  });
  await app.tap(/^WAV/);
  await expect(app.getText("Creating audio")).toBeVisible();
  // A jump of 60 s would also time out the request.
  await page.evaluate(() => joinery.services.lock.lockNow());
  await expect(page.getByRole("dialog")).toBeHidden();
  await page.evaluate(() => globalThis.synthesis.resolve());
  const downloadPromise = page.waitForEvent("download");
  await enterPasscode(app, TEST_PASSCODE);
  expect((await downloadPromise).suggestedFilename()).toBe("Test.wav");
});
