import type { ReactElement } from 'react';

import { themedStyles } from '../theme';
import { radius, space, TOUCH_TARGET, type ColorName } from '../tokens';
import { Icon, type Glyph } from './Icon';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INK = {
  primary: 'onAccent',
  secondary: 'text',
  ghost: 'accent',
  danger: 'onAccent',
} as const satisfies Record<string, ColorName>;

interface ButtonProps {
  label: string;
  variant?: keyof typeof INK;
  icon?: Glyph;
  disabled?: boolean;
  busy?: boolean;
  onPress: () => void;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  disabled = false,
  busy = false,
  onPress,
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const ink = disabled ? 'muted' : INK[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, styles[variant], disabled && variant !== 'ghost' && styles.disabled]}
      onPress={onPress}
    >
      {busy ? (
        <Spinner label={label} color={ink} />
      ) : (
        icon && <Icon glyph={icon} color={ink} size={18} />
      )}
      <Text variant="strong" color={ink} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.accent },
  secondary: { borderWidth: 1, borderColor: colors.outline },
  ghost: { minHeight: TOUCH_TARGET, paddingHorizontal: space.sm },
  danger: { backgroundColor: colors.danger },
  disabled: { backgroundColor: colors.raised, borderColor: colors.raised },
}));
