import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '../theme';
import { radius, space, type ColorName } from '../tokens';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowProps {
  title: string;
  titleColor?: ColorName;
  detail?: string;
  leading?: ReactNode;
  /** A second control, in place of the chevron. */
  action?: ReactNode;
  onPress: () => void;
}

export function Row({
  title,
  titleColor,
  detail,
  leading,
  action,
  onPress,
}: RowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Touchable style={styles.main} onPress={onPress}>
        {leading}
        <View style={styles.words}>
          <Text variant="strong" color={titleColor} numberOfLines={3}>
            {title}
          </Text>
          {detail !== undefined && <Text variant="small">{detail}</Text>}
        </View>
        {!action && <Icon glyph={ChevronRight} color="muted" size={18} />}
      </Touchable>
      {action}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.panel,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    minHeight: 52,
  },
  words: { flex: 1 },
}));
