import { EMPTY_SELECTION_MESSAGE } from "@joinery/core/output/outputSource";
import { ListChecksIcon } from "phosphor-react-native/src/icons/ListChecks";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { EmptyState } from "@/components/EmptyState";
import { goBack } from "@/lib/navigation";

interface EmptySourceStateProps {
  projectId: string;
  itemId: string | undefined;
}

/** For a screen whose source is a missing item or, without `itemId`, an empty selection. */
export function EmptySourceState({ projectId, itemId }: EmptySourceStateProps): ReactNode {
  return (
    <EmptyState
      icon={ListChecksIcon}
      title={itemId ? "Item not found" : EMPTY_SELECTION_MESSAGE}
      description={
        itemId
          ? "It may have been deleted or moved to another project."
          : "Tick the items that belong in the output."
      }
    >
      <Button label="Show items" onPress={() => goBack(`/projects/${projectId}`)} />
    </EmptyState>
  );
}
