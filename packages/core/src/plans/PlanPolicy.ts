import type { AppLifecycle } from "@joinery/platform/appLifecycle";
import type { Clock } from "@joinery/platform/clock";
import type { KeyValueStorage } from "@joinery/platform/keyValueStorage";
import { lightFormat } from "date-fns/lightFormat";
import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";
import { Mutex } from "../common/Mutex";
import { createPersistedStore } from "../settings/createPersistedStore";
import { FREE_DAILY_COPY_LIMIT, PaywallError, type PaywallReason } from "./PaywallError";

const entitlementSchema = z.object({
  plan: z.enum(["free", "monthly", "annual"]).catch("free"),
  expiresAt: z.iso.datetime().nullable().catch(null),
  copyCountToday: z.int().catch(0),
  /** Local calendar day of `copyCountToday`. */
  copyDay: z.string().catch(""),
});

export type Entitlement = z.output<typeof entitlementSchema>;

interface PlanPolicyDependencies {
  appLifecycle: AppLifecycle;
  clock: Clock;
  settingsStorage: KeyValueStorage;
}

export async function createPlanPolicy({
  settingsStorage,
  clock,
}: PlanPolicyDependencies): Promise<PlanPolicy> {
  return new PlanPolicy(
    await createPersistedStore(settingsStorage, "entitlement", entitlementSchema),
    clock,
  );
}

/** Decides what the current plan allows. Services call it, so no screen can bypass a limit. */
export class PlanPolicy {
  private readonly copyMutex = new Mutex();

  constructor(
    readonly store: StoreApi<Entitlement>,
    private readonly clock: Clock,
  ) {}

  isPremium(): boolean {
    const { plan, expiresAt } = this.store.getState();
    return (
      plan !== "free" && (expiresAt === null || Date.parse(expiresAt) > this.clock.getTimeMs())
    );
  }

  assertPremium(reason: PaywallReason): void {
    if (!this.isPremium()) throw new PaywallError(reason);
  }

  /** Runs one copy or share within the daily limit, and counts it if it resolves to true. */
  runCountedCopy(performCopy: () => Promise<boolean>): Promise<boolean> {
    return this.copyMutex.runExclusive(async () => {
      const today = lightFormat(this.clock.getTimeMs(), "yyyy-MM-dd");
      const { copyDay, copyCountToday } = this.store.getState();
      const copyCount = copyDay === today ? copyCountToday : 0;
      if (copyCount >= FREE_DAILY_COPY_LIMIT) this.assertPremium("copyLimit");
      const isCompleted = await performCopy();
      if (isCompleted) this.store.setState({ copyDay: today, copyCountToday: copyCount + 1 });
      return isCompleted;
    });
  }
}
