import { isAiProvider, type ProviderId } from "@joinery/shared/providers/catalog";
import type { UpstreamFailureCode } from "@joinery/shared/providers/ProviderFailure";

/** Client errors whose status alone is ambiguous or misleading. The first match wins. */
const BODY_RULES: Record<ProviderId, [RegExp, UpstreamFailureCode][]> = {
  openai: [
    [/insufficient_quota|billing_hard_limit_reached|billing_not_active/, "provider_quota_exceeded"],
    [/credit_balance_exhausted|(spend|usage)_limit_exceeded/, "provider_quota_exceeded"],
    [/model_not_found/, "provider_unknown_model"],
    [/content_policy_violation|invalid_prompt/, "provider_refused"],
  ],
  anthropic: [
    [/enforced_spend_limit_reached|credit balance|usage limits/i, "provider_quota_exceeded"],
  ],
  gemini: [
    [/API_KEY_INVALID|reported as leaked/, "provider_invalid_key"],
    // Per-minute and daily limits share a status and message; only the quota id differs.
    [/PerDay|credits are depleted|spending cap/, "provider_quota_exceeded"],
    [/FAILED_PRECONDITION/, "provider_access_denied"],
  ],
  xai: [
    [/incorrect API key/i, "provider_invalid_key"],
    [/(any|available) credits|spending limit/i, "provider_quota_exceeded"],
    [/model not found/i, "provider_unknown_model"],
  ],
  google: [
    [/API_KEY_INVALID/, "provider_invalid_key"],
    [/daily ?limit ?exceeded/i, "provider_quota_exceeded"],
    [/rate ?limit ?exceeded/i, "provider_rate_limited"],
  ],
  deepl: [],
};

const CODES_BY_STATUS: Record<number, UpstreamFailureCode> = {
  401: "provider_invalid_key",
  402: "provider_quota_exceeded",
  403: "provider_access_denied",
  429: "provider_rate_limited",
  456: "provider_quota_exceeded",
};

export function classifyErrorResponse(
  provider: ProviderId,
  status: number,
  body: string,
): UpstreamFailureCode {
  if (status === 408 || status === 504) return "provider_timeout";
  if (status < 400 || status >= 500) return "provider_unavailable";
  if (status === 404)
    return isAiProvider(provider) ? "provider_unknown_model" : "provider_unavailable";
  if (status === 403 && provider === "deepl") return "provider_invalid_key";
  const bodyRule = BODY_RULES[provider].find(([pattern]) => pattern.test(body));
  return bodyRule?.[1] ?? CODES_BY_STATUS[status] ?? "provider_bad_request";
}
