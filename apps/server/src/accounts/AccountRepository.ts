import { eq, lte, sql } from "drizzle-orm";
import type { Database } from "../database/Database";
import { accountsTable, recordsTable, sessionsTable, signInCodesTable } from "../database/schema";
import { lockAccount } from "./lockAccount";

export interface Session {
  tokenHash: string;
  accountId: string;
  lastUsedAt: Date;
  /** Read with the session, so that a sync with nothing to exchange needs no second query. */
  newestTimeUs: number;
}

export class AccountRepository {
  private readonly sessionQuery;

  constructor(private readonly database: Database) {
    const { tokenHash, accountId, lastUsedAt } = sessionsTable;
    this.sessionQuery = database.orm
      .select({ tokenHash, accountId, lastUsedAt, newestTimeUs: accountsTable.newestTimeUs })
      .from(sessionsTable)
      .innerJoin(accountsTable, eq(accountsTable.id, accountId))
      .where(eq(tokenHash, sql.placeholder("tokenHash")))
      .prepare("find_session");
  }

  /** Creates the account if `email` has none, and returns its id. */
  createSession(email: string, tokenHash: string, time: Date): Promise<string> {
    return this.database.runTransaction(async (transaction) => {
      const [account] = await transaction
        .insert(accountsTable)
        .values({ email })
        .onConflictDoUpdate({ target: accountsTable.email, set: { email } })
        .returning();
      if (!account) throw new Error("The account upsert returned no row");
      await transaction
        .insert(sessionsTable)
        .values({ tokenHash, accountId: account.id, lastUsedAt: time });
      return account.id;
    });
  }

  async findAccountId(email: string): Promise<string | undefined> {
    const [account] = await this.database.orm
      .select({ id: accountsTable.id })
      .from(accountsTable)
      .where(eq(accountsTable.email, email));
    return account?.id;
  }

  async findSession(tokenHash: string): Promise<Session | undefined> {
    const [session] = await this.sessionQuery.execute({ tokenHash });
    return session;
  }

  async renewSession(tokenHash: string, lastUsedAt: Date): Promise<void> {
    await this.database.orm
      .update(sessionsTable)
      .set({ lastUsedAt })
      .where(eq(sessionsTable.tokenHash, tokenHash));
  }

  async deleteSession(tokenHash: string): Promise<void> {
    await this.database.orm.delete(sessionsTable).where(eq(sessionsTable.tokenHash, tokenHash));
  }

  /** If `beforeCommit` rejects, the account remains and the request can be repeated. */
  deleteAccount(accountId: string, beforeCommit: () => Promise<void>): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      await lockAccount(transaction, accountId);
      await transaction.delete(recordsTable).where(eq(recordsTable.accountId, accountId));
      const hasId = eq(accountsTable.id, accountId);
      const email = transaction
        .select({ email: accountsTable.email })
        .from(accountsTable)
        .where(hasId);
      await transaction.delete(signInCodesTable).where(eq(signInCodesTable.email, email));
      await transaction.delete(accountsTable).where(hasId);
      await beforeCommit();
    });
  }

  async deleteSessionsUnusedSince(time: Date): Promise<void> {
    await this.database.orm.delete(sessionsTable).where(lte(sessionsTable.lastUsedAt, time));
  }
}
