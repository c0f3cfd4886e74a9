import { UserError } from "../common/UserError";
import type { Connection, Database, Transaction } from "../database/Database";
import { readDataOwner, SESSION_ENDED_MESSAGE, type Session } from "./session";

/** Database access that fails once `session` has ended or another account owns the data. */
export class SessionDatabase {
  constructor(
    private readonly database: Database,
    private readonly session: Session,
  ) {}

  runQuery<Result>(query: (connection: Connection) => Promise<Result>): Promise<Result> {
    return this.database.runQuery(this.addOwnerCheck(query));
  }

  runTransaction(operation: (transaction: Transaction) => Promise<void>): Promise<void> {
    return this.database.runTransaction(this.addOwnerCheck(operation));
  }

  assertOwnership(): Promise<void> {
    return this.runQuery(async () => undefined);
  }

  private addOwnerCheck<Handle extends Connection, Result>(
    operation: (handle: Handle) => Promise<Result>,
  ): (handle: Handle) => Promise<Result> {
    return async (handle) => {
      const owner = await readDataOwner(handle);
      if (this.session.signal.aborted || owner?.accountId !== this.session.accountId)
        throw new UserError(SESSION_ENDED_MESSAGE);
      return operation(handle);
    };
  }
}
