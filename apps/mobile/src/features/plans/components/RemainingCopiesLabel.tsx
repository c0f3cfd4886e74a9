import { formatCount } from "@joinery/core/common/formatCount";
import type { ReactNode } from "react";
import { Text } from "@/components/Text";
import { useRemainingCopyCount } from "../hooks/usePlan";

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
