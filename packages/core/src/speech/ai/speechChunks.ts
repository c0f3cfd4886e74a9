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
  request: ClipRequest;
}

export type ClipRequest = Pick<SynthesizeRequest, "script" | "style">;

export function estimateSeconds(text: string): number {
  const syllableCount = text.match(SYLLABIC_CHARACTERS)?.length ?? 0;
  return (text.length + syllableCount * 2) / CHARACTERS_PER_SECOND + SENTENCE_PAUSE_SECONDS;
}

function createClipRequest(
  sentences: readonly Sentence[],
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

/**
 * Divides sentences into chunks around the clips that already exist. After an edit, only the chunk
 * that held it needs a new request.
 */
export class ChunkPlanner {
  private readonly sentenceSeconds: number[] = [];

  constructor(
    private readonly sentences: readonly Sentence[],
    private readonly settings: VoiceSettings,
    private readonly clips: { checkRequests(requests: ClipRequest[]): Promise<boolean[]> },
  ) {}

  /** Returns an existing chunk that includes the sentence, or else a short one that starts with it. */
  async planFirstChunk(sentenceIndex: number): Promise<SpeechChunk> {
    for (let start = sentenceIndex; start >= 0 && this.findEnd(start) > sentenceIndex; start -= 1) {
      const chunk = await this.findExistingChunk(start);
      if (chunk && start + chunk.sentences.length > sentenceIndex) return chunk;
    }
    return this.planNewChunk(sentenceIndex, FIRST_CHUNK_SECONDS);
  }

  /** Returns undefined after the last chunk. */
  async planNextChunk(previous: SpeechChunk): Promise<SpeechChunk | undefined> {
    const start = previous.firstSentenceIndex + previous.sentences.length;
    if (start === this.sentences.length) return undefined;
    const maxSeconds = Math.min(
      Math.max(previous.totalSeconds, FIRST_CHUNK_SECONDS) * 2,
      MAX_CHUNK_SECONDS,
    );
    return (await this.findExistingChunk(start)) ?? this.planNewChunk(start, maxSeconds);
  }

  /** A new chunk ends where an existing one starts. */
  private async planNewChunk(start: number, maxSeconds: number): Promise<SpeechChunk> {
    const maxEnd = this.findEnd(start, maxSeconds);
    let end = start + 1;
    while (end < maxEnd && !(await this.findExistingChunk(end))) end += 1;
    return this.createChunk(start, end);
  }

  /** Returns the longest chunk from `start` that needs no new request. */
  private async findExistingChunk(start: number): Promise<SpeechChunk | undefined> {
    const maxEnd = this.findEnd(start);
    const chunks = Array.from({ length: maxEnd - start }, (_, index) =>
      this.createChunk(start, maxEnd - index),
    );
    const existenceFlags = await this.clips.checkRequests(chunks.map(({ request }) => request));
    return chunks[existenceFlags.indexOf(true)];
  }

  /** Returns the exclusive end of the sentences that fit `maxSeconds`. The first one always does. */
  private findEnd(start: number, maxSeconds = MAX_CHUNK_SECONDS): number {
    let seconds = this.getSeconds(start);
    for (let end = start + 1; end < this.sentences.length; end += 1) {
      seconds += this.getSeconds(end);
      if (seconds > maxSeconds) return end;
    }
    return this.sentences.length;
  }

  private getSeconds(index: number): number {
    this.sentenceSeconds[index] ??= estimateSeconds(this.sentences[index]?.text ?? "");
    return this.sentenceSeconds[index];
  }

  private createChunk(start: number, end: number): SpeechChunk {
    const sentences = this.sentences.slice(start, end);
    const sentenceSeconds = sentences.map((_, index) => this.getSeconds(start + index));
    return {
      firstSentenceIndex: start,
      sentences,
      sentenceSeconds,
      totalSeconds: sentenceSeconds.reduce((sum, seconds) => sum + seconds, 0),
      request: createClipRequest(sentences, this.settings),
    };
  }
}
