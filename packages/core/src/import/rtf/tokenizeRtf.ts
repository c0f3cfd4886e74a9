export interface RtfTokenHandler {
  openGroup(): void;
  closeGroup(): void;
  /** `name` is the letters of a control word, or the one character of a control symbol. */
  handleControl(name: string, parameter: number | undefined): void;
  /** A `\'hh` escape. */
  handleByte(value: number): void;
  handleText(text: string): void;
}

/** Captures a control word and its parameter, a hexadecimal byte, a control symbol, or text. */
const TOKEN = /\\(?:([a-zA-Z]+)(-?\d+)? ?|'([\da-fA-F]{2})|([\s\S]))|([^\\{}\r\n]+)|[{}]/g;

/** Reports each token up to the end of the outermost group. It makes one pass without recursion. */
export function tokenizeRtf(source: string, handler: RtfTokenHandler): void {
  const pattern = new RegExp(TOKEN);
  let depth = 0;
  for (let match = pattern.exec(source); match; match = pattern.exec(source)) {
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
    } else {
      depth -= 1;
      if (depth <= 0) return;
      handler.closeGroup();
    }
  }
}
