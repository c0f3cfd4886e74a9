import type { LanguageCode } from "@joinery/shared/providers/languages";
import type { TranslatePayload } from "@joinery/shared/providers/payloads";
import { z } from "zod";
import { postJson, type UpstreamCall } from "./upstreamCall";

/** DeepL requires a regional variant for these targets. */
const TARGET_VARIANTS: Partial<Record<LanguageCode, string>> = { en: "en-US", pt: "pt-BR" };

const responseSchema = z.object({ translations: z.tuple([z.object({ text: z.string() })]) });

/** Calls the HTTP API directly, because DeepL's SDK cannot abort a request. */
export async function translateWithDeepl(
  { text, targetLanguage }: TranslatePayload,
  { apiKey, baseUrls, signal }: UpstreamCall,
): Promise<string> {
  const responseBody = await postJson("deepl", {
    url: `${apiKey.endsWith(":fx") ? baseUrls.deeplFree : baseUrls.deepl}/translate`,
    headers: { Authorization: `DeepL-Auth-Key ${apiKey}` },
    body: {
      text: [text],
      target_lang: (TARGET_VARIANTS[targetLanguage] ?? targetLanguage).toUpperCase(),
      // Items are often fragments, which DeepL would capitalize and punctuate.
      preserve_formatting: true,
    },
    signal,
  });
  return responseSchema.parse(responseBody).translations[0].text;
}
