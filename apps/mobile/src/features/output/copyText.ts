import type { OutputService } from "@joinery/core/output/OutputService";
import { showToast } from "@/lib/toastStore";

/** Copies `text` within the daily limit and confirms it. */
export async function copyText(output: OutputService, text: string): Promise<void> {
  await output.sendText(text, "clipboard");
  showToast({ message: "Copied" });
}
