import { onlySpacedWords } from '../../words';
import { findAll } from '../spans';
import type { Found } from '../spans';

/** "Don't" is one word and holds no Don. */
const WORD = /[\p{L}\p{M}]+(?:'t\b)?|\d+/gu;

/** The words and numbers of a folded text, leaving out scripts that don't space their words. */
export function spacedWords(text: string): Found[] {
  return findAll(onlySpacedWords(text), WORD);
}
