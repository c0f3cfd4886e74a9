import { UserError } from "../common/UserError";
import type { PhotoMode } from "./ComposeDrafts";

interface ComposeMessages {
  instructions: string;
  prompt: string;
}

const FORMAT_INSTRUCTIONS =
  "Reply with only the requested text: no introduction, no closing remark, and no Markdown or numbering unless asked for. Each line of your reply becomes one item in the user's list.";

const PHOTO_INSTRUCTIONS: Record<PhotoMode, string> = {
  prompt:
    "Write a prompt from which an image generator would recreate the photo: its subject, setting, composition, lighting, colors and style, one short phrase per line.",
  poem: "Write a short poem inspired by the photo.",
  story: "Write a short story inspired by the photo, one paragraph per line.",
  custom: "Answer the user's request about the photo.",
};

/** `photoMode` is null without a photo. */
export function isPromptRequired(photoMode: PhotoMode | null): boolean {
  return photoMode === null || photoMode === "custom";
}

/** `languageName` applies when the user typed no prompt. */
export function buildComposeMessages(
  prompt: string,
  photoMode: PhotoMode | null,
  languageName: string,
): ComposeMessages {
  const isBlank = prompt.trim() === "";
  if (isBlank && isPromptRequired(photoMode))
    throw new UserError("Type what you want written first.");
  if (photoMode === null) return { instructions: FORMAT_INSTRUCTIONS, prompt };
  return {
    instructions: `${PHOTO_INSTRUCTIONS[photoMode]} Follow the user's directions, and write in their language unless they name another.\n${FORMAT_INSTRUCTIONS}`,
    prompt: isBlank ? `Write the ${photoMode} in ${languageName}.` : prompt,
  };
}
