import { HAN, HANGUL, HIRAGANA, KATAKANA, KOREAN_PARTICLES, SOUTHEAST_ASIAN } from '../../words';
import type { Span } from '../types';
import { HAN_TITLE, KOREAN_TITLE } from './endings';
import { MIN_PARTIAL } from './wordForms';

/** Includes the rare characters beyond the basic plane, as in 𠮷田. */
const HAN_LETTER = `(?:[${HAN}]|[\\ud840-\\ud8bf][\\udc00-\\udfff])`;
const SCRIPTS = [HAN_LETTER, `[${HIRAGANA}${KATAKANA}]`, `[${HANGUL}]`, `[${SOUTHEAST_ASIAN}]`];
const PART = new RegExp(`(?:${SCRIPTS.join('|')})+`, 'g');
const ONE_SCRIPT = new RegExp(SCRIPTS.map(letter => `${letter}{2,}`).join('|'), 'g');
const ALL_HAN = new RegExp(`^${HAN_LETTER}+$`);
const ALL_HANGUL = new RegExp(`^[${HANGUL}]+$`);
/** Thai puts "elder", "younger" or "Mr/Ms" in front of a name. */
const TITLE = new RegExp(`^(?:พี่|น้อง|คุณ)(?=..)|(?<=.)${HAN_TITLE}$|(?<=..)${KOREAN_TITLE}$`);
const LETTER_WITH_MARKS = /[^]\p{M}*/gu;

const FIRST_SYLLABLE = 0xac00;
const FINALS = 28;
const FINAL_NG = 21;

function piecesOf(letters: string[], size: number): string[] {
  return letters.slice(size - 1).map((_, start) => letters.slice(start, start + size).join(''));
}

/** 민지 becomes 민징. */
function koreanPetForm(name: string): string {
  const last = name.charCodeAt(name.length - 1);
  const isOpen = (last - FIRST_SYLLABLE) % FINALS === 0;
  return isOpen ? name.slice(0, -1) + String.fromCharCode(last + FINAL_NG) : name;
}

function koreanForms(letters: string[]): string[] {
  if (letters.length === 1) {
    const ending = `${KOREAN_TITLE}?(?:${KOREAN_PARTICLES.join('|')})?`;
    return [`(?<![${HANGUL}])${letters[0]}(?=${ending}(?![${HANGUL}]))`];
  }
  // Three syllables are a family name and a given name. In a longer label it can be anywhere.
  const givenNames = piecesOf(letters.length === 3 ? letters.slice(1) : letters, 2);
  return givenNames.flatMap(name => [name, koreanPetForm(name)]);
}

/** A single character is a name only with a sign of it: 林さん, 小婷, 婷婷. */
function hanForms(letters: string[]): string[] {
  const last = letters[letters.length - 1]!;
  const anyLetter = `(?:${letters.join('|')})`;
  return [
    ...piecesOf(letters, 2),
    last + last,
    `[小阿老](?:${letters[0]}|${last})`,
    `${anyLetter}(?=${HAN_TITLE})`,
    ...(letters.length === 1 ? [`(?<![${HAN}])${last}(?![${HAN}])`] : []),
  ];
}

function partialForms(part: string, stopWords: ReadonlySet<string>): string[] {
  const letters = part.match(LETTER_WITH_MARKS) ?? [];
  return [
    ...piecesOf(letters, MIN_PARTIAL).filter(piece => !stopWords.has(piece)),
    // さくら becomes さくちゃん.
    `${letters.slice(0, 2).join('')}(?=${HAN_TITLE})`,
    ...(ALL_HANGUL.test(part) ? koreanForms(letters) : []),
    ...(ALL_HAN.test(part) ? hanForms(letters) : []),
  ];
}

/** A title of one character can as well be the end of the name: 민지님, but 김서아. */
function withoutTitle(part: string): string[] {
  const untitled = part.replace(TITLE, '');
  return part.length - untitled.length === 1 ? [untitled, part] : [untitled];
}

function formsOfName(name: string, stopWords: ReadonlySet<string>): string[] {
  const written = name.match(PART) ?? [];
  const whole = written.join('');
  const parts = written.flatMap(withoutTitle);
  const byScript = parts.flatMap(part => part.match(ONE_SCRIPT) ?? [part]);
  return [
    // A single letter is in too many words to go wherever it stands, unless it is a Chinese name.
    ...[whole, ...parts, ...byScript].filter(
      form => form.length > 1 || (form === whole && ALL_HAN.test(form))
    ),
    ...byScript.flatMap(part => partialForms(part, stopWords)),
  ];
}

/** A pattern for folded names in Korean, Japanese, Chinese or Thai; null if there are none. */
export function unspacedPattern(names: string[], stopWords: ReadonlySet<string>): RegExp | null {
  const forms = new Set(names.flatMap(name => formsOfName(name, stopWords)));
  return forms.size > 0 ? new RegExp([...forms].join('|'), 'g') : null;
}

/** Matches may overlap, so that neighbouring pieces of a long name cover all of it. */
export function findUnspaced(text: string, pattern: RegExp): Span[] {
  const spans: Span[] = [];
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    spans.push({ start: match.index, end: pattern.lastIndex });
    pattern.lastIndex = match.index + 1;
  }
  return spans;
}
