import { HOUR } from './units';

/**
 * Seconds from midnight to an hour as written; NaN if no clock shows it. `periodStart` is the first
 * hour of a day period such as PM, or null on a 24-hour clock, where some phones write 0 as 24.
 */
export function startOfHour(written: number, periodStart: number | null): number {
  if (written < 0 || written > 24) return NaN;
  if (periodStart === null) return (written % 24) * HOUR;
  const hour = written % 12;
  const isSecondHalf = hour < periodStart && hour + 12 >= periodStart;
  return (isSecondHalf ? hour + 12 : hour) * HOUR;
}
