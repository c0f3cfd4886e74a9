export const ANSI_CODE_PAGE = 1252;

/** The code pages that a header's character set control word selects. */
export const CODE_PAGES_BY_CONTROL = new Map([
  ["mac", 10000],
  ["pc", 437],
  ["pca", 850],
]);

/** The code page of each `\fcharsetN`. Any other N stands for the document's code page. */
export const CODE_PAGES_BY_CHARSET: Record<number, number> = {
  0: ANSI_CODE_PAGE,
  2: ANSI_CODE_PAGE,
  77: 10000,
  78: 10001,
  79: 10003,
  80: 10008,
  81: 10002,
  88: 10029,
  89: 10007,
  128: 932,
  129: 949,
  130: 1361,
  134: 936,
  136: 950,
  161: 1253,
  162: 1254,
  163: 1258,
  177: 1255,
  178: 1256,
  186: 1257,
  204: 1251,
  222: 874,
  238: 1250,
  254: 437,
  255: 850,
};

const ENCODINGS_BY_CODE_PAGE: Record<number, string> = {
  866: "ibm866",
  932: "shift_jis",
  936: "gbk",
  949: "euc-kr",
  950: "big5",
  10000: "macintosh",
  10001: "shift_jis",
  10002: "big5",
  10003: "euc-kr",
  10007: "x-mac-cyrillic",
  10008: "gbk",
  65001: "utf-8",
};

/** For a code page without a WHATWG encoding, returns a label that the decoder rejects. */
export function getCodePageEncoding(codePage: number): string {
  return ENCODINGS_BY_CODE_PAGE[codePage] ?? `windows-${codePage}`;
}
