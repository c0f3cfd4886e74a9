import type { ReactNode } from "react";
import { useStore } from "zustand";
import { CardSection } from "@/components/Card";
import { CardRow, SwitchRow } from "@/components/CardRow";
import { speechControls } from "./fakeSpeechEngine";

export function SpeechControls(): ReactNode {
  const { isFakeForced, spokenTexts } = useStore(speechControls);
  return (
    <CardSection title="Speech" footer="A browser without voices always uses the silent voice.">
      <SwitchRow
        title="Silent system voice"
        isOn={isFakeForced}
        onChange={(isOn) => speechControls.setState({ isFakeForced: isOn })}
      />
      <CardRow title="Last silent utterance" description={spokenTexts.at(-1) ?? "None yet"} />
    </CardSection>
  );
}
