import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type PlayOffer = {
  basePlanId: string;
  /** Null for the base plan itself, set for a trial or a discount on it. */
  offerId: string | null;
  offerToken: string;
  /** The price of the last pricing phase, the one that recurs. */
  formattedPrice: string;
};

export type PlayPurchase = {
  productIds: string[];
  purchaseToken: string;
  /** A `Purchase.PurchaseState`. */
  purchaseState: number;
  isAcknowledged: boolean;
};

/** When Google Play refuses a call, the error's `code` is the `BillingResponseCode`, as text. */
export interface Spec extends TurboModule {
  getOffers(productId: string): Promise<PlayOffer[]>;
  /** Shows the purchase sheet for an offer from the latest `getOffers`. */
  purchase(offerToken: string): Promise<PlayPurchase[]>;
  getPurchases(): Promise<PlayPurchase[]>;
  acknowledge(purchaseToken: string): Promise<void>;
  /** A purchase changed while no purchase sheet was open. */
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

/** Null on iOS. */
export default TurboModuleRegistry.get<Spec>('PlayBillingAndroid');
