/** Scripts whose text can follow a URL without a space: Thai, kana, Han and Hangul. */
const ADJOINING_SCRIPTS = "\\u0e00-\\u0e7f\\u3040-\\u9fff\\uac00-\\ud7af";
const DELIMITERS =
  '\\s<>"`()[\\]“”«»…،؛\\u3000-\\u3004\\u3008-\\u303f\\uff01-\\uff0f\\uff1a-\\uff1f';
const URL_CHARACTER = `(?![,;|${ADJOINING_SCRIPTS}]https?:)[^${DELIMITERS}]`;
/** Brackets belong to a URL only in pairs. */
const URL_CANDIDATE = new RegExp(
  `https?://(?:${URL_CHARACTER}|\\((?:${URL_CHARACTER})*\\)|\\[(?:${URL_CHARACTER})*\\]){1,4000}`,
  "gi",
);

/** Each matches where the sentence resumes inside a candidate. */
const PROSE_START_PATTERNS = [
  // A list separator, except in `35.6,139.7`, `Paris,_Texas`, `w_3,h_2/a` and `fields=id,name`.
  /[,;|](?!(?<=\d.)-?\d|_|[\w,.:-]{1,80}[/=&]|(?<==[a-z_,]{3,80})[a-z])/,
  /(?<=\.(?:png|jpe?g|gif|webp|html?|pdf))[,;|]/i,
  // A change of script inside a word, unless it is in an article title or more of the path follows.
  new RegExp(
    `(?=[${ADJOINING_SCRIPTS}])(?<=[/=#?&][\\w.%~+-]*[a-z\\d])(?<!/wiki/.*)(?![${ADJOINING_SCRIPTS}\\d_-]+(?:/|\\.[a-z]))`,
    "i",
  ),
  // No Japanese word starts with this particle.
  /を/,
];
/** Text after a bare host, or a particle after a path. Either can also be the name of a page. */
const AMBIGUOUS_PROSE_START = new RegExp(
  `(?<=//[^/]+/)[${ADJOINING_SCRIPTS}]+$|(?<=/)(?<!/wiki/)[にへでのはがとかも]`,
);
const ADJOINING_CHARACTER = new RegExp(`[${ADJOINING_SCRIPTS}]`);
const UP_TO_FINAL_PUNCTUATION = /^.*[^.,:;!?'*]/;

/** Finds the http(s) URLs of `text`, without the words and punctuation that adjoin them. */
export function findUrls(text: string): { index: number; text: string }[] {
  const urls: { index: number; text: string }[] = [];
  for (let match = URL_CANDIDATE.exec(text); match; match = URL_CANDIDATE.exec(text)) {
    let [url] = match;
    for (const pattern of PROSE_START_PATTERNS) url = url.slice(0, pattern.exec(url)?.index);
    // A writer who puts no space before a URL puts none after it.
    if (ADJOINING_CHARACTER.test(text.charAt(match.index - 1)))
      url = url.slice(0, AMBIGUOUS_PROSE_START.exec(url)?.index);
    url = UP_TO_FINAL_PUNCTUATION.exec(url)?.[0] ?? url;
    urls.push({ index: match.index, text: url });
    URL_CANDIDATE.lastIndex = match.index + url.length;
  }
  return urls;
}
