import type { PreviewDocument } from "@joinery/core/preview/previewDocument";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { CardSection } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { Pill } from "@/components/Pill";
import { Sheet } from "@/components/sheet/Sheet";
import { openSheet } from "@/components/sheet/sheetStore";
import { DictionaryRow } from "@/features/dictionary/components/DictionaryRow";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { AiVoiceOptions } from "./AiVoiceOptions";
import { ExportSheet } from "./ExportSheet";
import { AUTOMATIC_VOICE_LABEL, SystemVoiceSheet } from "./SystemVoiceSheet";

export function useVoiceName(): string {
  return useStore(useServices().voiceSettingsStore, ({ voiceKind, systemVoice, aiVoices }) =>
    voiceKind === "ai" ? aiVoices.S1 : (systemVoice?.name ?? "System"),
  );
}

const VOICE_KIND_LABELS = { system: "System voice", ai: "AI voice" };

/** The player passes `previewDocument`, which adds the dictionary and export rows. */
export function VoiceSheet({ previewDocument }: { previewDocument?: PreviewDocument }): ReactNode {
  const { voiceSettingsStore, planPolicy } = useServices();
  const settings = useStore(voiceSettingsStore);
  const reopenSheet = (): void => openSheet(<VoiceSheet previewDocument={previewDocument} />);
  return (
    <Sheet title="Voice">
      <View role="radiogroup" aria-label="Kind of voice" className="-my-1 flex-row gap-2">
        {(["system", "ai"] as const).map((voiceKind) => (
          <Pill
            key={voiceKind}
            role="radio"
            label={VOICE_KIND_LABELS[voiceKind]}
            isActive={voiceKind === settings.voiceKind}
            onPress={() => voiceSettingsStore.setState({ voiceKind })}
          />
        ))}
      </View>
      {settings.voiceKind === "ai" ? (
        <AiVoiceOptions onVoiceSelected={reopenSheet} />
      ) : (
        <CardSection footer="System voices come with your device and need no key.">
          <CardRow
            title="Voice"
            value={settings.systemVoice?.name ?? AUTOMATIC_VOICE_LABEL}
            onPress={() => openSheet(<SystemVoiceSheet onVoiceSelected={reopenSheet} />)}
          />
        </CardSection>
      )}
      {previewDocument && (
        <CardSection>
          <DictionaryRow />
          <CardRow
            icon={ExportIcon}
            title="Export audio"
            onPress={() =>
              runAction(() => {
                planPolicy.assertPremium("readAloud");
                openSheet(<ExportSheet previewDocument={previewDocument} />);
              })
            }
          />
        </CardSection>
      )}
    </Sheet>
  );
}
