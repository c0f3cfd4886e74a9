import { FileAudioIcon } from "phosphor-react-native/src/icons/FileAudio";
import { WaveformIcon } from "phosphor-react-native/src/icons/Waveform";
import type { ReactNode } from "react";
import { CardRow } from "@/components/CardRow";
import { ConfirmSheet } from "@/components/sheet/ConfirmSheet";
import { openSheet } from "@/components/sheet/sheetStore";
import { DictionaryRow } from "@/features/dictionary/components/DictionaryRow";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useServices } from "@/lib/services";
import { useVoiceName, VoiceSheet } from "./VoiceSheet";

function formatCacheSize(sizeBytes: number): string {
  return sizeBytes === 0 ? "None" : `${Math.max(sizeBytes / 1e6, 0.1).toFixed(1)} MB`;
}

function AudioCacheRow(): ReactNode {
  const { audioCache } = useServices();
  const { data: sizeBytes } = useLiveQuery({
    queryKey: ["audioCacheSize"],
    queryFn: () => audioCache.readSizeBytes(),
    tableNames: ["audio_cache"],
  });

  const confirmClear = (): void =>
    openSheet(
      <ConfirmSheet
        title="Clear saved audio?"
        message="Saved audio lets AI voices replay a text offline and at no cost. Clearing it frees the space on all your synced devices. Your text stays."
        confirmLabel="Clear saved audio"
        onConfirm={() => audioCache.deleteAllClips()}
      />,
    );
  return (
    <CardRow
      icon={FileAudioIcon}
      title="Saved audio"
      value={sizeBytes === undefined ? undefined : formatCacheSize(sizeBytes)}
      onPress={sizeBytes ? confirmClear : undefined}
    />
  );
}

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
