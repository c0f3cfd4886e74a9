import { readFileSync } from "node:fs";
import { UnlockRequiredError } from "@joinery/core/projects/UnlockRequiredError";
import * as fc from "fast-check";
import { strFromU8, unzipSync } from "fflate";
import { describe, expect, it } from "vitest";
import { createOpenProject } from "../support/createTestDevice";
import { addImage, setProjectHidden } from "../sync/launchSyncApp";
import { addSavedSelection, launchBackupApp, readContent } from "./launchBackupApp";

function readTextEntries(bytes: Uint8Array) {
  return Object.fromEntries(
    Object.entries(unzipSync(bytes)).map(([name, content]) => [name, strFromU8(content)]),
  );
}

describe("backup", () => {
  it("restores any content exactly on an empty device, and adds nothing the second time", async () => {
    const text = fc.oneof(fc.string({ unit: "grapheme" }), fc.constantFrom('a\n"b"\\\u2028', "%d"));
    const longText = fc.constant("黒猫🌙 ".repeat(20_000));
    const item = fc.record({
      text: fc.oneof({ arbitrary: text, weight: 30 }, { arbitrary: longText, weight: 1 }),
      color: fc.nat(7),
      selected: fc.boolean(),
      change: fc.constantFrom("none", "edit", "move", "delete"),
    });
    // The signatures of zip records inside an image must not end its entry.
    const image = fc
      .uint8Array()
      .map((bytes) => Buffer.from([...bytes, ...Buffer.from("PK\x07\x08PK\x03\x04")]));
    const project = fc.record({
      title: text,
      delimiter: text,
      isHidden: fc.boolean(),
      items: fc.array(item),
      images: fc.array(image, { maxLength: 2 }),
    });
    const property = fc.asyncProperty(fc.array(project, { maxLength: 3 }), async (projects) => {
      const [source, target] = [await launchBackupApp(), await launchBackupApp()];
      await source.dictionary.saveEntry({ term: "紅葉", reading: "もみじ", caseSensitive: true });
      for (const { title, delimiter, isHidden, items, images } of projects) {
        const projectId = await source.projects.createProject(title);
        await source.projects.setDelimiter(projectId, delimiter);
        for (const { text, change, ...options } of items) {
          const { itemIds } = await source.items.addItems(projectId, [text], options);
          const reference = { id: itemIds[0] as string, projectId };
          if (options.selected) await addSavedSelection(source, projectId, itemIds);
          if (change === "edit") await source.items.updateItem(reference, { text: "edited" });
          if (change === "move") await source.items.moveItem(reference, null);
          if (change === "delete") await source.items.deleteItem(reference);
        }
        for (const bytes of images) await addImage(source, projectId, bytes);
        await setProjectHidden(source, projectId, isHidden);
      }
      const bytes = await source.shareBackup();
      await target.restoreBackup(bytes);
      expect(await target.restoreBackup(bytes)).toMatchObject({
        restoredCount: 0,
        versionCount: 0,
      });
      expect(await readContent(target)).toEqual(await readContent(source));
    });
    await fc.assert(property, { seed: 1951, numRuns: 30 });
  });

  it("still opens a file of format 1", async () => {
    const app = await launchBackupApp();
    await app.restoreBackup(readFileSync(new URL("format1.zip", import.meta.url)));
    const { records, files } = await readContent(app);
    expect(records).toMatchObject([
      { entityType: "project", title: "Replies", delimiter: ", ", isHidden: false },
      { entityType: "item", text: "Hello %{Name},\n黒猫", color: 3, selected: true },
      { entityType: "projectImage", projectId: records[0]?.id },
      { entityType: "savedSelection", name: "Winter", itemIds: [records[1]?.id] },
      { entityType: "dictEntry", term: "GPU", reading: "graphics card" },
    ]);
    expect(Object.values(files)).toEqual(["010203"]);
  });

  it("gives each project a readable text file with a safe, distinct name", async () => {
    const app = await launchBackupApp();
    const { getItems } = await createOpenProject(app, ["second", "first\nline"], "../Notes");
    await app.items.moveItem(getItems()[1] as never, null);
    await app.projects.createProject("notes");
    const { "records.jsonl": _records, ...texts } = readTextEntries(await app.shareBackup());
    expect(Object.keys(texts).map((name) => name.toLowerCase())).toEqual([
      "projects/notes.txt",
      "projects/notes 2.txt",
    ]);
    expect(Object.values(texts).sort()).toEqual(["../Notes\n\nfirst\nline\n\nsecond\n", "notes\n"]);
  });

  it("exports one project without the others and the dictionary", async () => {
    const app = await launchBackupApp();
    const { projectId } = await createOpenProject(app, ["kept"], "Tags");
    await createOpenProject(app, ["omitted"]);
    await app.dictionary.saveEntry({ term: "omitted", reading: "x", caseSensitive: false });
    const content = JSON.stringify(readTextEntries(await app.shareBackup(projectId)));
    expect(content).toContain("kept");
    expect(content).not.toContain("omitted");
    expect(app.sharedFiles[0]?.fileName).toMatch(/^Tags \d{4}-\d\d-\d\d\.zip$/);
  });

  it("holds no secret, and hidden projects only while unlocked", async () => {
    const app = await launchBackupApp();
    await app.secureStorage.setItem("providerKey.openai", "sk-secret");
    const { projectId } = await createOpenProject(app, ["private text"], "private title");
    await addImage(app, projectId, Buffer.from("private image"));
    await setProjectHidden(app, projectId, true);
    const readBackup = async () => Object.values(readTextEntries(await app.shareBackup())).join();
    expect((await readBackup()).match(/private \w+|sk-secret/g)?.sort()).toEqual(
      ["image", "text", "text", "title", "title"].map((noun) => `private ${noun}`),
    );
    app.lockStore.setState({ isUnlocked: false });
    expect(await readBackup()).not.toMatch(new RegExp(`private|${projectId}`));
  });

  it("opens the share sheet only after an unlock when the app locked meanwhile", async () => {
    const app = await launchBackupApp();
    await setProjectHidden(app, await app.projects.createProject("Diary"), true);
    const shareFile = await app.backups.createBackup();
    app.lockStore.setState({ isUnlocked: false });
    const error = await shareFile().catch((reason) => reason);
    expect(error).toBeInstanceOf(UnlockRequiredError);
    expect(app.sharedFiles).toEqual([]);
    app.lockStore.setState({ isUnlocked: true });
    await error.resumeAction();
    expect(app.sharedFiles).toHaveLength(1);
  });

  it("leaves out and counts an image that is not downloaded", async () => {
    const [app, target] = [await launchBackupApp(), await launchBackupApp()];
    const { projectId } = await createOpenProject(app);
    await addImage(app, projectId);
    await app.fileStorage.deleteFile(await addImage(app, projectId));
    const plan = await app.backups.planBackup();
    expect(plan).toMatchObject({ counts: { projectImage: 1 }, missingImageCount: 1 });
    expect((await target.restoreBackup(await app.shareBackup())).restoredCount).toBe(2);
  });

  it("discards the file when it is canceled", async () => {
    const app = await launchBackupApp();
    const backup = app.backups.createBackup(undefined, { signal: AbortSignal.abort() });
    await expect(backup).rejects.toThrow();
    expect(app.discardedFileNames).toHaveLength(1);
  });
});
