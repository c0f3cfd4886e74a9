import decodeAac from "@audio/decode-aac";
import { getDurationSeconds, parseWav } from "@joinery/shared/providers/wav";
import { beforeEach, describe, expect, it, vi } from "vitest";
import { inspectAudio } from "../providers/inspectAudio";
import { setUpProviderFixture } from "../providers/setUpProviderFixture";
import { launchSpeechApp, type SpeechApp } from "../support/launchSpeechApp";

const { server, mocks } = await setUpProviderFixture();
/** The mock returns 50 ms of audio per character. */
const SECONDS_PER_CHARACTER = 0.05;
const THREE_CHUNK_TEXT = Array.from(
  { length: 16 },
  (_, index) => `The GPU counts to ${index}.`,
).join(" ");

const waitUntil = <Value>(getValue: () => Value) =>
  vi.waitUntil(getValue, { timeout: 20_000, interval: 5 });

async function launchAiVoiceApp() {
  const device = await launchSpeechApp(server.url);
  device.voiceSettingsStore.setState({ voiceKind: "ai" });
  return device;
}

let app: SpeechApp;
beforeEach(async () => {
  app = await launchAiVoiceApp();
});

/** Plays `text` to its end, and returns the number of provider calls that this made. */
async function playToEnd(text: string, device = app) {
  const previousCount = mocks.requests.length;
  await device.startReading(text);
  await waitUntil(() => {
    device.playedFiles.at(-1)?.resolve();
    return ["idle", "failed"].includes(device.getState().status);
  });
  expect(device.getState().error).toBeNull();
  return mocks.requests.length - previousCount;
}

describe("playback", () => {
  it("plays the first chunk while it fetches only the next, and highlights sentences", async () => {
    await app.startReading(THREE_CHUNK_TEXT);
    await waitUntil(() => mocks.requests.length === 2);
    expect(app.playedFiles).toHaveLength(1);
    expect(app.getHighlightedText()).toBe("The GPU counts to 0.");
    app.playedFiles[0].onProgress(1.5);
    expect(app.getHighlightedText()).toBe("The GPU counts to 1.");

    app.playback.pausePlayback();
    app.voiceSettingsStore.setState({ rate: 2 });
    app.playback.resumePlayback();
    const resumedFile = await waitUntil(() => app.playedFiles[1]);
    expect(resumedFile).toMatchObject({ uri: app.playedFiles[0].uri, rate: 2 });
    expect(Math.abs(resumedFile.startSeconds - 1.5)).toBeLessThan(0.1);
    await waitUntil(async () => (await app.fileStorage.listFiles()).length === 2);
    expect(mocks.requests).toHaveLength(2);
  });

  it("gives S1 and S2 lines their voices and the style, without the labels", async () => {
    app.voiceSettingsStore.setState({ aiVoices: { S1: "Leda", S2: "Charon" }, aiStyle: "calm" });
    await playToEnd("S1: Ready?\nS2: Yes.\nThe S1: bus.\n s1：Go");
    expect(mocks.requests[0].turns).toEqual([
      { voice: "Leda", text: "Ready?", style: "calm" },
      { voice: "Charon", text: "Yes. The S1: bus.", style: "calm" },
      { voice: "Leda", text: "Go", style: "calm" },
    ]);
  });

  it.each([
    { delimiter: " ", isMarkdown: false, label: "S2:" },
    { delimiter: "", isMarkdown: false, label: "s2：" },
    { delimiter: "\t", isMarkdown: true, label: "**S2**:" },
  ])(
    "gives each item's label its voice with $delimiter and $label",
    async ({ label, ...options }) => {
      await app.startReading(["S1: Ready", `${label} The S1: bus`, "S1: Go"], options);
      expect((await waitUntil(() => mocks.requests[0])).turns).toEqual([
        { voice: "Kore", text: "Ready" },
        { voice: "Puck", text: "The S1: bus" },
        { voice: "Kore", text: "Go" },
      ]);
    },
  );

  it("sends a failed part once until Retry, whatever the speed", async () => {
    await playToEnd("The GPU counts to 0.");
    mocks.resetState();
    mocks.setBehavior("gemini", { outcome: "truncated" });
    const loadClip = vi.spyOn(app.audioCache, "loadClip");
    await app.startReading("The GPU counts to 0. This part fails.");
    await waitUntil(() => loadClip.mock.settledResults[1]?.type === "rejected");
    app.voiceSettingsStore.setState({ rate: 2 });
    await waitUntil(() => app.playedFiles.at(-1).rate === 2);
    app.playedFiles.at(-1).resolve();
    await waitUntil(() => app.getState().status === "failed");
    app.voiceSettingsStore.setState({ rate: 1.5 });
    expect([app.getState().status, mocks.requests.length]).toEqual(["failed", 1]);

    mocks.setBehavior("gemini", {});
    app.playback.resumePlayback();
    await waitUntil(() => app.playedFiles.at(-1).rate === 1.5);
    expect(mocks.requests.map(({ text }) => text)).toEqual(Array(2).fill("This part fails."));
  });

  it("stays within the request limit when readings expand the text", async () => {
    await app.dictionary.saveEntry({ term: "x", reading: "y".repeat(500), caseSensitive: false });
    await playToEnd("x x x");
    expect(Math.max(...mocks.requests.map(({ text }) => text.length))).toBeLessThan(1_000);
  });

  it.each([
    { expected: "Offline", setFault: (isOn) => app.setOnline(!isOn) },
    {
      expected: "Add key in Settings",
      setFault: (isOn) =>
        isOn ? app.providerKeys.removeKey("gemini") : app.providerKeys.saveKey("gemini", "key"),
    },
    {
      expected: "quota or credit is used up",
      setFault: (isOn) => mocks.setBehavior("gemini", isOn ? { error: "quota_exceeded" } : {}),
    },
  ])("reports $expected, and succeeds on retry", async ({ expected, setFault }) => {
    await setFault(true);
    await app.startReading("Hello");
    expect((await waitUntil(() => app.getState().error)).message).toContain(expected);
    await setFault(false);
    app.playback.resumePlayback();
    await waitUntil(() => app.playedFiles[0]);
    expect(app.getState()).toMatchObject({ status: "playing", error: null });
  });

  it("plays nothing after a stop during a request, and keeps the clip", async () => {
    mocks.setBehavior("gemini", { delayMs: 200 });
    await app.startReading("Hello");
    app.playback.stopPlayback();
    await waitUntil(() => app.audioCache.readSizeBytes());
    expect([app.getState().status, app.playedFiles]).toEqual(["idle", []]);
  });
});

