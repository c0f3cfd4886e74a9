import { MAX_SYNC_BODY_BYTES, MAX_SYNC_CHANGE_COUNT } from "@joinery/shared/limits";
import {
  type RejectedChange,
  SYNC_PROTOCOL_VERSION,
  type SyncResponse,
} from "@joinery/shared/syncPayloads";
import { formatCursor } from "./cursor";
import type { Page, StoredVersion } from "./SyncRepository";

const MAX_ENVELOPE_BYTES = 256;
const MAX_QUOTA_REJECTION_BYTES = 128;

export interface SyncOutcome {
  page: Page;
  hasMore: boolean;
  /** The account's newest timestamp, after this request's writes. */
  newestTimeUs: number;
  winnerPayloads?: string[];
  quotaRejections?: RejectedChange[];
}

export function createEmptyPage(timeUs: number): Page {
  return { json: "", recordCount: 0, byteCount: 0, startTimeUs: timeUs, endTimeUs: timeUs };
}

/** Returns the bytes left for `changes`, even if every valid record exceeds the quota. */
export function computeChangeByteLimit(
  rejectedChanges: RejectedChange[],
  validRecordCount: number,
): number {
  return (
    MAX_SYNC_BODY_BYTES -
    MAX_ENVELOPE_BYTES -
    Buffer.byteLength(JSON.stringify(rejectedChanges)) -
    validRecordCount * MAX_QUOTA_REJECTION_BYTES
  );
}

/** Selects the winners that are not in `page`, until one does not fit in the response. */
export function selectAppendedWinners(
  winningVersions: StoredVersion[],
  page: Page,
  maxBytes: number,
): { serverTimesUs: number[]; isTruncated: boolean } {
  const serverTimesUs: number[] = [];
  let { recordCount, byteCount } = page;
  for (const winner of winningVersions) {
    if (winner.serverTimeUs > page.startTimeUs && winner.serverTimeUs <= page.endTimeUs) continue;
    recordCount += 1;
    byteCount += winner.byteCount;
    if (recordCount > MAX_SYNC_CHANGE_COUNT || byteCount > maxBytes) {
      return { serverTimesUs, isTruncated: true };
    }
    serverTimesUs.push(winner.serverTimeUs);
  }
  return { serverTimesUs, isTruncated: false };
}

/** Records are stored as JSON, so they are concatenated into the body without being parsed. */
export function serializeResponse(
  { page, hasMore, newestTimeUs, winnerPayloads = [], quotaRejections = [] }: SyncOutcome,
  request: { sinceUs: number; rejectedChanges: RejectedChange[] },
  timeMs: number,
): string {
  const envelope: Omit<SyncResponse, "changes"> = {
    protocolVersion: SYNC_PROTOCOL_VERSION,
    serverTime: formatCursor(hasMore ? page.endTimeUs : newestTimeUs),
    hasMore,
    isCursorUnknown: page.startTimeUs !== request.sinceUs,
    wallClockTime: new Date(timeMs).toISOString(),
    rejectedChanges: [...request.rejectedChanges, ...quotaRejections],
  };
  const payloads = page.recordCount > 0 ? [page.json, ...winnerPayloads] : winnerPayloads;
  return `${JSON.stringify(envelope).slice(0, -1)},"changes":[${payloads.join(",")}]}`;
}
