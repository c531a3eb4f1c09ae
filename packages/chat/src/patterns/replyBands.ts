import { HOUR, MINUTE } from '../time/units';
import type { ActiveDay } from './activeDays';
import type { Patterns } from './schema';
import { bySide, type Selection } from './selection';

export function replyBands(
  selection: Selection,
  days: readonly ActiveDay[]
): Patterns['replyBands'] {
  return bySide(selection, who => {
    const bands = { under1Min: 0, under5Min: 0, under1Hour: 0, upTo12Hours: 0 };
    for (const { replies } of days) {
      for (const gap of replies[who]) {
        if (gap < MINUTE) bands.under1Min++;
        else if (gap < 5 * MINUTE) bands.under5Min++;
        else if (gap < HOUR) bands.under1Hour++;
        else bands.upTo12Hours++;
      }
    }
    return bands;
  });
}
