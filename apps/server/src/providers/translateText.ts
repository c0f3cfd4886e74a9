import type { TranslatePayload } from "@joinery/shared/providers/payloads";
import { translateTrimmedText } from "@joinery/shared/providers/translateTrimmedText";
import { translateWithDeepl } from "./translateWithDeepl";
import { translateWithGoogle } from "./translateWithGoogle";
import { translateWithModel } from "./translateWithModel";
import type { UpstreamCall } from "./upstreamCall";

function requestTranslation(payload: TranslatePayload, call: UpstreamCall): Promise<string> {
  if (payload.provider === "google") return translateWithGoogle(payload, call);
  if (payload.provider === "deepl") return translateWithDeepl(payload, call);
  return translateWithModel(payload.provider, payload, call);
}

export function translateText(payload: TranslatePayload, call: UpstreamCall): Promise<string> {
  return translateTrimmedText(payload.text, (text) =>
    requestTranslation({ ...payload, text }, call),
  );
}
