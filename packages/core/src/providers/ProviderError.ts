import { ApiError } from "@joinery/api-client/ApiError";
import type { ProviderId } from "@joinery/shared/providers/catalog";
import { ProviderFailure, UPSTREAM_FAILURE_CODES } from "@joinery/shared/providers/ProviderFailure";
import { AbortError } from "@joinery/shared/runAbortable";
import { formatCount } from "../common/formatCount";
import { UserError } from "../common/UserError";

/** `{name}` stands for the provider's or engine's display name. */
const MESSAGES = {
  offline: "Offline",
  missing_key: "Add key in Settings",
  provider_invalid_key: "{name} did not accept your key. Check it in Settings.",
  provider_access_denied:
    "Your {name} key is not allowed to do this. Check its permissions with {name}.",
  provider_unknown_model: "{name} does not offer this model. Check the model in Settings.",
  provider_quota_exceeded: "Your {name} quota or credit is used up. Check your plan with {name}.",
  provider_rate_limited: "Too many requests. Wait a moment, then retry.",
  provider_timeout: "{name} took too long.",
  provider_truncated: "{name} stopped before the end. Try a shorter text.",
  provider_refused: "{name} declined this request.",
  provider_bad_request: "{name} could not process this request.",
  too_long: "This is too large for {name}.",
  provider_unavailable: "{name} is not available right now.",
  server_unavailable: "Can't reach the Joinery server.",
  server_busy: "The Joinery server is busy. Wait a moment, then retry.",
  engine_unavailable: "{name} translation is not available on this device.",
  unsupported_language: "{name} translation does not support these languages.",
  download_failed: "The language pack could not be downloaded.",
  engine_failed:
    "{name} translation didn't finish. The language may be unsupported, or its pack isn't downloaded.",
  dismissed: "The translator sent no text back. Choose Replace in it to bring the result here.",
  canceled: "Canceled",
  unexpected: "Something went wrong. Please try again.",
} as const;

export type ProviderErrorCode = keyof typeof MESSAGES;

/** Responses that our API produces without calling a provider. */
const CODES_BY_STATUS: Record<number, ProviderErrorCode> = {
  400: "provider_bad_request",
  413: "too_long",
  429: "provider_rate_limited",
  503: "server_busy",
  504: "provider_timeout",
};

const SETTINGS_CODES: readonly ProviderErrorCode[] = [
  "missing_key",
  "provider_invalid_key",
  "provider_unknown_model",
];

/** A failed translation, generation, synthesis or export. */
export class ProviderError extends UserError {
  /** True when the remedy is a key or model in Settings. */
  readonly isFixedInSettings: boolean;

  constructor(
    readonly code: ProviderErrorCode,
    message: string,
    /** The provider whose key the call used. Undefined for a device engine or the encoder. */
    readonly provider?: ProviderId,
    /** The revision of that key when the call began. A later one outdates the error. */
    readonly keyRevision?: number,
  ) {
    super(message);
    this.isFixedInSettings = SETTINGS_CODES.includes(code);
  }
}

export function createProviderError(
  code: ProviderErrorCode,
  displayName: string,
  provider?: ProviderId,
  keyRevision?: number,
): ProviderError {
  const message = MESSAGES[code].replaceAll("{name}", displayName);
  return new ProviderError(code, message, provider, keyRevision);
}

export function classifyError(error: unknown): ProviderErrorCode {
  if (error instanceof ProviderFailure) return error.code;
  if (error instanceof AbortError)
    return error.reason === "timeout" ? "provider_timeout" : "canceled";
  if (!(error instanceof ApiError)) return "unexpected";
  return (
    UPSTREAM_FAILURE_CODES.find((code) => code === error.code) ??
    CODES_BY_STATUS[error.status ?? 0] ??
    "server_unavailable"
  );
}

/** Throws a `tooLong` error that states `maxLength`. */
export function assertTextLength(text: string, maxLength: number, displayName: string): void {
  if (text.length <= maxLength) return;
  throw new ProviderError(
    "too_long",
    `${displayName} takes up to ${formatCount(maxLength, "character")}. This text has ${formatCount(text.length, "character")}.`,
  );
}
