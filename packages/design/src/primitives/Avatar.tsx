import type { ReactElement } from 'react';
import { View } from 'react-native';

import { themedStyles } from '../theme';
import { radius } from '../tokens';
import { Text } from './Text';

type AvatarProps = { name: string } | { score: number };

/** A disc that holds a person's initial or a reading's score. */
export function Avatar(props: AvatarProps): ReactElement {
  return (
    <View aria-hidden={'name' in props} style={useStyles().disc}>
      <Text variant="strong" color="other">
        {'name' in props ? Array.from(props.name)[0]?.toUpperCase() : props.score}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  disc: {
    minWidth: 40,
    minHeight: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.otherWash,
  },
}));
