import { MAX_SPEECH_STYLE_LENGTH } from "@joinery/shared/providers/limits";
import { AI_VOICE_IDS } from "@joinery/shared/providers/voices";
import { z } from "zod";

export const SPEECH_RATES = [0.5, 0.75, 1, 1.25, 1.5, 1.75, 2];

export const voiceSettingsSchema = z.object({
  voiceKind: z.enum(["system", "ai"]).catch("system"),
  rate: z.literal(SPEECH_RATES).catch(1),
  /** Null selects a voice from the script of each sentence. */
  systemVoice: z.object({ id: z.string(), name: z.string() }).nullable().catch(null),
  /** `S1` also reads text without speaker labels. */
  aiVoices: z
    .object({ S1: z.enum(AI_VOICE_IDS), S2: z.enum(AI_VOICE_IDS) })
    .catch({ S1: "Kore", S2: "Puck" }),
  aiStyle: z.string().max(MAX_SPEECH_STYLE_LENGTH).catch(""),
});

export type VoiceSettings = z.output<typeof voiceSettingsSchema>;
