import { Panel } from '@warmread/design';
import type { ReactElement } from 'react';

import { useWording } from '../i18n';
import type { CardProps } from './cardProps';
import { SideLines } from './SideLines';
import { weeklyTrend } from './weeklyTrend';

export function WeeklyCard({ analysis, name }: CardProps): ReactElement {
  const { t, format } = useWording();
  const { weekly } = analysis.stats;
  const points = weekly.map(({ weekStart, ...values }, index) => {
    const date = format.day(weekStart);
    const title = t(
      index === weekly.length - 1 ? 'stats.weekly.lastWeekOf' : 'stats.weekly.weekOf',
      { date }
    );
    return { label: format.tick(weekStart), title, values };
  });
  return (
    <Panel
      caption={t('stats.weekly.title', { count: weekly.length })}
      headline={t(`stats.weekly.${weeklyTrend(weekly, analysis.firstMessageAt)}`)}
    >
      <SideLines
        name={name}
        description={t('stats.weekly.description')}
        points={points}
        write={format.number}
      />
    </Panel>
  );
}
