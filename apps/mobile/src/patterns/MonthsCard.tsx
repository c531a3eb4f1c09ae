import type { MonthPattern } from '@warmread/chat';
import { Panel, Tabs } from '@warmread/design';
import { useState, type ReactElement } from 'react';

import { useWording } from '../i18n';
import { SideLines } from '../stats';
import type { CardProps } from './cardProps';

const MEASURES = ['messages', 'medianReplySec', 'starts'] as const;

const volume = ({ messages }: MonthPattern): number => messages.self + messages.other;

export function MonthsCard({ patterns: { months }, name }: CardProps): ReactElement {
  const { t, format } = useWording();
  const [measure, setMeasure] = useState<(typeof MEASURES)[number]>('messages');
  const busiest = months.reduce((most, month) => (volume(month) > volume(most) ? month : most));
  const points = months.map((month, index) => {
    const label = format.month(month.month);
    const title =
      index === months.length - 1 ? t('patterns.months.lastMonth', { month: label }) : label;
    return { label, title, values: month[measure] };
  });

  return (
    <Panel
      caption={t('patterns.months.title')}
      headline={t('patterns.months.headline', { month: format.month(busiest.month) })}
    >
      <Tabs
        options={MEASURES}
        selected={measure}
        labelOf={option => t(`patterns.months.${option}`)}
        onSelect={setMeasure}
      />
      <SideLines
        name={name}
        description={t(`change.${measure}.label`)}
        points={points}
        write={measure === 'medianReplySec' ? format.duration : format.number}
      />
    </Panel>
  );
}
