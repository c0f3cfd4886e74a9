import { z } from "zod";

/** A request or response without `protocolVersion` has version 1. */
export const SYNC_PROTOCOL_VERSION = 2;

const protocolVersionSchema = z.int().positive().optional();

/** An earlier `serverTime`. It has microsecond precision, so it must not pass through `Date`. */
const cursorSchema = z.iso.datetime({ offset: true });

/** Each side validates changes one at a time, so that one invalid record does not fail the rest. */
const changesSchema = z.array(z.unknown());

export const syncRequestSchema = z.object({
  protocolVersion: protocolVersionSchema,
  since: cursorSchema.nullable(),
  changes: changesSchema,
  pageSize: z.int().positive().optional(),
  /** Limits the page's uncompressed JSON. A larger record is a page by itself. */
  pageBytes: z.int().positive().optional(),
});

const rejectedChangeSchema = z.object({
  entityType: z.string(),
  id: z.string(),
  reason: z.enum(["invalid_record", "future_timestamp", "quota_exceeded"]).catch("invalid_record"),
});

export const syncResponseSchema = z.object({
  protocolVersion: protocolVersionSchema,
  serverTime: cursorSchema,
  changes: changesSchema,
  hasMore: z.boolean().default(false),
  rejectedChanges: z.array(rejectedChangeSchema).default([]),
  wallClockTime: z.iso.datetime().optional(),
  isCursorUnknown: z.boolean().default(false),
});

/** The keys that live records reference and for which the server has no object. */
export const missingMediaResponseSchema = z.object({ objectKeys: z.array(z.string()) });

export type MissingMediaResponse = z.output<typeof missingMediaResponseSchema>;
export type SyncRequest = z.output<typeof syncRequestSchema>;
export type SyncResponse = z.output<typeof syncResponseSchema>;
export type RejectedChange = z.output<typeof rejectedChangeSchema>;
