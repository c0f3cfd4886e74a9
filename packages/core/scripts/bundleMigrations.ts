// The app cannot read SQL files at run time, so their statements are bundled as JSON.
import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { readMigrationFiles } from "drizzle-orm/migrator";

const migrationsDirectory = join(import.meta.dirname, "../src/database/migrations");
const statements = readMigrationFiles({
  migrationsFolder: migrationsDirectory,
}).map(({ sql }) => sql);
writeFileSync(join(migrationsDirectory, "bundle.json"), `${JSON.stringify(statements, null, 2)}\n`);
