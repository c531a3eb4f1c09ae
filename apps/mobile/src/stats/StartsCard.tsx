import { Panel } from '@warmread/design';
import type { ReactElement } from 'react';

import { useWording } from '../i18n';
import type { CardProps } from './cardProps';
import { leadOf } from './lead';
import { SideSplit } from './sides';

export function StartsCard({ analysis, name }: CardProps): ReactElement {
  const { t, format } = useWording();
  const starts = { self: analysis.stats.starterSelf, other: analysis.stats.starterOther };
  const share = format.share(Math.max(starts.self, starts.other), starts.self + starts.other);
  return (
    <Panel
      caption={t('stats.starts.title')}
      headline={t(`stats.starts.${leadOf(starts)}`, { name, share })}
    >
      <SideSplit name={name} values={starts} />
    </Panel>
  );
}
