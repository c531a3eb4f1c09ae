import type { Span } from './types';

/** A text in the one spelling that all searches use. It is searched, never sent. */
export interface FoldedText {
  text: string;
  original: string;
  /** Where a stretch of `text` came from, widened to whole characters. */
  toOriginal: (span: Span) => Span;
}

/** A code point with what composes with it: accents, Hangul vowels and finals, kana voicing. */
const CHARACTER =
  /(?:[\ud800-\udbff][\udc00-\udfff]|[^])(?:[\u0300-\u036f]|[\u1160-\u11ff\uff9e\uff9f]|\u3099|\u309a){0,8}/g;
const ASCII_ONLY = /^[ -~\n]*$/;
/** Accents, Hebrew and Arabic vowel signs, the Arabic stretch, and all that is invisible. */
const IGNORED =
  /[\u0300-\u036f]|[\u0591-\u05bd]|[\u064b-\u065f]|[\ufe00-\ufe0f]|\u05c1|\u05c2|\u0640|\u20e3|\p{Cf}/gu;
const SYMBOL = /^\p{S}/u;
const DIGIT = /^\p{Nd}$/u;
const DASH = /[\p{Pd}−]/gu;
const KATAKANA_WITH_HIRAGANA = /[\u30a1-\u30f6]/g;
const KATAKANA_OFFSET = 0x60;

/** Characters that people type for one another, though Unicode doesn't relate them. */
// prettier-ignore
const PLAIN: Record<string, string> = {
  ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', ł: 'l', đ: 'd', ð: 'd', þ: 'th', ı: 'i', ς: 'σ',
  ی: 'ي', ک: 'ك', ة: 'ه', '’': "'", ʼ: "'",
};

/** Unicode lays each script's digits out in a row, from zero. */
function digitValue(digit: string): number {
  const code = digit.codePointAt(0)!;
  let value = 0;
  while (DIGIT.test(String.fromCodePoint(code - value - 1))) value++;
  return value % 10;
}

function foldCharacter(character: string): string {
  const plain = character.normalize('NFKD').toLowerCase().replace(IGNORED, '').normalize('NFC');
  // Spelled out, the ™ in "Sam™" would become part of the word.
  if (plain.length > 1 && SYMBOL.test(character)) return character;
  if (DIGIT.test(plain)) return String(digitValue(plain));
  return (PLAIN[plain] ?? plain)
    .replace(DASH, '-')
    .replace(KATAKANA_WITH_HIRAGANA, kana =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET)
    );
}

export type Fold = (original: string) => FoldedText;

/** Folding removes differences of case, accent, width, kana and digit script. */
export function createFold(): Fold {
  const known = new Map<string, string>();

  return original => {
    if (ASCII_ONLY.test(original)) {
      return { text: original.toLowerCase(), original, toOriginal: span => span };
    }
    const pieces: string[] = [];
    const starts: number[] = [];
    const ends: number[] = [];
    let offset = 0;
    for (const character of original.match(CHARACTER) ?? []) {
      let piece = known.get(character);
      if (piece === undefined) known.set(character, (piece = foldCharacter(character)));
      pieces.push(piece);
      for (let unit = 0; unit < piece.length; unit++) {
        starts.push(offset);
        ends.push(offset + character.length);
      }
      offset += character.length;
    }
    return {
      text: pieces.join(''),
      original,
      toOriginal: ({ start, end }) => ({ start: starts[start]!, end: ends[end - 1]! }),
    };
  };
}