describe("a paused player after an item is deleted", () => {
  let items = [];
  beforeEach(async () => {
    app.voiceSettingsStore.setState({ voiceKind: "system" });
    await app.items.addItems(app.projectId, ["Kept.", "Deleted."]);
    items = await app.itemCache.runWithItems(app.projectId, (items) => items);
    await app.startReading(["Kept.", "Deleted."]);
    app.playback.pausePlayback();
    await app.items.deleteItem(items[1]);
  });

  it("sends only the current output to a new voice", async () => {
    app.voiceSettingsStore.setState({ voiceKind: "ai" });
    app.playback.resumePlayback();
    await waitUntil(() => app.playedFiles[0]);
    expect(mocks.requests).toMatchObject([{ text: "Kept." }]);
  });

  it("exports only the current output, also from an earlier document", async () => {
    await app.audioExporter.exportCurrentAudio(app.createDocument(["Kept.", "Deleted."]), "wav");
    expect(mocks.requests).toMatchObject([{ text: "Kept." }]);
  });

  it("stays paused, and stops when nothing is selected", async () => {
    await waitUntil(() => app.getState().sentenceCount === 1);
    expect(app.getState().status).toBe("paused");
    await app.items.updateItem(items[0], { selected: false });
    await expect.poll(() => app.getState().status).toBe("idle");
  });
});

describe("cache", () => {
  it("replays offline with no provider call, until it is cleared", async () => {
    expect(await playToEnd(THREE_CHUNK_TEXT)).toBe(3);
    app.setOnline(false);
    expect(await playToEnd(THREE_CHUNK_TEXT)).toBe(0);
    const files = await app.fileStorage.listFiles();
    expect(await app.audioCache.readSizeBytes()).toBeCloseTo(
      files.reduce((sum, file) => sum + file.sizeBytes, 0),
      -3,
    );

    await app.audioCache.deleteAllClips();
    expect([await app.audioCache.readSizeBytes(), await app.fileStorage.listFiles()]).toEqual([
      0,
      [],
    ]);
    app.setOnline(true);
    expect(await playToEnd(THREE_CHUNK_TEXT)).toBe(3);
  });

  const addTerm = (term) =>
    app.dictionary.saveEntry({ term, reading: "chip", caseSensitive: false });
  it.each([
    { name: "matching term", applyChange: () => addTerm("GPU"), expected: 1 },
    { name: "unrelated term", applyChange: () => addTerm("CPU"), expected: 0 },
    {
      name: "style",
      applyChange: () => app.voiceSettingsStore.setState({ aiStyle: "sad" }),
      expected: 1,
    },
    {
      name: "voice",
      applyChange: () => app.voiceSettingsStore.setState({ aiVoices: { S1: "Leda", S2: "Puck" } }),
      expected: 1,
    },
    { name: "speed", applyChange: () => app.voiceSettingsStore.setState({ rate: 2 }), expected: 0 },
  ])("makes $expected calls after a new $name", async ({ applyChange, expected }) => {
    await playToEnd("GPU ready");
    await applyChange();
    expect(await playToEnd("GPU ready")).toBe(expected);
  });

  it("replays on a second device from the synced dictionary, rows and files", async () => {
    const secondApp = await launchAiVoiceApp();
    await addTerm("GPU");
    await playToEnd(THREE_CHUNK_TEXT);
    for (const device of [app, secondApp]) {
      await server.resetRateLimits();
      await device.account.requestSignInCode("cache@example.com");
      await device.account.signIn(
        "cache@example.com",
        server.smtpServer.readCode("cache@example.com"),
      );
      // The second device starts to play before its files have arrived.
      await (device === app ? device.sync.runBackgroundSync() : device.sync.syncNow());
    }
    expect(await playToEnd(THREE_CHUNK_TEXT, secondApp)).toBe(0);
    expect(secondApp.playedFiles).toHaveLength(3);
  });
});

