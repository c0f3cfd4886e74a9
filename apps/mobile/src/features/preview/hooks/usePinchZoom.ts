import { getPinchedFontStep } from "@joinery/core/preview/previewSettings";
import { selectionAsync } from "expo-haptics";
import { useMemo, useRef } from "react";
import { Gesture, type PinchGesture } from "react-native-gesture-handler";
import { useServices } from "@/lib/services";

/** Returns a gesture that moves through the font sizes as the fingers spread or close. */
export function usePinchZoom(): PinchGesture {
  const { previewSettingsStore } = useServices();
  const initialStepRef = useRef(1);
  return useMemo(
    () =>
      Gesture.Pinch()
        .runOnJS(true)
        .onStart(() => {
          initialStepRef.current = previewSettingsStore.getState().fontStep;
        })
        .onUpdate(({ scale }) => {
          const fontStep = getPinchedFontStep(initialStepRef.current, scale);
          if (fontStep === previewSettingsStore.getState().fontStep) return;
          previewSettingsStore.setState({ fontStep });
          void selectionAsync();
        }),
    [previewSettingsStore],
  );
}
