import { access, constants, mkdir } from "node:fs/promises";
import { createLogger } from "./common/createLogger";
import { createServer } from "./createServer";
import { Database } from "./database/Database";
import { migrateDatabase } from "./database/migrateDatabase";
import { runStartupStep } from "./lifecycle/runStartupStep";
import { createSmtpMailer } from "./mail/createSmtpMailer";
import { LIVE_PROVIDER_BASE_URLS } from "./providers/providerSettings";
import { readConfiguration } from "./readConfiguration";
import { serveUntilSignal } from "./serveUntilSignal";

const configuration = await runStartupStep("Invalid configuration", () =>
  readConfiguration(process.env),
);
await runStartupStep("Cannot write to MEDIA_DIRECTORY", async () => {
  await mkdir(configuration.MEDIA_DIRECTORY, { recursive: true });
  await access(configuration.MEDIA_DIRECTORY, constants.W_OK);
});
await runStartupStep("Cannot migrate the PostgreSQL database at DATABASE_URL", () =>
  migrateDatabase(configuration.DATABASE_URL),
);

const logger = createLogger(configuration.LOG_LEVEL);
const database = new Database(configuration.DATABASE_URL, logger, configuration.DATABASE_POOL_SIZE);
const server = createServer({
  database,
  logger,
  mailer: createSmtpMailer(configuration.SMTP_URL, configuration.MAIL_FROM),
  mediaDirectory: configuration.MEDIA_DIRECTORY,
  providerBaseUrls: LIVE_PROVIDER_BASE_URLS,
  trustedProxies: configuration.TRUSTED_PROXIES,
});
await serveUntilSignal(server, {
  host: configuration.HOST,
  port: configuration.PORT,
  logger,
  onListening: (url) => logger.info({ url }, "Listening"),
});
await database.close();
// An unacknowledged SMTP delivery would keep the event loop alive.
process.exit(0);
