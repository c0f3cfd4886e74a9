import { hash, randomBytes, randomInt } from "node:crypto";
import type { VerifyResponse } from "@joinery/shared/authPayloads";
import type { Logger } from "pino";
import type { RateLimiter, RateLimitRule } from "../admission/RateLimiter";
import { DAY_MS, HOUR_MS, MINUTE_MS } from "../common/durations";
import { createUnauthorizedError, HttpError } from "../common/HttpError";
import type { Mailer } from "../mail/Mailer";
import type { MediaFileStore } from "../media/MediaFileStore";
import type { AccountRepository, Session } from "./AccountRepository";

const CODE_LIFETIME_MINUTES = 10;
const MAX_CODE_ATTEMPT_COUNT = 5;
const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
/** `lastUsedAt` is updated at most this often, so that most requests write nothing. */
const SESSION_RENEWAL_INTERVAL_MS = HOUR_MS;

const CODE_RULES_PER_EMAIL: RateLimitRule[] = [
  { name: "code_email_hour", maxPointCount: 5, windowSeconds: 3_600 },
  { name: "code_email_day", maxPointCount: 10, windowSeconds: 86_400 },
];

interface AccountServiceDependencies {
  repository: AccountRepository;
  mediaFiles: MediaFileStore;
  rateLimiter: RateLimiter;
  mailer: Mailer;
  logger: Logger;
  getTimeMs(): number;
}

function computeHash(...parts: string[]): string {
  return hash("sha256", parts.join(":"));
}

export class AccountService {
  constructor(private readonly dependencies: AccountServiceDependencies) {}

  /** Reads no account, so the response cannot reveal whether `email` has one. */
  async sendCode(email: string): Promise<void> {
    const { repository, rateLimiter, mailer, logger, getTimeMs } = this.dependencies;
    const emailHash = computeHash(email);
    for (const rule of CODE_RULES_PER_EMAIL) await rateLimiter.consumePoints(rule, emailHash);
    const code = String(randomInt(1_000_000)).padStart(6, "0");
    // Sending first keeps the previous code valid when delivery fails.
    try {
      await mailer.sendSignInCode({ email, code, lifetimeMinutes: CODE_LIFETIME_MINUTES });
    } catch (error) {
      logger.error({ error }, "Sending a sign-in code failed");
      // Retries during an SMTP outage must not lock the address out after it.
      for (const rule of CODE_RULES_PER_EMAIL) await rateLimiter.restorePoints(rule, emailHash);
      throw new HttpError(502, "mail_failed", "The SMTP server did not accept the message");
    }
    const expiresAt = new Date(getTimeMs() + CODE_LIFETIME_MINUTES * MINUTE_MS);
    await repository.saveCode(email, computeHash(email, code), expiresAt);
  }

  /** Creates the account at the address's first sign-in. */
  async verifyCode(email: string, code: string): Promise<VerifyResponse> {
    const { repository, getTimeMs } = this.dependencies;
    const token = randomBytes(32).toString("base64url");
    const accountId = await repository.redeemCode({
      email,
      codeHash: computeHash(email, code),
      tokenHash: computeHash(token),
      time: new Date(getTimeMs()),
      maxAttemptCount: MAX_CODE_ATTEMPT_COUNT,
    });
    if (!accountId) throw new HttpError(400, "invalid_code", "The code is wrong, used or expired");
    return { token, accountId };
  }

  async authenticateToken(token: string): Promise<Session> {
    const { repository, getTimeMs } = this.dependencies;
    const session = await repository.findSession(computeHash(token));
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

  async deleteExpiredCredentials(): Promise<void> {
    const { repository, getTimeMs } = this.dependencies;
    await repository.deleteCodesExpiredAt(new Date(getTimeMs()));
    await repository.deleteSessionsUnusedSince(new Date(getTimeMs() - SESSION_IDLE_TIMEOUT_MS));
  }
}
