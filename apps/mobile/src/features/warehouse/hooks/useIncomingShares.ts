import type { ShareEvent } from "@joinery/core/warehouse/IncomingShareService";
import { router } from "expo-router";
import { useEffect } from "react";
import { closeSheet } from "@/components/sheet/sheetStore";
import { useServices } from "@/lib/services";
import { showToast } from "@/lib/toastStore";

function showShareEvent(event: ShareEvent): void {
  if (event.type === "repeated") {
    const action = { label: "Save again", onPress: event.storeAgain };
    showToast({ message: "Your last share was already received.", action });
    return;
  }
  closeSheet();
  router.navigate("/warehouse");
  if (event.refusal) showToast({ message: event.refusal, isError: true });
}

/** Receives shares from other apps, and opens the warehouse above the current screen. */
export function useIncomingShares(): void {
  const { incomingShares } = useServices();
  useEffect(() => incomingShares.startReceiving(showShareEvent), [incomingShares]);
}
