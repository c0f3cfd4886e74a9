import type { ClipboardReader } from "@joinery/platform/clipboardReader";
import { getImageAsync, getStringAsync } from "expo-clipboard";
import { Platform } from "react-native";

/** On iOS, PNG loses a photo's orientation. Elsewhere, JPEG turns transparent pixels black. */
const IMAGE_FORMAT = Platform.OS === "ios" ? "jpeg" : "png";

export const clipboardReader: ClipboardReader = {
  readText: () => getStringAsync(),
  readImageUri: async () => (await getImageAsync({ format: IMAGE_FORMAT }))?.data ?? null,
};
