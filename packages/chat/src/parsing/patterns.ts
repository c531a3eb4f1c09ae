/** Pattern for a space in a stamp or a name, where phones also write no-break and thin ones. */
export const SPACE = '[ \\u00a0\\u2000-\\u200a\\u202f\\u205f\\u3000]';

/** Pattern for a left-to-right or right-to-left mark. */
export const MARK = '[\\u200e\\u200f]';

const INVISIBLE = /[\u200e\u200f\u202a-\u202e\u2066-\u2069\ufeff]/;

/** Drops direction marks and BOMs. Joiners stay, since emoji and Persian words need them. */
export function withoutMarks(text: string): string {
  return INVISIBLE.test(text) ? text.split(INVISIBLE).join('') : text;
}

/** Pattern for any one of the phrases, taken literally. */
export function anyOf(phrases: readonly string[]): string {
  return `(?:${phrases.map(phrase => phrase.replace(/[$()*+.?[\\\]^{|}]/g, '\\$&')).join('|')})`;
}
