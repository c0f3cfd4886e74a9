import type { ClipboardReader } from "@joinery/platform/clipboardReader";
import { formatCount } from "../common/formatCount";
import { countCharacters } from "../common/strings";
import { UserError } from "../common/UserError";

const MAX_CHARACTER_COUNT = 1_000_000;
/** Bounds an output that repeats `%{clipboard}` many times. */
const MAX_INSERTED_CHARACTER_COUNT = 20 * MAX_CHARACTER_COUNT;

/** Reads the value of `%{clipboard}`, and keeps the app's last output from being inserted into itself. */
export class ClipboardInput {
  private lastOutput: { projectId: string; text: string } | undefined;
  private previousInput: string | undefined;

  constructor(private readonly clipboardReader: Pick<ClipboardReader, "readText">) {}

  recordOutput(projectId: string, text: string): void {
    this.lastOutput = { projectId, text };
  }

  clearPreviousInput(): void {
    this.previousInput = undefined;
  }

  /** `occurrenceCount` is the number of `%{clipboard}` tokens in the output of `projectId`. */
  async readInput(projectId: string, occurrenceCount: number): Promise<string> {
    const clipboardText = await this.clipboardReader.readText().catch(() => {
      throw new UserError("Couldn't read the clipboard. Allow pasting, then try again.");
    });
    const ownOutput = clipboardText === this.lastOutput?.text ? this.lastOutput : undefined;
    if (ownOutput?.projectId === projectId && !this.previousInput)
      throw new UserError("The clipboard holds this project's output. Copy the text to insert.");
    const text = (ownOutput && this.previousInput) || clipboardText;
    if (text === "")
      throw new UserError("The clipboard is empty, or pasting wasn't allowed. Copy a text first.");

    const maxCount = Math.min(
      MAX_CHARACTER_COUNT,
      Math.floor(MAX_INSERTED_CHARACTER_COUNT / occurrenceCount),
    );
    if (countCharacters(text.slice(0, 2 * maxCount + 1)) > maxCount) {
      throw new UserError(
        `The clipboard's text is too long. Up to ${formatCount(maxCount, "character")} can be inserted.`,
      );
    }
    this.previousInput = text;
    return text;
  }
}
