import type { LockDependencies } from "@joinery/core/lock/createLockServices";

export function createLockAdapters(): LockDependencies {
  return {};
}
