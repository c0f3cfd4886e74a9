import { gunzipSync } from "node:zlib";
import type { HttpClient } from "@joinery/api-client/createHttpClient";

export interface TransportRequest {
  method: string;
  url: string;
  token: string | undefined;
  headers: Record<string, unknown>;
  /** Parsed JSON, or the bytes of an upload. */
  // biome-ignore lint/suspicious/noExplicitAny: the body's shape depends on the route.
  body: any;
}

export type TransportResponse =
  | { status: number; data?: unknown; headers?: Record<string, string> }
  | { errorCode: "ERR_NETWORK" | "ETIMEDOUT" | "ERR_CANCELED" };

export type Transport = (request: TransportRequest) => Promise<TransportResponse>;

export const NETWORK_FAILURE = { errorCode: "ERR_NETWORK" } as const;

export function createErrorResponse(status: number, code = "error", headers = {}) {
  return { status, headers, data: { error: { code, message: code } } };
}

/** Returns an axios adapter that replaces the socket, so that the real clients run above it. */
export function createTransportAdapter(transport: Transport): HttpClient["defaults"]["adapter"] {
  return async (config) => {
    const result = await new Promise<TransportResponse>((resolve, reject) => {
      config.signal?.addEventListener?.("abort", () => resolve({ errorCode: "ERR_CANCELED" }));
      const isCompressed = config.headers.get("Content-Encoding") === "gzip";
      const data = isCompressed ? gunzipSync(config.data).toString() : config.data;
      transport({
        method: String(config.method).toUpperCase(),
        url: String(config.url),
        token: config.headers.get("Authorization")?.toString().replace("Bearer ", ""),
        headers: config.headers.toJSON(),
        body: typeof data === "string" ? JSON.parse(data) : data,
      }).then(resolve, reject);
    });
    if ("errorCode" in result)
      throw Object.assign(new Error(result.errorCode), { code: result.errorCode });
    const response = { data: undefined, headers: {}, statusText: "", config, ...result };
    if (result.status >= 400) throw Object.assign(new Error(`HTTP ${result.status}`), { response });
    return response;
  };
}
