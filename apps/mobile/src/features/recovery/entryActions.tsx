import type { RecoveryService } from "@joinery/core/recovery/RecoveryService";
import type { EntrySummary } from "@joinery/core/recovery/recoveryQueries";
import { ConfirmSheet } from "@/components/sheet/ConfirmSheet";
import { Sheet } from "@/components/sheet/Sheet";
import { closeSheet, openSheet } from "@/components/sheet/sheetStore";
import { Text } from "@/components/Text";
import { goBack, openFromList } from "@/lib/navigation";
import { showToast } from "@/lib/toastStore";

export async function restoreEntry(recovery: RecoveryService, entry: EntrySummary): Promise<void> {
  closeSheet();
  const { projectId, readOnlyTitles } = await recovery.restoreEntry(entry.id);
  const href = projectId ? `/projects/${projectId}` : "/settings/dictionary";
  if (readOnlyTitles.length > 0) {
    const titles = readOnlyTitles.map((title) => `“${title}”`).join(" and ");
    openSheet(
      <Sheet title="Restored">
        <Text tone="secondary" className="mb-2">
          The free plan keeps your three oldest projects editable, so you can now read and copy{" "}
          {titles}, but not edit it.
        </Text>
      </Sheet>,
    );
  } else if (entry.cause === "edit") {
    goBack(href);
    showToast({ message: "Version restored" });
  } else {
    showToast({
      message: "Restored",
      action: { label: "Open", onPress: () => openFromList(href) },
    });
  }
}

export function confirmDeletion(
  recovery: RecoveryService,
  title: string,
  entries: readonly EntrySummary[],
): void {
  openSheet(
    <ConfirmSheet
      title={title}
      message="This can't be undone. Your other devices keep their own lists."
      confirmLabel="Delete for good"
      onConfirm={() => recovery.deleteEntries(entries.map(({ id }) => id))}
    />,
  );
}
