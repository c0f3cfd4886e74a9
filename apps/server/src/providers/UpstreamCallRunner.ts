import type { ProviderId } from "@joinery/shared/providers/catalog";
import { PROVIDER_TIMEOUT_MS } from "@joinery/shared/providers/limits";
import {
  ProviderFailure,
  type ProviderFailureCode,
} from "@joinery/shared/providers/ProviderFailure";
import { PROVIDER_KEY_HEADER, providerKeySchema } from "@joinery/shared/providers/payloads";
import { APICallError } from "ai";
import type { HonoRequest } from "hono";
import type { ContentfulStatusCode } from "hono/utils/http-status";
import type { Logger } from "pino";
import { assertClientConnected, HttpError } from "../common/HttpError";
import { classifyErrorResponse } from "./classifyErrorResponse";
import type { ProviderSettings } from "./providerSettings";
import type { UpstreamCall } from "./upstreamCall";

/** Other failures are 424. None is 401, which tells the app that its session has ended. */
const STATUSES_BY_CODE: Partial<Record<ProviderFailureCode, ContentfulStatusCode>> = {
  provider_rate_limited: 429,
  provider_unavailable: 502,
  provider_timeout: 504,
};

/** Runs a provider call with the request's key, and converts its failure to an `HttpError`. */
export class UpstreamCallRunner {
  constructor(private readonly dependencies: ProviderSettings & { logger: Logger }) {}

  async runCall<Result>(
    request: HonoRequest,
    provider: ProviderId,
    operation: (call: UpstreamCall) => Promise<Result>,
  ): Promise<Result> {
    const { providerBaseUrls, providerTimeoutMs = PROVIDER_TIMEOUT_MS } = this.dependencies;
    const apiKey = providerKeySchema.safeParse(request.header(PROVIDER_KEY_HEADER)).data;
    if (!apiKey) {
      throw new HttpError(400, "invalid_request", `${PROVIDER_KEY_HEADER}: missing or malformed`);
    }
    const disconnectSignal = request.raw.signal;
    const timeoutSignal = AbortSignal.timeout(providerTimeoutMs);
    const signal = AbortSignal.any([disconnectSignal, timeoutSignal]);
    try {
      return await operation({ apiKey, baseUrls: providerBaseUrls, signal });
    } catch (error) {
      assertClientConnected(disconnectSignal);
      const code = timeoutSignal.aborted ? "provider_timeout" : this.classifyError(provider, error);
      // A provider's own message can quote the key or the text, so it is never passed on.
      throw new HttpError(
        STATUSES_BY_CODE[code] ?? 424,
        code,
        `Call to ${provider} failed: ${code}`,
      );
    }
  }

  private classifyError(provider: ProviderId, error: unknown): ProviderFailureCode {
    if (error instanceof ProviderFailure) return error.code;
    if (APICallError.isInstance(error) && error.statusCode && error.statusCode >= 400) {
      return classifyErrorResponse(provider, error.statusCode, error.responseBody ?? "");
    }
    this.dependencies.logger.warn({ provider, error }, "Provider sent no usable response");
    return "provider_unavailable";
  }
}
