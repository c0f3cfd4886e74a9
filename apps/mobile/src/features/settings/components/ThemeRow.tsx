import { CircleHalfIcon } from "phosphor-react-native/src/icons/CircleHalf";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { CardRow } from "@/components/CardRow";
import { MenuSheet } from "@/components/sheet/MenuSheet";
import { openSheet } from "@/components/sheet/sheetStore";
import { useServices } from "@/lib/services";

const SCHEME_LABELS = { system: "System", light: "Light", dark: "Dark" };

export function ThemeRow(): ReactNode {
  const { settingsStore } = useServices();
  const currentScheme = useStore(settingsStore, (settings) => settings.colorScheme);
  const options = (["system", "light", "dark"] as const).map((colorScheme) => ({
    label: SCHEME_LABELS[colorScheme],
    isSelected: colorScheme === currentScheme,
    onSelect: () => settingsStore.setState({ colorScheme }),
  }));
  return (
    <CardRow
      icon={CircleHalfIcon}
      title="Theme"
      value={SCHEME_LABELS[currentScheme]}
      onPress={() => openSheet(<MenuSheet title="Theme" options={options} />)}
    />
  );
}
