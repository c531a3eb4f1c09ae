import type { Plan } from '@warmread/contracts';

export interface PlanOffer {
  plan: Plan;
  /** The billed amount, exactly as the store words it. */
  price: string;
}

export type PurchaseOutcome = 'purchased' | 'pending' | 'cancelled' | 'failed';

export interface Entitlement {
  isPremium: boolean;
  /** Google Play tells the phone neither the plan nor the expiry; the server does. */
  plan: Plan | null;
  /** Can lie in the past while the store grants a grace period. */
  expiresAt: string | null;
  checkedAt: string;
}

export interface StoreProof {
  subscriberId: string;
  /** Apple's signed transaction or Google's purchase token. */
  proof: string;
}

export interface BillingService {
  /** The plans on sale, which may be fewer than three. Rejects when the store can't be reached. */
  getPlans: () => Promise<PlanOffer[]>;
  /** Never rejects. */
  purchase: (plan: Plan) => Promise<PurchaseOutcome>;
  /** May show the store's sign-in prompt. Rejects when the store can't be reached. */
  restore: () => Promise<Entitlement>;
  /** From the store's cache on the phone. Rejects when the store can't say. */
  getEntitlement: () => Promise<Entitlement>;
  /** What the server verifies; null without a subscription. Rejects when the store can't say. */
  getProof: () => Promise<StoreProof | null>;
  /** Tells of changes outside `purchase`, such as an approved pending purchase. */
  subscribe: (onChange: () => void) => () => void;
  /** The store's page for changing or cancelling the subscription. */
  manageUrl: string;
}
