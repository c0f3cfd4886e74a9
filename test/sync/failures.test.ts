import { describe, expect, it, vi } from "vitest";
import {
  advanceTime,
  createSyncedDevices,
  DAY_MS,
  EMAIL,
  isPush,
  MINUTE_MS,
  readItemTexts,
  withholdResponse,
} from "./createSyncFixture";
import { createErrorResponse, NETWORK_FAILURE } from "./createTransportAdapter";

function generateTexts(count: number) {
  return Array.from({ length: count }, (_, index) => `text ${index}`);
}

it.each([
  { input: NETWORK_FAILURE, isOnline: false, expected: "You're offline." },
  { input: NETWORK_FAILURE, expected: "Couldn't reach the server." },
  { input: createErrorResponse(500), expected: "The server had a problem." },
  { input: createErrorResponse(429), expected: "The server is busy right now." },
  { input: createErrorResponse(503), expected: "The server is busy right now." },
  { input: { status: 200, data: "<h1>Wi-Fi login</h1>" }, expected: "The server had a problem." },
])("reports $input as $expected and keeps the queue", async ({ input, isOnline, expected }) => {
  const { phone, item, readServerTexts } = await createSyncedDevices();
  await phone.items.updateItem(item, { text: "edited" });
  phone.setOnline(isOnline ?? true);
  phone.setInterceptor((request) => (isPush(request) ? input : undefined));
  await phone.sync.syncNow();
  expect(phone.getSyncState()).toMatchObject({
    status: "error",
    lastError: expected,
    waitingCount: 1,
  });

  phone.setInterceptor();
  await phone.sync.syncNow();
  expect(phone.getSyncState()).toMatchObject({
    status: "idle",
    lastError: null,
    waitingCount: 0,
    lastSyncAt: new Date().toISOString(),
  });
  expect(await readServerTexts()).toEqual(["edited"]);
});

it("times out after ten seconds", async () => {
  const { phone, item } = await createSyncedDevices();
  await phone.items.updateItem(item, { text: "edited" });
  phone.setInterceptor(withholdResponse);
  void phone.sync.syncNow();
  await advanceTime(9999);
  expect(phone.getSyncState().status).toBe("syncing");
  await advanceTime(1);
  expect(phone.getSyncState()).toMatchObject({
    status: "error",
    lastError: "The server took too long to answer.",
    waitingCount: 1,
  });
});

describe("backoff", () => {
  async function failLaunchSync(response = createErrorResponse(500), randomFraction = 1) {
    const fixture = await createSyncedDevices();
    vi.spyOn(Math, "random").mockReturnValue(randomFraction);
    fixture.phone.setInterceptor(() => response);
    fixture.phone.syncTriggers.start();
    await advanceTime();
    const takeDelaysSeconds = () => {
      const timesMs = fixture.phone.takeRequests().map(({ timeMs }) => timeMs);
      return timesMs.slice(1).map((timeMs, index) => (timeMs - Number(timesMs[index])) / 1000);
    };
    return { ...fixture, takeDelaysSeconds };
  }

  it.each([
    { input: 0, expected: [5, 10, 20, 40, 80, 150, 150] },
    { input: 1, expected: [10, 20, 40, 80, 160, 300, 300] },
  ])("waits $expected seconds with a jitter of $input", async ({ input, expected }) => {
    const { takeDelaysSeconds } = await failLaunchSync(undefined, input);
    await advanceTime(20 * MINUTE_MS);
    expect(takeDelaysSeconds().slice(0, expected.length)).toEqual(expected);
  });

  it("starts again at the shortest delay after a success", async () => {
    const { phone, takeDelaysSeconds } = await failLaunchSync();
    await advanceTime(2 * MINUTE_MS);
    phone.setInterceptor();
    await phone.sync.syncNow();
    phone.takeRequests();
    phone.setInterceptor(() => NETWORK_FAILURE);
    await phone.sync.syncNow();
    await advanceTime(15_000);
    expect(takeDelaysSeconds()).toEqual([10]);
  });

  it("delays a local write, but not a reconnect", async () => {
    const { phone, item, takeDelaysSeconds } = await failLaunchSync();
    await phone.items.updateItem(item, { text: "edited" });
    await advanceTime(4000);
    phone.setOnline(true);
    await advanceTime();
    expect(takeDelaysSeconds()).toEqual([4]);
  });

  it.each([429, 503])("honors the Retry-After of a %i, except for Sync now", async (status) => {
    const response = createErrorResponse(status, "busy", { "retry-after": "700" });
    const { phone, takeDelaysSeconds } = await failLaunchSync(response);
    phone.setOnline(true);
    await phone.sync.runBackgroundSync();
    await advanceTime(701_000);
    await phone.sync.syncNow();
    expect(takeDelaysSeconds()).toEqual([700, 1]);
  });

  it("is not extended when the device clock is set back", async () => {
    const { phone } = await failLaunchSync();
    phone.setInterceptor();
    phone.clock.getTimeMs = () => Date.now() - DAY_MS;
    expect(await phone.sync.runBackgroundSync()).toBe(true);
  });
});

