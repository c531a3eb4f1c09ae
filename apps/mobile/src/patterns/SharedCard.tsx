import { Panel, Text } from '@warmread/design';
import type { ReactElement } from 'react';

import { NOTHING, useWording } from '../i18n';
import { leadOf, mapSides, SideTable } from '../stats';
import type { CardProps } from './cardProps';

const KINDS = ['media', 'stickers', 'links'] as const;

export function SharedCard({ patterns: { shared }, name }: CardProps): ReactElement {
  const { t, format } = useWording();
  const totals = mapSides(shared, ({ media, stickers, links }) => media + (stickers ?? 0) + links);
  const lead = totals.self + totals.other === 0 ? 'none' : leadOf(totals);
  const rows = KINDS.map(kind => ({
    label: t(`patterns.shared.${kind}`),
    values: mapSides(shared, ({ [kind]: count }) =>
      count === null ? NOTHING : format.number(count)
    ),
  }));
  return (
    <Panel caption={t('patterns.shared.title')} headline={t(`patterns.shared.${lead}`, { name })}>
      <SideTable name={name} rows={rows} />
      {shared.self.stickers === null && (
        <Text variant="small">{t('stats.style.stickersUnknown')}</Text>
      )}
    </Panel>
  );
}