describe("export", () => {
  const exportText = (text, format, options?) =>
    app.audioExporter.exportAudio(app.createDocument(text), format, options);

  it("shares one WAV and one AAC file, made from the clips that playback cached", async () => {
    await playToEnd(THREE_CHUNK_TEXT);
    await app.projects.renameProject(app.projectId, "../港: log?");
    await exportText(THREE_CHUNK_TEXT, "wav");
    await exportText(THREE_CHUNK_TEXT, "aac");
    expect(mocks.requests).toHaveLength(3);
    expect(app.sharedFiles.map(({ fileName, mimeType }) => [fileName, mimeType])).toEqual([
      ["港 log.wav", "audio/wav"],
      ["港 log.m4a", "audio/mp4"],
    ]);

    const expectedSeconds =
      mocks.requests.map(({ text }) => text).join("").length * SECONDS_PER_CHARACTER;
    const [wav, aac] = app.sharedFiles.map(({ bytes }) => bytes);
    expect(await inspectAudio(wav)).toMatchObject({ codec: "pcm-s16", sampleRate: 24_000 });
    expect(getDurationSeconds(parseWav(wav))).toBeCloseTo(expectedSeconds);
    expect(await inspectAudio(aac)).toMatchObject({ codec: "mp4a.40.2", sampleRate: 24_000 });
    const { channelData, sampleRate } = await decodeAac(aac);
    expect(Math.abs(channelData[0].length / sampleRate - expectedSeconds)).toBeLessThan(0.1);
  });

  it.each([0, 1, 2, 3, 7, 30, 59])(
    "requests at most one part without line %i of 60",
    async (index) => {
      const lines = Array.from(
        { length: 60 },
        (_, line) => `Line ${line}${" on".repeat(line % 7)}`,
      );
      await exportText(lines, "wav");
      mocks.resetState();
      await exportText(lines.toSpliced(index, 1), "wav");
      expect(mocks.requests.length).toBeLessThanOrEqual(1);
      const [before, after] = app.sharedFiles.map(({ bytes }) =>
        getDurationSeconds(parseWav(bytes)),
      );
      expect(before - after).toBeCloseTo((lines[index].length + 1) * SECONDS_PER_CHARACTER);

      mocks.resetState();
      await exportText(lines, "wav");
      expect(mocks.requests).toEqual([]);
    },
  );

  it("shares a hidden project's audio only after the unlock when the app locks meanwhile", async () => {
    app.lockStore.setState({ isUnlocked: true });
    await app.projects.setHidden(app.projectId, true);
    const onProgress = () => app.lockStore.setState({ isUnlocked: false });
    const error = await exportText("Private", "wav", { onProgress }).catch((error) => error);
    expect(app.sharedFiles).toEqual([]);
    app.lockStore.setState({ isUnlocked: true });
    await error.resumeAction();
    expect([app.sharedFiles.length, mocks.requests.length]).toEqual([1, 1]);
  });

  it("refuses a text over the limit before any request", async () => {
    await expect(exportText("The tide is low. ".repeat(2_000), "wav")).rejects.toThrow(
      "up to 30 minutes",
    );
    expect(mocks.requests).toEqual([]);
  });

  it("shares nothing after a cancellation or a failure", async () => {
    await exportText("Hello", "wav", { signal: AbortSignal.abort() });
    app.setOnline(false);
    await expect(exportText("Hello", "aac")).rejects.toThrow("Offline");
    expect(app.sharedFiles).toEqual([]);
  });
});
