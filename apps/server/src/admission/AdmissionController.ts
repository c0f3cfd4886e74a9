import { performance } from "node:perf_hooks";
import { setTimeout } from "node:timers/promises";
import pLimit, { type LimitFunction } from "p-limit";
import { createRateLimitError, HttpError } from "../common/HttpError";

const RESOURCES = ["requestCount", "memoryBytes", "temporaryFileBytes", "exportCount"] as const;

type Resource = (typeof RESOURCES)[number];
type ResourceAmounts = Record<Resource, number>;

export interface AdmissionLimits {
  /** A network may use half of the capacity that other networks do not use. */
  process: ResourceAmounts;
  /** A client is an account, or the signed-out requests of one network. */
  client: ResourceAmounts;
  networkConnectionCount: number;
}

const MEBIBYTE = 1024 * 1024;
const RETRY_DELAY_SECONDS = 5;
const TIMER_RESOLUTION_MS = 1;
/** Less than the default size of the connection pool. */
const MAX_NETWORK_CONCURRENCY = 8;

export const DEFAULT_ADMISSION_LIMITS: AdmissionLimits = {
  process: {
    requestCount: 1_024,
    memoryBytes: 192 * MEBIBYTE,
    temporaryFileBytes: 4_096 * MEBIBYTE,
    exportCount: 32,
  },
  client: {
    requestCount: 64,
    memoryBytes: 64 * MEBIBYTE,
    temporaryFileBytes: 256 * MEBIBYTE,
    exportCount: 2,
  },
  networkConnectionCount: 1_024,
};

/** The requests in progress of one network or one client. */
interface Scope {
  key: string;
  usage: ResourceAmounts;
}

interface NetworkScope extends Scope {
  limitConcurrency: LimitFunction;
}

interface ClientScope extends Scope {
  lastOperation: Promise<unknown>;
  /** The earliest `performance.now()` at which the next exclusive operation starts. */
  nextStartTime: number;
}

interface AdmissionState {
  limits: AdmissionLimits;
  processUsage: ResourceAmounts;
  networks: Map<string, NetworkScope>;
  clients: Map<string, ClientScope>;
}

function createEmptyUsage(): ResourceAmounts {
  return { requestCount: 0, memoryBytes: 0, temporaryFileBytes: 0, exportCount: 0 };
}

/** Keeps `lastOperation` from rejecting and from retaining a result. */
function ignoreOutcome(): void {}

/** Postpones the client's next operation by twice the event loop's active time during this one. */
async function runMeteredOperation<Result>(
  client: ClientScope,
  operation: () => Promise<Result>,
): Promise<Result> {
  const startTime = Math.max(client.nextStartTime, performance.now());
  const startUtilization = performance.eventLoopUtilization();
  try {
    return await operation();
  } finally {
    client.nextStartTime =
      startTime + 2 * performance.eventLoopUtilization(startUtilization).active;
  }
}

/** The resources that one request has reserved. Past a limit, its methods throw 429 or 503. */
class RequestLease {
  private readonly usage = createEmptyUsage();
  private readonly network: NetworkScope;
  private client: ClientScope | undefined;

  constructor(
    private readonly state: AdmissionState,
    readonly clientNetwork: string,
  ) {
    this.network = state.networks.get(clientNetwork) ?? {
      key: clientNetwork,
      usage: createEmptyUsage(),
      limitConcurrency: pLimit(MAX_NETWORK_CONCURRENCY),
    };
    this.assertNetworkCapacity("requestCount", 1);
    state.networks.set(clientNetwork, this.network);
    this.setUsage("requestCount", 1);
  }

  /** Must precede the other methods, which otherwise attribute the request to a signed-out client. */
  assignAccount(accountId: string): void {
    this.assignClient(`account:${accountId}`);
  }

  /** Replaces this request's reservation of `resource`. A reduction always succeeds. */
  reserveResource(resource: Resource, amount: number): void {
    this.assertClientCapacity(resource, amount);
    // The network's limit decreases when other networks reserve, so it applies to increases only.
    if (amount > this.usage[resource]) this.assertNetworkCapacity(resource, amount);
    this.setUsage(resource, amount);
  }

  assertClientCapacity(resource: Resource, amount: number): void {
    if (this.getConcurrentUsage(resource) + amount > this.state.limits.client[resource]) {
      throw createRateLimitError(resource, RETRY_DELAY_SECONDS);
    }
  }

  /** Returns the amount that the client's other requests have reserved. */
  getConcurrentUsage(resource: Resource): number {
    return this.getClient().usage[resource] - this.usage[resource];
  }

  /**
   * Serializes the client's CPU-bound and database work, so that it occupies at most one pooled
   * connection and half of the event loop. `operation` must not wait for the client's socket or call
   * this method.
   */
  runExclusively<Result>(operation: () => Promise<Result>): Promise<Result> {
    const client = this.getClient();
    const result = client.lastOperation.then(async () => {
      const delayMs = client.nextStartTime - performance.now();
      if (delayMs >= TIMER_RESOLUTION_MS) await setTimeout(delayMs);
      return this.network.limitConcurrency(() => runMeteredOperation(client, operation));
    });
    client.lastOperation = result.then(ignoreOutcome, ignoreOutcome);
    return result;
  }

  releaseResources(): void {
    for (const resource of RESOURCES) this.setUsage(resource, 0);
    if (this.network.usage.requestCount === 0) this.state.networks.delete(this.network.key);
    if (this.client?.usage.requestCount === 0) this.state.clients.delete(this.client.key);
  }

  private assertNetworkCapacity(resource: Resource, amount: number): void {
    const { limits, processUsage } = this.state;
    const otherNetworksUsage = processUsage[resource] - this.network.usage[resource];
    const networkLimit = (limits.process[resource] - otherNetworksUsage) / 2;
    if (amount > networkLimit) {
      throw new HttpError(503, "server_busy", `The process's ${resource} limit is reached`, {
        "Retry-After": String(RETRY_DELAY_SECONDS),
      });
    }
    if (this.network.usage[resource] - this.usage[resource] + amount > networkLimit) {
      throw createRateLimitError(resource, RETRY_DELAY_SECONDS);
    }
  }

  private setUsage(resource: Resource, amount: number): void {
    const delta = amount - this.usage[resource];
    this.usage[resource] = amount;
    this.state.processUsage[resource] += delta;
    this.network.usage[resource] += delta;
    if (this.client) this.client.usage[resource] += delta;
  }

  private getClient(): ClientScope {
    return this.client ?? this.assignClient(`signedOut:${this.clientNetwork}`);
  }

  private assignClient(key: string): ClientScope {
    const client = this.state.clients.get(key) ?? {
      key,
      usage: createEmptyUsage(),
      lastOperation: Promise.resolve(),
      nextStartTime: 0,
    };
    if (client.usage.requestCount >= this.state.limits.client.requestCount) {
      throw createRateLimitError("requestCount", RETRY_DELAY_SECONDS);
    }
    client.usage.requestCount += 1;
    this.state.clients.set(key, client);
    this.client = client;
    return client;
  }
}

export type { RequestLease };

/** Bounds the resources of the requests in progress, per process, network and client. */
export class AdmissionController {
  private readonly state: AdmissionState;

  constructor(limits = DEFAULT_ADMISSION_LIMITS) {
    this.state = {
      limits,
      processUsage: createEmptyUsage(),
      networks: new Map(),
      clients: new Map(),
    };
  }

  /** The caller calls `releaseResources` once. */
  admitRequest(clientNetwork: string): RequestLease {
    return new RequestLease(this.state, clientNetwork);
  }
}
