import {
  createOpenProject,
  grantPremium,
  launchTestApp,
} from "@joinery/test/support/createTestDevice";
import { failCommits } from "@joinery/test/support/failCommits";
import { describe, expect, it, vi } from "vitest";
import { assembleOutput, resolveItemText } from "./assembleOutput";
import { summarizeOutput } from "./summarizeOutput";

async function launchWithProject(texts: string[]) {
  const app = await launchTestApp();
  const { projectId, getItems, getTexts } = await createOpenProject(app, texts);
  const source = { projectId };
  return {
    app,
    source,
    projectId,
    getItems,
    getTexts,
    getBarText: () =>
      summarizeOutput(
        app.output.createContext(app.projectCatalog.getProject(projectId), getItems()),
        500,
      ).excerpt,
    readPreview: async () => assembleOutput(await app.output.loadContext(projectId)),
    copyOutput: (options?) => app.output.sendSource(source, "clipboard", options),
    /** Returns a stand-in for the Fill in sheet that enters `values`. */
    createFillIn: (values: Record<string, string>, isSubmitted = true) =>
      vi.fn(async () => {
        for (const [key, value] of Object.entries(values))
          app.output.setFieldValue(projectId, key, value);
        return isSubmitted;
      }),
  };
}

async function hideProject(app, projectId) {
  grantPremium(app);
  app.lockStore.setState({ isUnlocked: true });
  await app.projects.setHidden(projectId, true);
}

it("copies the random values on display with the time of the tap, then replaces them", async () => {
  const app = await launchTestApp();
  const { projectId } = await createOpenProject(app, ["%U", "%Y"]);
  const [displayedUuid] = (await app.output.getOutput(projectId)).split("\n");
  app.clock.getTimeMs = () => new Date(2031, 5, 1).getTime();

  await app.output.sendOutput(projectId, "clipboard");

  expect(app.copiedTexts).toEqual([`${displayedUuid}\n2031`]);
  expect(await app.output.getOutput(projectId)).not.toContain(displayedUuid);
});

it("keeps the random values when the share sheet is dismissed", async () => {
  const app = await launchTestApp();
  const { projectId } = await createOpenProject(app, ["%U"]);
  const displayedOutput = await app.output.getOutput(projectId);
  app.shareSheet.shareText = async () => false;

  expect(await app.output.sendOutput(projectId, "shareSheet")).toBe(false);
  expect(await app.output.getOutput(projectId)).toBe(displayedOutput);
});

it("refuses an empty selection and leaves the clipboard untouched", async () => {
  const app = await launchTestApp();
  const { projectId } = await createOpenProject(app);

  await expect(app.output.sendOutput(projectId, "clipboard")).rejects.toThrow(
    "Select at least one item",
  );
  expect(app.copiedTexts).toEqual([]);
});

it("reports a clipboard that refuses the text", async () => {
  const app = await launchTestApp();
  app.clipboard.setText = async () => false;

  await expect(app.output.sendText("A", "clipboard")).rejects.toThrow("Couldn't copy");
});

describe("one output everywhere", () => {
  it("gives an occurrence one value in the bar, the editor, the preview and the item's Copy", async () => {
    const { app, projectId, getItems, getBarText, readPreview } = await launchWithProject([
      "%R %U",
      "%U %R %U",
    ]);
    const item = getItems()[1];
    const editorResult = resolveItemText(await app.output.loadContext(projectId), { ...item });
    const barText = getBarText();
    expect(barText.split("\n")[1]).toBe(editorResult);
    expect(new Set(barText.match(/\S{36}/g)).size).toBe(3);
    expect(await readPreview()).toBe(barText);
    await app.items.setItemsSelected(projectId, [getItems()[0].id], false);
    expect(getBarText()).toBe(editorResult);

    await app.output.sendSource({ projectId, item }, "clipboard");
    expect(app.copiedTexts).toEqual([editorResult]);
    expect(getBarText()).not.toBe(editorResult);
  });

  it("copies exactly the preview, which refreshes after a copy and in the foreground", async () => {
    const { app, source, readPreview, copyOutput } = await launchWithProject(["%T %U"]);
    const setTime = (day, hour) => {
      app.clock.getTimeMs = () => new Date(2027, 0, day, hour).getTime();
    };
    setTime(8, 15);
    await app.output.refreshPreview(source);
    const firstText = await readPreview();
    setTime(8, 16);
    await copyOutput({ isPreviewed: true });
    expect(await readPreview()).toMatch("Jan 8, 2027, 4:00 PM");

    app.setForeground(false);
    setTime(9, 8);
    app.setForeground(true);
    const secondText = await readPreview();
    await copyOutput({ isPreviewed: true });
    expect(app.copiedTexts).toEqual([firstText, secondText]);
    expect(firstText).toMatch("Jan 8, 2027, 3:00 PM");
    expect(secondText).toMatch("Jan 9, 2027, 8:00 AM");
    expect(secondText).not.toContain(firstText.slice(-36));
  });

  it("follows the device's 24-hour setting", async () => {
    const { app, getBarText } = await launchWithProject(["%t"]);
    app.clock.getTimeMs = () => new Date(2027, 0, 8, 15, 4).getTime();
    app.localization.uses24HourClock = () => true;
    expect(getBarText()).toBe("15:04");
  });
});

