import { HeatMap, Panel, Text, type Cell } from '@warmread/design';
import { useState, type ReactElement } from 'react';

import { useWording } from '../i18n';
import { AXIS_HOURS } from '../stats';
import type { CardProps } from './cardProps';

export function HeatMapCard({ patterns: { heatMap } }: CardProps): ReactElement {
  const { t, format } = useWording();
  const [touched, setTouched] = useState<Cell>();
  const counts = heatMap.flat();
  const busiest = counts.indexOf(Math.max(...counts));
  const peak = { row: Math.floor(busiest / 24), column: busiest % 24 };
  const { row, column } = touched ?? peak;
  const headline = t('patterns.heat.headline', {
    day: format.weekday(peak.row, 'long'),
    hour: format.hour(peak.column),
  });

  return (
    <Panel caption={t('patterns.heat.title')} headline={headline}>
      <HeatMap
        rows={heatMap}
        rowLabels={heatMap.map((_, day) => format.weekday(day, 'short'))}
        axis={AXIS_HOURS.map(format.hour)}
        selected={{ row, column }}
        summary={`${t('patterns.heat.description')}; ${headline}`}
        onSelect={setTouched}
      />
      <Text variant="label" color="body" aria-live="polite">
        {format.weekday(row, 'long')} {format.hour(column)} ·{' '}
        {t('common.messages', { count: heatMap[row]?.[column] ?? 0 })}
      </Text>
    </Panel>
  );
}
