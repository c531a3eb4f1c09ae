import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '../theme';
import { radius, space } from '../tokens';
import { Axis } from './Axis';
import { speakBars, type Bar } from './Bars';

interface SplitBarProps {
  parts: readonly Bar[];
}

/** One whole, divided between two. */
export function SplitBar({ parts }: SplitBarProps): ReactElement {
  const colors = useColors();
  return (
    <View accessible role="img" aria-label={speakBars(parts)}>
      <View style={styles.whole}>
        {parts
          .filter(({ value }) => value > 0)
          .map(({ value, color }) => (
            <View
              key={color}
              style={[styles.part, { flex: value, backgroundColor: colors[color] }]}
            />
          ))}
      </View>
      <Axis labels={parts.map(({ label, text }) => `${label} · ${text}`)} />
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { flexDirection: 'row', gap: space.xs },
  part: { height: 14, minWidth: space.xs, borderRadius: radius.pill },
});
