import { expect } from "@playwright/test";
import { test } from "./support/fixtures";
import { addExifSegment, drawPhoto, pickPhotos } from "./support/photos";
import {
  addProviderKeys,
  test as providerTest,
  saveKeyByForm,
  setProviderControls,
} from "./support/providerFixtures";

providerTest(
  "a photo becomes items, and a failure keeps the prompt and photo",
  async ({ app, providerMocks, expectedConsoleErrors }) => {
    expectedConsoleErrors.push(/status of 424/);
    await app.seedProject("Test", ["First"]);
    await app.openProject("Test");
    await app.tap("AI");
    await app.tap(/^AI compose/);
    await app.getField("Prompt").fill("Make it gloomy");
    await pickPhotos(app, "Add photo", [addExifSegment(await drawPhoto(app))]);
    await app.getRadio("Poem").click();
    await app.tap("Service: OpenAI");
    await app.getRadio(/^Grok/).click();

    providerMocks.setBehavior("xai", { answer: "Gray wa", outcome: "truncated" });
    await app.tap("Generate");
    await expect(app.page.getByRole("alert")).toContainText("Grok stopped before the end");
    await expect(app.getField("Result")).toBeHidden();
    await expect(app.getField("Prompt")).toHaveValue("Make it gloomy");
    await expect(app.page.getByRole("img", { name: "Attached photo" })).toBeVisible();

    providerMocks.setBehavior("xai", { answer: "Gray water\n\nGray sky" });
    await app.tap("Retry");
    await expect(app.getField("Result")).toHaveValue("Gray water\n\nGray sky");
    expect(providerMocks.requests[1]).toMatchObject({
      apiKey: "test-key-for-xai",
      text: "Make it gloomy",
      instructions: expect.stringContaining("poem"),
      image: { mediaType: "image/jpeg", base64: expect.stringMatching(/^\/9j\//) },
    });
    expect(atob(providerMocks.requests[1].image.base64)).not.toContain("Exif");
    await app.getField("Result").fill("Gray water\n\nGray sky\nOne gull");
    await app.tap("Insert 3 items");
    await app.expectItems(["First", "Gray water", "Gray sky", "One gull"]);
  },
);

test("a generation names its provider, can be canceled, and the prompt survives a relaunch", async ({
  app,
}) => {
  await app.launchWithProject([]);
  await addProviderKeys(app);
  await setProviderControls(app, { forcedFailure: "no_response" });
  await app.tap("AI");
  await app.tap(/^AI compose/);
  await expect(app.getButton("Generate")).toBeDisabled();
  await app.getField("Prompt").fill("fog");
  await app.tap("Generate");
  await app.tap("Service: OpenAI");
  await app.getRadio(/^Claude/).click();
  await expect(app.getButton("Service: Claude")).toBeVisible();
  await expect(app.getText(/OpenAI is writing|sent to OpenAI/)).toHaveCount(2);
  await app.tap("Cancel");
  await expect(app.getButton("Generate")).toBeEnabled();
  await expect(app.page.getByRole("alert")).toBeHidden();

  await app.relaunch();
  await app.tap("Generate");
  await app.tap("Insert 3 items");
  await app.expectItems(["Notes on fog", "Ideas for fog", "A study of fog"]);
});

test("a title is chosen from three suggestions, after a new key and a retry", async ({ app }) => {
  await app.launchWithProject(["lighthouses"]);
  await setProviderControls(app, { forcedFailure: "provider_invalid_key" });
  await app.tap("AI");
  await app.tap(/^Suggest a title/);
  await app.tap("Add key in Settings");
  await saveKeyByForm(app, "wrong-key");
  await app.tap("Open Settings");
  await setProviderControls(app, { forcedFailure: "provider_timeout" });
  await saveKeyByForm(app, "right-key");
  await expect(app.page.getByRole("alert")).toContainText("OpenAI took too long");
  await setProviderControls(app, { forcedFailure: null });
  await app.tap("Retry");
  await expect(app.getButton(/lighthouses$/)).toHaveCount(3);
  await app.tap("Ideas for lighthouses");
  await expect(app.getHeading("Ideas for lighthouses")).toBeVisible();
  await app.tap("Undo");
  await expect(app.getHeading("Test")).toBeVisible();
});
