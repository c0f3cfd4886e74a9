import { createTestDevice } from "@joinery/test/support/createTestDevice";
import { failCommits } from "@joinery/test/support/failCommits";
import {
  createPhotoUris,
  launchCaptureApp,
  UNREADABLE_URI,
} from "@joinery/test/support/launchCaptureApp";
import { describe, expect, it, vi } from "vitest";
import type { ShareEvent } from "./IncomingShareService";

const IMAGE_URI = "file:///image.png";

const waitUntilIdle = () => new Promise(setImmediate);

async function launchReceiver(device = createTestDevice()) {
  const app = await launchCaptureApp(device);
  const events: ShareEvent[] = [];
  app.incomingShares.startReceiving((event) => events.push(event));
  await waitUntilIdle();
  return { ...app, events };
}

it("stores every part of a share before it releases the files and resets the intent", async () => {
  const app = await launchReceiver();
  const observedEntries: string[][] = [];
  const observeEntries = async () => void observedEntries.push(await app.readWarehouse());
  app.shareReceiver.releaseFile.mockImplementation(observeEntries);
  app.shareReceiver.resetIntent.mockImplementation(observeEntries);
  await app.deliverShare({ texts: ["caption"], imageUris: [IMAGE_URI] });
  expect(observedEntries).toEqual(Array(2).fill([IMAGE_URI, "caption"]));
  expect(app.events).toEqual([{ type: "received", refusal: null }]);
});

it("stores overlapping shares once each, across foreground changes and a relaunch", async () => {
  const app = await launchReceiver();
  const deliveries = ["A", "B", "A"].map((text) => app.deliverShare({ texts: [text] }));
  app.setForeground(true);
  await Promise.all(deliveries);
  expect(await (await launchReceiver(app.device)).readWarehouse()).toEqual(["A", "B", "A"]);
});

it.each([
  { input: {}, expected: "takes text and images" },
  { input: { texts: [" \n"] }, expected: "takes text and images" },
  { input: { otherFileUris: ["file:///a.csv"] }, expected: "use Import" },
  { input: { texts: ["x".repeat(1_000_001)] }, expected: "up to 1,000,000 characters" },
])("refuses share %# with $expected", async ({ input, expected }) => {
  const app = await launchReceiver();
  await app.deliverShare(input);
  expect(app.events).toEqual([{ type: "received", refusal: expect.stringContaining(expected) }]);
  expect(await app.readWarehouse()).toEqual([]);
  expect(app.shareReceiver.releaseFile.mock.calls.flat()).toEqual(input.otherFileUris ?? []);
  expect(app.shareReceiver.resetIntent).toHaveBeenCalledOnce();
});

it("stores a redelivered launch share only on request", async () => {
  const firstApp = await launchReceiver();
  await firstApp.deliverShare({ texts: ["A"], launchKey: "first" });
  await firstApp.deliverShare({ texts: ["B"] });
  const app = await launchReceiver(firstApp.device);
  await app.deliverShare({ texts: ["A"], launchKey: "first" });
  expect(await app.readWarehouse()).toEqual(["B", "A"]);
  await app.events.find((event) => event.type === "repeated")?.storeAgain();
  await app.deliverShare({ texts: ["C"], launchKey: "second" });
  expect(await app.readWarehouse()).toEqual(["C", "A", "B", "A"]);
});

describe("when storing fails", () => {
  it.each(["retry", "foreground", "relaunch"])("keeps the share until a %s", async (input) => {
    let app = await launchReceiver();
    const restoreCommits = failCommits(app);
    await app.deliverShare({ texts: ["A"], imageUris: [IMAGE_URI] });
    expect(app.captureQueue.store.getState().failures).toHaveLength(2);
    expect(app.shareReceiver.releaseFile).not.toHaveBeenCalled();
    expect(app.shareReceiver.resetIntent).not.toHaveBeenCalled();
    restoreCommits();
    if (input === "retry") await app.captureQueue.retryFailedCaptures();
    if (input === "foreground") app.setForeground(true);
    if (input === "relaunch") app = await launchReceiver(app.device);
    await waitUntilIdle();
    expect(await app.readWarehouse()).toEqual([IMAGE_URI, "A"]);
    expect(app.captureQueue.store.getState().failures).toEqual([]);
  });

  it("keeps the share in memory when the journal cannot be written either", async () => {
    const app = await launchReceiver();
    const restoreCommits = failCommits(app);
    vi.spyOn(app.settingsStorage, "setItem").mockRejectedValue(new Error("ENOSPC"));
    await app.deliverShare({ texts: ["A"] });
    restoreCommits();
    await app.captureQueue.retryFailedCaptures();
    expect(await app.readWarehouse()).toEqual(["A"]);
  });

  it("stores the other images and holds an unreadable one until it is discarded", async () => {
    const app = await launchReceiver();
    await app.deliverShare({ imageUris: [UNREADABLE_URI, IMAGE_URI] });
    expect(await app.readWarehouse()).toEqual([IMAGE_URI]);
    expect(app.captureQueue.store.getState().failures).toMatchObject([
      { message: expect.stringContaining("couldn't be read") },
    ]);
    await app.captureQueue.discardFailedCaptures();
    expect(app.shareReceiver.releaseFile).toHaveBeenLastCalledWith(UNREADABLE_URI);
    expect((await launchReceiver(app.device)).captureQueue.store.getState().failures).toEqual([]);
  });
});

describe("when the process ends", () => {
  it("resumes a share at the image that was being encoded", async () => {
    const app = await launchReceiver();
    app.shareReceiver.releaseFile.mockImplementation(async () => {
      app.imageEncoder.encodeImage.mockReturnValue(new Promise(() => {}));
    });
    await app.deliverShare({ imageUris: createPhotoUris(3) });
    expect(await app.readWarehouse()).toHaveLength(1);
    const nextApp = await launchReceiver(app.device);
    expect(await nextApp.readWarehouse()).toEqual(createPhotoUris(3).reverse());
  });

  it("leaves an image that ended two launches for the user to retry", async () => {
    const device = createTestDevice();
    const writeFile = vi.spyOn(device.fileStorage, "writeFile");
    writeFile.mockReturnValue(new Promise(() => {}));
    await (await launchReceiver(device)).deliverShare({ imageUris: [IMAGE_URI] });
    await launchReceiver(device);
    writeFile.mockRestore();
    const app = await launchReceiver(device);
    await app.deliverShare({ texts: ["A"] });
    expect(await app.readWarehouse()).toEqual(["A"]);
    await app.captureQueue.retryFailedCaptures();
    expect(await app.readWarehouse()).toContain(IMAGE_URI);
  });

  it("does not repeat an entry that committed before the journal was updated", async () => {
    const app = await launchReceiver();
    const { setItem } = app.settingsStorage;
    vi.spyOn(app.settingsStorage, "setItem")
      .mockImplementationOnce(setItem)
      .mockResolvedValue(undefined);
    await app.deliverShare({ texts: ["amber"] });
    expect(await app.settingsStorage.getItem("shares")).toContain("amber");
    expect(await (await launchReceiver(app.device)).readWarehouse()).toEqual(["amber"]);
  });
});
