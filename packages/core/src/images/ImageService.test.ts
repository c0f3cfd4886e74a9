import { grantPremium } from "@joinery/test/support/createTestDevice";
import { failCommits } from "@joinery/test/support/failCommits";
import {
  createPhotoUris,
  encodeImage,
  launchCaptureApp,
  UNREADABLE_URI,
} from "@joinery/test/support/launchCaptureApp";
import { assert, describe, expect, it, vi } from "vitest";
import { UnlockRequiredError } from "../projects/UnlockRequiredError";
import { findUnreferencedKeys } from "../records/mediaReferences";

const LIMIT_ERROR = { message: "Limit 20 images per project" };

async function launchWithImages(imageCount: number) {
  const app = await launchCaptureApp();
  const projectId = await app.projects.createProject("Test");
  await app.images.addPhotos(projectId, createPhotoUris(imageCount));
  const [firstImage] = await app.images.readImages(projectId);
  assert(firstImage);
  return { app, projectId, firstImage };
}

describe("adding", () => {
  it("keeps the chosen order when the clock does not advance", async () => {
    const { app, projectId } = await launchWithImages(1);
    vi.spyOn(app.clock, "getTimeMs").mockReturnValue(0);
    await app.images.addPhotos(projectId, createPhotoUris(20).slice(1));
    expect(await app.readImageSources(projectId)).toEqual(createPhotoUris(20));
  });

  it("encodes two photos at a time and keeps the order when the second ends first", async () => {
    const app = await launchCaptureApp();
    const projectId = await app.projects.createProject("Test");
    let startedCount = 0;
    app.imageEncoder.encodeImage.mockImplementationOnce(async (uri) => {
      await new Promise(setImmediate);
      startedCount = app.imageEncoder.encodeImage.mock.calls.length;
      return encodeImage(uri);
    });
    await app.images.addPhotos(projectId, createPhotoUris(5));
    expect(startedCount).toBe(2);
    expect(await app.readImageSources(projectId)).toEqual(createPhotoUris(5));
  });

  it("counts down the pending photos", async () => {
    const { app, projectId } = await launchWithImages(1);
    const pendingCounts = new Set();
    app.images.pendingStore.subscribe(({ photos }) => pendingCounts.add(photos.length));
    await app.images.addPhotos(projectId, createPhotoUris(3));
    expect([...pendingCounts]).toEqual([3, 2, 1, 0]);
  });

  it("skips unreadable photos and reports their count", async () => {
    const { app, projectId } = await launchWithImages(1);
    await expect(
      app.images.addPhotos(projectId, [UNREADABLE_URI, "file:///b.jpg", UNREADABLE_URI]),
    ).rejects.toThrow("2 images couldn't be read");
    expect((await app.readImageSources(projectId)).slice(1)).toEqual(["file:///b.jpg"]);
  });

  it.each(["file", "commit"])("leaves no record or file when the %s fails", async (input) => {
    const { app, projectId } = await launchWithImages(1);
    if (input === "commit") failCommits(app);
    else vi.spyOn(app.fileStorage, "writeFile").mockRejectedValue(new Error("ENOSPC"));
    await expect(app.images.addPhotos(projectId, createPhotoUris(2))).rejects.toThrow("storage");
    expect(await app.images.readImages(projectId)).toHaveLength(1);
    expect(await app.fileStorage.listFiles()).toHaveLength(1);
    expect(app.images.pendingStore.getState().photos).toEqual([]);
  });
});

describe("limit", () => {
  it("offers the picker the remaining count, and does not open it when full", async () => {
    const { app, projectId } = await launchWithImages(17);
    app.photoPicker.pickPhotos.mockResolvedValue(createPhotoUris(3));
    await app.images.addFromLibrary(projectId);
    await expect(app.images.addFromLibrary(projectId)).rejects.toMatchObject(LIMIT_ERROR);
    expect(app.photoPicker.pickPhotos.mock.calls).toEqual([[3]]);
  });

  it.each([
    { input: [5], expected: 1 },
    { input: [1, 1, 1, 1], expected: 2 },
    { input: [3, 3], expected: 2 },
  ])("fills the last two slots from concurrent batches of $input", async ({ input, expected }) => {
    const { app, projectId } = await launchWithImages(18);
    const results = await Promise.allSettled(
      input.map((count) => app.images.addPhotos(projectId, createPhotoUris(count))),
    );
    expect(results.filter(({ status }) => status === "rejected")).toMatchObject(
      Array(expected).fill({ reason: LIMIT_ERROR }),
    );
    expect(await app.images.readImages(projectId)).toHaveLength(20);
    expect(await app.fileStorage.listFiles()).toHaveLength(20);
  });

  it("refuses Undo after another image took the slot", async () => {
    const { app, projectId, firstImage } = await launchWithImages(20);
    const undo = await app.images.deleteImage(firstImage);
    await app.images.addPhotos(projectId, ["file:///new.jpg"]);
    await expect(undo()).rejects.toMatchObject(LIMIT_ERROR);
    expect(await app.images.readImages(projectId)).toHaveLength(20);
  });

  it("lists synced images beyond the limit", async () => {
    const { app, projectId, firstImage } = await launchWithImages(20);
    await app.database.runTransaction((transaction) =>
      app.records.upsertRecords(transaction, [{ ...firstImage, id: app.generateId() }], "remote"),
    );
    expect(await app.images.readImages(projectId)).toHaveLength(21);
    await app.images.deleteImage(firstImage);
    await expect(app.images.addFromLibrary(projectId)).rejects.toMatchObject(LIMIT_ERROR);
  });
});

