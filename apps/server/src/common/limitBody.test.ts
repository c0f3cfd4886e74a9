import { once } from "node:events";
import { request } from "node:http";
import { Hono } from "hono";
import { afterEach, expect, it, onTestFinished, vi } from "vitest";
import { startHttpServer } from "../lifecycle/startHttpServer";
import { MINUTE_MS } from "./durations";
import { limitBody } from "./limitBody";

afterEach(() => vi.useRealTimers());

it.each([
  { input: "complete", expected: 204 },
  { input: "partial", expected: "ECONNRESET" },
])("gives $expected to a body that is $input after a minute", async ({ input, expected }) => {
  vi.useFakeTimers({ toFake: ["setTimeout", "clearTimeout"] });
  const app = new Hono().post("/", limitBody(100), async (context) => {
    await new Promise(setImmediate);
    vi.advanceTimersByTime(MINUTE_MS);
    return context.body(null, 204);
  });
  const server = await startHttpServer(app, "127.0.0.1", 0);
  onTestFinished(server.stop);
  const headers = { "Content-Length": "complete".length };
  const upload = request(server.url, { method: "POST", headers }).end(input);

  const outcome = await once(upload, "response").then(
    ([response]) => response.statusCode,
    (error) => error.code,
  );
  expect(outcome).toBe(expected);
});
