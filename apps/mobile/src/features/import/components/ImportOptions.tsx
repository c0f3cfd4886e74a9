import { formatCount } from "@joinery/core/common/formatCount";
import { truncateText } from "@joinery/core/common/strings";
import { ENCODING_OPTIONS } from "@joinery/core/import/decodeText";
import type { ImportPlan, PlanChoices } from "@joinery/core/import/planImport";
import { SEPARATOR_OPTIONS } from "@joinery/core/import/table/recognizeSeparator";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactNode } from "react";
import { View } from "react-native";
import { CardRow, SwitchRow } from "@/components/CardRow";
import { Pill } from "@/components/Pill";
import { MenuSheet } from "@/components/sheet/MenuSheet";
import { openSheet } from "@/components/sheet/sheetStore";
import { Text } from "@/components/Text";
import { ProjectPickerSheet } from "@/features/projects/components/ProjectPickerSheet";
import { useProject } from "@/hooks/useProjects";

const NEW_PROJECT_LABEL = "New project";
const MAX_COLUMN_PILL_COUNT = 100;
const MAX_COLUMN_LABEL_LENGTH = 40;

/** An absent choice takes the default of the file. */
export interface ImportChoices extends PlanChoices {
  /** Absent for a new project. */
  projectId?: string;
  encoding?: string;
  separator?: string;
}

export interface ChoiceProps {
  choices: ImportChoices;
  onChange(update: ImportChoices): void;
}

export function openEncodingSheet({ choices, onChange }: ChoiceProps): void {
  const options = ENCODING_OPTIONS.map(({ label, encoding }) => ({
    label,
    isSelected: encoding === choices.encoding,
    onSelect: () => onChange({ encoding }),
  }));
  openSheet(<MenuSheet title="Encoding" options={options} />);
}

function DestinationRow({ choices: { projectId }, onChange }: ChoiceProps): ReactNode {
  const project = useProject(projectId ?? "");
  function openDestinationSheet(): void {
    const chooseNewProject = (): void => onChange({ projectId: undefined });
    openSheet(
      <ProjectPickerSheet
        title="Import into"
        leadingOptions={[{ label: NEW_PROJECT_LABEL, icon: PlusIcon, onSelect: chooseNewProject }]}
        onSelect={({ id }) => onChange({ projectId: id })}
      />,
    );
  }
  const value = projectId ? (project?.title ?? "Locked or deleted") : NEW_PROJECT_LABEL;
  return <CardRow title="Import into" value={value} onPress={openDestinationSheet} />;
}

function SeparatorRow({
  value,
  onChange,
}: { value: string } & Pick<ChoiceProps, "onChange">): ReactNode {
  const options = SEPARATOR_OPTIONS.map(({ label, separator }) => ({
    label,
    isSelected: separator === value,
    onSelect: () => onChange({ separator }),
  }));
  return (
    <CardRow
      title="Separator"
      value={options.find(({ isSelected }) => isSelected)?.label ?? value}
      onPress={() => openSheet(<MenuSheet title="Separator" options={options} />)}
    />
  );
}

/** `plan` is undefined while the file is read, and when it is refused. */
export function ImportOptionRows({
  plan,
  ...props
}: ChoiceProps & { plan?: ImportPlan }): ReactNode {
  const { choices, onChange } = props;
  const encodingOption = ENCODING_OPTIONS.find(({ encoding }) => encoding === choices.encoding);
  const separator = plan ? plan.document.separator : choices.separator;
  const header = plan?.column === undefined ? plan?.document.header : undefined;
  const titleCount = (header?.texts.length ?? 0) - 1;
  return (
    <>
      <DestinationRow {...props} />
      {encodingOption && (
        <CardRow
          title="Encoding"
          value={encodingOption.label}
          onPress={() => openEncodingSheet(props)}
        />
      )}
      {separator !== undefined && <SeparatorRow value={separator} onChange={onChange} />}
      {header && (
        <SwitchRow
          title={header.kind === "row" ? "Skip first row" : "Skip front matter"}
          description={
            titleCount > 0 ? `And ${formatCount(titleCount, "title row")} above it` : undefined
          }
          isOn={choices.isHeaderSkipped ?? false}
          onChange={(isHeaderSkipped) => onChange({ isHeaderSkipped })}
        />
      )}
      {plan?.document.hasPlaceholders && (
        <SwitchRow
          title="Fill in placeholders"
          description={
            plan.fillsPlaceholders
              ? "Codes such as %D become their values"
              : "Every % is copied as typed"
          }
          isOn={plan.fillsPlaceholders}
          onChange={(fillsPlaceholders) => onChange({ fillsPlaceholders })}
        />
      )}
    </>
  );
}

export function ColumnPills({
  plan,
  onChange,
}: { plan: ImportPlan } & Pick<ChoiceProps, "onChange">): ReactNode {
  const { columnChoices = [], separator } = plan.document;
  if (columnChoices.length === 0) return null;
  const wholeLabel = separator === undefined ? "Every line" : "Whole row";
  return (
    <View className="-mb-1 gap-1">
      <Text role="heading" variant="captionMedium" tone="secondary" className="px-0.5 uppercase">
        Text from
      </Text>
      <View role="radiogroup" aria-label="Text from" className="flex-row flex-wrap gap-x-2">
        {[undefined, ...columnChoices.slice(0, MAX_COLUMN_PILL_COUNT)].map((column) => (
          <Pill
            key={JSON.stringify([column])}
            role="radio"
            label={truncateText(column ?? wholeLabel, MAX_COLUMN_LABEL_LENGTH)}
            isActive={column === plan.column}
            onPress={() => onChange({ column })}
          />
        ))}
      </View>
    </View>
  );
}
