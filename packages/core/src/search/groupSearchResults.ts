import type { ProjectEntry } from "../projects/ProjectCatalog";
import type { SearchResults } from "./SearchService";

export interface SearchMatch {
  projectId: string;
  /** Undefined when `text` is the project's title. */
  itemId?: string;
  text: string;
}

export interface SearchGroup {
  id: string;
  title: string;
  matches: SearchMatch[];
}

/**
 * Returns the matching titles as one group, then a group of items for each project. `entriesById`
 * may be newer than `results`: a project that has since been locked or deleted is left out.
 */
export function groupSearchResults(
  results: SearchResults,
  entriesById: ReadonlyMap<string, ProjectEntry>,
): SearchGroup[] {
  const groups: SearchGroup[] = [];

  function addMatch(id: string, title: string, match: SearchMatch): void {
    const lastGroup = groups.at(-1);
    if (lastGroup?.id === id) lastGroup.matches.push(match);
    else groups.push({ id, title, matches: [match] });
  }

  for (const projectId of results.projectIds) {
    const entry = entriesById.get(projectId);
    if (entry) addMatch("titles", "Project titles", { projectId, text: entry.project.title });
  }
  for (const { id: itemId, projectId, text } of results.items) {
    const entry = entriesById.get(projectId);
    if (entry) addMatch(projectId, entry.project.title, { projectId, itemId, text });
  }
  return groups;
}
