import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text, Wrap } from '../primitives';
import { useColors } from '../theme';
import { radius, space } from '../tokens';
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
      <Wrap justify="space-between">
        {parts.map(({ label, text, color }) => (
          <Text key={color} variant="label" color={color}>
            {label} · {text}
          </Text>
        ))}
      </Wrap>
    </View>
  );
}

const styles = StyleSheet.create({
  whole: { flexDirection: 'row', gap: space.xs, marginBottom: space.sm },
  part: { height: 14, minWidth: space.xs, borderRadius: radius.pill },
});
