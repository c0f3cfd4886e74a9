import { PROVIDER_IDS } from "@joinery/shared/providers/catalog";
import { PROVIDER_KEY_HEADER } from "@joinery/shared/providers/payloads";
import { describe, expect, it, vi } from "vitest";
import { postJson } from "../servers/apiRequests";
import { buildMockErrors } from "./mockErrors";
import { setUpProviderFixture } from "./setUpProviderFixture";

const { server, mocks, callProvider } = await setUpProviderFixture();
const shortTimeoutFixture = await setUpProviderFixture({ providerTimeoutMs: 100 });

const EXPECTED_KINDS = {
  invalid_key: "invalidKey",
  access_denied: "accessDenied",
  quota_exceeded: "quotaExceeded",
  rate_limited: "rateLimited",
  unknown_model: "unknownModel",
  bad_request: "badRequest",
  unavailable: "providerUnavailable",
};
const UNENDING_DELAY = { delayMs: 600_000 };

describe.each(PROVIDER_IDS)("%s", (provider) => {
  it.each(Object.keys(buildMockErrors("")[provider]))(
    "reports %s without a retry",
    async (error) => {
      mocks.setBehavior(provider, { error });
      await expect(callProvider(provider)).rejects.toMatchObject({ kind: EXPECTED_KINDS[error] });
      expect(mocks.requests).toHaveLength(1);
    },
  );

  it.each([
    { name: "an HTML page", input: () => new Response("<h1>Maintenance</h1>") },
    { name: "an empty object", input: () => Response.json({}) },
    { name: "a redirect", input: () => Response.redirect(`${mocks.baseUrls.google}/moved`, 307) },
  ])("reports $name as unavailable", async ({ input }) => {
    mocks.setBehavior(provider, { createResponse: input });
    await expect(callProvider(provider)).rejects.toMatchObject({ kind: "providerUnavailable" });
  });

  it("cancels the upstream call when the client disconnects", async () => {
    mocks.setBehavior(provider, UNENDING_DELAY);
    const controller = new AbortController();
    const result = callProvider(provider, "Hello", controller.signal);
    await vi.waitUntil(() => mocks.requests.length === 1, 10_000);
    controller.abort();
    await expect(result).rejects.toMatchObject({ kind: "canceled" });
    await expect.poll(() => mocks.requests[0].wasAborted, { timeout: 10_000 }).toBe(true);
  });

  it("reports the server's timeout", async () => {
    shortTimeoutFixture.mocks.setBehavior(provider, UNENDING_DELAY);
    await expect(shortTimeoutFixture.callProvider(provider)).rejects.toMatchObject({
      kind: "timeout",
    });
    expect(JSON.parse(shortTimeoutFixture.server.logLines.at(-1))).toMatchObject({ status: 504 });
  });
});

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
