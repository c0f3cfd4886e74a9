import { router } from "expo-router";
import { LockIcon } from "phosphor-react-native/src/icons/Lock";
import type { ReactNode } from "react";
import { CardRow } from "@/components/CardRow";
import { usePasscodeStatus } from "../hooks/usePasscodeStatus";

export function LockSettingsRow(): ReactNode {
  const { hasPasscode } = usePasscodeStatus();
  const statusLabel = hasPasscode ? "On" : "Off";
  return (
    <CardRow
      icon={LockIcon}
      title="Passcode and biometrics"
      value={hasPasscode === undefined ? undefined : statusLabel}
      onPress={() => router.navigate("/settings/passcode")}
    />
  );
}
