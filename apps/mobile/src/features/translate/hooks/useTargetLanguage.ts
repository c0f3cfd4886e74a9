import type { LanguageCode } from "@joinery/shared/providers/languages";
import { useStore } from "zustand";
import { useServices } from "@/lib/services";

export function useTargetLanguage(): LanguageCode {
  const { translateSettings } = useServices();
  return useStore(translateSettings.store, () => translateSettings.getTargetLanguage());
}