describe("fields", () => {
  it("asks once for each name, leaves the items alone and clears the values", async () => {
    const texts = ["Hi %{Name}, %{Tone}", "%{Order} %{name} %{tone:warm|formal}"];
    const { app, getTexts, getBarText, copyOutput, createFillIn } = await launchWithProject(texts);
    const requestFieldValues = createFillIn({ name: "Robin", order: "%d" });
    await copyOutput({ requestFieldValues });
    expect(requestFieldValues.mock.calls[0][0].fields).toMatchObject([
      { name: "Name", choices: [] },
      { name: "Tone", choices: ["warm", "formal"] },
      { name: "Order", choices: [] },
    ]);
    expect(app.copiedTexts).toEqual(["Hi Robin, warm\n%d Robin warm"]);
    expect(getTexts()).toEqual(texts);
    expect(getBarText()).toBe("Hi %{Name}, warm\n%{Order} %{name} warm");
  });

  it("does not ask when the output has no field", async () => {
    const { copyOutput, createFillIn } = await launchWithProject(["%%{Name} %{date}"]);
    expect(await copyOutput({ requestFieldValues: createFillIn({}, false) })).toBe(true);
  });

  it("keeps the values, for that project only, after a canceled or failed copy", async () => {
    const { app, getBarText, copyOutput, createFillIn } = await launchWithProject(["%{Name}"]);
    const otherProject = await createOpenProject(app, ["%{Name}"]);
    const requestFieldValues = createFillIn({ name: "Robin" }, false);
    expect(await copyOutput({ requestFieldValues })).toBe(false);
    app.clipboard.setText = async () => false;
    await expect(copyOutput()).rejects.toThrow("Couldn't copy");
    expect(getBarText()).toBe("Robin");
    expect(await app.output.getOutput(otherProject.projectId)).toBe("%{Name}");
    expect(app.planPolicy.getRemainingCopyCount()).toBe(10);
  });

  it("asks in the preview only while a field is empty, and translates the same values", async () => {
    const { app, projectId, getItems, copyOutput, createFillIn } = await launchWithProject([
      "%{Name} %{Role:editor}",
    ]);
    const requestFieldValues = createFillIn({ name: "Robin" }, false);
    await copyOutput({ isPreviewed: true, requestFieldValues });
    const project = app.projectCatalog.getProject(projectId);
    expect(app.output.getTranslatableOutput(project, getItems())).toBe("Robin editor");
    await copyOutput({ isPreviewed: true, requestFieldValues });
    expect(requestFieldValues).toHaveBeenCalledOnce();
    expect(app.copiedTexts).toEqual(["Robin editor"]);
  });

  it("copies what Fill in showed, although an item changed meanwhile", async () => {
    const { app, getItems, copyOutput } = await launchWithProject(["%{Name:you} first"]);
    await copyOutput({
      requestFieldValues: () =>
        app.items.updateItem(getItems()[0], { text: "second" }).then(() => true),
    });
    expect(app.copiedTexts).toEqual(["you first"]);
  });

  it("clears the values and copies nothing when the app locks during Fill in", async () => {
    const { app, projectId, getBarText, copyOutput } = await launchWithProject(["%{Name}"]);
    await hideProject(app, projectId);
    const requestFieldValues = async () => {
      app.output.setFieldValue(projectId, "name", "Robin");
      app.lockStore.setState({ isUnlocked: false });
      return true;
    };
    await expect(copyOutput({ requestFieldValues })).rejects.toThrow("no longer available");
    app.lockStore.setState({ isUnlocked: true });
    expect(getBarText()).toBe("%{Name}");
    expect(app.copiedTexts).toEqual([]);
  });

  it("refuses more than 50 distinct fields", async () => {
    const fields = Array.from({ length: 51 }, (_, index) => `%{field ${index}} %{FIELD ${index}}`);
    const { app, projectId, getItems, copyOutput } = await launchWithProject(fields);
    await expect(copyOutput()).rejects.toThrow(
      "Up to 50 fields can be filled in at once. This text has 51.",
    );
    expect(app.copiedTexts).toEqual([]);
    await app.items.setItemsSelected(projectId, [getItems()[0].id], false);
    expect(await copyOutput()).toBe(true);
  });

  it("shows the Paywall before asking for values", async () => {
    const { app, copyOutput, createFillIn } = await launchWithProject(["%{Name}"]);
    for (let index = 0; index < 10; index += 1) await app.output.sendText("A", "clipboard");
    await expect(copyOutput({ requestFieldValues: createFillIn({}, false) })).rejects.toMatchObject(
      { reason: "copyLimit" },
    );
    await app.output.copyUncountedText("recovered");
    expect(app.copiedTexts.at(-1)).toBe("recovered");
  });
});

