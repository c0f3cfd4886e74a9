import { randomBytes } from "node:crypto";
import { describe, expect, it, vi } from "vitest";
import {
  advanceTime,
  createSyncedDevices,
  isPush,
  MINUTE_MS,
  readItemTexts,
  syncInOrder,
  withholdResponse,
} from "./createSyncFixture";
import {
  createErrorResponse,
  NETWORK_FAILURE,
  type TransportRequest,
} from "./createTransportAdapter";
import { addImage } from "./launchSyncApp";

const KIB = 1024;
/** Each takes 300 kB in UTF-8, so that a batch holds three. */
const CJK_TEXTS = Array.from("一二三四五六七", (ideograph) => ideograph.repeat(100_000));

function failAfterDelay(delayMs: number) {
  return new Promise<typeof NETWORK_FAILURE>((resolve) =>
    setTimeout(resolve, delayMs, NETWORK_FAILURE),
  );
}

describe("records", () => {
  it("compresses a large push, and sends small requests plain", async () => {
    const { phone, item } = await createSyncedDevices();
    for (const text of ["short", "long ".repeat(300)]) {
      await phone.items.updateItem(item, { text });
      await phone.sync.syncNow();
    }
    const encodings = phone.takeRequests().map(({ headers }) => headers["Content-Encoding"]);
    expect(encodings).toEqual([undefined, undefined, undefined, "gzip"]);
  });

  it("limits batches and pages by their bytes", async () => {
    const { phone, tablet, projectId } = await createSyncedDevices([]);
    await phone.items.addItems(projectId, CJK_TEXTS);
    await syncInOrder(phone, tablet);
    expect(phone.takeRequests().map(({ body }) => body.changes.length)).toEqual([0, 3, 3, 1]);
    expect(tablet.takeRequests()).toHaveLength(3);
    expect(tablet.getSyncState().pulledRecordCount).toBe(7);
    expect(await readItemTexts(tablet)).toEqual(CJK_TEXTS.toSorted());
  });

  it.each([
    { name: "a cut", input: 5000, expected: 1 },
    { name: "an immediate network error", input: 0, expected: 3 },
  ])("sends $expected of three long texts after $name", async ({ input, expected }) => {
    const { phone, projectId } = await createSyncedDevices([]);
    await phone.items.addItems(projectId, CJK_TEXTS);
    phone.setInterceptor((request) => (isPush(request) ? failAfterDelay(input) : undefined));
    await Promise.all([phone.sync.syncNow(), advanceTime(6000)]);
    phone.setInterceptor();
    phone.takeRequests();
    await phone.sync.syncNow();
    expect(phone.takeRequests().find(isPush)?.body.changes).toHaveLength(expected);
  });

  it("keeps the shortest retry delay while each run makes progress", async () => {
    const { phone, projectId, readServerTexts } = await createSyncedDevices([]);
    await phone.items.addItems(projectId, CJK_TEXTS);
    vi.spyOn(Math, "random").mockReturnValue(1);
    let pushCount = 0;
    phone.setInterceptor((request) =>
      isPush(request) && ++pushCount % 2 === 0 ? NETWORK_FAILURE : undefined,
    );
    phone.syncTriggers.start();
    await advanceTime(19_999);
    expect(await readServerTexts()).toHaveLength(6);
    await advanceTime(1);
    expect(await readServerTexts()).toHaveLength(7);
  });

  // Android fires no timer, not even one of 0 ms, after the app has entered the background.
  it("finishes a long sync while no timer fires", async () => {
    const { phone, projectId, launchSignedInApp } = await createSyncedDevices([]);
    await phone.items.addItems(projectId, Array.from({ length: 2500 }, String));
    await addImage(phone, projectId, randomBytes(300 * KIB));
    const newDevice = await launchSignedInApp();
    let timeMs = Date.now();
    vi.spyOn(Date, "now").mockImplementation(() => (timeMs += 40));
    for (const app of [phone, newDevice]) expect(await app.sync.runBackgroundSync()).toBe(true);
    expect(await readItemTexts(newDevice)).toHaveLength(2500);
    expect(await newDevice.fileStorage.listFiles()).toHaveLength(1);
  });
});

