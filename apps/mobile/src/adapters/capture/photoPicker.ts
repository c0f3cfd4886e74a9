import type { PhotoPicker } from "@joinery/platform/photoPicker";
import { launchImageLibraryAsync } from "expo-image-picker";

/** The system photo picker runs outside the app's process and needs no library permission. */
export const photoPicker: PhotoPicker = {
  async pickPhotos(maxCount): Promise<string[]> {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: ["images"],
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
    });
    return assets?.map(({ uri }) => uri) ?? [];
  },
};
