import { Badge, BlurredLines, Gauge, Panel, Step, Text, Touchable, Wrap } from '@warmread/design';
import type { ReactElement } from 'react';

import { useWording } from '../i18n';
import type { Reading } from '../storage';
import { Advice, LockedAdvice } from './Advice';
import { withNickname } from './toReading';

interface ReadingResultProps {
  reading: Reading;
  name: string;
  /** Absent for a subscriber, who has nothing more to buy. */
  onUnlock?: () => void;
}

export function ReadingResult({ reading, name, onUnlock }: ReadingResultProps): ReactElement {
  const { t } = useWording();
  const level = t(`reading.level.${reading.level}`);
  const locked = reading.tierAtCreation === 'free';
  const lockedReasons = [2, 3].map(number => (
    <Step key={number} number={number}>
      <Touchable
        aria-label={t('reading.lockedReason')}
        disabled={!onUnlock}
        onPress={() => onUnlock?.()}
      >
        <BlurredLines lines={2} />
      </Touchable>
    </Step>
  ));

  return (
    <>
      <Panel>
        <Gauge
          score={reading.score}
          caption={t('reading.score')}
          summary={t('reading.scoreSummary', { score: reading.score, level })}
        />
        <Wrap justify="center">
          <Badge tone="warm" label={level} />
          <Badge label={t(`reading.type.${reading.type}`)} />
        </Wrap>
        <Text variant="headline" centered>
          {withNickname(reading.summary, name)}
        </Text>
      </Panel>
      <Panel caption={t('reading.why')}>
        {reading.reasons.filter(Boolean).map((reason, index) => (
          <Step key={index} number={index + 1}>
            <Text>{withNickname(reason, name)}</Text>
          </Step>
        ))}
        {locked && lockedReasons}
      </Panel>
      {locked ? <LockedAdvice onUnlock={onUnlock} /> : <Advice reading={reading} name={name} />}
    </>
  );
}
