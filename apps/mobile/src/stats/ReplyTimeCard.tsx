import { Panel, Text } from '@warmread/design';
import type { ReactElement } from 'react';

import { useWording } from '../i18n';
import type { CardProps } from './cardProps';
import { SideColumns } from './sides';

/** The most characters that fit half a card at title size. */
const FITS_LARGE = 6;

export function ReplyTimeCard({ analysis, name }: CardProps): ReactElement {
  const { t, format } = useWording();
  const medians = {
    self: analysis.stats.medianReplySelfSec,
    other: analysis.stats.medianReplyOtherSec,
  };
  const headline =
    medians.other === null
      ? t('stats.reply.none', { name })
      : t('stats.reply.usually', { name, time: format.duration(medians.other) });
  const short = Object.values(medians).every(
    seconds => format.duration(seconds).length <= FITS_LARGE
  );
  return (
    <Panel caption={t('stats.reply.title')} headline={headline}>
      <SideColumns name={name} values={medians}>
        {(seconds, side) => (
          <Text variant={short ? 'title' : 'heading'} color={side}>
            {format.duration(seconds)}
          </Text>
        )}
      </SideColumns>
    </Panel>
  );
}
