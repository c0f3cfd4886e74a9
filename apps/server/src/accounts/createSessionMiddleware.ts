import type { MiddlewareHandler } from "hono";
import { createUnauthorizedError } from "../common/HttpError";
import type { Session } from "./AccountRepository";
import type { AccountService } from "./AccountService";

export type SessionMiddleware = MiddlewareHandler<{ Variables: { session: Session } }>;

/** Sets the `session` variable from the bearer token, or responds with 401. */
export function createSessionMiddleware(
  accountService: Pick<AccountService, "authenticateToken">,
): SessionMiddleware {
  return async (context, next) => {
    const token = context.req.header("Authorization")?.match(/^Bearer +(\S+)$/i)?.[1];
    if (!token) throw createUnauthorizedError();
    const session = await accountService.authenticateToken(token);
    context.get("lease").assignAccount(session.accountId);
    context.set("session", session);
    await next();
  };
}
