import { zodResolver } from "@hookform/resolvers/zod";
import type { OutputContext } from "@joinery/core/output/assembleOutput";
import { createLaterDate, type DateUnit, WEEKDAY_NAMES } from "@joinery/core/templates/dates";
import { fieldFormSchema } from "@joinery/core/templates/fields";
import { type ReactNode, useState } from "react";
import { useForm } from "react-hook-form";
import { ScrollView, View } from "react-native";
import { Button } from "@/components/Button";
import { FormField } from "@/components/FormField";
import { Pill } from "@/components/Pill";
import { Text } from "@/components/Text";
import { TextField, VERBATIM_INPUT_PROPS } from "@/components/TextField";

interface TokenFormProps {
  context: OutputContext;
  onInsert(token: string): void;
}

function FieldForm({ onInsert }: TokenFormProps): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(fieldFormSchema),
    defaultValues: { name: "", choices: "" },
  });
  const insertField = handleSubmit(({ token }) => onInsert(token));
  return (
    <>
      <FormField
        control={control}
        name="name"
        label="Field name"
        placeholder="What to ask for at each copy"
        autoFocus
        autoCorrect={false}
        returnKeyType="done"
        submitBehavior="submit"
        onSubmitEditing={() => insertField()}
      />
      <FormField
        control={control}
        name="choices"
        label="Default or choices (optional)"
        placeholder="One choice on each line"
        multiline
        {...VERBATIM_INPUT_PROPS}
        style={{ maxHeight: 110 }}
      />
      <Button label="Insert field" onPress={insertField} />
    </>
  );
}

const UNIT_LABELS: Record<DateUnit, string> = {
  d: "Days",
  b: "Business days",
  w: "Weeks",
  m: "Months",
  y: "Years",
};
const WEEKDAY_LABELS = Object.fromEntries(
  WEEKDAY_NAMES.map((name) => [name, name.charAt(0).toUpperCase() + name.slice(1)]),
);

function LaterDateForm({ context, onInsert }: TokenFormProps): ReactNode {
  const [count, setCount] = useState("7");
  const [step, setStep] = useState("d");
  const laterDate = createLaterDate(count, step, context.now, context);

  function renderSteps(groupLabel: string, labels: Record<string, string>): ReactNode {
    return (
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label={groupLabel}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        className="-mr-4 flex-1"
        contentContainerClassName="gap-2 pr-4"
      >
        {Object.entries(labels).map(([value, label]) => (
          <Pill
            key={value}
            role="radio"
            label={label}
            isActive={value === step}
            onPress={() => setStep(value)}
          />
        ))}
      </ScrollView>
    );
  }

  return (
    <>
      <View className="flex-row items-center gap-2">
        <Text tone="secondary">In</Text>
        <View className="w-[68px]">
          <TextField
            label="Number"
            isLabelHidden
            autoFocus
            selectTextOnFocus
            inputMode="numeric"
            maxLength={3}
            value={step in UNIT_LABELS ? count : ""}
            onChangeText={(text) => {
              setCount(text);
              if (!(step in UNIT_LABELS)) setStep("d");
            }}
            onSubmitEditing={() => laterDate && onInsert(laterDate.token)}
          />
        </View>
        {renderSteps("Unit", UNIT_LABELS)}
      </View>
      <View className="-my-2 flex-row items-center gap-2">
        <Text tone="secondary" className="min-w-[89px]">
          Or next
        </Text>
        {renderSteps("Weekday", WEEKDAY_LABELS)}
      </View>
      <Text variant="caption" tone={laterDate ? "secondary" : "danger"}>
        {laterDate ? `Copied today, it reads ${laterDate.text}.` : "Enter a whole number."}
      </Text>
      <Button
        label="Insert date"
        isDisabled={!laterDate}
        onPress={() => laterDate && onInsert(laterDate.token)}
      />
    </>
  );
}

/** The chips that ask for what their token needs. */
export const TOKEN_FORMS = {
  field: { title: "Field", Form: FieldForm },
  date: { title: "Later date", Form: LaterDateForm },
};

export type TokenFormName = keyof typeof TOKEN_FORMS;
