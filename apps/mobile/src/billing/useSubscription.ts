import { useQuery } from '@tanstack/react-query';
import type { QuotaStatus } from '@warmread/contracts';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { Entitlement, StoreProof } from '../native';
import { useIsOnline, useRuntime } from '../services';

const QUOTA_QUERIES = 'quota';

export const quotaKey = (proof: StoreProof | null): unknown[] => [
  QUOTA_QUERIES,
  proof?.subscriberId,
];

export function useEntitlement(): Entitlement {
  return useStore(useRuntime().subscription.entitlement);
}

/** Undefined while offline or until the server has answered. */
export function useQuota(): QuotaStatus | undefined {
  const { services, prefs, subscription } = useRuntime();
  const proof = useStore(subscription.proof);
  return useQuery({
    queryKey: quotaKey(proof),
    enabled: useIsOnline(),
    staleTime: 30_000,
    async queryFn() {
      const quota = await services.api.getQuota(prefs.getState().installId, proof);
      subscription.learnFrom(quota);
      return quota;
    },
  }).data;
}

/** Asks the store at launch, on each return to the foreground, and when it tells of a change. */
export function useSubscriptionRefresh(): void {
  const { services, subscription, queryClient } = useRuntime();
  useEffect(() => {
    const refresh = (): void =>
      void subscription
        .refresh()
        .then(() => queryClient.invalidateQueries({ queryKey: [QUOTA_QUERIES] }));
    refresh();
    const unsubscribe = services.billing.subscribe(refresh);
    const foreground = AppState.addEventListener(
      'change',
      state => state === 'active' && refresh()
    );
    return () => {
      unsubscribe();
      foreground.remove();
    };
  }, [services, subscription, queryClient]);
}
