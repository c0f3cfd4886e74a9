import { DEFAULT_MODELS } from "@joinery/shared/providers/catalog";
import { launchAiApp } from "@joinery/test/support/launchAiApp";
import { expect, it } from "vitest";
import { AI_TASKS } from "./AiAssignments";

it("keeps a provider and model for each task across a relaunch", async () => {
  const { aiAssignments, device } = await launchAiApp();
  aiAssignments.assignProvider("translate", "deepl");
  aiAssignments.assignProvider("image", "xai");
  aiAssignments.setModel("title", "openai", "gpt-custom");
  const relaunchedApp = await launchAiApp({ device });
  expect(AI_TASKS.map((task) => relaunchedApp.aiAssignments.getAssignment(task))).toEqual([
    { provider: "deepl", model: undefined },
    { provider: "openai", model: DEFAULT_MODELS.openai },
    { provider: "xai", model: DEFAULT_MODELS.xai },
    { provider: "openai", model: "gpt-custom" },
  ]);
});

it("never sends one provider's model to another", async () => {
  const { aiAssignments } = await launchAiApp();
  aiAssignments.setModel("generate", "openai", "gpt-custom");
  aiAssignments.assignProvider("generate", "gemini");
  expect(aiAssignments.getAssignment("generate").model).toBe(DEFAULT_MODELS.gemini);
  aiAssignments.assignProvider("generate", "openai");
  expect(aiAssignments.getAssignment("generate").model).toBe("gpt-custom");
});

it("gives unassigned writing tasks to the first provider that gets a key", async () => {
  const { aiAssignments, providerKeys } = await launchAiApp({ providersWithKeys: ["deepl"] });
  aiAssignments.assignProvider("image", "gemini");
  await providerKeys.saveKey("anthropic", "first-key");
  await providerKeys.saveKey("openai", "second-key");
  expect(AI_TASKS.map((task) => aiAssignments.getAssignment(task).provider)).toEqual([
    "onDevice",
    "anthropic",
    "gemini",
    "anthropic",
  ]);
});
