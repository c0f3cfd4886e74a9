import { z } from "zod";

export const errorPayloadSchema = z.object({
  error: z.object({ code: z.string(), message: z.string() }),
});

export type ErrorPayload = z.output<typeof errorPayloadSchema>;
