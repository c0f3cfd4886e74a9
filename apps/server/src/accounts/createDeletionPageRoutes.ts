import { text } from "node:stream/consumers";
import { codeRequestSchema, verifyRequestSchema } from "@joinery/shared/authPayloads";
import { type Context, Hono } from "hono";
import type { Logger } from "pino";
import type { z } from "zod";
import { convertToHttpError } from "../common/createErrorHandler";
import { createInvalidRequestError, type HttpError } from "../common/HttpError";
import { type HtmlContent, PAGE_HEADERS } from "../http/renderPage";
import { createBodyOpener } from "../http/requestBody";
import type { AccountService } from "./AccountService";
import { MAX_AUTH_BODY_BYTES } from "./createAccountRoutes";
import { renderCodePage, renderEmailPage, renderResultPage } from "./deletionPages";
import type { SignInCodeService } from "./SignInCodeService";

interface DeletionForm {
  email?: string;
  /** Present in the second step only. */
  code?: string;
}

async function readForm(context: Context): Promise<DeletionForm> {
  const openBody = createBodyOpener(context, MAX_AUTH_BODY_BYTES);
  const chunks = openBody((byteCount) =>
    context.get("lease").reserveResource("memoryBytes", byteCount),
  );
  return Object.fromEntries(new URLSearchParams(await text(chunks)));
}

/** The schemas' messages are written for users. */
function validateForm<Fields>(schema: z.ZodType<Fields>, form: DeletionForm): Fields {
  const result = schema.safeParse({ email: "", ...form });
  if (result.success) return result.data;
  throw createInvalidRequestError(`${result.error.issues[0]?.message}.`);
}

function formatDelay(delaySeconds: number): string {
  const minuteCount = Math.ceil(delaySeconds / 60);
  const formatter = new Intl.RelativeTimeFormat("en");
  return minuteCount <= 90
    ? formatter.format(minuteCount, "minute")
    : formatter.format(Math.ceil(minuteCount / 60), "hour");
}

function describeFailure({ code, message, headers }: HttpError): string {
  switch (code) {
    case "invalid_request":
      return message;
    case "invalid_code":
      return "That code is wrong, expired or already used. Check the newest email, or get a new code.";
    case "rate_limited":
      return `Too many attempts. Try again ${formatDelay(Number(headers["Retry-After"]))}.`;
    case "mail_failed":
      return "We couldn't send the email. Check the address and try again.";
    default:
      return "Something went wrong on our side. Get a new code in a moment and try again.";
  }
}

/** Serves a page without scripts on which a user deletes an account without the app. */
export function createDeletionPageRoutes(
  accountService: AccountService,
  codeService: SignInCodeService,
  logger: Logger,
): Hono {
  async function submitForm(context: Context, form: DeletionForm): Promise<HtmlContent> {
    const lease = context.get("lease");
    if (form.code === undefined) {
      const { email } = validateForm(codeRequestSchema, form);
      await codeService.sendCode(email, "accountDeletion", lease);
      return renderCodePage(email);
    }
    const { email, code } = validateForm(verifyRequestSchema, form);
    const isDeleted = await lease.runExclusively(async () => {
      await codeService.redeemCode(email, code, lease.clientNetwork);
      return accountService.deleteAccountByEmail(email);
    });
    return renderResultPage(email, isDeleted);
  }

  return new Hono()
    .get("/account/delete", (context) => context.html(renderEmailPage(""), 200, PAGE_HEADERS))
    .post("/account/delete", async (context) => {
      let form: DeletionForm = {};
      try {
        form = await readForm(context);
        return await context.html(await submitForm(context, form), 200, PAGE_HEADERS);
      } catch (error) {
        const failure = convertToHttpError(error, logger);
        const renderForm = form.code === undefined ? renderEmailPage : renderCodePage;
        const page = renderForm(form.email ?? "", describeFailure(failure));
        return context.html(page, failure.status, { ...PAGE_HEADERS, ...failure.headers });
      }
    });
}
