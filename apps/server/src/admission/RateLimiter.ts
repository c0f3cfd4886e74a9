import { lt } from "drizzle-orm";
import type { MiddlewareHandler } from "hono";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { createRateLimitError } from "../common/HttpError";
import type { Database } from "../database/Database";
import { rateLimitsTable } from "../database/schema";

export interface RateLimitRule {
  /** Unique among rules; it prefixes the stored keys. */
  name: string;
  maxPointCount: number;
  windowSeconds: number;
}

/** Stores its counters in PostgreSQL, so that the limits apply across processes. */
export class RateLimiter {
  constructor(private readonly database: Database) {}

  /** Throws a 429 `HttpError` when the total for `key` exceeds `rule`. */
  async consumePoints(rule: RateLimitRule, key: string, pointCount = 1): Promise<void> {
    try {
      await this.createCounter(rule).consume(key, pointCount);
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      throw createRateLimitError(rule.name, Math.max(1, Math.ceil(error.msBeforeNext / 1000)));
    }
  }

  /** Reverts a `consumePoints` call. */
  async restorePoints(rule: RateLimitRule, key: string, pointCount = 1): Promise<void> {
    await this.createCounter(rule).reward(key, pointCount);
  }

  /** Consumes one point per request. */
  limitByNetwork(rule: RateLimitRule): MiddlewareHandler {
    return async (context, next) => {
      const lease = context.get("lease");
      await lease.runExclusively(() => this.consumePoints(rule, lease.clientNetwork));
      await next();
    };
  }

  /** Uses the system clock, as rate-limiter-flexible does. */
  async deleteExpiredCounters(): Promise<void> {
    await this.database.orm
      .delete(rateLimitsTable)
      .where(lt(rateLimitsTable.expiresAtMs, Date.now()));
  }

  private createCounter(rule: RateLimitRule): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: this.database.pool,
      storeType: "pool",
      tableName: "rate_limits",
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: rule.name,
      points: rule.maxPointCount,
      duration: rule.windowSeconds,
    });
  }
}
