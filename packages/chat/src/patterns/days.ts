import { DAY } from '../time/units';
import { wallToIsoDate } from '../time/wallTime';
import type { DateRange } from './schema';

// Patterns count in days since 1970, and turn only their results into dates.

export const WEEK_DAYS = 7;

export function dayOfDate(date: string): number {
  return Date.parse(date) / 1000 / DAY;
}

export function dateOfDay(day: number): string {
  return wallToIsoDate(day * DAY);
}

/** The range of that many days which ends with `lastDay`. */
export function rangeEndingOn(lastDay: number, days: number): DateRange {
  return { from: dateOfDay(lastDay - days + 1), to: dateOfDay(lastDay) };
}
