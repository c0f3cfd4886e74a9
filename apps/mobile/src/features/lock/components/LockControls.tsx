import { router, useGlobalSearchParams } from "expo-router";
import { LockIcon } from "phosphor-react-native/src/icons/Lock";
import { LockOpenIcon } from "phosphor-react-native/src/icons/LockOpen";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Button } from "@/components/Button";
import { CardRow } from "@/components/CardRow";
import { Icon } from "@/components/Icon";
import { Text } from "@/components/Text";
import { useHasHiddenProjects, useIsUnlocked } from "@/hooks/useProjects";
import { useServices } from "@/lib/services";
import { usePasscodeStatus } from "../hooks/usePasscode";

export function LockToggleButton({ onLocked }: { onLocked?(): void }): ReactNode {
  const { lock } = useServices();
  const isUnlocked = useIsUnlocked();

  function lockNow(): void {
    lock.lockNow();
    onLocked?.();
  }

  return isUnlocked ? (
    <Button variant="text" isSmall label="Lock now" onPress={lockNow} />
  ) : (
    <Button
      variant="text"
      isSmall
      label="Unlock"
      accessibleName="Unlock hidden projects"
      onPress={() => router.navigate("/lock")}
    />
  );
}

/** The project list's Unlock or Lock now. It renders nothing when no project is hidden. */
export function HiddenProjectsButton(): ReactNode {
  const catalogStore = useServices().projectCatalog.store;
  const hasHiddenProjects = useHasHiddenProjects();
  const isUnlocked = useIsUnlocked();
  const { projectId } = useGlobalSearchParams<{ projectId?: string }>();

  /** On a tablet, the pane beside the list may have shown a hidden project. */
  function closeLockedProject(): void {
    if (projectId && !catalogStore.getState().entriesById.has(projectId)) router.dismissTo("/");
  }

  if (!hasHiddenProjects) return null;
  return (
    <View className="-mt-2 mb-1 flex-row items-center gap-2.5 pr-[22px] pl-[31px]">
      <Icon icon={isUnlocked ? LockOpenIcon : LockIcon} size={18} tone="secondary" />
      <Text variant="caption" tone="secondary" className="flex-1">
        {isUnlocked ? "Showing hidden projects" : "Hidden projects are locked"}
      </Text>
      <LockToggleButton onLocked={closeLockedProject} />
    </View>
  );
}

/** Renders whenever any project is locked, so it reveals nothing about a particular one. */
export function UnlockButton(): ReactNode {
  const hasHiddenProjects = useHasHiddenProjects();
  const isUnlocked = useIsUnlocked();
  if (isUnlocked || !hasHiddenProjects) return null;
  return <Button variant="secondary" label="Unlock" onPress={() => router.navigate("/lock")} />;
}

export function LockSettingsRow(): ReactNode {
  const { hasPasscode } = usePasscodeStatus();
  const statusLabel = hasPasscode ? "On" : "Off";
  return (
    <CardRow
      icon={LockIcon}
      title="Passcode and biometrics"
      value={hasPasscode === undefined ? undefined : statusLabel}
      onPress={() => router.navigate("/settings/passcode")}
    />
  );
}
