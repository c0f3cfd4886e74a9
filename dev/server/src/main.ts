import { join } from "node:path";
import { createLogger } from "@joinery/server/common/createLogger";
import { createServer } from "@joinery/server/createServer";
import { Database } from "@joinery/server/database/Database";
import { migrateDatabase } from "@joinery/server/database/migrateDatabase";
import { LIVE_PROVIDER_BASE_URLS } from "@joinery/server/providers/providerSettings";
import { serveUntilSignal } from "@joinery/server/serveUntilSignal";
import { allowLocalOrigins } from "./allowLocalOrigins";
import { createDatabaseIfMissing, getDatabaseUrl } from "./localDatabase";
import { TerminalMailer } from "./TerminalMailer";

const databaseUrl = getDatabaseUrl();
await createDatabaseIfMissing(databaseUrl).catch((error: NodeJS.ErrnoException) => {
  console.log(
    `PostgreSQL is unavailable (${error.message || error.code}), so the app runs local-only. ` +
      "To sign in and sync, start PostgreSQL or set DATABASE_URL, then run this command again.",
  );
  process.exit(0);
});
await migrateDatabase(databaseUrl);

const logger = createLogger("warn");
const database = new Database(databaseUrl, logger);
const mailer = new TerminalMailer();
const server = createServer({
  database,
  logger,
  mailer,
  providerBaseUrls: LIVE_PROVIDER_BASE_URLS,
  mediaDirectory: process.env.MEDIA_DIRECTORY || join(import.meta.dirname, "../.data/media"),
});
server.app.get("/dev/last-code", (context) => context.json(mailer.lastCode));

await serveUntilSignal(
  { ...server, app: allowLocalOrigins(server.app) },
  {
    host: process.env.HOST || "127.0.0.1",
    port: Number(process.env.PORT || 8787),
    logger,
    onListening: (url) => console.log(`API listening on ${url}`),
  },
);
await database.close();
