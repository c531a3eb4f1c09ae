import { parseClock, parseSeconds, type Clock } from '../time/clock';
import { DAY_PERIOD, firstHourOf } from '../time/dayPeriods';
import { DIGIT } from '../time/digits';
import { HOUR } from '../time/units';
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
  separator: 4,
  seconds: 5,
  after: 6,
  periodAfter: 7,
  dateAfter: 8,
} as const;

const CLOCK = `${DIGIT}{1,2}([:.]|${SPACE}h${SPACE})${DIGIT}{2}([:.]${DIGIT}{2})?`;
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

const NO_PERIOD = -1;
const HALF_DAY = 12 * HOUR;
const SECONDS_WIDTH = ':00'.length;

function learn<T>(known: Map<string, T>, key: string, parse: (key: string) => T | null): T | null {
  const value = parse(key);
  if (value !== null) known.set(key, value);
  return value;
}

/**
 * Makes a function that reads the stamp at a position into the page's header, and returns where the
 * stamp ends, or -1 if there is none.
 *
 * Patterns are slow on Hermes, and most stamps differ from the one before only in the clock. So the
 * pattern runs only when the text around the clock changes, and each clock is worked out once.
 */
export function createStampReader(
  { text, hasAt, header }: Page,
  stamp: Stamp
): (at: number) => number {
  const clocks = new Map<string, Clock>();
  const secondFields = new Map<string, number>();
  let before = '';
  let after = '';
  let widestClock = 0;
  let hasSeconds = false;
  let periodStart = NO_PERIOD;
  let date = '';
  let hasMetPeriod = false;

  function readUnlikeLast(start: number): number {
    const match = stamp(text, start);
    if (!match) return -1;
    before = match[GROUP.before]!;
    after = match[GROUP.after]!;
    widestClock = match[GROUP.separator]!.length + 4;
    hasSeconds = match[GROUP.seconds] !== undefined;
    const period = match[GROUP.periodBefore] ?? match[GROUP.periodAfter];
    periodStart = period ? firstHourOf(period) * HOUR : NO_PERIOD;
    date = match[GROUP.dateBefore] ?? match[GROUP.dateAfter] ?? '';
    const end = read(start, true);

    // A typed `9:41 ` must not become the model for `9:41 PM `, which starts like it.
    hasMetPeriod ||= period !== undefined;
    if (hasMetPeriod && !period && after === ' ') widestClock = 0;
    return end;
  }

  function read(start: number, isRetry?: boolean): number {
    if (before === '' || hasAt(before, start)) {
      let at = start + before.length;
      const written = text.slice(at, at + widestClock);
      const clock = clocks.get(written) ?? learn(clocks, written, parseClock);
      let seconds: number | null = 0;
      at += clock ? clock.width : 0;
      if (hasSeconds) {
        const field = text.slice(at, (at += SECONDS_WIDTH));
        seconds = secondFields.get(field) ?? learn(secondFields, field, parseSeconds);
      }
      if (clock && seconds !== null && hasAt(after, at)) {
        const time = periodStart === NO_PERIOD ? clock.of24 : clock.of12;
        const isSecondHalf = time < periodStart && time + HALF_DAY >= periodStart;
        header.time = time + seconds + (isSecondHalf ? HALF_DAY : 0);
        if (date) header.date = date;
        return at + after.length;
      }
    }
    return isRetry ? -1 : readUnlikeLast(start);
  }

  return read;
}
