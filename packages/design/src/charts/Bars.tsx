import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../primitives';
import { useColors } from '../theme';
import { radius, space, type ColorName } from '../tokens';

export interface Bar {
  label: string;
  value: number;
  /** The value as it is written. */
  text: string;
  color: ColorName;
}

interface BarsProps {
  bars: readonly Bar[];
  /** The value of a full track; by default, the largest. */
  max?: number;
}

export const speakBars = (bars: readonly Bar[]): string =>
  bars.map(({ label, text }) => `${label}: ${text}`).join(', ');

/** Labelled bars on one scale. Three columns keep their tracks equal whatever the text's width. */
export function Bars({ bars, max }: BarsProps): ReactElement {
  const colors = useColors();
  const most = (max ?? Math.max(...bars.map(bar => bar.value))) || 1;
  return (
    <View accessible role="img" aria-label={speakBars(bars)} style={styles.chart}>
      <View style={styles.labels}>
        {bars.map(({ label }, index) => (
          <Text key={index} numberOfLines={1}>
            {label}
          </Text>
        ))}
      </View>
      <View style={styles.tracks}>
        {bars.map(({ value, color }, index) => (
          <View key={index} style={styles.track}>
            <View
              style={[
                styles.bar,
                { width: `${(value / most) * 100}%`, backgroundColor: colors[color] },
              ]}
            />
          </View>
        ))}
      </View>
      <View style={styles.values}>
        {bars.map(({ text }, index) => (
          <Text key={index} variant="strong">
            {text}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space.md },
  labels: { gap: space.sm, maxWidth: '50%', flexShrink: 1 },
  tracks: { flex: 1, minWidth: space.xxl, gap: space.sm },
  track: { flex: 1, justifyContent: 'center' },
  bar: { height: 12, minWidth: 2, borderRadius: radius.pill },
  values: { gap: space.sm, minWidth: 44, alignItems: 'flex-end' },
});
