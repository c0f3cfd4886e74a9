import { createTestDevice, launchTestApp } from "@joinery/test/support/createTestDevice";
import { expect, it } from "vitest";
import { UserError } from "../common/UserError";
import { createProviderServices } from "../createProviderServices";

async function launchProviderKeys(device = createTestDevice()) {
  return createProviderServices(await launchTestApp(device)).providerKeys;
}

it.each([
  { input: " sk-0123456789abcdef\r\n", expected: "••••cdef" },
  { input: "\ufeffshort\u00a0", expected: "••••••••" },
])("trims $input and shows it as $expected", async ({ input, expected }) => {
  const providerKeys = await launchProviderKeys();
  await providerKeys.saveKey("openai", input);
  expect(providerKeys.store.getState()).toEqual({ openai: expected });
  expect(await providerKeys.readKey("openai")).toBe(input.trim());
});

it.each([
  { input: "  ", expected: "Paste your API key" },
  { input: "sk-first\nsecond", expected: "line break" },
  { input: "Bearer sk-1", expected: "space" },
  { input: "sk-\u200b1", expected: "special character" },
  { input: "••••cdef", expected: "special character" },
  { input: "k".repeat(1025), expected: "too long" },
])(
  "refuses a key with the message $expected and keeps the old one",
  async ({ input, expected }) => {
    const providerKeys = await launchProviderKeys();
    await providerKeys.saveKey("deepl", "old");
    const result = providerKeys.saveKey("deepl", input);
    await expect(result).rejects.toThrow(expected);
    await expect(result).rejects.toBeInstanceOf(UserError);
    expect(await providerKeys.readKey("deepl")).toBe("old");
  },
);

it("keeps saved keys, and not removed ones, across a relaunch", async () => {
  const device = createTestDevice();
  const providerKeys = await launchProviderKeys(device);
  await providerKeys.saveKey("gemini", "kept");
  await providerKeys.saveKey("xai", "removed");
  await providerKeys.removeKey("xai");
  expect(providerKeys.store.getState()).toEqual({ gemini: "••••••••" });

  const relaunchedKeys = await launchProviderKeys(device);
  expect(await relaunchedKeys.readKey("xai")).toBeNull();
  expect(relaunchedKeys.store.getState()).toEqual({ gemini: "••••••••" });
});
