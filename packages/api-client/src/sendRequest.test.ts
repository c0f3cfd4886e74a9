import { type AxiosProgressEvent, CanceledError } from "axios";
import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { createHttpClient, type HttpClient } from "./createHttpClient";
import { MediaClient } from "./MediaClient";
import { SyncClient } from "./SyncClient";

const CREDENTIALS = { token: "token" };

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

/** Its requests report progress after 9 and 18 seconds, and then stall. */
function createStallingClient() {
  const httpClient = createHttpClient("");
  httpClient.defaults.adapter = ({ data, onUploadProgress, onDownloadProgress, signal }) => {
    const reportProgress = data ? onUploadProgress : onDownloadProgress;
    for (const delayMs of [9_000, 18_000])
      setTimeout(() => reportProgress?.({} as AxiosProgressEvent), delayMs);
    return new Promise((_resolve, reject) =>
      signal?.addEventListener?.("abort", () => reject(new CanceledError())),
    );
  };
  return httpClient;
}

it.each([
  {
    name: "a sync request",
    input: (client: HttpClient) =>
      new SyncClient(client).exchangeChanges({ since: null }, [], CREDENTIALS),
    expected: 10_000,
  },
  {
    name: "an upload",
    input: (client: HttpClient) =>
      new MediaClient(client).uploadObject("key", Uint8Array.of(1), CREDENTIALS),
    expected: 28_000,
  },
  {
    name: "a download",
    input: (client: HttpClient) => new MediaClient(client).downloadObject("key", CREDENTIALS),
    expected: 28_000,
  },
])("times $name out after $expected ms", async ({ input, expected }) => {
  const failure = input(createStallingClient()).catch(({ code }) => ({ code, timeMs: Date.now() }));
  await vi.runAllTimersAsync();
  expect(await failure).toEqual({ code: "timeout", timeMs: expected });
});

it("reports a request that the caller aborted as canceled", async () => {
  const controller = new AbortController();
  const credentials = { ...CREDENTIALS, signal: controller.signal };
  const download = new MediaClient(createStallingClient()).downloadObject("key", credentials);
  await vi.advanceTimersByTimeAsync(1000);
  controller.abort();
  await expect(download).rejects.toMatchObject({ code: "canceled" });
});
