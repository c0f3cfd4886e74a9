import { lt } from "drizzle-orm";
import type { Database } from "../database/Database";
import { rateLimitsTable } from "../database/schema";

/** Uses the system clock, as rate-limiter-flexible does. */
export async function deleteExpiredRateLimits(database: Database): Promise<void> {
  await database.orm.delete(rateLimitsTable).where(lt(rateLimitsTable.expiresAtMs, Date.now()));
}
