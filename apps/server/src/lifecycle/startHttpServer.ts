import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo, Socket } from "node:net";
import { getRequestListener, type HttpBindings } from "@hono/node-server";
import type { Hono } from "hono";
import { MINUTE_MS } from "../common/durations";
import { discardUnreadBody } from "../http/requestBody";

/** Longer than a provider request. */
const SHUTDOWN_TIMEOUT_MS = 35_000;

export interface HttpServer {
  url: string;
  /** Stops accepting connections and waits for the requests in progress. */
  stop(): Promise<void>;
}

/** Port 0 selects an ephemeral port. */
export async function startHttpServer(
  app: Hono,
  host: string,
  port: number,
  onConnection?: (socket: Socket) => void,
): Promise<HttpServer> {
  const server = createServer(
    // Bodies have a minimum rate instead of a deadline. Proxies commonly reuse a connection for 60 s.
    { requestTimeout: 0, headersTimeout: MINUTE_MS, keepAliveTimeout: 65_000 },
    getRequestListener(
      async (request, bindings) => {
        const response = await app.fetch(request, bindings);
        const { incoming, outgoing } = bindings as HttpBindings;
        const pendingDiscard = incoming.complete ? undefined : discardUnreadBody(incoming);
        // Without keep-alive, sending the response closes the connection.
        if (!outgoing.shouldKeepAlive) await pendingDiscard;
        return response;
      },
      // The adapter's own cleanup closes the connection after 500 ms.
      { autoCleanupIncoming: false },
    ),
  );
  if (onConnection) server.on("connection", onConnection);
  server.setTimeout(2 * MINUTE_MS);
  await once(server.listen(port, host), "listening");
  const address = server.address() as AddressInfo;
  const hostname = address.family === "IPv6" ? `[${address.address}]` : address.address;

  return {
    url: `http://${hostname}:${address.port}`,
    async stop(): Promise<void> {
      // `close` ends only the connections that are idle when it is called.
      server.prependListener("request", (_, response) => response.setHeader("Connection", "close"));
      using _idleTimer = setInterval(() => server.closeIdleConnections(), 50);
      using _deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
      await once(server.close(), "close");
    },
  };
}
