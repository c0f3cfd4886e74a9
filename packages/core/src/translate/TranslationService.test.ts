import { TRANSLATE_ENGINE_IDS } from "@joinery/shared/providers/catalog";
import { launchAiApp } from "@joinery/test/support/launchAiApp";
import { beforeEach, expect, it } from "vitest";

let app: Awaited<ReturnType<typeof launchAiApp>>;

beforeEach(async () => {
  app = await launchAiApp();
});

function translateText(text, engine = "deepl", fields = {}) {
  const request = { engine, text, isTemplate: true, targetLanguage: "fr", ...fields };
  return app.translation.translateText(request);
}

it.each(TRANSLATE_ENGINE_IDS)(
  "keeps placeholders when %s adds a space after %%",
  async (engine) => {
    app.mocks.translateText.mockImplementation(async ({ text }) =>
      text.replace("Parcel", "Colis").replaceAll("%", "% "),
    );
    expect(await translateText("Parcel %d ships on %D", engine)).toEqual({
      text: "Colis %d ships on %D",
      missingTokens: [],
      extraTokens: [],
    });
  },
);

it.each([
  { input: "雪の灯台, <lora:水彩風:0.6>", expected: "xxxx, <lora:水彩風:0.6>" },
  {
    input: "See https://example.com/a_b?q=%D1%87",
    expected: "xxx https://example.com/a_b?q=%D1%87",
  },
  { input: "\n  indented \n", expected: "\n  xxxxxxxx \n" },
])("translates only the words of $input", async ({ input, expected }) => {
  app.mocks.translateText.mockImplementation(
    async ({ text }) => `\n${text.replace(/\p{L}/gu, "x")} `,
  );
  expect((await translateText(input)).text).toBe(expected);
});

it("reports a dropped token", async () => {
  app.mocks.translateText.mockResolvedValue("Colis {0} expédié");
  expect(await translateText("Parcel %d ships on %D")).toEqual({
    text: "Colis %d expédié",
    missingTokens: ["%D"],
    extraTokens: [],
  });
});

it("calls no engine for a text without words", async () => {
  expect((await translateText("--seed %R, 42")).text).toBe("--seed %R, 42");
  expect(app.mocks.translateText).not.toHaveBeenCalled();
});

it.each([
  { engine: "system", input: 5_001, expected: "System takes up to 5,000 characters" },
  { engine: "anthropic", input: 10_001, expected: "Claude takes up to 10,000 characters" },
  { engine: "deepl", input: 30_001, expected: "DeepL takes up to 30,000 characters" },
])("states the limit of $engine", async ({ engine, input, expected }) => {
  await expect(translateText("a".repeat(input), engine)).rejects.toThrow(expected);
  expect(app.mocks.translateText).not.toHaveBeenCalled();
  expect((await translateText("a".repeat(input - 1), engine)).text).toHaveLength(input - 1);
});

it("rejects a blank result", async () => {
  app.mocks.translateText.mockResolvedValue(" ");
  await expect(translateText("Hello", "system")).rejects.toMatchObject({
    code: "provider_refused",
  });
});

it("works offline on the device only", async () => {
  app.setOnline(false);
  expect((await translateText("Hello", "onDevice")).text).toBe("HELLO");
  await expect(translateText("Hello", "google")).rejects.toThrow("Offline");
});

it("names the provider whose key is missing", async () => {
  await app.providerKeys.removeKey("deepl");
  await expect(translateText("Hello")).rejects.toMatchObject({
    message: "Add key in Settings",
    provider: "deepl",
  });
});

it("passes the engine's own key and the model", async () => {
  await translateText("Hello", "gemini", { model: "gemini-custom" });
  expect(app.mocks.translateText.mock.calls).toMatchObject([
    [{ apiKey: "gemini-key", model: "gemini-custom", targetLanguage: "fr" }],
  ]);
});
