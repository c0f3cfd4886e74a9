import {
  type SyncRequest,
  type SyncResponse,
  syncResponseSchema,
} from "@joinery/shared/syncPayloads";
import { type HttpClient, parseResponseBody } from "./createHttpClient";
import { type Credentials, sendRequest } from "./sendRequest";

export class SyncClient {
  constructor(private readonly httpClient: HttpClient) {}

  /** `serializedChanges` holds each change as JSON, which the caller needed to size its batch. */
  async exchangeChanges(
    envelope: Omit<SyncRequest, "changes">,
    serializedChanges: readonly string[],
    credentials: Credentials,
  ): Promise<SyncResponse> {
    const config = {
      method: "POST",
      url: "/sync",
      headers: { "Content-Type": "application/json" },
      data: `${JSON.stringify(envelope).slice(0, -1)},"changes":[${serializedChanges.join()}]}`,
      // The default transform parses a JSON string to validate it.
      transformRequest: [],
    };
    const body = await sendRequest(this.httpClient, config, credentials);
    return parseResponseBody(syncResponseSchema, body);
  }
}
