import { createOpenProject, grantPremium } from "@joinery/test/support/createTestDevice";
import { failCommits } from "@joinery/test/support/failCommits";
import {
  type CaptureApp,
  createPhotoUris,
  launchCaptureApp,
} from "@joinery/test/support/launchCaptureApp";
import * as fc from "fast-check";
import { describe, expect, it, vi } from "vitest";
import type { CaptureSource } from "./capture";

const IMAGE_URI = "file:///image.png";

async function addEntry({ warehouse }: CaptureApp, content: string) {
  const source: CaptureSource =
    content === IMAGE_URI ? { kind: "image", uri: content } : { kind: "text", text: content };
  const capture = warehouse.createCapture(source);
  await warehouse.storeCapture(capture);
  return capture.id;
}

describe("paste", () => {
  it.each([
    { input: { text: "amber lantern", uri: null }, expected: "amber lantern" },
    { input: { text: "", uri: IMAGE_URI }, expected: IMAGE_URI },
    { input: { text: "https://example.com/a.png", uri: IMAGE_URI }, expected: IMAGE_URI },
    { input: { text: "https://example.com/", uri: null }, expected: "https://example.com/" },
    { input: { text: "A1\tB1", uri: IMAGE_URI }, expected: "A1 B1" },
    { input: { text: "a\0b\ud800", uri: null }, expected: "ab" },
    { input: { text: `${"\n".repeat(500)}late`, uri: null }, expected: "late" },
    { input: { text: "🌙".repeat(400), uri: null }, expected: `${"🌙".repeat(149)}…` },
  ])("stores clipboard %#", async ({ input, expected }) => {
    const app = await launchCaptureApp();
    app.clipboardReader.readText.mockResolvedValue(input.text);
    app.clipboardReader.readImageUri.mockResolvedValue(input.uri);
    await app.warehouse.pasteFromClipboard();
    expect(await app.readWarehouse()).toEqual([expected]);
  });

  it.each([
    { input: async () => " \n\u3000", expected: "Nothing to paste" },
    { input: async () => "x".repeat(1_000_001), expected: "up to 1,000,000 characters" },
    { input: () => Promise.reject(new Error("denied")), expected: "Allow Joinery to paste" },
  ])("refuses with $expected", async ({ input, expected }) => {
    const app = await launchCaptureApp();
    app.clipboardReader.readText.mockImplementation(input);
    await expect(app.warehouse.pasteFromClipboard()).rejects.toThrow(expected);
    expect(await app.readWarehouse()).toEqual([]);
  });
});

