const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
/**
 * Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, the Arabic elongation, and
 * invisible characters such as soft hyphens, joiners, direction marks and variation selectors.
 */
const IGNORED_CHARACTERS =
  /[\u0300-\u036f\u0591-\u05bd\u05c1-\u05c2\u064b-\u065f\u0640\p{Default_Ignorable_Code_Point}]/gu;
const KATAKANA = /[\u30a1-\u30f6\u30fd\u30fe]/g;
const KATAKANA_TO_HIRAGANA_OFFSET = -0x60;

/** Lowercase variants that Unicode does not decompose. */
const BASE_CHARACTERS: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
};
const VARIANT_CHARACTERS = new RegExp(`[${Object.keys(BASE_CHARACTERS).join("")}]`, "g");

/** Replaces typographic quotes, hyphens, spaces and full-width forms with ASCII of the same length. */
export function foldTypography(text: string): string {
  return text
    .replace(/[‘’ʼ]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[\u2010\u2011]/g, "-")
    .replace(/[\u00a0\u202f\u3000\uff01-\uff5e]/g, (character) => character.normalize("NFKC"));
}

/**
 * Removes differences of case, accents, character width, kana and quote style. `items.search_text`
 * stores the result, so a change to it needs a migration that recomputes that column.
 */
export function foldText(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) return text.toLowerCase();
  return foldTypography(text.normalize("NFKD"))
    .replace(IGNORED_CHARACTERS, "")
    .toLowerCase()
    .replace(VARIANT_CHARACTERS, (character) => BASE_CHARACTERS[character] ?? character)
    .replace(KATAKANA, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .normalize("NFC");
}

/**
 * Returns the value of `items.search_text`. It is null where SQLite's `lower` gives the same
 * result: for ASCII text, and for text that folding does not change.
 */
export function computeSearchText(text: string): string | null {
  if (!NON_ASCII_CHARACTER.test(text)) return null;
  const foldedText = foldText(text);
  return foldedText === text ? null : foldedText;
}
