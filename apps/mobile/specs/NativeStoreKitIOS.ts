import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

export type StoreKitProduct = {
  id: string;
  displayPrice: string;
};

export type StoreKitTransaction = {
  productId: string;
  originalId: string;
  expiresAtMs?: number;
  isUpgraded: boolean;
  jws: string;
};

export type StoreKitPurchaseResult = 'verified' | 'unverified' | 'pending' | 'userCancelled';

/** When the user dismisses a prompt, the error's `code` is `userCancelled`. */
export interface Spec extends TurboModule {
  /** Leaves out the IDs that the App Store doesn't know. */
  getProducts(productIds: string[]): Promise<StoreKitProduct[]>;
  /** Finishes the transaction if it is verified. */
  purchase(productId: string): Promise<StoreKitPurchaseResult>;
  /** The verified ones among `Transaction.currentEntitlements`. */
  getCurrentEntitlements(): Promise<StoreKitTransaction[]>;
  /** Asks the user to sign in. */
  sync(): Promise<void>;
  /** From now on, finishes each verified `Transaction.updates` entry and emits `onTransaction`. */
  observeTransactions(): void;
  readonly onTransaction: CodegenTypes.EventEmitter<void>;
}

/** Null on Android. */
export default TurboModuleRegistry.get<Spec>('StoreKitIOS');
