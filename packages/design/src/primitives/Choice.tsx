import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themedStyles } from '../theme';
import { radius, space } from '../tokens';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { Wrap } from './Wrap';

interface ChoiceProps {
  title: string;
  detail?: string;
  badge?: string;
  selected: boolean;
  onSelect: () => void;
}

/** One option of a radio group. */
export function Choice({ title, detail, badge, selected, onSelect }: ChoiceProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      style={[styles.choice, selected && styles.selected]}
      onPress={onSelect}
    >
      <Icon
        glyph={selected ? CircleCheck : Circle}
        color={selected ? 'accent' : 'muted'}
        size={22}
      />
      <View style={styles.fill}>
        <Wrap justify="space-between">
          <View style={styles.words}>
            <Text variant="strong">{title}</Text>
            {detail !== undefined && (
              <Text variant="small" color="body">
                {detail}
              </Text>
            )}
          </View>
          {badge !== undefined && <Badge tone="warm" label={badge} />}
        </Wrap>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    padding: space.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.panel,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentWash },
  fill: { flex: 1 },
  words: { flexShrink: 1 },
}));
