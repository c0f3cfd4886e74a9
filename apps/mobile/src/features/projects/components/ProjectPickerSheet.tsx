import { containsSearchTerms, parseSearchTerms } from "@joinery/core/common/searchTerms";
import type { Project } from "@joinery/shared/records";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { StackIcon } from "phosphor-react-native/src/icons/Stack";
import { type ReactNode, useState } from "react";
import { useStore } from "zustand";
import { type MenuOption, MenuSheet } from "@/components/sheet/MenuSheet";
import { Text } from "@/components/Text";
import { TextField } from "@/components/TextField";
import { useServices } from "@/lib/services";

const MAX_LISTED_PROJECT_COUNT = 20;

interface ProjectPickerSheetProps {
  title?: string;
  excludedProjectId?: string;
  /** Listed above the projects. */
  leadingOptions?: readonly MenuOption[];
  onSelect(project: Project): unknown;
}

/** Lists the most recent editable projects, with a filter when there are more. */
export function ProjectPickerSheet({
  title = "Move to project",
  excludedProjectId,
  leadingOptions = [],
  onSelect,
}: ProjectPickerSheetProps): ReactNode {
  const entries = useStore(useServices().projectCatalog.store, (state) => state.entries);
  const [query, setQuery] = useState("");
  const terms = parseSearchTerms(query);
  const candidates = entries.filter(
    ({ project, isReadOnly }) => !isReadOnly && project.id !== excludedProjectId,
  );
  const projectOptions = candidates
    .filter(({ project }) => containsSearchTerms(project.title, terms))
    .slice(0, MAX_LISTED_PROJECT_COUNT)
    .map(({ project }) => ({
      id: project.id,
      label: project.title,
      icon: StackIcon,
      onSelect: () => onSelect(project),
    }));
  const options = [...leadingOptions, ...projectOptions];
  return (
    <MenuSheet title={title} options={options}>
      {candidates.length > MAX_LISTED_PROJECT_COUNT && (
        <TextField
          label="Find a project"
          isLabelHidden
          placeholder="Find a project"
          icon={MagnifyingGlassIcon}
          value={query}
          onChangeText={setQuery}
        />
      )}
      {(query ? projectOptions : options).length === 0 && (
        <Text tone="secondary">
          {query ? "No project has that title." : "There is no other project. Create one first."}
        </Text>
      )}
    </MenuSheet>
  );
}
