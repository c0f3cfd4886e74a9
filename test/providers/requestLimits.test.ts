import { PROVIDER_KEY_HEADER } from "@joinery/shared/providers/payloads";
import { afterEach, expect, it, vi } from "vitest";
import { postJson } from "../servers/apiRequests";
import { startUpload } from "../servers/startUpload";
import { KEY_PREFIX } from "./launchProviderApp";
import { setUpProviderFixture } from "./setUpProviderFixture";

const { server, app, mocks } = await setUpProviderFixture();

const BODY = { provider: "gemini", model: "gemini-3.8-flash", prompt: "Hello" };
/** A request to this address of the mock server is recorded as a contract violation. */
const UNEXPECTED_URL = `${mocks.baseUrls.google}/unexpected`;

function postProviderRequest(route, body, headers = { [PROVIDER_KEY_HEADER]: "key" }) {
  return postJson(`${server.url}/providers/${route}`, { ...BODY, ...body }, headers);
}

afterEach(vi.unstubAllEnvs);

it.each([{}, { [PROVIDER_KEY_HEADER]: "" }, { [PROVIDER_KEY_HEADER]: "two words" }])(
  "refuses the headers %j instead of using a key from the environment",
  async (headers) => {
    vi.stubEnv("GOOGLE_GENERATIVE_AI_API_KEY", "environment-key");
    expect((await postProviderRequest("generate", {}, headers)).status).toBe(400);
    expect(mocks.requests).toEqual([]);
  },
);

it.each(["openai", "anthropic"])("ignores the environment's settings for %s", async (provider) => {
  vi.stubEnv(`${provider.toUpperCase()}_BASE_URL`, UNEXPECTED_URL);
  vi.stubEnv(`${provider.toUpperCase()}_API_KEY`, "environment-key");
  await app.generateText(provider);
  expect(mocks.requests).toMatchObject([{ provider, apiKey: KEY_PREFIX + provider }]);
});

it("has mocks that record an unknown path, a missing key and a wrong body", async () => {
  const translateUrl = `${mocks.baseUrls.google}/language/translate/v2`;
  await postJson(UNEXPECTED_URL, {});
  await postJson(translateUrl, { q: ["Hello"], target: "ja", format: "text" });
  await postJson(`${translateUrl}?key=key`, { q: ["Hello"], target: "ja" });
  expect(mocks.contractViolations.splice(0)).toHaveLength(3);
});

it("ignores a base URL in the request", async () => {
  const baseUrls = { gemini: UNEXPECTED_URL };
  await postProviderRequest("generate", { baseURL: UNEXPECTED_URL, baseUrls });
  expect(mocks.requests).toMatchObject([{ provider: "gemini" }]);
});

it.each([
  { route: "generate", input: { model: "../files" } },
  { route: "generate", input: { model: "a?alt=sse" } },
  { route: "generate", input: { model: "a%2Fb" } },
  { route: "generate", input: { provider: "deepl" } },
  { route: "generate", input: { prompt: " \n" } },
  { route: "translate", input: { text: "Hello", targetLanguage: "pirate speak" } },
  { route: "analyze-image", input: { image: { mediaType: "image/png", base64: UNEXPECTED_URL } } },
  { route: "analyze-image", input: { image: { mediaType: "application/pdf", base64: "AAAA" } } },
  { route: "speech", input: { script: { kind: "monologue", voice: "Nobody", text: "Hello" } } },
])("refuses $input on $route", async ({ route, input }) => {
  const response = await postProviderRequest(route, input);
  expect(await response.json()).toMatchObject({ error: { code: "invalid_request" } });
  expect(mocks.requests).toEqual([]);
});

it.each(["translate", "generate", "analyze-image", "speech"])(
  "refuses an oversized body on %s",
  async (route) => {
    const { status } = startUpload(`${server.url}/providers/${route}`, {
      "Content-Length": 8_000_000,
    });
    expect(await status).toBe(413);
  },
);

it("checks the number of turns before their content", async () => {
  const script = {
    kind: "dialogue",
    voices: { S1: "Kore", S2: "Puck" },
    turns: Array(80_000).fill({}),
  };
  const { error } = await (await postProviderRequest("speech", { script })).json();

  expect(error).toEqual({
    code: "invalid_request",
    message: expect.stringMatching(/^script\.turns: Too big/),
  });
});

it("refuses a third concurrent photo of the largest size before its upload", async () => {
  const uploads = [1, 2, 3].map(() =>
    startUpload(`${server.url}/providers/analyze-image`, { "Content-Length": 7_000_000 }),
  );

  expect(await Promise.race(uploads.map(({ status }) => status))).toBe(429);
});

it("limits each route's rate separately, and allows one speech request per sentence", async () => {
  const image = { bytes: new Uint8Array(3), mediaType: "image/png" };
  await Promise.all(Array.from({ length: 30 }, () => app.analyzeImage("openai", image)));
  await expect(app.analyzeImage("openai", image)).rejects.toMatchObject({
    code: "provider_rate_limited",
  });
  expect(mocks.requests).toHaveLength(30);

  const script = { kind: "monologue", voice: "Kore", text: "Go." };
  for (let index = 0; index < 130; index += 1) await app.synthesizeSpeech(script);
  expect(mocks.requests).toHaveLength(160);
});
