import { Note, Panel } from '@warmread/design';
import Flame from 'lucide-react-native/icons/flame';
import Moon from 'lucide-react-native/icons/moon';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';

import { useWording } from '../i18n';
import type { CardProps } from './cardProps';

export function RecordsCard({ patterns, name }: CardProps): ReactElement | null {
  const { t, format } = useWording();
  const { longestStreak: streak, longestSilence: silence, busiestDay } = patterns;
  if (!streak || !busiestDay) return null;
  return (
    <Panel
      caption={t('patterns.records.title')}
      headline={t('patterns.records.headline', { count: streak.days })}
    >
      <Note
        icon={Flame}
        color="warning"
        text={t('patterns.records.streak', { range: format.range(streak.from, streak.to) })}
      />
      <Note
        icon={Zap}
        text={t('patterns.records.busiestDay', {
          date: format.date(busiestDay.date),
          count: busiestDay.messages,
        })}
      />
      {silence && (
        <Note
          icon={Moon}
          color="night"
          text={t(`patterns.records.silence.${silence.brokenBy}`, {
            name,
            time: format.duration(silence.seconds),
            date: format.date(silence.to),
          })}
        />
      )}
    </Panel>
  );
}
