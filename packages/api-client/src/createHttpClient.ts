import { errorPayloadSchema } from "@joinery/shared/errorPayload";
import axios, { AxiosError, type AxiosInstance } from "axios";
import type { z } from "zod";
import { ApiError } from "./ApiError";

export type HttpClient = AxiosInstance;

const CODES_WITHOUT_RESPONSE: Record<string, string> = {
  [AxiosError.ETIMEDOUT]: "timeout",
  [AxiosError.ERR_CANCELED]: "canceled",
};

/** Returns `invalid_response` for a body that is not the API's, such as a proxy's error page. */
function readErrorCode(body: unknown): string {
  try {
    const isBinary = body instanceof ArrayBuffer || body instanceof Uint8Array;
    return errorPayloadSchema.parse(isBinary ? JSON.parse(new TextDecoder().decode(body)) : body)
      .error.code;
  } catch {
    return "invalid_response";
  }
}

function convertAxiosError({ code, response }: AxiosError): ApiError {
  if (!response)
    return new ApiError({
      code: CODES_WITHOUT_RESPONSE[code ?? ""] ?? "network",
    });
  const retryAfterSeconds = Number(response.headers["retry-after"]);
  return new ApiError({
    code: readErrorCode(response.data),
    status: response.status,
    retryAfterMs: retryAfterSeconds > 0 ? retryAfterSeconds * 1000 : undefined,
  });
}

/** Creates an axios instance whose requests reject with `ApiError` only. */
export function createHttpClient(apiUrl: string): HttpClient {
  const client = axios.create({
    baseURL: apiUrl,
    maxRedirects: 0,
    transitional: { clarifyTimeoutError: true },
  });
  client.interceptors.response.use(undefined, (error: AxiosError) => {
    throw convertAxiosError(error);
  });
  return client;
}

export function parseResponseBody<Schema extends z.ZodType>(
  schema: Schema,
  body: unknown,
): z.output<Schema> {
  const result = schema.safeParse(body);
  if (!result.success) throw new ApiError({ code: "invalid_response" });
  return result.data;
}
