import type { SyncResponse } from "@joinery/shared/syncPayloads";
import {
  createErrorResponse,
  NETWORK_FAILURE,
  type Transport,
  type TransportRequest,
  type TransportResponse,
} from "../sync/createTransportAdapter";
import type { RandomSource } from "./RandomSource";

interface Message {
  request: TransportRequest;
  /** Set once the server has handled the request. */
  response?: TransportResponse;
  resolve(response: TransportResponse): void;
}

const FAILURES = {
  connectionLoss: NETWORK_FAILURE,
  timeout: { errorCode: "ETIMEDOUT" },
  unauthorized: createErrorResponse(401),
  serverError: createErrorResponse(500),
} as const;

/** Holds every request and response until the simulation advances it. */
export class SimulatedNetwork {
  /** Ids of records whose timestamps the server made a device move back. */
  readonly correctedRecordIds = new Set<string>();
  private readonly messages = new Set<Message>();

  constructor(
    private readonly server: Transport,
    private readonly random: RandomSource,
    private readonly countEvent: (name: string) => void,
  ) {}

  readonly sendRequest: Transport = (request) =>
    request.url.startsWith("/auth/")
      ? this.server(request)
      : new Promise((resolve) => this.messages.add({ request, resolve }));

  hasMessages() {
    return this.messages.size > 0;
  }

  /** Moves one random message one hop: a request to the server, or a response to its device. */
  async advanceMessage(faultProbability: number) {
    const message = this.random.drawElement([...this.messages]);
    if (!message) return;
    if (this.random.drawBoolean(faultProbability)) {
      const weights = { connectionLoss: 4, timeout: 2, unauthorized: 1, serverError: 2 };
      const failure = this.random.drawWeightedKey(weights);
      this.countEvent(failure);
      this.countEvent(message.response ? "lostResponse" : "lostRequest");
      message.response = FAILURES[failure];
    }
    if (message.response) {
      this.messages.delete(message);
      message.resolve(message.response);
      return;
    }
    if (this.random.drawBoolean(faultProbability)) {
      this.countEvent("duplicatedRequest");
      this.messages.add({ request: message.request, resolve: () => {} });
    }
    message.response = await this.handleRequest(message.request);
  }

  private async handleRequest(request: TransportRequest) {
    if (request.url !== "/sync") return this.server(request);
    // Short pages make a few records exercise the paging rules.
    const pageSize = Math.min(request.body.pageSize, this.random.drawElement([1, 3, 100]) ?? 1);
    const response = await this.server({ ...request, body: { ...request.body, pageSize } });
    const { data } = response as { data: SyncResponse };
    if (data.isCursorUnknown) this.countEvent("unknownCursor");
    if (data.hasMore && request.body.changes.length > 0) this.countEvent("pushWithMorePages");
    for (const { id, reason } of data.rejectedChanges) {
      this.countEvent(reason);
      if (reason === "future_timestamp") this.correctedRecordIds.add(id);
    }
    return response;
  }
}
