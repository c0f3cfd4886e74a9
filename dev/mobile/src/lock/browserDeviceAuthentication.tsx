import type { DeviceAuthentication } from "@joinery/platform/deviceAuthentication";
import { type ReactNode, useEffect } from "react";
import { createStore } from "zustand/vanilla";
import { MenuSheet } from "@/components/sheet/MenuSheet";
import { openSheet } from "@/components/sheet/sheetStore";
import { Text } from "@/components/Text";

export type AuthenticationBehavior = "prompt" | "approve" | "deny" | "unavailable";

export const authenticationControls = createStore<{ behavior: AuthenticationBehavior }>(() => ({
  behavior: "prompt",
}));

interface PromptSheetProps {
  title: string;
  onResult(isApproved: boolean): void;
}

function PromptSheet({ title, onResult }: PromptSheetProps): ReactNode {
  useEffect(() => () => onResult(false), [onResult]);
  const options = [
    { label: "Approve", onSelect: () => onResult(true) },
    { label: "Deny", onSelect: () => onResult(false) },
  ];
  return (
    <MenuSheet title={title} options={options}>
      <Text variant="caption" tone="secondary">
        On a phone or tablet, the system asks for a face, fingerprint or screen lock here.
      </Text>
    </MenuSheet>
  );
}

async function showPrompt(promptMessage: string): Promise<boolean> {
  const { behavior } = authenticationControls.getState();
  if (behavior !== "prompt") return behavior === "approve";
  return new Promise((resolve) =>
    openSheet(<PromptSheet title={promptMessage} onResult={resolve} />),
  );
}

export const browserDeviceAuthentication: DeviceAuthentication = {
  getCapabilities: async () =>
    authenticationControls.getState().behavior === "unavailable"
      ? { hasScreenLock: false, biometricType: null }
      : { hasScreenLock: true, biometricType: "other" },
  authenticateWithBiometrics: showPrompt,
  authenticateWithScreenLock: showPrompt,
};
