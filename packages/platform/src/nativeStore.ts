export interface StoreOffer {
  productId: string;
  /** Set for a Google Play promotion, and absent for the regular price. */
  offerId?: string | null;
  /** Empty on iOS. */
  offerToken: string;
  displayPrice: string;
  priceMicros: number;
}

export interface StorePurchase {
  productId: string;
  /** The StoreKit transaction id or the Google Play purchase token. */
  token: string;
  /** `ended` is an unfinished StoreKit transaction that is not a current entitlement. */
  state: "purchased" | "pending" | "ended" | "unverified";
  isAcknowledged: boolean;
  expiresAtMs?: number;
}

interface PurchaseRequest extends Pick<StoreOffer, "productId" | "offerToken"> {
  /** The subscription that a plan change ends. */
  replacedPurchase: Pick<StorePurchase, "productId" | "token"> | null;
}

export interface PurchaseFlowResult {
  status: "completed" | "pending" | "canceled";
  purchases: StorePurchase[];
}

/** StoreKit 2 and Google Play Billing, as the store-billing module forwards them. */
export interface NativeStore {
  queryOffers(productIds: string[]): Promise<StoreOffer[]>;
  launchPurchase(request: PurchaseRequest): Promise<PurchaseFlowResult>;
  queryPurchases(): Promise<StorePurchase[]>;
  acknowledgePurchase(token: string): Promise<void>;
  /** Refreshes the store's cache of purchases. Resolves to false when the user cancels. */
  syncPurchases(): Promise<boolean>;
  addListener(eventName: "onPurchasesUpdated", listener: () => void): unknown;
}
