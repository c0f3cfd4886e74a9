import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { TimeSlicer } from "./TimeSlicer";

beforeEach(() => void vi.useFakeTimers({ toFake: ["Date"] }));
afterEach(() => void vi.useRealTimers());

it("runs other tasks only once the slice has ended", async () => {
  const slicer = new TimeSlicer();
  const otherTask = vi.fn();
  setTimeout(otherTask, 0);
  await slicer.yieldIfDue();
  expect(otherTask).not.toHaveBeenCalled();

  vi.setSystemTime(Date.now() + 100);
  await slicer.yieldIfDue();
  expect(otherTask).toHaveBeenCalledOnce();
  expect(slicer.isDue()).toBe(false);
});

it("rejects after its signal has aborted", async () => {
  await expect(new TimeSlicer(AbortSignal.abort()).yieldIfDue()).rejects.toMatchObject({
    name: "AbortError",
    reason: "canceled",
  });
});
