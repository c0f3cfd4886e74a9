import { formatCount } from "@joinery/core/common/formatCount";
import { containsSearchTerms, parseSearchTerms } from "@joinery/core/common/searchTerms";
import { listVoiceOptions } from "@joinery/core/speech/system/listVoiceOptions";
import type { VoiceSettings } from "@joinery/core/speech/voiceSettings";
import { useQuery } from "@tanstack/react-query";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { type ReactNode, useState } from "react";
import { useStore } from "zustand";
import { Notice } from "@/components/Notice";
import { Spinner } from "@/components/Spinner";
import { type MenuOption, MenuSheet } from "@/components/sheet/MenuSheet";
import { TextField } from "@/components/TextField";
import { useServices } from "@/lib/services";

export const AUTOMATIC_VOICE_LABEL = "Automatic";
/** A device can have hundreds of voices, and a sheet is not virtualized. */
const MAX_LISTED_VOICE_COUNT = 40;

export function SystemVoiceSheet({ onVoiceSelected }: { onVoiceSelected(): void }): ReactNode {
  const { speechEngine, localization, voiceSettingsStore } = useServices();
  const selectedId = useStore(voiceSettingsStore, (settings) => settings.systemVoice?.id);
  const [query, setQuery] = useState("");
  const {
    data: voices = [],
    isPending,
    isError,
    refetch,
  } = useQuery({
    queryKey: ["systemVoices"],
    queryFn: async () =>
      listVoiceOptions(await speechEngine.listVoices(), localization.getLocale()),
  });
  const terms = parseSearchTerms(query);
  const listedVoices = voices
    .filter(({ name, languageName }) => containsSearchTerms(`${name} ${languageName}`, terms))
    .slice(0, MAX_LISTED_VOICE_COUNT);

  const createOption = (systemVoice: VoiceSettings["systemVoice"], detail: string): MenuOption => ({
    id: systemVoice?.id,
    label: systemVoice?.name ?? AUTOMATIC_VOICE_LABEL,
    detail,
    isSelected: systemVoice?.id === selectedId,
    onSelect: () => {
      voiceSettingsStore.setState({ systemVoice });
      onVoiceSelected();
    },
  });
  const options = [
    createOption(null, "Suits the text"),
    ...listedVoices.map(({ languageName, ...voice }) => createOption(voice, languageName)),
  ];

  return (
    <MenuSheet title="System voice" options={options}>
      {isPending && <Spinner />}
      {isError && (
        <Notice
          isError
          message="Couldn't list this device's voices."
          action={{ label: "Retry", onPress: refetch }}
        />
      )}
      {voices.length > MAX_LISTED_VOICE_COUNT && (
        <TextField
          label="Search voices"
          isLabelHidden
          icon={MagnifyingGlassIcon}
          placeholder="Name or language"
          hint={`Showing ${listedVoices.length} of ${formatCount(voices.length, "voice")}`}
          value={query}
          onChangeText={setQuery}
        />
      )}
    </MenuSheet>
  );
}
