import { removeUnstorableCharacters } from "@joinery/shared/storableText";
import { z } from "zod";
import { formatCount } from "../common/formatCount";
import { UserError } from "../common/UserError";

const MAX_CAPTURED_TEXT_LENGTH = 1_000_000;

/** Content on its way into the warehouse. Its `id` becomes the entry's, so storing is idempotent. */
export const captureSchema = z.object({
  id: z.string(),
  capturedAt: z.string(),
  source: z.discriminatedUnion("kind", [
    z.object({ kind: z.literal("text"), text: z.string() }),
    z.object({ kind: z.literal("image"), uri: z.string() }),
  ]),
});

export type Capture = z.output<typeof captureSchema>;
export type CaptureSource = Capture["source"];

/** Returns null for blank `text`, and throws for `text` over the limit. */
export function createTextSource(text: string): CaptureSource | null {
  if (text.length > MAX_CAPTURED_TEXT_LENGTH) {
    throw new UserError(
      `The warehouse takes up to ${formatCount(MAX_CAPTURED_TEXT_LENGTH, "character")} at once. Save this text as a file and import it.`,
    );
  }
  const storableText = removeUnstorableCharacters(text);
  return storableText.trim() === "" ? null : { kind: "text", text: storableText };
}
