import { allowLocalOrigins } from "@joinery/dev-server/allowLocalOrigins";
import { createLogger } from "@joinery/server/common/createLogger";
import { createServer, type ServerDependencies } from "@joinery/server/createServer";
import { Database } from "@joinery/server/database/Database";
import { migrateDatabase } from "@joinery/server/database/migrateDatabase";
import { startHttpServer } from "@joinery/server/lifecycle/startHttpServer";
import { createSmtpMailer } from "@joinery/server/mail/createSmtpMailer";
import { startProviderMocks } from "../providers/startProviderMocks";
import { signInByEmail } from "./apiRequests";
import { createServerEnvironment } from "./createServerEnvironment";

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

/** Runs the real server in this process, on its own database and an ephemeral port, with CORS. */
export async function startTestServer(
  overrides: Partial<ServerDependencies> = {},
  existingEnvironment?: Awaited<ReturnType<typeof createServerEnvironment>>,
) {
  const environment = existingEnvironment ?? (await createServerEnvironment());
  const { smtpServer, variables } = environment;
  await migrateDatabase(variables.DATABASE_URL);
  const logLines: string[] = [];
  const logger = createLogger("debug", { write: (line) => logLines.push(line) });
  const database = new Database(variables.DATABASE_URL, logger, 5);
  const providerMocks = await startProviderMocks();
  const server = createServer({
    database,
    logger,
    mailer: createSmtpMailer(variables.SMTP_URL, variables.MAIL_FROM),
    mediaDirectory: variables.MEDIA_DIRECTORY,
    providerBaseUrls: providerMocks.baseUrls,
    ...overrides,
  });
  const httpServer = await startHttpServer(
    allowLocalOrigins(server.app),
    "127.0.0.1",
    0,
    server.admitConnection,
  );

  async function resetRateLimits() {
    await database.pool.query("DELETE FROM rate_limits");
  }

  return {
    url: httpServer.url,
    database,
    smtpServer,
    providerMocks,
    mediaDirectory: variables.MEDIA_DIRECTORY,
    logLines,
    deleteExpiredData: server.deleteExpiredData,
    resetRateLimits,
    /** Resets the rate limits and signs in, by default to a new account. */
    async signIn(email?: string) {
      await resetRateLimits();
      return signInByEmail(httpServer.url, smtpServer, email);
    },
    async stop() {
      await httpServer.stop();
      await providerMocks.stop();
      await database.close();
      await environment.dispose();
    },
  };
}
