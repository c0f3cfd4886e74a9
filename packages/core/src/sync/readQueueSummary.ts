import type { EntityType, SyncRecord } from "@joinery/shared/records";
import type { Connection } from "../database/Database";
import { groupByEntityType } from "../records/entityRegistry";
import type { RecordRepository } from "../records/RecordRepository";
import { countTransfers } from "./media/mediaQueue";
import { describeRejection } from "./syncMessages";
import { countQueuedRecords, type RejectionReason, readRejectedEntries } from "./syncQueue";

const MAX_LISTED_REJECTION_COUNT = 50;

/** It holds no user text, so it can be shown while the app is locked. */
export interface RejectedRecord {
  entityType: EntityType;
  id: string;
  projectId: string | null;
  reason: RejectionReason;
  message: string;
}

export interface QueueSummary {
  /** Local changes that the server does not have: queued records and media uploads. */
  waitingCount: number;
  pendingDownloadCount: number;
  rejectedRecords: readonly RejectedRecord[];
}

export const EMPTY_QUEUE_SUMMARY: QueueSummary = {
  waitingCount: 0,
  pendingDownloadCount: 0,
  rejectedRecords: [],
};

function getProjectId(record: SyncRecord | undefined): string | null {
  if (record?.entityType === "project") return record.id;
  return record && "projectId" in record ? record.projectId : null;
}

export async function readQueueSummary(
  connection: Connection,
  records: RecordRepository,
): Promise<QueueSummary> {
  const recordCount = await countQueuedRecords(connection);
  const { uploadCount, downloadCount } = await countTransfers(connection);
  const entries =
    recordCount > 0 ? await readRejectedEntries(connection, MAX_LISTED_REJECTION_COUNT) : [];
  const rejectedRecords: RejectedRecord[] = [];
  for (const [entityType, group] of groupByEntityType(entries)) {
    const recordsById = await records.findRecordMap(connection, entityType, group);
    for (const entry of group) {
      const projectId = getProjectId(recordsById.get(entry.id));
      const message = describeRejection(entityType, entry.reason);
      rejectedRecords.push({ ...entry, projectId, message });
    }
  }
  return {
    waitingCount: recordCount + uploadCount,
    pendingDownloadCount: downloadCount,
    rejectedRecords: entries.length > 0 ? rejectedRecords : EMPTY_QUEUE_SUMMARY.rejectedRecords,
  };
}
