import { type AbortableCall, AbortError, runAbortable } from "@joinery/shared/runAbortable";
import type { AxiosRequestConfig } from "axios";
import { ApiError } from "./ApiError";
import type { HttpClient } from "./createHttpClient";

export const REQUEST_TIMEOUT_MS = 10_000;

export interface Credentials {
  token: string;
  /** Cancels the request. */
  signal?: AbortSignal;
}

interface RequestOptions extends Partial<Credentials> {
  /** With `inactivity`, the timeout restarts whenever bytes are sent or received. */
  timeoutMode?: "total" | "inactivity";
}

/**
 * Returns the response body. The timeout is an abort timer, because axios's own `timeout` limits
 * the total duration under XMLHttpRequest and the idle time under Node.
 */
export async function sendRequest<Body = unknown>(
  httpClient: HttpClient,
  config: AxiosRequestConfig,
  { token, signal, timeoutMode = "total" }: RequestOptions = {},
): Promise<Body> {
  async function executeRequest(call: AbortableCall): Promise<Body> {
    const restartTimeout = (): void => call.restartTimeout(REQUEST_TIMEOUT_MS);
    const response = await httpClient.request<Body>({
      ...config,
      ...(timeoutMode === "inactivity" && {
        onUploadProgress: restartTimeout,
        onDownloadProgress: restartTimeout,
      }),
      headers: { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) },
      signal: call.signal,
    });
    return response.data;
  }
  try {
    return await runAbortable(executeRequest, { timeoutMs: REQUEST_TIMEOUT_MS, signal });
  } catch (error) {
    throw error instanceof AbortError ? new ApiError({ code: error.reason }) : error;
  }
}
