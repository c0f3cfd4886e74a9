import type { EntityType } from "@joinery/shared/records";
import { index, integer, primaryKey, real, sqliteTable, text } from "drizzle-orm/sqlite-core";

const recordColumns = {
  id: text("id").primaryKey(),
  updatedAt: text("updated_at").notNull(),
  deleted: integer("deleted", { mode: "boolean" }).notNull(),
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
    textUpdatedAt: text("text_updated_at").notNull(),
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
  text: text("text"),
  /** An object key instead of a URI, because the app's directory changes with each iOS update. */
  objectKey: text("object_key"),
  width: integer("width"),
  height: integer("height"),
  capturedAt: text("captured_at").notNull(),
});

export const syncQueueTable = sqliteTable(
  "sync_queue",
  {
    entityType: text("entity_type").$type<EntityType>().notNull(),
    recordId: text("record_id").notNull(),
  },
  (table) => [primaryKey({ columns: [table.entityType, table.recordId] })],
);
