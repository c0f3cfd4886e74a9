import { createHttpClient } from "@joinery/api-client/createHttpClient";
import { MediaClient } from "@joinery/api-client/MediaClient";
import { createProviderClients } from "@joinery/api-client/providers/createProviderClients";
import { SyncClient } from "@joinery/api-client/SyncClient";
import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { bodyCompressor } from "../../apps/mobile/src/adapters/bodyCompressor";

const API_URL = "http://127.0.0.1";
const CREDENTIALS = { token: "token" };

// axios selects its XMLHttpRequest adapter, as on a phone, when the global exists as it loads.
const sentRequests = vi.hoisted(() => {
  class RecordingRequest extends EventTarget {
    upload = new EventTarget();
    onloadend = null;
    headers = {};
    body: unknown;
    open() {}
    abort() {}
    setRequestHeader(name: string, value: string) {
      this.headers = { ...this.headers, [name]: value };
    }
    send(body: unknown) {
      this.body = body;
      requests.push(this);
    }
  }
  const requests: RecordingRequest[] = [];
  vi.stubGlobal("XMLHttpRequest", RecordingRequest);
  return requests;
});

beforeEach(() => void vi.useFakeTimers({ now: 0 }));
afterEach(() => void vi.useRealTimers());

async function captureRequest(responsePromise: Promise<unknown>) {
  const failureTimeMs = responsePromise.catch(() => Date.now());
  await vi.advanceTimersByTimeAsync(0);
  return { request: sentRequests.pop(), failureTimeMs };
}

function pushText(text: string) {
  const json = JSON.stringify({ text });
  const client = new SyncClient(createHttpClient(API_URL), bodyCompressor);
  return client.exchangeChanges({ since: null }, [{ json, byteCount: json.length }], CREDENTIALS);
}

it("passes a push as a string with the header that makes React Native gzip it", async () => {
  const text = "x".repeat(2000);
  expect((await captureRequest(pushText(text))).request).toMatchObject({
    body: expect.stringContaining(text),
    headers: { "Content-Encoding": "gzip", "Content-Type": "application/json" },
  });
});

it("counts Android's progress events for text, whose byte counts are -1", async () => {
  const { request, failureTimeMs } = await captureRequest(pushText("short"));
  await vi.advanceTimersByTimeAsync(9000);
  request.dispatchEvent(Object.assign(new Event("progress"), { loaded: -1, total: -1 }));
  await vi.runAllTimersAsync();
  expect(await failureTimeMs).toBe(19_000);
});

it.each([
  {
    input: (file) =>
      new MediaClient(createHttpClient(API_URL)).uploadObject("key", file, CREDENTIALS),
    expected: "application/octet-stream",
  },
  {
    input: (wavFile) => createProviderClients(API_URL).aacEncoder.encodeAac({ wavFile }),
    expected: "audio/wav",
  },
])("passes an upload of $expected as a file reference", async ({ input, expected }) => {
  const file = { data: { uri: "file:///media/audio.wav" }, byteCount: 86_000_000 };
  const { request } = await captureRequest(input(file));
  expect(request.body).toEqual({ uri: "file:///media/audio.wav" });
  expect(request.headers).toMatchObject({ "Content-Type": expected });
});
