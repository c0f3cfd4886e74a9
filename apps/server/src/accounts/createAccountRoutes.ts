import { codeRequestSchema, verifyRequestSchema } from "@joinery/shared/authPayloads";
import { Hono } from "hono";
import type { RateLimiter } from "../admission/RateLimiter";
import { readJsonBody } from "../common/jsonBody";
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
      rateLimiter.limitByNetwork({ name: "code_ip", maxPointCount: 60, windowSeconds: 3_600 }),
      async (context) => {
        const { email } = await readJsonBody(context, {
          schema: codeRequestSchema,
          maxBytes: MAX_BODY_BYTES,
        });
        await accountService.sendCode(email);
        return context.body(null, 204);
      },
    )
    .post("/auth/verify", async (context) => {
      const { email, code } = await readJsonBody(context, {
        schema: verifyRequestSchema,
        maxBytes: MAX_BODY_BYTES,
      });
      return context.json(await accountService.verifyCode(email, code));
    })
    .post("/auth/logout", requireSession, async (context) => {
      await accountService.revokeSession(context.get("session"));
      return context.body(null, 204);
    })
    .delete("/account", requireSession, async (context) => {
      await accountService.deleteAccount(context.get("session").accountId);
      return context.body(null, 204);
    });
}
