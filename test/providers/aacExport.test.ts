import decodeAac from "@audio/decode-aac";
import { MAX_AAC_INPUT_BYTES } from "@joinery/shared/providers/limits";
import { encodeWav } from "@joinery/shared/providers/wav";
import { expect, it, onTestFinished } from "vitest";
import { createDeployment } from "../servers/serverProcesses";
import { startUpload } from "../servers/startUpload";
import { inspectAudio } from "./inspectAudio";
import { launchProviderApp } from "./launchProviderApp";
import { setUpProviderFixture } from "./setUpProviderFixture";

const { server, app } = await setUpProviderFixture();

const EXPORT_URL = `${server.url}/audio/aac`;
const FREQUENCY_HZ = 440;
/** The encoder adds one priming frame and pads the last one; a frame has 1,024 samples. */
const MAX_ADDED_SAMPLE_COUNT = 2_048;

function createSineWav(durationSeconds, sampleRate = 24_000) {
  const samples = new Int16Array(durationSeconds * sampleRate).map(
    (_, index) => 16_000 * Math.sin((2 * Math.PI * FREQUENCY_HZ * index) / sampleRate),
  );
  return encodeWav(sampleRate, [new Uint8Array(samples.buffer)]);
}

function countCycles(samples) {
  return samples.filter((sample, index) => sample >= 0.25 && samples[index - 1] < 0.25).length;
}

it.each([
  { durationSeconds: 5, sampleRate: 24_000 },
  { durationSeconds: 1.5, sampleRate: 44_100 },
])("encodes $durationSeconds s at $sampleRate Hz", async ({ durationSeconds, sampleRate }) => {
  const mp4Bytes = await app.encodeAac(createSineWav(durationSeconds, sampleRate));

  const audio = await inspectAudio(mp4Bytes);
  expect(audio).toMatchObject({ codec: "mp4a.40.2", sampleRate, numberOfChannels: 1 });
  const decoded = await decodeAac(mp4Bytes);
  const [samples] = decoded.channelData;
  for (const actualSeconds of [audio.durationSeconds, samples.length / decoded.sampleRate]) {
    expect(Math.abs(actualSeconds - durationSeconds)).toBeLessThan(
      MAX_ADDED_SAMPLE_COUNT / sampleRate,
    );
  }
  expect(countCycles(samples) / durationSeconds).toBeCloseTo(FREQUENCY_HZ, -1);
});

it("loads the worker from the production bundle", async () => {
  const deployment = await createDeployment();
  onTestFinished(deployment.dispose);
  const { encodeAac } = await launchProviderApp((await deployment.startProcess()).url);
  expect(await inspectAudio(await encodeAac(createSineWav(1)))).toMatchObject({
    codec: "mp4a.40.2",
  });
});

it("sends only the viewed part of a larger buffer", async () => {
  const wavBytes = createSineWav(1);
  const largerBytes = new Uint8Array(wavBytes.length + 7);
  largerBytes.set(wavBytes, 7);
  const audio = await inspectAudio(await app.encodeAac(largerBytes.subarray(7)));
  expect(audio.durationSeconds).toBeCloseTo(1, 0);
});

it.each([
  { name: "an empty body", input: new Uint8Array() },
  { name: "text", input: new TextEncoder().encode("not audio ".repeat(10)) },
  { name: "a file without samples", input: createSineWav(0) },
  { name: "a truncated file", input: createSineWav(1).slice(0, 10_000) },
  { name: "an unsupported sample rate", input: createSineWav(1, 12_345) },
])("refuses $name", async ({ input }) => {
  await expect(app.encodeAac(input)).rejects.toMatchObject({ code: "provider_bad_request" });
});

it("refuses an oversized file on the client", async () => {
  await expect(app.encodeAac(new Uint8Array(MAX_AAC_INPUT_BYTES + 1))).rejects.toMatchObject({
    code: "too_long",
  });
});

it("refuses a declared length over the limit before the upload", async () => {
  expect(await startUpload(EXPORT_URL, { "Content-Length": MAX_AAC_INPUT_BYTES + 1 }).status).toBe(
    413,
  );
});

it("refuses a chunked body over the limit", async () => {
  const { request, status } = startUpload(EXPORT_URL, {});
  request.write(new Uint8Array(MAX_AAC_INPUT_BYTES + 1));
  expect(await status).toBe(413);
});

it("keeps concurrent exports separate", async () => {
  const files = await Promise.all([1, 2].map((seconds) => app.encodeAac(createSineWav(seconds))));
  const audios = await Promise.all(files.map(inspectAudio));
  expect(audios.map(({ durationSeconds }) => Math.round(durationSeconds))).toEqual([1, 2]);
});
