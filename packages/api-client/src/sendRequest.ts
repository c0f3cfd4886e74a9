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
  if (signal?.aborted) throw new ApiError({ code: "canceled" });
  const controller = new AbortController();
  const abortRequest = (): void => controller.abort();
  let timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  let isSettled = false;
  const restartTimer = (): void => {
    clearTimeout(timer);
    // axios throttles progress events, so the last one can arrive after the response.
    if (!isSettled) timer = setTimeout(abortRequest, REQUEST_TIMEOUT_MS);
  };
  signal?.addEventListener("abort", abortRequest);
  try {
    const response = await httpClient.request<Body>({
      ...config,
      ...(timeoutMode === "inactivity" && {
        onUploadProgress: restartTimer,
        onDownloadProgress: restartTimer,
      }),
      headers: { ...config.headers, ...(token && { Authorization: `Bearer ${token}` }) },
      signal: controller.signal,
    });
    return response.data;
  } catch (error) {
    const isTimeout = controller.signal.aborted && !signal?.aborted;
    throw isTimeout ? new ApiError({ code: "timeout" }) : error;
  } finally {
    isSettled = true;
    clearTimeout(timer);
    signal?.removeEventListener("abort", abortRequest);
  }
}
