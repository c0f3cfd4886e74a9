import { EventEmitter, once } from "node:events";
import { request } from "node:http";
import { Hono } from "hono";
import { afterEach, expect, it, onTestFinished, vi } from "vitest";
import { MINUTE_MS } from "../common/durations";
import { startHttpServer } from "../lifecycle/startHttpServer";
import { createBodyOpener, MIN_UPLOAD_BYTES_PER_MINUTE } from "./requestBody";

afterEach(() => vi.useRealTimers());

it.each([
  { bytesPerMinute: MIN_UPLOAD_BYTES_PER_MINUTE, minuteCount: 120, expected: 204 },
  { bytesPerMinute: MIN_UPLOAD_BYTES_PER_MINUTE - 1, minuteCount: 1, expected: "ECONNRESET" },
])(
  "gives $expected after $minuteCount minutes at $bytesPerMinute bytes per minute",
  async ({ bytesPerMinute, minuteCount, expected }) => {
    const events = new EventEmitter();
    const app = new Hono()
      .post("/", async (context) => {
        const openBody = createBodyOpener(context, Number.POSITIVE_INFINITY);
        await Array.fromAsync(openBody((byteCount) => events.emit(`received ${byteCount}`)));
        return context.body(null, 204);
      })
      .onError((_, context) => context.body(null, 500));
    const server = await startHttpServer(app, "127.0.0.1", 0);
    onTestFinished(server.stop);
    vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] });
    const upload = request(server.url, { method: "POST" });
    const outcome = once(upload, "response").then(
      ([response]) => response.statusCode,
      (error) => error.code,
    );
    for (let index = 0; index < minuteCount; index += 1) {
      upload.write(Buffer.alloc(bytesPerMinute));
      await once(events, `received ${(index + 1) * bytesPerMinute}`);
      vi.advanceTimersByTime(MINUTE_MS);
    }
    upload.end();

    expect(await outcome).toBe(expected);
  },
);
