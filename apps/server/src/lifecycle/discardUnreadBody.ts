import { finished } from "node:stream/promises";
import type { HttpBindings } from "@hono/node-server";

/** Exceeds every route's body limit. */
const MAX_DISCARDED_BYTES = 100 * 1024 * 1024;

/**
 * Reads the rest of a rejected request. Many clients read no response until they have sent the whole
 * body, so closing the connection instead would turn a 401 or 413 into a network error.
 */
export async function discardUnreadBody({ incoming, outgoing }: HttpBindings): Promise<void> {
  if (incoming.complete) return;
  let byteCount = 0;
  // The listener of an abandoned web stream would pause the socket.
  incoming.removeAllListeners("data").on("data", (chunk: Buffer) => {
    byteCount += chunk.length;
    if (byteCount > MAX_DISCARDED_BYTES) incoming.destroy();
  });
  incoming.resume();
  // Without keep-alive, sending the response closes the connection.
  if (!outgoing.shouldKeepAlive) await finished(incoming).catch(() => {});
}
