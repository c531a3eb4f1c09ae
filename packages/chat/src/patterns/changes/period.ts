import { FLAG } from '../../chat';
import { median } from '../../stats/median';
import { repliesOn, sum, type ActiveDay } from '../activeDays';
import { WEEK_DAYS, rangeEndingOn } from '../days';
import type { DailyTotal, Period, ReplySummary } from '../schema';
import { bySide, countMessages, type Selection } from '../selection';

/** The longest period that is compared. */
export const PERIOD_WEEKS = 4;

/**
 * A median's bounds lie this many times √n ranks from the middle. Two such intervals miss each
 * other by chance about once in twenty.
 */
const RANK_SPREAD = 0.7;

function varianceOfSum(values: readonly number[]): number {
  const mean = sum(values) / values.length;
  return (sum(values.map(value => (value - mean) ** 2)) * values.length) / (values.length - 1);
}

/** Busy weekends are a habit and not a swing, so each weekday is held against its own kind. */
function dailyTotal(perDay: readonly number[]): DailyTotal {
  const kinds = perDay.length > WEEK_DAYS ? WEEK_DAYS : 1;
  const variances = Array.from({ length: kinds }, (_, kind) =>
    varianceOfSum(perDay.filter((_, day) => day % kinds === kind))
  );
  return { total: sum(perDay), variance: Math.round(sum(variances)) };
}

function summariseReplies(gaps: readonly number[]): ReplySummary | null {
  const medianSec = median(gaps);
  if (medianSec === null) return null;
  const count = gaps.length;
  const sorted = new Float64Array(gaps).sort();
  const low = Math.max(0, Math.floor((count - 1) / 2 - RANK_SPREAD * Math.sqrt(count)));
  return { count, medianSec, lowSec: sorted[low]!, highSec: sorted[count - 1 - low]! };
}

/** Sums up the weeks that end with `lastDay`. */
export function summarisePeriod(
  selection: Selection,
  days: readonly ActiveDay[],
  lastDay: number,
  weeks: number
): Period {
  const length = weeks * WEEK_DAYS;
  const isInside = ({ day }: { day: number }): boolean => day > lastDay - length && day <= lastDay;
  const inside = days.filter(isInside);
  const totalOf = (valueOf: (day: ActiveDay) => number): DailyTotal => {
    const perDay = new Array<number>(length).fill(0);
    for (const active of inside) perDay[lastDay - active.day] = valueOf(active);
    return dailyTotal(perDay);
  };
  const { flags } = selection.messages;

  return {
    range: rangeEndingOn(lastDay, length),
    messages: bySide(selection, who => totalOf(({ messages }) => messages[who])),
    starts: bySide(selection, who => totalOf(({ starts }) => starts[who])),
    questions: countMessages(
      { ...selection, stretches: selection.stretches.filter(isInside) },
      index => (flags[index]! & FLAG.question) !== 0
    ),
    replies: bySide(selection, who => summariseReplies(repliesOn(inside, who))),
  };
}
