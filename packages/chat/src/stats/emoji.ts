import emojiRegex from 'emoji-regex';

/** LINE exports its own emoji as private-use code points from here up. */
const FIRST_LINE_EMOJI = 0x100000;

const EMOJI = emojiRegex();

/**
 * Every emoji has a character that ends such a run. Hermes skips a run much faster than it searches
 * for its end, and both much faster than it runs emoji-regex.
 */
const RUN_WITHOUT_EMOJI =
  /[\0-\xa8\xaa-\xad\xaf-\u203b\u2b56-\u302f\u3031-\u303c\u303e-\u3296\u329a-\ud7ff\udc00-\uffff]*/y;

/** The next position that may hold an emoji; -1 if there is none. */
export function findEmojiCandidate(text: string, from: number): number {
  RUN_WITHOUT_EMOJI.lastIndex = from;
  const end = RUN_WITHOUT_EMOJI.test(text) ? RUN_WITHOUT_EMOJI.lastIndex : text.length;
  return end < text.length ? end : -1;
}

const answers = new Map<number | string, boolean>();

function ask(key: number | string): boolean {
  const answer = (typeof key === 'string' ? key : String.fromCodePoint(key)).search(EMOJI) !== -1;
  answers.set(key, answer);
  return answer;
}

const hasEmoji = (key: number | string) => answers.get(key) ?? ask(key);

const KEYCAP = 0x20e3;
const isFlagLetter = (code: number) => code >= 0x1f1e6 && code <= 0x1f1ff;

/** Whether such a position is part of an emoji. emoji-regex is asked once about each. */
export function isEmojiAt(text: string, at: number): boolean {
  const code = text.codePointAt(at)!;
  if (code >= FIRST_LINE_EMOJI || hasEmoji(code)) return true;
  // These two are emoji only together with a neighbour.
  if (code === KEYCAP)
    return hasEmoji(text.slice(at - (text[at - 1] === '\ufe0f' ? 2 : 1), at + 1));
  return isFlagLetter(code) && hasEmoji(text.slice(at, at + 4));
}
