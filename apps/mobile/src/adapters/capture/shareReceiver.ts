import type { ShareReceiver } from "@joinery/platform/shareReceiver";
import { File, Paths } from "expo-file-system";
import { addEventListener, getLinkingURL } from "expo-linking";
import { getShareExtensionKey, ShareIntentModule } from "expo-share-intent";
import { AppState, Platform } from "react-native";
import { parseSharePayload } from "./parseSharePayload";

/** The native module crashes on a link without a fragment, and treats other fragments as text. */
const SHARE_URL = /^\w+:\/\/dataUrl=(\w+)\?nonce=[\w-]+#(?:text|weburl|media|file)$/;

let lastShareUrl: string | null = null;

/** True for the link with which the iOS share extension opens the app. */
export function isShareUrl(url: string): boolean {
  return SHARE_URL.exec(url)?.[1] === getShareExtensionKey();
}

/** Makes the module emit the share behind an iOS link. Each link has its own nonce. */
function requestLinkedShare(url: string | null): void {
  if (!url || url === lastShareUrl || !isShareUrl(url)) return;
  lastShareUrl = url;
  ShareIntentModule?.getShareIntent(url);
}

/**
 * Uses the native module instead of `useShareIntent`, which holds one share at a time and reads
 * an iOS share again at each return to the foreground.
 */
export const shareReceiver: ShareReceiver = {
  subscribe(listener): () => void {
    let isLaunchShareNext = false;
    const requestLaunchShare = (): void => {
      if (!ShareIntentModule?.hasShareIntent(getShareExtensionKey())) return;
      isLaunchShareNext = true;
      ShareIntentModule.getShareIntent("");
    };
    const emitShare = (payload: unknown): void => {
      const launchKey = isLaunchShareNext ? JSON.stringify(payload) : undefined;
      isLaunchShareNext = false;
      listener({ ...parseSharePayload(payload, Paths.cache.uri), launchKey });
    };
    const subscriptions = [
      ShareIntentModule?.addListener("onChange", ({ value }) => emitShare(value)),
      ShareIntentModule?.addListener("onError", () => emitShare(null)),
      addEventListener("url", ({ url }) => requestLinkedShare(url)),
      AppState.addEventListener("change", requestLaunchShare),
    ];
    requestLinkedShare(getLinkingURL());
    requestLaunchShare();
    return () => {
      for (const subscription of subscriptions) subscription?.remove();
    };
  },
  async releaseFile(fileUri): Promise<void> {
    // iOS never empties the app group. Android empties its cache, and other URIs are the sender's.
    if (Platform.OS === "ios") new File(fileUri).delete();
  },
  resetIntent: async () => ShareIntentModule?.clearShareIntent(getShareExtensionKey()),
};
