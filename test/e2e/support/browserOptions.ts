import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";
import type { BrowserContextOptions, LaunchOptions } from "@playwright/test";

function findChromium(): string {
  const candidates = process.env.CHROMIUM_PATH
    ? [process.env.CHROMIUM_PATH]
    : (process.env.PATH ?? "")
        .split(delimiter)
        .flatMap((directory) =>
          ["chromium", "chromium-browser", "google-chrome"].map((name) => join(directory, name)),
        );
  const executablePath = candidates.find((candidate) => existsSync(candidate));
  if (!executablePath)
    throw new Error(
      "Chromium was not found. Put it on PATH or set CHROMIUM_PATH to its executable.",
    );
  return executablePath;
}

const DISABLED_FEATURES = [
  // These start two extra renderers for each browser context, which takes a third of the CPU time.
  "WebUIOmniboxPopup,WebUIOmniboxAimPopup,InitialWebUI,PreloadTopChromeWebUI",
  // Chromium reads only the last `--disable-features`, so this repeats Playwright's.
  "AvoidUnnecessaryBeforeUnloadCheckSync,DestroyProfileOnBrowserClose,HttpsUpgrades,PaintHolding",
  "HttpsFirstBalancedModeAutoEnable,LensOverlay,MediaRouter,ThirdPartyStoragePartitioning",
  "OptimizationHints,NetworkTimeServiceQuerying,AimEnabled,PreconnectToSearch",
];

export const CHROMIUM_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: findChromium(),
  args: ["--disable-gpu", "--disable-quic", `--disable-features=${DISABLED_FEATURES.join()}`],
};

export const PHONE_CONTEXT_OPTIONS = {
  viewport: { width: 390, height: 800 },
  locale: "en-US",
  timezoneId: "UTC",
  permissions: ["clipboard-read", "clipboard-write"],
} satisfies BrowserContextOptions;

export const TABLET_VIEWPORT = { width: 1024, height: 768 };
