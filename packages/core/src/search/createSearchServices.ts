import type { BaseContext } from "../createBaseServices";
import { SearchService } from "./SearchService";

export interface SearchServices {
  search: SearchService;
}

export async function createSearchServices(context: BaseContext): Promise<SearchServices> {
  return { search: new SearchService(context) };
}
