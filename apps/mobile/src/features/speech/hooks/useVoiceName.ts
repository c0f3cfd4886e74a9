import { useStore } from "zustand";
import { useServices } from "@/lib/services";

export function useVoiceName(): string {
  return useStore(useServices().voiceSettingsStore, ({ voiceKind, systemVoice, aiVoices }) =>
    voiceKind === "ai" ? aiVoices.S1 : (systemVoice?.name ?? "System"),
  );
}
