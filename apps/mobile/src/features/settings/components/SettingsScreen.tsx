import { router } from "expo-router";
import { CircleHalfIcon } from "phosphor-react-native/src/icons/CircleHalf";
import { ListBulletsIcon } from "phosphor-react-native/src/icons/ListBullets";
import { ShieldCheckIcon } from "phosphor-react-native/src/icons/ShieldCheck";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { CardSection } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { ScrollScreen } from "@/components/Screen";
import { MenuSheet } from "@/components/sheet/MenuSheet";
import { openSheet } from "@/components/sheet/sheetStore";
import { AiSettingsRows } from "@/features/ai/components/AiSettingsRows";
import { BackupRow } from "@/features/backup/BackupRow";
import { LockSettingsRow } from "@/features/lock/components/LockControls";
import { PlanSettingsRows } from "@/features/plans/components/PlanSettingsRows";
import { SpeechSettingsRows } from "@/features/speech/components/SpeechSettingsRows";
import { SyncSettingsSection } from "@/features/sync/components/SyncSettingsSection";
import { useServices } from "@/lib/services";

const SCHEME_LABELS = { system: "System", light: "Light", dark: "Dark" };

function ThemeRow(): ReactNode {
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

export function SettingsScreen(): ReactNode {
  return (
    <ScrollScreen title="Settings">
      <SyncSettingsSection />
      <CardSection title="Your data">
        <BackupRow />
        <CardRow
          icon={TrashIcon}
          title="Recently deleted"
          onPress={() => router.navigate("/settings/deleted")}
        />
        <CardRow
          icon={ShieldCheckIcon}
          title="Privacy"
          onPress={() => router.navigate("/settings/privacy")}
        />
      </CardSection>
      <CardSection title="AI, translation and voice">
        <AiSettingsRows />
        <SpeechSettingsRows />
      </CardSection>
      <CardSection title="App">
        <LockSettingsRow />
        <CardRow
          icon={ListBulletsIcon}
          title="Item menu"
          onPress={() => router.navigate("/settings/item-menu")}
        />
        <ThemeRow />
        <PlanSettingsRows />
      </CardSection>
    </ScrollScreen>
  );
}
