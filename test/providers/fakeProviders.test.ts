import { createProviderClients } from "@joinery/api-client/providers/createProviderClients";
import { beforeEach, expect, it } from "vitest";
import { createSwitchableProviders } from "../../dev/mobile/src/providers/createSwitchableProviders";
import { createProviderControls } from "../../dev/mobile/src/providers/providerControls";
import { inspectAudio } from "./inspectAudio";
import { launchProviderApp } from "./launchProviderApp";
import { setUpProviderFixture } from "./setUpProviderFixture";

const { server, mocks } = await setUpProviderFixture();
const controls = createProviderControls();
const clients = createSwitchableProviders(createProviderClients(server.url), controls);
const app = await launchProviderApp(server.url, clients);

beforeEach(() => {
  controls.setState({ ...controls.getInitialState(), latencyMs: 0 });
  app.setOnline(true);
});

it("calls no provider until the mode is real", async () => {
  expect(await app.translateText("deepl")).toBe("DeepL ja: Hello");
  expect(await app.generateText("xai")).toBe("Notes on Hello\nIdeas for Hello\nA study of Hello");
  expect(await app.analyzeImage("xai", { bytes: new Uint8Array(9) })).toContain("9 bytes");
  expect(mocks.requests).toEqual([]);

  controls.setState({ mode: "real" });
  expect(await app.translateText("deepl")).toBe("deepl mock: Hello");
});

it("forces a failure for the selected provider only", async () => {
  controls.setState({ forcedFailure: "provider_quota_exceeded", failureTarget: "deepl" });
  await expect(app.translateText("deepl")).rejects.toMatchObject({ kind: "quotaExceeded" });
  expect(await app.translateText("google")).toBe("Google ja: Hello");
});

it("reports Offline with the fakes", async () => {
  app.setOnline(false);
  await expect(app.translateText("deepl")).rejects.toThrow("Offline");
});

it.each([
  { input: 10, expected: 0.5 },
  { input: 60, expected: 3 },
])("speaks $input characters in $expected s", async ({ input, expected }) => {
  const script = { kind: "monologue", voice: "Kore", text: "a".repeat(input) };
  expect(await inspectAudio(await app.synthesizeSpeech(script))).toMatchObject({
    codec: "pcm-s16",
    durationSeconds: expected,
  });
});
