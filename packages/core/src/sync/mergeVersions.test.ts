import type { Item } from "@joinery/shared/records";
import { expect, it } from "vitest";
import { mergeVersions } from "./mergeVersions";

/** A `text` of null makes a tombstone. */
function createVersion(text: string | null, updatedAtMs: number, textUpdatedAtMs = updatedAtMs) {
  return {
    entityType: "item",
    text: text ?? "",
    deleted: text === null,
    updatedAt: new Date(updatedAtMs).toISOString(),
    textUpdatedAt: new Date(textUpdatedAtMs).toISOString(),
  } as Item;
}

it.each([
  {
    name: "a later local edit",
    input: { local: createVersion("local", 2), remote: createVersion("remote", 1) },
    expected: { outcome: "local", record: createVersion("local", 2), replacedTexts: ["remote"] },
  },
  {
    name: "a tie",
    input: { local: createVersion("local", 1), remote: createVersion("remote", 1) },
    expected: { outcome: "remote", record: createVersion("remote", 1), replacedTexts: ["local"] },
  },
  {
    name: "a remote change that keeps the text",
    input: { local: createVersion("same", 1), remote: createVersion("same", 2, 1) },
    expected: { outcome: "remote", record: createVersion("same", 2, 1), replacedTexts: [] },
  },
  {
    name: "a remote winner with stale text",
    input: { local: createVersion("edited", 2), remote: createVersion("stale", 5, 1) },
    expected: {
      outcome: "repair",
      record: createVersion("edited", 6, 2),
      replacedTexts: ["stale"],
    },
  },
  {
    name: "a local winner with stale text",
    input: { local: createVersion("stale", 5, 1), remote: createVersion("edited", 2) },
    expected: {
      outcome: "repair",
      record: createVersion("edited", 6, 2),
      replacedTexts: ["stale"],
    },
  },
  {
    name: "a deletion after an unseen edit",
    input: { local: createVersion("edited", 2), remote: createVersion(null, 3, 1) },
    expected: { outcome: "remote", record: createVersion(null, 3, 1), replacedTexts: ["edited"] },
  },
  {
    name: "a tombstone that loses with a later textUpdatedAt",
    input: { local: createVersion(null, 3, 2), remote: createVersion("stale", 4, 1) },
    expected: { outcome: "remote", record: createVersion("stale", 4, 1), replacedTexts: [] },
  },
])("merges $name", ({ input, expected }) => {
  const { replacedItems, ...result } = mergeVersions(input.local, input.remote);
  expect({ ...result, replacedTexts: replacedItems.map(({ text }) => text) }).toEqual(expected);
});
