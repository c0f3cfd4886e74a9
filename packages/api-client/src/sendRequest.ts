import type { UploadBody } from "@joinery/platform/requestBody";
import { type AbortableCall, AbortError, runAbortable } from "@joinery/shared/runAbortable";
import type { AxiosRequestConfig, AxiosResponse } from "axios";
import { ApiError } from "./ApiError";
import type { HttpClient } from "./createHttpClient";

/** The longest time without progress. */
export const REQUEST_TIMEOUT_MS = 10_000;
/** 50 kbit/s, the slowest supported link. */
const MIN_BYTES_PER_SECOND = 6_250;
/** The largest TCP send buffer under Linux's default `tcp_wmem`. */
const MAX_BUFFERED_BYTES = 4 * 1024 * 1024;

export interface Credentials {
  token: string;
  /** Cancels the request. */
  signal?: AbortSignal;
}

interface RequestOptions extends Partial<Credentials> {
  /** An upper bound of the body's size. It applies until a progress event reports the size. */
  bodyByteCount?: number;
}

/**
 * An upload's progress events count bytes that entered the send buffer, and none is sent while it
 * drains. The whole body is assumed to be buffered, because React Native on Android reports a wrong
 * `loaded` and may send no event for a body that is buffered within 100 ms.
 */
function computeUploadTimeoutMs(bodyByteCount: number): number {
  const drainSeconds = Math.min(bodyByteCount, MAX_BUFFERED_BYTES) / MIN_BYTES_PER_SECOND;
  return REQUEST_TIMEOUT_MS + Math.floor(drainSeconds) * 1000;
}

/**
 * The timeout is an abort timer that every progress event restarts, because axios's own `timeout`
 * limits the total duration under XMLHttpRequest.
 */
export async function fetchResponse<Body = unknown>(
  httpClient: HttpClient,
  config: AxiosRequestConfig,
  { token, signal, bodyByteCount = 0 }: RequestOptions = {},
): Promise<AxiosResponse<Body>> {
  const executeRequest = (call: AbortableCall): Promise<AxiosResponse<Body>> =>
    httpClient.request<Body>({
      ...config,
      ...(bodyByteCount > 0 && {
        onUploadProgress: ({ total }) =>
          call.restartTimeout(computeUploadTimeoutMs(total ?? bodyByteCount)),
      }),
      // For a text response, Android's events carry no byte count.
      onDownloadProgress: () => call.restartTimeout(REQUEST_TIMEOUT_MS),
      headers: { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) },
      signal: call.signal,
    });
  try {
    const timeoutMs = computeUploadTimeoutMs(bodyByteCount);
    return await runAbortable(executeRequest, { timeoutMs, signal });
  } catch (error) {
    throw error instanceof AbortError ? new ApiError({ code: error.reason }) : error;
  }
}

/** Returns the response body. */
export async function sendRequest<Body = unknown>(
  httpClient: HttpClient,
  config: AxiosRequestConfig,
  options?: RequestOptions,
): Promise<Body> {
  return (await fetchResponse<Body>(httpClient, config, options)).data;
}

export function createUploadConfig({ data }: UploadBody, contentType: string): AxiosRequestConfig {
  // The default transform would serialize React Native's file reference as JSON.
  return { data, headers: { "Content-Type": contentType }, transformRequest: [] };
}
