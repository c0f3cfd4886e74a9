import { z } from "zod";
import { type MockEndpoint, parseCredential } from "./mockEndpoint";

const imagePartSchema = z
  .strictObject({
    type: z.literal("input_image"),
    image_url: z.string().regex(/^data:image\/(jpeg|png);base64,/),
  })
  .transform(({ image_url }) => {
    const [mediaType = "", base64 = ""] = image_url.slice("data:".length).split(";base64,");
    return { mediaType, base64 };
  });

const textPartSchema = z.strictObject({ type: z.literal("input_text"), text: z.string() });

const bodySchema = z.strictObject({
  model: z.string(),
  input: z.array(
    z.union([
      z.strictObject({ role: z.enum(["system", "developer"]), content: z.string() }),
      z.strictObject({
        role: z.literal("user"),
        content: z.array(z.union([textPartSchema, imagePartSchema])),
      }),
    ]),
  ),
  max_output_tokens: z.int().positive(),
  text: z
    .strictObject({
      format: z.strictObject({
        type: z.literal("json_schema"),
        strict: z.literal(true),
        name: z.string(),
        schema: z.looseObject({}),
      }),
    })
    .optional(),
  store: z.literal(false),
  include: z.array(z.string()).optional(),
  reasoning: z.strictObject({ effort: z.string() }).optional(),
});

/** OpenAI and xAI implement the same Responses API. */
export function createResponsesEndpoint(provider: "openai" | "xai"): MockEndpoint {
  return {
    provider,
    path: `/${provider}/v1/responses`,
    parseRequest(request, body) {
      const { model, input, text } = bodySchema.parse(body);
      const parts = input.flatMap((message) => (message.role === "user" ? message.content : []));
      return {
        apiKey: parseCredential(request.header("Authorization"), "Bearer "),
        model,
        responseSchema: text?.format.schema,
        instructions: input.find((message) => message.role !== "user")?.content,
        text: textPartSchema.parse(parts.at(-1)).text,
        image: parts.find((part) => "base64" in part),
      };
    },
    buildResponse(text, outcome, { model }) {
      const hasRefusalPart = outcome === "refused" && provider === "openai";
      const isComplete = outcome === "complete" || hasRefusalPart;
      const status = isComplete ? "completed" : "incomplete";
      const part = hasRefusalPart
        ? { type: "refusal", refusal: "I can't help with that." }
        : { type: "output_text", text, annotations: [] };
      const reason = outcome === "truncated" ? "max_output_tokens" : "content_filter";
      return {
        id: "resp_1",
        object: "response",
        created_at: 1,
        model,
        status,
        incomplete_details: isComplete ? null : { reason },
        output: [{ type: "message", id: "msg_1", role: "assistant", status, content: [part] }],
        usage: { input_tokens: 1, output_tokens: 1, total_tokens: 2 },
      };
    },
  };
}
