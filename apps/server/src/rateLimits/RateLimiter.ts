import type { HttpBindings } from "@hono/node-server";
import type { MiddlewareHandler } from "hono";
import ipaddr from "ipaddr.js";
import type { Pool } from "pg";
import proxyAddress from "proxy-addr";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";
import { HttpError } from "../common/HttpError";

export interface RateLimitRule {
  /** Unique among rules; it prefixes the stored keys. */
  name: string;
  maxRequestCount: number;
  windowSeconds: number;
}

/** Returns an IPv4 address as it is, and the /64 of an IPv6 address, which one client controls. */
function getClientNetwork(address: string): string {
  if (!ipaddr.isValid(address)) return "unknown";
  const parsedAddress = ipaddr.process(address);
  return parsedAddress instanceof ipaddr.IPv6
    ? parsedAddress.parts.slice(0, 4).join(":")
    : parsedAddress.toString();
}

/** Counts requests in PostgreSQL, so that the limits hold across processes. */
export class RateLimiter {
  constructor(
    private readonly pool: Pool,
    /** Addresses or CIDR ranges whose X-Forwarded-For header is trusted. */
    private readonly trustedProxies: string[],
  ) {}

  /** Counts one request for `key`, and throws a 429 `HttpError` when that exceeds `rule`. */
  async countRequest(rule: RateLimitRule, key: string): Promise<void> {
    const limiter = new RateLimiterPostgres({
      storeClient: this.pool,
      storeType: "pool",
      tableName: "rate_limits",
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: rule.name,
      points: rule.maxRequestCount,
      duration: rule.windowSeconds,
    });
    try {
      await limiter.consume(key);
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      const delaySeconds = Math.max(1, Math.ceil(error.msBeforeNext / 1000));
      throw new HttpError(429, "rate_limited", `Rate limit exceeded; retry in ${delaySeconds} s`, {
        "Retry-After": String(delaySeconds),
      });
    }
  }

  limitByIpAddress(rule: RateLimitRule): MiddlewareHandler {
    const isTrustedProxy = proxyAddress.compile(this.trustedProxies);
    return async (context, next) => {
      const { incoming } = context.env as HttpBindings;
      await this.countRequest(rule, getClientNetwork(proxyAddress(incoming, isTrustedProxy)));
      await next();
    };
  }
}
