import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../primitives';
import { space } from '../tokens';

interface AxisProps {
  labels: readonly string[];
  /** Each label opens an equal band. Otherwise they run from one edge to the other. */
  bands?: boolean;
}

/** Labels are native text, so that every script renders. */
export function Axis({ labels, bands = false }: AxisProps): ReactElement {
  return (
    <View aria-hidden style={[styles.axis, labels.length === 1 && styles.single]}>
      {labels.map((label, index) => (
        <Text key={index} variant="small" style={bands ? styles.band : styles.tick}>
          {label}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  axis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: space.xs,
    marginTop: space.sm,
  },
  single: { justifyContent: 'center' },
  band: { flex: 1 },
  tick: { flexShrink: 1 },
});
