import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from '../theme';
import { typography, type ColorName } from '../tokens';

type Variant = keyof typeof typography;

export interface TextProps extends NativeTextProps {
  variant?: Variant;
  color?: ColorName;
  centered?: boolean;
}

const QUIET: Partial<Record<Variant, ColorName>> = {
  body: 'body',
  small: 'muted',
  caption: 'muted',
};

export function Text({
  variant = 'body',
  color,
  centered,
  style,
  ...rest
}: TextProps): ReactElement {
  const ink = useColors()[color ?? QUIET[variant] ?? 'text'];
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={2}
      style={[styles.text, typography[variant], { color: ink }, centered && styles.centered, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  // In a browser, a long word would otherwise widen its row rather than break, as it does on a phone.
  text: { minWidth: 0 },
  centered: { textAlign: 'center' },
});
