import type { Clock } from "@joinery/platform/clock";
import type { Cryptography } from "@joinery/platform/cryptography";
import { v7 as createTimeOrderedUuid } from "uuid";

/** Ids sort by creation time, so that a bulk insert appends to each primary-key index. */
export function createIdGenerator(clock: Clock, cryptography: Cryptography): () => string {
  let sequence = 0;
  return () => {
    sequence += 1;
    const random = cryptography.generateRandomBytes(16);
    return createTimeOrderedUuid({ msecs: clock.getTimeMs(), seq: sequence, random });
  };
}
