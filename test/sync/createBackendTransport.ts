import type { SyncRecord } from "@joinery/shared/records";
import type { SyncBackend } from "../servers/SyncBackend";
import { createErrorResponse, type Transport } from "./createTransportAdapter";
import { deriveUuid } from "./deriveUuid";

function createRangeResponse(bytes: Uint8Array, range: unknown) {
  const [start = 0, end = 0] = String(range).match(/\d+/g)?.map(Number) ?? [];
  const data = bytes.subarray(start, end + 1);
  const contentRange = `bytes ${start}-${start + data.length - 1}/${bytes.length}`;
  return { status: 206, data, headers: { "content-range": contentRange } };
}

/** Serves the client's routes from `backend` without sockets. A token is its account's id. */
export function createBackendTransport(backend: SyncBackend): Transport {
  const mediaObjects = new Map<string, Uint8Array>();

  async function findMissingKeys(token: string) {
    const { changes } = await backend.handleSync(token, { since: null, changes: [] });
    return (changes as SyncRecord[])
      .flatMap((record) => ("objectKey" in record && !record.deleted ? [record.objectKey] : []))
      .filter((objectKey) => !mediaObjects.has(`${token}/media/${objectKey}`));
  }

  return async ({ method, url, token = "", headers, body }) => {
    if (url === "/sync") return { status: 200, data: await backend.handleSync(token, body) };
    if (url === "/missing-media")
      return { status: 200, data: { objectKeys: await findMissingKeys(token) } };
    if (url === "/auth/verify") {
      const accountId = deriveUuid(body.email);
      return { status: 200, data: { token: accountId, accountId } };
    }
    if (method === "PUT") mediaObjects.set(token + url, body);
    if (method !== "GET") return { status: 204 };
    const bytes = mediaObjects.get(token + url);
    return bytes
      ? createRangeResponse(bytes, headers.Range)
      : createErrorResponse(404, "not_found");
  };
}
