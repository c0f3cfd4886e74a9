import type { AppDriver } from "./AppDriver";

/** Gives the launched app an annual plan that survives a relaunch. */
export async function grantPremium(app: AppDriver) {
  await app.page.evaluate(() =>
    joinery.services.planPolicy.store.setState({ plan: "annual", expiresAt: null }),
  );
}
