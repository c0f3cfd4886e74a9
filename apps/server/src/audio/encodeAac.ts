import { once } from "node:events";
import { extname } from "node:path";
import { Worker } from "node:worker_threads";
import type { WavLayout } from "@joinery/shared/providers/wav";

/** The worker is a sibling of this module both as TypeScript source and in the bundle. */
const WORKER_URL = new URL(`aacWorker${extname(import.meta.filename)}`, import.meta.url);

export interface WavFile extends WavLayout {
  path: string;
}

/** Encodes AAC-LC in MP4 on a worker thread. */
export async function encodeAac(file: WavFile, signal: AbortSignal): Promise<ArrayBuffer> {
  signal.throwIfAborted();
  const worker = new Worker(WORKER_URL, {
    workerData: file,
    // The parent's loader flags would only slow the worker's start.
    execArgv: [],
  });
  try {
    const [mp4Buffer] = await once(worker, "message", { signal });
    return mp4Buffer;
  } finally {
    // An `error` event without a listener would end the process.
    await worker.on("error", () => {}).terminate();
  }
}
