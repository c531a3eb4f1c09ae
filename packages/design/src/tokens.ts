import type { TextStyle } from 'react-native';

const dark = {
  background: '#101418',
  panel: '#151C22',
  /** Selected tabs, chat bubbles and chart tracks. */
  raised: '#26313A',
  border: '#26313A',
  outline: '#3C4650',
  scrim: '#000000B3',
  text: '#F7FAFC',
  body: '#B8C4CC',
  muted: '#7F8C96',
  accent: '#7DD3FC',
  accentWash: '#16242C',
  onAccent: '#0A1117',
  self: '#7DD3FC',
  other: '#F5C451',
  otherWash: '#302C20',
  night: '#A78BFA',
  nightWash: '#453D6B',
  /** Bars that are neither a side's nor highlighted. */
  bar: '#5B6873',
  danger: '#F87171',
  warning: '#F59E0B',
  success: '#2ECC71',
};

export type Colors = typeof dark;
export type ColorName = keyof Colors;

const light: Colors = {
  background: '#F3F6F9',
  panel: '#FFFFFF',
  raised: '#E3EAF0',
  border: '#D8E0E7',
  outline: '#AEBAC4',
  scrim: '#10141880',
  text: '#101418',
  body: '#36424C',
  muted: '#586570',
  accent: '#0369A1',
  accentWash: '#E6F4FC',
  onAccent: '#FFFFFF',
  self: '#0369A1',
  other: '#935700',
  otherWash: '#FCF0D2',
  night: '#6D48D7',
  nightWash: '#D9CCFB',
  bar: '#8996A2',
  danger: '#B91C1C',
  warning: '#9A5B00',
  success: '#15753A',
};

export const palettes = { dark, light };

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radius = { sm: 8, control: 12, panel: 14, sheet: 24, pill: 999 } as const;

/** Durations in milliseconds. */
export const motion = { fast: 120, base: 200, slow: 320 } as const;

export const TOUCH_TARGET = 44;

export const PRESSED_OPACITY = 0.65;

/** Each weight is a family of its own, which is how both platforms find a bundled font. */
export const fonts = {
  regular: 'Inter-Regular',
  semiBold: 'Inter-SemiBold',
  bold: 'Inter-Bold',
  extraBold: 'Inter-ExtraBold',
} as const;

export const typography = {
  score: { fontFamily: fonts.extraBold, fontSize: 52, lineHeight: 60 },
  title: { fontFamily: fonts.extraBold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  heading: { fontFamily: fonts.extraBold, fontSize: 20, lineHeight: 26 },
  headline: { fontFamily: fonts.bold, fontSize: 17, lineHeight: 23 },
  strong: { fontFamily: fonts.bold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: fonts.semiBold, fontSize: 13, lineHeight: 18 },
  small: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 18 },
  caption: {
    fontFamily: fonts.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;
