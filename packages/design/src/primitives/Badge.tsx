import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themedStyles } from '../theme';
import { radius, space } from '../tokens';
import { Text } from './Text';

const INK = { neutral: 'text', warm: 'other', accent: 'accent' } as const;

interface BadgeProps {
  label: string;
  tone?: keyof typeof INK;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[tone]]}>
      <Text variant="label" color={INK[tone]}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  badge: {
    maxWidth: '100%',
    borderRadius: radius.panel,
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
  },
  neutral: { backgroundColor: colors.raised },
  warm: { backgroundColor: colors.otherWash },
  accent: { backgroundColor: colors.accentWash },
}));
