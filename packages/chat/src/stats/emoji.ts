import emojiRegex from 'emoji-regex';

/** LINE exports its own emoji as private-use code points from here up. */
const FIRST_LINE_EMOJI = 0x100000;

const EMOJI = emojiRegex();
const answers = new Map<number, boolean>();

/** Whether the text holds a Unicode emoji. Slow on Hermes: keep it off most messages. */
export function hasEmoji(text: string): boolean {
  return text.search(EMOJI) !== -1;
}

/** Whether a code point is an emoji whatever stands around it. Cheap, as answers are kept. */
export function isEmojiAlone(codePoint: number): boolean {
  let answer = answers.get(codePoint);
  if (answer === undefined) {
    answer = codePoint >= FIRST_LINE_EMOJI || hasEmoji(String.fromCodePoint(codePoint));
    answers.set(codePoint, answer);
  }
  return answer;
}
