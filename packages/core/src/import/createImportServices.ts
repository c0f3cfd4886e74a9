import type { BaseContext } from "../createBaseServices";

export type ImportDependencies = object;
export type ImportServices = object;

export async function createImportServices(
  _context: BaseContext & ImportDependencies,
): Promise<ImportServices> {
  return {};
}
