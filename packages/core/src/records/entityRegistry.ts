import type { SqlValue } from "@joinery/platform/sqlDatabase";
import type { EntityType, RecordOf } from "@joinery/shared/records";
import type { SQLiteTable } from "drizzle-orm/sqlite-core";
import { groupByKey } from "../common/collections";
import { computeSearchText } from "../common/foldText";
import {
  audioCacheTable,
  dictEntriesTable,
  itemsTable,
  projectImagesTable,
  projectsTable,
  savedSelectionsTable,
} from "../database/schema";

interface EntityDefinition<Type extends EntityType> {
  table: SQLiteTable;
  /** Local-only columns that are computed from the record at every write. */
  derivedColumns?: Record<string, (record: RecordOf<Type>) => SqlValue>;
}

export const ENTITY_REGISTRY: { [Type in EntityType]: EntityDefinition<Type> } = {
  project: { table: projectsTable },
  item: {
    table: itemsTable,
    derivedColumns: { searchText: (item) => computeSearchText(item.text) },
  },
  projectImage: { table: projectImagesTable },
  savedSelection: { table: savedSelectionsTable },
  dictEntry: { table: dictEntriesTable },
  audioCache: { table: audioCacheTable },
};

export function groupByEntityType<Value extends { entityType: EntityType }>(
  values: readonly Value[],
): Map<EntityType, Value[]> {
  return groupByKey(values, ({ entityType }) => entityType);
}
