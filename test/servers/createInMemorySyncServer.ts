import { createSessionMiddleware } from "@joinery/server/accounts/createSessionMiddleware";
import { admitRequests } from "@joinery/server/admission/admitRequests";
import { createErrorHandler } from "@joinery/server/common/createErrorHandler";
import { createLogger } from "@joinery/server/common/createLogger";
import { type HttpServer, startHttpServer } from "@joinery/server/lifecycle/startHttpServer";
import { createSyncRoutes } from "@joinery/server/sync/createSyncRoutes";
import { Hono } from "hono";
import { InMemorySyncRepository } from "./InMemorySyncRepository";
import { createSyncService, type SyncBackend, type SyncBackendOptions } from "./SyncBackend";

interface InMemorySyncServer extends SyncBackend<ReturnType<InMemorySyncRepository["getAccount"]>> {
  /** Serves `POST /sync` on an ephemeral port and returns the URL. A token is its account's id. */
  startListening(): Promise<string>;
}

/** Runs the production sync service over in-memory storage. */
export function createInMemorySyncServer(options: SyncBackendOptions = {}): InMemorySyncServer {
  const repository = new InMemorySyncRepository();
  const syncService = createSyncService(repository, options);
  let httpServer: HttpServer | undefined;

  async function authenticateToken(accountId: string) {
    const { newestTimeUs } = repository.getAccount(accountId).state;
    return { accountId, newestTimeUs, tokenHash: accountId, lastUsedAt: new Date() };
  }

  return {
    async handleSync(accountId, request) {
      const session = await authenticateToken(accountId);
      return JSON.parse(await syncService.handleRequest(session, request));
    },
    takeSnapshot: async (accountId) => structuredClone(repository.getAccount(accountId)),
    async restoreSnapshot(accountId, snapshot) {
      repository.accounts.set(accountId, structuredClone(snapshot));
    },
    async startListening() {
      const requireSession = createSessionMiddleware({ authenticateToken });
      const app = new Hono()
        .use(admitRequests())
        .route("/", createSyncRoutes(syncService, requireSession))
        .onError(createErrorHandler(createLogger("error")));
      httpServer = await startHttpServer(app, "127.0.0.1", 0);
      return httpServer.url;
    },
    stop: async () => httpServer?.stop(),
  };
}
