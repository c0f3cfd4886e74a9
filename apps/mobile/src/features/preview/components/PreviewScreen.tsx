import { useLocalSearchParams } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { ArrowsInSimpleIcon } from "phosphor-react-native/src/icons/ArrowsInSimple";
import { Fragment, type ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconButton } from "@/components/IconButton";
import { COLUMN_CLASSES, Screen } from "@/components/Screen";
import { Spinner } from "@/components/Spinner";
import { EmptySourceState } from "@/features/output/components/EmptySourceState";
import { InputPills } from "@/features/output/components/InputPills";
import { useIsPremium } from "@/features/plans/hooks/usePlan";
import { ReadAloudBar } from "@/features/speech/components/ReadAloudBar";
import { type ProjectProps, useProjectItems } from "@/hooks/useProjects";
import { useFullscreen } from "../hooks/useFullscreen";
import { usePreviewDocument } from "../hooks/usePreviewDocument";
import { DocumentView } from "./DocumentView";
import { MarkdownFontGate } from "./MarkdownFontGate";
import { PreviewActions, PreviewCopyBar } from "./PreviewActions";
import { PreviewToolbar } from "./PreviewToolbar";

/** Shows the project's output, or the one item that the route's `itemId` parameter names. */
export function PreviewScreen({ project }: ProjectProps): ReactNode {
  const { itemId } = useLocalSearchParams<{ itemId?: string }>();
  const insets = useSafeAreaInsets();
  const previewDocument = usePreviewDocument(project, itemId);
  const items = useProjectItems(project.id);
  const source = {
    projectId: project.id,
    item: itemId ? items?.find(({ id }) => id === itemId) : undefined,
  };
  const isPremium = useIsPremium();
  const [isFullscreen, setFullscreen] = useFullscreen();
  const FontGate = previewDocument?.isMarkdown ? MarkdownFontGate : Fragment;

  return (
    <Screen
      title="Preview"
      parentHref={`/projects/${project.id}`}
      isHeaderHidden={isFullscreen}
      actions={
        previewDocument && (
          <PreviewActions
            source={source}
            hasSendButtons={isPremium}
            onFullscreenPress={() => setFullscreen(true)}
          />
        )
      }
    >
      {previewDocument === undefined && <Spinner />}
      {previewDocument === null && <EmptySourceState projectId={project.id} itemId={itemId} />}
      {previewDocument && items && (
        <>
          {!isFullscreen && <PreviewToolbar project={project} hasStyleChoice={!itemId} />}
          {!isFullscreen && <InputPills source={source} items={items} className={COLUMN_CLASSES} />}
          <FontGate key={previewDocument.style}>
            <DocumentView previewDocument={previewDocument} />
          </FontGate>
          {!isFullscreen && isPremium && <ReadAloudBar previewDocument={previewDocument} />}
          {!isFullscreen && !isPremium && (
            <PreviewCopyBar source={source} previewDocument={previewDocument} />
          )}
        </>
      )}
      {isFullscreen && (
        <View className="absolute right-4" style={{ bottom: Math.max(insets.bottom, 16) }}>
          <StatusBar hidden />
          <IconButton
            variant="outlined"
            icon={ArrowsInSimpleIcon}
            label="Exit fullscreen"
            onPress={() => setFullscreen(false)}
          />
        </View>
      )}
    </Screen>
  );
}
