import { createOpenProject, grantPremium } from "@joinery/test/support/createTestDevice";
import { launchAiApp } from "@joinery/test/support/launchAiApp";
import { expect, it } from "vitest";

it("sends the first 4,000 characters to the assigned provider", async () => {
  const app = await launchAiApp();
  const { projectId } = await createOpenProject(app, ["fog", "x".repeat(5_000), "last"]);
  app.aiAssignments.assignProvider("title", "anthropic");
  expect(await app.titleSuggestions.suggestTitles(projectId)).toEqual(["One", "Two", "Three"]);
  expect(app.mocks.generateText.mock.calls).toMatchObject([
    [{ provider: "anthropic", responseFormat: "titles", prompt: `fog\n${"x".repeat(3_995)}…` }],
  ]);
});

it.each([
  "Sure! Here are some titles.",
  "I'm sorry, but I can't help with that.\nYou could:\n- Rephrase it\n- Ask something else",
  "申し訳ありませんが、お手伝いできません。",
  '{"titles": [" "]}',
  '{"error": "I cannot help with that"}',
])("offers no title for the answer %j", async (input) => {
  const app = await launchAiApp();
  const { projectId } = await createOpenProject(app, ["fog"]);
  app.mocks.generateText.mockResolvedValue(input);
  await expect(app.titleSuggestions.suggestTitles(projectId)).rejects.toThrow("OpenAI declined");
});

it("calls no provider for an empty project", async () => {
  const app = await launchAiApp();
  const { projectId } = await createOpenProject(app);
  await expect(app.titleSuggestions.suggestTitles(projectId)).rejects.toThrow("Add an item first");
  expect(app.mocks.generateText).not.toHaveBeenCalled();
});

it("calls no provider for a read-only project", async () => {
  const app = await launchAiApp();
  grantPremium(app);
  for (let count = 0; count < 4; count += 1) await createOpenProject(app, ["fog"]);
  app.planPolicy.store.setState({ plan: "free" });
  const { project } = app.projectCatalog.store.getState().entries.find((entry) => entry.isReadOnly);
  await expect(app.titleSuggestions.suggestTitles(project.id)).rejects.toMatchObject({
    reason: "readOnlyProject",
  });
  expect(app.mocks.generateText).not.toHaveBeenCalled();
});
