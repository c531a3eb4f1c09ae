import { HOUR } from '../time/units';
import type { Patterns } from './schema';
import { countMessages, type Selection } from './selection';

export function followUps(selection: Selection): Patterns['followUps'] {
  const { instant, sender } = selection.messages;
  return countMessages(
    selection,
    index => instant[index]! - instant[index - 1]! >= HOUR && sender[index] === sender[index - 1]
  );
}
