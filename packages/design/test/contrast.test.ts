import { describe, expect, it } from 'vitest';

import { palettes } from '../src/tokens';

const WCAG_AA = 4.5;

const PAGE_INKS = [
  'text',
  'body',
  'muted',
  'accent',
  'self',
  'other',
  'night',
  'danger',
  'warning',
  'success',
];

/** The text colours used on each ground. WCAG exempts the label of a disabled button. */
const INKS_ON = {
  background: PAGE_INKS,
  panel: PAGE_INKS,
  raised: ['text', 'body', 'accent', 'self', 'other'],
  accentWash: ['text', 'body', 'muted', 'accent'],
  otherWash: ['text', 'body', 'other'],
  nightWash: ['text'],
  accent: ['onAccent'],
  danger: ['onAccent'],
};
const PAIRS = Object.entries(INKS_ON).flatMap(([ground, inks]) => inks.map(ink => [ink, ground]));

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map(digits => {
    const value = parseInt(digits, 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colors) {
  const levels = colors.map(color => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

it('measures contrast as WCAG does', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

describe.each(Object.entries(palettes))('the %s theme', (_, colors) => {
  it.each(PAIRS)('has readable %s text on %s', (ink, ground) => {
    expect(contrast(colors[ink], colors[ground])).toBeGreaterThanOrEqual(WCAG_AA);
  });
});
