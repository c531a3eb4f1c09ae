import type { Page } from '../../parsing/layout';
import { indexesOf, lineHead, nextLineHead } from '../../parsing/lines';
import type { Stamp } from '../../parsing/stamps';
import type { DateRules } from '../../time/calendar';
import { EAST_ASIAN_DATE, NUMERIC_DATE } from '../../time/writtenDate';
import { WEEKDAYS } from './phrases';

const DATE = `(?:${NUMERIC_DATE}|${EAST_ASIAN_DATE})`;
/** A word or two in any language. Vietnamese numbers its weekdays. */
const WEEKDAY = '([^\\d\\s,.:：()（）]{1,15}(?: [^\\s,.:()]{1,6})??)\\.?';
const HEADER = new RegExp(`^(?:${WEEKDAY},?\\s${DATE}|${DATE},?\\s?[(（]?${WEEKDAY}[)）]?)$`);

const WEEKDAY_NUMBERS = new Map(
  WEEKDAYS.flatMap(week => week.split(' ').map((word, number) => [word, number] as const))
);

/** The weekday of a line shaped like a header, such as `Fri, 14/03/2025` or `2025/03/14(金)`. */
function weekdayWord(line: string): string | undefined {
  const match = HEADER.exec(line);
  return match?.[1] ?? match?.[2];
}

export function isShapedLikeHeader(line: string): boolean {
  return HEADER.test(line);
}

/** What is left of a header without its numbers and weekday. */
const punctuationOf = (header: string) =>
  header.replace(weekdayWord(header) ?? '', '').replace(/[\d.]/g, '');

export const dateRules: DateRules = {
  formatOf: date => (date.eitherOrder ? 'year last' : 'year first'),
  weekdayOf: date => WEEKDAY_NUMBERS.get(weekdayWord(date.text) ?? ''),
};

/** The timed lines, provided that one of them stands right under a day header. */
export function findTimedLines(sample: readonly string[], stamp: Stamp): number[] {
  const isTimed = (line = '') => stamp(line) !== null;
  const startsDay = (line: string, index: number) =>
    isShapedLikeHeader(line.trim()) && (isTimed(sample[index + 1]) || isTimed(sample[index + 2]));
  return sample.some(startsDay) ? indexesOf(sample, isTimed) : [];
}

/** Makes a function that says whether a line is a day header, and if so puts its date in force. */
export function createDayReader(
  { text, header }: Page,
  stamp: Stamp
): (start: number, end: number) => boolean {
  const isLikeLast = (line: string) =>
    header.date === '' || punctuationOf(line) === punctuationOf(header.date);

  return (start, end) => {
    const line = lineHead(text, start, end);
    const word = weekdayWord(line);
    if (word === undefined || !stamp(nextLineHead(text, end))) return false;
    // An unknown word is a weekday in a language not listed, or was typed: `due 14/03/2025`.
    if (!WEEKDAY_NUMBERS.has(word) && !isLikeLast(line)) return false;
    header.date = line;
    return true;
  };
}
