import type { LanguageCode } from "@joinery/shared/providers/languages";
import type { TranslatePayload } from "@joinery/shared/providers/payloads";
import { z } from "zod";
import { postJson, type UpstreamCall } from "./upstreamCall";

const TARGET_CODES: Partial<Record<LanguageCode, string>> = {
  "zh-Hans": "zh-CN",
  "zh-Hant": "zh-TW",
};

const responseSchema = z.object({
  data: z.object({ translations: z.tuple([z.object({ translatedText: z.string() })]) }),
});

export async function translateWithGoogle(
  { text, targetLanguage }: TranslatePayload,
  { apiKey, baseUrls, signal }: UpstreamCall,
): Promise<string> {
  const responseBody = await postJson("google", {
    url: `${baseUrls.google}/language/translate/v2?${new URLSearchParams({ key: apiKey })}`,
    // The default format is HTML, which drops line breaks and returns entities.
    body: { q: [text], target: TARGET_CODES[targetLanguage] ?? targetLanguage, format: "text" },
    signal,
  });
  return responseSchema.parse(responseBody).data.translations[0].translatedText;
}
