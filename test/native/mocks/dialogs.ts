import { PRODUCT_IDS } from "@joinery/core/plans/StoreBilling";
import type { StorePurchase } from "@joinery/platform/nativeStore";
import { isAndroid } from "./nativeModule";

/** A system dialog. Its native call stays pending until the test answers it. */
function createDialog<Request, Answer = void>() {
  const requests: Request[] = [];
  let resolveAnswer: ((answer: Answer) => void) | undefined;
  return {
    requests,
    isOpen: () => resolveAnswer !== undefined,
    show(request: Request) {
      requests.push(request);
      return new Promise<Answer>((resolve) => {
        resolveAnswer = resolve;
      });
    },
    submitAnswer(answer: Answer) {
      resolveAnswer?.(answer);
      resolveAnswer = undefined;
    },
  };
}

export type Dialog = ReturnType<typeof createDialog>;

/** RCTActionSheetManager.mm and ShareModule.kt. */
export function createTextSharing() {
  const dialog = createDialog<string, "completed" | "dismissed" | "activityCanceled">();
  return {
    dialog,
    modules: {
      ActionSheetManager: {
        async showShareActionSheetWithOptions({ message }, _onFailure, onSuccess) {
          const answer = await dialog.show(message);
          if (answer !== "activityCanceled") onSuccess(answer === "completed");
        },
      },
      ShareModule: {
        async share({ message }) {
          void dialog.show(message);
          return { action: "sharedAction" };
        },
      },
    },
  };
}

/** SharingModule.swift and SharingModule.kt. */
export function createFileSharing() {
  const dialog = createDialog<string>();
  async function shareAsync(uri: string) {
    if (isAndroid && dialog.isOpen())
      throw new Error("Another share request is being processed now.");
    await dialog.show(uri);
  }
  return { dialog, module: { shareAsync } };
}

export function createDocumentPicker() {
  const dialog = createDialog<object, { name: string; uri: string; size: number } | null>();
  async function getDocumentAsync(options: object) {
    const asset = await dialog.show(options);
    return { canceled: !asset, assets: asset && [asset] };
  }
  return { dialog, module: { getDocumentAsync } };
}

/** LocalAuthenticationModule.swift and LocalAuthenticationModule.kt, with a face enrolled. */
export function createAuthentication() {
  const dialog = createDialog<object, { success: boolean; error?: string }>();
  return {
    dialog,
    module: {
      isEnrolledAsync: async () => true,
      getEnrolledLevelAsync: async () => 3,
      supportedAuthenticationTypesAsync: async () => [2],
      authenticateAsync: async (options: object) =>
        isAndroid && dialog.isOpen()
          ? { success: false, error: "app_cancel" }
          : dialog.show(options),
      ...(isAndroid && {
        cancelAuthenticate: async () =>
          dialog.submitAnswer({ success: false, error: "user_cancel" }),
      }),
    },
  };
}

/** The local store-billing module. */
export function createStore() {
  const dialog = createDialog<object, "completed" | "pending" | "canceled" | "failed">();
  const purchases: StorePurchase[] = [];
  const offerToken = isAndroid ? "offer" : "";
  const queryPurchases = async () => purchases.map((purchase) => ({ ...purchase }));

  function setPurchase(state: StorePurchase["state"], productId = PRODUCT_IDS.annual) {
    purchases[0] = { productId, token: "token", state, isAcknowledged: false };
  }

  return {
    dialog,
    purchases,
    completePurchase: () => setPurchase("purchased"),
    module: {
      queryOffers: async () => [
        { productId: PRODUCT_IDS.annual, offerToken, displayPrice: "$20", priceMicros: 20e6 },
        { productId: PRODUCT_IDS.monthly, offerToken, displayPrice: "$3", priceMicros: 3e6 },
      ],
      queryPurchases,
      syncPurchases: async () => true,
      async launchPurchase(request: { productId: string }) {
        const status = await dialog.show(request);
        if (status === "failed") throw new Error("The store refused the purchase");
        // StoreKit has no transaction for a pending purchase.
        if (status === "canceled" || (status === "pending" && !isAndroid))
          return { status, purchases: [] };
        setPurchase(status === "pending" ? "pending" : "purchased", request.productId);
        return { status: "completed", purchases: await queryPurchases() };
      },
      async acknowledgePurchase(token: string) {
        for (const purchase of purchases) purchase.isAcknowledged ||= purchase.token === token;
      },
    },
  };
}
