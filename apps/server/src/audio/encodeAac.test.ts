import { once } from "node:events";
import { expect, it } from "vitest";
import { encodeAac } from "./encodeAac";

it("encodes on a worker thread and terminates it on abort", async () => {
  const controller = new AbortController();
  const workerStart = once(process, "worker");
  const audio = { sampleRate: 24_000, pcmBytes: new Uint8Array(48_000 * 600) };
  const result = encodeAac(audio, controller.signal);
  const [worker] = await workerStart;
  await once(worker, "online");

  controller.abort();

  await expect(result).rejects.toMatchObject({ name: "AbortError" });
  expect(worker.threadId).toBe(-1);
});
