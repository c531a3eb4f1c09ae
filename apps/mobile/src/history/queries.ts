import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { HISTORY_QUERIES, useRuntime } from '../services';
import type { History, OwnerId } from '../storage';
import {
  loadAnalysis,
  loadOwner,
  loadRecent,
  type AnalysisView,
  type NamedAnalysis,
  type OwnerView,
} from './views';

/** Reloads on every change, and keeps nothing once unused, so a deleted record is never shown. */
function useHistoryQuery<T>(
  key: readonly unknown[],
  load: (history: History) => T | Promise<T>
): UseQueryResult<T> {
  const { history } = useRuntime();
  return useQuery({
    queryKey: [HISTORY_QUERIES, ...key],
    queryFn: () => load(history),
    staleTime: Infinity,
    gcTime: 0,
  });
}

export const useRecent = (): UseQueryResult<NamedAnalysis[]> =>
  useHistoryQuery(['recent'], loadRecent);

export const useOwners = (): UseQueryResult<OwnerId[]> =>
  useHistoryQuery(['owners'], history => history.owners());

export const useAnalysis = (id: string): UseQueryResult<AnalysisView | null> =>
  useHistoryQuery(['analysis', id], history => loadAnalysis(history, id));

/** With a limit, only that many of the newest analyses and readings. */
export const useOwner = (ownerId: OwnerId, limit?: number): UseQueryResult<OwnerView | null> =>
  useHistoryQuery(['owner', ownerId, limit], history => loadOwner(history, ownerId, limit));
