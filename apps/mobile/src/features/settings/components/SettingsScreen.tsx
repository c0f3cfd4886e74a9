import { router } from "expo-router";
import { ListBulletsIcon } from "phosphor-react-native/src/icons/ListBullets";
import { ShieldCheckIcon } from "phosphor-react-native/src/icons/ShieldCheck";
import { TrashIcon } from "phosphor-react-native/src/icons/Trash";
import type { ReactNode } from "react";
import { CardSection } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { ScrollScreen } from "@/components/Screen";
import { AiSettingsRows } from "@/features/ai/components/AiSettingsRows";
import { LockSettingsRow } from "@/features/lock/components/LockControls";
import { PlanSettingsRows } from "@/features/plans/components/PlanSettingsRows";
import { SpeechSettingsRows } from "@/features/speech/components/SpeechSettingsRows";
import { SyncSettingsSection } from "@/features/sync/components/SyncSettingsSection";
import { ThemeRow } from "./ThemeRow";

export function SettingsScreen(): ReactNode {
  return (
    <ScrollScreen title="Settings">
      <SyncSettingsSection />
      <CardSection title="AI, translation and voice">
        <AiSettingsRows />
        <SpeechSettingsRows />
      </CardSection>
      <CardSection title="App">
        <CardRow
          icon={TrashIcon}
          title="Recently deleted"
          onPress={() => router.navigate("/settings/deleted")}
        />
        <LockSettingsRow />
        <CardRow
          icon={ListBulletsIcon}
          title="Item menu"
          onPress={() => router.navigate("/settings/item-menu")}
        />
        <ThemeRow />
        <PlanSettingsRows />
        <CardRow
          icon={ShieldCheckIcon}
          title="Privacy"
          onPress={() => router.navigate("/settings/privacy")}
        />
      </CardSection>
    </ScrollScreen>
  );
}
