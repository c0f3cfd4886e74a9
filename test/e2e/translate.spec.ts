import { expect } from "@playwright/test";
import type { AppDriver } from "./support/AppDriver";
import { TABLET_VIEWPORT } from "./support/browserOptions";
import { test } from "./support/fixtures";
import { hideProject, unlockProjects } from "./support/lockActions";
import {
  addProviderKeys,
  test as providerTest,
  saveKeyByForm,
  setProviderControls,
} from "./support/providerFixtures";

function getCard(app: AppDriver, engineName: string) {
  return app.page.getByRole("region", { name: `${engineName} translation` });
}

async function chooseLanguage(app: AppDriver, languageName: string) {
  await app.tap(/^Language:/);
  await expect(app.page.getByRole("radio")).toHaveCount(20);
  await app.getRadio(languageName).click();
}

test("acceptance 08: offline, On-device shows a result and the cloud card shows Offline", async ({
  app,
}) => {
  await app.launchWithProject(["Hello", "Good night"]);
  await addProviderKeys(app);
  await app.runItemAction("Hello", "Translate");
  await chooseLanguage(app, "French");
  await Promise.all([
    app.page.waitForFunction(() => document.body.textContent.includes("Downloading language pack")),
    app.tap("Translate with On-device"),
  ]);
  await expect(getCard(app, "On-device")).toContainText("On-device fr: Hello");
  await app.getCheckbox("Google").click();
  await expect(getCard(app, "Google")).toContainText("Powered by Google Translate");
  await app.tap("Back");
  await app.relaunch();

  await app.runItemAction("Good night", "Translate");
  await app.page.context().setOffline(true);
  await app.page.waitForFunction(() => !joinery.services.networkStatus.isOnline());
  await app.tap("Translate");
  await expect(getCard(app, "On-device")).toContainText("On-device fr: Good night");
  await expect(getCard(app, "Google").getByRole("alert")).toContainText("Offline");
});

test("a translated output asks for its unfilled field, and keeps it as an item", async ({
  app,
}) => {
  await app.launchWithProject(["Hello %{Name}, %%d"]);
  await app.tap("Translate");
  await app.getCheckbox("System").click();
  await app.tap("Replace with translation");
  await app.tap("Copy System translation");
  await app.getField("Name").fill("Robin");
  await app.getField("Name").press("Enter");
  await app.expectClipboard("System en: Hello Robin, %d");
  await app.tap("Use System translation");
  await app.tap("Add as new item");
  await app.expectItems(["Hello %{Name}, %%d", "System en: Hello %{Name}, %%d"]);
});

test("Use replaces the item with Undo, and asks before replacing a newer text", async ({ app }) => {
  const projectId = await app.launchWithProject(["Step %d"]);
  await app.runItemAction("Step %d", "Translate");
  await app.getCheckbox("System").click();
  await app.tap("Replace with translation");
  await app.tap("Copy System translation");
  await app.expectClipboard("System en: Step 1");
  await expect
    .poll(() =>
      app.page.evaluate(() => joinery.services.planPolicy.store.getState().copyCountToday),
    )
    .toBe(1);
  await app.tap("Use System translation");
  await app.tap("Replace item text");
  await app.expectItems(["System en: Step %d"]);
  await app.tap("Undo");
  await app.expectItems(["Step %d"]);

  await app.runItemAction("Step %d", "Translate");
  await app.tap("Translate with System");
  await app.tap("Cancel");
  await expect(getCard(app, "System")).toContainText("sent no text back");
  await app.tap("Retry");
  await app.tap("Replace with translation");
  await app.tap("Use System translation");
  await app.page.evaluate((id) => {
    const { items, itemCache } = joinery.services;
    return items.updateItem(itemCache.store.getState()[id][0], { text: "Newer text" });
  }, projectId);
  await app.tap("Replace item text");
  await expect(app.page.getByRole("dialog")).toContainText("Newer text");
  await app.tap("Replace anyway");
  await app.expectItems(["System en: Step %d"]);
  await app.tap("Undo");
  await app.expectItems(["Newer text"]);
});

