import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '../theme';
import { radius, space } from '../tokens';
import { Text } from './Text';

interface PanelProps {
  caption?: string;
  /** The finding, as a sentence that a person would say. */
  headline?: string;
  children?: ReactNode;
}

export function Panel({ caption, headline, children }: PanelProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={caption} style={styles.panel}>
      {caption !== undefined && (
        <View style={styles.head}>
          <Text variant="caption" role="heading">
            {caption}
          </Text>
          {headline !== undefined && <Text variant="headline">{headline}</Text>}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  panel: {
    backgroundColor: colors.panel,
    borderRadius: radius.panel,
    padding: space.lg,
    gap: space.md,
  },
  head: { gap: space.sm },
}));
