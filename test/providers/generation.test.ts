import { AI_PROVIDER_IDS, DEFAULT_MODELS } from "@joinery/shared/providers/catalog";
import { MAX_ANALYZED_IMAGE_BYTES } from "@joinery/shared/providers/limits";
import { describe, expect, it } from "vitest";
import { KEY_PREFIX } from "./launchProviderApp";
import { setUpProviderFixture } from "./setUpProviderFixture";

const { app, mocks } = await setUpProviderFixture();

function createJpegImage(byteCount) {
  const bytes = Buffer.alloc(byteCount, "pixels");
  bytes.set([0xff, 0xd8, 0xff, 0xe0]);
  return { bytes, mediaType: "image/jpeg" };
}

describe.each(AI_PROVIDER_IDS)("%s", (provider) => {
  it("generates text from separate instructions and prompt", async () => {
    const text = await app.generateText(provider, { instructions: "Be brief", prompt: "猫\nfog" });
    expect(text).toBe(`${provider} mock: 猫\nfog`);
    expect(mocks.requests).toMatchObject([
      { apiKey: KEY_PREFIX + provider, model: DEFAULT_MODELS[provider], instructions: "Be brief" },
    ]);
  });

  it("uses a model that the user entered", async () => {
    await app.generateText(provider, { model: "custom-1.5" });
    expect(mocks.requests).toMatchObject([{ model: "custom-1.5" }]);
  });

  it("requests structured output for titles only", async () => {
    const answer = await app.generateText(provider, { responseFormat: "titles" });
    expect(JSON.parse(answer)).toEqual({ titles: [`${provider} mock: Hello`] });
    await app.generateText(provider);
    expect(mocks.requests).toMatchObject([
      { responseSchema: { required: ["titles"] } },
      { responseSchema: undefined },
    ]);
  });

  it("reports truncated structured output", async () => {
    mocks.setBehavior(provider, { outcome: "truncated", answer: '{"titles": ["Fo' });
    await expect(app.generateText(provider, { responseFormat: "titles" })).rejects.toMatchObject({
      code: "provider_truncated",
    });
  });

  it("sends an image inline", async () => {
    const image = createJpegImage(1_000);
    expect(await app.analyzeImage(provider, image)).toBe(`${provider} mock: Describe it`);
    expect(mocks.requests).toMatchObject([
      { image: { mediaType: "image/jpeg", base64: image.bytes.toString("base64") } },
    ]);
  });

  it.each([
    { input: { outcome: "truncated" }, expected: "provider_truncated" },
    { input: { outcome: "refused" }, expected: "provider_refused" },
    { input: { answer: " \n" }, expected: "provider_refused" },
  ])("rejects the completion $input as $expected", async ({ input, expected }) => {
    mocks.setBehavior(provider, input);
    await expect(app.generateText(provider)).rejects.toMatchObject({ code: expected });
  });
});

it("accepts an image at the limit and refuses a larger one before the provider", async () => {
  await app.analyzeImage("anthropic", createJpegImage(MAX_ANALYZED_IMAGE_BYTES));
  await expect(
    app.analyzeImage("anthropic", createJpegImage(MAX_ANALYZED_IMAGE_BYTES + 1)),
  ).rejects.toMatchObject({ code: "too_long" });
  expect(mocks.requests).toHaveLength(1);
});
