import { ArrowsOutSimpleIcon } from "phosphor-react-native/src/icons/ArrowsOutSimple";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { TextAaIcon } from "phosphor-react-native/src/icons/TextAa";
import type { ReactNode } from "react";
import { IconButton } from "@/components/IconButton";
import { openSheet } from "@/components/sheet/sheetStore";
import { copyText } from "@/features/output/copyText";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { AppearanceSheet } from "./AppearanceSheet";

interface PreviewActionsProps {
  outputText: string;
  onFullscreenPress(): void;
}

/** The preview keeps its `%R` and `%U` values after sending them. The project screen gets new ones. */
export function PreviewActions({ outputText, onFullscreenPress }: PreviewActionsProps): ReactNode {
  const { output } = useServices();

  async function shareOutput(): Promise<void> {
    if (await output.sendText(outputText, "shareSheet")) output.resetRandomValues();
  }

  async function copyOutput(): Promise<void> {
    await copyText(output, outputText);
    output.resetRandomValues();
  }

  return (
    <>
      <IconButton
        icon={TextAaIcon}
        label="Appearance"
        onPress={() => openSheet(<AppearanceSheet />)}
      />
      <IconButton icon={ArrowsOutSimpleIcon} label="Fullscreen" onPress={onFullscreenPress} />
      <IconButton icon={ExportIcon} label="Share" onPress={() => runAction(shareOutput)} />
      <IconButton icon={CopyIcon} label="Copy" onPress={() => runAction(copyOutput)} />
    </>
  );
}
