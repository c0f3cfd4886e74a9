import { ApiError } from "@joinery/api-client/ApiError";
import type { StoreApi } from "zustand/vanilla";
import { Mutex } from "../common/Mutex";
import { UserError } from "../common/UserError";
import type { UnlockPurpose } from "../projects/UnlockRequiredError";
import type { AccountState, SessionManager } from "../session/SessionManager";
import { type DataOwner, SESSION_ENDED_MESSAGE } from "../session/session";
import type { SyncService } from "../sync/SyncService";
import type { AuthGateway, VerifiedAccount } from "./AuthGateway";
import type { LocalData, RemovalSummary } from "./LocalData";

/** The local data belongs to another account. Nothing changes until a choice completes the sign-in. */
export interface PendingAccountSwitch extends RemovalSummary {
  ownerEmail: string;
  /** Equals `ownerEmail` when that address's account no longer existed and was created again. */
  nextEmail: string;
  /** Removes the local data. */
  confirm(): Promise<void>;
  /** Uploads the local data to the next account. */
  addLocalData(): Promise<void>;
  cancel(): void;
}

/** The account may hold data that this device lacks, so it was not deleted. */
export class IncompleteSyncError extends UserError {}

interface SignOutOptions {
  removeLocalData?: boolean;
  /** What the user was told. The removal is refused if it would now lose more. */
  acceptedSummary?: RemovalSummary;
  /** Cancels during the sync that checks `acceptedSummary`. */
  signal?: AbortSignal;
}

interface DeletionOptions {
  skipsSync?: boolean;
  /** Cancels until the deletion request is sent. */
  signal?: AbortSignal;
}

interface AccountServiceDependencies {
  apiUrl: string;
  sessions: SessionManager;
  auth: AuthGateway;
  localData: LocalData;
  sync: SyncService;
}

export class AccountService {
  readonly store: StoreApi<AccountState>;
  /** False in a build without an API address. */
  readonly isServerConfigured: boolean;
  /** Serializes changes of the session and of the owner. */
  private readonly mutex = new Mutex();

  constructor(private readonly dependencies: AccountServiceDependencies) {
    this.store = dependencies.sessions.store;
    this.isServerConfigured = dependencies.apiUrl !== "";
  }

  /** True when a sign-in would give locked hidden content to whichever account signs in. */
  async isUnlockRequiredToSignIn(): Promise<boolean> {
    const { sessions, localData } = this.dependencies;
    return !sessions.getOwner() && localData.isUnlockRequired();
  }

  /** Lets a screen ask for the unlock before it asks for a confirmation. */
  assertCanDeleteAccount(): Promise<void> {
    return this.dependencies.localData.assertUnlocked("deleteAccount");
  }

  requestSignInCode(email: string): Promise<void> {
    return this.dependencies.auth.requestCode(email);
  }

  /** Resolves to null when the user is signed in. */
  signIn(email: string, code: string): Promise<PendingAccountSwitch | null> {
    const { sessions, auth, localData } = this.dependencies;
    return this.mutex.runExclusive(async () => {
      const owner = sessions.getOwner();
      // Before `verifyCode`, so that the code is still valid after the unlock.
      if (!owner) await localData.assertUnlocked("signIn");
      const account = await auth.verifyCode(email, code);
      if (!owner) await localData.assignOwner(account);
      else if (owner.accountId !== account.accountId)
        return this.createAccountSwitch(owner, account);
      await sessions.saveSession({ accountId: account.accountId, token: account.token });
      return null;
    });
  }

  /** Syncs, then returns what removing the local data would lose. */
  async summarizeRemoval(): Promise<RemovalSummary> {
    const { sync, localData } = this.dependencies;
    return localData.readSummary(await sync.syncEverything());
  }

  async signOut({
    removeLocalData = false,
    acceptedSummary,
    signal,
  }: SignOutOptions = {}): Promise<void> {
    const { sessions, auth, localData } = this.dependencies;
    if (acceptedSummary) await this.assertSummaryCurrent(acceptedSummary);
    if (signal?.aborted) throw new UserError("Nothing was removed.");
    await this.mutex.runExclusive(async () => {
      if (removeLocalData) await localData.assertUnlocked("removeData");
      const session = sessions.getSession();
      await sessions.clearSession();
      if (session) auth.revokeToken(session.token);
      if (removeLocalData) await localData.removeAll(null);
    });
  }

  /**
   * Pulls the account's records and files, then deletes it on the server. The local data stays, and
   * belongs to no account.
   */
  async deleteAccount({ skipsSync = false, signal }: DeletionOptions = {}): Promise<void> {
    const { sessions, auth, localData, sync } = this.dependencies;
    const session = sessions.getSession();
    const isSyncComplete = skipsSync || (await sync.syncEverything());
    await this.mutex.runExclusive(async () => {
      if (!session || session.signal.aborted)
        throw new UserError(
          "Your session has ended, so the account may already be deleted. Sign in to be sure.",
        );
      await this.assertCanDeleteAccount();
      if (signal?.aborted) throw new UserError("Your account wasn't deleted.");
      if (!isSyncComplete) {
        const { lastError, mediaError } = sync.store.getState();
        throw new IncompleteSyncError(
          `${lastError ?? mediaError ?? "The sync didn't finish."} The account may hold work that isn't on this device.`,
        );
      }
      await auth.deleteAccount(session.token).catch(async (error: UserError) => {
        if (error.cause instanceof ApiError && error.cause.status === 401)
          await sessions.expireSession(session);
        throw error;
      });
      await localData.assignOwner(null);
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

  private async assertSummaryCurrent(accepted: RemovalSummary): Promise<void> {
    const current = await (accepted.isSynced
      ? this.summarizeRemoval()
      : this.dependencies.localData.readSummary(false));
    if (current.isSynced !== accepted.isSynced || current.conflictCount > accepted.conflictCount)
      throw new UserError("Nothing was removed, because some work is now only on this device.");
  }

  private async createAccountSwitch(
    owner: DataOwner,
    { token, ...nextOwner }: VerifiedAccount,
  ): Promise<PendingAccountSwitch> {
    const { sessions, auth, localData } = this.dependencies;
    let outcome: "completed" | "canceled" | undefined;
    const completeSwitch = (
      purpose: UnlockPurpose,
      changeOwner: () => Promise<void>,
    ): Promise<void> =>
      this.mutex.runExclusive(async () => {
        if (outcome === "canceled") throw new UserError(SESSION_ENDED_MESSAGE);
        if (outcome) return;
        await localData.assertUnlocked(purpose);
        const previousSession = sessions.getSession();
        await changeOwner();
        if (previousSession) auth.revokeToken(previousSession.token);
        await sessions.saveSession({ accountId: nextOwner.accountId, token });
        outcome = "completed";
      });
    return {
      ...(await localData.readSummary(false)),
      ownerEmail: owner.email,
      nextEmail: nextOwner.email,
      confirm: () => completeSwitch("removeData", () => localData.removeAll(nextOwner)),
      addLocalData: () => completeSwitch("signIn", () => localData.assignOwner(nextOwner)),
      cancel: () =>
        void this.mutex.runExclusive(async () => {
          if (outcome) return;
          outcome = "canceled";
          auth.revokeToken(token);
        }),
    };
  }
}
