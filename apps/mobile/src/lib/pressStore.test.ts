import { afterEach, beforeEach, expect, test, vi } from "vitest";
import { acceptPress } from "./pressStore";

const point = { x: 200, y: 700 };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.runAllTimers().useRealTimers());

test("a second tap nearby is dropped on any control until the timeout", () => {
  expect(acceptPress({ controlId: "import", point })).toBe(true);
  vi.advanceTimersByTime(300);
  expect(acceptPress({ controlId: "copy", point: { x: 215, y: 690 } })).toBe(false);
  expect(acceptPress({ controlId: "checkbox", point, isRepeatable: true })).toBe(false);
  vi.advanceTimersByTime(50);
  expect(acceptPress({ controlId: "copy", point })).toBe(true);
});

test("a tap elsewhere is accepted and starts its own timeout", () => {
  acceptPress({ controlId: "all", point: { x: 300, y: 80 } });
  vi.advanceTimersByTime(200);
  expect(acceptPress({ controlId: "copy", point })).toBe(true);
  vi.advanceTimersByTime(200);
  expect(acceptPress({ controlId: "copy", point })).toBe(false);
});

test("a repeatable control takes every tap", () => {
  const press = { controlId: "key", point, isRepeatable: true };
  expect([press, press, press].map(acceptPress)).toEqual([true, true, true]);
});

test("presses without a position are compared by control", () => {
  const presses = [{ controlId: "all" }, { controlId: "copy" }, { controlId: "copy" }];
  expect(presses.map(acceptPress)).toEqual([true, true, false]);
});
