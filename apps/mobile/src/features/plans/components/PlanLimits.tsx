import { formatCount } from "@joinery/core/common/formatCount";
import { PAYWALL_MESSAGES } from "@joinery/core/plans/PaywallError";
import { router } from "expo-router";
import { CrownIcon } from "phosphor-react-native/src/icons/Crown";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Text } from "@/components/Text";
import type { ProjectProps } from "@/hooks/useProjects";
import { openFromList } from "@/lib/navigation";
import { useServices } from "@/lib/services";
import { useIsPremium, useRemainingCopyCount } from "../hooks/usePlan";

export function GetPremiumButton(): ReactNode {
  if (useIsPremium()) return null;
  return (
    <Button
      variant="text"
      isSmall
      icon={CrownIcon}
      label="Get Premium"
      onPress={() => openFromList("/paywall")}
    />
  );
}

export function ReadOnlyNotice({ project }: ProjectProps): ReactNode {
  const isReadOnly = useStore(
    useServices().projectCatalog.store,
    (state) => state.entriesById.get(project.id)?.isReadOnly,
  );
  if (!isReadOnly) return null;
  return (
    <Notice
      message={`This project is read-only. ${PAYWALL_MESSAGES.readOnlyProject}`}
      action={{
        label: "Upgrade",
        onPress: () => router.navigate("/paywall?reason=readOnlyProject"),
      }}
    />
  );
}

const MAX_DISPLAYED_COUNT = 3;

/** Renders nothing until a free user is close to the daily limit. */
export function RemainingCopiesLabel({ className }: { className?: string }): ReactNode {
  const remainingCount = useRemainingCopyCount();
  if (remainingCount > MAX_DISPLAYED_COUNT) return null;
  return (
    <Text
      aria-live="polite"
      variant="captionMedium"
      tone={remainingCount === 0 ? "danger" : "secondary"}
      className={className}
    >
      {remainingCount === 0
        ? "No free copies left until midnight"
        : `${formatCount(remainingCount, "free copy", "free copies")} left today`}
    </Text>
  );
}
