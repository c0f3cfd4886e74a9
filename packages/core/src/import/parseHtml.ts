import { MAX_ITEM_TEXT_LENGTH } from "@joinery/shared/limits";
import { Parser } from "htmlparser2";
import type { ImportDocument } from "./importDocument";
import type { TextScanner } from "./TextScanner";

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
  ..."menu nav ol option p section summary table td th tr ul".split(" "),
]);
/** Word marks the bullets and numbers of its lists with `mso-list`. */
const INVISIBLE_STYLE = /display\s*:\s*none|visibility\s*:\s*hidden|mso-list\s*:\s*ignore/i;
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

/** Collects non-blank lines, and merges the lines of a table row into one text. */
class VisibleTextBuffer {
  readonly texts: string[] = [];
  private line = "";
  private hasPendingSpace = false;
  /** The index in `texts` at which each cell of the current table row starts. */
  private cellStarts: number[] = [];

  appendPreformattedText(source: string): void {
    source.split("\n").forEach((text, index) => {
      if (index > 0) this.endLine();
      this.appendText(text);
    });
  }

  appendCollapsedText(source: string): void {
    const text = source.replace(COLLAPSIBLE_WHITESPACE, " ");
    const start = text.startsWith(" ") ? 1 : 0;
    const end = text.endsWith(" ") ? text.length - 1 : text.length;
    if (start > 0) this.hasPendingSpace = true;
    if (start < end) this.appendText(text.slice(start, end));
    if (end < text.length) this.hasPendingSpace = true;
  }

  endLine(): void {
    const text = this.line.trimEnd();
    if (text) this.texts.push(text);
    this.line = "";
  }

  startCell(): void {
    this.cellStarts.push(this.texts.length);
  }

  /** A row with one cell, or one too long for an item, lays out a page: its lines stay apart. */
  endRow(): void {
    const { texts, cellStarts } = this;
    this.cellStarts = [];
    if (cellStarts.length < 2) return;
    const rowText = cellStarts
      .map((start, index) => texts.slice(start, cellStarts[index + 1]).join("\n"))
      .join("\t")
      .trimEnd();
    if (rowText && rowText.length <= MAX_ITEM_TEXT_LENGTH)
      texts.splice(cellStarts[0] ?? 0, texts.length, rowText);
  }

  private appendText(text: string): void {
    this.line += this.hasPendingSpace && this.line ? ` ${text}` : text;
    this.hasPendingSpace = false;
  }
}

/** Returns the lines and table rows that a browser shows without the page's style sheets. */
export async function parseHtml(html: string, scanner: TextScanner): Promise<ImportDocument> {
  const buffer = new VisibleTextBuffer();
  /** One entry for each open element. */
  const modes: TextMode[] = [];

  function markElementBoundary(name: string): void {
    if (LINE_BREAKING_ELEMENTS.has(name)) buffer.endLine();
    if (name === "tr" || name === "table") buffer.endRow();
  }

  const parser = new Parser(
    {
      onopentag(name, attributes) {
        const mode = getTextMode(name, attributes, modes.at(-1));
        modes.push(mode);
        if (mode === "invisible") return;
        markElementBoundary(name);
        if (name === "td" || name === "th") buffer.startCell();
      },
      onclosetag(name) {
        if (modes.pop() !== "invisible") markElementBoundary(name);
      },
      ontext(text) {
        if (modes.at(-1) === "preformatted") buffer.appendPreformattedText(text);
        else if (modes.at(-1) !== "invisible") buffer.appendCollapsedText(text);
      },
    },
    // In XHTML, `<script/>` and `<title/>` are complete elements.
    { recognizeSelfClosing: true },
  );
  await scanner.scanRanges(html, (start, end) => parser.write(html.slice(start, end)));
  parser.end();
  markElementBoundary("table");
  return { texts: buffer.texts };
}
