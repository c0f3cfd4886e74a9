import type { BaseContext } from "../createBaseServices";

export type SearchServices = object;

export async function createSearchServices(_context: BaseContext): Promise<SearchServices> {
  return {};
}
