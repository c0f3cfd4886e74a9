import { LANGUAGE_CODES, LANGUAGE_NAMES } from "@joinery/shared/providers/languages";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Pill } from "@/components/Pill";
import { MenuSheet } from "@/components/sheet/MenuSheet";
import { openSheet } from "@/components/sheet/sheetStore";
import { useServices } from "@/lib/services";
import { useTargetLanguage } from "../hooks/useTranslationCards";

export function LanguagePill(): ReactNode {
  const { translateSettings } = useServices();
  const targetLanguage = useTargetLanguage();
  const options = LANGUAGE_CODES.map((language) => ({
    label: LANGUAGE_NAMES[language],
    isSelected: language === targetLanguage,
    onSelect: () => translateSettings.setTargetLanguage(language),
  }));
  return (
    <View className="max-w-[60%] pr-2.5">
      <Pill
        hasMenu
        label={LANGUAGE_NAMES[targetLanguage]}
        accessibleName={`Language: ${LANGUAGE_NAMES[targetLanguage]}`}
        onPress={() => openSheet(<MenuSheet title="Translate into" options={options} />)}
      />
    </View>
  );
}
