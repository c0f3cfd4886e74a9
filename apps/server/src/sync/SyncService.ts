import {
  MAX_ACCOUNT_RECORD_COUNT,
  MAX_SYNC_BODY_BYTES,
  MAX_SYNC_CHANGE_COUNT,
} from "@joinery/shared/limits";
import type { SyncRecord } from "@joinery/shared/records";
import { SYNC_PROTOCOL_VERSION, type SyncRequest } from "@joinery/shared/syncPayloads";
import { createPayloadTooLargeError, HttpError } from "../common/HttpError";
import { parseCursor } from "./cursor";
import { planMerge } from "./planMerge";
import type { AccountTransaction, PageLimits, SyncRepository } from "./SyncRepository";
import {
  computeChangeByteLimit,
  createEmptyPage,
  type SyncOutcome,
  selectAppendedWinners,
  serializeResponse,
} from "./syncResponse";
import { createRejection, validateChanges } from "./validateChanges";

const MAX_ACCOUNT_RECORD_BYTES = 1024 * 1024 * 1024;

export interface RecordQuotaSettings {
  maxAccountRecordCount?: number;
  maxAccountRecordBytes?: number;
}

interface SyncServiceDependencies extends RecordQuotaSettings {
  repository: SyncRepository;
  getTimeMs(): number;
}

interface SyncSession {
  accountId: string;
  /** The account's newest timestamp when the request was authenticated. */
  newestTimeUs: number;
}

interface ResponseLimits extends PageLimits {
  /** Applies to the page and the appended winners together. */
  maxChangeBytes: number;
}

function assertSupportedRequest({ protocolVersion = 1, changes }: SyncRequest): void {
  // Storing a later version's records would drop their unknown fields, and a resend would lose the tie.
  if (protocolVersion > SYNC_PROTOCOL_VERSION) {
    const message = `protocolVersion is ${protocolVersion}; the maximum is ${SYNC_PROTOCOL_VERSION}`;
    throw new HttpError(400, "unsupported_protocol_version", message);
  }
  if (changes.length > MAX_SYNC_CHANGE_COUNT) {
    throw createPayloadTooLargeError(`changes exceeds ${MAX_SYNC_CHANGE_COUNT} entries`);
  }
}

export class SyncService {
  constructor(private readonly dependencies: SyncServiceDependencies) {}

  /** Applies the request's changes and returns the response body as JSON. */
  async handleRequest(session: SyncSession, request: SyncRequest): Promise<string> {
    const { repository, getTimeMs } = this.dependencies;
    const {
      since,
      changes,
      pageSize = MAX_SYNC_CHANGE_COUNT,
      pageBytes = MAX_SYNC_BODY_BYTES,
    } = request;
    assertSupportedRequest(request);
    const sinceUs = parseCursor(since);
    const { records, rejectedChanges } = validateChanges(changes, getTimeMs());
    const maxChangeBytes = computeChangeByteLimit(rejectedChanges, records.length);
    const limits = {
      maxRecordCount: Math.min(pageSize, MAX_SYNC_CHANGE_COUNT),
      maxBytes: Math.min(pageBytes, maxChangeBytes),
      maxChangeBytes,
    };
    const outcome =
      records.length === 0
        ? await this.pullRecords(session, sinceUs, limits)
        : await repository.runAccountTransaction(session.accountId, (transaction) =>
            this.mergeRecords(transaction, records, sinceUs, limits),
          );
    return serializeResponse(outcome, { sinceUs, rejectedChanges }, getTimeMs());
  }

  private async pullRecords(
    { accountId, newestTimeUs }: SyncSession,
    sinceUs: number,
    limits: PageLimits,
  ): Promise<SyncOutcome> {
    if (sinceUs === newestTimeUs) {
      return { page: createEmptyPage(sinceUs), hasMore: false, newestTimeUs };
    }
    const page = await this.dependencies.repository.readPage(accountId, sinceUs, limits);
    return { page, hasMore: page.endTimeUs < page.newestTimeUs, newestTimeUs: page.newestTimeUs };
  }

  private async mergeRecords(
    transaction: AccountTransaction,
    records: SyncRecord[],
    sinceUs: number,
    limits: ResponseLimits,
  ): Promise<SyncOutcome> {
    const { maxAccountRecordCount, maxAccountRecordBytes, getTimeMs } = this.dependencies;
    let { account } = transaction;
    // Reading before writing returns the unseen versions that this request overwrites.
    const page =
      sinceUs === account.newestTimeUs
        ? createEmptyPage(sinceUs)
        : await transaction.readPage(sinceUs, limits);
    const hasMore = page.endTimeUs < account.newestTimeUs;

    const storedVersions = await transaction.findStoredVersions(records);
    const plan = planMerge(records, storedVersions, account, {
      liveRecordCount: maxAccountRecordCount ?? MAX_ACCOUNT_RECORD_COUNT,
      recordByteCount: maxAccountRecordBytes ?? MAX_ACCOUNT_RECORD_BYTES,
    });
    const { acceptedRecords, payloads, replacedVersions } = plan;
    if (acceptedRecords.length > 0) {
      // The account lock makes timestamp order equal commit order, whatever the process's clock.
      const firstTimeUs = Math.max(Math.floor(getTimeMs() * 1000), account.newestTimeUs + 1);
      account = { ...plan.usage, newestTimeUs: firstTimeUs + acceptedRecords.length - 1 };
      await transaction.writeBatch({
        records: acceptedRecords,
        payloads,
        firstTimeUs,
        replacedVersions,
        account,
      });
    }

    const { serverTimesUs, isTruncated } = selectAppendedWinners(
      plan.winningVersions,
      page,
      limits.maxChangeBytes,
    );
    return {
      page,
      // A client keeps its batch queued while `hasMore` is true, so it later gets omitted winners.
      hasMore: hasMore || isTruncated,
      newestTimeUs: account.newestTimeUs,
      winnerPayloads: serverTimesUs.length > 0 ? await transaction.readPayloads(serverTimesUs) : [],
      quotaRejections: plan.overQuotaRecords.map((record) =>
        createRejection(record, "quota_exceeded"),
      ),
    };
  }
}
