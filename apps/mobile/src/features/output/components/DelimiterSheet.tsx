import {
  DELIMITER_PRESETS,
  findDelimiterPreset,
  unescapeDelimiter,
} from "@joinery/core/projects/delimiters";
import { MAX_DELIMITER_LENGTH } from "@joinery/shared/limits";
import { type ReactNode, useState } from "react";
import { useStore } from "zustand";
import { type MenuOption, MenuSheet } from "@/components/sheet/MenuSheet";
import { Sheet } from "@/components/sheet/Sheet";
import { openSheet } from "@/components/sheet/sheetStore";
import { Text } from "@/components/Text";
import { TextField, VERBATIM_INPUT_PROPS } from "@/components/TextField";
import { DraftErrorNotice } from "@/features/drafts/components/DraftErrorNotice";
import { useDraftSheet } from "@/features/drafts/hooks/useDraftSheet";
import type { ProjectProps } from "@/hooks/useProjects";
import { useServices } from "@/lib/services";

function formatExample(delimiter: string): string {
  return ["A", "B", "C"].join(
    unescapeDelimiter(delimiter).replaceAll("\n", "↵").replaceAll("\t", "⇥"),
  );
}

function CustomDelimiterSheet({ project }: ProjectProps): ReactNode {
  const { drafts } = useServices();
  const [draft] = useState(() => drafts.createProjectDraft(project, "delimiter"));
  const delimiter = useStore(draft.store, (state) => state.text);
  const finishEditing = useDraftSheet(draft, "Delimiter changed");

  return (
    <Sheet
      title="Custom delimiter"
      onCloseRequest={delimiter === project.delimiter ? undefined : finishEditing}
    >
      <TextField
        label="Text between items"
        hint={"Type \\n for a new line and \\t for a tab."}
        autoFocus
        selectTextOnFocus
        {...VERBATIM_INPUT_PROPS}
        maxLength={MAX_DELIMITER_LENGTH}
        returnKeyType="done"
        value={delimiter}
        onChangeText={(text) => draft.setText(text)}
        onSubmitEditing={finishEditing}
      />
      <Text variant="mono" numberOfLines={3}>
        {formatExample(delimiter)}
      </Text>
      <DraftErrorNotice draft={draft} />
    </Sheet>
  );
}

export function DelimiterSheet({ project }: ProjectProps): ReactNode {
  const { projects } = useServices();
  const currentPreset = findDelimiterPreset(project.delimiter);
  const options = DELIMITER_PRESETS.map(
    (preset): MenuOption => ({
      label: preset.label,
      detail: formatExample(preset.value),
      isSelected: preset === currentPreset,
      onSelect: () => projects.setDelimiter(project.id, preset.value),
    }),
  );
  const customOption: MenuOption = {
    label: "Custom",
    detail: currentPreset ? undefined : formatExample(project.delimiter),
    isSelected: !currentPreset,
    onSelect: () => openSheet(<CustomDelimiterSheet project={project} />),
  };
  return <MenuSheet title="Delimiter" options={[...options, customOption]} />;
}
