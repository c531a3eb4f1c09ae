import { WEEK_DAYS, dayOfDate } from '../days';
import type { Comparison, Patterns } from '../schema';
import { comparePeriods } from './comparePeriods';

function saysAnything({ messages, medianReplySec, starts, questionPct }: Comparison): boolean {
  return [messages, medianReplySec, starts, questionPct].some(
    ({ self, other }) => self.verdict !== 'tooFew' || other.verdict !== 'tooFew'
  );
}

/**
 * The last weeks of a later export against as many at the end of an earlier one. Totals would
 * mislead, since exports overlap and can be cut short. Null when the later export adds less than a
 * week, when either is shorter than a week, or when there are too few messages to tell anything.
 */
export function compareExports(earlier: Patterns, later: Patterns): Comparison | null {
  if (!earlier.lastWeeks[0] || !later.lastWeeks[0]) return null;
  const newDays = dayOfDate(later.lastWeeks[0].range.to) - dayOfDate(earlier.lastWeeks[0].range.to);
  const weeks = Math.min(
    Math.floor(newDays / WEEK_DAYS),
    earlier.lastWeeks.length,
    later.lastWeeks.length
  );
  if (weeks < 1) return null;

  const comparison = comparePeriods(
    earlier.lastWeeks[weeks - 1]!,
    later.lastWeeks[weeks - 1]!,
    weeks
  );
  return saysAnything(comparison) ? comparison : null;
}
