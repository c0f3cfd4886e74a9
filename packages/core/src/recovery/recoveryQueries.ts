import type { EntityType } from "@joinery/shared/records";
import {
  and,
  count,
  desc,
  eq,
  gte,
  inArray,
  isNotNull,
  isNull,
  not,
  or,
  type SQL,
  sql,
} from "drizzle-orm";
import { groupByKey } from "../common/collections";
import type { Connection, Transaction } from "../database/Database";
import {
  recoveryEntriesTable as entries,
  itemsTable,
  projectImagesTable,
} from "../database/schema";
import type { RecoveryEntry } from "../records/recoveryEntries";

const EXCERPT_LENGTH = 300;

/** Recently deleted, Replaced by sync, or one item's Earlier versions. */
export type RecoveryList = { cause: "deletion" | "conflict" } | { cause: "edit"; itemId: string };

/** One row of a list. For a deletion, `id` stands for all entries of its action. */
export interface EntrySummary
  extends Pick<RecoveryEntry, "id" | "cause" | "entityType" | "origin" | "createdAt"> {
  excerpt: string;
  /** Null for a dictionary entry, and for a deleted project whose own entry is gone. */
  projectTitle: string | null;
  recordCounts: Partial<Record<EntityType, number>>;
}

export interface EntryContent extends Pick<RecoveryEntry, "id" | "entityType" | "text"> {
  /** Set for an image. */
  objectKey: string | null;
}

/** A project that has not arrived yet counts as hidden. */
const IS_HIDDEN = sql.raw(`(
  recovery_entries.project_id IS NOT NULL
    AND recovery_entries.project_id NOT IN (SELECT id FROM projects WHERE NOT is_hidden)
  OR EXISTS (SELECT 1 FROM items AS item WHERE item.id = recovery_entries.record_id
    AND item.project_id NOT IN (SELECT id FROM projects WHERE NOT is_hidden))
)`);

const IS_CURRENT_TEXT = sql.raw(`(
  recovery_entries.action_id IS NULL AND EXISTS (SELECT 1 FROM items AS item
    WHERE item.id = recovery_entries.record_id AND item.text = recovery_entries.text)
)`);

/** False for a blank item without earlier versions. */
const HAS_CONTENT = sql.raw(`(
  entity_type != 'item' OR trim(text, char(9, 10, 13, 32, 160, 12288)) != ''
  OR EXISTS (SELECT 1 FROM recovery_entries AS version
    WHERE version.record_id = recovery_entries.record_id AND version.cause = 'edit')
)`);

const PROJECT_TITLE = sql<string | null>`coalesce(
  (SELECT title FROM projects WHERE projects.id = recovery_entries.project_id AND NOT deleted),
  (SELECT parent.text FROM recovery_entries AS parent WHERE parent.record_id = recovery_entries.project_id)
)`;

/** A literal, so that SQLite can use the partial index. */
const IS_CONFLICT = sql.raw("cause = 'conflict'");

/** Matches the entries that the user can see. The other queries take the result as `access`. */
export function matchAccessibleEntries(
  isUnlocked: boolean,
  expiryTimestamp: string,
): SQL | undefined {
  return and(gte(entries.createdAt, expiryTimestamp), isUnlocked ? undefined : not(IS_HIDDEN));
}

/** Matches the entries that the list row of `entry` stands for. */
export function matchRowEntries({ id, cause, actionId }: RecoveryEntry): SQL {
  return cause === "deletion" && actionId ? eq(entries.actionId, actionId) : eq(entries.id, id);
}

function matchListEntries(list: RecoveryList): SQL | undefined {
  if (list.cause === "deletion") return sql.raw("action_id IS NOT NULL");
  const isListed =
    list.cause === "edit"
      ? and(eq(entries.recordId, list.itemId), eq(entries.cause, "edit"))
      : IS_CONFLICT;
  return and(isListed, not(IS_CURRENT_TEXT));
}

