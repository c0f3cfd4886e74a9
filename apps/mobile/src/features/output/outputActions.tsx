import type { Destination, OutputService, SendOptions } from "@joinery/core/output/OutputService";
import type { OutputSource } from "@joinery/core/output/outputSource";
import { router } from "expo-router";
import { requestSheetAnswer } from "@/components/sheet/sheetStore";
import { getPreviewHref } from "@/lib/navigation";
import { FillInSheet, type FillInSheetProps } from "./components/FillInSheet";
import { showCopiedToast } from "./copyText";

type PreviewOption = Pick<SendOptions, "isPreviewed">;

async function showFillInSheet(props: Omit<FillInSheetProps, "onSubmit">): Promise<boolean> {
  const isSubmitted = await requestSheetAnswer<boolean>((submitAnswer) => (
    <FillInSheet {...props} onSubmit={() => submitAnswer(true)} />
  ));
  return isSubmitted ?? false;
}

/** Asks for the fields of `source`, if it has any, and sends it. Resolves to false when canceled. */
export function sendSource(
  output: OutputService,
  source: OutputSource,
  destination: Destination,
  options?: PreviewOption,
): Promise<boolean> {
  return output.sendSource(source, destination, {
    ...options,
    requestFieldValues: (request) => showFillInSheet({ request, destination }),
  });
}

export async function copySource(
  output: OutputService,
  source: OutputSource,
  options?: PreviewOption,
): Promise<boolean> {
  const isCopied = await sendSource(output, source, "clipboard", options);
  if (isCopied) showCopiedToast();
  return isCopied;
}

/** Asks for the fields of `source` without sending it. Resolves when the sheet closes. */
export async function fillInSource(output: OutputService, source: OutputSource): Promise<void> {
  await showFillInSheet({ request: await output.loadFillInRequest(source) });
}

/** Reads the clipboard here, at the tap, because a link also opens the preview. */
export function openPreview(output: OutputService, projectId: string): Promise<void> {
  router.navigate(getPreviewHref({ projectId, itemId: undefined }));
  return output.refreshPreview({ projectId });
}
