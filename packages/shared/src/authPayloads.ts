import { z } from "zod";

const INVALID_EMAIL_MESSAGE = "Enter an email address like name@example.com";

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, INVALID_EMAIL_MESSAGE)
  .pipe(z.email(INVALID_EMAIL_MESSAGE));

export const codeRequestSchema = z.object({ email: emailSchema });

export const verifyRequestSchema = z.object({
  email: emailSchema,
  code: z
    .string()
    .trim()
    .regex(/^\d{6}$/, "Enter the six digits from the email"),
});

export const verifyResponseSchema = z.object({
  token: z.string(),
  accountId: z.string(),
});

export type VerifyResponse = z.output<typeof verifyResponseSchema>;
