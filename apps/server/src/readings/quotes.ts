/** How many letters a passage must share with a message before it counts as a quotation. */
export interface QuoteLengths {
  inQuotationMarks: number;
  wholeMessage: number;
  anyPassage: number;
}

/** Gives the text with `[…]` in place of each quotation. */
export type QuoteRemover = (text: string, lengths: QuoteLengths) => string;

const OMISSION = '[…]';

/** In a script without spaces, each character stands for a word. */
const UNSPACED = String.raw`[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}ー]`;
const LETTER = String.raw`[[\p{L}\p{M}\p{N}]--${UNSPACED}--\p{Variation_Selector}]`;
const WORD = new RegExp(`${UNSPACED}|${LETTER}+`, 'gv');

/** A character of these is a whole syllable, and says as much as two letters. */
const SYLLABLE = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Hangul}]/gu;
const OPENING_MARK = /["'“‘„«‹「『][\s¿¡]?$/u;
const CLOSING_MARK = /^[^\p{L}\p{N}]*["'”’“»›」』]/u;

/** Words alone, so that letter case, punctuation and emoji don't hide a quotation. */
const toPhrase = (words: string[]) => ` ${words.join(' ').toLowerCase()} `;

function lengthOf(words: string[]): number {
  const letters = words.join('');
  return letters.length + (letters.match(SYLLABLE)?.length ?? 0);
}

export function createQuoteRemover(messages: string[]): QuoteRemover {
  const phrases = messages.map(message => toPhrase(message.match(WORD) ?? []));
  const chat = phrases.join('\n');

  /** The longest run of words from `start` that one message has too. */
  function sharedRun(words: string[], start: number): string[] {
    let end = start;
    while (end < words.length && chat.includes(toPhrase(words.slice(start, end + 1)))) end++;
    return words.slice(start, end);
  }

  function isQuotation(run: string[], isMarked: boolean, lengths: QuoteLengths): boolean {
    if (isMarked) return lengthOf(run) >= lengths.inQuotationMarks;
    const isWhole = phrases.includes(toPhrase(run));
    return lengthOf(run) >= (isWhole ? lengths.wholeMessage : lengths.anyPassage);
  }

  function removeQuotes(text: string, lengths: QuoteLengths): string {
    const matches = [...text.matchAll(WORD)];
    const words = matches.map(([word]) => word);
    for (const [start, first] of matches.entries()) {
      const run = sharedRun(words, start);
      if (run.length === 0) continue;
      const last = matches[start + run.length - 1]!;
      const before = text.slice(0, first.index);
      const after = text.slice(last.index + last[0].length);
      if (isQuotation(run, OPENING_MARK.test(before) && CLOSING_MARK.test(after), lengths)) {
        return before + OMISSION + removeQuotes(after, lengths);
      }
    }
    return text;
  }

  return messages.length > 0 ? removeQuotes : text => text;
}
