import { assembleOutput } from "@joinery/core/output/assembleOutput";
import { EMPTY_SELECTION_MESSAGE } from "@joinery/core/output/OutputService";
import { CopyIcon } from "phosphor-react-native/src/icons/Copy";
import { ListChecksIcon } from "phosphor-react-native/src/icons/ListChecks";
import { type ReactNode, useMemo } from "react";
import { EmptyState } from "@/components/EmptyState";
import { IconButton } from "@/components/IconButton";
import { ScrollScreen } from "@/components/Screen";
import { Text } from "@/components/Text";
import { useProjectItems } from "@/features/items/hooks/useProjectItems";
import { copyText } from "@/features/output/copyText";
import type { ProjectProps } from "@/features/projects/components/createProjectRoute";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";

export function PreviewScreen({ project }: ProjectProps): ReactNode {
  const { output } = useServices();
  const items = useProjectItems(project.id);
  const text = useMemo(
    () =>
      items &&
      assembleOutput(output.createContext(project, items, output.randomValuesStore.getState())),
    [output, project, items],
  );
  return (
    <ScrollScreen
      title="Preview"
      actions={
        text ? (
          <IconButton
            icon={CopyIcon}
            label="Copy"
            onPress={() => runAction(() => copyText(output, text))}
          />
        ) : null
      }
    >
      {text === null ? (
        <EmptyState
          icon={ListChecksIcon}
          title={EMPTY_SELECTION_MESSAGE}
          description="Go back and tick the items that belong in the output."
        />
      ) : (
        <Text variant="mono">{text}</Text>
      )}
    </ScrollScreen>
  );
}
