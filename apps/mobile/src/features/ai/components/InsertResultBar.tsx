import { formatCount } from "@joinery/core/common/formatCount";
import { splitByLines } from "@joinery/core/items/splitText";
import { useMutation } from "@tanstack/react-query";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactNode } from "react";
import { BottomBar } from "@/components/BottomBar";
import { Button } from "@/components/Button";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { showAddedItems } from "../aiNavigation";

interface InsertResultBarProps {
  projectId: string;
  result: string;
}

export function InsertResultBar({ projectId, result }: InsertResultBarProps): ReactNode {
  const { compose } = useServices();
  const insertion = useMutation({
    mutationFn: async () => showAddedItems(projectId, await compose.insertResult(projectId)),
  });
  const lineCount = splitByLines(result).length;
  return (
    <BottomBar label="Insert the result">
      <Button
        icon={PlusIcon}
        label={`Insert ${formatCount(lineCount, "item")}`}
        isDisabled={lineCount === 0}
        isBusy={insertion.isPending}
        onPress={() => runAction(insertion.mutateAsync)}
      />
    </BottomBar>
  );
}
