// Ranges to put inside a character class. Hermes matches them far faster than `\p{Script=…}`.
export const HAN = '\\u3005\\u3400-\\u9fff\\uf900-\\ufaff';
export const HIRAGANA = '\\u3041-\\u3096';
export const KATAKANA = '\\u30a1-\\u30fa\\u30fc';
export const HANGUL = '\\uac00-\\ud7a3';
const JAMO = '\\u1100-\\u11ff\\u3131-\\u318e';
/** Thai, Lao, Burmese and Khmer. */
export const SOUTHEAST_ASIAN = '\\u0e01-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff';

/** Scripts in which a word touches its neighbours or, in Korean, its particles. */
export const UNSPACED = HAN + HIRAGANA + KATAKANA + HANGUL + JAMO + SOUTHEAST_ASIAN;

const NOT_SPACED_WORD = new RegExp(`[${UNSPACED}]+|'(?<=[a-z]')(?:s|m|d|ll|re|ve)\\b`, 'g');

/** Blanks those scripts and endings such as 's in lower-case text, keeping every offset. */
export function onlySpacedWords(text: string): string {
  return text.replace(NOT_SPACED_WORD, found => ' '.repeat(found.length));
}
