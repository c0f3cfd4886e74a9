import { formatCount } from "@joinery/core/common/formatCount";
import { truncateText } from "@joinery/core/common/strings";
import type { ProjectItem } from "@joinery/core/items/projectItem";
import { splitByLines } from "@joinery/core/items/splitText";
import { hasTokenErrors, type Translation } from "@joinery/core/translate/maskTokens";
import { ItemChangedError } from "@joinery/core/translate/TranslationWriter";
import { router } from "expo-router";
import { ListBulletsIcon } from "phosphor-react-native/src/icons/ListBullets";
import { PencilSimpleIcon } from "phosphor-react-native/src/icons/PencilSimple";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactNode } from "react";
import { ConfirmSheet } from "@/components/sheet/ConfirmSheet";
import { type MenuOption, MenuSheet } from "@/components/sheet/MenuSheet";
import { openSheet } from "@/components/sheet/sheetStore";
import { showAddedItems } from "@/features/ai/aiNavigation";
import { showUndoToast } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import type { TranslationSource } from "../hooks/useTranslationSource";

const MAX_QUOTE_LENGTH = 300;

interface UseTranslationSheetProps {
  projectId: string;
  translation: Translation;
  source: TranslationSource;
  isSourceDeleted: boolean;
}

export function UseTranslationSheet({
  projectId,
  translation,
  source: { item: sourceItem, unfilledTokens },
  isSourceDeleted,
}: UseTranslationSheetProps): ReactNode {
  const { translationWriter } = useServices();
  const { text } = translation;

  async function replaceItemText(item: ProjectItem): Promise<void> {
    try {
      showUndoToast("Item text replaced", await translationWriter.replaceItemText(item, text));
      router.dismissTo(`/projects/${projectId}`);
    } catch (error) {
      if (!(error instanceof ItemChangedError)) throw error;
      openSheet(
        <ConfirmSheet
          title="Replace the newer text?"
          message={`The item changed after it was translated. It now reads:\n\n“${truncateText(error.currentText, MAX_QUOTE_LENGTH)}”`}
          confirmLabel="Replace anyway"
          onConfirm={() => replaceItemText({ ...item, text: error.currentText })}
        />,
      );
    }
  }

  async function addOutputTexts(texts: string[]): Promise<void> {
    showAddedItems(
      projectId,
      await translationWriter.addOutputTexts(projectId, texts, unfilledTokens),
    );
  }

  const options: MenuOption[] = [];
  if (sourceItem && !isSourceDeleted && !hasTokenErrors(translation)) {
    options.push({
      label: "Replace item text",
      icon: PencilSimpleIcon,
      onSelect: () => replaceItemText(sourceItem),
    });
  }
  options.push({
    label: "Add as new item",
    icon: PlusIcon,
    onSelect: async () =>
      sourceItem
        ? showAddedItems(projectId, await translationWriter.addAfterItem(sourceItem, text))
        : addOutputTexts([text]),
  });
  const lines = splitByLines(text);
  if (!sourceItem && !hasTokenErrors(translation) && lines.length > 1) {
    options.push({
      label: `Add as ${formatCount(lines.length, "item")}`,
      detail: "One per line",
      icon: ListBulletsIcon,
      onSelect: () => addOutputTexts(lines),
    });
  }
  return <MenuSheet title="Use this translation" options={options} />;
}
