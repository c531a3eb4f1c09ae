import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themedStyles } from '../theme';
import { radius, space } from '../tokens';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface TabsProps<T extends string> {
  options: readonly T[];
  selected: T;
  labelOf: (option: T) => string;
  onSelect: (option: T) => void;
}

export function Tabs<T extends string>({
  options,
  selected,
  labelOf,
  onSelect,
}: TabsProps<T>): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map(option => (
        <Touchable
          key={option}
          role="tab"
          aria-selected={option === selected}
          style={[styles.tab, option === selected && styles.selected]}
          onPress={() => onSelect(option)}
        >
          <Text variant="label" color={option === selected ? 'text' : 'muted'} centered>
            {labelOf(option)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  tab: {
    flexGrow: 1,
    maxWidth: '100%',
    paddingHorizontal: space.xs,
    borderRadius: radius.control,
    borderWidth: space.xs,
    borderColor: colors.background,
  },
  selected: { backgroundColor: colors.raised },
}));
