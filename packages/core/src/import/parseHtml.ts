import { Parser } from "htmlparser2";
import { CELL_SEPARATOR, splitVisibleLines } from "./splitVisibleLines";

const INVISIBLE_ELEMENTS = new Set(
  "script style title template noscript noembed noframes iframe datalist rp desc metadata annotation".split(
    " ",
  ),
);
const PREFORMATTED_ELEMENTS = new Set(["pre", "textarea", "listing", "xmp"]);
const LINE_BREAKING_ELEMENTS = new Set([
  ...PREFORMATTED_ELEMENTS,
  ..."address article aside blockquote br caption center dd details dialog div dl dt".split(" "),
  ..."fieldset figcaption figure footer form h1 h2 h3 h4 h5 h6 header hr legend li main".split(" "),
  ..."menu nav ol option p section summary table tr ul".split(" "),
]);
const INVISIBLE_STYLE = /display\s*:\s*none|visibility\s*:\s*hidden/i;
const PREFORMATTED_STYLE = /white-space\s*:\s*(?:pre|break-spaces)/i;
const COLLAPSIBLE_WHITESPACE = /[ \t\n\f]{2,}|[\t\n\f]/g;

type TextMode = "normal" | "preformatted" | "invisible";

function getTextMode(
  name: string,
  { hidden, style = "" }: Record<string, string>,
  parentMode: TextMode = "normal",
): TextMode {
  if (parentMode === "invisible") return parentMode;
  if (INVISIBLE_ELEMENTS.has(name) || hidden !== undefined || INVISIBLE_STYLE.test(style))
    return "invisible";
  return PREFORMATTED_ELEMENTS.has(name) || PREFORMATTED_STYLE.test(style)
    ? "preformatted"
    : parentMode;
}

/** Returns the lines that a browser shows without the page's style sheets. */
export function parseHtml(html: string): string[] {
  const parts: string[] = [];
  /** One entry for each open element. */
  const modes: TextMode[] = [];
  /** The whitespace that precedes the next text. */
  let separator = "\n";

  function appendText(text: string): void {
    parts.push(separator, text);
    separator = "";
  }

  function appendCollapsedText(source: string): void {
    const text = source.replace(COLLAPSIBLE_WHITESPACE, " ");
    const start = text.startsWith(" ") ? 1 : 0;
    const end = text.endsWith(" ") ? text.length - 1 : text.length;
    if (start > 0) separator ||= " ";
    if (start < end) appendText(text.slice(start, end));
    if (end < text.length) separator ||= " ";
  }

  function markElementBoundary(name: string, mode: TextMode | undefined): void {
    if (mode === "invisible") return;
    if (LINE_BREAKING_ELEMENTS.has(name)) separator = "\n";
    else if ((name === "td" || name === "th") && separator !== "\n") separator = CELL_SEPARATOR;
  }

  new Parser(
    {
      onopentag(name, attributes) {
        modes.push(getTextMode(name, attributes, modes.at(-1)));
        markElementBoundary(name, modes.at(-1));
      },
      onclosetag: (name) => markElementBoundary(name, modes.pop()),
      ontext(text) {
        if (modes.at(-1) === "preformatted") appendText(text);
        else if (modes.at(-1) !== "invisible") appendCollapsedText(text);
      },
    },
    // In XHTML, `<script/>` and `<title/>` are complete elements.
    { recognizeSelfClosing: true },
  ).end(html);
  return splitVisibleLines(parts.join(""));
}
