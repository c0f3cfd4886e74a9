import { runAbortable } from "@joinery/shared/runAbortable";
import { Hono } from "hono";
import { HttpError } from "../common/HttpError";
import type { Database } from "../database/Database";

const TIMEOUT_MS = 3_000;
/** `query_timeout` makes the pool discard an unresponsive connection. */
const HEALTH_QUERY = { text: "SELECT 1", query_timeout: TIMEOUT_MS };

export function createHealthRoutes(database: Database): Hono {
  return new Hono().get("/health", async (context) => {
    try {
      // This timeout also covers the wait for a connection.
      await runAbortable(() => database.pool.query(HEALTH_QUERY), { timeoutMs: TIMEOUT_MS });
    } catch {
      throw new HttpError(503, "database_unavailable", "PostgreSQL is unreachable");
    }
    return context.json({ status: "ok" });
  });
}
