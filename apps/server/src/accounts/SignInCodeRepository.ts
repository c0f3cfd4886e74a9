import { and, eq, gt, lt, lte, ne, type SQL, sql } from "drizzle-orm";
import type { Database } from "../database/Database";
import { signInCodesTable as codesTable } from "../database/schema";

/** An email address together with the network that sends requests for it. */
export interface CodeRequester {
  email: string;
  requesterHash: string;
}

type StoredCode = typeof codesTable.$inferSelect;

function matchRequester({ email, requesterHash }: CodeRequester): SQL | undefined {
  return and(eq(codesTable.email, email), eq(codesTable.requesterHash, requesterHash));
}

export class SignInCodeRepository {
  constructor(private readonly database: Database) {}

  /** Returns the new code's id. */
  async insertCode(requester: CodeRequester, codeHash: string, expiresAt: Date): Promise<number> {
    const [code] = await this.database.orm
      .insert(codesTable)
      .values({ ...requester, codeHash, expiresAt, attemptCount: 0 })
      .returning();
    if (!code) throw new Error("The sign-in code insert returned no row");
    return code.id;
  }

  /** Counts the attempt against the requester's own codes, and returns all valid codes of the address. */
  async recordAttempt(
    requester: CodeRequester,
    time: Date,
    maxAttemptCount: number,
  ): Promise<StoredCode[]> {
    const { email, requesterHash, attemptCount, expiresAt } = codesTable;
    const isValid = and(lt(attemptCount, maxAttemptCount), gt(expiresAt, time));
    const ownCodes = await this.database.orm
      .update(codesTable)
      .set({ attemptCount: sql`${attemptCount} + 1` })
      .where(and(matchRequester(requester), isValid))
      .returning();
    const otherCodes = await this.database.orm
      .select()
      .from(codesTable)
      .where(and(eq(email, requester.email), ne(requesterHash, requester.requesterHash), isValid));
    return [...ownCodes, ...otherCodes];
  }

  /** Returns false if a concurrent request has deleted the code. */
  async deleteCode(codeId: number): Promise<boolean> {
    const result = await this.database.orm.delete(codesTable).where(eq(codesTable.id, codeId));
    return result.rowCount === 1;
  }

  async deleteEarlierCodes(requester: CodeRequester, codeId: number): Promise<void> {
    await this.database.orm
      .delete(codesTable)
      .where(and(matchRequester(requester), lt(codesTable.id, codeId)));
  }

  async deleteCodesExpiredAt(time: Date): Promise<void> {
    await this.database.orm.delete(codesTable).where(lte(codesTable.expiresAt, time));
  }
}
