import type { ClipboardReader } from "@joinery/platform/clipboardReader";
import { removeUnstorableCharacters } from "@joinery/shared/storableText";
import { z } from "zod";
import { formatCount } from "../common/formatCount";
import { UserError } from "../common/UserError";

const SINGLE_URI = /^[a-z]+:\/\/\S+$/i;

function throwAccessError(): never {
  throw new UserError("Couldn't read the clipboard. Allow Joinery to paste, then try again.");
}

/**
 * A clipboard can hold text and an image. Browsers add the address to a copied image, and office
 * apps add a picture to copied text, so the image wins only over a single URI.
 */
export async function readClipboardSource(reader: ClipboardReader): Promise<CaptureSource> {
  const text = await reader.readText().catch(throwAccessError);
  const textSource = createTextSource(text);
  if (textSource && !SINGLE_URI.test(text)) return textSource;
  const uri = await reader.readImageUri().catch(throwAccessError);
  if (uri) return { kind: "image", uri };
  if (textSource) return textSource;
  throw new UserError("Nothing to paste. Copy text or an image, and allow pasting if asked.");
}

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
