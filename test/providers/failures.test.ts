import { PROVIDER_IDS } from "@joinery/shared/providers/catalog";
import { PROVIDER_KEY_HEADER } from "@joinery/shared/providers/payloads";
import { describe, expect, it, vi } from "vitest";
import { postJson } from "../servers/apiRequests";
import { buildMockErrors, MOCK_ERROR_VARIANTS } from "./mockErrors";
import { setUpProviderFixture } from "./setUpProviderFixture";

const { server, mocks, callProvider } = await setUpProviderFixture();
const shortTimeoutFixture = await setUpProviderFixture({ providerTimeoutMs: 100 });

const UNENDING_DELAY = { delayMs: 600_000 };

describe.each(PROVIDER_IDS)("%s", (provider) => {
  it.each(Object.keys(buildMockErrors("")[provider]))(
    "reports %s without a retry",
    async (error) => {
      mocks.setBehavior(provider, { error });
      await expect(callProvider(provider)).rejects.toMatchObject({ code: `provider_${error}` });
      expect(mocks.requests).toHaveLength(1);
    },
  );

  it.each([
    { name: "an HTML page", input: () => new Response("<h1>Maintenance</h1>") },
    { name: "an empty object", input: () => Response.json({}) },
    { name: "a redirect", input: () => Response.redirect(`${mocks.baseUrls.google}/moved`, 307) },
  ])("reports $name as unavailable", async ({ input }) => {
    mocks.setBehavior(provider, { createResponse: input });
    await expect(callProvider(provider)).rejects.toMatchObject({ code: "provider_unavailable" });
  });

  it("cancels the upstream call when the client disconnects", async () => {
    mocks.setBehavior(provider, UNENDING_DELAY);
    const controller = new AbortController();
    const result = callProvider(provider, "Hello", controller.signal);
    await vi.waitUntil(() => mocks.requests.length === 1, 10_000);
    controller.abort();
    await expect(result).rejects.toMatchObject({ code: "canceled" });
    await expect.poll(() => mocks.requests[0].wasAborted, { timeout: 10_000 }).toBe(true);
  });

  it("reports the server's timeout", async () => {
    shortTimeoutFixture.mocks.setBehavior(provider, UNENDING_DELAY);
    await expect(shortTimeoutFixture.callProvider(provider)).rejects.toMatchObject({
      code: "provider_timeout",
    });
    expect(JSON.parse(shortTimeoutFixture.server.logLines.at(-1))).toMatchObject({ status: 504 });
  });
});

it.each(MOCK_ERROR_VARIANTS)(
  "recognizes %s's %s in variant %#",
  async (provider, error, { status, body }) => {
    mocks.setBehavior(provider, { createResponse: () => Response.json(body, { status }) });
    await expect(callProvider(provider)).rejects.toMatchObject({ code: `provider_${error}` });
  },
);

it("does not answer a provider's 401 with 401", async () => {
  mocks.setBehavior("openai", { error: "invalid_key" });
  const response = await postJson(
    `${server.url}/providers/translate`,
    { provider: "openai", text: "Hello", targetLanguage: "ja" },
    { [PROVIDER_KEY_HEADER]: "revoked" },
  );
  expect(response.status).toBe(424);
  expect(await response.json()).toMatchObject({ error: { code: "provider_invalid_key" } });
});
