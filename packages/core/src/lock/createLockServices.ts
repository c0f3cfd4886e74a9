import type { BaseContext } from "../createBaseServices";

export type LockDependencies = object;
export type LockServices = object;

export async function createLockServices(
  _context: BaseContext & LockDependencies,
): Promise<LockServices> {
  return {};
}
