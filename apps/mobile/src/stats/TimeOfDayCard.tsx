import { LATE_NIGHT_END } from '@warmread/chat';
import type { ChatStats } from '@warmread/contracts';
import { Histogram, LegendItem, Panel, Text, Wrap, type ColorName } from '@warmread/design';
import { useState, type ReactElement } from 'react';

import { useWording, type Wording } from '../i18n';
import type { CardProps } from './cardProps';

export const AXIS_HOURS = [0, 6, 12, 18];

export function timeOfDayHeadline(
  { peakHour, lateNightPct }: ChatStats,
  { t, format }: Wording
): string {
  return t('stats.hours.headline', {
    hour: format.hour(peakHour),
    share: format.percent(lateNightPct),
  });
}

export function hourColor(hour: number, highlighted: number): ColorName {
  if (hour === highlighted) return 'text';
  return hour < LATE_NIGHT_END ? 'night' : 'bar';
}

export function TimeOfDayCard({ analysis: { stats } }: CardProps): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const [selected, setSelected] = useState(stats.peakHour);
  const headline = timeOfDayHeadline(stats, wording);

  return (
    <Panel caption={t('stats.hours.title')} headline={headline}>
      <Histogram
        values={stats.hourHistogram}
        colorOf={hour => hourColor(hour, selected)}
        axis={AXIS_HOURS.map(format.hour)}
        summary={`${t('stats.hours.description')}; ${headline}`}
        onSelect={setSelected}
      />
      <Wrap justify="space-between">
        <Text variant="label" color="body" aria-live="polite">
          {format.hour(selected)} ·{' '}
          {t('common.messages', { count: stats.hourHistogram[selected] ?? 0 })}
        </Text>
        <LegendItem
          marker="square"
          color="night"
          label={t('stats.hours.lateNight', {
            from: format.hour(0),
            to: format.hour(LATE_NIGHT_END),
          })}
        />
      </Wrap>
    </Panel>
  );
}
