import type { Clock } from "@joinery/platform/clock";
import type { KeyValueStorage } from "@joinery/platform/keyValueStorage";
import { addDays } from "date-fns/addDays";
import { lightFormat } from "date-fns/lightFormat";
import { z } from "zod";
import type { StoreApi } from "zustand/vanilla";
import { Mutex } from "../common/Mutex";
import { createPersistedStore } from "../settings/createPersistedStore";
import { FREE_DAILY_COPY_LIMIT, PaywallError, type PaywallReason } from "./PaywallError";

/** A `copyDay` further ahead came from a wrong clock, and must not block copying until then. */
const MAX_COPY_DAY_LEAD_DAYS = 7;

const entitlementSchema = z.object({
  plan: z.enum(["free", "monthly", "annual"]).catch("free"),
  expiresAt: z.iso.datetime().nullable().catch(null),
  copyCountToday: z.int().catch(0),
  /** Local calendar day of `copyCountToday`. */
  copyDay: z.string().catch(""),
});

type Entitlement = z.output<typeof entitlementSchema>;
type CopyUsage = Pick<Entitlement, "copyDay" | "copyCountToday">;

interface PlanPolicyDependencies {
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

function formatLocalDay(time: Date | number): string {
  return lightFormat(time, "yyyy-MM-dd");
}

/** Decides what the current plan allows. Services call it, so no screen can bypass a limit. */
export class PlanPolicy {
  private readonly copyMutex = new Mutex();

  constructor(
    readonly store: StoreApi<Entitlement>,
    private readonly clock: Clock,
  ) {}

  /** Ignores `expiresAt`: the plan may have renewed, so `SubscriptionService` decides when it ends. */
  isPremium(): boolean {
    return this.store.getState().plan !== "free";
  }

  assertPremium(reason: PaywallReason): void {
    if (!this.isPremium()) throw new PaywallError(reason);
  }

  /** Returns infinity for a paid plan. */
  getRemainingCopyCount(): number {
    if (this.isPremium()) return Number.POSITIVE_INFINITY;
    return Math.max(0, FREE_DAILY_COPY_LIMIT - this.getCopyUsage().copyCountToday);
  }

  assertCanCopy(): void {
    if (this.getRemainingCopyCount() === 0) throw new PaywallError("copyLimit");
  }

  /** Like `runCountedShare`, but one at a time, so that concurrent copies cannot pass the limit. */
  runCountedCopy(copyText: () => Promise<boolean>): Promise<boolean> {
    if (this.isPremium()) return copyText();
    return this.copyMutex.runExclusive(() => this.runCountedShare(copyText));
  }

  /**
   * Runs `shareText` within the daily limit, and counts it if it resolves to true. It holds no
   * lock, because a share may never settle.
   */
  async runCountedShare(shareText: () => Promise<boolean>): Promise<boolean> {
    if (this.isPremium()) return shareText();
    this.assertCanCopy();
    if (!(await shareText())) return false;
    const { copyDay, copyCountToday } = this.getCopyUsage();
    this.store.setState({ copyDay, copyCountToday: copyCountToday + 1 });
    return true;
  }

  /** Only a later day resets the count, so setting the date or the time zone back gains nothing. */
  private getCopyUsage(): CopyUsage {
    const usage = this.store.getState();
    const timeMs = this.clock.getTimeMs();
    const today = formatLocalDay(timeMs);
    const latestDay = formatLocalDay(addDays(timeMs, MAX_COPY_DAY_LEAD_DAYS));
    const isCurrent = usage.copyDay >= today && usage.copyDay <= latestDay;
    return isCurrent ? usage : { copyDay: today, copyCountToday: 0 };
  }
}
