import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { Pill } from "@/components/Pill";
import { COLUMN_CLASSES } from "@/components/Screen";
import type { ProjectProps } from "@/hooks/useProjects";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";

const STYLE_LABELS = {
  A: { label: "A: Document", accessibleName: "Style A, one document" },
  B: { label: "B: Cards", accessibleName: "Style B, a card for each item" },
};

export function PreviewToolbar({
  project,
  hasStyleChoice,
}: ProjectProps & { hasStyleChoice: boolean }): ReactNode {
  const { previewSettingsStore, projects } = useServices();
  const isMarkdown = useStore(previewSettingsStore, (settings) => settings.markdownMode);
  return (
    <View className={`${COLUMN_CLASSES} flex-row flex-wrap justify-between gap-x-2 pb-1`}>
      <View role="radiogroup" aria-label="Format" className="flex-row gap-1">
        {[false, true].map((markdownMode) => (
          <Pill
            key={String(markdownMode)}
            role="radio"
            label={markdownMode ? "Markdown" : "Plain"}
            isActive={markdownMode === isMarkdown}
            onPress={() => previewSettingsStore.setState({ markdownMode })}
          />
        ))}
      </View>
      {hasStyleChoice && (
        <View role="radiogroup" aria-label="Style" className="flex-row gap-1">
          {(["A", "B"] as const).map((style) => (
            <Pill
              key={style}
              role="radio"
              {...STYLE_LABELS[style]}
              isActive={style === project.styleAB}
              onPress={() => runAction(() => projects.setPreviewStyle(project.id, style))}
            />
          ))}
        </View>
      )}
    </View>
  );
}
