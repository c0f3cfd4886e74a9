import type { DictionaryEntry } from "@joinery/core/dictionary/dictionaryEntry";
import { SpeakerHighIcon } from "phosphor-react-native/src/icons/SpeakerHigh";
import type { ReactNode } from "react";
import { View } from "react-native";
import { IconButton } from "@/components/IconButton";
import { Pressable } from "@/components/Pressable";
import { openSheet } from "@/components/sheet/sheetStore";
import { Text } from "@/components/Text";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { EntrySheet } from "./EntrySheet";

export function EntryRow({ entry }: { entry: DictionaryEntry }): ReactNode {
  const { playback } = useServices();
  return (
    <View className="flex-row items-center pr-1">
      <Pressable
        role="button"
        accessibilityHint="Edits this term"
        onPress={() => openSheet(<EntrySheet entry={entry} />)}
        className="flex-1 flex-row items-center gap-2 py-2.5 pr-1 pl-3.5 active:opacity-60"
      >
        <View className="flex-1">
          <Text variant="bodyMedium" numberOfLines={2} className="text-left">
            {entry.term}
          </Text>
          <Text variant="caption" tone="secondary" numberOfLines={2} className="text-left">
            {entry.reading}
          </Text>
        </View>
        {entry.caseSensitive && (
          <Text variant="caption" tone="secondary">
            Match case
          </Text>
        )}
      </Pressable>
      <IconButton
        icon={SpeakerHighIcon}
        label={`Hear ${entry.term}`}
        tone="primary"
        onPress={() => runAction(() => playback.speakSample(entry.reading))}
      />
    </View>
  );
}
