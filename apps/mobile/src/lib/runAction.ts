import { createLogger } from "@joinery/core/common/createLogger";
import { getUserMessage, hasTechnicalCause } from "@joinery/core/common/UserError";
import { PaywallError } from "@joinery/core/plans/PaywallError";
import { navigateWithContinuation } from "./continuation";
import { showToast } from "./toastStore";

const logger = createLogger(console, "action");

function openPaywall({ reason }: PaywallError, continuation?: () => unknown): void {
  navigateWithContinuation("/paywall", { reason }, continuation);
}

/** Opens the Paywall for a plan limit, and shows any other error as a toast. */
export function reportActionError(error: unknown): void {
  if (error instanceof PaywallError) {
    openPaywall(error);
    return;
  }
  if (hasTechnicalCause(error)) logger.error("User action failed", error);
  showToast({ message: getUserMessage(error), isError: true });
}

/**
 * Runs a user action from an event handler, so that no failure goes unreported. An action that
 * reaches a plan limit runs again after a purchase.
 */
export async function runAction(action: () => unknown): Promise<void> {
  try {
    await action();
  } catch (error) {
    if (error instanceof PaywallError) openPaywall(error, () => runAction(action));
    else reportActionError(error);
  }
}

export function showUndoToast(message: string, undo: () => Promise<unknown>): void {
  showToast({ message, action: { label: "Undo", onPress: () => runAction(undo) } });
}
