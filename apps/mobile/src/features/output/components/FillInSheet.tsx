import { formatCount } from "@joinery/core/common/formatCount";
import type { Destination } from "@joinery/core/output/OutputService";
import type { FillInRequest } from "@joinery/core/output/outputSource";
import type { Field } from "@joinery/core/templates/definitions";
import { findEmptyFields, getFieldValue } from "@joinery/core/templates/fields";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { type ReactNode, useRef } from "react";
import { type TextInput, useWindowDimensions, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { useStore } from "zustand";
import { Button } from "@/components/Button";
import { Pill } from "@/components/Pill";
import { Sheet } from "@/components/sheet/Sheet";
import { Text } from "@/components/Text";
import { TextField, VERBATIM_INPUT_PROPS } from "@/components/TextField";
import { useServices } from "@/lib/services";

const MAX_RESULT_LENGTH = 4_000;
const MAX_INPUT_HEIGHT = 110;
/** In a shorter window, a tall result would push the button out of view. */
const MIN_HEIGHT_FOR_TALL_RESULT = 700;

const SEND_ACTIONS = {
  clipboard: { verb: "Copy", icon: CopyIcon },
  shareSheet: { verb: "Share", icon: ExportIcon },
};

interface ChoicePillsProps {
  field: Field;
  value: string | undefined;
  onChange(value: string): void;
}

function ChoicePills({ field, value, onChange }: ChoicePillsProps): ReactNode {
  return (
    <View role="radiogroup" aria-label={field.name} className="-mb-1">
      <Text aria-hidden variant="captionMedium" tone="secondary">
        {field.name}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {[...new Set(field.choices)].map((choice) => (
          <Pill
            key={choice}
            role="radio"
            label={choice || "Nothing"}
            isActive={choice === value}
            onPress={() => onChange(choice)}
          />
        ))}
      </View>
    </View>
  );
}

export interface FillInSheetProps {
  request: FillInRequest;
  /** Omitted when the values are only for display. */
  destination?: Destination;
  onSubmit(): void;
}

export function FillInSheet({ request, destination, onSubmit }: FillInSheetProps): ReactNode {
  const { output } = useServices();
  const { fields, source } = request;
  const values = useStore(output.store, (state) => state.fieldValuesByProjectId[source.projectId]);
  const inputRefs = useRef<(TextInput | null)[]>([]);
  const textFields = fields.filter(({ choices }) => choices.length <= 1);
  const emptyFieldCount = findEmptyFields(fields, values).length;
  const action = destination && SEND_ACTIONS[destination];
  const maxResultHeight = useWindowDimensions().height >= MIN_HEIGHT_FOR_TALL_RESULT ? 160 : 80;
  const objectName = source.item ? "item" : "output";

  function renderField(field: Field): ReactNode {
    const setValue = (value: string): void =>
      output.setFieldValue(source.projectId, field.key, value);
    const inputIndex = textFields.indexOf(field);
    if (inputIndex === -1) {
      const value = getFieldValue(field, values);
      return <ChoicePills key={field.key} field={field} value={value} onChange={setValue} />;
    }
    const isLastInput = inputIndex === textFields.length - 1;
    return (
      <TextField
        key={field.key}
        ref={(input) => {
          inputRefs.current[inputIndex] = input;
        }}
        label={field.name}
        placeholder={field.choices[0] === "" ? "Optional" : field.choices[0]}
        autoFocus={inputIndex === 0}
        {...VERBATIM_INPUT_PROPS}
        // A single-line input would remove the line breaks of a pasted value.
        multiline
        submitBehavior="submit"
        // react-native-web ignores `submitBehavior`, which overrides this on a device.
        blurOnSubmit
        returnKeyType={isLastInput ? "done" : "next"}
        value={values?.get(field.key) ?? ""}
        onChangeText={setValue}
        onSubmitEditing={isLastInput ? onSubmit : () => inputRefs.current[inputIndex + 1]?.focus()}
        style={{ maxHeight: MAX_INPUT_HEIGHT }}
      />
    );
  }

  return (
    <Sheet title="Fill in" closeLabel={action ? "Cancel" : "Done"}>
      {fields.map(renderField)}
      <ScrollView
        role="region"
        aria-label="Result"
        tabIndex={0}
        nestedScrollEnabled
        keyboardShouldPersistTaps="always"
        style={{ maxHeight: maxResultHeight, borderRadius: 12 }}
      >
        <View className="bg-background p-3">
          <Text variant="mono">{request.getExcerpt(MAX_RESULT_LENGTH)}</Text>
        </View>
      </ScrollView>
      {action && (
        <Button
          icon={action.icon}
          label={
            emptyFieldCount > 0
              ? `${action.verb} with ${formatCount(emptyFieldCount, "field")} empty`
              : `${action.verb} ${objectName}`
          }
          variant={emptyFieldCount > 0 ? "secondary" : "primary"}
          onPress={onSubmit}
        />
      )}
    </Sheet>
  );
}
