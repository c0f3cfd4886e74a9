import {
  type SyncRequest,
  type SyncResponse,
  syncResponseSchema,
} from "@joinery/shared/syncPayloads";
import { type HttpClient, parseResponseBody } from "./createHttpClient";
import { type Credentials, sendRequest } from "./sendRequest";

export class SyncClient {
  constructor(private readonly httpClient: HttpClient) {}

  async exchangeChanges(request: SyncRequest, credentials: Credentials): Promise<SyncResponse> {
    const config = { method: "POST", url: "/sync", data: request };
    const body = await sendRequest(this.httpClient, config, credentials);
    return parseResponseBody(syncResponseSchema, body);
  }
}
