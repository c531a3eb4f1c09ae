import { PLANS } from '@warmread/contracts';

import type { Store } from '../../apps/server/src';

const PROOF = /^stand-in:(\w+):(\d{1,14}):(.{1,200})$/;

/** Takes `stand-in:<plan>:<expiry in ms since 1970>:<subscriber ID>` at its word. */
export function createStandInStore(now = (): Date => new Date()): Store {
  return {
    verify(proof) {
      const [, planName, expiry, subscriberId] = PROOF.exec(proof) ?? [];
      const plan = PLANS.find(name => name === planName);
      const expiresAt = new Date(Number(expiry));
      const isActive = plan && expiresAt > now();
      return Promise.resolve(isActive ? { id: `stand-in:${subscriberId}`, plan, expiresAt } : null);
    },
  };
}
