import type { BodyCompressor } from "@joinery/platform/requestBody";
import {
  SYNC_PROTOCOL_VERSION,
  type SyncRequest,
  type SyncResponse,
  syncResponseSchema,
} from "@joinery/shared/syncPayloads";
import { ApiError } from "./ApiError";
import { type HttpClient, parseResponseBody } from "./createHttpClient";
import { type Credentials, sendRequest } from "./sendRequest";

/** A pull is smaller, so a version 1 server, which reads no gzip, can answer with its version. */
const MIN_COMPRESSED_BYTES = 1024;

export interface SerializedChange {
  json: string;
  /** The size of `json` in UTF-8. */
  byteCount: number;
}

export function sumByteCounts(changes: readonly SerializedChange[]): number {
  return changes.reduce((sum, { byteCount }) => sum + byteCount, 0);
}

export class SyncClient {
  constructor(
    private readonly httpClient: HttpClient,
    private readonly bodyCompressor: BodyCompressor,
  ) {}

  /** Rejects with `unsupported_protocol_version` when the server would drop fields of this protocol version. */
  async exchangeChanges(
    envelope: Omit<SyncRequest, "changes" | "protocolVersion">,
    changes: readonly SerializedChange[],
    credentials: Credentials,
  ): Promise<SyncResponse> {
    const envelopeJson = JSON.stringify({ protocolVersion: SYNC_PROTOCOL_VERSION, ...envelope });
    const text = `${envelopeJson.slice(0, -1)},"changes":[${changes.map(({ json }) => json).join()}]}`;
    const bodyByteCount = sumByteCounts(changes);
    const isCompressed = bodyByteCount >= MIN_COMPRESSED_BYTES;
    const config = {
      method: "POST",
      url: "/sync",
      headers: {
        "Content-Type": "application/json",
        ...(isCompressed && { "Content-Encoding": "gzip" }),
      },
      data: isCompressed ? await this.bodyCompressor.createGzipBody(text) : text,
      // The default transform parses a JSON string to validate it.
      transformRequest: [],
    };
    const body = await sendRequest(this.httpClient, config, { ...credentials, bodyByteCount });
    const response = parseResponseBody(syncResponseSchema, body);
    if ((response.protocolVersion ?? 1) < SYNC_PROTOCOL_VERSION)
      throw new ApiError({ code: "unsupported_protocol_version", status: 200 });
    return response;
  }
}
