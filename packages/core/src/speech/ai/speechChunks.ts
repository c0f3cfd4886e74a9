import type { SpeechScript, SynthesizeRequest } from "@joinery/platform/voiceSynth";
import type { Sentence } from "../ReadingScript";
import type { VoiceSettings } from "../voiceSettings";

const CHARACTERS_PER_SECOND = 15;
const SENTENCE_PAUSE_SECONDS = 0.3;
/** Each is a syllable, and lasts about as long as three letters. */
const SYLLABIC_CHARACTERS = /[\u3040-\u30ff\u3400-\u9fff\uac00-\ud7a3]/g;
/** The first chunk is short so that playback starts early. Each one covers the next one's request. */
const FIRST_CHUNK_SECONDS = 7;
const MAX_CHUNK_SECONDS = 35;

/** The sentences of one synthesis request. */
export interface SpeechChunk {
  firstSentenceIndex: number;
  sentences: Sentence[];
  /** The estimated duration of each sentence. */
  sentenceSeconds: number[];
  totalSeconds: number;
}

export type ClipRequest = Pick<SynthesizeRequest, "script" | "style">;

function estimateSeconds(text: string): number {
  const syllableCount = text.match(SYLLABIC_CHARACTERS)?.length ?? 0;
  return (text.length + syllableCount * 2) / CHARACTERS_PER_SECOND + SENTENCE_PAUSE_SECONDS;
}

/** Chunks depend on the text only, so playback from any position and export share cached audio. */
export function groupIntoChunks(sentences: readonly Sentence[]): SpeechChunk[] {
  const chunks: SpeechChunk[] = [];
  for (const [index, sentence] of sentences.entries()) {
    const seconds = estimateSeconds(sentence.text);
    const maxSeconds = Math.min(FIRST_CHUNK_SECONDS * 2 ** (chunks.length - 1), MAX_CHUNK_SECONDS);
    let chunk = chunks.at(-1);
    if (!chunk || chunk.totalSeconds + seconds > maxSeconds) {
      chunk = { firstSentenceIndex: index, sentences: [], sentenceSeconds: [], totalSeconds: 0 };
      chunks.push(chunk);
    }
    chunk.sentences.push(sentence);
    chunk.sentenceSeconds.push(seconds);
    chunk.totalSeconds += seconds;
  }
  return chunks;
}

export function createClipRequest(
  { sentences }: SpeechChunk,
  { aiVoices, aiStyle }: VoiceSettings,
): ClipRequest {
  const turns: Pick<Sentence, "speaker" | "text">[] = [];
  for (const { speaker, text } of sentences) {
    const lastTurn = turns.at(-1);
    // A line feed makes the voice pause after a heading or list item without punctuation.
    if (lastTurn?.speaker === speaker)
      lastTurn.text += (/[.!?,;:]$/.test(lastTurn.text) ? " " : "\n") + text;
    else turns.push({ speaker, text });
  }
  const [firstTurn] = turns;
  const script: SpeechScript =
    firstTurn && turns.length === 1
      ? { kind: "monologue", voice: aiVoices[firstTurn.speaker], text: firstTurn.text }
      : { kind: "dialogue", voices: { S1: aiVoices.S1, S2: aiVoices.S2 }, turns };
  return { script, style: aiStyle.trim() || undefined };
}
