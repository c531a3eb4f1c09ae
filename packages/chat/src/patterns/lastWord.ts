import { START_SILENCE } from '../stats/rules';
import type { Patterns } from './schema';
import { countMessages, type Selection } from './selection';

/** The export's very last message doesn't count, since its conversation may not be over. */
export function lastWord(selection: Selection): Patterns['lastWord'] {
  const { instant } = selection.messages;
  return countMessages(
    selection,
    index => (instant[index + 1] ?? -Infinity) - instant[index]! >= START_SILENCE
  );
}
