import type { OutputSource } from "@joinery/core/output/outputSource";
import type { PreviewDocument } from "@joinery/core/preview/previewDocument";
import { ArrowsOutSimpleIcon } from "phosphor-react-native/src/icons/ArrowsOutSimple";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { SpeakerHighIcon } from "phosphor-react-native/src/icons/SpeakerHigh";
import { TextAaIcon } from "phosphor-react-native/src/icons/TextAa";
import type { ReactNode } from "react";
import { View } from "react-native";
import { BottomBar } from "@/components/BottomBar";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { openSheet } from "@/components/sheet/sheetStore";
import { copySource, sendSource } from "@/features/output/outputActions";
import { RemainingCopiesLabel } from "@/features/plans/components/PlanLimits";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { AppearanceSheet } from "./AppearanceSheet";

const SEND_OPTIONS = { isPreviewed: true };

function useSendHandlers(source: OutputSource): { copyPreview(): void; sharePreview(): void } {
  const { output } = useServices();
  return {
    copyPreview: () => runAction(() => copySource(output, source, SEND_OPTIONS)),
    sharePreview: () => runAction(() => sendSource(output, source, "shareSheet", SEND_OPTIONS)),
  };
}

interface PreviewActionsProps {
  source: OutputSource;
  /** False while `PreviewCopyBar` has them. */
  hasSendButtons: boolean;
  onFullscreenPress(): void;
}

export function PreviewActions({
  source,
  hasSendButtons,
  onFullscreenPress,
}: PreviewActionsProps): ReactNode {
  const { copyPreview, sharePreview } = useSendHandlers(source);
  return (
    <>
      <IconButton
        icon={TextAaIcon}
        label="Appearance"
        onPress={() => openSheet(<AppearanceSheet />)}
      />
      <IconButton icon={ArrowsOutSimpleIcon} label="Fullscreen" onPress={onFullscreenPress} />
      {hasSendButtons && <IconButton icon={ExportIcon} label="Share" onPress={sharePreview} />}
      {hasSendButtons && <IconButton icon={CopyIcon} label="Copy" onPress={copyPreview} />}
    </>
  );
}

interface PreviewCopyBarProps {
  source: OutputSource;
  previewDocument: PreviewDocument;
}

/** The bottom bar without a plan, when Read aloud leads to the Paywall. */
export function PreviewCopyBar({ source, previewDocument }: PreviewCopyBarProps): ReactNode {
  const { playback } = useServices();
  const { copyPreview, sharePreview } = useSendHandlers(source);
  return (
    <BottomBar label="Preview actions">
      <RemainingCopiesLabel className="mb-2 text-right" />
      <View className="flex-row gap-2.5">
        <IconButton
          variant="outlined"
          icon={SpeakerHighIcon}
          label="Read aloud"
          onPress={() => runAction(() => playback.startReading(previewDocument))}
        />
        <IconButton variant="outlined" icon={ExportIcon} label="Share" onPress={sharePreview} />
        <Button icon={CopyIcon} label="Copy" onPress={copyPreview} className="flex-1" />
      </View>
    </BottomBar>
  );
}
