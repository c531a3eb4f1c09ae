import type { TFunction } from 'i18next';
import { DateTime } from 'luxon';

/** Shown where there is nothing to measure. */
export const NOTHING = '—';

const MINUTE = 60;
const HOUR = 60 * MINUTE;
const DAY = 24 * HOUR;

/** Dates are ISO text: an instant shows in the device's zone, one with no zone as it is written. */
export interface Format {
  number: (value: number) => string;
  /** From a value between 0 and 100. */
  percent: (value: number, decimals?: 0 | 1) => string;
  /** A part of a whole, as a round percentage. */
  share: (part: number, whole: number) => string;
  /** Null, for no replies, shows as a dash. */
  duration: (seconds: number | null) => string;
  date: (iso: string) => string;
  /** Leaves out the year if it is this one. */
  day: (iso: string) => string;
  /** For an axis: never with the year. */
  tick: (iso: string) => string;
  range: (from: string, to: string) => string;
  month: (iso: string) => string;
  /** A time ahead, with its day unless that is today. */
  moment: (iso: string) => string;
  hour: (hour: number) => string;
  /** Monday is 0. */
  weekday: (index: number, length: 'short' | 'long') => string;
}

interface FormatOptions {
  tag: string;
  uses24HourClock: boolean;
  t: TFunction;
  now: () => Date;
}

function wordDuration(seconds: number, t: TFunction): string {
  if (seconds < MINUTE) return t('time.underMinute');
  if (seconds >= 2 * DAY) return t('time.days', { count: Math.floor(seconds / DAY) });
  const rounded = Math.round(seconds / MINUTE);
  const [hours, minutes] = [Math.floor(rounded / 60), rounded % 60];
  if (hours === 0) return t('time.minutes', { minutes });
  return minutes === 0 ? t('time.hours', { hours }) : t('time.hoursMinutes', { hours, minutes });
}

export function createFormat({ tag, uses24HourClock, t, now }: FormatOptions): Format {
  const numbers = new Intl.NumberFormat(tag);
  const percentTo = (digits: number): Intl.NumberFormat =>
    new Intl.NumberFormat(tag, {
      style: 'percent',
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  const percents = [percentTo(0), percentTo(1)] as const;
  const hourCycle = uses24HourClock ? 'h23' : 'h12';

  const show = (time: DateTime, parts: Intl.DateTimeFormatOptions): string =>
    time.setLocale(tag).toLocaleString(parts);
  const isThis = (unit: 'day' | 'year', iso: string): boolean =>
    DateTime.fromISO(iso).hasSame(DateTime.fromJSDate(now()), unit);
  const date = (iso: string): string => show(DateTime.fromISO(iso), DateTime.DATE_MED);
  const tick = (iso: string): string =>
    show(DateTime.fromISO(iso), { month: 'short', day: 'numeric' });
  const day = (iso: string): string => (isThis('year', iso) ? tick(iso) : date(iso));
  const aMonday = DateTime.utc(2024, 1, 1);

  return {
    number: value => numbers.format(value),
    percent: (value, decimals = 1) => percents[decimals].format(value / 100),
    share: (part, whole) => (whole === 0 ? NOTHING : percents[0].format(part / whole)),
    duration: seconds => (seconds === null ? NOTHING : wordDuration(seconds, t)),
    date,
    day,
    tick,
    range: (from, to) =>
      date(from) === date(to) ? date(to) : t('time.range', { from: date(from), to: date(to) }),
    month: iso => show(DateTime.fromISO(iso), { month: 'short', year: 'numeric' }),
    moment(iso) {
      const time = show(DateTime.fromISO(iso), { hour: 'numeric', minute: '2-digit', hourCycle });
      return isThis('day', iso)
        ? t('time.todayAt', { time })
        : t('time.dayAt', { day: day(iso), time });
    },
    hour: hour =>
      show(aMonday.set({ hour }), {
        hour: 'numeric',
        minute: uses24HourClock ? '2-digit' : undefined,
        hourCycle,
      }),
    weekday: (index, length) => show(aMonday.plus({ days: index }), { weekday: length }),
  };
}
