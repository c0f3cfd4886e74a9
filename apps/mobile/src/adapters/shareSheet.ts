import type { ShareSheet } from "@joinery/platform/shareSheet";
import { Share } from "react-native";

export const shareSheet: ShareSheet = {
  // Android reports `sharedAction` even when the user dismisses the chooser.
  shareText: async (message) => (await Share.share({ message })).action === Share.sharedAction,
};
