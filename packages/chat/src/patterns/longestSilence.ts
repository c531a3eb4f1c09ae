import { wallToIsoDate } from '../time/wallTime';
import type { Patterns } from './schema';
import type { Selection } from './selection';

/** Measured from the latest message so far, so that one stamped too early makes no silence. */
export function longestSilence({
  messages,
  self,
  stretches,
}: Selection): Patterns['longestSilence'] {
  if (!stretches[0]) return null;
  const { instant, wall, sender } = messages;
  let latest = stretches[0].from;
  let latestAt = instant[latest]!;
  let seconds = 0;
  let between = { before: 0, after: 0 };

  for (const { from, to } of stretches) {
    for (let index = from; index < to; index++) {
      const gap = instant[index]! - latestAt;
      if (gap <= 0) continue;
      if (gap > seconds) {
        seconds = gap;
        between = { before: latest, after: index };
      }
      latest = index;
      latestAt += gap;
    }
  }
  if (seconds === 0) return null;
  return {
    from: wallToIsoDate(wall[between.before]!),
    to: wallToIsoDate(wall[between.after]!),
    seconds,
    brokenBy: sender[between.after] === self ? 'self' : 'other',
  };
}
