import { expect, it } from "vitest";
import { syncRecordSchema } from "./records";

const ENTRY = {
  entityType: "dictEntry",
  id: "0a1b2c3d-0000-0000-0000-00000000000f",
  updatedAt: "2024-01-01T00:00:00.000Z",
  deleted: false,
  term: "AWS",
  reading: "amazon web services",
  caseSensitive: false,
};

it.each([
  { input: "2024-01-01T00:00:00Z", expected: "2024-01-01T00:00:00.000Z" },
  { input: "2024-01-01T09:00:00+09:00", expected: "2024-01-01T00:00:00.000Z" },
  { input: "2024-01-01T00:00:00.123456Z", expected: "2024-01-01T00:00:00.123Z" },
  { input: "2024-01-01T00:00:00", expected: undefined },
  { input: "2024-01-01T09:00:00+0900", expected: undefined },
  { input: "2024-02-30T00:00:00.000Z", expected: undefined },
  { input: "9999-12-31T23:00:00-09:00", expected: undefined },
])("parses updatedAt $input as $expected", ({ input, expected }) => {
  expect(syncRecordSchema.safeParse({ ...ENTRY, updatedAt: input }).data?.updatedAt).toBe(expected);
});

it("lowercases ids", () => {
  expect(syncRecordSchema.parse({ ...ENTRY, id: ENTRY.id.toUpperCase() })).toEqual(ENTRY);
});
