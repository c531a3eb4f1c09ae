import { MAX_SENT_MESSAGES } from '@warmread/contracts';

import { KIND } from '../chat';
import type { Messages } from '../chat';
import { createMasker } from './masker';
import { SIDE_TOKEN } from './spans';
import { maskAndTrim } from './trim';
import type { MaskedMessage, MaskingInput } from './types';

/** Exports step back in time, so a minute's messages aren't always neighbours. */
const SAME_MINUTE_REACH = 1000;

function recentTextIndexes({ count, kind, textAt }: Messages): number[] {
  const indexes: number[] = [];
  for (let index = count - 1; index >= 0 && indexes.length < MAX_SENT_MESSAGES; index--) {
    if (kind[index] === KIND.text && textAt(index).trim() !== '') indexes.unshift(index);
  }
  return indexes;
}

/**
 * The minute, and how many texts the sender had already written in it. Seconds are left out
 * because only some exports of a chat have them; later messages change neither number.
 */
function placeInTime({ wall, sender, kind }: Messages, index: number): string {
  const minute = Math.floor(wall[index]! / 60);
  let earlier = 0;
  for (let other = Math.max(0, index - SAME_MINUTE_REACH); other < index; other++) {
    const second = wall[other]! - minute * 60;
    if (second < 0 || second >= 60) continue;
    if (sender[other] === sender[index] && kind[other] === KIND.text) earlier++;
  }
  return `${minute}.${earlier}`;
}

/** The last text messages as they would be sent, oldest first: masked, and only then trimmed. */
export function maskRecentMessages({ chat, self, names }: MaskingInput): MaskedMessage[] {
  const { messages } = chat;
  const mask = createMasker(
    {
      self: [chat.names[self], ...names.self],
      other: [chat.names[self === 0 ? 1 : 0], ...names.other],
    },
    chat.language
  );

  return recentTextIndexes(messages).map(index => {
    const sender = SIDE_TOKEN[messages.sender[index] === self ? 'self' : 'other'];
    const key = sender + placeInTime(messages, index);
    return { key, sender, ...maskAndTrim(messages.textAt(index).trim(), mask) };
  });
}
