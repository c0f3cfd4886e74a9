import type { HttpBindings } from "@hono/node-server";
import type { Context, MiddlewareHandler } from "hono";
import ipaddr from "ipaddr.js";
import type { Pool } from "pg";
import proxyAddress from "proxy-addr";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { HttpError } from "../common/HttpError";

const CONCURRENCY_RETRY_DELAY_SECONDS = 10;

export interface RateLimitRule {
  /** Unique among rules; it prefixes the stored keys. */
  name: string;
  maxRequestCount: number;
  windowSeconds: number;
}

function createRateLimitError(delaySeconds: number): HttpError {
  return new HttpError(429, "rate_limited", `Rate limit exceeded; retry in ${delaySeconds} s`, {
    "Retry-After": String(delaySeconds),
  });
}

/** Counts requests in PostgreSQL, so that the limits hold across processes. */
export class RateLimiter {
  private readonly isTrustedProxy: ReturnType<typeof proxyAddress.compile>;

  /** `trustedProxies` lists the addresses or CIDR ranges whose X-Forwarded-For header counts. */
  constructor(
    private readonly pool: Pool,
    trustedProxies: string[],
  ) {
    this.isTrustedProxy = proxyAddress.compile(trustedProxies);
  }

  /** Counts one request for `key`, and throws a 429 `HttpError` when that exceeds `rule`. */
  async countRequest(rule: RateLimitRule, key: string): Promise<void> {
    try {
      await this.createCounter(rule).consume(key);
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      throw createRateLimitError(Math.max(1, Math.ceil(error.msBeforeNext / 1000)));
    }
  }

  /** Reverts one `countRequest`. */
  async uncountRequest(rule: RateLimitRule, key: string): Promise<void> {
    await this.createCounter(rule).reward(key);
  }

  limitByIpAddress(rule: RateLimitRule): MiddlewareHandler {
    return async (context, next) => {
      await this.countRequest(rule, this.getClientNetwork(context));
      await next();
    };
  }

  /** Counts in this process only, because it divides this process's memory among clients. */
  limitConcurrencyByIpAddress(maxRequestCount: number): MiddlewareHandler {
    const requestsByNetwork = new Map<string, Set<Context>>();
    return async (context, next) => {
      const network = this.getClientNetwork(context);
      const requests = requestsByNetwork.get(network) ?? new Set();
      if (requests.size >= maxRequestCount) {
        throw createRateLimitError(CONCURRENCY_RETRY_DELAY_SECONDS);
      }
      requestsByNetwork.set(network, requests.add(context));
      try {
        await next();
      } finally {
        requests.delete(context);
        if (requests.size === 0) requestsByNetwork.delete(network);
      }
    };
  }

  /** Returns an IPv4 address as it is, and the /64 of an IPv6 address, which one client controls. */
  private getClientNetwork(context: Context): string {
    const address = proxyAddress((context.env as HttpBindings).incoming, this.isTrustedProxy);
    if (!ipaddr.isValid(address)) return "unknown";
    const parsedAddress = ipaddr.process(address);
    return parsedAddress instanceof ipaddr.IPv6
      ? parsedAddress.parts.slice(0, 4).join(":")
      : parsedAddress.toString();
  }

  private createCounter(rule: RateLimitRule): RateLimiterPostgres {
    return new RateLimiterPostgres({
      storeClient: this.pool,
      storeType: "pool",
      tableName: "rate_limits",
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: rule.name,
      points: rule.maxRequestCount,
      duration: rule.windowSeconds,
    });
  }
}
