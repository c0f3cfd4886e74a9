import { UserError } from "../common/UserError";

export type UnlockPurpose = "project" | "signIn" | "removeData" | "deleteAccount";

/** The action needs hidden content while the app is locked. The app responds with an unlock prompt. */
export class UnlockRequiredError extends UserError {
  /** Continues the action after the unlock. Without it, the whole action runs again. */
  resumeAction?: () => Promise<unknown>;

  /** The prompt names `purpose`, so that nobody approves another person's action unknowingly. */
  constructor(
    message: string,
    readonly purpose: UnlockPurpose = "project",
  ) {
    super(message);
  }
}

/**
 * Runs the part of an action that follows a picker or other slow step. When a lock interrupts
 * `step`, only `step` runs again after the unlock, so it must skip what it has already committed.
 */
export async function runResumableStep<Result>(step: () => Promise<Result>): Promise<Result> {
  try {
    return await step();
  } catch (error) {
    if (error instanceof UnlockRequiredError) error.resumeAction ??= () => runResumableStep(step);
    throw error;
  }
}
