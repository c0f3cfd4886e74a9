import type { PreviewDocument } from "@joinery/core/preview/previewDocument";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { BottomBar } from "@/components/BottomBar";
import { IconButton } from "@/components/IconButton";
import { Notice } from "@/components/Notice";
import { COLUMN_CLASSES } from "@/components/Screen";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { PlayerLabel } from "./PlayerLabel";
import { PlayerOptions } from "./PlayerOptions";

const MIN_WIDTH_FOR_VOICE_NAME = 360;

/** Starts reading the preview. While it is being read, the mini player replaces this bar. */
export function ReadAloudBar({ previewDocument }: { previewDocument: PreviewDocument }): ReactNode {
  const { playback } = useServices();
  const { width } = useWindowDimensions();
  const spokenDocument = useStore(playback.store, (state) => state.previewDocument);
  const startReading = (): Promise<void> => runAction(() => playback.startReading(previewDocument));

  if (spokenDocument === previewDocument) return null;
  if (spokenDocument) {
    return (
      <View className={`${COLUMN_CLASSES} py-2`}>
        <Notice
          message="The player has another text."
          action={{ label: "Read this instead", onPress: startReading }}
        />
      </View>
    );
  }
  return (
    <BottomBar label="Read aloud">
      <View className="flex-row items-center">
        <IconButton variant="filled" icon={PlayIcon} label="Read aloud" onPress={startReading} />
        <PlayerLabel title="Read aloud" detail="Or tap any word" />
        <PlayerOptions
          previewDocument={previewDocument}
          isCompact={width < MIN_WIDTH_FOR_VOICE_NAME}
        />
      </View>
    </BottomBar>
  );
}
