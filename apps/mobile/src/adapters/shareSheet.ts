import type { ShareSheet } from "@joinery/platform/shareSheet";
import { Share } from "react-native";

export const shareSheet: ShareSheet = {
  // Android reports `sharedAction` even when the user dismisses the chooser. On iOS, the
  // promise may never settle: `RCTActionSheetManager` calls neither callback for a canceled activity.
  shareText: async (message) => (await Share.share({ message })).action === Share.sharedAction,
};
