import type { ClipboardReader } from "@joinery/platform/clipboardReader";
import { UserError } from "../common/UserError";
import { type CaptureSource, createTextSource } from "./capture";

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
