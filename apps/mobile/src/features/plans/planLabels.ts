export const PLAN_NAMES = { free: "Free plan", monthly: "Monthly", annual: "Annual" };

export const BILLING_PERIODS = { monthly: "month", annual: "year" };
