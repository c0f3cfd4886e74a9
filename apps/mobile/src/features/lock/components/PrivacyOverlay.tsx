import { LockIcon } from "phosphor-react-native/src/icons/Lock";
import { type ReactNode, useSyncExternalStore } from "react";
import { View } from "react-native";
import { Icon } from "@/components/Icon";
import { useServices } from "@/lib/services";
import { useIsUnlocked } from "../hooks/useIsUnlocked";
import { useRemoveSheetOnHide } from "../hooks/useRemoveSheetOnHide";

/** Covers an unlocked app in the background, so that no frame shows hidden text before it locks on return. */
export function PrivacyOverlay(): ReactNode {
  const { appLifecycle } = useServices();
  const isForeground = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.isForeground);
  const isUnlocked = useIsUnlocked();
  useRemoveSheetOnHide();
  if (isForeground || !isUnlocked) return null;
  return (
    <View
      role="img"
      aria-label="Joinery is covered for privacy"
      className="absolute inset-0 items-center justify-center bg-background"
    >
      <Icon icon={LockIcon} size={44} tone="secondary" />
    </View>
  );
}
