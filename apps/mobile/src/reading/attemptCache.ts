import type { QueryClient } from '@tanstack/react-query';

import type { History } from '../storage';

const ATTEMPTS = 'reading';

export const attemptsOf = (analysisId: string): unknown[] => [ATTEMPTS, analysisId];

/** An attempt holds masked messages, so it goes when its analysis does. */
export async function forgetOrphanedAttempts(
  queryClient: QueryClient,
  history: History
): Promise<void> {
  const attempts = queryClient.getMutationCache();
  for (const attempt of attempts.findAll({ mutationKey: [ATTEMPTS] })) {
    const [analysis] = await history.analyses({ id: String(attempt.options.mutationKey?.[1]) });
    if (!analysis) attempts.remove(attempt);
  }
}
