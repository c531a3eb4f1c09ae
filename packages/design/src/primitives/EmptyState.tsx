import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '../theme';
import { radius, space, type ColorName } from '../tokens';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: Glyph;
  color?: ColorName;
  title: string;
  /** What to do next. */
  body: string;
  children?: ReactNode;
}

/** Fills the space of content that is missing, refused or on its way. */
export function EmptyState({
  icon,
  color = 'accent',
  title,
  body,
  children,
}: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.state}>
      <View style={styles.disc}>
        <Icon glyph={icon} color={color} size={32} />
      </View>
      <Text variant="heading" role="heading" aria-live="polite" centered>
        {title}
      </Text>
      <Text centered>{body}</Text>
      {children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  state: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.md,
    paddingHorizontal: space.sm,
    paddingVertical: space.xl,
  },
  disc: {
    alignSelf: 'center',
    padding: 20,
    marginBottom: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.panel,
  },
}));
