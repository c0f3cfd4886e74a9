import { z } from "zod";
import {
  MAX_DELIMITER_LENGTH,
  MAX_DICTIONARY_FIELD_LENGTH,
  MAX_ITEM_TEXT_LENGTH,
  MAX_SELECTION_ITEM_COUNT,
  MAX_SELECTION_NAME_LENGTH,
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

/** The first stage stops at one invalid id. `z.array` alone creates an issue for each, which is slow. */
const itemIdsSchema = z
  .array(z.unknown())
  .max(MAX_SELECTION_ITEM_COUNT, { abort: true })
  .refine((ids) => ids.every((id) => z.validate(idSchema, id)), { abort: true })
  .pipe(z.array(idSchema));

export const objectKeySchema = z.string().regex(/^[A-Za-z0-9][A-Za-z0-9._-]{0,127}$/);

function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength)
    .refine(isStorableText, "Text contains U+0000 or a lone surrogate");
}

export interface TimestampedField {
  name: string;
  /** `<name>UpdatedAt` */
  timestampName: string;
}

interface EntityDescription<Schema = z.ZodObject> {
  schema: Schema;
  /** Strings and arrays that the user enters. They are empty in a tombstone. */
  userTextFields: readonly string[];
  /** `deleted` and every field that can change after creation. */
  timestampedFields: readonly TimestampedField[];
  /** True when the entity has a `projectId`. */
  isProjectChild: boolean;
}

const commonShape = { id: idSchema, updatedAt: timestampSchema, deleted: z.boolean() };

type EntityShape<Type extends string, Shape, Field extends string> = {
  entityType: z.ZodLiteral<Type>;
} & typeof commonShape &
  Shape &
  Record<`${Field | "deleted"}UpdatedAt`, z.ZodOptional<typeof timestampSchema>>;

/** Each `userText` and `mutable` field gets an optional `<field>UpdatedAt` and merges by it. */
function describeEntity<
  Type extends string,
  UserText extends z.ZodRawShape,
  Mutable extends z.ZodRawShape,
  Immutable extends z.ZodRawShape,
>(
  entityType: Type,
  { userText, mutable, immutable }: { userText: UserText; mutable: Mutable; immutable: Immutable },
): EntityDescription<
  z.ZodObject<
    EntityShape<Type, UserText & Mutable & Immutable, keyof (UserText & Mutable) & string>
  >
> {
  const timestampedFields = ["deleted", ...Object.keys({ ...userText, ...mutable })].map(
    (name) => ({
      name,
      timestampName: `${name}UpdatedAt`,
    }),
  );
  const shape = {
    entityType: z.literal(entityType),
    ...commonShape,
    ...userText,
    ...mutable,
    ...immutable,
    ...Object.fromEntries(
      timestampedFields.map(({ timestampName }) => [timestampName, timestampSchema.optional()]),
    ),
  };
  return {
    schema: z.object(shape) as never,
    userTextFields: Object.keys(userText),
    timestampedFields,
    isProjectChild: "projectId" in shape,
  };
}

export const ENTITIES = {
  project: describeEntity("project", {
    userText: {
      title: createTextSchema(MAX_TITLE_LENGTH),
      delimiter: createTextSchema(MAX_DELIMITER_LENGTH),
    },
    mutable: { isHidden: z.boolean(), styleAB: z.enum(["A", "B"]) },
    immutable: { createdAt: timestampSchema },
  }),
  item: describeEntity("item", {
    userText: { text: createTextSchema(MAX_ITEM_TEXT_LENGTH) },
    mutable: {
      projectId: idSchema,
      color: z.int().min(0).max(7),
      selected: z.boolean(),
      position: z.number(),
    },
    immutable: {},
  }),
  projectImage: describeEntity("projectImage", {
    userText: {},
    mutable: {},
    immutable: {
      projectId: idSchema,
      objectKey: objectKeySchema,
      width: z.int32().nonnegative(),
      height: z.int32().nonnegative(),
      createdAt: timestampSchema,
    },
  }),
  savedSelection: describeEntity("savedSelection", {
    userText: {
      name: createTextSchema(MAX_SELECTION_NAME_LENGTH),
      itemIds: itemIdsSchema,
    },
    mutable: {},
    immutable: { projectId: idSchema, createdAt: timestampSchema },
  }),
  dictEntry: describeEntity("dictEntry", {
    userText: {
      term: createTextSchema(MAX_DICTIONARY_FIELD_LENGTH),
      reading: createTextSchema(MAX_DICTIONARY_FIELD_LENGTH),
    },
    mutable: { caseSensitive: z.boolean() },
    immutable: {},
  }),
  audioCache: describeEntity("audioCache", {
    userText: {},
    mutable: {},
    immutable: {
      textHash: createTextSchema(128),
      voice: createTextSchema(128),
      format: z.enum(["wav", "aac"]),
      objectKey: objectKeySchema,
      durationSec: z.number().nonnegative(),
    },
  }),
};

export type EntityType = keyof typeof ENTITIES;
type EntitySchema = (typeof ENTITIES)[EntityType]["schema"];

/** A project precedes its children. */
export const ENTITY_TYPES = Object.keys(ENTITIES) as EntityType[];

export const syncRecordSchema = z.discriminatedUnion(
  "entityType",
  Object.values(ENTITIES).map(({ schema }) => schema) as [EntitySchema, ...EntitySchema[]],
);

export type SyncRecord = z.output<typeof syncRecordSchema>;
export type RecordOf<Type extends EntityType> = Extract<SyncRecord, { entityType: Type }>;
export type Project = RecordOf<"project">;
export type Item = RecordOf<"item">;
export type ProjectChildType = Extract<SyncRecord, { projectId: string }>["entityType"];

export const PROJECT_CHILD_TYPES = ENTITY_TYPES.filter(
  (entityType): entityType is ProjectChildType => ENTITIES[entityType].isProjectChild,
);

export function isLiveItem(record: SyncRecord): record is Item {
  return record.entityType === "item" && !record.deleted;
}

/** Returns a project's own id, a child's `projectId`, or null for any other record. */
export function getProjectId(record: SyncRecord): string | null {
  if (record.entityType === "project") return record.id;
  return "projectId" in record ? record.projectId : null;
}

export function getFieldValue(record: SyncRecord, name: string): unknown {
  return (record as Record<string, unknown>)[name];
}

export function clearUserText(record: SyncRecord): SyncRecord {
  const clearedRecord: Record<string, unknown> = { ...record };
  for (const name of ENTITIES[record.entityType].userTextFields)
    clearedRecord[name] = Array.isArray(clearedRecord[name]) ? [] : "";
  return clearedRecord as SyncRecord;
}
