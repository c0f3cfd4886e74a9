import type { AppSwitcher } from "@joinery/platform/appSwitcher";
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

const MAX_BLUR_INTENSITY = 1;

/** expo-screen-capture skips the native call for a key in use, so each request has its own. */
const activeKeys: string[] = [];

/** FLAG_SECURE blanks the snapshot, and blocks screenshots too. */
async function setSecureFlag(isSecure: boolean): Promise<void> {
  if (!isSecure) {
    await Promise.all(activeKeys.splice(0).map((key) => allowScreenCaptureAsync(key)));
    return;
  }
  const key = `lock-${activeKeys.length}`;
  activeKeys.push(key);
  await preventScreenCaptureAsync(key);
}

function setBlurEnabled(isEnabled: boolean): Promise<void> {
  return isEnabled
    ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY)
    : disableAppSwitcherProtectionAsync();
}

export const appSwitcher: AppSwitcher = {
  setSnapshotObscured: Platform.OS === "ios" ? setBlurEnabled : setSecureFlag,
};
