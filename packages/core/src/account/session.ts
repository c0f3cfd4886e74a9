export interface Session {
  accountId: string;
  token: string;
  /** Aborts when the session ends, which cancels its requests and forbids its commits. */
  signal: AbortSignal;
}

export const SESSION_ENDED_MESSAGE = "Your session has ended. Sign in again.";
