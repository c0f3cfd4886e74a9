import type { Speaker } from "@joinery/platform/voiceSynth";
import { MAX_SPEECH_STYLE_LENGTH } from "@joinery/shared/providers/limits";
import { AI_VOICE_DESCRIPTIONS, AI_VOICE_IDS } from "@joinery/shared/providers/voices";
import { type ReactNode, useEffect, useEffectEvent, useState } from "react";
import { useStore } from "zustand";
import { CardSection } from "@/components/Card";
import { CardRow } from "@/components/CardRow";
import { MenuSheet } from "@/components/sheet/MenuSheet";
import { openSheet } from "@/components/sheet/sheetStore";
import { TextField } from "@/components/TextField";
import { useServices } from "@/lib/services";

const SPEAKER_TITLES = { S1: "Speaker 1", S2: "Speaker 2" };

export function AiVoiceOptions({ onVoiceSelected }: { onVoiceSelected(): void }): ReactNode {
  const { voiceSettingsStore } = useServices();
  const { aiVoices, aiStyle } = useStore(voiceSettingsStore);
  // Every saved style costs a request during playback, so it is saved when editing ends.
  const [draftStyle, setDraftStyle] = useState(aiStyle);
  const saveStyle = (): void => voiceSettingsStore.setState({ aiStyle: draftStyle });
  const saveStyleOnUnmount = useEffectEvent(saveStyle);
  useEffect(() => () => saveStyleOnUnmount(), []);

  function openVoicePicker(speaker: Speaker): void {
    const options = AI_VOICE_IDS.map((voice) => ({
      label: voice,
      detail: AI_VOICE_DESCRIPTIONS[voice],
      isSelected: voice === aiVoices[speaker],
      onSelect: () => {
        voiceSettingsStore.setState({ aiVoices: { ...aiVoices, [speaker]: voice } });
        onVoiceSelected();
      },
    }));
    openSheet(<MenuSheet title={SPEAKER_TITLES[speaker]} options={options} />);
  }

  return (
    <>
      <CardSection footer="Start lines with S1: and S2: for a dialogue. The text is sent to Gemini with your key.">
        {(["S1", "S2"] as const).map((speaker) => (
          <CardRow
            key={speaker}
            title={SPEAKER_TITLES[speaker]}
            value={aiVoices[speaker]}
            onPress={() => openVoicePicker(speaker)}
          />
        ))}
      </CardSection>
      <TextField
        label="Style instruction"
        placeholder="For example: calm and slow"
        maxLength={MAX_SPEECH_STYLE_LENGTH}
        returnKeyType="done"
        value={draftStyle}
        onChangeText={setDraftStyle}
        onBlur={saveStyle}
      />
    </>
  );
}