describe("the clipboard as input", () => {
  it("is read only at a copy or preview of an output that has it", async () => {
    const { app, source, projectId, getItems, getBarText, readPreview, copyOutput } =
      await launchWithProject(["A", "<%{clipboard}>"]);
    const readText = vi.spyOn(app.clipboardReader, "readText").mockResolvedValue("%d");
    expect(getBarText()).toBe("A\n<%{clipboard}>");
    await app.output.sendSource({ projectId, item: getItems()[0] }, "clipboard");
    expect(readText).not.toHaveBeenCalled();

    await app.output.refreshPreview(source);
    app.setForeground(true);
    await copyOutput({ isPreviewed: true });
    expect(readText).toHaveBeenCalledOnce();
    expect(app.copiedTexts.at(-1)).toBe("A\n<%d>");
    expect(await readPreview()).toBe("A\n<%d>");
  });

  it("uses the previous input while the clipboard holds the last output", async () => {
    const { app, copyOutput } = await launchWithProject(["<%{clipboard}>"]);
    await app.clipboard.setText("a");
    await copyOutput();
    await copyOutput();
    await app.clipboard.setText("b");
    await copyOutput();
    expect(app.copiedTexts).toEqual(["a", "<a>", "<a>", "b", "<b>"]);
    app.lockStore.setState({ isUnlocked: true });
    app.lockStore.setState({ isUnlocked: false });
    await expect(copyOutput()).rejects.toThrow("holds this project's output");
  });

  it.each([
    { readText: async () => "", expected: "The clipboard is empty" },
    { readText: () => Promise.reject(new Error("NotAllowedError")), expected: "Allow pasting" },
    { readText: async () => "x".repeat(1_000_001), expected: "Up to 1,000,000 characters" },
  ])("copies nothing and says: $expected", async ({ readText, expected }) => {
    const { app, copyOutput } = await launchWithProject(["%{clipboard}"]);
    app.clipboardReader.readText = readText;
    await expect(copyOutput()).rejects.toThrow(expected);
    expect(app.copiedTexts).toEqual([]);
    expect(app.planPolicy.getRemainingCopyCount()).toBe(10);
  });

  it("accepts 1,000,000 characters, unless the output repeats them without bound", async () => {
    const { app, projectId, copyOutput } = await launchWithProject(["%{clipboard}!"]);
    app.clipboardReader.readText = async () => "🌙".repeat(1_000_000);
    expect(await copyOutput()).toBe(true);
    await app.items.addItems(projectId, ["%{clipboard}".repeat(999)]);
    await expect(copyOutput()).rejects.toThrow("Up to 20,000 characters");
  });
});

describe("a system share sheet", () => {
  it("blocks no later copy or share when it never settles", async () => {
    const { app, projectId, copyOutput } = await launchWithProject(["A"]);
    vi.spyOn(app.shareSheet, "shareText").mockReturnValueOnce(new Promise(() => undefined));
    void app.output.sendOutput(projectId, "shareSheet");
    expect(await copyOutput()).toBe(true);
    expect(await app.output.sendOutput(projectId, "shareSheet")).toBe(true);
    expect(app.planPolicy.getRemainingCopyCount()).toBe(8);
  });

  it("completes when the app locks behind it", async () => {
    const { app, projectId } = await launchWithProject(["A"]);
    await hideProject(app, projectId);
    app.shareSheet.shareText = async () => {
      app.lockStore.setState({ isUnlocked: false });
      return true;
    };
    expect(await app.output.sendOutput(projectId, "shareSheet")).toBe(true);
  });
});

it("records a copy as a template that asks for its inputs again", async () => {
  const { app, projectId, getItems, copyOutput, createFillIn } = await launchWithProject([
    "%U %%d 50%%%{Name}",
    "%{clipboard} %{d}st",
  ]);
  await app.projects.setDelimiter(projectId, " %D %");
  const listener = vi.spyOn(app.history, "addEntry");
  await app.clipboard.setText("first");
  await copyOutput({ requestFieldValues: createFillIn({ name: "Robin" }) });
  const uuid = app.copiedTexts[1].slice(0, 36);
  const template = `${uuid} %%d 50%%%{Name} %%D %%%{clipboard} 2st`;

  await app.clipboard.setText("second");
  const requestFieldValues = createFillIn({ name: "Sam" });
  await app.output.sendSource({ projectId, template }, "clipboard", { requestFieldValues });
  expect(app.copiedTexts.at(-1)).toBe(`${uuid} %d 50%Sam %D %second 2st`);
  const itemIds = getItems().map(({ id }) => id);
  expect(listener.mock.calls).toEqual([[{ projectId, itemIds, template, isAutomatic: false }]]);
});

it("copies although the history cannot be written", async () => {
  const { app, copyOutput } = await launchWithProject(["A"]);
  failCommits(app);
  expect(await copyOutput()).toBe(true);
  expect(app.copiedTexts).toEqual(["A"]);
});
