import type { SqlValue } from "@joinery/platform/sqlDatabase";
import type { EntityType, RecordOf } from "@joinery/shared/records";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import {
  audioCacheTable,
  dictEntriesTable,
  itemsTable,
  projectImagesTable,
  projectsTable,
} from "../database/schema";
import { computeSearchText } from "../search/foldText";

interface EntityDefinition<Type extends EntityType> {
  table: SQLiteTable;
  /** Fields that the user types. A write sanitizes them and a tombstone empties them. */
  userTextFields: readonly (keyof RecordOf<Type> & string)[];
  /** Local-only columns that are computed from the record at every write. */
  derivedColumns?: Record<string, (record: RecordOf<Type>) => SqlValue>;
}

export const ENTITY_REGISTRY: { [Type in EntityType]: EntityDefinition<Type> } = {
  project: { table: projectsTable, userTextFields: ["title", "delimiter"] },
  item: {
    table: itemsTable,
    userTextFields: ["text"],
    derivedColumns: { searchText: (item) => computeSearchText(item.text) },
  },
  projectImage: { table: projectImagesTable, userTextFields: [] },
  dictEntry: { table: dictEntriesTable, userTextFields: ["term", "reading"] },
  audioCache: { table: audioCacheTable, userTextFields: [] },
};

export const ENTITY_TYPES = Object.keys(ENTITY_REGISTRY) as EntityType[];

export function groupByEntityType<Value extends { entityType: EntityType }>(
  values: readonly Value[],
): Map<EntityType, Value[]> {
  const groups = new Map<EntityType, Value[]>();
  for (const value of values) {
    const group = groups.get(value.entityType);
    if (group) group.push(value);
    else groups.set(value.entityType, [value]);
  }
  return groups;
}
