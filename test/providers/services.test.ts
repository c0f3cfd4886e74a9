import { readFileSync } from "node:fs";
import { extractTitles } from "@joinery/core/ai/extractTitles";
import { maskTokens } from "@joinery/core/translate/maskTokens";
import { LIVE_PROVIDER_BASE_URLS } from "@joinery/server/providers/providerSettings";
import { CLOUD_ENGINE_IDS, isAiProvider, PROVIDER_IDS } from "@joinery/shared/providers/catalog";
import { beforeEach, describe, expect, it } from "vitest";
import { inspectAudio } from "./inspectAudio";
import { setUpProviderFixture } from "./setUpProviderFixture";

// These assertions hold for the mocks and for the live services. `npm run test:live` runs them
// against each service whose key is set, where `mocks.setBehavior` has no effect.
const isLive = process.env.MODE === "live";
const getKey = (provider) =>
  isLive ? process.env[`LIVE_${provider.toUpperCase()}_KEY`] : "mock-key";
const providers = PROVIDER_IDS.filter(getKey);
if (providers.length === 0) throw new Error("Set at least one key, such as LIVE_OPENAI_KEY");

const { app, mocks, callProvider } = await setUpProviderFixture(
  isLive ? { providerBaseUrls: LIVE_PROVIDER_BASE_URLS } : {},
);

beforeEach(async () => {
  for (const provider of providers) await app.providerKeys.saveKey(provider, getKey(provider));
});

it.each(providers)("%s rejects a wrong key", async (provider) => {
  mocks.setBehavior(provider, { error: "invalid_key" });
  await app.providerKeys.saveKey(provider, "wrong-key");
  await expect(callProvider(provider)).rejects.toMatchObject({ code: "provider_invalid_key" });
});

it.each(CLOUD_ENGINE_IDS.filter(getKey))(
  "%s translates words and keeps markers",
  async (engine) => {
    mocks.setBehavior(engine, { answer: "<translation>Le chat {0} dort.</translation>" });
    const { maskedText, restoreTokens } = maskTokens("The cat %{Name} sleeps.", true);
    const answer = await app.translateText(engine, { text: maskedText, targetLanguage: "fr" });
    expect(restoreTokens(answer)).toEqual({
      text: expect.stringMatching(/chat/i),
      missingTokens: [],
      extraTokens: [],
    });
  },
);

describe.each(providers.filter(isAiProvider))("%s", (provider) => {
  it("returns titles as structured output", async () => {
    const prompt = "Suggest three titles for a poem about fog.";
    const answer = await app.generateText(provider, { prompt, responseFormat: "titles" });
    expect(extractTitles(answer, "")).toHaveLength(3);
  });

  it("describes an image", async () => {
    const bytes = readFileSync(new URL("../../apps/mobile/assets/icon.png", import.meta.url));
    expect(await app.analyzeImage(provider, { bytes, mediaType: "image/png" })).toMatch(/\w+ \w+/);
  });

  it("rejects an unknown model", async () => {
    mocks.setBehavior(provider, { error: "unknown_model" });
    await expect(app.generateText(provider, { model: "no-such-model" })).rejects.toMatchObject({
      code: "provider_unknown_model",
    });
  });
});

it.runIf(getKey("gemini"))("gemini speaks a dialogue", async () => {
  const turns = [
    { speaker: "S1", text: "Is the tide low?" },
    { speaker: "S2", text: "Yes, it is." },
  ];
  const script = { kind: "dialogue", voices: { S1: "Puck", S2: "Leda" }, turns };
  const audio = await inspectAudio(await app.synthesizeSpeech(script, "calm"));
  expect(audio).toMatchObject({ codec: "pcm-s16", sampleRate: 24_000 });
  expect(audio.durationSeconds).toBeGreaterThan(1);
});