describe("media", () => {
  async function createPendingDownload() {
    const { phone, tablet, projectId } = await createSyncedDevices();
    const bytes = randomBytes(1500 * KIB);
    const objectKey = await addImage(phone, projectId, bytes);
    await syncInOrder(phone);
    return {
      tablet,
      hasObject: async () =>
        bytes.equals((await tablet.fileStorage.readFile(objectKey)) ?? Buffer.of()),
      /** Each range's first byte and length, in KiB. */
      takeRanges: () =>
        tablet.takeRequests().flatMap(({ headers }) => {
          const [start, end] = String(headers.Range).match(/\d+/g)?.map(Number) ?? [];
          return end ? [`${Number(start) / KIB}+${(end + 1 - Number(start)) / KIB}`] : [];
        }),
    };
  }

  function isLaterRange({ headers }: TransportRequest) {
    return /^bytes=[1-9]/.test(String(headers.Range));
  }

  it("downloads in ranges that double on a fast link", async () => {
    const { tablet, hasObject, takeRanges } = await createPendingDownload();
    await syncInOrder(tablet);
    expect(takeRanges()).toEqual(["0+128", "128+256", "384+512", "896+512", "1408+512"]);
    expect(await hasObject()).toBe(true);
  });

  it("resumes a stalled download after its last complete range", async () => {
    const { tablet, hasObject, takeRanges } = await createPendingDownload();
    tablet.setInterceptor((request) => (isLaterRange(request) ? withholdResponse() : undefined));
    tablet.syncTriggers.start();
    await advanceTime(20_000);
    expect(takeRanges()).toEqual(["0+128", "128+256", "128+128"]);
    expect(tablet.getSyncState().mediaError).toContain("took too long");
    tablet.setInterceptor();
    await advanceTime(10_000);
    expect(takeRanges()[0]).toBe("128+64");
    expect(await hasObject()).toBe(true);
    expect(tablet.getSyncState()).toMatchObject({ mediaError: null, pendingDownloadCount: 0 });
  });

  it.each([
    { input: undefined },
    { input: "bytes 0-0/1536000" },
    { input: "bytes 131072-131072/2000000" },
  ])("restarts a download after the Content-Range $input", async ({ input }) => {
    const { tablet, hasObject, takeRanges } = await createPendingDownload();
    const response = { status: 206, data: Uint8Array.of(1), headers: { "content-range": input } };
    tablet.setInterceptor((request) => (isLaterRange(request) ? response : undefined));
    expect(await tablet.sync.syncEverything()).toBe(false);
    tablet.setInterceptor();
    takeRanges();
    expect(await tablet.sync.syncEverything()).toBe(true);
    expect(takeRanges()[0]).toMatch(/^0\+/);
    expect(await hasObject()).toBe(true);
  });

  it("uploads other files when the link interrupts one every time", async () => {
    const { phone, projectId } = await createSyncedDevices();
    const failingUrl = `/media/${await addImage(phone, projectId)}`;
    await addImage(phone, projectId);
    phone.setInterceptor(({ url }) => (url === failingUrl ? NETWORK_FAILURE : undefined));
    phone.syncTriggers.start();
    await advanceTime(10_000);
    expect(phone.getSyncState().waitingCount).toBe(1);
  });

  it.each([429, 503])(
    "waits for the Retry-After of a %i, and syncs text meanwhile",
    async (status) => {
      const { phone, projectId, item, readServerTexts } = await createSyncedDevices();
      await addImage(phone, projectId);
      await addImage(phone, projectId);
      const response = createErrorResponse(status, "busy", { "retry-after": "120" });
      phone.setInterceptor(async ({ method }) => {
        if (method !== "PUT") return undefined;
        // This requests another media run before the refusal arrives.
        await phone.sync.requestSync("resume");
        return response;
      });
      phone.syncTriggers.start();
      await advanceTime();
      expect(phone.getSyncState().mediaError).toContain("The server is busy right now.");
      phone.setInterceptor();
      await phone.items.updateItem(item, { text: "edited" });
      await advanceTime(2 * MINUTE_MS - 1);
      expect(await readServerTexts()).toEqual(["edited"]);
      expect(phone.takeRequests().filter(({ method }) => method === "PUT")).toHaveLength(1);
      await advanceTime(1);
      expect(phone.getSyncState()).toMatchObject({ waitingCount: 0, mediaError: null });
    },
  );
});
