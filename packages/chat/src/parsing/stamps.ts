import { startOfHour } from '../time/clock';
import { DAY_PERIOD, firstHourOf } from '../time/dayPeriods';
import { DIGIT, zeroOf } from '../time/digits';
import { MINUTE } from '../time/units';
import type { Page } from './layout';
import { MARK, SPACE } from './patterns';

/** A layout's time stamp, as patterns without capture groups. */
export interface StampGrammar {
  open?: string;
  /** The date, which may come before or after the time, and what joins the two. */
  date?: { pattern: string; join: string };
  close: string;
}

/** Matches a stamp that starts exactly at `at`. */
export type Stamp = (text: string, at?: number) => RegExpExecArray | null;

const GROUP = {
  before: 1,
  dateBefore: 2,
  periodBefore: 3,
  beforeMinutes: 4,
  beforeSeconds: 5,
  after: 6,
  periodAfter: 7,
  dateAfter: 8,
} as const;

const CLOCK = `${DIGIT}{1,2}([:.]|${SPACE}h${SPACE})${DIGIT}{2}(?:([:.])${DIGIT}{2})?`;
/** Of the ASCII words, only AM and PM can lead. Ruling the others out at once saves time. */
const MAY_LEAD = '(?=[^ -~]|[AP]M)';
const GAP = `${MARK}?${SPACE}?${MARK}?`;

export function defineStamp({ open = '', date, close }: StampGrammar): Stamp {
  const dateBefore = date ? `(?:(${date.pattern})${date.join})?` : '()';
  const dateAfter = date ? `(?:${date.join}(${date.pattern}))?` : '()';
  const before = `${open}${dateBefore}(?:${MAY_LEAD}(${DAY_PERIOD})${GAP})?`;
  const after = `(?:${GAP}(${DAY_PERIOD}))?${dateAfter}${close}`;
  const pattern = new RegExp(`(${before})${CLOCK}(${after})`, 'y');

  return (text, at = 0) => {
    pattern.lastIndex = at;
    const found = pattern.exec(text);
    return found && (!date || found[GROUP.dateBefore] || found[GROUP.dateAfter]) ? found : null;
  };
}

/** All of a stamp but the digits of its clock. */
interface Frame {
  before: string;
  beforeMinutes: string;
  beforeSeconds: string | undefined;
  after: string;
  /** The character code of 0 in the clock's script. */
  zero: number;
  /** The first hour of the day period; null on a 24-hour clock. */
  periodStart: number | null;
  date: string | undefined;
}

function frameOf(match: RegExpExecArray): Frame {
  const before = match[GROUP.before]!;
  const period = match[GROUP.periodBefore] ?? match[GROUP.periodAfter];
  return {
    before,
    beforeMinutes: match[GROUP.beforeMinutes]!,
    beforeSeconds: match[GROUP.beforeSeconds],
    after: match[GROUP.after]!,
    zero: zeroOf(match[0].charCodeAt(before.length)),
    periodStart: period ? firstHourOf(period) : null,
    date: match[GROUP.dateBefore] ?? match[GROUP.dateAfter],
  };
}

/**
 * Makes a function that reads the stamp at a position into the page's header, and returns where the
 * stamp ends, or -1 if there is none.
 *
 * Patterns are slow on Hermes, and most stamps differ from the one before only after the hour. So
 * the hour is read only when it changes, and the pattern runs only when the frame does.
 */
export function createStampReader(
  { text, hasAt, header }: Page,
  stamp: Stamp
): (at: number) => number {
  // Like `hasAt`, it is called faster once bound.
  const codeAt = text.charCodeAt.bind(text);
  let frame: Frame | null = null;
  /** The last stamp up to its minutes, and when that hour starts. */
  let hour: { opening: string; start: number } | null = null;
  let hasMetPeriod = false;

  /** A number from 00 to 59; NaN for any other text. */
  function twoDigitsAt(at: number, zero: number): number {
    const tens = codeAt(at) - zero;
    const ones = codeAt(at + 1) - zero;
    return tens >= 0 && tens <= 5 && ones >= 0 && ones <= 9 ? tens * 10 + ones : NaN;
  }

  function readHour(start: number, { before, beforeMinutes, zero, periodStart }: Frame) {
    if (!hasAt(before, start)) return null;
    const at = start + before.length;
    const digits = hasAt(beforeMinutes, at + 2) ? 2 : 1;
    const written = digits === 2 ? twoDigitsAt(at, zero) : codeAt(at) - zero;
    if (digits === 1 && (written > 9 || !hasAt(beforeMinutes, at + 1))) return null;
    return {
      opening: text.slice(start, at + digits + beforeMinutes.length),
      start: startOfHour(written, periodStart),
    };
  }

  function readInNewFrame(start: number): number {
    const match = stamp(text, start);
    if (!match) return -1;
    const { periodStart, after } = (frame = frameOf(match));
    hour = null;
    const end = read(start, true);

    // A typed `9:41 ` must not become the model for `9:41 PM `, which starts like it.
    hasMetPeriod ||= periodStart !== null;
    if (hasMetPeriod && periodStart === null && after === ' ') frame = null;
    return end;
  }

  function read(start: number, isRetry?: boolean): number {
    if (frame && !(hour && hasAt(hour.opening, start))) hour = readHour(start, frame);
    if (frame && hour) {
      const { beforeSeconds, after, zero, date } = frame;
      let at = start + hour.opening.length;
      let time = hour.start + twoDigitsAt(at, zero) * MINUTE;
      at += 2;
      if (beforeSeconds && text[at] === beforeSeconds) {
        time += twoDigitsAt(at + 1, zero);
        at += 3;
      }
      // A wrong digit leaves NaN, which fails the comparison.
      if (time >= 0 && hasAt(after, at)) {
        header.time = time;
        if (date) header.date = date;
        return at + after.length;
      }
    }
    return isRetry ? -1 : readInNewFrame(start);
  }

  return read;
}
