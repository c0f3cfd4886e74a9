import { type ReactNode, useEffect, useState } from "react";
import { Text } from "@/components/Text";
import { reportActionError } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { useIsAutoCopyActive } from "../hooks/usePlan";

const HIGHLIGHT_DURATION_MS = 1_500;

interface AutoCopyLabelProps {
  projectId: string;
  className?: string;
}

/** Says that auto-copy is on, confirms each copy and reports a failed one. */
export function AutoCopyLabel({ projectId, className }: AutoCopyLabelProps): ReactNode {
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
  const isCopied = recentCopyCount > 0;
  return (
    <Text variant="captionMedium" tone={isCopied ? "primary" : "secondary"} className={className}>
      {isCopied ? "Copied automatically" : "Auto-copy is on"}
    </Text>
  );
}
