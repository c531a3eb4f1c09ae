import type { ActiveDay } from '../activeDays';
import { WEEK_DAYS } from '../days';
import type { Patterns } from '../schema';
import type { Selection } from '../selection';
import { comparePeriods } from './comparePeriods';
import { PERIOD_WEEKS, summarisePeriod } from './period';

/** No period reaches back past the first message: the time before it is unknown, not silent. */
export function recentWeeks(
  selection: Selection,
  days: readonly ActiveDay[]
): Pick<Patterns, 'lately' | 'lastWeeks'> {
  if (!days[0]) return { lately: null, lastWeeks: [] };
  const lastDay = days[days.length - 1]!.day;
  const wholeWeeks = Math.floor((lastDay - days[0].day + 1) / WEEK_DAYS);
  const lastWeeks = Array.from({ length: Math.min(PERIOD_WEEKS, wholeWeeks) }, (_, index) =>
    summarisePeriod(selection, days, lastDay, index + 1)
  );

  const weeks = Math.min(PERIOD_WEEKS, Math.floor(wholeWeeks / 2));
  const after = lastWeeks[weeks - 1];
  if (!after) return { lately: null, lastWeeks };
  const before = summarisePeriod(selection, days, lastDay - weeks * WEEK_DAYS, weeks);
  return { lately: comparePeriods(before, after, weeks), lastWeeks };
}
