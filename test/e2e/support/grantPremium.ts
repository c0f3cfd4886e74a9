import type { AppDriver } from "./AppDriver";

/** Buys an annual plan from the dev build's fake store. It survives a relaunch. */
export async function grantPremium(app: AppDriver) {
  await app.page.evaluate(() => joinery.services.subscription.purchasePlan("annual"));
}
