import { setTimeout as delay } from "node:timers/promises";
import { startHttpServer } from "@joinery/server/lifecycle/startHttpServer";
import type { ProviderBaseUrls } from "@joinery/server/providers/providerSettings";
import type { ProviderId } from "@joinery/shared/providers/catalog";
import { Hono } from "hono";
import { anthropicEndpoint } from "./anthropicEndpoint";
import { geminiEndpoint } from "./geminiEndpoint";
import type { MockInput, MockOutcome } from "./mockEndpoint";
import { buildMockErrors, type MockError } from "./mockErrors";
import { createResponsesEndpoint } from "./responsesEndpoint";
import { deeplEndpoint, googleEndpoint } from "./translationEndpoints";

const ENDPOINTS = [
  createResponsesEndpoint("openai"),
  createResponsesEndpoint("xai"),
  anthropicEndpoint,
  geminiEndpoint,
  deeplEndpoint,
  googleEndpoint,
];

interface MockBehavior {
  delayMs?: number;
  error?: MockError;
  outcome?: MockOutcome;
  /** Replaces the default answer, `<provider> mock: <text>`. */
  answer?: string;
  /** Replaces the whole HTTP response. */
  createResponse?(): Response;
}

interface MockRequest extends MockInput {
  provider: ProviderId;
  http: { url: string; headers: Record<string, string>; body: unknown };
  /** True when our server closed the connection during `delayMs`. */
  wasAborted: boolean;
}

function buildDefaultAnswer({ provider, text, responseSchema }: MockRequest) {
  if (responseSchema) return JSON.stringify({ titles: [`${provider} mock: ${text}`] });
  const sourceText = text.match(/^<(source-\w+)>\n(.*)\n<\/\1>$/s)?.[2];
  return sourceText === undefined
    ? `${provider} mock: ${text}`
    : `<translation>${provider} mock: ${sourceText}</translation>`;
}

/** Serves all six providers on one ephemeral loopback port. A request off contract gets a 400. */
export async function startProviderMocks() {
  const requests: MockRequest[] = [];
  const contractViolations: string[] = [];
  const behaviors = new Map<ProviderId | "all", MockBehavior>();
  const app = new Hono();

  for (const { provider, path, parseRequest, buildResponse } of ENDPOINTS) {
    app.post(path, async ({ req }) => {
      if (req.header("Content-Type") !== "application/json") throw new Error("Expected JSON");
      const http = { url: req.url, headers: req.header(), body: await req.json() };
      const request = { ...parseRequest(req, http.body), provider, http, wasAborted: false };
      requests.push(request);
      const behavior = { ...behaviors.get("all"), ...behaviors.get(provider) };
      if (behavior.delayMs) {
        const { signal } = req.raw;
        request.wasAborted = await delay(behavior.delayMs, false, { signal }).catch(() => true);
      }
      if (behavior.createResponse) return behavior.createResponse();
      if (behavior.error) {
        const response = buildMockErrors(request.apiKey)[provider][behavior.error];
        if (!response) throw new Error(`${provider} has no ${behavior.error} response`);
        return Response.json(response.body, { status: response.status });
      }
      const { answer = buildDefaultAnswer(request), outcome = "complete" } = behavior;
      return Response.json(buildResponse(answer, outcome, request));
    });
  }
  app.all("*", () => {
    throw new Error("Unknown endpoint");
  });
  app.onError((error, { req }) => {
    // A request that was canceled in transit has an incomplete body, which is no violation.
    if (!req.raw.signal.aborted)
      contractViolations.push(`${req.method} ${req.path}: ${error.message}`);
    return Response.json({ message: error.message }, { status: 400 });
  });
  const { url, stop } = await startHttpServer(app, "127.0.0.1", 0);

  return {
    baseUrls: {
      openai: `${url}/openai/v1`,
      anthropic: `${url}/anthropic/v1`,
      gemini: `${url}/gemini/v1beta`,
      xai: `${url}/xai/v1`,
      deepl: `${url}/deepl/pro/v2`,
      deeplFree: `${url}/deepl/free/v2`,
      google: `${url}/google`,
    } satisfies ProviderBaseUrls,
    /** Every request that met its provider's contract, in order of arrival. */
    requests,
    contractViolations,
    setBehavior(provider: ProviderId | "all", behavior: MockBehavior) {
      behaviors.set(provider, behavior);
    },
    resetState() {
      requests.length = 0;
      contractViolations.length = 0;
      behaviors.clear();
    },
    stop,
  };
}