test("a missing engine or key is explained on its card, and the output is only added", async ({
  app,
}) => {
  await app.launchWithProject(["fog", "tide"], { delimiter: ", " });
  await setProviderControls(app, { hasDeviceEngines: false });
  await app.tap("Translate");
  await app.tap("Translate with On-device");
  await app.getCheckbox("System").click();
  await expect(app.getText("translation is not available on this device")).toHaveCount(2);

  await app.getCheckbox("DeepL").click();
  await app.tap("Add key in Settings");
  await expect(app.getHeading("DeepL key")).toBeVisible();
  await saveKeyByForm(app, "wrong-key");
  const retryButton = getCard(app, "DeepL").getByRole("button", { name: "Retry" });
  await setProviderControls(app, { forcedFailure: "provider_invalid_key" });
  await retryButton.click();
  await app.tap("Open Settings");
  await saveKeyByForm(app, "right-key");
  await expect(getCard(app, "DeepL")).toHaveText("DeepLKey addedRetry");
  await setProviderControls(app, { forcedFailure: null });
  await retryButton.click();
  await app.tap("Use DeepL translation");
  await expect(app.page.getByRole("dialog").getByRole("button")).toHaveText([
    "Close",
    "Add as new item",
  ]);
  await app.tap("Add as new item");
  await app.expectItems(["fog", "tide", "DeepL en: fog, tide"]);
});

test("locking discards a hidden project's translations", async ({ app }) => {
  await hideProject(app, await app.launchWithProject(["Surprise party"]));
  await unlockProjects(app);
  await setProviderControls(app, { latencyMs: 0 });
  await app.tap("Translate");
  await app.tap("Translate with On-device");
  await expect(getCard(app, "On-device")).toContainText("Surprise party");
  await app.page.evaluate(() => joinery.services.lock.lockNow());
  await expect(app.page.getByText("Surprise party")).toHaveCount(0);
  await unlockProjects(app);
  await expect(app.getButton("Translate with On-device")).toBeVisible();
});

providerTest(
  "five engines run through the server, fail and retry by card, and are not called twice",
  async ({ app, providerMocks, expectedConsoleErrors }) => {
    expectedConsoleErrors.push(/status of 424/);
    providerMocks.setBehavior("deepl", { error: "quota_exceeded" });
    providerMocks.setBehavior("google", { answer: "Votre billet" });
    await app.page.setViewportSize(TABLET_VIEWPORT);
    await app.page.evaluate(() => {
      joinery.services.aiAssignments.assignProvider("translate", "anthropic");
      joinery.services.aiAssignments.setModel("translate", "anthropic", "claude-custom");
    });
    await app.seedProject("Test", ["Ticket %R"]);
    await app.openProject("Test");
    await app.runItemAction("Ticket %R", "Translate");
    await chooseLanguage(app, "French");
    await app.tap("Translate with Claude");
    for (const name of ["Google", "DeepL", "OpenAI", "Gemini"]) await app.getCheckbox(name).click();

    await expect(app.getText("mock: Ticket %R")).toHaveCount(3);
    await expect(getCard(app, "Google")).toContainText("left out %R");
    await expect(getCard(app, "DeepL")).toContainText("quota or credit is used up");
    expect(providerMocks.requests.map(({ model }) => model)).toContain("claude-custom");
    const googleBox = await getCard(app, "Google").boundingBox();
    expect(await getCard(app, "DeepL").boundingBox()).toMatchObject({ y: googleBox?.y });

    providerMocks.setBehavior("deepl", {});
    await getCard(app, "DeepL").getByRole("button", { name: "Retry" }).click();
    await expect(getCard(app, "DeepL")).toContainText("deepl mock: Ticket %R");
    await app.getCheckbox("OpenAI").click();
    await app.getCheckbox("OpenAI").click();
    await chooseLanguage(app, "German");
    await expect(app.getText("mock: Ticket %R")).toHaveCount(0);
    await chooseLanguage(app, "French");
    await expect(app.getText("mock: Ticket %R")).toHaveCount(4);

    providerMocks.setBehavior("google", { answer: "Billet {0} {0}" });
    await app.tap("Retry");
    await expect(getCard(app, "Google")).toContainText("added an extra %R");
    await app.tap("Use Google translation");
    await expect(app.page.getByRole("dialog").getByRole("button")).toHaveText([
      "Close",
      "Add as new item",
    ]);
    await app.tap("Add as new item");
    await app.expectItems(["Ticket %R", "Billet %R %R"]);
    expect(providerMocks.requests.slice(5)).toMatchObject([
      { provider: "deepl" },
      { provider: "google" },
    ]);
  },
);

providerTest("leaving Translate cancels the provider's call", async ({ app, providerMocks }) => {
  providerMocks.setBehavior("all", { delayMs: 25_000 });
  await app.seedProject("Test", ["Hello"]);
  await app.openProject("Test");
  await app.tap("Translate");
  await app.getCheckbox("OpenAI").click();
  await expect.poll(() => providerMocks.requests).toHaveLength(1);
  await app.tap("Back");
  await expect.poll(() => providerMocks.requests).toMatchObject([{ wasAborted: true }]);
});
