import { DEFAULT_PROJECT_TITLE } from "@joinery/core/projects/ProjectService";
import { MAX_TITLE_LENGTH } from "@joinery/shared/limits";
import { ClipboardTextIcon } from "phosphor-react-native/src/icons/ClipboardText";
import { DownloadSimpleIcon } from "phosphor-react-native/src/icons/DownloadSimple";
import { GearSixIcon } from "phosphor-react-native/src/icons/GearSix";
import { MagnifyingGlassIcon } from "phosphor-react-native/src/icons/MagnifyingGlass";
import { PlusIcon } from "phosphor-react-native/src/icons/Plus";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Button } from "@/components/Button";
import { Icon } from "@/components/Icon";
import { IconButton } from "@/components/IconButton";
import { Pressable } from "@/components/Pressable";
import { Screen } from "@/components/Screen";
import { NameSheet } from "@/components/sheet/NameSheet";
import { openSheet } from "@/components/sheet/sheetStore";
import { Text } from "@/components/Text";
import { UnsavedDraftsNotice } from "@/features/drafts/components/UnsavedDraftsNotice";
import { HiddenProjectsButton } from "@/features/lock/components/LockControls";
import { openFromList } from "@/lib/navigation";
import { runAction } from "@/lib/runAction";
import { useServices } from "@/lib/services";
import { ProjectList } from "./ProjectList";

export function ProjectListScreen({ isVisible = true }: { isVisible?: boolean }): ReactNode {
  const { projects, projectCatalog } = useServices();
  const insets = useSafeAreaInsets();

  function startNewProject(): void {
    projectCatalog.assertCanCreateProject();
    openSheet(
      <NameSheet
        title="New project"
        label="Title"
        placeholder={DEFAULT_PROJECT_TITLE}
        maxLength={MAX_TITLE_LENGTH}
        submitLabel="Create project"
        onSubmit={async (title) => openFromList(`/projects/${await projects.createProject(title)}`)}
      />,
    );
  }

  return (
    <Screen
      title="Projects"
      hasLargeTitle
      hasBackButton={false}
      actions={
        <>
          <IconButton
            icon={ClipboardTextIcon}
            label="Clipboard warehouse"
            onPress={() => openFromList("/warehouse")}
          />
          <IconButton
            icon={DownloadSimpleIcon}
            label="Import a file"
            onPress={() => openFromList("/import")}
          />
          <IconButton
            icon={GearSixIcon}
            label="Settings"
            onPress={() => openFromList("/settings")}
          />
        </>
      }
    >
      <Pressable
        role="button"
        onPress={() => openFromList("/search")}
        className="mx-4 mb-3 min-h-11 flex-row items-center gap-2.5 rounded-card border border-border bg-card px-3.5 active:bg-gray-4"
      >
        <Icon icon={MagnifyingGlassIcon} size={18} tone="secondary" />
        <Text tone="secondary" className="shrink">
          Search all projects
        </Text>
      </Pressable>
      <UnsavedDraftsNotice className="mx-4 mb-3" />
      <HiddenProjectsButton />
      <ProjectList isVisible={isVisible} />
      <View
        className="absolute right-4 rounded-full"
        style={{ bottom: Math.max(insets.bottom, 16), boxShadow: "0 4px 12px rgba(0, 0, 0, 0.2)" }}
      >
        <Button icon={PlusIcon} label="New project" onPress={() => runAction(startNewProject)} />
      </View>
    </Screen>
  );
}
