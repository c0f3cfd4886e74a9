import { ProviderFailure } from "@joinery/shared/providers/ProviderFailure";
import type { TranslatePayload } from "@joinery/shared/providers/payloads";
import { translateWithDeepl } from "./translateWithDeepl";
import { translateWithGoogle } from "./translateWithGoogle";
import { translateWithModel } from "./translateWithModel";
import type { UpstreamCall } from "./upstreamCall";

function requestTranslation(payload: TranslatePayload, call: UpstreamCall): Promise<string> {
  if (payload.provider === "google") return translateWithGoogle(payload, call);
  if (payload.provider === "deepl") return translateWithDeepl(payload, call);
  return translateWithModel(payload.provider, payload, call);
}

/** The result keeps the source's leading and trailing whitespace, which engines treat differently. */
export async function translateText(
  payload: TranslatePayload,
  call: UpstreamCall,
): Promise<string> {
  const { text } = payload;
  const translation = (await requestTranslation({ ...payload, text: text.trim() }, call)).trim();
  if (!translation) throw new ProviderFailure("provider_refused");
  return text.slice(0, -text.trimStart().length) + translation + text.slice(text.trimEnd().length);
}
