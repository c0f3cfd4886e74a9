import type { Item } from "@joinery/shared/records";
import { describe, expect, it } from "vitest";
import { applyWrite, type RecordWrite } from "../records/applyWrite";
import { mergeVersions } from "./mergeVersions";

const formatTime = (timeMs: number) => new Date(timeMs).toISOString();

const BASE: Item = {
  entityType: "item",
  id: "item",
  projectId: "source",
  text: "original",
  color: 0,
  selected: true,
  position: 1,
  deleted: false,
  updatedAt: formatTime(0),
};
const DELETE = null;

function createVersion(timeMs: number, fields: Partial<Item> | typeof DELETE, previous = BASE) {
  const write = { ...BASE, operation: fields ? "update" : "delete", fields } as RecordWrite;
  return applyWrite(write, previous, formatTime(timeMs)) as Item;
}

/** A write by a client that knows no field timestamps. */
function createLegacyVersion(timeMs: number, fields: Partial<Item>) {
  return { ...BASE, ...fields, updatedAt: formatTime(timeMs) };
}

const MOVED = createVersion(10, { projectId: "target" });

describe.each([
  {
    name: "an edit and a later tick",
    input: [createVersion(10, { text: "edited" }), createVersion(20, { selected: false })],
    expected: { text: "edited", selected: false, updatedAt: formatTime(21) },
  },
  {
    name: "two edits",
    input: [createVersion(10, { text: "earlier" }), createVersion(20, { text: "later" })],
    expected: { text: "later", updatedAt: formatTime(20) },
  },
  {
    name: "a deletion and a later reorder",
    input: [createVersion(10, DELETE), createVersion(20, { position: 2 })],
    expected: { deleted: true, text: "", position: 2 },
  },
  {
    name: "an edit and a later deletion",
    input: [createVersion(10, { text: "edited" }), createVersion(20, DELETE)],
    expected: { deleted: true, text: "", updatedAt: formatTime(20) },
  },
  {
    name: "a recolor with a deletion, and a later edit",
    input: [
      createVersion(10, DELETE, createVersion(5, { color: 3 })),
      createVersion(20, { text: "edited" }),
    ],
    expected: { deleted: false, text: "edited", color: 3 },
  },
  {
    name: "a move and a later edit",
    input: [MOVED, createVersion(20, { text: "edited" })],
    expected: { projectId: "target", text: "edited" },
  },
  {
    name: "a move and a later deletion in the old project",
    input: [MOVED, createVersion(20, DELETE)],
    expected: {
      deleted: false,
      deletedUpdatedAt: MOVED.updatedAt,
      projectId: "target",
      text: "original",
    },
  },
  {
    name: "a move and a stale write by an older app",
    input: [MOVED, createLegacyVersion(20, { color: 3 })],
    expected: { projectId: "target", color: 3 },
  },
  {
    name: "a move and a deletion in the new project by an older app",
    input: [MOVED, createLegacyVersion(20, { projectId: "target", deleted: true, text: "" })],
    expected: { deleted: true, projectId: "target" },
  },
  {
    name: "a field that an older app dropped",
    input: [{ ...BASE, color: 3 }, createLegacyVersion(20, { color: undefined, selected: false })],
    expected: { color: 3, selected: false },
  },
])("$name", ({ input: [first, second], expected }) => {
  it("merges in the same way on both devices", () => {
    const { record } = mergeVersions(first, second);
    expect(record).toMatchObject(expected);
    expect(mergeVersions(second, first).record).toEqual(record);
  });

  it("needs no second repair", () => {
    const { record } = mergeVersions(first, second);
    for (const local of [first, second])
      expect(mergeVersions(local, record)).toEqual({ outcome: "remote", record });
  });
});

it("gives a tie to the server's version", () => {
  const [local, record] = ["local", "remote"].map((text) => createVersion(10, { text }));
  expect(mergeVersions(local, record)).toEqual({ outcome: "remote", record });
});

it("replaces a copy that an older app stored without its field timestamps", () => {
  const record = createVersion(10, { color: 3 });
  const local = createLegacyVersion(10, { color: 3 });
  expect(mergeVersions(local, record)).toEqual({ outcome: "remote", record });
});
