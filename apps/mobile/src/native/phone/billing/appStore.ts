import { APPLE_PRODUCT_IDS, PLANS, type Plan } from '@warmread/contracts';

import type {
  Spec as StoreKit,
  StoreKitPurchaseResult,
  StoreKitTransaction,
} from '../../../../specs/NativeStoreKitIOS';
import type { PurchaseOutcome } from '../../billing';
import { hasCode } from '../hasCode';
import type { Store, Subscription } from './store';

const OUTCOMES: Record<StoreKitPurchaseResult, PurchaseOutcome> = {
  verified: 'purchased',
  unverified: 'failed',
  pending: 'pending',
  userCancelled: 'cancelled',
};

function planOf(productId: string): Plan | undefined {
  return PLANS.find(plan => APPLE_PRODUCT_IDS[plan] === productId);
}

/** A past expiry is no reason to refuse: StoreKit lists such a transaction in a grace period. */
function toSubscription(transaction: StoreKitTransaction): Subscription | null {
  const { productId, isUpgraded, expiresAtMs, originalId, jws } = transaction;
  const plan = planOf(productId);
  if (!plan || isUpgraded) return null;
  const expiresAt = expiresAtMs === undefined ? null : new Date(expiresAtMs).toISOString();
  return { plan, expiresAt, subscriberId: originalId, proof: jws };
}

/** StoreKit throws when its sign-in prompt is dismissed, which is no failure. */
function allowCancel(error: unknown): 'userCancelled' {
  if (hasCode(error, 'userCancelled')) return 'userCancelled';
  throw error;
}

export function createAppStore(storeKit: StoreKit): Store {
  // Renewals and approved purchases must be finished even while nothing subscribes.
  storeKit.observeTransactions();

  return {
    manageUrl: 'https://apps.apple.com/account/subscriptions',
    async getOffers() {
      const products = await storeKit.getProducts(Object.values(APPLE_PRODUCT_IDS));
      return products.flatMap(({ id, displayPrice }) => {
        const plan = planOf(id);
        return plan ? { plan, price: displayPrice } : [];
      });
    },
    async purchase(plan) {
      return OUTCOMES[await storeKit.purchase(APPLE_PRODUCT_IDS[plan]).catch(allowCancel)];
    },
    async getSubscription() {
      const transactions = await storeKit.getCurrentEntitlements();
      return transactions.map(toSubscription).find(found => found !== null) ?? null;
    },
    async sync() {
      await storeKit.sync().catch(allowCancel);
    },
    subscribe(onChange) {
      const subscription = storeKit.onTransaction(onChange);
      return () => subscription.remove();
    },
  };
}
