import type { SyncBackend } from "../servers/SyncBackend";
import { createErrorResponse, type Transport } from "./createTransportAdapter";
import { deriveUuid } from "./deriveUuid";

/** Serves the client's routes from `backend` without sockets. A token is its account's id. */
export function createBackendTransport(backend: SyncBackend): Transport {
  const mediaObjects = new Map<string, ArrayBuffer>();
  return async ({ method, url, token = "", body }) => {
    if (url === "/sync") return { status: 200, data: await backend.handleSync(token, body) };
    if (url === "/auth/verify") {
      const accountId = deriveUuid(body.email);
      return { status: 200, data: { token: accountId, accountId } };
    }
    if (method === "PUT") mediaObjects.set(token + url, body);
    if (method !== "GET") return { status: 204 };
    const data = mediaObjects.get(token + url);
    return data ? { status: 200, data } : createErrorResponse(404, "not_found");
  };
}
