import { hash, randomInt } from "node:crypto";
import { setTimeout } from "node:timers/promises";
import type { Logger } from "pino";
import type { RequestLease } from "../admission/AdmissionController";
import type { RateLimiter, RateLimitRule } from "../admission/RateLimiter";
import { MINUTE_MS } from "../common/durations";
import { HttpError } from "../common/HttpError";
import type { CodeMessage, CodePurpose, Mailer } from "../mail/Mailer";
import type { CodeRequester, SignInCodeRepository } from "./SignInCodeRepository";

export const CODE_LIFETIME_MINUTES = 10;
const MAX_CODE_ATTEMPT_COUNT = 5;
/** Shorter than the app's request timeout. */
const DEFAULT_MAIL_WAIT_MS = 8_000;

const HOURLY = { windowSeconds: 3_600 };
const DAILY = { windowSeconds: 86_400 };

/** A requester's limits are below a third of the address's, so that it cannot exhaust those. */
const RULES = {
  codesPerNetwork: { name: "code_ip", maxPointCount: 60, ...HOURLY },
  hourlyCodesPerRequester: { name: "code_requester_hour", maxPointCount: 5, ...HOURLY },
  dailyCodesPerRequester: { name: "code_requester_day", maxPointCount: 10, ...DAILY },
  codesPerEmail: { name: "code_email_day", maxPointCount: 35, ...DAILY },
  guessesPerRequester: { name: "guess_requester_day", maxPointCount: 30, ...DAILY },
  /** Any 24 hours overlap two windows at most, so the success probability is at most 0.019%. */
  guessesPerEmail: { name: "guess_email_day", maxPointCount: 95, ...DAILY },
} satisfies Record<string, RateLimitRule>;

type Counter = [rule: RateLimitRule, key: string];

interface SignInCodeServiceDependencies {
  repository: SignInCodeRepository;
  rateLimiter: RateLimiter;
  mailer: Mailer;
  /** How long `sendCode` waits for the SMTP server's acknowledgment. */
  mailWaitMs?: number;
  logger: Logger;
  getTimeMs(): number;
}

function computeHash(...parts: string[]): string {
  return hash("sha256", parts.join(":"));
}

function identifyRequester(email: string, clientNetwork: string): CodeRequester {
  return { email, requesterHash: computeHash(email, clientNetwork) };
}

function createInvalidCodeError(): HttpError {
  return new HttpError(400, "invalid_code", "The code is wrong, used or expired");
}

/**
 * Only the network that requested a code can invalidate it, by a newer code or by wrong attempts.
 * Any network can redeem it, because a phone changes networks.
 */
export class SignInCodeService {
  constructor(private readonly dependencies: SignInCodeServiceDependencies) {}

  /** Reads no account, so the response cannot reveal whether `email` has one. */
  async sendCode(email: string, purpose: CodePurpose, lease: RequestLease): Promise<void> {
    const {
      repository,
      rateLimiter,
      getTimeMs,
      mailWaitMs = DEFAULT_MAIL_WAIT_MS,
    } = this.dependencies;
    const requester = identifyRequester(email, lease.clientNetwork);
    const counters: Counter[] = [
      [RULES.hourlyCodesPerRequester, requester.requesterHash],
      [RULES.dailyCodesPerRequester, requester.requesterHash],
      [RULES.codesPerEmail, computeHash(email)],
    ];
    const code = String(randomInt(1_000_000)).padStart(6, "0");
    // The message can reach the user before the SMTP server acknowledges it, so the code is stored first.
    const codeId = await lease.runExclusively(async () => {
      await rateLimiter.consumePoints(RULES.codesPerNetwork, lease.clientNetwork);
      for (const counter of counters) await rateLimiter.consumePoints(...counter);
      const expiresAt = new Date(getTimeMs() + CODE_LIFETIME_MINUTES * MINUTE_MS);
      return repository.insertCode(requester, computeHash(email, code), expiresAt);
    });
    const message: CodeMessage = { email, code, purpose, lifetimeMinutes: CODE_LIFETIME_MINUTES };
    const delivery = this.dependencies.mailer.sendSignInCode(message).then(
      () => repository.deleteEarlierCodes(requester, codeId),
      (error) => this.handleMailFailure(error, codeId, counters),
    );
    // After `mailWaitMs`, the request succeeds and `delivery` continues in the background.
    await Promise.race([delivery, setTimeout(mailWaitMs, undefined, { ref: false })]);
  }

  /** Consumes `code`, or throws 400 or 429. */
  async redeemCode(email: string, code: string, clientNetwork: string): Promise<void> {
    const { repository, rateLimiter, getTimeMs } = this.dependencies;
    const requester = identifyRequester(email, clientNetwork);
    const time = new Date(getTimeMs());
    const validCodes = await repository.recordAttempt(requester, time, MAX_CODE_ATTEMPT_COUNT);
    // An attempt is one guess at each valid code.
    const guessCount = validCodes.length;
    if (guessCount === 0) throw createInvalidCodeError();
    const counters: Counter[] = [
      [RULES.guessesPerRequester, requester.requesterHash],
      [RULES.guessesPerEmail, computeHash(email)],
    ];
    for (const counter of counters) await rateLimiter.consumePoints(...counter, guessCount);

    const codeHash = computeHash(email, code);
    const match = validCodes.find((validCode) => validCode.codeHash === codeHash);
    if (!match || !(await repository.deleteCode(match.id))) throw createInvalidCodeError();
    for (const counter of counters) await rateLimiter.restorePoints(...counter, guessCount);
  }

  deleteExpiredCodes(): Promise<void> {
    const { repository, getTimeMs } = this.dependencies;
    return repository.deleteCodesExpiredAt(new Date(getTimeMs()));
  }

  /** Restores `counters`, so that retries during an SMTP outage do not block sign-in after it. */
  private async handleMailFailure(
    error: unknown,
    codeId: number,
    counters: Counter[],
  ): Promise<never> {
    const { repository, rateLimiter, logger } = this.dependencies;
    logger.error({ error }, "Sending a sign-in code failed");
    await repository.deleteCode(codeId);
    for (const counter of counters) await rateLimiter.restorePoints(...counter);
    throw new HttpError(502, "mail_failed", "The SMTP server did not accept the message");
  }
}
