import {
  BACKUP_ENTITY_TYPES,
  type BackupEntityType,
  type RecordCounts,
} from "@joinery/core/backup/backupFormat";
import { formatNumber } from "@joinery/core/common/formatCount";
import type { ReactNode } from "react";
import { CardRow } from "@/components/CardRow";

const LABELS: Record<BackupEntityType, string> = {
  project: "Projects",
  item: "Items",
  projectImage: "Images",
  savedSelection: "Saved selections",
  dictEntry: "Dictionary entries",
};

/** Always lists projects and items, and the other kinds only when the backup has any. */
export function RecordCountRows({ counts }: { counts: RecordCounts }): ReactNode {
  return BACKUP_ENTITY_TYPES.filter(
    (type) => counts[type] > 0 || type === "project" || type === "item",
  ).map((type) => <CardRow key={type} title={LABELS[type]} value={formatNumber(counts[type])} />);
}
