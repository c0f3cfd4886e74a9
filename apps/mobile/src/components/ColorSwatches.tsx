import { COLOR_NAMES } from "@joinery/core/items/projectItem";
import { CheckIcon } from "phosphor-react-native/src/icons/Check";
import { ProhibitIcon } from "phosphor-react-native/src/icons/Prohibit";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ColorDot } from "./ColorDot";
import { Icon } from "./Icon";
import { Pressable } from "./Pressable";

interface ColorSwatchesProps {
  selectedColors: readonly number[];
  isMultiple?: boolean;
  onPress(color: number): void;
}

export function ColorSwatches({
  selectedColors,
  isMultiple,
  onPress,
}: ColorSwatchesProps): ReactNode {
  return (
    <View className="-mx-1.5 max-w-[420px] flex-row">
      {COLOR_NAMES.map((name, color) => (
        <Pressable
          key={name}
          role={isMultiple ? "checkbox" : "radio"}
          aria-label={name || "No color"}
          aria-checked={selectedColors.includes(color)}
          onPress={() => onPress(color)}
          className="h-11 flex-1 items-center justify-center active:opacity-60"
        >
          <ColorDot color={color} size={32}>
            {selectedColors.includes(color) ? (
              <View className="rounded-full bg-card p-[3px]">
                <Icon icon={CheckIcon} size={13} weight="bold" />
              </View>
            ) : (
              color === 0 && <Icon icon={ProhibitIcon} size={18} tone="secondary" />
            )}
          </ColorDot>
        </Pressable>
      ))}
    </View>
  );
}
