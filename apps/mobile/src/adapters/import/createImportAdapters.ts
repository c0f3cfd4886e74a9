import type { ImportDependencies } from "@joinery/core/import/createImportServices";
import { documentPicker } from "./documentPicker";

export function createImportAdapters(): ImportDependencies {
  return { documentPicker };
}
