import { formatCount } from "@joinery/core/common/formatCount";
import { splitByLines } from "@joinery/core/items/splitText";
import { useMutation } from "@tanstack/react-query";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactNode } from "react";
import { Button } from "@/components/Button";
import { TextField, VERBATIM_INPUT_PROPS } from "@/components/TextField";
import { reportActionError } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { showAddedItems } from "../aiNavigation";

interface ComposeResultProps {
  projectId: string;
  result: string;
}

export function ComposeResult({ projectId, result }: ComposeResultProps): ReactNode {
  const { compose, composeDrafts } = useServices();
  const insertion = useMutation({
    mutationFn: async () => showAddedItems(projectId, await compose.insertResult(projectId)),
    onError: reportActionError,
  });
  const lineCount = splitByLines(result).length;
  return (
    <>
      <TextField
        {...VERBATIM_INPUT_PROPS}
        label="Result"
        hint="Edit it as you like. Each line becomes an item."
        multiline
        style={{ height: 200 }}
        value={result}
        onChangeText={(text) => composeDrafts.updateDraft(projectId, { result: text })}
      />
      <Button
        icon={PlusIcon}
        label={`Insert ${formatCount(lineCount, "item")}`}
        isDisabled={lineCount === 0}
        isBusy={insertion.isPending}
        onPress={insertion.mutate}
      />
    </>
  );
}
