import { z } from "zod";
import { AI_PROVIDER_IDS, CLOUD_ENGINE_IDS } from "./catalog";
import { LANGUAGE_CODES } from "./languages";
import {
  MAX_ANALYZED_IMAGE_BYTES,
  MAX_INSTRUCTIONS_LENGTH,
  MAX_PROMPT_LENGTH,
  MAX_SPEECH_STYLE_LENGTH,
  MAX_SPEECH_TEXT_LENGTH,
  MAX_TRANSLATION_LENGTHS,
} from "./limits";
import { AI_VOICE_IDS } from "./voices";

export const PROVIDER_KEY_HEADER = "x-provider-key";

export const providerKeySchema = z
  .string()
  .trim()
  .min(1, "Paste your API key")
  .max(1024, "This is too long to be a key. Copy only the key.")
  .regex(
    /^[\x21-\x7e]*$/,
    "This key contains a space, line break or special character. Copy it again.",
  );

/** Gemini's client puts the model id into the URL path unescaped, so it excludes `/`, `?` and `#`. */
export const modelIdSchema = z
  .string()
  .trim()
  .regex(/^[A-Za-z0-9][\w.:-]{0,127}$/, "Enter a model name using letters, digits and . : _ -");

export const translateRequestSchema = z
  .object({
    provider: z.enum(CLOUD_ENGINE_IDS),
    /** Defaults to the provider's default model. Google and DeepL ignore it. */
    model: modelIdSchema.optional(),
    text: z.string().regex(/\S/),
    targetLanguage: z.enum(LANGUAGE_CODES),
  })
  .refine(({ provider, text }) => text.length <= MAX_TRANSLATION_LENGTHS[provider], {
    path: ["text"],
    message: "Text exceeds the provider's length limit",
  });

export const generateRequestSchema = z.object({
  provider: z.enum(AI_PROVIDER_IDS),
  model: modelIdSchema,
  instructions: z.string().max(MAX_INSTRUCTIONS_LENGTH).optional(),
  prompt: z.string().max(MAX_PROMPT_LENGTH).regex(/\S/),
  /** `titles` asks the provider for JSON text that matches `titlesAnswerSchema`. */
  responseFormat: z.literal("titles").optional(),
});

export const analyzeImageRequestSchema = generateRequestSchema.extend({
  image: z.object({
    mediaType: z.enum(["image/jpeg", "image/png"]),
    base64: z
      .string()
      .min(1)
      .max(Math.ceil(MAX_ANALYZED_IMAGE_BYTES / 3) * 4)
      .pipe(z.base64()),
  }),
});

const voiceSchema = z.enum(AI_VOICE_IDS);
const spokenTextSchema = z.string().max(MAX_SPEECH_TEXT_LENGTH).regex(/\S/);

const dialogueSchema = z.object({
  kind: z.literal("dialogue"),
  voices: z.object({ S1: voiceSchema, S2: voiceSchema }),
  turns: z
    // zod validates every element before the length, so the length has a stage of its own.
    .array(z.unknown())
    .min(1)
    .max(MAX_SPEECH_TEXT_LENGTH, { abort: true })
    .pipe(z.array(z.object({ speaker: z.enum(["S1", "S2"]), text: spokenTextSchema })))
    .refine(
      (turns) => turns.reduce((sum, { text }) => sum + text.length, 0) <= MAX_SPEECH_TEXT_LENGTH,
      `The turns exceed ${MAX_SPEECH_TEXT_LENGTH} characters in total`,
    ),
});

export const speechRequestSchema = z.object({
  script: z.discriminatedUnion("kind", [
    z.object({ kind: z.literal("monologue"), voice: voiceSchema, text: spokenTextSchema }),
    dialogueSchema,
  ]),
  style: z.string().trim().max(MAX_SPEECH_STYLE_LENGTH).optional(),
});

export const titlesAnswerSchema = z.object({ titles: z.array(z.string()) });

export const textResponseSchema = z.object({ text: z.string() });

export type TranslatePayload = z.output<typeof translateRequestSchema>;
export type GeneratePayload = z.output<typeof generateRequestSchema>;
export type AnalyzeImagePayload = z.output<typeof analyzeImageRequestSchema>;
export type SpeechPayload = z.output<typeof speechRequestSchema>;
