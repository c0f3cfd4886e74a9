import type { RemovalSummary } from "@joinery/core/account/LocalData";
import { formatCount } from "@joinery/core/common/formatCount";
import { truncateText } from "@joinery/core/common/strings";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { useStore } from "zustand";
import { Notice } from "@/components/Notice";
import { openSheet } from "@/components/sheet/sheetStore";
import { Text } from "@/components/Text";
import { BackupSheet } from "@/features/backup/BackupSheet";
import { useIsUnlocked } from "@/hooks/useProjects";
import { useServices } from "@/lib/services";

const MAX_NAMED_PROJECT_COUNT = 5;
const MAX_TITLE_LENGTH = 40;

/** Names the most recently used projects, and counts the others. */
function useProjectNames(): string {
  const { entries, hiddenProjectCount } = useStore(useServices().projectCatalog.store);
  const lockedCount = useIsUnlocked() ? 0 : hiddenProjectCount;
  const names = entries
    .slice(0, MAX_NAMED_PROJECT_COUNT)
    .map(({ project }) => `“${truncateText(project.title, MAX_TITLE_LENGTH)}”`);
  const unnamedCount = entries.length - names.length;
  if (unnamedCount > 0) names.push(formatCount(unnamedCount, "more project"));
  if (lockedCount > 0) names.push(formatCount(lockedCount, "hidden project"));
  const lastName = names.pop() ?? "your work";
  return names.length > 0 ? `${names.join(", ")} and ${lastName}` : lastName;
}

/** States what is lost when an account's data is removed from this device. */
export function RemovalNotices({ summary }: { summary: RemovalSummary }): ReactNode {
  const { isSynced, unsyncedChangeCount, conflictCount, unsavedDraftCount, isLossless } = summary;
  const projectNames = useProjectNames();
  const unsyncedClause =
    unsyncedChangeCount > 0
      ? `, with ${formatCount(unsyncedChangeCount, "change that hasn't", "changes that haven't")} synced yet`
      : "";
  return (
    <>
      {isLossless && (
        <Notice message="Everything has synced, so your projects stay in the account." />
      )}
      {!isSynced && (
        <Notice
          isError
          message={`This device may hold the only copy of ${projectNames}${unsyncedClause}.`}
          action={{ label: "Back up", onPress: () => openSheet(<BackupSheet />) }}
        />
      )}
      {conflictCount > 0 && (
        <Notice
          isError
          message={`${formatCount(conflictCount, "entry in Replaced by sync is", "entries in Replaced by sync are")} only on this device.`}
          action={{ label: "Review", onPress: () => router.navigate("/settings/replaced") }}
        />
      )}
      {unsavedDraftCount > 0 && (
        <Notice
          isError
          message={`${formatCount(unsavedDraftCount, "unsaved draft is", "unsaved drafts are")} only on this device.`}
          action={{ label: "Review", onPress: () => router.navigate("/") }}
        />
      )}
      <Text variant="caption" tone="secondary">
        Removing the projects also erases this device's passcode, copy history, unsaved drafts, and
        deleted or replaced text. The warehouse and provider keys stay.
      </Text>
    </>
  );
}
