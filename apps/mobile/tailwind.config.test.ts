import resolveConfig from "tailwindcss/resolveConfig";
import { afterEach, expect, it, vi } from "vitest";
import config from "./tailwind.config";

afterEach(() => vi.unstubAllEnvs());

it.each(["ios", "android", "web"])("selects the bundled fonts on %s", (platform) => {
  vi.stubEnv("NATIVEWIND_OS", platform);
  expect(resolveConfig(config).theme.fontFamily).toMatchObject({
    sans: "Inter-Regular",
    mono: "JetBrainsMono-Regular",
  });
});
