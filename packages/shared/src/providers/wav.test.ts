import * as fc from "fast-check";
import { expect, it } from "vitest";
import { encodeWav, getDurationSeconds, parseWav } from "./wav";

const WAV_BYTES = encodeWav(2, [Uint8Array.of(1, 2), Uint8Array.of(3, 4, 5, 6)]);

it("joins chunks into one file", () => {
  const audio = parseWav(WAV_BYTES);
  expect(audio).toEqual({ sampleRate: 2, pcmBytes: Uint8Array.of(1, 2, 3, 4, 5, 6) });
  expect(getDurationSeconds(audio)).toBe(1.5);
});

it("skips padded metadata chunks before and after the samples", () => {
  const metadata = Buffer.from("LIST\x03\0\0\0abc\0");
  const parts = [WAV_BYTES.slice(0, 36), metadata, WAV_BYTES.slice(36), metadata];
  expect(parseWav(new Uint8Array(Buffer.concat(parts)))).toEqual(parseWav(WAV_BYTES));
});

it.each([
  { name: "another container", input: WAV_BYTES.with(0, 0) },
  { name: "float samples", input: WAV_BYTES.with(20, 3) },
  { name: "stereo", input: WAV_BYTES.with(22, 2) },
  { name: "a sample rate of zero", input: WAV_BYTES.with(24, 0) },
  { name: "8-bit samples", input: WAV_BYTES.with(34, 8) },
  { name: "half a sample", input: WAV_BYTES.with(40, 5) },
  { name: "a truncated file", input: WAV_BYTES.slice(0, -2) },
])("returns null for $name", ({ input }) => {
  expect(parseWav(input)).toBeNull();
});

it("never throws on a corrupted header", () => {
  fc.assert(
    fc.property(fc.nat(43), fc.nat(255), fc.nat(WAV_BYTES.length), (index, byte, length) => {
      expect(() => parseWav(WAV_BYTES.with(index, byte).subarray(0, length))).not.toThrow();
    }),
    { seed: 1, numRuns: 2_000 },
  );
});
