import type { EntityType } from "@joinery/shared/records";
import type { RejectedChange } from "@joinery/shared/syncPayloads";
import { sql } from "drizzle-orm";
import { index, integer, real, sqliteTable, text, uniqueIndex } from "drizzle-orm/sqlite-core";

const recordColumns = {
  id: text("id").primaryKey(),
  updatedAt: text("updated_at").notNull(),
  deleted: integer("deleted", { mode: "boolean" }).notNull(),
  /** The record's `<field>UpdatedAt` properties as JSON, or null when it has none. */
  fieldTimestamps: text("field_timestamps"),
};

export const projectsTable = sqliteTable("projects", {
  ...recordColumns,
  title: text("title").notNull(),
  isHidden: integer("is_hidden", { mode: "boolean" }).notNull(),
  delimiter: text("delimiter").notNull(),
  styleAB: text("style_ab", { enum: ["A", "B"] }).notNull(),
  createdAt: text("created_at").notNull(),
});

export const itemsTable = sqliteTable(
  "items",
  {
    ...recordColumns,
    projectId: text("project_id").notNull(),
    color: integer("color").notNull(),
    selected: integer("selected", { mode: "boolean" }).notNull(),
    position: real("position").notNull(),
    /** Local only: see `computeSearchText`. */
    searchText: text("search_text"),
    text: text("text").notNull(),
  },
  (table) => [index("items_by_project").on(table.projectId, table.updatedAt)],
);

export const projectImagesTable = sqliteTable(
  "project_images",
  {
    ...recordColumns,
    projectId: text("project_id").notNull(),
    objectKey: text("object_key").notNull(),
    width: integer("width").notNull(),
    height: integer("height").notNull(),
    createdAt: text("created_at").notNull(),
  },
  (table) => [index("project_images_by_project").on(table.projectId)],
);

export const savedSelectionsTable = sqliteTable(
  "saved_selections",
  {
    ...recordColumns,
    projectId: text("project_id").notNull(),
    name: text("name").notNull(),
    createdAt: text("created_at").notNull(),
    itemIds: text("item_ids", { mode: "json" }).$type<string[]>().notNull(),
  },
  (table) => [index("saved_selections_by_project").on(table.projectId)],
);

export const dictEntriesTable = sqliteTable("dict_entries", {
  ...recordColumns,
  term: text("term").notNull(),
  reading: text("reading").notNull(),
  caseSensitive: integer("case_sensitive", { mode: "boolean" }).notNull(),
});

export const audioCacheTable = sqliteTable("audio_cache", {
  ...recordColumns,
  textHash: text("text_hash").notNull(),
  voice: text("voice").notNull(),
  format: text("format", { enum: ["wav", "aac"] }).notNull(),
  objectKey: text("object_key").notNull(),
  durationSec: real("duration_sec").notNull(),
});

export const warehouseEntriesTable = sqliteTable("warehouse_entries", {
  id: text("id").primaryKey(),
  kind: text("kind", { enum: ["text", "image"] }).notNull(),
  /** An object key instead of a URI, because the app's directory changes with each iOS update. */
  objectKey: text("object_key"),
  width: integer("width"),
  height: integer("height"),
  capturedAt: text("captured_at").notNull(),
  /** The start of `text`. It precedes `text`, so that the list reads no overflow pages. */
  excerpt: text("excerpt"),
  text: text("text"),
});

export const copyHistoryTable = sqliteTable(
  "copy_history",
  {
    id: integer("id").primaryKey({ autoIncrement: true }),
    projectId: text("project_id").notNull(),
    copiedAt: text("copied_at").notNull(),
    itemCount: integer("item_count").notNull(),
    /** The start of `template`. It precedes the long columns, so that the list reads no overflow pages. */
    excerpt: text("excerpt").notNull(),
    itemIds: text("item_ids", { mode: "json" }).$type<readonly string[]>().notNull(),
    /** The copied text, with fields and `%{clipboard}` unresolved. */
    template: text("template").notNull(),
  },
  (table) => [index("copy_history_by_project").on(table.projectId)],
);

/** At most one row. It is absent while the local data belongs to no account. */
export const syncStateTable = sqliteTable("sync_state", {
  accountId: text("account_id").primaryKey(),
  email: text("email").notNull(),
  /** The `serverTime` of the last committed response. */
  cursor: text("cursor"),
});

export const syncQueueTable = sqliteTable(
  "sync_queue",
  {
    /** Never reused, and replaced at every write, so it identifies one version of the record. */
    sequence: integer("sequence").primaryKey({ autoIncrement: true }),
    entityType: text("entity_type").$type<EntityType>().notNull(),
    recordId: text("record_id").notNull(),
    rejectionReason: text("rejection_reason").$type<RejectedChange["reason"] | "too_large">(),
    /**
     * Null unless the queued changes created, edited or moved the record. Then it concatenates the
     * timestamps of the texts that they replaced, by which a merge tells an ancestor from a conflict.
     */
    replacedTimestamps: text("replaced_timestamps"),
  },
  (table) => [
    uniqueIndex("sync_queue_by_record").on(table.entityType, table.recordId),
    index("sync_queue_rejections")
      .on(table.rejectionReason)
      .where(sql`rejection_reason IS NOT NULL`),
  ],
);

/** Ids of pulled records that this version of the app cannot parse. */
export const unreadableRecordsTable = sqliteTable("unreadable_records", {
  id: text("id").primaryKey(),
});

export const mediaTransfersTable = sqliteTable("media_transfers", {
  sequence: integer("sequence").primaryKey({ autoIncrement: true }),
  objectKey: text("object_key").notNull().unique(),
  direction: text("direction", { enum: ["upload", "download"] }).notNull(),
});

/** Content that a deletion, an edit or a merge removed. Its record holds the other fields. */
export const recoveryEntriesTable = sqliteTable(
  "recovery_entries",
  {
    id: integer("id").primaryKey({ autoIncrement: true }),
    entityType: text("entity_type").$type<EntityType>().notNull(),
    recordId: text("record_id").notNull(),
    /** The project that held the content. The item may have moved since. */
    projectId: text("project_id"),
    cause: text("cause", { enum: ["deletion", "edit", "conflict"] }).notNull(),
    /** Shared by the records that one deletion removed. Null when only a text was replaced. */
    actionId: text("action_id"),
    origin: text("origin", { enum: ["local", "remote"] }).notNull(),
    createdAt: text("created_at").notNull(),
    viewedAt: text("viewed_at"),
    /** JSON with the timestamps of the user-text fields, and their values other than `text`. */
    fields: text("fields").notNull(),
    /** The value of the entity's first user-text field. */
    text: text("text").notNull(),
  },
  (table) => [
    index("recovery_entries_by_record").on(table.recordId),
    index("recovery_entries_by_action").on(table.actionId).where(sql`action_id IS NOT NULL`),
    index("recovery_entries_conflicts").on(table.viewedAt).where(sql`cause = 'conflict'`),
  ],
);
