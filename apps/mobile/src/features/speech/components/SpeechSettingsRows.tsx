import { WaveformIcon } from "phosphor-react-native/src/icons/Waveform";
import type { ReactNode } from "react";
import { CardRow } from "@/components/CardRow";
import { openSheet } from "@/components/sheet/sheetStore";
import { DictionaryRow } from "@/features/dictionary/components/DictionaryRow";
import { useVoiceName } from "../hooks/useVoiceName";
import { AudioCacheRow } from "./AudioCacheRow";
import { VoiceSheet } from "./VoiceSheet";

export function SpeechSettingsRows(): ReactNode {
  return (
    <>
      <CardRow
        icon={WaveformIcon}
        title="Read-aloud voice"
        value={useVoiceName()}
        onPress={() => openSheet(<VoiceSheet />)}
      />
      <DictionaryRow />
      <AudioCacheRow />
    </>
  );
}
