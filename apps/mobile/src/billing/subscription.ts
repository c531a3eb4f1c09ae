import type { QuotaStatus } from '@warmread/contracts';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { BillingService, Entitlement, StoreProof } from '../native';

export interface Subscription {
  /** Saved, so that it holds while the store can't be reached. */
  entitlement: StoreApi<Entitlement>;
  /** The store's latest proof. It is a credential, so it stays in memory. */
  proof: StoreApi<StoreProof | null>;
  /** Asks the store again. Never rejects. */
  refresh: () => Promise<void>;
  /** Takes the plan and the expiry from the server, which on Android alone knows them. */
  learnFrom: (quota: QuotaStatus) => void;
}

interface SubscriptionOptions {
  billing: BillingService;
  entitlement: StoreApi<Entitlement>;
  now: () => Date;
}

export const freeEntitlement = (now: Date): Entitlement => ({
  isPremium: false,
  plan: null,
  expiresAt: null,
  checkedAt: now.toISOString(),
});

export function createSubscription({
  billing,
  entitlement,
  now,
}: SubscriptionOptions): Subscription {
  const proof = createStore<StoreProof | null>(() => null);
  let asked = 0;
  let answered = 0;

  function accept(fresh: Entitlement): void {
    const known = entitlement.getState();
    if (fresh.isPremium) {
      entitlement.setState({
        ...fresh,
        plan: fresh.plan ?? known.plan,
        expiresAt: fresh.expiresAt ?? known.expiresAt,
      });
    } else if (known.isPremium) {
      entitlement.setState(fresh);
    }
  }

  return {
    entitlement,
    proof,

    async refresh() {
      const ask = ++asked;
      try {
        const [fresh, freshProof] = await Promise.all([
          billing.getEntitlement(),
          billing.getProof(),
        ]);
        // An answer from before a purchase must not undo the one from after it.
        if (ask < answered) return;
        answered = ask;
        accept(fresh);
        if (freshProof?.proof !== proof.getState()?.proof) proof.setState(freshProof, true);
      } catch {
        const { expiresAt } = entitlement.getState();
        if (expiresAt !== null && new Date(expiresAt) <= now()) accept(freeEntitlement(now()));
      }
    },

    learnFrom({ tier, plan, expiresAt }) {
      const known = entitlement.getState();
      if (
        tier === 'premium' &&
        known.isPremium &&
        (plan !== known.plan || expiresAt !== known.expiresAt)
      ) {
        entitlement.setState({ plan, expiresAt });
      }
    },
  };
}
