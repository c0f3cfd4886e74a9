import { BackspaceIcon } from "phosphor-react-native/src/icons/Backspace";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { Icon, type IconComponent } from "@/components/Icon";
import { Pressable } from "@/components/Pressable";
import { Text } from "@/components/Text";

const DIGIT_ROWS = ["123", "456", "789"];
const MIN_REGULAR_WINDOW_HEIGHT = 720;

export interface KeyProps {
  label: string;
  /** Shown instead of `label`. */
  icon?: IconComponent;
  isDisabled?: boolean;
  onPress(): void;
}

function Key({ label, icon, isDisabled, onPress }: KeyProps): ReactNode {
  const size = useWindowDimensions().height < MIN_REGULAR_WINDOW_HEIGHT ? 60 : 76;
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      isRepeatable
      onPress={onPress}
      className={`items-center justify-center rounded-full active:bg-gray-6 ${icon ? "" : "border border-border bg-card"} ${isDisabled ? "opacity-40" : ""}`}
      style={{ width: size, height: size }}
    >
      {icon ? (
        <Icon icon={icon} size={28} />
      ) : (
        <Text variant="largeTitle" maxFontSizeMultiplier={1.5} selectable={false}>
          {label}
        </Text>
      )}
    </Pressable>
  );
}

interface KeypadProps {
  isDisabled: boolean;
  /** The key left of the zero. */
  extraKey?: KeyProps;
  onDigit(digit: string): void;
  onDelete(): void;
}

export function Keypad({ isDisabled, extraKey, onDigit, onDelete }: KeypadProps): ReactNode {
  const renderDigit = (digit: string): ReactNode => (
    <Key key={digit} label={digit} isDisabled={isDisabled} onPress={() => onDigit(digit)} />
  );
  return (
    <View className="gap-3">
      {DIGIT_ROWS.map((digits) => (
        <View key={digits} className="flex-row gap-5">
          {[...digits].map(renderDigit)}
        </View>
      ))}
      <View className="flex-row justify-end gap-5">
        {extraKey && <Key {...extraKey} isDisabled={isDisabled} />}
        {renderDigit("0")}
        <Key label="Delete digit" icon={BackspaceIcon} isDisabled={isDisabled} onPress={onDelete} />
      </View>
    </View>
  );
}
