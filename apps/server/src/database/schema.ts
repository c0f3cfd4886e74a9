import type { EntityType } from "@joinery/shared/records";
import { isNotNull } from "drizzle-orm";
import {
  bigint,
  boolean,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from "drizzle-orm/pg-core";

export const accountsTable = pgTable("accounts", {
  id: uuid("id").primaryKey().defaultRandom(),
  email: text("email").notNull().unique(),
  createdAt: timestamp("created_at", { withTimezone: true }).notNull().defaultNow(),
  /** The greatest `serverTimeUs` among the account's records. */
  newestTimeUs: bigint("newest_time_us", { mode: "number" }).notNull().default(0),
  liveRecordCount: integer("live_record_count").notNull().default(0),
  /** The UTF-8 size of all payloads, tombstones included, with one separator each. */
  recordByteCount: bigint("record_byte_count", { mode: "number" }).notNull().default(0),
});

const accountReference = {
  accountId: uuid("account_id")
    .notNull()
    .references(() => accountsTable.id, { onDelete: "cascade" }),
};

export const signInCodesTable = pgTable(
  "sign_in_codes",
  {
    id: bigint("id", { mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    email: text("email").notNull(),
    /** The SHA-256 of `email` and the network that requested the code. */
    requesterHash: text("requester_hash").notNull().default(""),
    codeHash: text("code_hash").notNull(),
    /** Counts the requester's attempts only. */
    attemptCount: integer("attempt_count").notNull(),
    expiresAt: timestamp("expires_at", { withTimezone: true }).notNull(),
  },
  (table) => [index("sign_in_codes_email_index").on(table.email)],
);

export const sessionsTable = pgTable(
  "sessions",
  {
    tokenHash: text("token_hash").primaryKey(),
    ...accountReference,
    lastUsedAt: timestamp("last_used_at", { withTimezone: true }).notNull(),
  },
  (table) => [index("sessions_account_index").on(table.accountId)],
);

/** Holds every entity type, so that a page is one index range and a batch is one statement. */
export const recordsTable = pgTable(
  "records",
  {
    /** Not a foreign key, whose check would run per row: writers hold the account's row lock. */
    accountId: uuid("account_id").notNull(),
    id: uuid("id").notNull(),
    /** Microseconds since the Unix epoch; unique and increasing within the account. */
    serverTimeUs: bigint("server_time_us", { mode: "number" }).notNull(),
    entityType: text("entity_type").$type<EntityType>().notNull(),
    updatedAt: text("updated_at").notNull(),
    deleted: boolean("deleted").notNull(),
    /** The media object that a live record references. */
    objectKey: text("object_key"),
    /** The validated record as the JSON that responses contain. */
    payload: text("payload").notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.accountId, table.id, table.entityType] }),
    // The predicate keeps lookups by id off this index, which they could only scan per account.
    index("records_server_time_index")
      .on(table.accountId, table.serverTimeUs)
      .where(isNotNull(table.serverTimeUs)),
    index("records_object_key_index")
      .on(table.accountId, table.objectKey)
      .where(isNotNull(table.objectKey)),
  ],
);

/** The timestamp ranges that this database issued. A cursor outside them is unknown. */
export const writeBatchesTable = pgTable(
  "write_batches",
  {
    ...accountReference,
    firstTimeUs: bigint("first_time_us", { mode: "number" }).notNull(),
    lastTimeUs: bigint("last_time_us", { mode: "number" }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.lastTimeUs] })],
);

export const mediaObjectsTable = pgTable(
  "media_objects",
  {
    ...accountReference,
    key: text("key").notNull(),
    byteCount: integer("byte_count").notNull(),
    /** When the object was uploaded, or a record that referenced it was last replaced. */
    lastReferencedAt: timestamp("last_referenced_at", { withTimezone: true }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.key] })],
);

/** rate-limiter-flexible requires these columns in this order. */
export const rateLimitsTable = pgTable("rate_limits", {
  key: text("key").primaryKey(),
  points: integer("points").notNull().default(0),
  expiresAtMs: bigint("expire", { mode: "number" }),
});
