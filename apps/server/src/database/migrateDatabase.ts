import { join } from "node:path";
import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import { Client } from "pg";

/** Other encodings fail a whole batch on one foreign character. SQL_ASCII stores bytes as sent. */
async function assertUnicodeEncoding(client: Client): Promise<void> {
  const encoding: string = (await client.query("SHOW server_encoding")).rows[0].server_encoding;
  if (encoding !== "UTF8" && encoding !== "SQL_ASCII") {
    throw new Error(`server_encoding is ${encoding}; create the database with ENCODING 'UTF8'`);
  }
}

/** Applies pending migrations. An advisory lock serializes processes that start together. */
export async function migrateDatabase(databaseUrl: string): Promise<void> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    await assertUnicodeEncoding(client);
    await client.query("SELECT pg_advisory_lock(hashtext('joinery_migrations'))");
    await migrate(drizzle(client), { migrationsFolder: join(import.meta.dirname, "migrations") });
  } finally {
    await client.end();
  }
}
