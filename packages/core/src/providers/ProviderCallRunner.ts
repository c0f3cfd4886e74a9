import type { NetworkStatus } from "@joinery/platform/networkStatus";
import {
  type DeviceEngineId,
  PROVIDER_NAMES,
  type ProviderId,
} from "@joinery/shared/providers/catalog";
import { AAC_TIMEOUT_MS, PROVIDER_TIMEOUT_MS } from "@joinery/shared/providers/limits";
import { ProviderFailure } from "@joinery/shared/providers/ProviderFailure";
import { runAbortable } from "@joinery/shared/runAbortable";
import type { Logger } from "../common/createLogger";
import { UserError } from "../common/UserError";
import { classifyError, createProviderError, type ProviderErrorCode } from "./ProviderError";
import type { ProviderKeys } from "./ProviderKeys";

interface Dependencies {
  providerKeys: ProviderKeys;
  networkStatus: NetworkStatus;
  logger: Logger;
}

interface CallOptions {
  displayName: string;
  provider?: ProviderId;
  keyRevision?: number;
  timeoutMs?: number;
  signal: AbortSignal | undefined;
}

type Operation<Result, Extra = unknown> = (
  call: { signal: AbortSignal } & Extra,
) => Promise<Result>;

/** These are reported as "Offline" when the device has no connection by then. */
const CONNECTION_CODES: readonly ProviderErrorCode[] = [
  "server_unavailable",
  "download_failed",
  "provider_timeout",
];

/**
 * Every call to a provider, device engine or the AAC encoder runs through this class. Its methods
 * reject with a `ProviderError`, or with a `UserError` that the operation itself threw.
 */
export class ProviderCallRunner {
  constructor(private readonly dependencies: Dependencies) {}

  /** Requires a connection, then the provider's key, and times out after 30 s. */
  runProviderCall<Result>(
    provider: ProviderId,
    operation: Operation<Result, { apiKey: string }>,
    signal?: AbortSignal,
  ): Promise<Result> {
    const { providerKeys } = this.dependencies;
    const displayName = PROVIDER_NAMES[provider];
    const keyRevision = providerKeys.revisionStore.getState()[provider];
    const options = { displayName, provider, keyRevision, timeoutMs: PROVIDER_TIMEOUT_MS, signal };
    return this.runCall(options, async (call) => {
      this.assertOnline(displayName);
      const apiKey = await providerKeys.readKey(provider);
      if (!apiKey) throw createProviderError("missing_key", displayName, provider, keyRevision);
      if (call.signal.aborted) throw new ProviderFailure("canceled");
      return operation({ signal: call.signal, apiKey });
    });
  }

  /** Has no timeout: a language pack downloads slowly, and the system sheet waits for the user. */
  runDeviceCall<Result>(
    engine: DeviceEngineId,
    operation: Operation<Result>,
    signal?: AbortSignal,
  ): Promise<Result> {
    return this.runCall({ displayName: PROVIDER_NAMES[engine], signal }, operation);
  }

  /** Requires a connection but no key. */
  runEncoderCall<Result>(operation: Operation<Result>, signal?: AbortSignal): Promise<Result> {
    const displayName = "AAC export";
    return this.runCall({ displayName, timeoutMs: AAC_TIMEOUT_MS, signal }, (call) => {
      this.assertOnline(displayName);
      return operation(call);
    });
  }

  private assertOnline(displayName: string): void {
    if (!this.dependencies.networkStatus.isOnline())
      throw createProviderError("offline", displayName);
  }

  private async runCall<Result>(
    options: CallOptions,
    operation: Operation<Result>,
  ): Promise<Result> {
    const { networkStatus, logger } = this.dependencies;
    try {
      return await runAbortable(({ signal }) => operation({ signal }), options);
    } catch (error) {
      if (error instanceof UserError) throw error;
      const code = classifyError(error);
      if (code === "unexpected") logger.error(`Call to ${options.displayName} failed`, error);
      const isOffline = CONNECTION_CODES.includes(code) && !networkStatus.isOnline();
      throw createProviderError(
        isOffline ? "offline" : code,
        options.displayName,
        options.provider,
        options.keyRevision,
      );
    }
  }
}
