const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
/** Latin, Greek and Cyrillic accents, Hebrew and Arabic vowel points, and the Arabic elongation. */
const MARK_RANGES = "\\u0300-\\u036f\\u0591-\\u05bd\\u05c1-\\u05c2\\u064b-\\u065f\\u0640";
/** Invisible characters include soft hyphens, joiners, direction marks and variation selectors. */
const IGNORED_CHARACTERS = new RegExp(`[${MARK_RANGES}\\p{Default_Ignorable_Code_Point}]`, "gu");

const ASCII_PUNCTUATION: Record<string, string> = {
  "‘": "'",
  "’": "'",
  ʼ: "'",
  "“": '"',
  "”": '"',
  "„": '"',
  "\u2010": "-",
  "\u2011": "-",
};
const TYPOGRAPHIC_CHARACTERS = new RegExp(
  `[${Object.keys(ASCII_PUNCTUATION).join("")}\\u00a0\\u202f\\u3000\\uff01-\\uff5e]`,
  "g",
);

/** Lowercase variants that Unicode does not decompose. */
const BASE_CHARACTERS: Record<string, string> = {
  ...ASCII_PUNCTUATION,
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
};
const VARIANT_CHARACTERS = new RegExp(
  `[${Object.keys(BASE_CHARACTERS).join("")}\\u30a1-\\u30f6\\u30fd\\u30fe]`,
  "g",
);
const KATAKANA_TO_HIRAGANA_OFFSET = -0x60;

function getBaseCharacter(variant: string): string {
  return (
    BASE_CHARACTERS[variant] ??
    String.fromCharCode(variant.charCodeAt(0) + KATAKANA_TO_HIRAGANA_OFFSET)
  );
}

/** Replaces typographic quotes, hyphens, spaces and full-width forms with ASCII of the same length. */
export function foldTypography(text: string): string {
  return text.replace(
    TYPOGRAPHIC_CHARACTERS,
    (character) => ASCII_PUNCTUATION[character] ?? character.normalize("NFKC"),
  );
}

/**
 * Removes differences of case, accents, character width, kana and quote style. `items.search_text`
 * stores the result, so a change to it needs a migration that recomputes that column.
 */
export function foldText(text: string): string {
  if (!NON_ASCII_CHARACTER.test(text)) return text.toLowerCase();
  return text
    .normalize("NFKD")
    .replace(IGNORED_CHARACTERS, "")
    .toLowerCase()
    .replace(VARIANT_CHARACTERS, getBaseCharacter)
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
