import { formatCount } from "@joinery/core/common/formatCount";
import { CloudIcon } from "phosphor-react-native/src/icons/Cloud";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Icon } from "@/components/Icon";
import { Pressable } from "@/components/Pressable";
import { Text } from "@/components/Text";
import { openFromList } from "@/lib/navigation";
import { useServices } from "@/lib/services";
import { useSyncStatus, useUnviewedConflictCount } from "../hooks/useSyncStatus";

const SIGNED_OUT_STATUS = { icon: CloudIcon, summary: "Sign in to sync", isWarning: false };

/** The project list's one-line status. It opens the details in Settings, or the sign-in screen. */
export function SyncStatusLine(): ReactNode {
  const isSignedIn = useStore(useServices().account.store, (state) => state.email !== null);
  const status = useSyncStatus();
  const { icon, summary, isWarning } = isSignedIn ? status : SIGNED_OUT_STATUS;
  const conflictCount = useUnviewedConflictCount();
  const hasConflicts = isSignedIn && conflictCount > 0;
  const detailsHref = hasConflicts && !isWarning ? "/settings/replaced" : "/settings";
  return (
    <Pressable
      role="button"
      onPress={() => openFromList(isSignedIn ? detailsHref : "/sign-in")}
      className="min-h-11 max-w-full flex-row items-center justify-center gap-1.5 self-center px-2 active:opacity-60"
    >
      <Icon icon={icon} size={16} tone={isWarning ? "danger" : "secondary"} />
      <Text variant="caption" tone="secondary" className="shrink">
        {hasConflicts ? `${summary} · ${formatCount(conflictCount, "edit")} replaced` : summary}
      </Text>
    </Pressable>
  );
}
