// biome-ignore-all lint/suspicious/noTemplateCurlyInString: the inputs are other tools' templates.
import { createOpenProject, launchTestApp } from "@joinery/test/support/createTestDevice";
import { failCommits } from "@joinery/test/support/failCommits";
import { createTestContext, resolveTemplate } from "@joinery/test/support/resolveTemplate";
import { describe, expect, it } from "vitest";
import { createLaterDate } from "../templates/dates";
import { fieldFormSchema } from "../templates/fields";
import { analyzeItemText } from "./analyzeItemText";
import { ItemEditor } from "./ItemEditor";

/** Opens a new item. In `markedText`, one `‸` marks the cursor and two mark the selection. */
async function openEditor(markedText = "‸") {
  const app = await launchTestApp();
  const project = await createOpenProject(app);
  const editor = new ItemEditor(app.createItemDraft, {
    projectId: project.projectId,
    text: "",
    color: 3,
  });
  const getDraft = () => editor.store.getState().draft;
  getDraft().setText(markedText.replaceAll("‸", ""));
  const start = markedText.indexOf("‸");
  editor.setSelection({ start, end: Math.max(start, markedText.lastIndexOf("‸") - 1) });
  return { app, editor, getDraft, getText: () => getDraft().store.getState().text, ...project };
}

describe("chips", () => {
  it.each([
    { input: "Sale 50%‸", token: "%D", expected: "Sale 50%Jan 8, 2027" },
    { input: "‸st", token: "%d", expected: "1st" },
    { input: "60%Cotton‸", token: "%{date +1d}", expected: "60%CottonJan 9, 2027" },
    { input: "https://a.test/‸1", token: "%C", expected: "https://a.test/11" },
    { input: "%T‸EMP%", token: "%d", expected: "%T1EMP%" },
    { input: "%{Role:‸editor} %C", token: "%d", expected: "editor1 1" },
    { input: "Hi ‸Robin‸!", token: "%{Name:you}", expected: "Hi you!" },
  ])("inserts $token into $input", async ({ input, token, expected }) => {
    const { editor, getText } = await openEditor(input);
    editor.insertToken(token);
    expect(resolveTemplate(getText())).toBe(expected);
  });

  it("escapes only beside the token, and puts the cursor behind it", async () => {
    const { editor, getText } = await openEditor("5% or 50%‸st");
    editor.insertToken("%d");
    expect(getText()).toBe("5% or 50%%%{d}st");
    expect(editor.store.getState().requestedSelection).toEqual({ start: 14, end: 14 });
  });

  it.each([
    { name: " Order number ", choices: "", expected: "%{Order number}" },
    { name: "Role", choices: " chief editor\n", expected: "%{Role:chief editor}" },
    { name: "Tone", choices: "warm \n\nformal, brief", expected: "%{Tone:warm|formal, brief}" },
    { name: "date", choices: "", expected: "%{Date}" },
    { name: "", choices: "", expected: undefined },
    { name: "a:b", choices: "", expected: undefined },
    { name: "Name?", choices: "", expected: undefined },
    { name: "Name", choices: "a}", expected: undefined },
  ])("builds the field $expected from $name", ({ expected, ...input }) => {
    expect(fieldFormSchema.safeParse(input).data?.token).toBe(expected);
  });

  it.each([
    { count: "3", step: "b", expected: { token: "%{date +3b}", text: "Jan 13, 2027" } },
    { count: "", step: "fri", expected: { token: "%{date fri}", text: "Jan 15, 2027" } },
    { count: "", step: "d", expected: undefined },
    { count: "1.5", step: "w", expected: undefined },
  ])("builds a later date from $count and $step", ({ count, step, expected }) => {
    const context = createTestContext([]);
    expect(createLaterDate(count, step, context.now, context)).toEqual(expected);
  });
});

describe("pasting", () => {
  it.each([
    { input: "%d. ‸", pasted: "date +%Y-%m-%d", expected: "1. date +%Y-%m-%d" },
    { input: "‸%d", pasted: "%Y ", expected: "%Y 1" },
    { input: "%d ‸a long selection‸ %C", pasted: "${f%%.*}", expected: "1 ${f%%.*} 1" },
  ])(
    "keeps $pasted as typed, and the placeholders of $input live",
    async ({ input, pasted, expected }) => {
      const { editor, getText } = await openEditor(input);
      editor.changeText(input.replace(/‸(.*‸)?/, () => pasted));
      expect(resolveTemplate(getText())).not.toBe(expected);
      editor.escapePastedText();
      expect(resolveTemplate(getText())).toBe(expected);
      expect(editor.store.getState().pastedRange).toBeUndefined();
    },
  );

  it("follows the pasted range through typing around it, without a known selection", async () => {
    const { editor, getText } = await openEditor("‸[]");
    for (const text of ["[%d]", "%[%d]", "%C[%d]", "%C[%d]%", "%C[%d]%N"]) editor.changeText(text);
    editor.escapePastedText();
    expect(getText()).toBe("%C[%%d]%N");
  });

  it("makes no offer for typing, for a paste without placeholders, or for a refused one", async () => {
    const { editor } = await openEditor();
    for (const text of ["%", "%d", "%d 50% off in %TEMP%", "%d ".repeat(40_000)]) {
      editor.changeText(text);
      expect(editor.store.getState().pastedRange).toBeUndefined();
    }
  });
});

it.each([
  {
    input: "Hi {{ first name }}, I am a ${Role:chief editor}.",
    expected: "Hi %{first name}, I am a %{Role:chief editor}.",
  },
  { input: "{{date}} 5%{{unit}}", expected: "%{Date} 5%%%{unit}" },
  { input: '{{#if a}} ${f%%.*} {"a":{"b":1}}', expected: '{{#if a}} ${f%%.*} {"a":{"b":1}}' },
])("offers to turn $input into fields", async ({ input, expected }) => {
  const { editor, getText } = await openEditor(`${input}‸`);
  const context = createTestContext([input]);
  expect(analyzeItemText(context, context.items[0]).foreignField !== undefined).toBe(
    input !== expected,
  );
  editor.convertForeignFields();
  expect(getText()).toBe(expected);
});

describe("Add another", () => {
  it("takes keystrokes for the next item before the commit", async () => {
    const { editor, getDraft, getItems } = await openEditor("first‸");
    const promise = editor.startNextItem();
    editor.changeText("second");
    await Promise.all([promise, getDraft().save()]);
    expect(getItems()).toMatchObject([
      { text: "first", color: 3 },
      { text: "second", color: 3 },
    ]);
  });

  it("returns to an item that was not saved, or keeps it as a draft once the user has typed on", async () => {
    const { app, editor, getDraft, getText, getTexts } = await openEditor();
    const restoreCommits = failCommits(app);
    editor.changeText("first");
    await editor.startNextItem();
    expect(getText()).toBe("first");

    const promise = editor.startNextItem();
    editor.changeText("second");
    await Promise.all([promise, getDraft().save()]);
    expect(getText()).toBe("second");
    restoreCommits();
    await app.drafts.retryDrafts();
    expect(getTexts()).toEqual(["first", "second"]);
  });
});
