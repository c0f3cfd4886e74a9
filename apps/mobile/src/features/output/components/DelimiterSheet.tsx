import {
  DELIMITER_PRESETS,
  findDelimiterPreset,
  unescapeDelimiter,
} from "@joinery/core/projects/delimiters";
import { MAX_DELIMITER_LENGTH } from "@joinery/shared/limits";
import { type ReactNode, useState } from "react";
import { type MenuOption, MenuSheet } from "@/components/sheet/MenuSheet";
import { Sheet } from "@/components/sheet/Sheet";
import { closeSheet, openSheet } from "@/components/sheet/sheetStore";
import { Text } from "@/components/Text";
import { TextField, VERBATIM_INPUT_PROPS } from "@/components/TextField";
import type { ProjectProps } from "@/hooks/useProjects";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";

function formatExample(delimiter: string): string {
  return ["A", "B", "C"].join(
    unescapeDelimiter(delimiter).replaceAll("\n", "↵").replaceAll("\t", "⇥"),
  );
}

function CustomDelimiterSheet({ project }: ProjectProps): ReactNode {
  const { projects } = useServices();
  const [delimiter, setDelimiter] = useState(project.delimiter);

  function saveDelimiter(nextDelimiter: string): void {
    setDelimiter(nextDelimiter);
    void runAction(() => projects.setDelimiter(project.id, nextDelimiter));
  }

  return (
    <Sheet title="Custom delimiter">
      <TextField
        label="Text between items"
        hint={"Type \\n for a new line and \\t for a tab."}
        autoFocus
        selectTextOnFocus
        {...VERBATIM_INPUT_PROPS}
        maxLength={MAX_DELIMITER_LENGTH}
        returnKeyType="done"
        value={delimiter}
        onChangeText={saveDelimiter}
        onSubmitEditing={closeSheet}
      />
      <Text variant="mono" numberOfLines={3}>
        {formatExample(delimiter)}
      </Text>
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
