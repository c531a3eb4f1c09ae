import emojiRegex from 'emoji-regex';

import { FLAG } from '../chat';
import type { Pause } from './options';
import type { Patterns } from './schema';
import { bySide, type BySender, type Selection } from './selection';
import { addCount, countTokens, mostFrequent, type Counts } from './tokens';

const TOP_EMOJI = 5;
const EMOJI = emojiRegex();
/** Characters that are part of no emoji, short of the digit that starts a keycap. */
const PLAIN_RUN =
  /[\0-\xa8\xaa-\xad\xaf-\u200c\u3000-\u302f\u3041-\u3296\u329a-\ud7ff]+(?!\ufe0f|\u20e3)/g;
const COLOUR_SELECTOR = /\ufe0f/g;

export function emojiIn(text: string): string[] {
  return text.match(EMOJI) ?? [];
}

function splitIntoEmoji(runs: Counts): Counts {
  const counts: Counts = new Map();
  runs.forEach((count, run) => emojiIn(run).forEach(emoji => addCount(counts, emoji, count)));
  return counts;
}

/** Every emoji that each side sent, as it was written. */
export async function countEmoji(selection: Selection, pause: Pause): Promise<BySender<Counts>> {
  const split = (text: string): string[] => text.replace(PLAIN_RUN, ' ').split(' ');
  const runs = await countTokens(selection, pause, split, FLAG.emoji);
  return [splitIntoEmoji(runs[0]), splitIntoEmoji(runs[1])];
}

export function topEmoji(selection: Selection, emoji: BySender<Counts>): Patterns['topEmoji'] {
  return bySide(selection, who => {
    // Keyboards write ❤ with or without a selector. Both count as one, shown in colour.
    const counts: Counts = new Map();
    const spellings = new Map<string, string>();
    emoji[who].forEach((count, written) => {
      const bare = written.replace(COLOUR_SELECTOR, '');
      addCount(counts, bare, count);
      if (written !== bare) spellings.set(bare, written);
    });
    return mostFrequent(counts, TOP_EMOJI).map(({ key, count }) => ({
      emoji: spellings.get(key) ?? key,
      count,
    }));
  });
}
