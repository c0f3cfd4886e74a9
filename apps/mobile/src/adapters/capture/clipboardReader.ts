import type { ClipboardReader } from "@joinery/platform/clipboardReader";
import { getImageAsync, getStringAsync } from "expo-clipboard";

export const clipboardReader: ClipboardReader = {
  readText: () => getStringAsync(),
  readImageUri: async () => (await getImageAsync({ format: "jpeg" }))?.data ?? null,
};
