import { UserError } from "../common/UserError";

export const FREE_PROJECT_LIMIT = 3;
export const FREE_DAILY_COPY_LIMIT = 10;

export const PAYWALL_MESSAGES = {
  projectLimit: `The free plan holds ${FREE_PROJECT_LIMIT} projects. Hidden projects count too.`,
  copyLimit: `You have used today's ${FREE_DAILY_COPY_LIMIT} free copies and shares.`,
  readOnlyProject: `On the free plan, only your ${FREE_PROJECT_LIMIT} oldest projects can be edited.`,
  readAloud: "Read-aloud is a Premium feature.",
  hiding: "Hiding projects is a Premium feature.",
  autoCopy: "Auto-copy is a Premium feature.",
  colorFilter: "The color filter is a Premium feature.",
} as const;

export type PaywallReason = keyof typeof PAYWALL_MESSAGES;

/** The action needs a plan. The app responds by opening the Paywall. */
export class PaywallError extends UserError {
  constructor(readonly reason: PaywallReason) {
    super(PAYWALL_MESSAGES[reason]);
  }
}
