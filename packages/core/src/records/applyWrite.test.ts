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
])("stamps a write at $input ms with $expected ms, and other fields keep their age", (example) => {
  const update = { operation: "update", fields: { color: 2 } };
  expect(applyOperation(update, ITEM, example.input)).toEqual({
    ...ITEM,
    color: 2,
    updatedAt: formatTime(example.expected),
    colorUpdatedAt: formatTime(example.expected),
    deletedUpdatedAt: ITEM.updatedAt,
    selectedUpdatedAt: ITEM.updatedAt,
    positionUpdatedAt: ITEM.updatedAt,
  });
});

it.each([
  { operation: "update", fields: { color: 2, text: ITEM.text }, expected: ["color"] },
  { operation: "update", fields: { text: "edited" }, expected: ["deleted", "text"] },
  { operation: "update", fields: { projectId: "other" }, expected: ["deleted", "projectId"] },
  { operation: "delete", expected: ["deleted"] },
  { operation: "restore", fields: { text: ITEM.text }, previous: TOMBSTONE, expected: ["deleted"] },
])("stamps only $expected on $operation", ({ expected, previous = ITEM, ...input }) => {
  const stampedNames = Object.entries(applyOperation(input, previous) ?? {})
    .filter(([name, value]) => name !== "updatedAt" && value === formatTime(300))
    .map(([name]) => name.replace("UpdatedAt", ""));
  expect(stampedNames.sort()).toEqual(expected);
});

it("creates a copy without the original's field timestamps", () => {
  const { textUpdatedAt: _, ...expected } = { ...ITEM, updatedAt: formatTime(300) };
  expect(applyOperation({ operation: "create", fields: ITEM }, undefined)).toStrictEqual(expected);
});

it("keeps the text of a live record on restore", () => {
  const restore = { operation: "restore", fields: { text: "stale" } };
  expect(applyOperation(restore, ITEM)).toMatchObject({ text: ITEM.text });
});

it.each([
  { input: { operation: "update", fields: { selected: true } }, previous: ITEM },
  { input: { operation: "update", fields: { color: 2 } }, previous: TOMBSTONE },
  { input: { operation: "update", fields: { color: 2 } }, previous: undefined },
  { input: { operation: "delete" }, previous: TOMBSTONE },
])("skips $input where deleted is $previous.deleted", ({ input, previous }) => {
  expect(applyOperation(input, previous)).toBeNull();
});

it("removes U+0000 and lone surrogates, and keeps surrogate pairs", () => {
  const operation = { operation: "update", fields: { text: "a\0b\ud800c😀" } };
  expect(applyOperation(operation, ITEM)).toMatchObject({ text: "abc😀" });
});
