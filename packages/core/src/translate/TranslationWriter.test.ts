import { createOpenProject } from "@joinery/test/support/createTestDevice";
import { launchAiApp } from "@joinery/test/support/launchAiApp";
import { expect, it } from "vitest";
import { findUnfilledTokens } from "../output/outputSource";

async function setUpProject(texts = ["Hello", "Bye"]) {
  const app = await launchAiApp();
  const project = await createOpenProject(app, texts);
  return { ...app, ...project, item: project.getItems()[0] };
}

it("replaces the text, with an undo", async () => {
  const { translationWriter, item, getTexts } = await setUpProject();
  const undo = await translationWriter.replaceItemText(item, "Bonjour");
  expect(getTexts()).toEqual(["Bonjour", "Bye"]);
  await undo();
  expect(getTexts()).toEqual(["Hello", "Bye"]);
});

it("keeps an edit made while translating, even one that has not committed yet", async () => {
  const { translationWriter, items, item, getTexts } = await setUpProject();
  void items.updateItem(item, { text: "Hello again" });
  await expect(translationWriter.replaceItemText(item, "Bonjour")).rejects.toMatchObject({
    currentText: "Hello again",
  });
  expect(getTexts()).toEqual(["Hello again", "Bye"]);
});

it("keeps an edit made before the undo", async () => {
  const { translationWriter, items, item, getTexts } = await setUpProject();
  const undo = await translationWriter.replaceItemText(item, "Bonjour");
  await items.updateItem(item, { text: "Salut" });
  await expect(undo()).rejects.toThrow("has changed");
  expect(getTexts()).toEqual(["Salut", "Bye"]);
});

it("adds to the end, and replaces nothing, when the source was deleted", async () => {
  const { translationWriter, items, item, getTexts } = await setUpProject();
  await items.deleteItem(item);
  await expect(translationWriter.replaceItemText(item, "Bonjour")).rejects.toThrow("deleted");
  await translationWriter.addAfterItem(item, "Bonjour");
  expect(getTexts()).toEqual(["Bye", "Bonjour"]);
});

it("adds a new item after its source, in the same color", async () => {
  const { translationWriter, item, getItems } = await setUpProject();
  await translationWriter.addAfterItem({ ...item, color: 3 }, "Bonjour");
  expect(getItems()[1]).toMatchObject({ text: "Bonjour", color: 3 });
});

it("adds translated output so that it is not resolved a second time", async () => {
  const { translationWriter, output, projectId } = await setUpProject([]);
  await translationWriter.addOutputTexts(projectId, ["Tapez %d ou %%"]);
  expect(await output.getOutput(projectId)).toBe("Tapez %d ou %%");
});

it("keeps the fields and the clipboard token that a translated output left unfilled", async () => {
  const { translationWriter, output, projectId, getTexts } = await setUpProject([
    "Hello %{Name}, %{Note} %{clipboard} %%{http_code}",
  ]);
  output.setFieldValue(projectId, "note", "%{Note}");
  const unfilledTokens = findUnfilledTokens(await output.loadContext(projectId));
  const text = "Bonjour %{Name}, %{Note} %{clipboard} %{http_code}";
  await translationWriter.addOutputTexts(projectId, [text], unfilledTokens);
  expect(getTexts()[1]).toBe("Bonjour %{Name}, %%{Note} %{clipboard} %%{http_code}");
});
