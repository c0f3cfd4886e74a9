import { randomUUID } from "node:crypto";
import type { EntityType } from "@joinery/shared/records";

/** Returns a timestamp in the past; a greater `offsetMs` is later. */
export function createTimestamp(offsetMs: number) {
  return new Date(Date.UTC(2024, 0, 1) + offsetMs).toISOString();
}

const projectId = randomUUID();
const createdAt = createTimestamp(0);

const FIELDS_BY_ENTITY_TYPE = {
  project: { title: "Prompts", isHidden: true, delimiter: "\\n", styleAB: "B", createdAt },
  item: {
    projectId,
    text: "Text",
    color: 3,
    selected: true,
    position: 1.5,
    textUpdatedAt: createdAt,
  },
  projectImage: { projectId, objectKey: "photo.jpg", width: 640, height: 480, createdAt },
  savedSelection: { projectId, name: "Portrait", itemIds: [randomUUID(), randomUUID()], createdAt },
  dictEntry: { term: "AWS", reading: "amazon web services", caseSensitive: true },
  audioCache: {
    textHash: "ab12",
    voice: "Kore",
    format: "wav",
    objectKey: "a.wav",
    durationSec: 2.5,
  },
} satisfies Record<EntityType, object>;

export function createRecord(entityType: EntityType, overrides = {}) {
  return {
    entityType,
    id: randomUUID(),
    updatedAt: createTimestamp(100),
    deleted: false,
    ...FIELDS_BY_ENTITY_TYPE[entityType],
    ...overrides,
  };
}

export function createItems(count: number, overrides = {}) {
  return Array.from({ length: count }, () => createRecord("item", overrides));
}

/** Returns a version of `record` whose `updatedAt` differs by `offsetMs`. */
export function createVersion(record: { updatedAt: string }, offsetMs: number, fields = {}) {
  const updatedAt = new Date(Date.parse(record.updatedAt) + offsetMs).toISOString();
  return { ...record, ...fields, updatedAt };
}
