import type { Change, Comparison, Verdict } from '@warmread/chat';
import { SIDES, type Side } from '@warmread/contracts';
import { Badge, Panel, space, Text, Wrap } from '@warmread/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { NOTHING, useWording, type Wording } from '../i18n';
import { useSideNames } from './sides';

const MEASURES = ['messages', 'medianReplySec', 'starts', 'questionPct'] as const;
type Measure = (typeof MEASURES)[number];

const moved = (verdict: Verdict): verdict is 'up' | 'down' =>
  verdict === 'up' || verdict === 'down';

/** The first real change, the other person's before the user's. */
function headlineOf(comparison: Comparison | null, name: string, { t }: Wording): string {
  if (!comparison) return t('change.tooShort');
  for (const side of ['other', 'self'] as const) {
    for (const measure of MEASURES) {
      const { verdict } = comparison[measure][side];
      if (moved(verdict)) return t(`change.${measure}.${side}.${verdict}`, { name });
    }
  }
  const measured = SIDES.some(side => comparison.messages[side].verdict === 'same');
  return t(measured ? 'change.allSame' : 'change.allTooFew');
}

interface ChangeLineProps {
  measure: Measure;
  side: Side;
  who: string;
  change: Change;
}

function ChangeLine({
  measure,
  side,
  who,
  change: { before, after, verdict },
}: ChangeLineProps): ReactElement {
  const { t, format } = useWording();
  const writers = {
    messages: format.number,
    medianReplySec: format.duration,
    starts: format.number,
    questionPct: format.percent,
  };
  const write = (value: number | null): string =>
    value === null ? NOTHING : writers[measure](value);
  return (
    <View accessible>
      <Wrap justify="space-between">
        <Text style={styles.values}>
          <Text variant="strong" color={side}>
            {who}
          </Text>
          {`  ${write(before)} → ${write(after)}`}
        </Text>
        {moved(verdict) ? (
          <Badge
            label={t(`change.${measure === 'medianReplySec' ? 'speed' : 'amount'}.${verdict}`)}
          />
        ) : (
          <Text variant="small">{t(`change.${verdict}`)}</Text>
        )}
      </Wrap>
    </View>
  );
}

interface ComparisonCardProps {
  caption: string;
  comparison: Comparison | null;
  name: string;
}

/** Two equal periods side by side. */
export function ComparisonCard({ caption, comparison, name }: ComparisonCardProps): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const names = useSideNames(name);
  return (
    <Panel caption={caption} headline={headlineOf(comparison, name, wording)}>
      {comparison && (
        <>
          {MEASURES.map(measure => (
            <View key={measure} style={styles.measure}>
              <Text variant="small">{t(`change.${measure}.label`)}</Text>
              {SIDES.map(side => (
                <ChangeLine
                  key={side}
                  measure={measure}
                  side={side}
                  who={names[side]}
                  change={comparison[measure][side]}
                />
              ))}
            </View>
          ))}
          <Text variant="small">
            {t('change.periods', {
              count: comparison.weeks,
              before: format.day(comparison.before.to),
              after: format.day(comparison.after.to),
            })}
          </Text>
        </>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  measure: { gap: space.xs },
  values: { flexShrink: 1 },
});
