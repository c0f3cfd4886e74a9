import { z } from "zod";
import { type MockEndpoint, parseCredential } from "./mockEndpoint";

const DEEPL_TARGETS = "AR DE EN-US ES FR HI ID IT JA KO NL PL PT-BR RU TH TR UK VI ZH-HANS ZH-HANT";
const GOOGLE_TARGETS = "ar de en es fr hi id it ja ko nl pl pt ru th tr uk vi zh-CN zh-TW";

function isWithinBytes(maxBytes: number) {
  return (body: unknown) => Buffer.byteLength(JSON.stringify(body)) <= maxBytes;
}

const deeplBodySchema = z
  .strictObject({
    text: z.tuple([z.string().min(1)]),
    target_lang: z.enum(DEEPL_TARGETS.split(" ")),
    preserve_formatting: z.boolean().optional(),
  })
  .refine(isWithinBytes(128 * 1024));

const googleBodySchema = z
  .strictObject({
    q: z.tuple([z.string().min(1)]),
    target: z.enum(GOOGLE_TARGETS.split(" ")),
    format: z.literal("text"),
  })
  .refine(isWithinBytes(100_000));

export const deeplEndpoint: MockEndpoint = {
  provider: "deepl",
  path: "/deepl/:plan/v2/translate",
  parseRequest(request, body) {
    const apiKey = parseCredential(request.header("Authorization"), "DeepL-Auth-Key ");
    z.literal(apiKey.endsWith(":fx") ? "free" : "pro").parse(request.param("plan"));
    const { text, target_lang } = deeplBodySchema.parse(body);
    return { apiKey, text: text[0], targetLanguage: target_lang };
  },
  buildResponse: (text) => ({ translations: [{ detected_source_language: "EN", text }] }),
};

export const googleEndpoint: MockEndpoint = {
  provider: "google",
  path: "/google/language/translate/v2",
  parseRequest(request, body) {
    const { q, target } = googleBodySchema.parse(body);
    return { apiKey: parseCredential(request.query("key")), text: q[0], targetLanguage: target };
  },
  buildResponse: (translatedText) => ({
    data: { translations: [{ translatedText, detectedSourceLanguage: "en" }] },
  }),
};
