/** The `error.code` values with which the API reports a failed provider call. */
export const UPSTREAM_FAILURE_CODES = [
  "provider_invalid_key",
  "provider_access_denied",
  "provider_quota_exceeded",
  "provider_rate_limited",
  "provider_unknown_model",
  "provider_timeout",
  "provider_truncated",
  "provider_refused",
  "provider_bad_request",
  "provider_unavailable",
] as const;

export type UpstreamFailureCode = (typeof UPSTREAM_FAILURE_CODES)[number];

type DeviceFailureCode =
  | "engine_unavailable"
  | "unsupported_language"
  | "download_failed"
  | "engine_failed"
  | "dismissed"
  | "canceled";

export type ProviderFailureCode = UpstreamFailureCode | DeviceFailureCode;

/** An expected failure of a provider or device engine. It holds no request data. */
export class ProviderFailure extends Error {
  constructor(readonly code: ProviderFailureCode) {
    super(`Provider call failed: code=${code}`);
    this.name = "ProviderFailure";
  }
}
