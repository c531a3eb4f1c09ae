import { compareExports } from '@warmread/chat';
import type { ReactElement } from 'react';

import { useWording } from '../i18n';
import type { Analysis } from '../storage';
import type { CardProps } from './cardProps';
import { ComparisonCard } from './ComparisonCard';
import { MessagesCard } from './MessagesCard';
import { ReplyTimeCard } from './ReplyTimeCard';
import { StartsCard } from './StartsCard';
import { StyleCard } from './StyleCard';
import { TimeOfDayCard } from './TimeOfDayCard';
import { WeeklyCard } from './WeeklyCard';

/** The six cards, then what has changed. */
export function StatCards({
  previous,
  ...card
}: CardProps & { previous: Analysis | null }): ReactElement {
  const { t } = useWording();
  const { analysis, name } = card;
  const sinceLast = previous && compareExports(previous.patterns, analysis.patterns);
  return (
    <>
      <MessagesCard {...card} />
      <ReplyTimeCard {...card} />
      <StartsCard {...card} />
      <TimeOfDayCard {...card} />
      <StyleCard {...card} />
      <WeeklyCard {...card} />
      {previous && (
        <ComparisonCard caption={t('change.sinceLastExport')} comparison={sinceLast} name={name} />
      )}
      <ComparisonCard
        caption={t('change.lately')}
        comparison={analysis.patterns.lately}
        name={name}
      />
    </>
  );
}