/** Returns the rows of `list`, newest first. */
export async function readSummaries(
  { orm }: Connection,
  list: RecoveryList,
  access: SQL | undefined,
): Promise<EntrySummary[]> {
  const { cause } = list;
  const rowKey = cause === "deletion" ? entries.actionId : entries.id;
  // With `max`, SQLite takes the other columns from the same entry.
  const rowId = sql<number>`max(CASE WHEN cause = ${cause} THEN id END)`.as("row_id");
  const groups = await orm
    .select({
      rowKey: sql`${rowKey}`,
      id: rowId,
      entityType: entries.entityType,
      origin: entries.origin,
      createdAt: entries.createdAt,
      excerpt: sql<string>`substr(text, 1, ${EXCERPT_LENGTH})`,
      projectTitle: PROJECT_TITLE,
      recordCount: count(),
      listedCount: sql<number>`sum(cause = ${cause} AND ${HAS_CONTENT})`,
    })
    .from(entries)
    .where(and(matchListEntries(list), access))
    .groupBy(rowKey, entries.entityType)
    .orderBy(desc(rowId));
  return [...groupByKey(groups, (group) => group.rowKey).values()].flatMap((rowGroups) => {
    const mainGroup =
      rowGroups.find(({ entityType }) => entityType === "project") ??
      rowGroups.find(({ listedCount }) => listedCount > 0);
    if (!mainGroup) return [];
    const { id, entityType, origin, createdAt, excerpt, projectTitle } = mainGroup;
    const recordCounts = Object.fromEntries(
      rowGroups.map((group) => [group.entityType, group.recordCount]),
    );
    return { id, cause, entityType, origin, createdAt, excerpt, projectTitle, recordCounts };
  });
}

export async function findEntry(
  { orm }: Connection,
  condition: SQL | undefined,
): Promise<RecoveryEntry | undefined> {
  return (await orm.select().from(entries).where(condition).limit(1))[0];
}

export async function readRecordIds({ orm }: Connection, condition: SQL): Promise<string[]> {
  const [row] = await orm
    .select({ ids: sql<string>`json_group_array(record_id)` })
    .from(entries)
    .where(condition);
  return JSON.parse(row?.ids ?? "[]");
}

/** Returns items in list order, then other records. A `limit` of -1 means all. */
export function readContents(
  { orm }: Connection,
  condition: SQL | undefined,
  limit: number,
): Promise<EntryContent[]> {
  return orm
    .select({
      id: entries.id,
      entityType: entries.entityType,
      text: sql<string>`${entries.text} || coalesce(': ' || (${entries.fields} ->> 'reading'), '')`,
      objectKey: projectImagesTable.objectKey,
    })
    .from(entries)
    .leftJoin(itemsTable, eq(itemsTable.id, entries.recordId))
    .leftJoin(projectImagesTable, eq(projectImagesTable.id, entries.recordId))
    .where(and(condition, sql`entity_type != 'project'`))
    .orderBy(sql`${itemsTable.position} NULLS LAST`, entries.entityType, entries.recordId)
    .limit(limit);
}

/** A deleted item's earlier versions go with it. A conflict has its own row, so it stays. */
export async function deleteRows(
  { orm }: Transaction,
  entryIds: readonly number[],
  access: SQL | undefined,
): Promise<void> {
  const isNamed = sql`id IN (SELECT value FROM json_each(${JSON.stringify(entryIds)}))`;
  const isDeletion = eq(entries.cause, "deletion");
  const actionIds = orm
    .select({ id: entries.actionId })
    .from(entries)
    .where(and(isNamed, isDeletion));
  const isInRows = and(or(isNamed, and(isDeletion, inArray(entries.actionId, actionIds))), access);
  const deletedRecordIds = orm
    .select({ id: entries.recordId })
    .from(entries)
    .where(and(isInRows, isNotNull(entries.actionId)));
  await orm
    .delete(entries)
    .where(and(inArray(entries.recordId, deletedRecordIds), eq(entries.cause, "edit")));
  await orm.delete(entries).where(isInRows);
}

export function matchUnviewedConflicts(access: SQL | undefined): SQL | undefined {
  return and(matchListEntries({ cause: "conflict" }), isNull(entries.viewedAt), access);
}

/** Counts viewed and hidden entries too. */
export function countConflictEntries({ orm }: Connection): PromiseLike<number> {
  return orm.$count(entries, matchListEntries({ cause: "conflict" }));
}

export async function hasHiddenEntries(connection: Connection): Promise<boolean> {
  return (await findEntry(connection, IS_HIDDEN)) !== undefined;
}
