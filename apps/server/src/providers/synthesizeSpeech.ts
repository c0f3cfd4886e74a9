import { createGoogle, type GoogleSpeechModelOptions } from "@ai-sdk/google";
import { ProviderFailure } from "@joinery/shared/providers/ProviderFailure";
import type { SpeechPayload } from "@joinery/shared/providers/payloads";
import { parseWav } from "@joinery/shared/providers/wav";
import { generateSpeech, NoSpeechGeneratedError } from "ai";
import { z } from "zod";
import { buildSdkSettings, SDK_CALL_OPTIONS, type UpstreamCall } from "./upstreamCall";

const SPEECH_MODEL = "gemini-3.8-flash-lite-tts";

interface SpeechInput {
  text: string;
  voice?: string;
  providerOptions?: { google: GoogleSpeechModelOptions };
}

const outcomeSchema = z.object({
  candidates: z.array(z.object({ finishReason: z.string().nullish() })).nullish(),
  promptFeedback: z.object({ blockReason: z.string().nullish() }).nullish(),
});

function buildSpeechInput(script: SpeechPayload["script"]): SpeechInput {
  if (script.kind === "monologue") return { text: script.text, voice: script.voice };
  const turns = script.turns.map(({ speaker, text }) => ({ text, speechMetadata: { speaker } }));
  const speakerVoiceConfigs = Object.entries(script.voices).map(([speaker, voiceName]) => ({
    speaker,
    voiceConfig: { prebuiltVoiceConfig: { voiceName } },
  }));
  return {
    text: "",
    providerOptions: { google: { turns, multiSpeakerVoiceConfig: { speakerVoiceConfigs } } },
  };
}

/** The SDK ignores the finish reason of speech, and the app would cache partial audio permanently. */
function assertSpeechFinished(responseBody: unknown): void {
  const { candidates, promptFeedback } = outcomeSchema.parse(responseBody);
  const finishReason = candidates?.[0]?.finishReason ?? promptFeedback?.blockReason ?? "STOP";
  if (finishReason === "STOP") return;
  if (finishReason === "MAX_TOKENS") throw new ProviderFailure("provider_truncated");
  throw new ProviderFailure(finishReason === "OTHER" ? "provider_unavailable" : "provider_refused");
}

/** Resolves to a complete mono 16-bit WAV file. */
export async function synthesizeSpeech(
  { script, style }: SpeechPayload,
  call: UpstreamCall,
): Promise<Uint8Array<ArrayBuffer>> {
  const { audio, responses } = await generateSpeech({
    ...SDK_CALL_OPTIONS,
    ...buildSpeechInput(script),
    model: createGoogle(buildSdkSettings("gemini", call)).speech(SPEECH_MODEL),
    instructions: style || undefined,
    abortSignal: call.signal,
  }).catch((error) => {
    if (NoSpeechGeneratedError.isInstance(error)) assertSpeechFinished(error.responses[0]?.body);
    throw error;
  });
  assertSpeechFinished(responses[0]?.body);
  if (!parseWav(audio.uint8Array)?.pcmBytes.length)
    throw new ProviderFailure("provider_unavailable");
  return audio.uint8Array as Uint8Array<ArrayBuffer>;
}
