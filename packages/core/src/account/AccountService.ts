import { ApiError } from "@joinery/api-client/ApiError";
import type { StoreApi } from "zustand/vanilla";
import { Mutex } from "../common/Mutex";
import { UserError } from "../common/UserError";
import type { Database } from "../database/Database";
import type { LockState, ProjectCatalog } from "../projects/ProjectCatalog";
import type { RecordRepository } from "../records/RecordRepository";
import type { AccountState, SessionManager } from "../session/SessionManager";
import type { DataOwner } from "../session/session";
import { SESSION_ENDED_MESSAGE } from "../session/session";
import type { MediaGarbageCollector } from "../sync/media/MediaGarbageCollector";
import { readQueueSummary } from "../sync/readQueueSummary";
import { resetSyncProgress } from "../sync/syncCursor";
import type { SyncMetadata } from "../sync/syncMetadata";
import type { AuthGateway, VerifiedAccount } from "./AuthGateway";
import { deleteAccountData } from "./deleteAccountData";

/** The local data belongs to another address. Nothing changes until `confirm` is called. */
export interface PendingAccountSwitch {
  ownerEmail: string;
  unsyncedChangeCount: number;
  /** Removes the local data and completes the sign-in. */
  confirm(): Promise<void>;
  cancel(): void;
}

interface AccountServiceDependencies {
  database: Database;
  records: RecordRepository;
  sessions: SessionManager;
  auth: AuthGateway;
  garbageCollector: MediaGarbageCollector;
  metadataStore: StoreApi<SyncMetadata>;
  projectCatalog: ProjectCatalog;
  lockStore: StoreApi<LockState>;
}

export class AccountService {
  readonly store: StoreApi<AccountState>;
  /** Serializes changes of the session and of the owner. */
  private readonly mutex = new Mutex();

  constructor(private readonly dependencies: AccountServiceDependencies) {
    this.store = dependencies.sessions.store;
  }

  /** True when a sign-in would upload locked hidden projects to whichever account signs in. */
  isUnlockRequiredToSignIn(): boolean {
    const { sessions, projectCatalog, lockStore } = this.dependencies;
    const hasHiddenProjects = projectCatalog.store.getState().hiddenProjectCount > 0;
    return !sessions.getOwner() && hasHiddenProjects && !lockStore.getState().isUnlocked;
  }

  async requestSignInCode(email: string): Promise<void> {
    this.assertSignInAllowed();
    await this.dependencies.auth.requestCode(email);
  }

  /** Resolves to null when the user is signed in. */
  signIn(email: string, code: string): Promise<PendingAccountSwitch | null> {
    const { database, sessions, auth } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      this.assertSignInAllowed();
      const account = await auth.verifyCode(email, code);
      const owner = sessions.getOwner();
      if (owner?.accountId !== account.accountId) {
        if (owner && owner.email !== account.email) return this.createAccountSwitch(owner, account);
        await database.runTransaction(async (transaction) => {
          await sessions.changeOwner(transaction, account);
          await resetSyncProgress(transaction);
        });
      }
      await sessions.saveSession({ accountId: account.accountId, token: account.token });
      return null;
    });
  }

  signOut({ removeLocalData = false } = {}): Promise<void> {
    return this.mutex.runExclusive(async () => {
      await this.endSession();
      if (removeLocalData) await this.replaceLocalData(null);
    });
  }

  /** Deletes the account on the server. The local data stays, and belongs to no account. */
  deleteAccount(): Promise<void> {
    const { database, sessions, auth, metadataStore } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      const session = sessions.getSession();
      if (!session) throw new UserError(SESSION_ENDED_MESSAGE);
      await auth.deleteAccount(session.token).catch(async (error: UserError) => {
        if (error.cause instanceof ApiError && error.cause.status === 401)
          await sessions.expireSession(session);
        throw error;
      });
      await database.runTransaction((transaction) => sessions.changeOwner(transaction, null));
      metadataStore.setState({ lastSyncAt: null });
      await sessions.clearSession();
    });
  }

  /** Emails a code to `ownerEmail`, for `verifyOwnerCode`. */
  async requestOwnerCode(): Promise<void> {
    await this.dependencies.auth.requestCode(this.getOwnerEmail());
  }

  /** Resolves when `code` proves control of `ownerEmail`. The session does not change. */
  async verifyOwnerCode(code: string): Promise<void> {
    const { auth } = this.dependencies;
    const { token } = await auth.verifyCode(this.getOwnerEmail(), code);
    auth.revokeToken(token);
  }

  private getOwnerEmail(): string {
    const owner = this.dependencies.sessions.getOwner();
    if (!owner) throw new UserError("The projects on this device don't belong to an account.");
    return owner.email;
  }

  private assertSignInAllowed(): void {
    if (this.isUnlockRequiredToSignIn())
      throw new UserError(
        "Unlock your hidden projects first. Signing in adds them to the account.",
      );
  }

  private async createAccountSwitch(
    owner: DataOwner,
    { token, ...nextOwner }: VerifiedAccount,
  ): Promise<PendingAccountSwitch> {
    const { database, records, sessions, auth } = this.dependencies;
    const summary = await database.runQuery((connection) => readQueueSummary(connection, records));
    let decision: "confirmed" | "canceled" | undefined;
    return {
      ownerEmail: owner.email,
      unsyncedChangeCount: summary.waitingCount,
      confirm: async () => {
        if (decision === "canceled") throw new UserError(SESSION_ENDED_MESSAGE);
        decision = "confirmed";
        await this.mutex.runExclusive(async () => {
          if (sessions.getSession()?.token === token) return;
          await this.endSession();
          await this.replaceLocalData(nextOwner);
          await sessions.saveSession({ accountId: nextOwner.accountId, token });
        });
      },
      cancel: () => {
        if (decision) return;
        decision = "canceled";
        auth.revokeToken(token);
      },
    };
  }

  private async endSession(): Promise<void> {
    const { sessions, auth } = this.dependencies;
    const session = sessions.getSession();
    await sessions.clearSession();
    if (session) auth.revokeToken(session.token);
  }

  private async replaceLocalData(nextOwner: DataOwner | null): Promise<void> {
    const { database, records, sessions, garbageCollector, metadataStore } = this.dependencies;
    const objectKeys = await database.runTransaction(async (transaction) => {
      await sessions.changeOwner(transaction, nextOwner);
      return deleteAccountData(transaction, records);
    });
    metadataStore.setState({ lastSyncAt: null });
    await garbageCollector.deleteUnreferencedFiles(objectKeys);
  }
}
