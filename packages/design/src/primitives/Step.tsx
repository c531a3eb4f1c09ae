import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '../theme';
import { radius, space } from '../tokens';
import { Text } from './Text';

interface StepProps {
  number: number;
  children: ReactNode;
}

/** An item of a numbered list. */
export function Step({ number, children }: StepProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.step}>
      <View style={styles.disc}>
        <Text variant="label">{number}</Text>
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  step: { flexDirection: 'row', alignItems: 'flex-start', gap: space.md },
  disc: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.raised,
  },
  content: { flex: 1 },
}));
