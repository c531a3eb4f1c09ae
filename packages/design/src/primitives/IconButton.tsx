import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '../tokens';
import { Icon, type Glyph } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: Glyph;
  label: string;
  color?: ColorName;
  disabled?: boolean;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  color,
  disabled,
  onPress,
}: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} disabled={disabled} style={styles.button} onPress={onPress}>
      <Icon glyph={icon} color={disabled ? 'outline' : color} size={22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
});
