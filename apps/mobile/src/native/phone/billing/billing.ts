import { PLANS } from '@warmread/contracts';

import NativePlayBilling from '../../../../specs/NativePlayBillingAndroid';
import NativeStoreKit from '../../../../specs/NativeStoreKitIOS';
import type { BillingService, Entitlement } from '../../billing';
import { createAppStore } from './appStore';
import { createPlayStore } from './playStore';
import type { Store } from './store';

function createPlatformStore(): Store {
  if (NativeStoreKit) return createAppStore(NativeStoreKit);
  if (NativePlayBilling) return createPlayStore(NativePlayBilling);
  throw new Error('This build has no billing module.');
}

export function createBilling({ now }: { now: () => Date }): BillingService {
  const store = createPlatformStore();

  async function getEntitlement(): Promise<Entitlement> {
    const subscription = await store.getSubscription();
    return {
      isPremium: subscription !== null,
      plan: subscription?.plan ?? null,
      expiresAt: subscription?.expiresAt ?? null,
      checkedAt: now().toISOString(),
    };
  }

  return {
    getEntitlement,
    subscribe: store.subscribe,
    manageUrl: store.manageUrl,
    async getPlans() {
      const offers = await store.getOffers();
      return PLANS.flatMap(plan => offers.find(offer => offer.plan === plan) ?? []);
    },
    purchase: plan => store.purchase(plan).catch(() => 'failed'),
    async restore() {
      await store.sync?.();
      return getEntitlement();
    },
    async getProof() {
      const subscription = await store.getSubscription();
      return subscription && { subscriberId: subscription.subscriberId, proof: subscription.proof };
    },
  };
}
