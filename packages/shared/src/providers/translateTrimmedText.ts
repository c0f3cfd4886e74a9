import { ProviderFailure } from "./ProviderFailure";

/** Keeps the outer white space of `text`, which engines treat differently. Rejects a blank result. */
export async function translateTrimmedText(
  text: string,
  requestTranslation: (trimmedText: string) => Promise<string>,
): Promise<string> {
  const translation = (await requestTranslation(text.trim())).trim();
  if (translation === "") throw new ProviderFailure("provider_refused");
  return text.slice(0, -text.trimStart().length) + translation + text.slice(text.trimEnd().length);
}
