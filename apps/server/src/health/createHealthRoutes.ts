import { Hono } from "hono";
import { HttpError } from "../common/HttpError";
import type { Database } from "../database/Database";

export function createHealthRoutes(database: Database): Hono {
  return new Hono().get("/health", async (context) => {
    await database.pool.query("SELECT 1").catch(() => {
      throw new HttpError(503, "database_unavailable", "PostgreSQL is unreachable");
    });
    return context.json({ status: "ok" });
  });
}
