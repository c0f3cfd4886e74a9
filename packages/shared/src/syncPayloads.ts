import { z } from "zod";

/** An earlier `serverTime`. It has microsecond precision, so it must not pass through `Date`. */
const cursorSchema = z.iso.datetime({ offset: true });

/** Each side validates changes one at a time, so that one invalid record does not fail the rest. */
const changesSchema = z.array(z.unknown());

export const syncRequestSchema = z.object({
  since: cursorSchema.nullable(),
  changes: changesSchema,
  pageSize: z.int().positive().optional(),
});

const rejectedChangeSchema = z.object({
  entityType: z.string(),
  id: z.string(),
  reason: z.enum(["invalid_record", "future_timestamp", "quota_exceeded"]).catch("invalid_record"),
});

export const syncResponseSchema = z.object({
  serverTime: cursorSchema,
  changes: changesSchema,
  hasMore: z.boolean().default(false),
  rejectedChanges: z.array(rejectedChangeSchema).default([]),
  wallClockTime: z.iso.datetime().optional(),
  isCursorUnknown: z.boolean().default(false),
});

export type SyncRequest = z.output<typeof syncRequestSchema>;
export type SyncResponse = z.output<typeof syncResponseSchema>;
export type RejectedChange = z.output<typeof rejectedChangeSchema>;
