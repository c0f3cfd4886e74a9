import type { ImportDependencies } from "@joinery/core/import/createImportServices";

export function createImportAdapters(): ImportDependencies {
  return {};
}
