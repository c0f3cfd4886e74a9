import { eq } from "drizzle-orm";
import type { Transaction } from "../database/Database";
import { accountsTable } from "../database/schema";
import { createUnauthorizedError } from "./createUnauthorizedError";

export interface AccountState {
  newestTimeUs: number;
  liveRecordCount: number;
}

/**
 * Serializes the account's writers until `transaction` ends. Throws 401 if the account was deleted
 * after the request was authenticated.
 */
export async function lockAccount(
  transaction: Transaction,
  accountId: string,
): Promise<AccountState> {
  const { newestTimeUs, liveRecordCount } = accountsTable;
  const [account] = await transaction
    .select({ newestTimeUs, liveRecordCount })
    .from(accountsTable)
    .where(eq(accountsTable.id, accountId))
    .for("no key update")
    .prepare("lock_account")
    .execute();
  if (!account) throw createUnauthorizedError();
  return account;
}
