import type { ReactNode } from "react";
import { Platform } from "react-native";
import { useStore } from "zustand";
import { CardSection } from "@/components/Card";
import { ChoiceRow } from "../panel/ChoiceRow";
import { type AuthenticationBehavior, authenticationControls } from "./browserDeviceAuthentication";

const BEHAVIOR_LABELS: Record<AuthenticationBehavior, string> = {
  prompt: "Asks",
  approve: "Approves",
  deny: "Denies",
  unavailable: "Not set up",
};

export function LockControls(): ReactNode {
  const controls = useStore(authenticationControls);
  if (Platform.OS !== "web") return null;
  return (
    <CardSection title="Lock">
      <ChoiceRow
        title="Biometric or screen lock prompt"
        labels={BEHAVIOR_LABELS}
        selectedValue={controls.behavior}
        onSelect={(behavior) => authenticationControls.setState({ behavior })}
      />
    </CardSection>
  );
}
