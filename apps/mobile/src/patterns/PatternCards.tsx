import type { ReactElement } from 'react';

import { mapSides } from '../stats';
import { CallsCard } from './CallsCard';
import type { CardProps } from './cardProps';
import { HabitCard } from './HabitCard';
import { HeatMapCard } from './HeatMapCard';
import { MonthsCard } from './MonthsCard';
import { RankingCard } from './RankingCard';
import { RecordsCard } from './RecordsCard';
import { ReplySpeedCard } from './ReplySpeedCard';
import { SharedCard } from './SharedCard';

export function PatternCards(card: CardProps): ReactElement {
  const { patterns, name } = card;
  return (
    <>
      <HeatMapCard {...card} />
      <MonthsCard {...card} />
      <RecordsCard {...card} />
      <ReplySpeedCard {...card} />
      <HabitCard habit="followUps" values={patterns.followUps} name={name} />
      <HabitCard habit="lastWord" values={patterns.lastWord} name={name} />
      <HabitCard
        habit="messageLength"
        values={mapSides(patterns.messageLength, length => length?.average ?? 0)}
        name={name}
      />
      <SharedCard {...card} />
      <CallsCard {...card} />
      <RankingCard item="emoji" ranking={patterns.topEmoji} name={name} />
    </>
  );
}
