import { ApiError } from "@joinery/api-client/ApiError";
import type { ProviderId } from "@joinery/shared/providers/catalog";
import {
  ProviderFailure,
  type ProviderFailureCode,
} from "@joinery/shared/providers/ProviderFailure";
import { formatCount } from "../common/formatCount";
import { UserError } from "../common/UserError";

/** `{name}` stands for the provider's or engine's display name. */
const MESSAGES = {
  offline: "Offline",
  missingKey: "Add key in Settings",
  invalidKey: "{name} did not accept your key. Check it in Settings.",
  accessDenied: "Your {name} key is not allowed to do this. Check its permissions with {name}.",
  unknownModel: "{name} does not offer this model. Check the model in Settings.",
  quotaExceeded: "Your {name} quota or credit is used up. Check your plan with {name}.",
  rateLimited: "Too many requests. Wait a moment, then retry.",
  timeout: "{name} took too long.",
  truncated: "{name} stopped before the end. Try a shorter text.",
  refused: "{name} declined this request.",
  badRequest: "{name} could not process this request.",
  tooLong: "This is too large for {name}.",
  providerUnavailable: "{name} is not available right now.",
  serverUnavailable: "Can't reach the Joinery server.",
  serverBusy: "The Joinery server is busy. Wait a moment, then retry.",
  engineUnavailable: "{name} translation is not available on this device.",
  unsupportedLanguage: "{name} translation does not support these languages.",
  downloadFailed: "The language pack could not be downloaded.",
  engineFailed:
    "{name} translation didn't finish. The language may be unsupported, or its pack isn't downloaded.",
  dismissed: "The translator sent no text back. Choose Replace in it to bring the result here.",
  canceled: "Canceled",
  unexpected: "Something went wrong. Please try again.",
} as const;

export type ProviderErrorKind = keyof typeof MESSAGES;

const KINDS_BY_FAILURE_CODE: Record<ProviderFailureCode, ProviderErrorKind> = {
  provider_invalid_key: "invalidKey",
  provider_access_denied: "accessDenied",
  provider_quota_exceeded: "quotaExceeded",
  provider_rate_limited: "rateLimited",
  provider_unknown_model: "unknownModel",
  provider_timeout: "timeout",
  provider_truncated: "truncated",
  provider_refused: "refused",
  provider_bad_request: "badRequest",
  provider_unavailable: "providerUnavailable",
  engine_unavailable: "engineUnavailable",
  unsupported_language: "unsupportedLanguage",
  download_failed: "downloadFailed",
  engine_failed: "engineFailed",
  dismissed: "dismissed",
  canceled: "canceled",
};

/** Responses that our API produces without calling a provider. */
const KINDS_BY_STATUS: Record<number, ProviderErrorKind> = {
  400: "badRequest",
  413: "tooLong",
  429: "rateLimited",
  503: "serverBusy",
  504: "timeout",
};

const SETTINGS_KINDS: readonly ProviderErrorKind[] = ["missingKey", "invalidKey", "unknownModel"];

/** A failed translation, generation, synthesis or export. */
export class ProviderError extends UserError {
  /** True when the remedy is a key or model in Settings. */
  readonly isFixedInSettings: boolean;

  constructor(
    readonly kind: ProviderErrorKind,
    message: string,
    /** The provider whose key the call used. Undefined for a device engine or the encoder. */
    readonly provider?: ProviderId,
  ) {
    super(message);
    this.isFixedInSettings = SETTINGS_KINDS.includes(kind);
  }
}

export function createProviderError(
  kind: ProviderErrorKind,
  displayName: string,
  provider?: ProviderId,
): ProviderError {
  return new ProviderError(kind, MESSAGES[kind].replaceAll("{name}", displayName), provider);
}

export function classifyError(error: unknown): ProviderErrorKind {
  if (error instanceof ProviderFailure) return KINDS_BY_FAILURE_CODE[error.code];
  if (!(error instanceof ApiError)) return "unexpected";
  return (
    KINDS_BY_FAILURE_CODE[error.code as ProviderFailureCode] ??
    KINDS_BY_STATUS[error.status ?? 0] ??
    "serverUnavailable"
  );
}

/** Throws a `tooLong` error that states `maxLength`. */
export function assertTextLength(text: string, maxLength: number, displayName: string): void {
  if (text.length <= maxLength) return;
  throw new ProviderError(
    "tooLong",
    `${displayName} takes up to ${formatCount(maxLength, "character")}. This text has ${formatCount(text.length, "character")}.`,
  );
}
