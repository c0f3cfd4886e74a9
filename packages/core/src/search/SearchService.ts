import { formatCount } from "../common/formatCount";
import { containsSearchTerms, parseSearchTerms } from "../common/searchTerms";
import { UserError } from "../common/UserError";
import type { Database } from "../database/Database";
import type { ProjectCatalog } from "../projects/ProjectCatalog";
import { findMatchingItems, type MatchingItem } from "./findMatchingItems";

export const MAX_QUERY_LENGTH = 200;
export const FIRST_PAGE_SIZE = 50;

export interface SearchResults {
  /** The folded terms of the query. */
  terms: readonly string[];
  /** The ids of the projects whose title contains every term. */
  projectIds: readonly string[];
  /** Ordered by the recent activity of their project, then as in its list. */
  items: readonly MatchingItem[];
  hasMoreItems: boolean;
}

interface SearchOptions {
  itemLimit?: number;
  /** A search that is aborted while it waits for the database skips its scan and finds no items. */
  signal?: AbortSignal;
}

interface SearchServiceDependencies {
  database: Database;
  projectCatalog: ProjectCatalog;
}

export class SearchService {
  constructor(private readonly dependencies: SearchServiceDependencies) {}

  /** Reads the items into SQLite's page cache, so that the first search does not wait for storage. */
  async preloadItems(): Promise<void> {
    await this.dependencies.database.runQuery((connection) =>
      connection.executeStatement("SELECT count(*) FROM items NOT INDEXED"),
    );
  }

  /** Searches the titles and items of the visible projects. */
  async findMatches(
    query: string,
    { itemLimit = FIRST_PAGE_SIZE, signal }: SearchOptions = {},
  ): Promise<SearchResults> {
    const { database, projectCatalog } = this.dependencies;
    if (query.length > MAX_QUERY_LENGTH)
      throw new UserError(`A search holds up to ${formatCount(MAX_QUERY_LENGTH, "character")}.`);
    const terms = parseSearchTerms(query);
    if (terms.length === 0) return { terms, projectIds: [], items: [], hasMoreItems: false };
    const matchingItems = await database.runQuery(async (connection) => {
      if (signal?.aborted) return [];
      const projectIds = [...projectCatalog.store.getState().entriesById.keys()];
      return findMatchingItems(connection, { terms, projectIds, limit: itemLimit + 1 });
    });
    // The app may have locked during the scan.
    const { entries, entriesById } = projectCatalog.store.getState();
    const items = matchingItems.filter(({ projectId }) => entriesById.has(projectId));
    const titleMatches = entries.filter(({ project }) => containsSearchTerms(project.title, terms));
    return {
      terms,
      projectIds: titleMatches.map(({ project }) => project.id),
      items: items.slice(0, itemLimit),
      hasMoreItems: items.length > itemLimit,
    };
  }
}
