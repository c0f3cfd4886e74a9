import { createUnauthorizedError } from "../common/HttpError";
import type { Transaction } from "../database/Database";

// Every push runs this, and the query builder would build it again for each transaction.
const LOCK_ACCOUNT = `
  SELECT newest_time_us::float8 AS "newestTimeUs", live_record_count AS "liveRecordCount",
    record_byte_count::float8 AS "recordByteCount"
  FROM accounts WHERE id = $1 FOR NO KEY UPDATE`;

export interface RecordUsage {
  liveRecordCount: number;
  /** Includes tombstones. */
  recordByteCount: number;
}

export interface AccountState extends RecordUsage {
  newestTimeUs: number;
}

/**
 * Serializes the account's writers until `transaction` ends. Throws 401 if the account was deleted
 * after the request was authenticated.
 */
export async function lockAccount(
  transaction: Transaction,
  accountId: string,
): Promise<AccountState> {
  const { rows } = await transaction.$client.query<AccountState>({
    name: "lock_account",
    text: LOCK_ACCOUNT,
    values: [accountId],
  });
  if (!rows[0]) throw createUnauthorizedError();
  return rows[0];
}
