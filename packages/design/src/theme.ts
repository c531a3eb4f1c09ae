import { StyleSheet, useColorScheme } from 'react-native';

import { palettes, type Colors } from './tokens';

/** Dark unless the system asks for light. */
export function useThemeName(): keyof typeof palettes {
  return useColorScheme() === 'light' ? 'light' : 'dark';
}

export function useColors(): Colors {
  return palettes[useThemeName()];
}

/** `StyleSheet.create` for styles that use colours. Returns the hook that picks the theme's. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  define: (colors: Colors) => T
): () => T {
  const sheets = {
    dark: StyleSheet.create(define(palettes.dark)),
    light: StyleSheet.create(define(palettes.light)),
  };
  return function useStyles() {
    return sheets[useThemeName()];
  };
}
