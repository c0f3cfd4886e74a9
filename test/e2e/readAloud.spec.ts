import { expect } from "@playwright/test";
import type { AppDriver } from "./support/AppDriver";
import { test } from "./support/fixtures";
import { grantPremium } from "./support/grantPremium";
import { hideProject, setPageVisibility, unlockProjects } from "./support/lockActions";
import {
  advanceWord,
  getDocument,
  getHighlight,
  getPlayer,
  readSpokenTexts,
  selectFakeVoice,
} from "./support/speechActions";

async function launchPremiumProject(app: AppDriver, items: string[]) {
  const projectId = await app.launchWithProject(items);
  await grantPremium(app);
  await selectFakeVoice(app);
  return projectId;
}

const expectLastUtterance = (app: AppDriver, expected: string) =>
  expect.poll(async () => (await readSpokenTexts(app)).at(-1)).toBe(expected);

const expectLockScreenTitle = ({ page }: AppDriver, expected: string | undefined) =>
  expect.poll(() => page.evaluate(() => navigator.mediaSession.metadata?.title)).toBe(expected);

test("acceptance 09: the voice says the reading while the highlight covers the term", async ({
  app,
}) => {
  await launchPremiumProject(app, ["AWS docs"]);
  await app.tap("Preview");
  await app.tap("Voice System");
  await app.tap("Pronunciation dictionary");
  await app.tap("Add term");
  await app.getField("Term").fill("AWS");
  await app.getField("Reading").fill("amazon web services");
  await app.tap("Save");
  await app.tap("Back");

  await app.tap("Read aloud");
  await expect.poll(() => readSpokenTexts(app)).toEqual(["amazon web services docs"]);
  for (const expected of ["AWS", "AWS", "AWS", "docs"]) {
    await expect(getHighlight(app)).toHaveText(expected);
    await advanceWord(app);
  }
  await expect(getPlayer(app)).toBeHidden();
});

test("dictionary entries are validated, heard, edited and deleted", async ({ app }) => {
  await app.launch("/settings/dictionary");
  await selectFakeVoice(app);
  await app.page.evaluate(() =>
    joinery.services.dictionary.saveEntry({ term: "SQL", reading: "sequel", caseSensitive: false }),
  );
  await app.tap("Add term");
  await app.tap("Save");
  await expect(app.page.getByRole("alert")).toHaveText(["Enter a term", "Enter how to say it"]);
  await app.getField("Term").fill("sql");
  await app.getField("Reading").fill("squeal");
  await expect(app.page.getByRole("alert")).toHaveText(["This term is already in your dictionary"]);
  await app.tap("Hear the reading");
  await expectLastUtterance(app, "squeal");
  await app.tap("Cancel");
  await app.tap("Undo");
  await expect(app.getField("Reading")).toHaveValue("squeal");
  await app.tap("Cancel");

  await app.tap("SQL sequel");
  await app.page.getByRole("switch").click();
  await app.tap("Save");
  await app.tap("SQL sequel Match case");
  await app.tap("Delete term");
  await expect(app.getHeading("Teach the voice your words")).toBeVisible();
});

test("a tap starts reading at that word in every mode and style", async ({ app }) => {
  await launchPremiumProject(app, ["# Harbor", "red **green blue** violet sky"]);
  await app.tap("Preview");
  for (const { option, word, expected } of [
    { option: /^Plain/, word: "violet", expected: "violet sky" },
    { option: /^Markdown/, word: "blue", expected: "blue violet sky" },
    { option: /^Style B/, word: "red", expected: "red green blue violet sky" },
    { option: /^Plain/, word: "green", expected: "green blue** violet sky" },
  ]) {
    await app.getRadio(option).click();
    await getDocument(app).getByText(word).click();
    await expectLastUtterance(app, expected);
    await expect(getHighlight(app)).toHaveText(word);
  }
});

test("the view follows the voice, and the player leads back to it from any screen", async ({
  app,
}) => {
  await launchPremiumProject(
    app,
    Array.from({ length: 1_500 }, (_, index) => `word${index}`),
  );
  await app.tap("Preview");
  await app.getRadio("Markdown").click();
  await app.getRadio(/^Style B/).click();
  await app.tap("Read aloud");
  for (let index = 0; index < 12; index += 1) {
    await expect(getHighlight(app)).toHaveText(`word${index}`);
    await expect(getHighlight(app)).toBeInViewport();
    await advanceWord(app);
  }

  await app.tap("Back");
  await app.tap("Back");
  await app.page.evaluate(() => {
    const { playback } = joinery.services;
    return playback.startReading(playback.store.getState().previewDocument, {
      blockIndex: 1_200,
      offset: 0,
    });
  });
  await app.tap("Test Sentence 1201 of 1500");
  await expect(getHighlight(app)).toHaveText("word1200");
  await expect(getHighlight(app)).toBeInViewport();
});

