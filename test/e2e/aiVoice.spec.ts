import { readFileSync } from "node:fs";
import { expect } from "@playwright/test";
import { inspectAudio } from "../providers/inspectAudio";
import { grantPremium } from "./support/grantPremium";
import { test } from "./support/providerFixtures";
import { getHighlight, getPlayer } from "./support/speechActions";

test("an AI dialogue plays through expo-audio after a retry, and exports from the cache", async ({
  app,
  providerMocks,
  expectedConsoleErrors,
}) => {
  expectedConsoleErrors.push(/status of 424/);
  const lines = ["Is the tide low?", "Yes, and the boats are all on the sand by now."];
  await app.seedProject(
    "Harbor",
    lines.map((line) => `S%d: ${line}`),
  );
  await app.openProject("Harbor");
  await app.tap("Preview");
  await grantPremium(app);
  await app.tap("Voice System");
  await app.getRadio("AI voice").click();
  await app.getField("Style instruction").fill("calm");
  await app.tap("Speaker 2 Puck");
  await expect(app.page.getByRole("radio")).toHaveCount(18);
  await app.getRadio(/^Aoede/).click();
  await app.tap("Done");

  providerMocks.setBehavior("gemini", { error: "quota_exceeded" });
  await app.tap("Read aloud");
  await expect(getPlayer(app).getByRole("alert")).toContainText("quota or credit is used up");
  providerMocks.resetState();
  await app.tap("Retry");
  // Only the position of the playing audio can move the highlight, and only its end ends playback.
  await expect(getHighlight(app)).toHaveText(lines[1]);
  await expect(getPlayer(app)).toBeHidden();

  await app.tap("Voice Kore");
  await app.tap("Export audio");
  const downloadPromise = app.page.waitForEvent("download");
  await app.tap(/^AAC/);
  const download = await downloadPromise;
  expect(download.suggestedFilename()).toBe("Harbor.m4a");
  const audio = await inspectAudio(readFileSync(await download.path()));
  expect(audio.codec).toBe("mp4a.40.2");
  expect(audio.durationSeconds).toBeCloseTo(lines.join("").length * 0.05, 0);
  expect(providerMocks.requests.map(({ turns }) => turns)).toEqual([
    [
      { voice: "Kore", text: lines[0], style: "calm" },
      { voice: "Aoede", text: lines[1], style: "calm" },
    ],
  ]);
});
