// With the `u` flag a surrogate pair is one code point, so the range matches lone surrogates only.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;
// Without the flag it also matches pairs, but scans several times faster.
const NUL_OR_SURROGATE = /[\0\ud800-\udfff]/;

/** Returns false if `text` contains U+0000 or a lone surrogate, which PostgreSQL cannot store. */
export function isStorableText(text: string): boolean {
  return !NUL_OR_SURROGATE.test(text) || text.search(UNSTORABLE_CHARACTERS) === -1;
}

export function removeUnstorableCharacters(text: string): string {
  return text.replace(UNSTORABLE_CHARACTERS, "");
}
