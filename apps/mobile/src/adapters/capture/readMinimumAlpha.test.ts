import * as fc from "fast-check";
import { PNG } from "pngjs";
import { expect, it } from "vitest";
import { readMinimumAlpha } from "./readMinimumAlpha";

const WIDTH = 5;
const HEIGHT = 4;

function encodePng(channels: Uint8Array, options: object, bitDepth = 8) {
  const samples =
    bitDepth === 8 ? channels : Uint16Array.from(channels, (value) => value * 256 + 7);
  const image = { width: WIDTH, height: HEIGHT, data: Buffer.from(samples.buffer) };
  return PNG.sync.write(image, { ...options, bitDepth });
}

it.each([0, 1, 2, 3, 4])("finds the lowest alpha under filter type %i", (filterType) => {
  const length = WIDTH * HEIGHT * 4;
  const pixels = fc.uint8Array({ minLength: length, maxLength: length });
  const property = fc.property(pixels, fc.constantFrom(8, 16), (channels, bitDepth) => {
    const expected = Math.min(...channels.filter((_, index) => index % 4 === 3));
    expect(readMinimumAlpha(encodePng(channels, { filterType }, bitDepth))).toBe(expected);
  });
  fc.assert(property, { seed: 1, numRuns: 50 });
});

it("reports an image without an alpha channel as opaque", () => {
  const png = encodePng(new Uint8Array(WIDTH * HEIGHT * 4), { colorType: 2 });
  expect(readMinimumAlpha(png)).toBe(255);
});
