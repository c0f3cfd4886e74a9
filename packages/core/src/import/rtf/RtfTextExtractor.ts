import {
  ANSI_CODE_PAGE,
  CODE_PAGES_BY_CHARSET,
  CODE_PAGES_BY_CONTROL,
  getCodePageEncoding,
} from "./codePages";
import { DESTINATIONS_BY_CONTROL, type Destination, TEXT_BY_CONTROL } from "./controlWords";
import { RtfTextBuffer } from "./RtfTextBuffer";
import type { RtfTokenHandler } from "./tokenizeRtf";

const NON_ASCII_CHARACTER = /[\u0080-\uffff]/;

/** Immutable, so that a group shares the object of its parent until it changes a field. */
interface GroupState {
  readonly destination: Destination;
  /** How many characters follow each `\uN` for readers without Unicode. */
  readonly fallbackLength: number;
  readonly fontId: number | undefined;
  readonly isHidden: boolean;
  readonly isDeleted: boolean;
}

interface ExtractorOptions {
  /** Text tokens hold decoded characters instead of bytes. */
  isSourceDecoded: boolean;
  /** Replaces the code pages that the document declares. */
  encoding?: string;
}

/** Collects the visible text of the tokens that it receives. */
export class RtfTextExtractor implements RtfTokenHandler {
  private readonly body = new RtfTextBuffer();
  private readonly notes = new RtfTextBuffer();
  private readonly fontCodePages = new Map<number, number>();
  private readonly parentStates: GroupState[] = [];
  private state: GroupState = {
    destination: "body",
    fallbackLength: 1,
    fontId: undefined,
    isHidden: false,
    isDeleted: false,
  };
  private documentCodePage = ANSI_CODE_PAGE;
  private defaultFontId = 0;
  private remainingFallbackLength = 0;
  private previousControlName = "";

  constructor(private readonly options: ExtractorOptions) {}

  /** Footnotes and text boxes follow the body, so that they do not interrupt its lines. */
  getText(): string {
    return this.body.getText() + this.notes.getText();
  }

  openGroup(): void {
    this.parentStates.push(this.state);
    this.remainingFallbackLength = 0;
  }

  closeGroup(): void {
    this.state = this.parentStates.pop() ?? this.state;
    this.remainingFallbackLength = 0;
  }

  handleText(source: string): void {
    const text = source.slice(this.remainingFallbackLength);
    this.remainingFallbackLength -= source.length - text.length;
    if (text === "") return;
    if (this.options.isSourceDecoded && NON_ASCII_CHARACTER.test(text))
      this.getOutput()?.appendText(text);
    else this.getOutput()?.appendBytes(text, this.getEncoding());
  }

  handleByte(value: number): void {
    if (this.remainingFallbackLength > 0) this.remainingFallbackLength -= 1;
    else this.getOutput()?.appendBytes(String.fromCharCode(value), this.getEncoding());
  }

  handleControl(name: string, parameter: number | undefined): void {
    const defaultDestination = this.previousControlName === "*" ? "ignored" : undefined;
    this.previousControlName = name;
    if (this.state.destination === "ignored") return;
    const destination = DESTINATIONS_BY_CONTROL.get(name) ?? defaultDestination;
    const text = TEXT_BY_CONTROL.get(name);
    if (destination) {
      this.updateState({ destination });
      if (destination === "notes") this.notes.appendText("\n");
    } else if (!text) this.applyControl(name, parameter ?? 1);
    else if (this.remainingFallbackLength > 0) this.remainingFallbackLength -= 1;
    else this.getOutput()?.appendText(text);
  }

  private applyControl(name: string, parameter: number): void {
    switch (name) {
      case "\\":
      case "{":
      case "}":
        // An escaped character may be the second byte of a Shift_JIS or Big5 character.
        this.handleByte(name.charCodeAt(0));
        break;
      case "u":
        this.getOutput()?.appendText(String.fromCharCode(parameter));
        this.remainingFallbackLength = this.state.fallbackLength;
        break;
      case "uc":
        this.updateState({ fallbackLength: Math.max(0, parameter) });
        break;
      case "f":
        this.updateState({ fontId: parameter });
        break;
      case "v":
        this.updateState({ isHidden: parameter !== 0 });
        break;
      case "deleted":
        this.updateState({ isDeleted: parameter !== 0 });
        break;
      case "plain":
        this.updateState({ fontId: undefined, isHidden: false, isDeleted: false });
        break;
      case "deff":
        this.defaultFontId = parameter;
        break;
      case "fcharset":
        this.setFontCodePage(CODE_PAGES_BY_CHARSET[parameter]);
        break;
      case "cpg":
        this.setFontCodePage(parameter);
        break;
      case "ansicpg":
        this.documentCodePage = parameter || ANSI_CODE_PAGE;
        break;
      default:
        this.documentCodePage = CODE_PAGES_BY_CONTROL.get(name) ?? this.documentCodePage;
    }
  }

  private updateState(fields: Partial<GroupState>): void {
    this.state = { ...this.state, ...fields };
  }

  private setFontCodePage(codePage: number | undefined): void {
    if (codePage) this.fontCodePages.set(this.state.fontId ?? this.defaultFontId, codePage);
  }

  private getEncoding(): string {
    const fontCodePage = this.fontCodePages.get(this.state.fontId ?? this.defaultFontId);
    return this.options.encoding ?? getCodePageEncoding(fontCodePage ?? this.documentCodePage);
  }

  /** Returns undefined where text is not visible. */
  private getOutput(): RtfTextBuffer | undefined {
    const { destination, isHidden, isDeleted } = this.state;
    if (isHidden || isDeleted) return undefined;
    return destination === "body" || destination === "notes" ? this[destination] : undefined;
  }
}
