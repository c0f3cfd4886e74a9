/** An expected failure whose `message` is written for the user. */
export class UserError extends Error {
  constructor(message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = "UserError";
  }
}

/** Returns text that is safe to show: the message of a `UserError`, otherwise a generic one. */
export function getUserMessage(error: unknown): string {
  return error instanceof UserError ? error.message : "Something went wrong. Please try again.";
}

/** False for a plain refusal, such as invalid input, which needs no log entry. */
export function hasTechnicalCause(error: unknown): boolean {
  return !(error instanceof UserError) || Boolean(error.cause);
}
