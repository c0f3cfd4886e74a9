import { createSeededRandom } from "../support/seededRandom";

export class RandomSource {
  private readonly getFraction: () => number;

  constructor(seed: number) {
    this.getFraction = createSeededRandom(seed);
  }

  /** Both bounds are inclusive. */
  drawInteger(min: number, max: number) {
    return min + Math.floor(this.getFraction() * (max - min + 1));
  }

  drawBoolean(probability: number) {
    return this.getFraction() < probability;
  }

  drawBytes(byteCount: number) {
    return Uint8Array.from({ length: byteCount }, () => this.drawInteger(0, 255));
  }

  drawElement<Value>(values: readonly Value[]): Value | undefined {
    return values[this.drawInteger(0, values.length - 1)];
  }

  drawWeightedKey<Key extends string>(weights: Record<Key, number>) {
    const entries = Object.entries<number>(weights);
    let remainder = this.getFraction() * entries.reduce((sum, [, weight]) => sum + weight, 0);
    for (const [key, weight] of entries) {
      remainder -= weight;
      if (remainder < 0) return key as Key;
    }
    throw new Error("weights must have a positive sum");
  }
}
