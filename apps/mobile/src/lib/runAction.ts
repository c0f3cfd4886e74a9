import { createLogger } from "@joinery/core/common/createLogger";
import { getUserMessage, hasTechnicalCause } from "@joinery/core/common/UserError";
import { PaywallError } from "@joinery/core/plans/PaywallError";
import { UnlockRequiredError } from "@joinery/core/projects/UnlockRequiredError";
import { navigateWithContinuation } from "./continuation";
import { showToast } from "./toastStore";

const logger = createLogger(console, "action");

/** `repeatAction` runs again the action that failed with `error`. */
function handleActionError(error: unknown, repeatAction?: () => unknown): void {
  const isUnlockRequired = error instanceof UnlockRequiredError;
  const nextAction = (isUnlockRequired && error.resumeAction) || repeatAction;
  const continuation = nextAction && ((): unknown => runAction(nextAction));
  if (error instanceof PaywallError) {
    navigateWithContinuation("/paywall", { reason: error.reason }, continuation);
  } else if (isUnlockRequired && continuation) {
    navigateWithContinuation("/lock", { action: "unlock", purpose: error.purpose }, continuation);
  } else {
    if (hasTechnicalCause(error)) logger.error("User action failed", error);
    showToast({ message: getUserMessage(error), isError: true });
  }
}

/** Opens the Paywall for a plan limit and the Lock screen for a resumable step, or shows a toast. */
export function reportActionError(error: unknown): void {
  handleActionError(error);
}

/**
 * Runs a user action from an event handler, so that no failure goes unreported. An action that
 * reaches a plan limit or a locked project continues after the purchase or the unlock.
 */
export async function runAction(action: () => unknown): Promise<void> {
  try {
    await action();
  } catch (error) {
    handleActionError(error, action);
  }
}

export function showUndoToast(message: string, undo: () => Promise<unknown>): void {
  showToast({ message, action: { label: "Undo", onPress: () => runAction(undo) } });
}
