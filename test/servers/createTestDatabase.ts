import { randomUUID } from "node:crypto";
import {
  getDatabaseUrl,
  replaceDatabaseName,
  runMaintenanceStatement,
} from "@joinery/dev-server/localDatabase";

/** Creates an empty, uniquely named database on the DATABASE_URL server. */
export async function createTestDatabase(sqlOptions = "") {
  const serverUrl = getDatabaseUrl();
  const name = `joinery_test_${randomUUID().replaceAll("-", "")}`;
  await runMaintenanceStatement(serverUrl, `CREATE DATABASE ${name} ${sqlOptions}`).catch(
    (cause) => {
      throw new Error(
        `PostgreSQL is required at ${new URL(serverUrl).host}: start it or set DATABASE_URL`,
        { cause },
      );
    },
  );
  return {
    url: replaceDatabaseName(serverUrl, name),
    drop: () => runMaintenanceStatement(serverUrl, `DROP DATABASE ${name} WITH (FORCE)`),
  };
}
