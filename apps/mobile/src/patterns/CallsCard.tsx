import { Note, Panel } from '@warmread/design';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';

import { useWording } from '../i18n';
import { SideBars } from '../stats';
import type { CardProps } from './cardProps';

export function CallsCard({ patterns: { calls }, name }: CardProps): ReactElement {
  const { t, format } = useWording();
  const { count, missed, startedBy, totalSec, longestSec } = calls;
  return (
    <Panel
      caption={t('patterns.calls.title')}
      headline={count === 0 ? t('patterns.calls.none') : t('patterns.calls.headline', { count })}
    >
      {startedBy.self + startedBy.other > 0 && (
        <SideBars label={t('patterns.calls.startedBy')} name={name} values={startedBy} />
      )}
      {totalSec !== null && (
        <Note
          icon={Timer}
          text={t('patterns.calls.time', {
            total: format.duration(totalSec),
            longest: format.duration(longestSec),
          })}
        />
      )}
      {missed > 0 && (
        <Note
          icon={PhoneMissed}
          color="muted"
          text={t('patterns.calls.missed', { count: missed })}
        />
      )}
    </Panel>
  );
}
