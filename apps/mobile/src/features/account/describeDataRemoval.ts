import { formatCount } from "@joinery/core/common/formatCount";

/** States what is lost when an account's projects are removed from this device. */
export function describeDataRemoval(unsyncedChangeCount: number): string {
  return unsyncedChangeCount === 0
    ? "Everything has synced, so they stay in that account."
    : `Removing them loses ${formatCount(unsyncedChangeCount, "change that hasn't", "changes that haven't")} synced yet.`;
}