describe("deleting", () => {
  it("restores the image at its index on Undo", async () => {
    const { app, projectId, firstImage } = await launchWithImages(3);
    const undo = await app.images.deleteImage(firstImage);
    expect(await app.readImageSources(projectId)).toEqual(createPhotoUris(3).slice(1));
    await undo();
    expect(await app.readImageSources(projectId)).toEqual(createPhotoUris(3));
  });

  it("keeps a file referenced until its last duplicate is permanently deleted", async () => {
    const { app, projectId, firstImage } = await launchWithImages(1);
    const findGarbage = () =>
      app.database.runQuery((connection) =>
        findUnreferencedKeys(connection, [firstImage.objectKey]),
      );
    const copyId = await app.projects.duplicateProject(projectId);
    await app.images.deleteImage(firstImage);
    expect(await app.readImageSources(copyId)).toEqual(createPhotoUris(1));
    expect(await findGarbage()).toEqual([]);
    await app.projects.deleteProject(copyId);
    expect(await findGarbage()).toEqual([]);
    const entries = await app.recovery.listEntries({ cause: "deletion" });
    await app.recovery.deleteEntries(entries.map(({ id }) => id));
    expect(await findGarbage()).toEqual([firstImage.objectKey]);
  });
});

describe("project access", () => {
  it("lets a read-only project show and restore its images, and refuses other changes", async () => {
    const { app, projectId, firstImage } = await launchWithImages(2);
    const undo = await app.images.deleteImage(firstImage);
    grantPremium(app);
    vi.spyOn(app.clock, "getTimeMs").mockReturnValue(0);
    for (const title of ["A", "B", "C"]) await app.projects.createProject(title);
    app.planPolicy.store.setState({ plan: "free" });
    for (const change of [
      () => app.images.addFromLibrary(projectId),
      () => app.images.addPhotos(projectId, createPhotoUris(1)),
      () => app.images.deleteImage(firstImage),
    ])
      await expect(change()).rejects.toMatchObject({ reason: "readOnlyProject" });
    expect(await app.images.readImages(projectId)).toHaveLength(1);
    await undo();
    expect(await app.images.readImages(projectId)).toHaveLength(2);
  });

  it.each([0, 2])("adds each photo once when the app locks after %i of them", async (input) => {
    const app = await launchCaptureApp();
    grantPremium(app);
    app.lockStore.setState({ isUnlocked: true });
    const projectId = await app.projects.createProject("Secret");
    await app.projects.setHidden(projectId, true);
    app.photoPicker.pickPhotos.mockResolvedValue(createPhotoUris(4));
    const unsubscribe = app.images.pendingStore.subscribe(({ photos }) => {
      if (photos.length === 4 - input) app.lockStore.setState({ isUnlocked: false });
    });
    const error = await app.images.addFromLibrary(projectId).catch((reason) => reason);
    unsubscribe();
    expect(error).toBeInstanceOf(UnlockRequiredError);
    expect(await app.fileStorage.listFiles()).toHaveLength(input);
    expect(app.images.pendingStore.getState().photos).toEqual([]);

    const secondError = await error.resumeAction().catch((reason: unknown) => reason);
    app.lockStore.setState({ isUnlocked: true });
    await secondError.resumeAction();
    expect(await app.readImageSources(projectId)).toEqual(createPhotoUris(4));
    expect(app.photoPicker.pickPhotos).toHaveBeenCalledOnce();
  });

  it("adds nothing to a project that is deleted during encoding", async () => {
    const { app, projectId } = await launchWithImages(1);
    const addition = app.images.addPhotos(projectId, createPhotoUris(2));
    await app.projects.deleteProject(projectId);
    await expect(addition).rejects.toThrow("no longer available");
    expect(
      await app.sqlDatabase.executeStatement("SELECT id FROM project_images WHERE NOT deleted"),
    ).toEqual([]);
  });
});
