import { z } from "zod";
import { createStore } from "zustand/vanilla";
import type { Logger } from "../common/createLogger";
import { EventEmitter } from "../common/EventEmitter";
import type { Database, Transaction } from "../database/Database";
import type { SecretStorage } from "../settings/SecretStorage";
import type { Session } from "./session";
import { type DataOwner, readDataOwner, replaceDataOwner } from "./session";

const SESSION_KEY = "session";

/** `token` is null after the server refused it. */
const storedSessionSchema = z.object({ accountId: z.string(), token: z.string().nullable() });

type StoredSession = z.output<typeof storedSessionSchema>;

export interface AccountState {
  /** The signed-in address, or null when signed out. It stays set while `needsSignIn` is true. */
  email: string | null;
  /** True after the server refused the token. */
  needsSignIn: boolean;
  /** The address that the local data belongs to. It outlasts a sign-out that keeps the data. */
  ownerEmail: string | null;
}

interface SessionManagerDependencies {
  database: Database;
  secretStorage: SecretStorage;
  logger: Logger;
}

/** Holds the token, which counts only while its account owns the local data. */
export class SessionManager {
  readonly store = createStore<AccountState>(() => ({
    email: null,
    needsSignIn: false,
    ownerEmail: null,
  }));
  /** Emits after a session began or ended. */
  readonly changes = new EventEmitter<void>();
  private owner: DataOwner | null = null;
  private session: Session | null = null;
  private abortController = new AbortController();

  constructor(private readonly dependencies: SessionManagerDependencies) {}

  async loadSession(): Promise<void> {
    this.owner = await this.dependencies.database.runQuery(readDataOwner);
    if (this.owner) this.publishSession(await this.readStoredSession(this.owner));
  }

  getSession(): Session | null {
    return this.session;
  }

  getOwner(): DataOwner | null {
    return this.owner;
  }

  /** Ends the current session when `transaction` commits. */
  async changeOwner(transaction: Transaction, owner: DataOwner | null): Promise<void> {
    await replaceDataOwner(transaction, owner);
    transaction.runAfterCommit(() => {
      this.owner = owner;
      this.publishSession(null);
    });
  }

  async saveSession(session: StoredSession): Promise<void> {
    await this.dependencies.secretStorage.setItem(SESSION_KEY, JSON.stringify(session));
    this.publishSession(session);
  }

  async clearSession(): Promise<void> {
    await this.dependencies.secretStorage.removeItem(SESSION_KEY);
    this.publishSession(null);
  }

  /** Does nothing when another session has replaced `session`. */
  async expireSession(session: Session): Promise<void> {
    const { secretStorage, logger } = this.dependencies;
    if (session !== this.session) return;
    const expiredSession = { accountId: session.accountId, token: null };
    this.publishSession(expiredSession);
    await secretStorage
      .setItem(SESSION_KEY, JSON.stringify(expiredSession))
      .catch((error) => logger.warn("Removing the refused token failed", error));
  }

  /** Unreadable secure storage must not prevent a launch, so it counts as an expired session. */
  private async readStoredSession({ accountId }: DataOwner): Promise<StoredSession | null> {
    try {
      const json = await this.dependencies.secretStorage.getItem(SESSION_KEY);
      return json === null ? null : storedSessionSchema.parse(JSON.parse(json));
    } catch {
      return { accountId, token: null };
    }
  }

  private publishSession(storedSession: StoredSession | null): void {
    this.abortController.abort();
    this.abortController = new AbortController();
    const { signal } = this.abortController;
    const owned = storedSession?.accountId === this.owner?.accountId ? storedSession : null;
    const ownerEmail = this.owner?.email ?? null;
    this.session = owned?.token ? { accountId: owned.accountId, token: owned.token, signal } : null;
    this.store.setState({
      email: owned ? ownerEmail : null,
      needsSignIn: owned?.token === null,
      ownerEmail,
    });
    this.changes.emit();
  }
}
