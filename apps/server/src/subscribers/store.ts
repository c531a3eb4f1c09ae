import type { Plan } from '@warmread/contracts';

export interface Subscription {
  /** Derived from the proof, unique across stores, and the same after a renewal or a reinstall. */
  id: string;
  /** The ID of the subscription that this one took over from, as after a change of plan. */
  replaces?: string;
  plan: Plan | null;
  expiresAt: Date;
}

export interface Store {
  /**
   * The active subscription behind a proof, or null if there is none. It rejects when the store
   * can't say, so that an outage is never taken for a lapse.
   */
  verify(proof: string, signal: AbortSignal): Promise<Subscription | null>;
}
