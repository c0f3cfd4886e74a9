interface ApiErrorDetails {
  /**
   * The server's `error.code`, or `network`, `timeout`, `canceled`, `invalid_response` or
   * `unsupported_protocol_version`.
   */
  code: string;
  /** HTTP status; absent when no response arrived. */
  status?: number;
  /** The response's `Retry-After` header. */
  retryAfterMs?: number;
}

/** A failed API call. It holds no request data, so it is safe to log. */
export class ApiError extends Error {
  readonly code: string;
  readonly status: number | undefined;
  readonly retryAfterMs: number | undefined;

  constructor({ code, status, retryAfterMs }: ApiErrorDetails) {
    super(`API request failed: code=${code}, status=${status ?? "none"}`);
    this.name = "ApiError";
    this.code = code;
    this.status = status;
    this.retryAfterMs = retryAfterMs;
  }
}

export function isLinkFailure({ code }: ApiError): boolean {
  return code === "network" || code === "timeout";
}

export function isServerBusy({ status }: ApiError): boolean {
  return status === 429 || status === 503;
}
