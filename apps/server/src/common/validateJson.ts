import { zValidator } from "@hono/zod-validator";
import type { Env, MiddlewareHandler } from "hono";
import type { z } from "zod";
import { HttpError } from "./HttpError";

/** Rejects an invalid body with 400. The handler reads the result with `req.valid("json")`. */
export function validateJson<Output extends object>(
  schema: z.ZodType<Output>,
): MiddlewareHandler<Env, string, { out: { json: Output } }> {
  return zValidator("json", schema, (result) => {
    if (result.success) return;
    const [issue] = result.error.issues;
    const fieldPath = issue?.path.join(".") || "body";
    throw new HttpError(400, "invalid_request", `${fieldPath}: ${issue?.message}`);
  }) as MiddlewareHandler;
}
