import type { DateOrder } from '../chat';
import { MARK, SPACE } from '../parsing/patterns';
import { DIGIT, toAsciiDigits } from './digits';

/** A date as an export spells it, before the order of day and month is known. */
export interface WrittenDate {
  text: string;
  year: number;
  /** The two other fields: month and day, unless `eitherOrder`, and then as they were written. */
  first: number;
  second: number;
  eitherOrder: boolean;
  /** The separator, and the year's place and width. Zero padding is no part of it. */
  shape: string;
}

const MONTHS = ['jan', 'feb', 'mar', 'apr', 'may', 'jun', 'jul', 'aug', 'sep', 'oct', 'nov', 'dec'];
const MONTH = '[ADFJMNOSadfjmnos][A-Za-z]{2,8}\\.?';
const SEPARATOR = `${MARK}?[./-]${SPACE}?`;

/** Patterns for `27/03/2025`, `2025. 3. 27.`, `R7/03/27` or `27/3/2568 BE`. */
export const NUMERIC_DATE = `R?${DIGIT}{1,4}${SEPARATOR}${DIGIT}{1,2}${SEPARATOR}R?${DIGIT}{1,4}(?:\\.|${SPACE}BE)?`;
/** For `2025년 3월 27일` or `2025年3月27日`. */
export const EAST_ASIAN_DATE = `\\d{4}[년年]${SPACE}?\\d{1,2}[월月]${SPACE}?\\d{1,2}[일日]`;
/** For `March 27, 2025`, `27 March 2025` or `27-Mar-25`. */
export const ENGLISH_DATE = `(?:${MONTH}${SPACE}\\d{1,2},?${SPACE}\\d{4}|\\d{1,2}(?:${SPACE}|-)${MONTH},?(?:${SPACE}|-)\\d{2,4})`;
export const ANY_DATE = `(?:${NUMERIC_DATE}|${EAST_ASIAN_DATE}|${ENGLISH_DATE})`;

const THREE_NUMBERS = /(R?\d+)[\u200e\u200f]?([./년年-])\s?(\d+)\D{1,3}?(R?\d+)/;
const NAMED_MONTH = /^(?:[a-z]+day,? )?(?:(\d+)\W)?([a-z]{3})\D+(?:(\d+)\D+)?(\d+)$/i;

const REIWA_YEAR_ZERO = 2018;
const BUDDHIST_FROM = 2400;
const BUDDHIST_ERA_LEAD = 543;
/** Thai phones shorten 2552, the year of the first WhatsApp message, to 52. */
const FIRST_SHORT_BUDDHIST_YEAR = 52;

function parseYear(field: string): number {
  if (field.startsWith('R')) return REIWA_YEAR_ZERO + Number(field.slice(1));
  const written = Number(field);
  const year =
    written >= 100 ? written : written + (written < FIRST_SHORT_BUDDHIST_YEAR ? 2000 : 2500);
  return year >= BUDDHIST_FROM ? year - BUDDHIST_ERA_LEAD : year;
}

function parseNamedMonth(text: string): WrittenDate | null {
  const match = NAMED_MONTH.exec(text);
  if (!match) return null;
  return {
    text,
    year: parseYear(match[4]!),
    first: MONTHS.indexOf(match[2]!.toLowerCase()) + 1,
    second: Number(match[1] ?? match[3]),
    eitherOrder: false,
    shape: match[1] ? 'day month' : 'month day',
  };
}

/** Reads the date in text that holds one of the patterns above. */
export function parseWrittenDate(text: string): WrittenDate | null {
  const match = THREE_NUMBERS.exec(text) ?? THREE_NUMBERS.exec(toAsciiDigits(text));
  if (!match) return parseNamedMonth(text);
  const yearFirst = match[1]!.length > 2 || match[1]!.startsWith('R');
  const year = match[yearFirst ? 1 : 4]!;
  return {
    text,
    year: parseYear(year),
    first: Number(match[yearFirst ? 3 : 1]),
    second: Number(match[yearFirst ? 4 : 3]),
    eitherOrder: !yearFirst,
    shape: yearFirst ? `year${match[2]}` : `${match[2]}${'y'.repeat(year.length)}`,
  };
}

/** The wall time at which the day begins; null if there is no such day. */
export function dayStartOf(date: WrittenDate, order: DateOrder): number | null {
  const dayFirst = date.eitherOrder && order === 'dayFirst';
  const month = dayFirst ? date.second : date.first;
  const day = dayFirst ? date.first : date.second;
  if (date.year < 1970 || date.year >= BUDDHIST_FROM || !(month >= 1 && month <= 12 && day >= 1))
    return null;
  // A luxon DateTime for each day and order would cost more than reading that day's messages.
  const start = Date.UTC(date.year, month - 1, day);
  return day <= 28 || start < Date.UTC(date.year, month, 1) ? start / 1000 : null;
}
