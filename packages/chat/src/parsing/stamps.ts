import { DAY_PERIOD, firstHourOf } from '../time/dayPeriods';
import { DIGIT, zeroOf } from '../time/digits';
import type { Page } from './layout';
import { MARK, SPACE } from './patterns';

/** A layout's time stamp, as patterns without capture groups. */
export interface StampGrammar {
  open?: string;
  /** The date, which may come before or after the time, and what joins the two. */
  date?: { pattern: string; join: string };
  close: string;
}

export interface Stamp {
  /** Matches at `at` only. */
  match: (text: string, at?: number) => RegExpExecArray | null;
  /** What follows the stamp that opens a line; null if none does. */
  rest: (line: string) => string | null;
}

const GROUP = {
  before: 1,
  dateBefore: 2,
  periodBefore: 3,
  hour: 4,
  separator: 5,
  seconds: 6,
  after: 7,
  periodAfter: 8,
  dateAfter: 9,
} as const;

const CLOCK = `(${DIGIT}{1,2})([:.]|${SPACE}h${SPACE})${DIGIT}{2}(?:([:.])${DIGIT}{2})?`;
const GAP = `${MARK}?${SPACE}?${MARK}?`;

export function defineStamp({ open = '', date, close }: StampGrammar): Stamp {
  const dateBefore = date ? `(?:(${date.pattern})${date.join})?` : '()';
  const dateAfter = date ? `(?:${date.join}(${date.pattern}))?` : '()';
  const before = `${open}${dateBefore}(?:(?!\\d)(${DAY_PERIOD})${GAP})?`;
  const after = `(?:${GAP}(${DAY_PERIOD}))?${dateAfter}${close}`;
  const pattern = new RegExp(`(${before})${CLOCK}(${after})`, 'y');

  const match: Stamp['match'] = (text, at = 0) => {
    pattern.lastIndex = at;
    const found = pattern.exec(text);
    return found && (!date || found[GROUP.dateBefore] || found[GROUP.dateAfter]) ? found : null;
  };
  const rest: Stamp['rest'] = line => {
    const found = match(line);
    return found && line.slice(found[0].length);
  };
  return { match, rest };
}

const NO_PERIOD = -1;

/**
 * Makes a function that reads the stamp at a position into the page's header, and returns where the
 * stamp ends, or -1 if there is none.
 *
 * Most stamps differ from the one before only in the clock's digits. So the text around the digits
 * is remembered, and the pattern, which is slow on Hermes, runs only when that text changes.
 */
export function createStampReader({ text, header }: Page, stamp: Stamp): (at: number) => number {
  let before: string | undefined;
  let after = '';
  let separator = '';
  let secondsSeparator: string | undefined;
  let zero = 0;
  let firstHour = NO_PERIOD;
  let date = '';

  function remember(match: RegExpExecArray): void {
    before = match[GROUP.before];
    after = match[GROUP.after]!;
    separator = match[GROUP.separator]!;
    secondsSeparator = match[GROUP.seconds];
    zero = zeroOf(match[GROUP.hour]!);
    const period = match[GROUP.periodBefore] ?? match[GROUP.periodAfter];
    firstHour = period ? firstHourOf(period) : NO_PERIOD;
    date = match[GROUP.dateBefore] ?? match[GROUP.dateAfter] ?? '';
  }

  /** Two digits below 60, or NaN. */
  function sixtiethsAt(at: number): number {
    const tens = text.charCodeAt(at) - zero;
    const ones = text.charCodeAt(at + 1) - zero;
    return tens >= 0 && tens < 6 && ones >= 0 && ones < 10 ? tens * 10 + ones : NaN;
  }

  function readLikeLast(start: number): number {
    if (before === undefined || !text.startsWith(before, start)) return -1;
    let at = start + before.length;
    let hour = text.charCodeAt(at++) - zero;
    if (!(hour >= 0 && hour < 10)) return -1;
    const ones = text.charCodeAt(at) - zero;
    if (ones >= 0 && ones < 10) {
      hour = hour * 10 + ones;
      at++;
    }
    if (hour > 24 || !text.startsWith(separator, at)) return -1;
    at += separator.length + 2;
    let seconds = sixtiethsAt(at - 2) * 60;
    if (secondsSeparator !== undefined) {
      seconds += text[at] === secondsSeparator ? sixtiethsAt(at + 1) : NaN;
      at += 3;
    }
    if (!(seconds >= 0) || !text.startsWith(after, at)) return -1;

    // Some phones write the first hour of a day as 24.
    hour %= firstHour === NO_PERIOD ? 24 : 12;
    while (hour < firstHour) hour += 12;
    header.time = (hour % 24) * 3600 + seconds;
    if (date) header.date = date;
    return at + after.length;
  }

  return start => {
    const end = readLikeLast(start);
    if (end !== -1) return end;
    const match = stamp.match(text, start);
    if (!match) return -1;
    remember(match);
    return readLikeLast(start);
  };
}
