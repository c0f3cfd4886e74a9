import { type AxiosProgressEvent, CanceledError } from "axios";
import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { createHttpClient } from "./createHttpClient";
import { sendRequest } from "./sendRequest";

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

interface ProgressEvents {
  uploadTimesMs?: number[];
  downloadTimesMs?: number[];
  total?: number;
}

/** Its requests report progress at the given times, and then stall. */
function createStallingClient({ uploadTimesMs = [], downloadTimesMs = [], total }: ProgressEvents) {
  const httpClient = createHttpClient("");
  httpClient.defaults.adapter = ({ onUploadProgress, onDownloadProgress, signal }) => {
    for (const timeMs of uploadTimesMs)
      setTimeout(() => onUploadProgress?.({ total } as AxiosProgressEvent), timeMs);
    for (const timeMs of downloadTimesMs)
      setTimeout(() => onDownloadProgress?.({ loaded: 0 } as AxiosProgressEvent), timeMs);
    return new Promise((_resolve, reject) =>
      signal?.addEventListener?.("abort", () => reject(new CanceledError())),
    );
  };
  return httpClient;
}

it.each([
  { name: "a silent server", input: {}, expected: 10_000 },
  { name: "a slow response", input: { downloadTimesMs: [9_000, 18_000] }, expected: 28_000 },
  {
    name: "a slow upload",
    input: { bodyByteCount: 100, total: 100, uploadTimesMs: [9_000, 18_000] },
    expected: 28_000,
  },
  {
    name: "a buffered photo",
    input: { bodyByteCount: 1e6, total: 1e6, uploadTimesMs: [5_000] },
    expected: 175_000,
  },
  { name: "a photo with no progress event", input: { bodyByteCount: 1e6 }, expected: 170_000 },
  {
    name: "a body that was compressed",
    input: { bodyByteCount: 1e6, total: 62_500, uploadTimesMs: [0] },
    expected: 20_000,
  },
  { name: "a body larger than any send buffer", input: { bodyByteCount: 25e6 }, expected: 681_000 },
  {
    name: "a response that stalls after an upload",
    input: { bodyByteCount: 1e6, downloadTimesMs: [30_000] },
    expected: 40_000,
  },
])("times out after $expected ms for $name", async ({ input, expected }) => {
  const failure = sendRequest(createStallingClient(input), {}, input).catch(({ code }) => ({
    code,
    timeMs: Date.now(),
  }));
  await vi.runAllTimersAsync();
  expect(await failure).toEqual({ code: "timeout", timeMs: expected });
});

it("reports a request that the caller aborted as canceled", async () => {
  const controller = new AbortController();
  const request = sendRequest(createStallingClient({}), {}, { signal: controller.signal });
  await vi.advanceTimersByTimeAsync(1000);
  controller.abort();
  await expect(request).rejects.toMatchObject({ code: "canceled" });
});
