import { FLAG, KIND, type Messages } from '../chat';

const SAMPLED_MESSAGES = 200;
const SAMPLED_LENGTH = 120;

/** The openings of text messages from all over the chat, leaving out those with links. */
export function sampleTexts({ count, kind, flags, textAt }: Messages): string[] {
  const stride = Math.ceil(count / SAMPLED_MESSAGES);
  const texts: string[] = [];
  for (let index = count - 1; index >= 0; index -= stride) {
    if (kind[index] === KIND.text && !(flags[index]! & FLAG.link)) {
      texts.push(textAt(index).slice(0, SAMPLED_LENGTH));
    }
  }
  return texts;
}