test("the highlight stays in view in a tall paragraph of wide and narrow letters", async ({
  app,
}) => {
  await launchPremiumProject(app, ["WARM MOON ".repeat(80) + "it is ill ".repeat(110)]);
  await app.page.evaluate(() =>
    joinery.services.previewSettingsStore.setState({ fontStep: 9, markdownMode: true }),
  );
  await app.tap("Preview");
  await app.tap("Read aloud");
  await expect(getHighlight(app)).toHaveText("WARM");
  for (const [offset, word] of [
    [405, "MOON"],
    [790, "WARM"],
    [1_206, "ill"],
  ]) {
    await app.page.evaluate((offset) => {
      const { playback } = joinery.services;
      return playback.startReading(playback.store.getState().previewDocument, {
        blockIndex: 0,
        offset,
      });
    }, offset);
    await expect(getHighlight(app)).toHaveText(word);
    await expect(getHighlight(app)).toBeInViewport({ ratio: 1 });
  }
});

test("an item's menu reads that item, and the lock-screen controls drive the voice", async ({
  app,
}) => {
  // Chromium has no way to press a media key, so the test calls the handlers that expo-audio sets.
  await app.page.addInitScript(() => {
    globalThis.mediaHandlers = {};
    navigator.mediaSession.setActionHandler = (action, handler) => {
      globalThis.mediaHandlers[action] = handler;
    };
  });
  await launchPremiumProject(app, ["skipped", "one two %d"]);
  await app.runItemAction("one two %d", "Read aloud");
  await expect(getHighlight(app)).toHaveText("one");
  await expectLockScreenTitle(app, "Test");
  await advanceWord(app);

  await app.page.evaluate("mediaHandlers.pause()");
  await expect(app.getButton("Play")).toBeVisible();
  await app.page.evaluate("mediaHandlers.play()");
  await expect.poll(() => readSpokenTexts(app)).toEqual(["one two 2", "two 2"]);
  await app.tap("Stop");
  await expectLockScreenTitle(app, undefined);
});

test("locking stops a hidden project, except with the screen off", async ({ app }) => {
  await app.page.clock.install();
  await hideProject(app, await launchPremiumProject(app, ["Private. Notes."]));
  await unlockProjects(app);
  await app.tap("Preview");
  await app.tap("Read aloud");
  await expectLockScreenTitle(app, "Read aloud");
  await app.page.evaluate(() => joinery.services.lock.lockNow());
  await expect(getPlayer(app)).toBeHidden();
  await expectLockScreenTitle(app, undefined);

  await unlockProjects(app);
  await app.tap("Read aloud");
  await expect(getHighlight(app)).toHaveText("Private");
  await setPageVisibility(app, "hidden");
  await app.page.clock.fastForward(61_000);
  await expect(getDocument(app)).toBeHidden();
  await advanceWord(app);
  await expectLastUtterance(app, "Notes.");
  await expectLockScreenTitle(app, "Read aloud");
  await expect(getPlayer(app)).not.toContainText("Test");
  await setPageVisibility(app, "visible");
  await expect(getPlayer(app)).toBeHidden();
});

test("expo-speech receives the speed, and its events drive the player", async ({ app }) => {
  // Headless Chromium has no voices, so the test answers in place of its synthesizer.
  await app.page.addInitScript(() => {
    globalThis.utterances = [];
    Object.assign(speechSynthesis, {
      getVoices: () => [{ voiceURI: "test", name: "Test", lang: "en-US" }],
      speak: (utterance) => globalThis.utterances.push(utterance),
      cancel: () => globalThis.utterances.at(-1).onerror({}),
    });
  });
  await app.launchWithProject(["Low tide"]);
  await grantPremium(app);
  await app.tap("Preview");
  await app.tap("Read aloud");
  await app.page.waitForFunction("utterances[0]");
  await app.page.evaluate("utterances[0].onboundary({ charIndex: 4, charLength: 4 })");
  await expect(getHighlight(app)).toHaveText("tide");

  await app.tap("Speed 1×");
  await app.getRadio("1.5×").click();
  await expect
    .poll(() => app.page.evaluate("[utterances[1]?.text, utterances[1]?.rate]"))
    .toEqual(["tide", 1.5]);
  await app.page.evaluate("utterances[1].onend({})");
  await expect(getPlayer(app)).toBeHidden();
});
