import { hash } from 'node:crypto';

import type { Plan, Tier } from '@warmread/contracts';
import { LRUCache } from 'lru-cache';

import type { Database } from '../database';
import { withDeadline } from '../deadline';
import { subjectOf } from './links';
import type { Store } from './store';

/** How long a refund can go unnoticed. */
export const VERIFIED_FOR_MS = 2 * 60_000;
const STORE_DEADLINE_MS = 8_000;
const CACHED_SUBSCRIBERS = 10_000;

/** Who a request says that it is from. */
export interface Identity {
  installId: string;
  proof?: string;
}

/** Who it is from, as far as a store confirms. */
export interface Caller {
  /** What readings count against: the subscription if there is one, or else the install. */
  subject: string;
  tier: Tier;
  plan: Plan | null;
  expiresAt: Date | null;
}

export interface Callers {
  identify(identity: Identity): Promise<Caller>;
}

interface CallersOptions {
  database: Database;
  store: Store;
  now: () => Date;
}

function freeCaller(installId: string): Caller {
  const subject = `install:${installId.toLowerCase()}`;
  return { subject, tier: 'free', plan: null, expiresAt: null };
}

export function createCallers({ database, store, now }: CallersOptions): Callers {
  // Only subscribers are remembered, so a payment that has just cleared unlocks at once.
  const verified = new LRUCache<string, { caller: Caller; until: number }>({
    max: CACHED_SUBSCRIBERS,
  });

  async function findSubscriber(proof: string): Promise<Caller | null> {
    const key = hash('sha256', proof);
    const cached = verified.get(key);
    if (cached && cached.until > now().getTime()) return cached.caller;

    const subscription = await withDeadline({ ms: STORE_DEADLINE_MS }, signal =>
      store.verify(proof, signal)
    );
    const subject = subscription && (await subjectOf(database, subscription));
    if (!subject) return null;

    const { plan, expiresAt } = subscription;
    const caller: Caller = { subject, tier: 'premium', plan, expiresAt };
    const until = Math.min(now().getTime() + VERIFIED_FOR_MS, expiresAt.getTime());
    verified.set(key, { caller, until });
    return caller;
  }

  return {
    async identify({ installId, proof }) {
      const subscriber = proof ? await findSubscriber(proof) : null;
      return subscriber ?? freeCaller(installId);
    },
  };
}
