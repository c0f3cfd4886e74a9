import { findDefaultLanguage } from "@joinery/shared/providers/languages";
import { launchAiApp } from "@joinery/test/support/launchAiApp";
import { expect, it } from "vitest";

it.each([
  { input: "ja-JP", expected: "ja" },
  { input: "pt-BR", expected: "pt" },
  { input: "zh-CN", expected: "zh-Hans" },
  { input: "zh-Hans-HK", expected: "zh-Hans" },
  { input: "zh-TW", expected: "zh-Hant" },
  { input: "zh-Hant-US", expected: "zh-Hant" },
  { input: "sv-SE", expected: "en" },
])("defaults to $expected in $input", ({ input, expected }) => {
  expect(findDefaultLanguage(input)).toBe(expected);
});

it("remembers the engines and language across a relaunch", async () => {
  const { translateSettings, device } = await launchAiApp();
  translateSettings.setEngineSelected("gemini", true);
  translateSettings.setEngineSelected("deepl", true);
  translateSettings.setEngineSelected("onDevice", false);
  translateSettings.setTargetLanguage("ko");
  const relaunchedApp = await launchAiApp({ device });
  expect(relaunchedApp.translateSettings.getEngines()).toEqual(["deepl", "gemini"]);
  expect(relaunchedApp.translateSettings.getTargetLanguage()).toBe("ko");
});

it("preselects the assigned engine", async () => {
  const { translateSettings, aiAssignments } = await launchAiApp();
  expect(translateSettings.getEngines()).toEqual(["onDevice"]);
  aiAssignments.assignProvider("translate", "anthropic");
  expect(translateSettings.getEngines()).toEqual(["anthropic"]);
  translateSettings.setEngineSelected("google", true);
  aiAssignments.assignProvider("translate", "deepl");
  expect(translateSettings.getEngines()).toEqual(["google", "deepl"]);
});

it("returns to the assigned engine after an empty selection", async () => {
  const { translateSettings } = await launchAiApp();
  translateSettings.setEngineSelected("onDevice", false);
  expect(translateSettings.getEngines()).toEqual([]);
  translateSettings.resetEmptySelection();
  expect(translateSettings.getEngines()).toEqual(["onDevice"]);
});
