import { HOUR } from '../time/units';

/** The longest gap that is still a reply, in seconds. */
export const MAX_REPLY_GAP = 12 * HOUR;

/** The shortest silence after which a message starts a conversation, in seconds. */
export const START_SILENCE = 6 * HOUR;

/** Late night runs from midnight up to this hour. */
export const LATE_NIGHT_END = 5;

/** A share as a percentage, to one decimal; 0 of nothing. */
export function percent(part: number, whole: number): number {
  return whole === 0 ? 0 : Math.round((part * 1000) / whole) / 10;
}
