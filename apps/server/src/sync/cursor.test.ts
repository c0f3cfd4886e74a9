import * as fc from "fast-check";
import { expect, it } from "vitest";
import { formatCursor, parseCursor } from "./cursor";

it.each([
  { input: null, expected: 0 },
  { input: "1970-01-01T00:00:01Z", expected: 1_000_000 },
  { input: "1970-01-01T00:00:00.5Z", expected: 500_000 },
  { input: "1970-01-01T00:00:00.0019Z", expected: 1_900 },
  { input: "1970-01-01T09:00:00.999999+09:00", expected: 999_999 },
])("parses $input", ({ input, expected }) => {
  expect(parseCursor(input)).toBe(expected);
});

it("preserves every microsecond in a round trip", async () => {
  const property = fc.asyncProperty(fc.maxSafeNat(), async (timeUs) => {
    expect(parseCursor(formatCursor(timeUs))).toBe(timeUs);
  });
  await fc.assert(property, { seed: 1 });
});
