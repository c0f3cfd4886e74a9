import type { BaseContext } from "../createBaseServices";

export type PlanDependencies = object;
export type PlanServices = object;

export async function createPlanServices(
  _context: BaseContext & PlanDependencies,
): Promise<PlanServices> {
  return {};
}
