import { codeRequestSchema, verifyRequestSchema } from "@joinery/shared/authPayloads";
import { Hono } from "hono";
import { processJsonBody, readJsonBody } from "../http/jsonBody";
import type { AccountService } from "./AccountService";
import type { SessionMiddleware } from "./createSessionMiddleware";
import type { SignInCodeService } from "./SignInCodeService";

export const MAX_AUTH_BODY_BYTES = 4 * 1024;

export function createAccountRoutes(
  accountService: AccountService,
  codeService: SignInCodeService,
  requireSession: SessionMiddleware,
): Hono {
  return new Hono()
    .post("/auth/code", async (context) => {
      const options = { schema: codeRequestSchema, maxBytes: MAX_AUTH_BODY_BYTES };
      const { email } = await readJsonBody(context, options);
      await codeService.sendCode(email, "signIn", context.get("lease"));
      return context.body(null, 204);
    })
    .post("/auth/verify", (context) => {
      const options = { schema: verifyRequestSchema, maxBytes: MAX_AUTH_BODY_BYTES };
      return processJsonBody(context, options, async ({ email, code }) => {
        await codeService.redeemCode(email, code, context.get("lease").clientNetwork);
        return context.json(await accountService.createSession(email));
      });
    })
    .post("/auth/logout", requireSession, async (context) => {
      await accountService.revokeSession(context.get("session"));
      return context.body(null, 204);
    })
    .delete("/account", requireSession, async (context) => {
      const { accountId } = context.get("session");
      await context.get("lease").runExclusively(() => accountService.deleteAccount(accountId));
      return context.body(null, 204);
    });
}
