import type { Logger } from "pino";
import { HOUR_MS } from "./common/durations";
import type { Server } from "./createServer";
import { runStartupStep } from "./lifecycle/runStartupStep";
import { startHttpServer } from "./lifecycle/startHttpServer";

interface ServeOptions {
  host: string;
  port: number;
  logger: Logger;
  onListening(url: string): void;
}

/** Serves requests and deletes expired data hourly. Resolves after a graceful shutdown. */
export async function serveUntilSignal(
  server: Server,
  { host, port, logger, onListening }: ServeOptions,
): Promise<void> {
  // The listeners stay registered, because npm forwards a signal that the process also receives.
  const shutdownSignal = new Promise((resolve) =>
    process.on("SIGINT", resolve).on("SIGTERM", resolve),
  );
  const httpServer = await runStartupStep("Cannot listen on HOST and PORT", () =>
    startHttpServer(server.app, host, port, server.admitConnection),
  );
  onListening(httpServer.url);

  const runCleanup = (): Promise<void> =>
    server.deleteExpiredData().catch((error) => logger.error({ error }, "Cleanup failed"));
  let cleanup = runCleanup();
  const cleanupTimer = setInterval(() => {
    cleanup = cleanup.then(runCleanup);
  }, HOUR_MS);

  logger.info({ signal: await shutdownSignal }, "Shutting down");
  clearInterval(cleanupTimer);
  await Promise.all([httpServer.stop(), cleanup]);
}
