import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../tokens';
import { Text } from './Text';

interface SectionProps {
  caption: string;
  role?: 'group' | 'radiogroup';
  children?: ReactNode;
}

/** Rows or choices under a caption. */
export function Section({ caption, role = 'group', children }: SectionProps): ReactElement {
  return (
    <View role={role} aria-label={caption} style={styles.section}>
      <Text variant="caption" role="heading">
        {caption}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, marginTop: space.sm },
});
