import { z } from "zod";
import { type MockEndpoint, parseCredential } from "./mockEndpoint";

const STOP_REASONS = { complete: "end_turn", truncated: "max_tokens", refused: "refusal" };

const textBlockSchema = z.strictObject({ type: z.literal("text"), text: z.string().min(1) });

const imageBlockSchema = z.strictObject({
  type: z.literal("image"),
  source: z.strictObject({
    type: z.literal("base64"),
    media_type: z.enum(["image/jpeg", "image/png", "image/webp", "image/gif"]),
    data: z.string().max(10_000_000),
  }),
});

const bodySchema = z.strictObject({
  model: z.string(),
  max_tokens: z.int().positive(),
  thinking: z.strictObject({ type: z.literal("disabled") }).optional(),
  output_config: z
    .strictObject({
      format: z.strictObject({ type: z.literal("json_schema"), schema: z.looseObject({}) }),
    })
    .optional(),
  system: z.tuple([textBlockSchema]).optional(),
  messages: z.tuple([
    z.strictObject({
      role: z.literal("user"),
      content: z.array(z.union([textBlockSchema, imageBlockSchema])),
    }),
  ]),
});

export const anthropicEndpoint: MockEndpoint = {
  provider: "anthropic",
  path: "/anthropic/v1/messages",
  parseRequest(request, body) {
    z.literal("2023-06-01").parse(request.header("anthropic-version"));
    const { model, system, messages, output_config } = bodySchema.parse(body);
    const source = messages[0].content.find((block) => block.type === "image")?.source;
    return {
      apiKey: parseCredential(request.header("x-api-key")),
      model,
      responseSchema: output_config?.format.schema,
      instructions: system?.[0].text,
      text: textBlockSchema.parse(messages[0].content.at(-1)).text,
      image: source && { mediaType: source.media_type, base64: source.data },
    };
  },
  buildResponse: (text, outcome, { model }) => ({
    id: "msg_1",
    type: "message",
    role: "assistant",
    model,
    content: [{ type: "text", text }],
    stop_reason: STOP_REASONS[outcome],
    stop_sequence: null,
    usage: { input_tokens: 1, output_tokens: 1 },
  }),
};
