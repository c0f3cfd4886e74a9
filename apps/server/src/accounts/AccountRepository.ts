import { and, eq, gt, lt, lte, sql } from "drizzle-orm";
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

interface SignInAttempt {
  email: string;
  codeHash: string;
  tokenHash: string;
  time: Date;
  maxAttemptCount: number;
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

  /** Replaces the address's previous code. */
  async saveCode(email: string, codeHash: string, expiresAt: Date): Promise<void> {
    const fields = { codeHash, expiresAt, attemptCount: 0 };
    await this.database.orm
      .insert(signInCodesTable)
      .values({ email, ...fields })
      .onConflictDoUpdate({ target: signInCodesTable.email, set: fields });
  }

  /**
   * Counts the attempt and, if the code matches, exchanges it for a session and returns the account
   * id. The code's row lock serializes concurrent attempts.
   */
  redeemCode(attempt: SignInAttempt): Promise<string | undefined> {
    const { email, codeHash, tokenHash, time, maxAttemptCount } = attempt;
    const { attemptCount, expiresAt } = signInCodesTable;
    const hasEmail = eq(signInCodesTable.email, email);
    return this.database.runTransaction(async (transaction) => {
      const [storedCode] = await transaction
        .update(signInCodesTable)
        .set({ attemptCount: sql`${attemptCount} + 1` })
        .where(and(hasEmail, lt(attemptCount, maxAttemptCount), gt(expiresAt, time)))
        .returning();
      if (storedCode?.codeHash !== codeHash) return undefined;

      await transaction.delete(signInCodesTable).where(hasEmail);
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
      await transaction.delete(accountsTable).where(eq(accountsTable.id, accountId));
      await beforeCommit();
    });
  }

  async deleteCodesExpiredAt(time: Date): Promise<void> {
    await this.database.orm.delete(signInCodesTable).where(lte(signInCodesTable.expiresAt, time));
  }

  async deleteSessionsUnusedSince(time: Date): Promise<void> {
    await this.database.orm.delete(sessionsTable).where(lte(sessionsTable.lastUsedAt, time));
  }
}
