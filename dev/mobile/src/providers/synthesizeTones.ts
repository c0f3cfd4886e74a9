import { SPEECH_SAMPLE_RATE } from "@joinery/shared/providers/limits";
import { encodeWav } from "@joinery/shared/providers/wav";

const SAMPLES_PER_CHARACTER = SPEECH_SAMPLE_RATE / 20;
const SAMPLES_PER_PULSE = SAMPLES_PER_CHARACTER * 5;
const AMPLITUDE = 4_000;

function getFrequencyHz(seedText: string): number {
  return 160 + ([...seedText].reduce((sum, character) => sum + character.charCodeAt(0), 0) % 240);
}

function synthesizeTone(characterCount: number, frequencyHz: number): Uint8Array {
  const samples = new Int16Array(characterCount * SAMPLES_PER_CHARACTER);
  for (let index = 0; index < samples.length; index += 1) {
    const envelope = Math.sin((Math.PI * index) / SAMPLES_PER_PULSE);
    const phase = (2 * Math.PI * frequencyHz * index) / SPEECH_SAMPLE_RATE;
    samples[index] = AMPLITUDE * envelope * Math.sin(phase);
  }
  return new Uint8Array(samples.buffer);
}

/** Returns a WAV file with 50 ms of tone per character. Voice and style select the pitch. */
export function synthesizeTones(
  turns: readonly { voice: string; text: string }[],
  style = "",
): Uint8Array {
  return encodeWav(
    SPEECH_SAMPLE_RATE,
    turns.map(({ voice, text }) => synthesizeTone(text.length, getFrequencyHz(voice + style))),
  );
}
