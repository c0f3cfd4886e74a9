import { createLogger } from "@joinery/core/common/createLogger";
import { getUserMessage, UserError } from "@joinery/core/common/UserError";
import { PaywallError } from "@joinery/core/plans/PaywallError";
import { router } from "expo-router";
import { showToast } from "@/components/toast/toastStore";

const logger = createLogger(console, "action");

/** Opens the Paywall for a plan limit, and shows any other error as a toast. */
export function reportActionError(error: unknown): void {
  if (error instanceof PaywallError) {
    router.navigate({ pathname: "/paywall", params: { reason: error.reason } });
    return;
  }
  if (!(error instanceof UserError) || error.cause) logger.error("User action failed", error);
  showToast({ message: getUserMessage(error), isError: true });
}

/** Runs a user action from an event handler, so that no failure goes unreported. */
export async function runAction(action: () => unknown): Promise<void> {
  try {
    await action();
  } catch (error) {
    reportActionError(error);
  }
}

export function showUndoToast(message: string, undo: () => Promise<unknown>): void {
  showToast({ message, action: { label: "Undo", onPress: () => runAction(undo) } });
}
