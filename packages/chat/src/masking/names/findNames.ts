import type { FoldedText } from '../fold';
import { findAll, mergeMasks } from '../spans';
import type { Found, Mask } from '../spans';
import type { Span } from '../types';
import { DECLINING_LANGUAGES } from './endings';
import type { Person } from './person';
import { spacedWords } from './spacedWords';
import { findUnspaced } from './unspacedNames';
import { whoseHandle, whoseWord } from './whoseWord';
import type { Word } from './wordForms';

export interface NameSearch {
  /** A word that fits several goes to the first. */
  people: Person[];
  language: string;
  stopWords: ReadonlySet<string>;
}

const GREEK_OR_CYRILLIC = /^[α-ӿ]/;
const HANDLE_OR_WORD = /[@#]?[\wα-ӿ]+(?:\.[\wα-ӿ]+)*/g;
const HANDLE_SIGN = /[@#_]|[a-z]\d|\d[a-z]/;
const MID_SENTENCE = /[^\s.!?] $/;
const LONGEST_GAP_IN_NAME = 3;

function capitalOf(span: Span, { original, toOriginal }: FoldedText): Word['capital'] {
  const { start, end } = toOriginal(span);
  const typed = original.slice(start, end);
  const first = typed.charAt(0);
  if (first === first.toLowerCase() || typed === typed.toUpperCase()) return 'none';
  const before = original.slice(Math.max(0, start - 2), start);
  return MID_SENTENCE.test(before) ? 'midSentence' : 'opening';
}

function findWholeName(words: Found[], name: string[]): Span[] {
  const spans: Span[] = [];
  words.forEach(({ text, start }, first) => {
    if (text !== name[0]) return;
    let end = start;
    for (const [offset, part] of name.entries()) {
      const word = words[first + offset];
      if (word?.text !== part || word.start - end > LONGEST_GAP_IN_NAME) return;
      end = word.end;
    }
    spans.push({ start, end });
  });
  return spans;
}

function maskFor(person: Person | undefined, { start, end }: Span): Mask[] {
  return person ? [{ start, end, token: person.token }] : [];
}

/** The two people's names in a folded text, in order. */
export function findNames(folded: FoldedText, { people, language, stopWords }: NameSearch): Mask[] {
  const { text } = folded;
  const words = spacedWords(text);
  const languageDeclines = DECLINING_LANGUAGES.includes(language);

  const wholeAndUnspaced = people.flatMap(person =>
    [
      ...person.wholeNames.flatMap(name => findWholeName(words, name)),
      ...(person.unspaced ? findUnspaced(text, person.unspaced) : []),
    ].flatMap(span => maskFor(person, span))
  );
  const handles = findAll(text, HANDLE_OR_WORD)
    .filter(handle => HANDLE_SIGN.test(handle.text))
    .flatMap(handle => maskFor(whoseHandle(handle.text, people), handle));
  const singleWords = words.flatMap(found => {
    const declines = languageDeclines || GREEK_OR_CYRILLIC.test(found.text);
    const word = { text: found.text, capital: capitalOf(found, folded), declines };
    return maskFor(whoseWord(word, people, stopWords), found);
  });

  return mergeMasks(
    [...wholeAndUnspaced, ...handles, ...singleWords],
    (left, right) => left.token === right.token && /^[ -]?$/.test(text.slice(left.end, right.start))
  );
}
