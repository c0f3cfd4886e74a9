import { expect, it } from "vitest";
import { computeAnnualSavingsPercent } from "./computeAnnualSavingsPercent";

it.each([
  { input: { monthly: 2_990_000, annual: 19_990_000 }, expected: 44 },
  { input: { monthly: 1_000_000, annual: 10_800_000 }, expected: 10 },
  { input: { monthly: 1_000_000, annual: 13_000_000 }, expected: 0 },
  { input: { annual: 13_000_000 }, expected: 0 },
])("returns $expected for $input", ({ input, expected }) => {
  const offers = Object.entries(input).map(([plan, priceMicros]) => ({ plan, priceMicros }));
  expect(computeAnnualSavingsPercent(offers)).toBe(expected);
});
