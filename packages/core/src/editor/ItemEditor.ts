import { createStore, type StoreApi } from "zustand/vanilla";
import { findPartitionIndex } from "../common/collections";
import type { InitialItem, ItemDraft } from "../drafts/ItemDraft";
import { replaceTemplateRanges } from "../templates/escaping";
import { findForeignFields } from "../templates/fields";
import {
  escapePlaceholders,
  findPlaceholders,
  hasPlaceholders,
  type TextEdit,
} from "../templates/placeholders";

export interface TextRange {
  start: number;
  end: number;
}

interface EditorState {
  draft: ItemDraft;
  /** The last pasted text that has placeholders, while it is unedited. */
  pastedRange: TextRange | undefined;
  /** Where the input must put its cursor. Each request is a new object. */
  requestedSelection: TextRange;
}

/** React Native reports no paste event, so an edit is recovered from the texts before and after it. */
function findEdit(previousText: string, text: string, selection: TextRange): TextEdit {
  const hasCommonPrefix = (length: number): boolean =>
    text.slice(0, length) === previousText.slice(0, length);
  const hasCommonSuffix = (length: number): boolean =>
    text.slice(text.length - length) === previousText.slice(previousText.length - length);
  const maxLength = Math.min(text.length, previousText.length);
  // The selection tells where an insertion that starts like the text after it begins.
  let start = selection.start;
  let suffixLength = previousText.length - selection.end;
  const replacesSelection =
    suffixLength >= 0 &&
    start + suffixLength <= maxLength &&
    hasCommonPrefix(start) &&
    hasCommonSuffix(suffixLength);
  if (!replacesSelection) {
    start = findPartitionIndex(maxLength, (index) => !hasCommonPrefix(index + 1));
    suffixLength = findPartitionIndex(maxLength - start, (index) => !hasCommonSuffix(index + 1));
  }
  return {
    start,
    end: previousText.length - suffixLength,
    text: text.slice(start, text.length - suffixLength),
  };
}

function trackPastedRange(
  range: TextRange | undefined,
  { start, end, text }: TextEdit,
): TextRange | undefined {
  if (hasPlaceholders(text)) return { start, end: start + text.length };
  if (!range || start >= range.end) return range;
  const shift = text.length - (end - start);
  return end <= range.start ? { start: range.start + shift, end: range.end + shift } : undefined;
}

/** The decisions of an open item editor, which may pass through several new items. */
export class ItemEditor {
  readonly store: StoreApi<EditorState>;
  private selection: TextRange;

  constructor(
    private readonly createDraft: (item: InitialItem) => ItemDraft,
    item: InitialItem,
  ) {
    const draft = createDraft(item);
    const { length } = draft.store.getState().text;
    this.selection = { start: length, end: length };
    this.store = createStore<EditorState>(() => ({
      draft,
      pastedRange: undefined,
      requestedSelection: this.selection,
    }));
  }

  setSelection(selection: TextRange): void {
    this.selection = selection;
  }

  /** For text that the user typed or pasted. */
  changeText(text: string): void {
    const { draft, pastedRange } = this.store.getState();
    const edit = findEdit(this.getText(), text, this.selection);
    draft.setText(text);
    if (this.getText() === text)
      this.store.setState({ pastedRange: trackPastedRange(pastedRange, edit) });
  }

  /** Replaces the selection with `token`. A cursor inside another token moves behind it first. */
  insertToken(token: string): void {
    const text = this.getText();
    let start = Math.min(this.selection.start, text.length);
    let end = Math.min(this.selection.end, text.length);
    for (const placeholder of start === end ? findPlaceholders(text) : []) {
      if (placeholder.index < start)
        start = Math.max(start, placeholder.index + placeholder.token.length);
      end = start;
    }
    this.replaceRanges([{ start, end, text: token }]);
  }

  escapePastedText(): void {
    const { pastedRange } = this.store.getState();
    if (!pastedRange) return;
    const text = escapePlaceholders(this.getText().slice(pastedRange.start, pastedRange.end));
    this.replaceRanges([{ ...pastedRange, text }]);
  }

  convertForeignFields(): void {
    this.replaceRanges([...findForeignFields(this.getText())]);
  }

  /** Continues with a new item of the same color. */
  async startNextItem(): Promise<void> {
    const { draft } = this.store.getState();
    const { projectId, color, text } = draft.store.getState();
    if (text.trim() === "") return;
    // The input is cleared before the commit, so that the next keystrokes reach the next item.
    const nextDraft = this.createDraft({ projectId, text: "", color });
    this.store.setState({ draft: nextDraft, pastedRange: undefined });
    if (await draft.save()) return;
    // Once the user has typed on, the failed item waits among the unsaved drafts instead.
    if (nextDraft.store.getState().text === "") this.store.setState({ draft });
  }

  private getText(): string {
    return this.store.getState().draft.store.getState().text;
  }

  private replaceRanges(replacements: readonly TextEdit[]): void {
    const { text, cursorIndex } = replaceTemplateRanges(this.getText(), replacements);
    this.store.getState().draft.setText(text);
    if (this.getText() !== text) return;
    this.selection = { start: cursorIndex, end: cursorIndex };
    this.store.setState({ pastedRange: undefined, requestedSelection: this.selection });
  }
}
