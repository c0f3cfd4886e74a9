// Node loads this module without a bundler or loader in development and tests, so it imports
// values from published packages only.
import { parentPort, workerData } from "node:worker_threads";
import type { PcmAudio } from "@joinery/shared/providers/wav";
import { registerAacEncoder } from "@mediabunny/aac-encoder";
import {
  AudioSample,
  AudioSampleSource,
  BufferTarget,
  Mp4OutputFormat,
  Output,
  Quality,
} from "mediabunny";

const BITRATE = 64_000;
/** The encoder converts each sample to 32-bit floats, so small samples keep memory flat. */
const BYTES_PER_AUDIO_SAMPLE = 64 * 1024;

const { sampleRate, pcmBytes }: PcmAudio = workerData;

registerAacEncoder();
const output = new Output({ format: new Mp4OutputFormat(), target: new BufferTarget() });
const source = new AudioSampleSource({ codec: "aac", quality: new Quality({ bitrate: BITRATE }) });
output.addAudioTrack(source);
await output.start();

for (let offset = 0; offset < pcmBytes.length; offset += BYTES_PER_AUDIO_SAMPLE) {
  const sample = new AudioSample({
    data: pcmBytes.slice(offset, offset + BYTES_PER_AUDIO_SAMPLE),
    format: "s16",
    numberOfChannels: 1,
    sampleRate,
    timestamp: offset / Int16Array.BYTES_PER_ELEMENT / sampleRate,
  });
  await source.add(sample);
  sample.close();
}
await output.finalize();

const { buffer } = output.target;
if (!buffer) throw new Error("output.target.buffer is null after finalize()");
parentPort?.postMessage(buffer, [buffer]);
