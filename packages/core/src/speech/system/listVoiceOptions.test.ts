import { expect, it } from "vitest";
import { listVoiceOptions } from "./listVoiceOptions";

it("lists the device's language first and names Android's voices", () => {
  const voices = [
    { id: "de-de-x-a", name: "de-de-x-a", language: "de-DE" },
    { id: "voice.au", name: "Coastal", language: "en-AU" },
    { id: "en-us-x-b", name: "en-us-x-b", language: "en-US" },
    { id: "en-us-x-a", name: "en-us-x-a", language: "en-US" },
  ];
  expect(
    listVoiceOptions(voices, "en-US").map(({ name, languageName }) => `${name}, ${languageName}`),
  ).toEqual([
    "Voice 1, English (US)",
    "Voice 2, English (US)",
    "Coastal, English (AU)",
    "Voice 1, German (DE)",
  ]);
});
