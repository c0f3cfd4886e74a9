import type { SyncRecord } from "@joinery/shared/records";
import type { AccountState } from "../accounts/lockAccount";

export interface PageLimits {
  maxRecordCount: number;
  /** Does not apply to the page's first record. */
  maxBytes: number;
}

export interface Page {
  /** The records as comma-separated JSON objects. */
  json: string;
  recordCount: number;
  /** The UTF-8 size of the records, with one separator each. */
  byteCount: number;
  /** The page covers the timestamps after `startTimeUs`, up to and including `endTimeUs`. */
  startTimeUs: number;
  endTimeUs: number;
}

export interface StoredVersion {
  updatedAt: string;
  deleted: boolean;
  objectKey: string | null;
  serverTimeUs: number;
  /** The UTF-8 size of the record's JSON, with one separator. */
  byteCount: number;
}

export interface WriteBatch {
  /** `records[index]` gets the timestamp `firstTimeUs + index`. */
  records: SyncRecord[];
  /** The JSON of each record. */
  payloads: string[];
  firstTimeUs: number;
  replacedVersions: StoredVersion[];
  /** The account's state after the write. */
  account: AccountState;
}

/** Operations on one account while its lock is held. */
export interface AccountTransaction {
  account: AccountState;
  readPage(sinceUs: number, limits: PageLimits): Promise<Page>;
  /** Returns the stored version of each record that has one, by its index in `records`. */
  findStoredVersions(records: SyncRecord[]): Promise<Map<number, StoredVersion>>;
  /** Returns the JSON of the records with these timestamps. */
  readPayloads(serverTimesUs: number[]): Promise<string[]>;
  writeBatch(batch: WriteBatch): Promise<void>;
}

export interface SyncRepository {
  /**
   * Reads the page after `sinceUs` and the account's newest timestamp from one snapshot. The page
   * starts at the epoch when no write batch contains `sinceUs`.
   */
  readPage(
    accountId: string,
    sinceUs: number,
    limits: PageLimits,
  ): Promise<Page & { newestTimeUs: number }>;
  runAccountTransaction<Result>(
    accountId: string,
    operation: (transaction: AccountTransaction) => Promise<Result>,
  ): Promise<Result>;
}
