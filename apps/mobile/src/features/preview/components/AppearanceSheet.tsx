import { FONT_SIZES, LINE_SPACINGS } from "@joinery/core/preview/previewSettings";
import { MinusIcon } from "phosphor-react-native/src/icons/Minus";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { CardSection } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { IconButton } from "@/components/IconButton";
import { Sheet } from "@/components/sheet/Sheet";
import { Text } from "@/components/Text";
import { useServices } from "@/lib/services";
import { MarkdownFontGate } from "./MarkdownFontGate";
import { ThemePicker } from "./ThemePicker";

interface StepperRowProps {
  title: string;
  setting: "fontStep" | "spacingStep";
  stepCount: number;
}

function StepperRow({ title, setting, stepCount }: StepperRowProps): ReactNode {
  const { previewSettingsStore } = useServices();
  const step = useStore(previewSettingsStore, (settings) => settings[setting]);
  return (
    <CardRow
      title={title}
      trailing={
        <View className="-mr-2 flex-row items-center">
          <IconButton
            icon={MinusIcon}
            label={`Decrease ${title.toLowerCase()}`}
            isRepeatable
            isDisabled={step === 1}
            onPress={() => previewSettingsStore.setState({ [setting]: step - 1 })}
          />
          <Text
            aria-live="polite"
            variant="caption"
            tone="secondary"
            className="min-w-11 text-center"
          >
            {`${step} of ${stepCount}`}
          </Text>
          <IconButton
            icon={PlusIcon}
            label={`Increase ${title.toLowerCase()}`}
            isRepeatable
            isDisabled={step === stepCount}
            onPress={() => previewSettingsStore.setState({ [setting]: step + 1 })}
          />
        </View>
      }
    />
  );
}

export function AppearanceSheet(): ReactNode {
  return (
    <Sheet title="Appearance">
      <CardSection footer="You can also pinch the text to change its size.">
        <StepperRow title="Text size" setting="fontStep" stepCount={FONT_SIZES.length} />
        <StepperRow title="Line spacing" setting="spacingStep" stepCount={LINE_SPACINGS.length} />
      </CardSection>
      <Text role="heading" variant="captionMedium" tone="secondary" className="px-0.5 uppercase">
        Markdown theme
      </Text>
      <MarkdownFontGate>
        <ThemePicker />
      </MarkdownFontGate>
    </Sheet>
  );
}
