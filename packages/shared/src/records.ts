import { z } from "zod";
import {
  MAX_DELIMITER_LENGTH,
  MAX_DICTIONARY_FIELD_LENGTH,
  MAX_ITEM_TEXT_LENGTH,
  MAX_TITLE_LENGTH,
} from "./limits";
import { isStorableText } from "./storableText";

const CANONICAL_TIMESTAMP_LENGTH = "1970-01-01T00:00:00.000Z".length;

/** Normalizes to UTC with milliseconds, so that timestamps compare correctly as strings. */
const timestampSchema = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((value) =>
    value.length === CANONICAL_TIMESTAMP_LENGTH ? value : new Date(value).toISOString(),
  )
  // An offset can move the year outside 0000-9999, where the canonical form is longer.
  .max(CANONICAL_TIMESTAMP_LENGTH);

const idSchema = z.guid().toLowerCase();

export const objectKeySchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9._-]{0,127}$/);

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine(isStorableText, "Text contains U+0000 or a lone surrogate");
}

const commonFields = {
  id: idSchema,
  updatedAt: timestampSchema,
  deleted: z.boolean(),
};

const projectSchema = z.object({
  entityType: z.literal("project"),
  ...commonFields,
  title: createTextSchema(MAX_TITLE_LENGTH),
  isHidden: z.boolean(),
  /** When `isHidden` last changed. Clients read an absent value as `updatedAt`. */
  isHiddenUpdatedAt: timestampSchema.optional(),
  delimiter: createTextSchema(MAX_DELIMITER_LENGTH),
  styleAB: z.enum(["A", "B"]),
  createdAt: timestampSchema,
});

const itemSchema = z
  .object({
    entityType: z.literal("item"),
    ...commonFields,
    projectId: idSchema,
    text: createTextSchema(MAX_ITEM_TEXT_LENGTH),
    color: z.int().min(0).max(7),
    selected: z.boolean(),
    position: z.number(),
    textUpdatedAt: timestampSchema.optional(),
  })
  .transform((item) =>
    Object.assign(item, {
      textUpdatedAt: item.textUpdatedAt ?? item.updatedAt,
    }),
  );

const projectImageSchema = z.object({
  entityType: z.literal("projectImage"),
  ...commonFields,
  projectId: idSchema,
  objectKey: objectKeySchema,
  width: z.int32().nonnegative(),
  height: z.int32().nonnegative(),
  createdAt: timestampSchema,
});

const dictEntrySchema = z.object({
  entityType: z.literal("dictEntry"),
  ...commonFields,
  term: createTextSchema(MAX_DICTIONARY_FIELD_LENGTH),
  reading: createTextSchema(MAX_DICTIONARY_FIELD_LENGTH),
  caseSensitive: z.boolean(),
});

const audioCacheSchema = z.object({
  entityType: z.literal("audioCache"),
  ...commonFields,
  textHash: createTextSchema(128),
  voice: createTextSchema(128),
  format: z.enum(["wav", "aac"]),
  objectKey: objectKeySchema,
  durationSec: z.number().nonnegative(),
});

export const syncRecordSchema = z.discriminatedUnion("entityType", [
  projectSchema,
  itemSchema,
  projectImageSchema,
  dictEntrySchema,
  audioCacheSchema,
]);

export type SyncRecord = z.output<typeof syncRecordSchema>;
export type EntityType = SyncRecord["entityType"];
export type RecordOf<Type extends EntityType> = Extract<SyncRecord, { entityType: Type }>;
export type Project = RecordOf<"project">;
export type Item = RecordOf<"item">;

/** Fields that the user types. They are empty in a tombstone. */
export const USER_TEXT_FIELDS: {
  [Type in EntityType]: readonly (keyof RecordOf<Type> & string)[];
} = {
  project: ["title", "delimiter"],
  item: ["text"],
  projectImage: [],
  dictEntry: ["term", "reading"],
  audioCache: [],
};

export function isLiveItem(record: SyncRecord): record is Item {
  return record.entityType === "item" && !record.deleted;
}
