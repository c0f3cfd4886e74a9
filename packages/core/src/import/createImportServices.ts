import type { DocumentPicker } from "@joinery/platform/documentPicker";
import type { BaseContext } from "../createBaseServices";
import { ImportService } from "./ImportService";

export interface ImportDependencies {
  documentPicker: DocumentPicker;
}

export interface ImportServices {
  fileImport: ImportService;
}

export function createImportServices(context: BaseContext & ImportDependencies): ImportServices {
  return { fileImport: new ImportService(context) };
}
