import { ApiError } from "@joinery/api-client/ApiError";
import { ProviderFailure } from "@joinery/shared/providers/ProviderFailure";
import { launchTestApp } from "@joinery/test/support/createTestDevice";
import { afterEach, beforeEach, expect, it, vi } from "vitest";
import { createProviderServices } from "../createProviderServices";
import { assertTextLength } from "./ProviderError";

const app = await launchTestApp();
const { providerKeys, providerCalls } = createProviderServices(app);
await providerKeys.saveKey("deepl", "key");
const pendingOperation = vi.fn(() => new Promise(() => {}));

beforeEach(() => {
  app.setOnline(true);
  app.logEntries.length = 0;
  pendingOperation.mockClear();
  vi.useFakeTimers();
});

afterEach(vi.useRealTimers);

it.each([
  { input: { isOnline: false, provider: "deepl" }, expected: "Offline" },
  { input: { isOnline: false, provider: "openai" }, expected: "Offline" },
  { input: { isOnline: true, provider: "openai" }, expected: "Add key in Settings" },
])("reports $expected for $input without calling", async ({ input, expected }) => {
  app.setOnline(input.isOnline);
  await expect(
    providerCalls.runProviderCall(input.provider, pendingOperation),
  ).rejects.toMatchObject({ message: expected, isFixedInSettings: input.isOnline });
  expect(pendingOperation).not.toHaveBeenCalled();
});

it("passes the key and leaves no timer", async () => {
  expect(await providerCalls.runProviderCall("deepl", async ({ apiKey }) => apiKey)).toBe("key");
  expect(vi.getTimerCount()).toBe(0);
});

it("times out after 30 s even when the operation ignores its signal", async () => {
  const result = providerCalls.runProviderCall("deepl", pendingOperation).catch((error) => error);
  await vi.advanceTimersByTimeAsync(29_999);
  const [{ signal }] = pendingOperation.mock.lastCall;
  expect(signal.aborted).toBe(false);
  await vi.advanceTimersByTimeAsync(1);
  expect(await result).toMatchObject({ code: "provider_timeout", message: "DeepL took too long." });
  expect(signal.aborted).toBe(true);
});

it("does not call the provider when canceled while the key is read", async () => {
  const controller = new AbortController();
  const result = providerCalls.runProviderCall("deepl", pendingOperation, controller.signal);
  controller.abort();
  await expect(result).rejects.toMatchObject({ code: "canceled" });
  await vi.runAllTimersAsync();
  expect(pendingOperation).not.toHaveBeenCalled();
});

it("runs a device engine offline until it is canceled", async () => {
  app.setOnline(false);
  const controller = new AbortController();
  const result = providerCalls.runDeviceCall("system", pendingOperation, controller.signal);
  await vi.advanceTimersByTimeAsync(3_600_000);
  controller.abort();
  await expect(result).rejects.toMatchObject({ code: "canceled" });
  expect(pendingOperation.mock.lastCall[0].signal.aborted).toBe(true);
});

it("requires a connection for AAC export", async () => {
  app.setOnline(false);
  await expect(providerCalls.runEncoderCall(pendingOperation)).rejects.toThrow("Offline");
});

it.each([
  { error: new ApiError({ code: "network" }), isOnline: true, expected: "server_unavailable" },
  { error: new ApiError({ code: "network" }), isOnline: false, expected: "offline" },
  { error: new ProviderFailure("download_failed"), isOnline: true, expected: "download_failed" },
  { error: new ProviderFailure("download_failed"), isOnline: false, expected: "offline" },
  {
    error: new ProviderFailure("engine_unavailable"),
    isOnline: false,
    expected: "engine_unavailable",
  },
  { error: new ProviderFailure("canceled"), isOnline: false, expected: "canceled" },
])("reports $error.code as $expected when isOnline becomes $isOnline", async (testCase) => {
  const result = providerCalls.runProviderCall("deepl", async () => {
    app.setOnline(testCase.isOnline);
    throw testCase.error;
  });
  await expect(result).rejects.toMatchObject({ code: testCase.expected });
  expect(app.logEntries).toEqual([]);
});

it("logs an unexpected error and hides its message", async () => {
  const result = providerCalls.runDeviceCall("onDevice", () => Promise.reject(new Error("JNI")));
  await expect(result).rejects.toThrow("Something went wrong");
  expect(app.logEntries).toHaveLength(1);
});

it("states the limit for text that is too long", () => {
  expect(() => assertTextLength("a".repeat(5_000), 5_000, "System")).not.toThrow();
  expect(() => assertTextLength("a".repeat(5_001), 5_000, "System")).toThrow(
    "System takes up to 5,000 characters. This text has 5,001 characters.",
  );
});

it("outdates an error when its key is replaced by one with the same mask", async () => {
  const error = await providerCalls
    .runProviderCall("deepl", () => Promise.reject(new ProviderFailure("provider_invalid_key")))
    .catch((error) => error);
  await providerKeys.saveKey("xai", "other");
  expect(providerKeys.revisionStore.getState().deepl).toBe(error.keyRevision);
  await providerKeys.saveKey("deepl", "new");
  expect(providerKeys.revisionStore.getState().deepl).toBeGreaterThan(error.keyRevision);
});
