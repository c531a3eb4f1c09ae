import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { computePatterns, topWords } from '@warmread/chat';
import { EmptyState, Skeleton } from '@warmread/design';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactElement } from 'react';

import { useWording } from '../i18n';
import { breathe, type OpenChat } from '../importing';
import type { Analysis } from '../storage';
import { daysOf, wholeChat } from './dateRange';
import { PatternCards } from './PatternCards';
import { RangeChooser } from './RangeChooser';
import { RankingCard } from './RankingCard';

/** Results come from message text, so they go when the screen does. */
const WHILE_SHOWN = { staleTime: Infinity, gcTime: 0 };

interface LivePatternsProps {
  analysis: Analysis;
  openChat: OpenChat;
  name: string;
}

/** The patterns of a chat that is still in memory, which adds a date range and top words. */
export function LivePatterns({
  analysis,
  openChat: { chat, self },
  name,
}: LivePatternsProps): ReactElement {
  const { t } = useWording();
  const [choice, setChoice] = useState(() => wholeChat(analysis));
  const range = daysOf(choice, analysis);

  const { data: patterns = analysis.patterns } = useQuery({
    ...WHILE_SHOWN,
    queryKey: ['patterns', analysis.id, range],
    placeholderData: keepPreviousData,
    queryFn: ({ signal }) =>
      choice.span === 'all'
        ? analysis.patterns
        : computePatterns(chat, self, { range, pause: () => breathe(signal) }),
  });
  const { data: words } = useQuery({
    ...WHILE_SHOWN,
    queryKey: ['words', analysis.id, range],
    async queryFn({ signal }) {
      // The cards draw first.
      await breathe(signal);
      return topWords(chat, self, { range, pause: () => breathe(signal) });
    },
  });

  return (
    <>
      <RangeChooser analysis={analysis} choice={choice} range={range} onChange={setChoice} />
      {patterns.messages.self + patterns.messages.other === 0 ? (
        <EmptyState
          icon={CalendarX}
          title={t('patterns.range.emptyTitle')}
          body={t('patterns.range.emptyBody')}
        />
      ) : (
        <>
          <PatternCards patterns={patterns} name={name} />
          {words ? (
            <RankingCard item="word" ranking={words} name={name} />
          ) : (
            <Skeleton height={200} />
          )}
        </>
      )}
    </>
  );
}
