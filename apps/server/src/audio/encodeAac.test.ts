import { once } from "node:events";
import { expect, it } from "vitest";
import { encodeAac } from "./encodeAac";

it("encodes on a worker thread and terminates it on abort", async () => {
  const controller = new AbortController();
  const workerStart = once(process, "worker");
  // The Node executable serves as ten minutes of noise.
  const file = { path: process.execPath, sampleRate: 24_000, start: 0, end: 48_000 * 600 };
  const result = encodeAac(file, controller.signal);
  const [worker] = await workerStart;
  await once(worker, "online");

  controller.abort();

  await expect(result).rejects.toMatchObject({ name: "AbortError" });
  expect(worker.threadId).toBe(-1);
});
