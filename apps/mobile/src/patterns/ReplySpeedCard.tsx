import { SIDES } from '@warmread/contracts';
import { Bars, Panel, Text } from '@warmread/design';
import { Fragment, type ReactElement } from 'react';

import { useWording } from '../i18n';
import { mapSides, useSideNames } from '../stats';
import type { CardProps } from './cardProps';

const BANDS = ['under1Min', 'under5Min', 'under1Hour', 'upTo12Hours'] as const;

export function ReplySpeedCard({ patterns: { replyBands }, name }: CardProps): ReactElement {
  const { t, format } = useWording();
  const names = useSideNames(name);
  const replies = mapSides(replyBands, bands => BANDS.reduce((sum, band) => sum + bands[band], 0));
  const share = format.share(
    replyBands.other.under1Min + replyBands.other.under5Min,
    replies.other
  );

  return (
    <Panel
      caption={t('patterns.speed.title')}
      headline={
        replies.other > 0
          ? t('patterns.speed.headline', { name, share })
          : t('stats.reply.none', { name })
      }
    >
      {SIDES.map(side => (
        <Fragment key={side}>
          <Text variant="small">{names[side]}</Text>
          <Bars
            max={replies[side]}
            bars={BANDS.map(band => ({
              label: t(`patterns.speed.${band}`),
              value: replyBands[side][band],
              text: format.share(replyBands[side][band], replies[side]),
              color: side,
            }))}
          />
        </Fragment>
      ))}
    </Panel>
  );
}
