const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Removes differences of case, accents and character width. */
export function foldText(text: string): string {
  return text.normalize("NFKD").replace(COMBINING_ACCENTS, "").toLowerCase().normalize("NFC");
}

/** Returns the value of `items.search_text`: null for ASCII text, which SQL `LIKE` folds itself. */
export function computeSearchText(text: string): string | null {
  return NON_ASCII_CHARACTER.test(text) ? foldText(text) : null;
}
