import { MAX_SPEECH_TEXT_LENGTH } from "@joinery/shared/providers/limits";
import { AI_VOICE_IDS } from "@joinery/shared/providers/voices";
import { expect, it } from "vitest";
import { inspectAudio } from "./inspectAudio";
import { setUpProviderFixture } from "./setUpProviderFixture";

const { app, mocks } = await setUpProviderFixture();

const MONOLOGUE = { kind: "monologue", voice: "Kore", text: "The tide is low now." };
const DIALOGUE = { kind: "dialogue", voices: { S1: "Puck", S2: "Leda" } };

it("returns a WAV file and keeps the style out of the spoken text", async () => {
  const audio = await inspectAudio(await app.synthesizeSpeech(MONOLOGUE, "calm and slow"));
  expect(audio).toMatchObject({ codec: "pcm-s16", sampleRate: 24_000, durationSeconds: 1 });
  expect(mocks.requests).toMatchObject([
    { turns: [{ voice: "Kore", text: MONOLOGUE.text, style: "calm and slow" }] },
  ]);
});

it("offers 18 voices", async () => {
  await Promise.all(AI_VOICE_IDS.map((voice) => app.synthesizeSpeech({ ...MONOLOGUE, voice })));
  expect(new Set(mocks.requests.map(({ turns }) => turns[0].voice)).size).toBe(18);
});

it("gives each turn of a dialogue its speaker's voice and the style", async () => {
  const turns = [
    { speaker: "S2", text: "Ready?" },
    { speaker: "S1", text: "Yes." },
  ];
  await app.synthesizeSpeech({ ...DIALOGUE, turns }, "whisper");
  expect(mocks.requests[0].turns).toEqual([
    { voice: "Leda", text: "Ready?", style: "whisper" },
    { voice: "Puck", text: "Yes.", style: "whisper" },
  ]);
});

it("applies the length limit to the sum of the turns", async () => {
  const turn = { speaker: "S1", text: "a".repeat(MAX_SPEECH_TEXT_LENGTH / 2 + 1) };
  await expect(app.synthesizeSpeech({ ...DIALOGUE, turns: [turn, turn] })).rejects.toMatchObject({
    code: "provider_bad_request",
  });
  expect(mocks.requests).toEqual([]);
});

function respondWithParts(parts) {
  return { createResponse: () => Response.json({ candidates: [{ content: { parts } }] }) };
}

it.each([
  { name: "partial audio", input: { outcome: "truncated" }, expected: "provider_truncated" },
  { name: "a blocked text", input: { outcome: "refused" }, expected: "provider_refused" },
  { name: "an invalid key", input: { error: "invalid_key" }, expected: "provider_invalid_key" },
  { name: "missing audio", input: respondWithParts([]), expected: "provider_unavailable" },
  {
    name: "audio that is not WAV",
    input: respondWithParts([{ inlineData: { mimeType: "audio/wav", data: "AAAA" } }]),
    expected: "provider_unavailable",
  },
])("reports $name as $expected", async ({ input, expected }) => {
  mocks.setBehavior("gemini", input);
  await expect(app.synthesizeSpeech(MONOLOGUE)).rejects.toMatchObject({ code: expected });
});
