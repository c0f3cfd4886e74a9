import {
  createOpenProject,
  grantPremium,
  launchTestApp,
} from "@joinery/test/support/createTestDevice";
import { resolveTemplate } from "@joinery/test/support/resolveTemplate";
import { describe, expect, it, vi } from "vitest";
import { PaywallError } from "../plans/PaywallError";
import { UnlockRequiredError } from "../projects/UnlockRequiredError";
import { ImportService } from "./ImportService";
import { MAX_IMPORT_BYTES } from "./importLimits";

const TEXTS = Array.from({ length: 4_500 }, (_, index) => `line ${index}`);

async function launchImportApp() {
  const app = await launchTestApp();
  const documentPicker = { pickDocument: vi.fn(), readDocument: vi.fn() };
  return { app, documentPicker, service: new ImportService({ ...app, documentPicker }) };
}

describe("ImportService", () => {
  it.each([
    { input: { fileName: "a.txt", sizeBytes: MAX_IMPORT_BYTES + 1 }, expected: "larger than 5 MB" },
    { input: { fileName: "a.pdf", sizeBytes: 1 }, expected: "isn't supported" },
    { input: { fileName: "txt", sizeBytes: 1 }, expected: "isn't supported" },
  ])("refuses $input without reading it", async ({ input, expected }) => {
    const { service, documentPicker } = await launchImportApp();
    await expect(service.readFile({ ...input, uri: "file" })).rejects.toThrow(expected);
    expect(documentPicker.readDocument).not.toHaveBeenCalled();
  });

  it("explains a failed read", async () => {
    const { service, documentPicker } = await launchImportApp();
    documentPicker.readDocument.mockRejectedValue(new Error("EACCES"));
    const file = { fileName: "a.txt", sizeBytes: 1, uri: "file" };
    await expect(service.readFile(file)).rejects.toThrow("couldn't be opened");
  });

  it.each([
    { input: "styles.v2.CSV", expected: { title: "styles.v2", delimiter: "\\n" } },
    { input: "notes.md", expected: { title: "notes", delimiter: "\\n\\n" } },
    { input: ".txt", expected: { title: "Untitled project" } },
    { input: `${"a".repeat(250)}.txt`, expected: { title: `${"a".repeat(199)}…` } },
  ])("creates a project for $input", async ({ input, expected }) => {
    const { app, service } = await launchImportApp();
    const projectId = await service.importItems({ fileName: input, texts: ["a"] });
    expect(app.projectCatalog.getProject(projectId)).toMatchObject(expected);
  });

  it("appends to the open project in order and reports progress", async () => {
    const { app, service } = await launchImportApp();
    const { projectId, getTexts } = await createOpenProject(app, ["first"]);
    const onProgress = vi.fn();
    await service.importItems({ fileName: "a.txt", texts: TEXTS, projectId, onProgress });
    expect(getTexts()).toEqual(["first", ...TEXTS]);
    expect(onProgress.mock.calls.flat()).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9].map((n) => n * 500));
  });

  it("leaves no project, item or queued change when the storage fills up midway", async () => {
    const { app, service } = await launchImportApp();
    // SQLite raises this limit to the current size of the database.
    const onProgress = vi.fn(() => app.sqlDatabase.executeStatement("PRAGMA max_page_count = 1"));
    const request = { fileName: "a.txt", texts: TEXTS, onProgress };
    await expect(service.importItems(request)).rejects.toThrow("free storage");
    expect(onProgress).toHaveBeenCalled();
    expect(app.projectCatalog.store.getState().entries).toEqual([]);
    for (const table of ["projects", "items", "sync_queue"])
      expect(await app.sqlDatabase.executeStatement(`SELECT * FROM ${table}`)).toEqual([]);
  });

  it("adds nothing when it is canceled midway", async () => {
    const { app, service } = await launchImportApp();
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    const request = { fileName: "a.txt", texts: TEXTS, ...options };
    await expect(service.importItems(request)).rejects.toThrow();
    expect(await app.sqlDatabase.executeStatement("SELECT * FROM items")).toEqual([]);
    expect(app.projectCatalog.store.getState().entries).toEqual([]);
  });

  it("undoes only the imported items, or the project that it created", async () => {
    const { app, service } = await launchImportApp();
    const { projectId, getTexts } = await createOpenProject(app, ["first"]);
    const onImported = vi.fn();
    await service.importItems({ fileName: "a.txt", texts: TEXTS, projectId, onImported });
    await service.importItems({ fileName: "b.txt", texts: ["b"], onImported });
    await app.items.addItems(projectId, ["last"]);
    for (const [{ undo }] of onImported.mock.calls) await undo();
    expect(getTexts()).toEqual(["first", "last"]);
    expect([...app.projectCatalog.store.getState().entriesById.keys()]).toEqual([projectId]);
  });

  it("stores escaped texts whose output is the file's text", async () => {
    const { app, service } = await launchImportApp();
    const texts = ["date +%Y-%m-%d", 'printf("%d%%")'];
    const projectId = await service.importItems({ fileName: "a.log", texts, isEscaped: true });
    const items = await app.itemCache.runWithItems(projectId, (loadedItems) => loadedItems);
    expect(items.map(({ text }) => resolveTemplate(text))).toEqual(texts);
  });

  it("asks for an unlock when the app locked in the picker, and creates no project", async () => {
    const { app, service } = await launchImportApp();
    grantPremium(app);
    const { projectId } = await createOpenProject(app);
    await app.projects.setHidden(projectId, true);
    const request = { fileName: "a.txt", texts: ["private"], projectId };
    await expect(service.importItems(request)).rejects.toThrow(UnlockRequiredError);
    expect(app.projectCatalog.store.getState().entries).toEqual([]);
    app.lockStore.setState({ isUnlocked: true });
    expect(await service.importItems(request)).toBe(projectId);
  });

  it("obeys the project limit, and still imports into an existing project", async () => {
    const { app, service } = await launchImportApp();
    const request = { fileName: "a.txt", texts: ["a"] };
    const { projectId, getTexts } = await createOpenProject(app);
    await Promise.all([service.importItems(request), service.importItems(request)]);
    await expect(service.importItems(request)).rejects.toThrow(PaywallError);
    await service.importItems({ ...request, projectId });
    expect(getTexts()).toEqual(["a"]);
  });

  it("refuses a project that is deleted while the import waits for the database", async () => {
    const { app, service } = await launchImportApp();
    const { projectId } = await createOpenProject(app);
    void app.projects.deleteProject(projectId);
    const request = { fileName: "a.txt", texts: ["a"], projectId };
    await expect(service.importItems(request)).rejects.toThrow("no longer available");
  });
});