describe("move", () => {
  it("appends the exact text as an item, once", async () => {
    const app = await launchCaptureApp();
    const project = await createOpenProject(app, ["A"]);
    const text = `  雨夜 50%\r\n${"long ".repeat(1_000)}`;
    const entryId = await addEntry(app, text);
    await Promise.allSettled([1, 2].map(() => app.warehouse.moveEntry(entryId, project.projectId)));
    expect(project.getTexts()).toEqual(["A", text]);
    expect(await app.readWarehouse()).toEqual([]);
  });

  it("escapes placeholders, so that the output is the captured text", async () => {
    const app = await launchCaptureApp();
    const project = await createOpenProject(app, ["%d"]);
    const text = 'date +%Y-%m-%d; printf("%d%%")';
    const { itemId } = await app.warehouse.moveEntry(await addEntry(app, text), project.projectId);
    expect(await app.output.getOutput(project.projectId)).toBe(`1\n${text}`);
    expect(itemId).toBe(project.getItems()[1]?.id);
  });

  it("hands an image's file to the project and queues its upload", async () => {
    const app = await launchCaptureApp();
    const readTransfers = () =>
      app.sqlDatabase.executeStatement("SELECT direction FROM media_transfers");
    const entryId = await addEntry(app, IMAGE_URI);
    expect(await readTransfers()).toEqual([]);
    const { projectId } = await app.warehouse.moveEntry(entryId, null);
    expect(await app.readImageSources(projectId)).toEqual([IMAGE_URI]);
    expect(app.imageEncoder.encodeImage).toHaveBeenCalledOnce();
    expect(await readTransfers()).toEqual([["upload"]]);
  });

  it.each([
    { input: "\n Harbor notes\r\nsecond line", expected: "Harbor notes" },
    { input: "x".repeat(300), expected: `${"x".repeat(39)}…` },
    { input: IMAGE_URI, expected: "Untitled project" },
  ])("titles a new project $expected", async ({ input, expected }) => {
    const app = await launchCaptureApp();
    const { projectId } = await app.warehouse.moveEntry(await addEntry(app, input), null);
    expect(app.projectCatalog.getProject(projectId).title).toBe(expected);
  });

  /** Returns the newest project's id, on the free plan. */
  async function createProjects(app: CaptureApp, projectCount: number) {
    grantPremium(app);
    let projectId = "";
    for (let index = 0; index < projectCount; index += 1) {
      vi.spyOn(app.clock, "getTimeMs").mockReturnValue(index);
      projectId = await app.projects.createProject("Test");
    }
    app.planPolicy.store.setState({ plan: "free" });
    return projectId;
  }

  it.each<{
    input: string;
    prepareTarget(app: CaptureApp): Promise<string | null>;
    expected: string;
  }>([
    {
      input: "text",
      prepareTarget: (app) => createProjects(app, 3).then(() => null),
      expected: "The free plan holds 3 projects",
    },
    { input: "text", prepareTarget: (app) => createProjects(app, 4), expected: "3 oldest" },
    { input: IMAGE_URI, prepareTarget: (app) => createProjects(app, 4), expected: "3 oldest" },
    {
      input: "text",
      prepareTarget: async (app) => app.generateId(),
      expected: "no longer available",
    },
    {
      input: "x".repeat(100_001),
      prepareTarget: async () => null,
      expected: "An item holds up to",
    },
    {
      input: IMAGE_URI,
      async prepareTarget(app) {
        const projectId = await createProjects(app, 1);
        await app.images.addPhotos(projectId, createPhotoUris(20));
        return projectId;
      },
      expected: "Limit 20 images per project",
    },
    {
      input: "text",
      async prepareTarget(app) {
        failCommits(app);
        return null;
      },
      expected: "free storage",
    },
  ])("changes nothing when refused with $expected", async ({ input, prepareTarget, expected }) => {
    const app = await launchCaptureApp();
    const readState = () =>
      Promise.all([
        app.readWarehouse(),
        ...["warehouse_entries", "projects", "items", "project_images", "sync_queue"].map((table) =>
          app.sqlDatabase.executeStatement(`SELECT * FROM ${table}`),
        ),
      ]);
    const entryId = await addEntry(app, input);
    const projectId = await prepareTarget(app);
    const initialState = await readState();
    await expect(app.warehouse.moveEntry(entryId, projectId)).rejects.toThrow(expected);
    expect(await readState()).toEqual(initialState);
  });
});

it("restores a deleted image with its file on Undo", async () => {
  const app = await launchCaptureApp();
  const undo = await app.warehouse.deleteEntry(await addEntry(app, IMAGE_URI));
  expect(await app.readWarehouse()).toEqual([]);
  await undo();
  expect(await app.readWarehouse()).toEqual([IMAGE_URI]);
});

it("lists a newest-first prefix of the entries under any order of writes and page loads", async () => {
  const operationArbitrary = fc.tuple(fc.constantFrom("add", "delete", "undo", "load"), fc.nat());
  const property = fc.asyncProperty(
    fc.nat(60),
    fc.array(operationArbitrary, { maxLength: 40, size: "max" }),
    async (initialCount, operations) => {
      const app = await launchCaptureApp();
      const ids: string[] = [];
      let limit = 20;
      const undoActions = new Map<string, () => Promise<void>>();
      for (let index = 0; index < initialCount; index += 1) ids.unshift(await addEntry(app, "a"));
      for (const [operation, index] of operations) {
        const id = ids[index % ids.length];
        const [deletion] = undoActions;
        if (operation === "add") ids.unshift(await addEntry(app, "b"));
        if (operation === "load") limit += 20;
        if (operation === "delete" && id && !undoActions.has(id))
          undoActions.set(id, await app.warehouse.deleteEntry(id));
        if (operation === "undo" && deletion && undoActions.delete(deletion[0]))
          await deletion[1]();
        const { entries, hasMore } = await app.warehouse.readEntries(limit);
        const expectedIds = ids.filter((entryId) => !undoActions.has(entryId));
        expect(entries.map((entry) => entry.id)).toEqual(expectedIds.slice(0, limit));
        expect(hasMore).toBe(expectedIds.length > limit);
      }
      expect(await app.readWarehouse()).toHaveLength(ids.length - undoActions.size);
    },
  );
  await fc.assert(property, { seed: 12, numRuns: 60 });
});
