import { expect, it } from "vitest";
import { doesClientVersionWin } from "./mergeRule";

it.each([
  { input: "2024-01-01T00:00:00.001Z", expected: true },
  { input: "2024-01-01T00:00:00.000Z", expected: false },
  { input: "2023-12-31T23:59:59.999Z", expected: false },
])("returns $expected for a client version at $input", ({ input, expected }) => {
  const serverVersion = { updatedAt: "2024-01-01T00:00:00.000Z" };

  expect(doesClientVersionWin({ updatedAt: input }, serverVersion)).toBe(expected);
});
