import type { PreviewDocument } from "@joinery/core/preview/previewDocument";
import { SPEECH_RATES } from "@joinery/core/speech/voiceSettings";
import { WaveformIcon } from "phosphor-react-native/src/icons/Waveform";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useStore } from "zustand";
import { IconButton } from "@/components/IconButton";
import { Pill } from "@/components/Pill";
import { MenuSheet } from "@/components/sheet/MenuSheet";
import { openSheet } from "@/components/sheet/sheetStore";
import { useServices } from "@/lib/services";
import { useVoiceName, VoiceSheet } from "./VoiceSheet";

interface PlayerOptionsProps {
  previewDocument: PreviewDocument;
  /** Shows an icon instead of the voice's name. */
  isCompact: boolean;
}

/** The speed and voice controls of the player. */
export function PlayerOptions({ previewDocument, isCompact }: PlayerOptionsProps): ReactNode {
  const { voiceSettingsStore } = useServices();
  const currentRate = useStore(voiceSettingsStore, (settings) => settings.rate);
  const voiceName = useVoiceName();
  const rateOptions = SPEECH_RATES.map((rate) => ({
    label: `${rate}×`,
    isSelected: rate === currentRate,
    onSelect: () => voiceSettingsStore.setState({ rate }),
  }));
  const openVoiceSheet = (): void => openSheet(<VoiceSheet previewDocument={previewDocument} />);
  return (
    <>
      <Pill
        label={`${currentRate}×`}
        accessibleName={`Speed ${currentRate}×`}
        onPress={() => openSheet(<MenuSheet title="Speed" options={rateOptions} />)}
      />
      {isCompact ? (
        <IconButton icon={WaveformIcon} label={`Voice ${voiceName}`} onPress={openVoiceSheet} />
      ) : (
        <View className="ml-2 max-w-[124px]">
          <Pill
            icon={WaveformIcon}
            label={voiceName}
            accessibleName={`Voice ${voiceName}`}
            onPress={openVoiceSheet}
          />
        </View>
      )}
    </>
  );
}
