// With the `u` flag a surrogate pair is one code point, so the range matches lone surrogates only.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

/** Returns false if `text` contains U+0000 or a lone surrogate, which PostgreSQL cannot store. */
export function isStorableText(text: string): boolean {
  return text.search(UNSTORABLE_CHARACTERS) === -1;
}

export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, "");
}
