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

export function isLinkFailure(error: unknown): boolean {
  return error instanceof ApiError && (error.code === "network" || error.code === "timeout");
}

export function isServerBusy(error: unknown): boolean {
  return error instanceof ApiError && (error.status === 429 || error.status === 503);
}

export function isUnauthorized(error: unknown): boolean {
  return error instanceof ApiError && error.status === 401;
}
