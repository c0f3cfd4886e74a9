import type { ProviderId } from "@joinery/shared/providers/catalog";
import { ProviderFailure } from "@joinery/shared/providers/ProviderFailure";
import { classifyErrorResponse } from "./classifyErrorResponse";
import type { ProviderBaseUrls } from "./providerSettings";

/** What a provider client needs for one request. */
export interface UpstreamCall {
  apiKey: string;
  baseUrls: ProviderBaseUrls;
  /** Aborts on timeout and when our client disconnects. */
  signal: AbortSignal;
}

export interface SdkProviderSettings {
  apiKey: string;
  baseURL: string;
  fetch: typeof fetch;
}

/** A retry would spend the user's money again, so retrying is the user's decision. */
export const SDK_CALL_OPTIONS = { maxRetries: 0, telemetry: { isEnabled: false } } as const;

/** Following a redirect would forward the text and custom key headers to another host. */
const fetchWithoutRedirects: typeof fetch = (input, init) =>
  fetch(input, { ...init, redirect: "error" });

/** The SDK reads the environment for an omitted key or base URL, so both are always set. */
export function buildSdkSettings(provider: ProviderId, call: UpstreamCall): SdkProviderSettings {
  return { apiKey: call.apiKey, baseURL: call.baseUrls[provider], fetch: fetchWithoutRedirects };
}

export async function postJson(
  provider: ProviderId,
  request: { url: string; headers?: Record<string, string>; body: object; signal: AbortSignal },
): Promise<unknown> {
  const response = await fetchWithoutRedirects(request.url, {
    method: "POST",
    headers: { "Content-Type": "application/json", ...request.headers },
    body: JSON.stringify(request.body),
    signal: request.signal,
  });
  if (response.ok) return response.json();
  throw new ProviderFailure(
    classifyErrorResponse(provider, response.status, await response.text()),
  );
}
