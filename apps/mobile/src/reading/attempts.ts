import { useMutation, useMutationState, type MutationState } from '@tanstack/react-query';

import { ApiFailure, failureOf, type ReadingCall } from '../api';
import { quotaKey } from '../billing';
import { useRuntime } from '../services';
import type { Analysis } from '../storage';
import { attemptsOf } from './attemptCache';
import { toReading } from './toReading';

/** One try at a reading. Its idempotency key becomes the reading's ID. */
export type Attempt = MutationState<void, Error, ReadingCall>;

/**
 * Sends a call unless one is under way for this analysis. The request and the saving belong to the
 * query client, so they finish whichever screen is showing by then.
 */
export function useSendReading(analysis: Analysis): (call: ReadingCall) => void {
  const { services, history, subscription, queryClient } = useRuntime();
  const mutationKey = attemptsOf(analysis.id);

  const { mutate } = useMutation({
    mutationKey,
    // A failed attempt is kept for its Retry button, however long the user stays away.
    gcTime: Infinity,
    async mutationFn(call: ReadingCall) {
      if (!services.connectivity.isOnline()) throw new ApiFailure({ kind: 'offline' });
      const reply = await services.api.requestReading(call);
      queryClient.setQueryData(quotaKey(call.proof), reply.quota);
      subscription.learnFrom(reply.quota);
      await history.saveReading(
        toReading(reply, {
          id: call.idempotencyKey,
          analysisId: analysis.id,
          personId: analysis.personId,
          mode: call.request.mode,
          createdAt: services.now().toISOString(),
        })
      );
    },
    onError(error, call) {
      const failure = failureOf(error);
      if (failure.kind === 'quota') queryClient.setQueryData(quotaKey(call.proof), failure.quota);
    },
  });

  return call => {
    if (queryClient.isMutating({ mutationKey }) > 0) return;
    const attempts = queryClient.getMutationCache();
    attempts.findAll({ mutationKey }).forEach(earlier => attempts.remove(earlier));
    mutate(call);
  };
}

export function useLatestAttempt(analysis: Analysis): Attempt | undefined {
  return useMutationState<Attempt>({ filters: { mutationKey: attemptsOf(analysis.id) } }).at(-1);
}
