import type { BaseContext } from "../createBaseServices";
import { SearchService } from "./SearchService";

export interface SearchServices {
  search: SearchService;
}

export function createSearchServices(context: BaseContext): SearchServices {
  return { search: new SearchService(context) };
}
