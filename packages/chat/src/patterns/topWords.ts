import type { BySide } from '@warmread/contracts';

import type { Chat, Sender } from '../chat';
import { createWordSplitter, withoutKoreanParticle } from '../words';
import { pauseWhenDue, type PatternOptions, type Pause } from './options';
import { bySide, selectMessages } from './selection';
import { addCount, countTokens, mostFrequent, type Counts } from './tokens';

export interface WordCount {
  word: string;
  count: number;
}

const TOP_WORDS = 10;
const KEYS_PER_BATCH = 200;
/** LINE and KakaoTalk export their own emoji as a word in brackets. */
const PLACEHOLDER = /\([^\s()]{1,20}\)/g;

function splitAtSpaces(text: string): string[] {
  return text.toLowerCase().replace(PLACEHOLDER, ' ').replaceAll('\n', ' ').split(' ');
}

/** Passes each key's count on to the keys that it turns into. */
async function recount(
  counts: Counts,
  keysOf: (key: string) => string[],
  pause: Pause
): Promise<Counts> {
  const result: Counts = new Map();
  const add = (key: string): void =>
    keysOf(key).forEach(next => addCount(result, next, counts.get(key)!));
  const keys = Array.from(counts.keys());
  for (let from = 0; from < keys.length; from += KEYS_PER_BATCH) {
    keys.slice(from, from + KEYS_PER_BATCH).forEach(add);
    await pause();
  }
  return result;
}

/** Up to ten words that each side used more than once, most used first. Never store them. */
export async function topWords(
  chat: Chat,
  self: Sender,
  options: PatternOptions = {}
): Promise<BySide<WordCount[]>> {
  const pause = pauseWhenDue(options);
  const selection = selectMessages(chat, self, options.range);
  const wordsIn = createWordSplitter(chat.language);

  const top: WordCount[][] = [];
  for (const tokens of await countTokens(selection, pause, splitAtSpaces)) {
    const written = await recount(tokens, wordsIn, pause);
    const isKnown = (word: string): boolean => written.has(word) || wordsIn(word).length === 0;
    const stemOf = (word: string): string[] => {
      const stem = withoutKoreanParticle(word, isKnown);
      return stem === word ? [word] : wordsIn(stem);
    };
    const frequent = mostFrequent(await recount(written, stemOf, pause), TOP_WORDS);
    top.push(
      frequent.filter(({ count }) => count > 1).map(({ key, count }) => ({ word: key, count }))
    );
  }
  return bySide(selection, who => top[who]!);
}
