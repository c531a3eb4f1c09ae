import { Panel } from '@warmread/design';
import type { ReactElement } from 'react';

import { useWording } from '../i18n';
import type { CardProps } from './cardProps';
import { leadOf } from './lead';
import { SideBars } from './sides';

const FAR_MORE = 1.5;

export function MessagesCard({ analysis, name }: CardProps): ReactElement {
  const { t } = useWording();
  const counts = { self: analysis.stats.countSelf, other: analysis.stats.countOther };
  const farAhead = leadOf(counts, FAR_MORE);
  const headline =
    farAhead === 'even'
      ? t(`stats.messages.more.${leadOf(counts)}`, { name })
      : t(`stats.messages.farMore.${farAhead}`, { name });
  return (
    <Panel caption={t('stats.messages.title')} headline={headline}>
      <SideBars name={name} values={counts} />
    </Panel>
  );
}
