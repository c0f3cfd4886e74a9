import { formatCount } from "@joinery/core/common/formatCount";
import type { EntrySummary } from "@joinery/core/recovery/recoveryQueries";
import { type EntityType, PROJECT_CHILD_TYPES } from "@joinery/shared/records";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";

const CHILD_NOUNS = { item: "item", projectImage: "image", savedSelection: "saved selection" };

export const KIND_LABELS: Partial<Record<EntityType, string>> = {
  project: "Project",
  savedSelection: "Saved selection",
  dictEntry: "Dictionary term",
};

function formatChildCounts({ recordCounts }: EntrySummary): string {
  return PROJECT_CHILD_TYPES.flatMap((entityType) => {
    const count = recordCounts[entityType];
    return count ? formatCount(count, CHILD_NOUNS[entityType]) : [];
  }).join(", ");
}

export function getEntryTitle(entry: EntrySummary): string {
  const recordCount = Object.values(entry.recordCounts).reduce((sum, count) => sum + count);
  const hasOwnText = entry.entityType === "project" || recordCount === 1;
  return (hasOwnText && entry.excerpt.trim()) || formatChildCounts(entry);
}

export function getEntryCaption(entry: EntrySummary): string {
  const { cause, entityType, projectTitle, origin, createdAt } = entry;
  const hasSource = cause !== "edit" && entityType in CHILD_NOUNS;
  return [
    KIND_LABELS[entityType],
    entityType === "project" && formatChildCounts(entry),
    hasSource && `From ${projectTitle ?? "a deleted project"}`,
    cause !== "deletion" && `${cause === "edit" ? "Replaced at " : ""}${format(createdAt, "p")}`,
    cause !== "conflict" && origin === "remote" && "on another device",
  ]
    .filter(Boolean)
    .join(" · ");
}

export function formatDay(timestamp: string, nowMs: number): string {
  const dayCount = Math.max(differenceInCalendarDays(nowMs, timestamp), 0);
  return ["Today", "Yesterday"][dayCount] ?? format(timestamp, "MMMM d");
}
