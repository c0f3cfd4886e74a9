import type { PreviewDocument } from "@joinery/core/preview/previewDocument";
import { GENERIC_PLAYBACK_TITLE } from "@joinery/core/speech/connectMediaSession";
import { isPlaybackRunning } from "@joinery/core/speech/PlaybackService";
import { router, useGlobalSearchParams, usePathname } from "expo-router";
import { PauseIcon } from "phosphor-react-native/src/icons/Pause";
import { PlayIcon } from "phosphor-react-native/src/icons/Play";
import { XIcon } from "phosphor-react-native/src/icons/X";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { BottomBar } from "@/components/BottomBar";
import { IconButton } from "@/components/IconButton";
import { Pressable } from "@/components/Pressable";
import { ProviderErrorRow } from "@/features/ai/components/ProviderErrorRow";
import { useProject } from "@/hooks/useProjects";
import { getPreviewHref } from "@/lib/navigation";
import { useServices } from "@/lib/services";
import { PlayerLabel } from "./PlayerLabel";
import { PlayerOptions } from "./PlayerOptions";

const MIN_WIDTH_FOR_VOICE_NAME = 430;
const MIN_WIDTH_FOR_FULL_PROGRESS = 360;

/** The controls of the current playback, below every screen. */
export function MiniPlayer({ previewDocument }: { previewDocument: PreviewDocument }): ReactNode {
  const { playback } = useServices();
  const { width } = useWindowDimensions();
  const { status, sentenceIndex, sentenceCount, error } = useStore(
    playback.store,
    useShallow(({ highlight: _highlight, ...state }) => state),
  );
  const { projectId } = previewDocument;
  const title = useProject(projectId)?.title ?? GENERIC_PLAYBACK_TITLE;
  const { itemId } = useGlobalSearchParams<{ itemId?: string }>();
  const isDocumentOpen =
    usePathname() === getPreviewHref({ projectId, itemId: undefined }) &&
    itemId === previewDocument.itemId;

  const isRunning = isPlaybackRunning({ status });
  const progress = `${width < MIN_WIDTH_FOR_FULL_PROGRESS ? "" : "Sentence "}${sentenceIndex + 1} of ${sentenceCount}`;
  const label = (
    <PlayerLabel title={title} detail={status === "buffering" ? "Loading…" : progress} />
  );

  return (
    <BottomBar label="Player">
      {status === "failed" && (
        <View className="-mt-2 mb-1">
          <ProviderErrorRow error={error} onRetry={() => playback.resumePlayback()} />
        </View>
      )}
      <View className="-mr-2.5 flex-row items-center">
        <IconButton
          variant="filled"
          icon={isRunning ? PauseIcon : PlayIcon}
          label={isRunning ? "Pause" : "Play"}
          onPress={() => (isRunning ? playback.pausePlayback() : playback.resumePlayback())}
        />
        {isDocumentOpen ? (
          label
        ) : (
          <Pressable
            role="button"
            accessibilityHint="Shows the text"
            onPress={() => router.navigate(getPreviewHref(previewDocument))}
            className="flex-1 flex-row active:opacity-60"
          >
            {label}
          </Pressable>
        )}
        <PlayerOptions
          previewDocument={previewDocument}
          isCompact={width < MIN_WIDTH_FOR_VOICE_NAME}
        />
        <IconButton
          icon={XIcon}
          label="Stop"
          tone="secondary"
          onPress={() => playback.stopPlayback()}
        />
      </View>
    </BottomBar>
  );
}
