import type { Fold } from '../fold';
import type { Mask } from '../spans';
import { spacedWords } from './spacedWords';
import { unspacedPattern } from './unspacedNames';
import { toNamePart } from './wordForms';
import type { NamePart } from './wordForms';

/** All the names of one side, taken apart for searching. */
export interface Person {
  token: Mask['token'];
  /** The words of each name, initials and particles included. */
  wholeNames: string[][];
  /** The words that give the person away on their own. */
  parts: NamePart[];
  /** Finds the names that are in scripts without spaces. */
  unspaced: RegExp | null;
}

/** Some exports call their owner so. */
export const NEVER_A_NAME = 'you';

/** MinJi is also Min Ji, and Müller is also Mueller. */
function spellingsOf(name: string): string[] {
  return [
    name,
    name.replace(/([a-z])([A-Z])/g, '$1 $2'),
    name.normalize('NFD').replace(/([aou])\u0308/gi, '$1e'),
  ];
}

/** The lower-case words between capitalised ones: "Maria de la Cruz", "Sam from Work". */
function joiningWords(name: string): string[] {
  return /^[^a-z]\S* (?:\S+ )*?((?:[a-z]+ )+)\S/.exec(name)?.[1]?.split(' ') ?? [];
}

/** An initial or a short number says nothing away from the rest of the name. */
function standsAlone(word: string): boolean {
  return word.length > (/^\d/.test(word) ? 2 : 1) && word !== NEVER_A_NAME;
}

export function describePerson(
  token: Mask['token'],
  names: readonly string[],
  fold: Fold,
  stopWords: ReadonlySet<string>
): Person {
  const wordsOf = (name: string): string[] => spacedWords(fold(name).text).map(({ text }) => text);
  const partsOf = (name: string): string[] => {
    const joining = joiningWords(name).filter(word => stopWords.has(word));
    // Min-ji and O'Brien are also written as one word.
    const words = [...wordsOf(name), ...wordsOf(name.replace(/[-'’.]/g, ''))];
    return words.filter(word => standsAlone(word) && !joining.includes(word));
  };
  const spellings = [...new Set(names.flatMap(spellingsOf))];

  return {
    token,
    wholeNames: spellings
      .filter(name => wordsOf(name).length > 1 || /^\W*[a-z]\W*$/.test(fold(name).text))
      .map(wordsOf),
    parts: [...new Set(spellings.flatMap(partsOf))].map(toNamePart),
    unspaced: unspacedPattern(
      names.map(name => fold(name).text),
      stopWords
    ),
  };
}
