import { DateTime, Settings } from 'luxon';

import { DAY, MINUTE } from './units';

/** A wall time is held as if it were UTC. The fixed locale keeps luxon from asking `Intl`. */
const asDateTime = (wall: number) => DateTime.fromSeconds(wall, { zone: 'utc', locale: 'en-US' });

/** `2026-03-14T09:05:00` */
export function wallToIso(wall: number): string {
  return asDateTime(wall).toISO({ includeOffset: false, suppressMilliseconds: true })!;
}

/** `2026-03-14` */
export function wallToIsoDate(wall: number): string {
  return asDateTime(wall).toISODate()!;
}

/** The wall time at which that week's Monday begins. */
export function weekStartOf(wall: number): number {
  return asDateTime(wall).startOf('week').toSeconds();
}

const offsetAt = (instant: number) => Settings.defaultZone.offset(instant * 1000) * MINUTE;

/** The device zone's offset in seconds on the day that starts at `wall`; null if it may change. */
export function steadyOffsetOn(wall: number): number | null {
  const offset = offsetAt(wall - DAY);
  return offset === offsetAt(wall + 2 * DAY) ? offset : null;
}

/**
 * The real time of a wall time in the device's zone. An hour that the clocks repeat or skip is read
 * with the earlier offset; luxon's own choice would depend on today's date.
 */
export function wallToInstant(wall: number): number {
  const before = offsetAt(wall - DAY);
  if (offsetAt(wall - before) === before) return wall - before;
  const after = offsetAt(wall + DAY);
  return wall - (offsetAt(wall - after) === after ? after : before);
}
