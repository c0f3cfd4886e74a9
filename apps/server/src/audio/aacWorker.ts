// Node loads this module without a bundler or loader in development and tests, so it imports
// values from published packages only.
import { open } from "node:fs/promises";
import { parentPort, workerData } from "node:worker_threads";
import { registerAacEncoder } from "@mediabunny/aac-encoder";
import {
  AudioSample,
  AudioSampleSource,
  BufferTarget,
  Mp4OutputFormat,
  Output,
  Quality,
} from "mediabunny";
import type { WavFile } from "./encodeAac";

const BITRATE = 64_000;
/** The encoder converts each sample to 32-bit floats, so small samples bound its memory use. */
const BYTES_PER_AUDIO_SAMPLE = 64 * 1024;

const { path, sampleRate, start, end }: WavFile = workerData;

registerAacEncoder();
const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
const source = new AudioSampleSource({ codec: "aac", quality: new Quality({ bitrate: BITRATE }) });
output.addAudioTrack(source);
await output.start();

const file = await open(path);
for (let position = start; position < end; position += BYTES_PER_AUDIO_SAMPLE) {
  const data = new Uint8Array(Math.min(BYTES_PER_AUDIO_SAMPLE, end - position));
  await file.read(data, { position });
  const sample = new AudioSample({
    data,
    format: "s16",
    numberOfChannels: 1,
    sampleRate,
    timestamp: (position - start) / Int16Array.BYTES_PER_ELEMENT / sampleRate,
  });
  await source.add(sample);
  sample.close();
}
await file.close();
await output.finalize();

const { buffer } = output.target;
if (!buffer) throw new Error("output.target.buffer is null after finalize()");
parentPort?.postMessage(buffer, [buffer]);
