import type { ProjectItem } from "@joinery/core/items/projectItem";
import { findSourceInputs, type OutputSource } from "@joinery/core/output/outputSource";
import { ClipboardTextIcon } from "phosphor-react-native/src/icons/ClipboardText";
import { TextboxIcon } from "phosphor-react-native/src/icons/Textbox";
import { type ReactNode, useMemo } from "react";
import { View } from "react-native";
import { Pill } from "@/components/Pill";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { fillInSource } from "../outputActions";

interface InputPillsProps {
  source: OutputSource;
  items: readonly ProjectItem[];
  /** Called after the values may have changed. */
  onChange?(): void;
  className?: string;
}

/** Lets a screen that shows `source` obtain its fields and clipboard text, when it has any. */
export function InputPills({
  source,
  items,
  onChange,
  className = "",
}: InputPillsProps): ReactNode {
  const { output } = useServices();
  const { projectId, item } = source;
  const inputs = useMemo(
    () => findSourceInputs(items, { projectId, item }),
    [items, projectId, item],
  );
  if (inputs.isEmpty()) return null;
  return (
    <View className={`flex-row flex-wrap gap-x-2 ${className}`}>
      {inputs.fieldsByKey.size > 0 && (
        <Pill
          isActive
          icon={TextboxIcon}
          label="Fill in"
          onPress={() => runAction(() => fillInSource(output, source).then(onChange))}
        />
      )}
      {inputs.clipboardCount > 0 && (
        <Pill
          isActive
          icon={ClipboardTextIcon}
          label="Paste clipboard"
          onPress={() => runAction(() => output.refreshPreview(source).then(onChange))}
        />
      )}
    </View>
  );
}
