import { UNSPACED } from '../../words';
import { findAll } from '../spans';
import type { Found } from '../spans';

const UNSPACED_LETTER = new RegExp(`[${UNSPACED}]`, 'g');
/** "Don't" is one word and holds no Don. */
const WORD = /[\p{L}\p{M}]+(?:'t\b)?|\d+/gu;
const CONTRACTION = /(?<=[a-z])'(?:s|m|d|ll|re|ve)\b/g;

/** The words and numbers of a folded text, leaving out scripts that don't space their words. */
export function spacedWords(text: string): Found[] {
  const spaced = text
    .replace(UNSPACED_LETTER, ' ')
    .replace(CONTRACTION, ending => ' '.repeat(ending.length));
  return findAll(spaced, WORD);
}
