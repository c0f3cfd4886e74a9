import { codeRequestSchema, verifyRequestSchema } from "@joinery/shared/authPayloads";
import { Hono } from "hono";
import { limitBody } from "../common/limitBody";
import { validateJson } from "../common/validateJson";
import type { RateLimiter } from "../rateLimits/RateLimiter";
import type { AccountService } from "./AccountService";
import type { SessionMiddleware } from "./createSessionMiddleware";

const MAX_BODY_BYTES = 4 * 1024;

export function createAccountRoutes(
  accountService: AccountService,
  requireSession: SessionMiddleware,
  rateLimiter: RateLimiter,
): Hono {
  return new Hono()
    .post(
      "/auth/code",
      limitBody(MAX_BODY_BYTES),
      validateJson(codeRequestSchema),
      rateLimiter.limitByIpAddress({ name: "code_ip", maxRequestCount: 60, windowSeconds: 3_600 }),
      async (context) => {
        await accountService.sendCode(context.req.valid("json").email);
        return context.body(null, 204);
      },
    )
    .post(
      "/auth/verify",
      limitBody(MAX_BODY_BYTES),
      validateJson(verifyRequestSchema),
      async (context) => {
        const { email, code } = context.req.valid("json");
        return context.json(await accountService.verifyCode(email, code));
      },
    )
    .post("/auth/logout", requireSession, async (context) => {
      await accountService.revokeSession(context.get("session"));
      return context.body(null, 204);
    })
    .delete("/account", requireSession, async (context) => {
      await accountService.deleteAccount(context.get("session").accountId);
      return context.body(null, 204);
    });
}
