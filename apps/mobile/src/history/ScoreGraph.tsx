import { BlurredChart, Button, LegendItem, LineChart, Panel, Text, Wrap } from '@warmread/design';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactElement } from 'react';

import { useWording, type Wording } from '../i18n';
import { scoreChange, type ScoreChange } from './scoreChange';
import type { OwnerView } from './views';

function headlineOf(change: ScoreChange | null, { t, format }: Wording): string {
  if (!change) return t('person.oneExport');
  const date = format.day(change.since);
  if (change.points === 0) return t('person.unchanged', { date });
  return t(change.points > 0 ? 'person.up' : 'person.down', {
    count: Math.abs(change.points),
    date,
  });
}

export function ScoreGraph({ owner }: { owner: OwnerView }): ReactElement | null {
  const wording = useWording();
  const { t, format } = wording;
  const [touched, setTouched] = useState(Infinity);
  const points = [...owner.readings].reverse();
  const selected = Math.min(touched, points.length - 1);
  const point = points[selected];
  if (!point) return null;
  const scores = points.map(({ score }) => score);

  return (
    <Panel
      caption={t('person.graph')}
      headline={headlineOf(scoreChange(owner.analyses, owner.readings), wording)}
    >
      <LineChart
        series={[
          {
            color: 'other',
            values: scores,
            isHollow: index => points[index]?.mode === 'statsOnly',
          },
        ]}
        labels={points.map(({ createdAt }) => format.day(createdAt))}
        max={100}
        selected={selected}
        summary={t('person.graphSummary', { count: points.length, scores: scores.join(', ') })}
        onSelect={setTouched}
      />
      <Text variant="label" aria-live="polite">
        {t('person.point', { date: format.day(point.createdAt), score: point.score })}
      </Text>
      <Wrap>
        <LegendItem marker="dot" color="other" label={t('reading.mode.full')} />
        <LegendItem marker="ring" color="other" label={t('reading.mode.statsOnly')} />
      </Wrap>
    </Panel>
  );
}

export function LockedScoreGraph({ onUnlock }: { onUnlock: () => void }): ReactElement {
  const { t } = useWording();
  return (
    <Panel caption={t('person.graph')} headline={t('person.graphLocked')}>
      <BlurredChart />
      <Button variant="secondary" icon={Lock} label={t('reading.unlock')} onPress={onUnlock} />
    </Panel>
  );
}
