import { KIND, type Sender } from '../chat';
import type { Pause } from './options';
import type { BySender, Selection } from './selection';

/** How often each piece of text occurs, in the order of first use. */
export type Counts = Map<string, number>;

/** How much text is split at once. One long text splits much faster than many short ones. */
const BATCH_LENGTH = 30_000;

export function addCount(counts: Counts, key: string, count: number): void {
  counts.set(key, (counts.get(key) ?? 0) + count);
}

/** The most frequent first; in a tie, the one used first. */
export function mostFrequent(counts: Counts, limit: number): { key: string; count: number }[] {
  let top: { key: string; count: number }[] = [];
  counts.forEach((count, key) => {
    if (count <= (top[limit - 1]?.count ?? 0)) return;
    const ahead = top.filter(entry => entry.count >= count);
    top = [...ahead, { key, count }, ...top.slice(ahead.length, limit - 1)];
  });
  return top;
}

/** Returns a function that gives each side's next texts, or null once all were given. */
function createTextReader({ messages, stretches }: Selection, requiredFlags: number) {
  const { kind, flags, sender, textAt } = messages;
  let stretch = 0;
  let next = 0;

  return (): BySender<string[]> | null => {
    if (stretch === stretches.length) return null;
    const texts: BySender<string[]> = [[], []];
    for (let length = 0; stretch < stretches.length; stretch++) {
      const { from, to } = stretches[stretch]!;
      for (let index = Math.max(from, next); index < to; index++) {
        if ((flags[index]! & requiredFlags) !== requiredFlags || kind[index] !== KIND.text)
          continue;
        const text = textAt(index);
        texts[sender[index] as Sender].push(text);
        length += text.length;
        next = index + 1;
        if (length >= BATCH_LENGTH) return texts;
      }
    }
    return texts;
  };
}

function addTokens(counts: Counts, tokens: readonly string[]): void {
  tokens.forEach(token => addCount(counts, token, 1));
}

/**
 * Counts the pieces of each side's texts. A rough and cheap `split` pays off: what is costly is
 * then done once for each distinct piece, and not once for each message.
 */
export async function countTokens(
  selection: Selection,
  pause: Pause,
  split: (text: string) => readonly string[],
  requiredFlags = 0
): Promise<BySender<Counts>> {
  const counts: BySender<Counts> = [new Map<string, number>(), new Map<string, number>()];
  const readTexts = createTextReader(selection, requiredFlags);
  for (let texts = readTexts(); texts; texts = readTexts()) {
    addTokens(counts[0], split(texts[0].join(' ')));
    addTokens(counts[1], split(texts[1].join(' ')));
    await pause();
  }
  return counts;
}