describe("batch size", () => {
  it("halves down to 1 after timeouts, and doubles after each fast full page", async () => {
    const { phone, tablet, projectId } = await createSyncedDevices();
    const takePageSizes = () => tablet.takeRequests().map(({ body }) => body.pageSize);
    await phone.items.addItems(projectId, generateTexts(20));
    await phone.sync.syncNow();
    tablet.setInterceptor(withholdResponse);
    for (let attemptIndex = 0; attemptIndex < 12; attemptIndex += 1)
      await Promise.all([tablet.sync.syncNow(), advanceTime(10_000)]);
    expect(takePageSizes()).toEqual([2000, 1000, 500, 250, 125, 62, 31, 15, 7, 3, 1, 1]);
    tablet.setInterceptor();
    await tablet.sync.syncNow();
    expect(takePageSizes()).toEqual([1, 2, 4, 8, 16]);
    expect(await readItemTexts(tablet)).toHaveLength(21);
  });

  it("empties the queue over a link that takes three seconds per record", async () => {
    const { phone, projectId, readServerTexts } = await createSyncedDevices([]);
    await phone.items.addItems(projectId, generateTexts(40));
    phone.setInterceptor(
      ({ body }) => new Promise((resolve) => setTimeout(resolve, body.changes.length * 3000)),
    );
    phone.syncTriggers.start();
    await advanceTime(6 * MINUTE_MS);
    expect(phone.getSyncState()).toMatchObject({ status: "idle", waitingCount: 0 });
    expect(await readServerTexts()).toHaveLength(40);
  });

  it("halves after 413 until only the oversized record remains", async () => {
    const { phone, projectId, readServerTexts } = await createSyncedDevices([]);
    const { itemIds } = await phone.items.addItems(projectId, ["a", "x".repeat(5000), "b", "c"]);
    phone.setInterceptor(({ body }) =>
      JSON.stringify(body).length > 5000 ? createErrorResponse(413) : undefined,
    );
    await phone.sync.syncNow();
    expect(await readServerTexts()).toEqual(["a", "b", "c"]);
    expect(phone.getSyncState()).toMatchObject({
      waitingCount: 1,
      rejectedRecords: [{ id: itemIds[1], reason: "too_large" }],
    });
  });
});

it("keeps the queue after 401, and sends nothing until the next sign-in", async () => {
  const { phone, item, launchApp, readServerTexts } = await createSyncedDevices();
  await phone.items.updateItem(item, { text: "edited" });
  phone.setInterceptor(() => createErrorResponse(401));
  phone.syncTriggers.start();
  await advanceTime(20 * MINUTE_MS);
  expect(phone.takeRequests()).toHaveLength(1);
  expect(phone.getSyncState()).toMatchObject({
    status: "error",
    lastError: "Your session has ended. Sign in again.",
    waitingCount: 1,
  });

  const relaunched = await launchApp(phone.device);
  await relaunched.sync.syncNow();
  expect(relaunched.takeRequests()).toEqual([]);
  expect(relaunched.account.store.getState()).toMatchObject({ email: EMAIL, needsSignIn: true });
  await relaunched.account.signIn(EMAIL, "123456");
  await relaunched.sync.syncNow();
  expect(await readServerTexts()).toEqual(["edited"]);
});
