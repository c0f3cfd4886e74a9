import { LockIcon } from "phosphor-react-native/src/icons/Lock";
import { type ReactNode, useSyncExternalStore } from "react";
import { View } from "react-native";
import { Icon } from "@/components/Icon";
import { useIsUnlocked } from "@/hooks/useProjects";
import { useServices } from "@/lib/services";

/** Covers an unlocked app in the background, so that no frame shows hidden text before it locks on return. */
export function PrivacyOverlay(): ReactNode {
  const { appLifecycle } = useServices();
  const isForeground = useSyncExternalStore(appLifecycle.subscribe, appLifecycle.isForeground);
  const isUnlocked = useIsUnlocked();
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
