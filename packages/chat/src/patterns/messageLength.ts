import { FLAG } from '../chat';
import { sum } from './activeDays';
import type { Patterns } from './schema';
import { bySide, type BySender, type Selection } from './selection';
import type { Counts } from './tokens';
import { emojiIn } from './topEmoji';

/** An emoji takes up to fifteen UTF-16 units, and reads as one character. */
const extraUnits = (emoji: string): number => emoji.length - 1;

function measureTexts({ messages, stretches }: Selection) {
  const { textLength, sender, flags, textAt } = messages;
  const sides = [0, 1].map(() => ({ texts: 0, units: 0, longest: 0 }));
  for (const { from, to } of stretches) {
    for (let index = from; index < to; index++) {
      const units = textLength[index]!;
      if (units === 0) continue;
      const side = sides[sender[index]!]!;
      side.texts++;
      side.units += units;
      if (units <= side.longest) continue;
      const emoji = flags[index]! & FLAG.emoji ? emojiIn(textAt(index)) : [];
      side.longest = Math.max(side.longest, units - sum(emoji.map(extraUnits)));
    }
  }
  return sides;
}

export function messageLength(
  selection: Selection,
  emoji: BySender<Counts>
): Patterns['messageLength'] {
  const sides = measureTexts(selection);
  return bySide(selection, who => {
    const { texts, units, longest } = sides[who]!;
    const extra = sum(Array.from(emoji[who], ([written, count]) => count * extraUnits(written)));
    return texts === 0 ? null : { average: Math.round((units - extra) / texts), longest };
  });
}
