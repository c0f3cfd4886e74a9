import { escapeOutput } from "@joinery/core/templates/escaping";
import type { Translation } from "@joinery/core/translate/maskTokens";
import {
  PROVIDER_NAMES,
  TRANSLATE_ENGINE_IDS,
  type TranslateEngineId,
} from "@joinery/shared/providers/catalog";
import { TranslateIcon } from "phosphor-react-native/src/icons/Translate";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { BottomBar } from "@/components/BottomBar";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { Pill } from "@/components/Pill";
import { COLUMN_CLASSES } from "@/components/Screen";
import { openSheet } from "@/components/sheet/sheetStore";
import { copySource } from "@/features/output/outputActions";
import { RemainingCopiesLabel } from "@/features/plans/components/PlanLimits";
import type { ProjectProps } from "@/hooks/useProjects";
import { useIsTablet } from "@/hooks/useWindowLayout";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { useTranslationCards } from "../hooks/useTranslationCards";
import type { TranslationSource } from "../hooks/useTranslationSource";
import { ExpandableText } from "./ExpandableText";
import { TranslationCard } from "./TranslationCard";
import { UseTranslationSheet } from "./UseTranslationSheet";

interface TranslationComparisonProps extends ProjectProps {
  source: TranslationSource;
  isSourceDeleted: boolean;
  /** Shown above the source text. */
  notice: ReactNode;
}

/** The source text, the engine choice and one card for each selected engine. */
export function TranslationComparison({
  project,
  source,
  isSourceDeleted,
  notice,
}: TranslationComparisonProps): ReactNode {
  const { translateSettings, output } = useServices();
  const insets = useSafeAreaInsets();
  const { cards, startTranslation } = useTranslationCards(project, source);
  const hasColumns = useIsTablet() && cards.length > 1;
  const idleCards = cards.filter(({ status }) => status === "idle");
  const isTemplate = source.item !== undefined;
  const isSelected = (engine: TranslateEngineId): boolean =>
    cards.some((card) => card.engine === engine);

  function toggleEngine(engine: TranslateEngineId): void {
    translateSettings.setEngineSelected(engine, !isSelected(engine));
    if (!isSelected(engine)) startTranslation(engine);
  }

  /** Resolves placeholders, as copying the item or the output itself does. */
  async function copyTranslation({ text }: Translation): Promise<void> {
    const content = source.item
      ? { item: { ...source.item, text } }
      : { template: escapeOutput(text, source.unfilledTokens) };
    await copySource(output, { projectId: project.id, ...content });
  }

  function openUseSheet(translation: Translation): void {
    openSheet(
      <UseTranslationSheet
        projectId={project.id}
        translation={translation}
        source={source}
        isSourceDeleted={isSourceDeleted}
      />,
    );
  }

  return (
    <>
      <ScrollView contentContainerStyle={{ flexGrow: 1, paddingBottom: insets.bottom + 24 }}>
        <View className={`${COLUMN_CLASSES} grow gap-2 pt-1`}>
          {notice}
          <ExpandableText text={source.text} isTemplate={isTemplate} collapsedLineCount={4} />
          <View role="group" aria-label="Engines" className="flex-row flex-wrap gap-x-1.5">
            {TRANSLATE_ENGINE_IDS.map((engine) => (
              <Pill
                key={engine}
                role="checkbox"
                label={PROVIDER_NAMES[engine]}
                isActive={isSelected(engine)}
                onPress={() => toggleEngine(engine)}
              />
            ))}
          </View>
          {cards.some(({ status }) => status === "done") && <RemainingCopiesLabel />}
          <View className="-m-1.5 flex-row flex-wrap">
            {cards.map((card) => (
              <View key={card.engine} className={`p-1.5 ${hasColumns ? "w-1/2" : "w-full"}`}>
                <TranslationCard
                  card={card}
                  isTemplate={isTemplate}
                  onStart={() => startTranslation(card.engine, { ignoresResult: true })}
                  onCopy={(translation) => runAction(() => copyTranslation(translation))}
                  onUse={openUseSheet}
                />
              </View>
            ))}
          </View>
          {cards.length === 0 && (
            <EmptyState
              icon={TranslateIcon}
              title="Choose an engine"
              description="Tap one to translate, or several to compare their results."
            />
          )}
        </View>
      </ScrollView>
      {idleCards.length > 0 && (
        <BottomBar label="Selected engines">
          <Button
            icon={TranslateIcon}
            label="Translate"
            onPress={() => {
              for (const { engine } of idleCards) startTranslation(engine);
            }}
          />
        </BottomBar>
      )}
    </>
  );
}
