import { flushTasks, launchSpeechApp, type SpeechApp } from "@joinery/test/support/launchSpeechApp";
import { beforeEach, describe, expect, it } from "vitest";
import { PaywallError } from "../plans/PaywallError";

let app: SpeechApp;
beforeEach(async () => {
  app = await launchSpeechApp();
  return () => app.playback.stopPlayback();
});

async function getUtterance() {
  await flushTasks();
  return app.utterances.at(-1) as SpeechApp["utterances"][number];
}

/** Reports every word until playback ends, and returns the text that each one highlighted. */
async function speakToEnd() {
  const highlights = [];
  while (app.getState().status === "playing") {
    const { text, onBoundary, resolve } = await getUtterance();
    for (const { 0: word, index } of text.matchAll(/\w+/g)) {
      onBoundary(index, index + word.length);
      highlights.push(app.getHighlightedText());
    }
    resolve();
    await flushTasks();
  }
  return highlights;
}

const getSpokenTexts = () => app.utterances.map(({ text }) => text);
const addGpuTerm = () =>
  app.dictionary.saveEntry({ term: "GPU", reading: "graphics card", caseSensitive: false });

describe("spoken text", () => {
  it("speaks readings while the highlight covers the terms", async () => {
    await addGpuTerm();
    await app.startReading("\n\n  🌙 GPU ready. Go.");
    expect(await speakToEnd()).toEqual(["GPU", "GPU", "ready", "Go"]);
    expect(getSpokenTexts()).toEqual(["🌙 graphics card ready.", "Go."]);
    expect(app.getState()).toMatchObject({ status: "idle", highlight: null });
  });

  it("speaks a long text in chunks, and offsets continue across them", async () => {
    const text = "The tide is low. ".repeat(400);
    const positions = new Set<string>();
    app.playback.store.subscribe(({ highlight }) => {
      if (highlight) positions.add(`${highlight.blockIndex}:${highlight.start}`);
    });
    await app.startReading(text);
    expect(await speakToEnd()).toEqual(text.match(/\w+/g));
    expect(getSpokenTexts()).toEqual(Array(400).fill("The tide is low."));
    expect(positions.size).toBe(1_600);
  });

  it.each(["A", "B"] as const)("speaks no markup in style %s", async (style) => {
    await app.startReading(["## Plan", "**ship** it"], { isMarkdown: true, style });
    expect(await speakToEnd()).toEqual(["Plan", "ship", "it"]);
    expect(getSpokenTexts()).toEqual(["Plan", "ship it"]);
  });

  it.each([
    { input: 14, expected: "is ready." },
    { input: 11, expected: "graphics card is ready." },
    { input: 99, expected: "The graphics card is ready." },
  ])("starts at offset $input with: $expected", async ({ input, expected }) => {
    await addGpuTerm();
    const document = app.createDocument(["GPU", "Wait. The GPU is ready."], { style: "B" });
    await app.playback.startReading(document, { blockIndex: 1, offset: input });
    expect((await getUtterance()).text).toBe(expected);
  });

  it("needs a plan and some words", async () => {
    await expect(app.startReading("---")).rejects.toThrow("no words");
    app.planPolicy.store.setState({ plan: "free" });
    await expect(app.startReading("Hello")).rejects.toThrow(PaywallError);
    expect(app.utterances).toEqual([]);
  });
});

describe("transitions", () => {
  beforeEach(async () => {
    await app.startReading("The GPU is warm. It *hums*.");
    (await getUtterance()).onBoundary(8, 10);
  });

  it("resumes from the last word, also from the lock screen", async () => {
    const firstUtterance = await getUtterance();
    app.remoteCommands.emit(false);
    firstUtterance.onBoundary(11, 15);
    expect((await getUtterance()).signal.aborted).toBe(true);
    expect([app.getState().status, app.getHighlightedText()]).toEqual(["paused", "is"]);

    app.remoteCommands.emit(true);
    expect(await speakToEnd()).toEqual(["is", "warm", "It", "hums"]);
    expect(app.nowPlayingHistory).toEqual([
      ...[true, false, true].map((isPlaying) => ({ title: "Harbor log", isPlaying })),
      null,
    ]);
  });

  it.each([
    { input: "installed", expected: "installed" },
    { input: "uninstalled", expected: undefined },
  ])("applies a new speed and an $input voice at once", async ({ input, expected }) => {
    app.voiceSettingsStore.setState({ rate: 1.5, systemVoice: { id: input, name: "" } });
    expect(await getUtterance()).toMatchObject({ text: "is warm.", rate: 1.5, voiceId: expected });
    expect(app.utterances.filter(({ signal }) => !signal.aborted)).toHaveLength(1);
  });

  it("keeps its position when the preview switches to Markdown", async () => {
    app.playback.updateDocument(
      app.createDocument("# New\nThe GPU is warm. It *hums*.", { isMarkdown: true }),
    );
    expect(await speakToEnd()).toEqual(["is", "warm", "It", "hums"]);
    expect(getSpokenTexts().at(-1)).toBe("It hums.");
  });

  it("is not interrupted by another style, or by another project's preview", async () => {
    const document = app.createDocument(["The GPU is warm.", "It *hums*."], { style: "B" });
    app.playback.updateDocument(document);
    app.playback.updateDocument(app.createDocument("Other", { projectId: "other" }));
    expect(app.getState().previewDocument).toBe(document);
    expect(app.utterances[0]?.signal.aborted).toBe(false);
    expect((await speakToEnd()).slice(-2)).toEqual(["It", "hums"]);
  });

  it("applies a dictionary change", async () => {
    await addGpuTerm();
    expect((await getUtterance()).text).toBe("The graphics card is warm.");
  });

  it("pauses for a sample of a reading", async () => {
    void app.playback.speakSample("sequel");
    expect([(await getUtterance()).text, app.getState().status]).toEqual(["sequel", "paused"]);
  });

  it("retries from the same word after an engine error", async () => {
    (await getUtterance()).reject(new Error("engine died"));
    await flushTasks();
    expect(app.getState()).toMatchObject({ status: "failed", error: { name: "UserError" } });
    app.playback.resumePlayback();
    expect((await getUtterance()).text).toBe("is warm.");
  });
});

it("highlights the sentence when the engine reports no words", async () => {
  await app.startReading("Low tide. High tide.");
  await expect.poll(app.getHighlightedText, { timeout: 10_000 }).toBe("Low tide.");
});

describe("a hidden project", () => {
  beforeEach(async () => {
    app.lockStore.setState({ isUnlocked: true });
    await app.projects.setHidden(app.projectId, true);
    await app.startReading("Private. Notes.");
  });

  it("stops when the app locks in the foreground", async () => {
    app.lockStore.setState({ isUnlocked: false });
    expect(app.getState()).toMatchObject({ status: "idle", previewDocument: null });
    expect((await getUtterance()).signal.aborted).toBe(true);
    await expect(app.startReading("Private")).rejects.toThrow("no longer available");
  });

  it("plays on under a generic title after a lock in the background, until the app returns", async () => {
    app.setForeground(false);
    app.lockStore.setState({ isUnlocked: false });
    (await getUtterance()).resolve();
    expect((await getUtterance()).text).toBe("Notes.");
    app.setForeground(true);
    await flushTasks();
    expect(app.nowPlayingHistory).toEqual([{ title: "Read aloud", isPlaying: true }, null]);
  });
});
