import type { Cryptography } from "@joinery/platform/cryptography";
import { CryptoDigestAlgorithm, digestStringAsync, getRandomValues } from "expo-crypto";

export const cryptography: Cryptography = {
  generateRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  computeSha256: (text) => digestStringAsync(CryptoDigestAlgorithm.SHA256, text),
};
