import { z } from "zod";
import { synthesizeTones } from "../../dev/mobile/src/providers/synthesizeTones";
import { type MockEndpoint, parseCredential } from "./mockEndpoint";

const textPartSchema = z.strictObject({ text: z.string().min(1) });

const imagePartSchema = z.strictObject({
  inlineData: z.strictObject({ mimeType: z.string().startsWith("image/"), data: z.string() }),
});

function createContentsSchema<Part extends z.ZodType>(partSchema: Part) {
  return z.tuple([z.strictObject({ role: z.literal("user"), parts: z.array(partSchema).min(1) })]);
}

const textBodySchema = z.strictObject({
  contents: createContentsSchema(z.union([textPartSchema, imagePartSchema])),
  systemInstruction: z.strictObject({ parts: z.tuple([textPartSchema]) }).optional(),
  generationConfig: z.strictObject({
    maxOutputTokens: z.int().positive(),
    responseMimeType: z.literal("application/json").optional(),
    responseJsonSchema: z.looseObject({}).optional(),
    thinkingConfig: z.strictObject({ thinkingLevel: z.string() }).optional(),
  }),
});

const voiceSchema = z
  .strictObject({ prebuiltVoiceConfig: z.strictObject({ voiceName: z.string() }) })
  .transform((voiceConfig) => voiceConfig.prebuiltVoiceConfig.voiceName);

const speakerSchema = z.strictObject({ speaker: z.string(), voiceConfig: voiceSchema });

const speechBodySchema = z.strictObject({
  contents: createContentsSchema(
    textPartSchema.extend({
      speechMetadata: z
        .strictObject({ speaker: z.string(), style: z.string() })
        .partial()
        .optional(),
    }),
  ),
  generationConfig: z.strictObject({
    responseModalities: z.tuple([z.literal("AUDIO")]),
    speechConfig: z.union([
      z.strictObject({ voiceConfig: voiceSchema }),
      z.strictObject({
        multiSpeakerVoiceConfig: z.strictObject({
          speakerVoiceConfigs: z.array(speakerSchema).length(2),
        }),
      }),
    ]),
  }),
});

function parseTextBody(body: unknown) {
  const { contents, systemInstruction, generationConfig } = textBodySchema.parse(body);
  const inlineData = contents[0].parts.find((part) => "inlineData" in part)?.inlineData;
  return {
    responseSchema: generationConfig.responseJsonSchema,
    instructions: systemInstruction?.parts[0].text,
    text: textPartSchema.parse(contents[0].parts.at(-1)).text,
    image: inlineData && { mediaType: inlineData.mimeType, base64: inlineData.data },
  };
}

function parseSpeechBody(body: unknown) {
  const { contents, generationConfig } = speechBodySchema.parse(body);
  const { speechConfig } = generationConfig;
  const turns = contents[0].parts.map(({ text, speechMetadata }) => {
    const voice =
      "voiceConfig" in speechConfig
        ? speechConfig.voiceConfig
        : speechConfig.multiSpeakerVoiceConfig.speakerVoiceConfigs.find(
            ({ speaker }) => speaker === speechMetadata?.speaker,
          )?.voiceConfig;
    return { text, voice: z.string().parse(voice), style: speechMetadata?.style };
  });
  return { turns, text: turns.map(({ text }) => text).join("\n") };
}

export const geminiEndpoint: MockEndpoint = {
  provider: "gemini",
  path: "/gemini/v1beta/models/:modelAndMethod",
  parseRequest(request, body) {
    const [model] = z
      .tuple([z.string(), z.literal("generateContent")])
      .parse(request.param("modelAndMethod")?.split(":"));
    return {
      apiKey: parseCredential(request.header("x-goog-api-key")),
      model,
      ...(model.endsWith("-tts") ? parseSpeechBody(body) : parseTextBody(body)),
    };
  },
  buildResponse(text, outcome, { turns }) {
    if (outcome === "refused") return { promptFeedback: { blockReason: "PROHIBITED_CONTENT" } };
    const data = turns && Buffer.from(synthesizeTones(turns, turns[0]?.style)).toString("base64");
    const part = data ? { inlineData: { mimeType: "audio/wav", data } } : { text };
    const finishReason = outcome === "truncated" ? "MAX_TOKENS" : "STOP";
    return {
      candidates: [{ content: { role: "model", parts: [part] }, finishReason }],
      usageMetadata: { promptTokenCount: 1, candidatesTokenCount: 1, totalTokenCount: 2 },
    };
  },
};
