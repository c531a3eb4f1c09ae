import { createStore, type StoreApi } from 'zustand/vanilla';

import type { PurchaseOutcome } from '../../apps/mobile/src/native';

export const SERVER_REPLIES = ['normal', '429', '503', 'declined', 'timeout'] as const;

export interface Switches {
  offline: boolean;
  storageFails: boolean;
  serverReply: (typeof SERVER_REPLIES)[number];
  purchase: PurchaseOutcome;
  requests: { call: string; payload: unknown }[];
}

export function createSwitches(): StoreApi<Switches> {
  return createStore<Switches>(() => ({
    offline: false,
    storageFails: false,
    serverReply: 'normal',
    purchase: 'purchased',
    requests: [],
  }));
}
