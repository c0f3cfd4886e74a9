import type { TextScanner } from "../TextScanner";

export interface RtfTokenHandler {
  openGroup(): void;
  closeGroup(): void;
  /** `name` is the letters of a control word, or the one character of a control symbol. */
  handleControl(name: string, parameter: number | undefined): void;
  /** A `\'hh` escape. */
  handleByte(value: number): void;
  handleText(text: string): void;
}

/**
 * Captures a control word and its parameter, a hexadecimal byte, a control symbol, or text. Runs of
 * text and of line breaks are bounded, so that one token fits in a time slice.
 */
const TOKEN =
  /\\(?:([a-zA-Z]+)(-?\d+)? ?|'([\da-fA-F]{2})|([\s\S]))|([^\\{}\r\n]{1,4096})|[{}]|[\r\n]{1,4096}/g;

/** Reports each token up to the end of the outermost group. It makes one pass without recursion. */
export function tokenizeRtf(
  source: string,
  scanner: TextScanner,
  handler: RtfTokenHandler,
): Promise<void> {
  const pattern = new RegExp(TOKEN);
  let depth = 0;
  let isFinished = false;

  function readToken(): void {
    const match = pattern.exec(source);
    if (!match) {
      isFinished = true;
      return;
    }
    const { 0: token, 1: word, 2: digits, 3: hexDigits, 4: symbol, 5: text } = match;
    if (text) handler.handleText(text);
    else if (hexDigits) handler.handleByte(Number.parseInt(hexDigits, 16));
    else if (symbol) handler.handleControl(symbol, undefined);
    // `\binN` precedes N bytes of binary data, which may contain braces and backslashes.
    else if (word === "bin") pattern.lastIndex += Math.max(0, Number(digits ?? 0));
    else if (word) handler.handleControl(word, digits ? Number(digits) : undefined);
    else if (token === "{") {
      depth += 1;
      handler.openGroup();
    } else if (token === "}") {
      depth -= 1;
      isFinished = depth <= 0;
      handler.closeGroup();
    }
  }

  return scanner.scanRanges(source, (_, end) => {
    while (!isFinished && pattern.lastIndex < end) readToken();
  });
}
