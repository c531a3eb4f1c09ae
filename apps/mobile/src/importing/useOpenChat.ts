import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useRuntime } from '../services';
import type { Analysis } from '../storage';
import type { OpenChat } from './importer';

/** An analysis's messages, if they are still in memory. The sample's are simply read again. */
export function useOpenChat(analysis: Analysis): OpenChat | null {
  const { importer } = useRuntime();
  const held = useStore(importer.openChat, chat =>
    chat?.analysisId === analysis.id ? chat : null
  );
  const sample = useQuery({
    queryKey: ['sample', analysis.id],
    queryFn: () => importer.rereadSample(analysis),
    enabled: analysis.isSample && !held,
    staleTime: Infinity,
  });
  return held ?? sample.data ?? null;
}
