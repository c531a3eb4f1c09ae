import { findTurns } from '../stats/turns';
import type { Patterns } from './schema';
import { bySide, type BySender, type Selection } from './selection';

/**
 * A last word is the message before a start. So the export's very last message doesn't count: its
 * conversation may not be over.
 */
export function lastWord(selection: Selection): Patterns['lastWord'] {
  const { messages, stretches } = selection;
  const counts: BySender<number> = [0, 0];
  for (const { from, to } of stretches) {
    findTurns(messages, from + 1, Math.min(to + 1, messages.count), {
      onStart: (_, index) => counts[messages.sender[index - 1]!]!++,
    });
  }
  return bySide(selection, who => counts[who]);
}
