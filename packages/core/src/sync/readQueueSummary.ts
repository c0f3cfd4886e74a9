import { type EntityType, getProjectId } from "@joinery/shared/records";
import type { Connection } from "../database/Database";
import { countTransfers } from "../records/mediaQueue";
import type { RecordRepository } from "../records/RecordRepository";
import {
  countQueuedRecords,
  type RejectionReason,
  readRejectedEntries,
} from "../records/syncQueue";
import { describeRejection } from "./syncMessages";
import { countUnreadableRecords } from "./unreadableRecords";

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
  /** Pulled records that only a newer version of the app can read. */
  unreadableCount: number;
  rejectedRecords: readonly RejectedRecord[];
}

export const EMPTY_QUEUE_SUMMARY: QueueSummary = {
  waitingCount: 0,
  pendingDownloadCount: 0,
  unreadableCount: 0,
  rejectedRecords: [],
};

export async function readQueueSummary(
  connection: Connection,
  records: RecordRepository,
): Promise<QueueSummary> {
  const recordCount = await countQueuedRecords(connection);
  const { uploadCount, downloadCount } = await countTransfers(connection);
  const entries =
    recordCount > 0 ? await readRejectedEntries(connection, MAX_LISTED_REJECTION_COUNT) : [];
  const rejectedRecords = (await records.joinRecords(connection, entries)).map(
    ([entry, record]) => ({
      ...entry,
      projectId: getProjectId(record),
      message: describeRejection(entry.entityType, entry.reason),
    }),
  );
  return {
    waitingCount: recordCount + uploadCount,
    pendingDownloadCount: downloadCount,
    unreadableCount: await countUnreadableRecords(connection),
    rejectedRecords: entries.length > 0 ? rejectedRecords : EMPTY_QUEUE_SUMMARY.rejectedRecords,
  };
}
