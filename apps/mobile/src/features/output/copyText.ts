import type { OutputService } from "@joinery/core/output/OutputService";
import { showToast } from "@/lib/toastStore";

export function showCopiedToast(): void {
  showToast({ message: "Copied" });
}

/** Copies `text` as it stands, within the daily limit. */
export async function copyText(output: OutputService, text: string): Promise<void> {
  await output.sendText(text, "clipboard");
  showCopiedToast();
}

/** Copies a draft or a recovery entry, which the daily limit must not withhold. */
export async function copyUncountedText(output: OutputService, text: string): Promise<void> {
  await output.copyUncountedText(text);
  showCopiedToast();
}
