import { isAiProvider, type ProviderId } from "@joinery/shared/providers/catalog";
import { afterAll, afterEach, expect } from "vitest";
import { startTestServer } from "../servers/startTestServer";
import { launchProviderApp } from "./launchProviderApp";

/** Connects one app to one server for a test file, and fails a test that breaks a contract. */
export async function setUpProviderFixture(overrides?: Parameters<typeof startTestServer>[0]) {
  const server = await startTestServer(overrides);
  const app = await launchProviderApp(server.url);
  const mocks = server.providerMocks;

  afterEach(async () => {
    const contractViolations = [...mocks.contractViolations];
    mocks.resetState();
    await server.resetRateLimits();
    expect(contractViolations).toEqual([]);
  });
  afterAll(server.stop);

  return {
    server,
    app,
    mocks,
    /** Generates with a language model, and translates with Google or DeepL. */
    callProvider: (provider: ProviderId, text = "Hello", signal?: AbortSignal) =>
      isAiProvider(provider)
        ? app.generateText(provider, { prompt: text, signal })
        : app.translateText(provider, { text, signal }),
  };
}
