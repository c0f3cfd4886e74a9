import type { Item } from "@joinery/shared/records";
import { expect, it } from "vitest";
import { applyWrite, type RecordWrite } from "./applyWrite";

const formatTime = (timeMs: number) => new Date(timeMs).toISOString();

const ITEM: Item = {
  entityType: "item",
  id: "item",
  projectId: "project",
  text: "original",
  color: 0,
  selected: true,
  position: 1,
  deleted: false,
  updatedAt: formatTime(200),
  textUpdatedAt: formatTime(100),
};
const TOMBSTONE = { ...ITEM, text: "", deleted: true };

function applyOperation(operation: object, previous: Item | undefined, timeMs = 300) {
  const write = { entityType: "item", id: ITEM.id, ...operation } as RecordWrite;
  return applyWrite(write, previous, formatTime(timeMs));
}

it.each([
  { input: 300, expected: 300 },
  { input: 200, expected: 201 },
  { input: 50, expected: 201 },
])("stamps a text edit at $input ms with $expected ms", ({ input, expected }) => {
  expect(applyOperation({ operation: "update", fields: { text: "edited" } }, ITEM, input)).toEqual({
    ...ITEM,
    text: "edited",
    updatedAt: formatTime(expected),
    textUpdatedAt: formatTime(expected),
  });
});

it.each([
  {
    input: { operation: "update", fields: { color: 2, text: ITEM.text } },
    previous: ITEM,
    expected: { ...ITEM, color: 2 },
  },
  { input: { operation: "delete" }, previous: ITEM, expected: TOMBSTONE },
  {
    input: { operation: "restore", fields: { text: ITEM.text } },
    previous: TOMBSTONE,
    expected: ITEM,
  },
])("keeps textUpdatedAt on $input.operation", ({ input, previous, expected }) => {
  expect(applyOperation(input, previous)).toEqual({ ...expected, updatedAt: formatTime(300) });
});

it.each([
  { input: { operation: "update", fields: { selected: true } }, previous: ITEM },
  { input: { operation: "update", fields: { color: 2 } }, previous: TOMBSTONE },
  { input: { operation: "update", fields: { color: 2 } }, previous: undefined },
  { input: { operation: "delete" }, previous: TOMBSTONE },
  { input: { operation: "restore", fields: { text: "stale" } }, previous: ITEM },
])("skips $input where deleted is $previous.deleted", ({ input, previous }) => {
  expect(applyOperation(input, previous)).toBeNull();
});

it("removes U+0000 and lone surrogates, and keeps surrogate pairs", () => {
  const operation = { operation: "update", fields: { text: "a\0b\ud800c😀" } };
  expect(applyOperation(operation, ITEM)).toMatchObject({ text: "abc😀" });
});
