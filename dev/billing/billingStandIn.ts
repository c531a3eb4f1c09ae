import { PLANS, type Plan } from '@warmread/contracts';
import type {
  BillingService,
  Entitlement,
  KeyValueStore,
  PurchaseOutcome,
  StoreProof,
} from '../../apps/mobile/src/native';
import { createStoreAccount, type Subscription } from './storeAccount';

const DAY_MS = 24 * 60 * 60 * 1000;

const CATALOGUE: Record<Plan, { price: string; days: number }> = {
  yearly: { price: '$39.99', days: 365 },
  monthly: { price: '$7.99', days: 30 },
  weekly: { price: '$2.99', days: 7 },
};

export interface BillingStandInOptions {
  storage: KeyValueStore;
  now: () => Date;
  newId: () => string;
}

export interface BillingStandIn extends BillingService {
  /** How purchases end from now on; `purchased` at first. */
  setOutcome: (outcome: PurchaseOutcome) => void;
  /** Completes the pending purchase, if there is one, as a parent or a bank would. */
  approvePending: () => Promise<void>;
  /** Ends the subscription now. */
  expire: () => Promise<void>;
  /** While unreachable, only the cached entitlement and proof answer. */
  setReachable: (reachable: boolean) => void;
}

/** A store that takes no money, for the browser preview and for simulators. */
export function createBillingStandIn({
  storage,
  now,
  newId,
}: BillingStandInOptions): BillingStandIn {
  const account = createStoreAccount(storage);
  const listeners = new Set<() => void>();
  let outcome: PurchaseOutcome = 'purchased';
  let reachable = true;

  const notify = (): void => listeners.forEach(listener => listener());

  const reachStore = (): Promise<void> =>
    reachable ? Promise.resolve() : Promise.reject(new Error('The store is unreachable.'));

  async function activeSubscription(): Promise<Subscription | null> {
    const { subscription } = await account.read();
    return subscription && subscription.expiresAtMs > now().getTime() ? subscription : null;
  }

  async function grant(plan: Plan): Promise<void> {
    // As on the App Store, someone who subscribes again is the same subscriber.
    const subscriberId = (await account.read()).subscription?.subscriberId ?? newId();
    const expiresAtMs = now().getTime() + CATALOGUE[plan].days * DAY_MS;
    await account.update({ subscription: { plan, expiresAtMs, subscriberId }, pendingPlan: null });
  }

  async function buy(plan: Plan): Promise<PurchaseOutcome> {
    await reachStore();
    if (outcome === 'purchased') await grant(plan);
    if (outcome === 'pending') await account.update({ pendingPlan: plan });
    return outcome;
  }

  async function getEntitlement(): Promise<Entitlement> {
    const subscription = await activeSubscription();
    return {
      isPremium: subscription !== null,
      plan: subscription && subscription.plan,
      expiresAt: subscription && new Date(subscription.expiresAtMs).toISOString(),
      checkedAt: now().toISOString(),
    };
  }

  async function getProof(): Promise<StoreProof | null> {
    const subscription = await activeSubscription();
    if (!subscription) return null;
    const { plan, expiresAtMs, subscriberId } = subscription;
    return { subscriberId, proof: `stand-in:${plan}:${expiresAtMs}:${subscriberId}` };
  }

  return {
    getEntitlement,
    getProof,
    manageUrl: 'https://play.google.com/store/account/subscriptions',
    async getPlans() {
      await reachStore();
      return PLANS.map(plan => ({ plan, price: CATALOGUE[plan].price }));
    },
    purchase: plan => buy(plan).catch(() => 'failed'),
    restore: () => reachStore().then(getEntitlement),
    subscribe(onChange) {
      listeners.add(onChange);
      return () => void listeners.delete(onChange);
    },
    setOutcome(next) {
      outcome = next;
    },
    setReachable(next) {
      reachable = next;
    },
    async approvePending() {
      const { pendingPlan } = await account.read();
      if (!pendingPlan) return;
      await grant(pendingPlan);
      notify();
    },
    async expire() {
      const subscription = await activeSubscription();
      if (!subscription) return;
      await account.update({ subscription: { ...subscription, expiresAtMs: now().getTime() } });
      notify();
    },
  };
}
