import { useState, type ReactElement } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { themedStyles, useColors } from '../theme';
import { fonts, radius, space } from '../tokens';
import { Text } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> {
  label: string;
  hint?: string;
}

export function TextField({ label, hint, ...input }: TextFieldProps): ReactElement {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View style={styles.field}>
      <Text variant="label" color="body">
        {label}
      </Text>
      <TextInput
        aria-label={label}
        autoCorrect={false}
        autoComplete="off"
        autoCapitalize="words"
        returnKeyType="done"
        placeholderTextColor={useColors().muted}
        style={[styles.input, focused && styles.focused]}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        {...input}
      />
      {hint !== undefined && <Text variant="small">{hint}</Text>}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  field: { gap: space.xs },
  input: {
    minHeight: 48,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.panel,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: 16,
  },
  focused: { borderColor: colors.accent },
}));
