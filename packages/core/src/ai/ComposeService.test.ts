import { ProviderFailure } from "@joinery/shared/providers/ProviderFailure";
import { createOpenProject, grantPremium } from "@joinery/test/support/createTestDevice";
import { launchAiApp, TEST_PHOTO } from "@joinery/test/support/launchAiApp";
import { expect, it } from "vitest";

async function setUpDraft(draft = {}) {
  const app = await launchAiApp();
  const project = await createOpenProject(app, ["First"]);
  app.composeDrafts.updateDraft(project.projectId, draft);
  return { ...app, ...project, getDraft: () => app.composeDrafts.getDraft(project.projectId) };
}

it("sends only the prompt to the assigned provider and model", async () => {
  const { compose, aiAssignments, mocks, projectId, getDraft } = await setUpDraft({
    prompt: "Count",
  });
  aiAssignments.assignProvider("generate", "xai");
  aiAssignments.setModel("generate", "xai", "grok-custom");
  await compose.generateResult(projectId);
  expect(mocks.generateText.mock.calls).toMatchObject([
    [{ provider: "xai", model: "grok-custom", apiKey: "xai-key", prompt: "Count" }],
  ]);
  expect(getDraft().result).toBe("One\nTwo\nThree");
});

it.each([
  { input: { photoMode: "prompt" }, expected: /image generator.*Write the prompt in English/s },
  { input: { photoMode: "poem" }, expected: /poem.*Write the poem in English/s },
  { input: { photoMode: "story", prompt: "For children" }, expected: /story.*For children$/s },
  { input: { photoMode: "custom", prompt: "List the boats" }, expected: /List the boats$/ },
])("sends the re-encoded photo in $input.photoMode mode", async ({ input, expected }) => {
  const { compose, aiAssignments, mocks, projectId } = await setUpDraft(input);
  aiAssignments.assignProvider("image", "gemini");
  await compose.attachPhoto(projectId);
  await compose.generateResult(projectId);
  const [[request]] = mocks.analyzeImage.mock.calls;
  expect(request).toMatchObject({ provider: "gemini", image: { bytes: TEST_PHOTO.bytes } });
  expect(request.instructions + request.prompt).toMatch(expected);
});

it.each([
  { input: " \n", expected: "Type what you want written" },
  { input: "a".repeat(30_001), expected: "OpenAI takes up to 30,000 characters" },
])("refuses a prompt with: $expected", async ({ input, expected }) => {
  const { compose, mocks, projectId } = await setUpDraft({ prompt: input });
  await expect(compose.generateResult(projectId)).rejects.toThrow(expected);
  expect(mocks.generateText).not.toHaveBeenCalled();
});

it("keeps the prompt, photo and previous result after a failure", async () => {
  const draft = { prompt: "Gloomy", photoMode: "poem", result: "Edited" };
  const { compose, composeDrafts, mocks, projectId, getDraft } = await setUpDraft(draft);
  await compose.attachPhoto(projectId);
  mocks.analyzeImage.mockRejectedValue(new ProviderFailure("provider_truncated"));
  await expect(compose.generateResult(projectId)).rejects.toMatchObject({
    code: "provider_truncated",
  });
  expect(getDraft()).toEqual(draft);
  expect(composeDrafts.getPhoto(projectId)).toBe(TEST_PHOTO);
});

it("explains a photo that cannot be decoded", async () => {
  const { compose, mocks, projectId } = await setUpDraft();
  mocks.encodeImage.mockRejectedValue(new Error("Decoding failed"));
  await expect(compose.attachPhoto(projectId)).rejects.toThrow("This photo can't be opened");
});

it("sends a transparent photo as a PNG, smaller if it exceeds the upload limit", async () => {
  const { compose, mocks, projectId } = await setUpDraft();
  mocks.encodeImage.mockImplementation(async (_uri, maxDimension) => ({
    extension: "png",
    bytes: new Uint8Array(maxDimension ** 2 * 4),
  }));
  await compose.attachPhoto(projectId);
  await compose.generateResult(projectId);
  const { mediaType, bytes } = mocks.analyzeImage.mock.calls[0][0].image;
  expect([mediaType, bytes.length]).toEqual(["image/png", 4 * 1024 * 1024]);
});

it("attaches the photo after the unlock when the app locks in the picker", async () => {
  const app = await setUpDraft();
  const { compose, composeDrafts, lockStore, mocks, projectId } = app;
  grantPremium(app);
  lockStore.setState({ isUnlocked: true });
  await app.projects.setHidden(projectId, true);
  mocks.pickPhotos.mockImplementation(async () => {
    lockStore.setState({ isUnlocked: false });
    return ["original.heic"];
  });
  const error = await compose.attachPhoto(projectId).catch((error) => error);
  lockStore.setState({ isUnlocked: true });
  await error.resumeAction();
  expect(composeDrafts.getPhoto(projectId)).toBe(TEST_PHOTO);
  expect(mocks.pickPhotos).toHaveBeenCalledOnce();
});

it("inserts a result so that its output is the text that was shown", async () => {
  const result = 'date +%Y-%m-%d\nprintf("%d%%") %{Name}';
  const { compose, output, projectId } = await setUpDraft({ result });
  await compose.insertResult(projectId);
  expect(await output.getOutput(projectId)).toBe(`First\n${result}`);
});

it("can undo the replacement of an edited result", async () => {
  const { compose, projectId, getDraft } = await setUpDraft({ prompt: "Count", result: "Edited" });
  const undo = await compose.generateResult(projectId);
  await undo();
  expect(getDraft().result).toBe("Edited");
});

it("inserts one item per line, and the undo restores the draft", async () => {
  const result = "A\r\n\r\n  B\n";
  const { compose, projectId, getTexts, getDraft } = await setUpDraft({ result });
  const { undo } = await compose.insertResult(projectId);
  expect(getTexts()).toEqual(["First", "A", "  B"]);
  expect(getDraft().result).toBeNull();
  await undo();
  expect(getTexts()).toEqual(["First"]);
  expect(getDraft().result).toBe(result);
});

it("keeps a draft across a relaunch, until its project is deleted", async () => {
  const { device, projectId } = await setUpDraft({ prompt: "amber lantern" });
  const { composeDrafts, projects } = await launchAiApp({ device });
  expect(composeDrafts.getDraft(projectId).prompt).toBe("amber lantern");
  await projects.deleteProject(projectId);
  expect([...device.settingsStorage.values.values()].join()).not.toContain("amber lantern");
});
