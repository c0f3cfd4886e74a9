import type { ProviderId } from "@joinery/shared/providers/catalog";

export type MockError =
  | "invalid_key"
  | "access_denied"
  | "quota_exceeded"
  | "rate_limited"
  | "unknown_model"
  | "bad_request"
  | "unavailable";

type ErrorResponse = { status: number; body: object };

function buildOpenAiError(status: number, type: string, code: string | null, message: string) {
  return { status, body: { error: { message, type, param: null, code } } };
}

function buildAnthropicError(status: number, type: string, message: string, details?: object) {
  return { status, body: { type: "error", error: { type, message, details } } };
}

function buildGoogleError(code: number, status: string, message: string, details: object[] = []) {
  return { status: code, body: { error: { code, message, status, details } } };
}

function buildXaiError(status: number, code: string, error: string) {
  return { status, body: { code, error } };
}

function buildGeminiQuotaError(quotaId: string) {
  return buildGoogleError(429, "RESOURCE_EXHAUSTED", "You exceeded your current quota.", [
    { "@type": "type.googleapis.com/google.rpc.QuotaFailure", violations: [{ quotaId }] },
  ]);
}

/** Cloud Translation v2 reports quotas in Google's older format, which has no `status`. */
function buildTranslateQuotaError(reason: string, message: string) {
  const errors = [{ message, domain: "usageLimits", reason }];
  return { status: 403, body: { error: { code: 403, message, errors } } };
}

/** Further responses with which a provider reports one of its errors. */
export const MOCK_ERROR_VARIANTS: [ProviderId, MockError, ErrorResponse][] = [
  [
    "anthropic",
    "quota_exceeded",
    buildAnthropicError(429, "rate_limit_error", "Monthly threshold crossed.", {
      error_code: "enforced_spend_limit_reached",
    }),
  ],
  [
    "anthropic",
    "quota_exceeded",
    buildAnthropicError(
      400,
      "invalid_request_error",
      "You have reached your specified API usage limits.",
    ),
  ],
  ["openai", "quota_exceeded", buildOpenAiError(429, "requests", "credit_balance_exhausted", "")],
  [
    "openai",
    "quota_exceeded",
    buildOpenAiError(429, "requests", "project_spend_limit_exceeded", ""),
  ],
  [
    "gemini",
    "invalid_key",
    buildGoogleError(403, "PERMISSION_DENIED", "Your API key was reported as leaked."),
  ],
  [
    "gemini",
    "quota_exceeded",
    buildGoogleError(429, "RESOURCE_EXHAUSTED", "Your prepayment credits are depleted."),
  ],
  [
    "gemini",
    "access_denied",
    buildGoogleError(400, "FAILED_PRECONDITION", "The free tier is not available in your country."),
  ],
  [
    "xai",
    "quota_exceeded",
    buildXaiError(
      403,
      "permission-denied",
      "Your newly created team doesn't have any credits yet.",
    ),
  ],
];

/** Returns each provider's error responses. Some quote `apiKey`, so that a leak is detectable. */
export function buildMockErrors(
  apiKey: string,
): Record<ProviderId, Partial<Record<MockError, ErrorResponse>>> {
  const keyMessage = `Incorrect API key provided: ${apiKey}.`;
  const googleErrors = {
    invalid_key: buildGoogleError(400, "INVALID_ARGUMENT", "API key not valid.", [
      { "@type": "type.googleapis.com/google.rpc.ErrorInfo", reason: "API_KEY_INVALID" },
    ]),
    access_denied: buildGoogleError(
      403,
      "PERMISSION_DENIED",
      `Consumer 'api_key:${apiKey}' has been suspended.`,
    ),
    bad_request: buildGoogleError(400, "INVALID_ARGUMENT", "Invalid value."),
    unavailable: buildGoogleError(503, "UNAVAILABLE", "The service is unavailable."),
  };
  const invalidRequest = "invalid_request_error";
  const invalidArgument = "invalid-argument";
  const exhausted = "Some resource has been exhausted";
  return {
    openai: {
      invalid_key: buildOpenAiError(401, invalidRequest, "invalid_api_key", keyMessage),
      access_denied: buildOpenAiError(403, "request_forbidden", null, "Region not supported."),
      quota_exceeded: buildOpenAiError(
        429,
        "insufficient_quota",
        "insufficient_quota",
        "No quota.",
      ),
      rate_limited: buildOpenAiError(429, "requests", "rate_limit_exceeded", "Rate limit reached."),
      unknown_model: buildOpenAiError(400, invalidRequest, "model_not_found", "No such model."),
      bad_request: buildOpenAiError(400, invalidRequest, "invalid_value", "Invalid value."),
      unavailable: buildOpenAiError(500, "server_error", null, "The server had an error."),
    },
    anthropic: {
      invalid_key: buildAnthropicError(401, "authentication_error", "invalid x-api-key"),
      access_denied: buildAnthropicError(403, "permission_error", "No permission."),
      quota_exceeded: buildAnthropicError(400, invalidRequest, "Your credit balance is too low."),
      rate_limited: buildAnthropicError(429, "rate_limit_error", "Rate limit exceeded."),
      unknown_model: buildAnthropicError(404, "not_found_error", "model: unknown"),
      bad_request: buildAnthropicError(400, invalidRequest, "Could not process image"),
      unavailable: buildAnthropicError(529, "overloaded_error", "Overloaded"),
    },
    gemini: {
      ...googleErrors,
      quota_exceeded: buildGeminiQuotaError("GenerateRequestsPerDayPerProjectPerModel-FreeTier"),
      rate_limited: buildGeminiQuotaError("GenerateRequestsPerMinutePerProjectPerModel-FreeTier"),
      unknown_model: buildGoogleError(404, "NOT_FOUND", "The model is not found."),
    },
    xai: {
      invalid_key: buildXaiError(400, invalidArgument, keyMessage),
      access_denied: buildXaiError(403, "The caller does not have permission", "Key is blocked."),
      quota_exceeded: buildXaiError(429, exhausted, "Your team has used all available credits."),
      rate_limited: buildXaiError(429, exhausted, "Too many requests."),
      unknown_model: buildXaiError(400, invalidArgument, "Model not found: unknown"),
      bad_request: buildXaiError(400, invalidArgument, "Invalid image."),
      unavailable: buildXaiError(503, "The service is currently unavailable", "Try again."),
    },
    google: {
      ...googleErrors,
      quota_exceeded: buildTranslateQuotaError("dailyLimitExceeded", "Daily Limit Exceeded"),
      rate_limited: buildTranslateQuotaError("userRateLimitExceeded", "User Rate Limit Exceeded"),
    },
    deepl: {
      invalid_key: { status: 403, body: { message: "Forbidden" } },
      quota_exceeded: { status: 456, body: { message: "Quota exceeded" } },
      rate_limited: { status: 429, body: { message: "Too many requests" } },
      bad_request: { status: 400, body: { message: "Bad request" } },
      unavailable: { status: 503, body: { message: "Service unavailable" } },
    },
  };
}
