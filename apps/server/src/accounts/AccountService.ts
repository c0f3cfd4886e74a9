import { hash, randomBytes } from "node:crypto";
import type { VerifyResponse } from "@joinery/shared/authPayloads";
import { DAY_MS, HOUR_MS } from "../common/durations";
import { createUnauthorizedError } from "../common/HttpError";
import type { MediaFileStore } from "../storage/MediaFileStore";
import type { AccountRepository, Session } from "./AccountRepository";

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
/** `lastUsedAt` is updated at most this often, so that most requests write nothing. */
const SESSION_RENEWAL_INTERVAL_MS = HOUR_MS;

interface AccountServiceDependencies {
  repository: AccountRepository;
  mediaFiles: MediaFileStore;
  getTimeMs(): number;
}

function hashToken(token: string): string {
  return hash("sha256", token);
}

export class AccountService {
  constructor(private readonly dependencies: AccountServiceDependencies) {}

  /** Creates the account at the address's first sign-in. The caller has redeemed a code for `email`. */
  async createSession(email: string): Promise<VerifyResponse> {
    const { repository, getTimeMs } = this.dependencies;
    const token = randomBytes(32).toString("base64url");
    const accountId = await repository.createSession(
      email,
      hashToken(token),
      new Date(getTimeMs()),
    );
    return { token, accountId };
  }

  async authenticateToken(token: string): Promise<Session> {
    const { repository, getTimeMs } = this.dependencies;
    const session = await repository.findSession(hashToken(token));
    if (!session) throw createUnauthorizedError();
    const idleTimeMs = getTimeMs() - session.lastUsedAt.getTime();
    if (idleTimeMs >= SESSION_IDLE_TIMEOUT_MS) throw createUnauthorizedError();
    if (idleTimeMs >= SESSION_RENEWAL_INTERVAL_MS) {
      await repository.renewSession(session.tokenHash, new Date(getTimeMs()));
    }
    return session;
  }

  revokeSession({ tokenHash }: Session): Promise<void> {
    return this.dependencies.repository.deleteSession(tokenHash);
  }

  deleteAccount(accountId: string): Promise<void> {
    const { repository, mediaFiles } = this.dependencies;
    return repository.deleteAccount(accountId, () => mediaFiles.deleteAccountFiles(accountId));
  }

  /** Returns false if `email` has no account. The caller has redeemed a code for `email`. */
  async deleteAccountByEmail(email: string): Promise<boolean> {
    const accountId = await this.dependencies.repository.findAccountId(email);
    if (accountId) await this.deleteAccount(accountId);
    return accountId !== undefined;
  }

  async deleteExpiredSessions(): Promise<void> {
    const { repository, getTimeMs } = this.dependencies;
    await repository.deleteSessionsUnusedSince(new Date(getTimeMs() - SESSION_IDLE_TIMEOUT_MS));
  }
}
