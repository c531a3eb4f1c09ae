import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { PLANS, type Plan } from '@warmread/contracts';

import type { PlanOffer, PurchaseOutcome } from '../native';
import { useRuntime } from '../services';

export type StoreOutcome = PurchaseOutcome | 'nothingToRestore' | 'restoreFailed';

export interface Storefront {
  /** The longest plan first. */
  offers: UseQueryResult<PlanOffer[]>;
  busy: boolean;
  /** How the last purchase or restore ended. */
  outcome: StoreOutcome | undefined;
  purchase: (plan: Plan) => void;
  restore: () => void;
}

const mutationKey = ['store'];

export function useStorefront(): Storefront {
  const { services, subscription, queryClient } = useRuntime();
  const { billing } = services;

  const offers = useQuery({
    queryKey: ['plans'],
    queryFn: () => billing.getPlans(),
    select: plans => PLANS.flatMap(plan => plans.filter(offer => offer.plan === plan)),
  });

  const { mutate, isPending, data } = useMutation({
    mutationKey,
    mutationFn: (action: () => Promise<StoreOutcome>) => action(),
    onSuccess: subscription.refresh,
  });
  const once = (action: () => Promise<StoreOutcome>): void => {
    if (queryClient.isMutating({ mutationKey }) === 0) mutate(action);
  };

  return {
    offers,
    busy: isPending,
    outcome: data,
    purchase: plan => once(() => billing.purchase(plan)),
    restore: () =>
      once(() =>
        billing.restore().then(
          ({ isPremium }) => (isPremium ? 'purchased' : 'nothingToRestore'),
          () => 'restoreFailed'
        )
      ),
  };
}
