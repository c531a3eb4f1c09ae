import type { Plan } from '@warmread/contracts';

import type { BillingService, PlanOffer, PurchaseOutcome, StoreProof } from '../../billing';

export interface Subscription extends StoreProof {
  plan: Plan | null;
  expiresAt: string | null;
}

/** What differs between the App Store and Google Play. Any call may reject. */
export interface Store extends Pick<BillingService, 'subscribe' | 'manageUrl'> {
  /** In any order. */
  getOffers: () => Promise<PlanOffer[]>;
  purchase: (plan: Plan) => Promise<PurchaseOutcome>;
  /** The subscription that unlocks Premium now. */
  getSubscription: () => Promise<Subscription | null>;
  /** Fetches the account's purchases afresh, where `getSubscription` doesn't. */
  sync?: () => Promise<void>;
}
