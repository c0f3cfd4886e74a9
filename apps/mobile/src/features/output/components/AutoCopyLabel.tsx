import { type ReactNode, useEffect, useState } from "react";
import { Text } from "@/components/Text";
import { useIsAutoCopyActive } from "@/features/plans/hooks/usePlan";
import { reportActionError } from "@/lib/runAction";
import { useServices } from "@/lib/services";

const HIGHLIGHT_DURATION_MS = 1_500;

interface AutoCopyLabelProps {
  projectId: string;
  /** From `useLiveOutput`. */
  hasInputs: boolean;
  className?: string;
}

/** Says that auto-copy is on or paused, confirms each copy and reports a failed one. */
export function AutoCopyLabel({ projectId, hasInputs, className }: AutoCopyLabelProps): ReactNode {
  const { autoCopy } = useServices();
  const isActive = useIsAutoCopyActive();
  const [recentCopyCount, setRecentCopyCount] = useState(0);

  useEffect(
    () =>
      autoCopy.results.subscribe((result) => {
        if (result.projectId !== projectId) return;
        if (result.error) reportActionError(result.error);
        else setRecentCopyCount((count) => count + 1);
      }),
    [autoCopy, projectId],
  );
  useEffect(() => {
    if (recentCopyCount === 0) return;
    const timer = setTimeout(() => setRecentCopyCount(0), HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timer);
  }, [recentCopyCount]);

  if (!isActive) return null;
  const isCopied = recentCopyCount > 0 && !hasInputs;
  const statusLabel = hasInputs ? "Auto-copy is paused. Tap Copy to fill in." : "Auto-copy is on";
  return (
    <Text variant="captionMedium" tone={isCopied ? "primary" : "secondary"} className={className}>
      {isCopied ? "Copied automatically" : statusLabel}
    </Text>
  );
}
