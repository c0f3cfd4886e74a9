import { createProviderClients } from "@joinery/api-client/providers/createProviderClients";
import { expect, it } from "vitest";
import { createSwitchableProviders } from "../../dev/mobile/src/providers/createSwitchableProviders";
import { createProviderControls } from "../../dev/mobile/src/providers/providerControls";
import { launchProviderApp } from "./launchProviderApp";
import { setUpProviderFixture } from "./setUpProviderFixture";

const { server, mocks } = await setUpProviderFixture();

it.each([
  { input: {}, expected: [] },
  { input: { mode: "real" }, expected: ["deepl", "openai", "xai", "gemini"] },
])("the development app with $input sends requests to $expected", async ({ input, expected }) => {
  const controls = createProviderControls();
  controls.setState({ latencyMs: 0, ...input });
  const clients = createSwitchableProviders(createProviderClients(server.url), controls);
  const app = await launchProviderApp(server.url, clients);
  await app.translateText("deepl");
  await app.generateText("openai");
  await app.analyzeImage("xai", { bytes: new Uint8Array(3), mediaType: "image/png" });
  await app.synthesizeSpeech({ kind: "monologue", voice: "Kore", text: "Hello" });
  expect(mocks.requests.map(({ provider }) => provider)).toEqual(expected);
});
