import type { Connection, Transaction } from "../database/Database";
import { syncStateTable } from "../database/schema";

export interface Session {
  accountId: string;
  token: string;
  /** Aborts when the session ends, which cancels its requests and forbids its commits. */
  signal: AbortSignal;
}

export const SESSION_ENDED_MESSAGE = "Your session has ended. Sign in again.";

/** The account that the local records belong to. */
export interface DataOwner {
  accountId: string;
  email: string;
}

export async function readDataOwner(connection: Connection): Promise<DataOwner | null> {
  const [row] = await connection.executeStatement("SELECT account_id, email FROM sync_state");
  return row ? { accountId: String(row[0]), email: String(row[1]) } : null;
}

/** Also resets the cursor, which is valid for one account only. */
export async function replaceDataOwner(
  { orm }: Transaction,
  owner: DataOwner | null,
): Promise<void> {
  await orm.delete(syncStateTable);
  if (owner)
    await orm.insert(syncStateTable).values({ accountId: owner.accountId, email: owner.email });
}
