import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../primitives';
import { useColors } from '../theme';
import { radius, space, type ColorName } from '../tokens';

interface LegendItemProps {
  marker: 'dot' | 'square' | 'ring';
  color: ColorName;
  label: string;
}

export function LegendItem({ marker, color, label }: LegendItemProps): ReactElement {
  const ink = useColors()[color];
  return (
    <View style={styles.item}>
      <View
        style={[
          styles.marker,
          { borderColor: ink },
          marker !== 'ring' && { backgroundColor: ink },
          marker !== 'square' && styles.round,
        ]}
      />
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: space.xs,
    marginEnd: space.sm,
  },
  marker: { width: 9, height: 9, borderWidth: 1.5 },
  round: { borderRadius: radius.pill },
  label: { flexShrink: 1 },
});
