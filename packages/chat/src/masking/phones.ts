import { blankOut, findAll } from './spans';
import type { Found, Mask } from './spans';

/** Seven or more digits, with whatever people put between a number's groups. */
const DIGIT_RUN = /(?:\((?=\+?\d{1,5}\)))?\+?\d(?:(?:,|[ \t.()/_~·・•ー\u1173-]{0,3})\d){6,}/g;

const DAY = '(?:0?[1-9]|[12]\\d|3[01])';
const MONTH = '(?:0?[1-9]|1[0-2])';
/** Gregorian, Persian or Buddhist. */
const YEAR = '(?:19\\d\\d|20\\d\\d|140\\d|25[67]\\d)';
const HOUR = '(?:[01]?\\d|2[0-4])';
const CENTS = '(?:,\\d\\d)?';

const dayAndMonth = (gap: string): string => `(?:${DAY}${gap}${MONTH}|${MONTH}${gap}${DAY})`;

/** More digits after the same separator make it a number that only starts like a date. */
const fullDate = (gap: string): string =>
  `(?<!\\d${gap})(?:${YEAR}${gap}${MONTH}${gap}${DAY}|${dayAndMonth(gap)}${gap}${YEAR})(?!${gap}\\d)`;

/** No phone number looks like these, so they stay whatever stands next to them. */
const DATE_TIME_OR_AMOUNT = new RegExp(
  `(?=\\d)(?<![\\d+])(?:${[
    ...['-', '/', '\\.', ' '].map(fullDate),
    `${YEAR}\\. ${MONTH}\\. ${DAY}`,
    `${DAY}\\. ${MONTH}\\. ${YEAR}`,
    `${HOUR}(?::[0-5]\\d){1,2}`,
    '(?<!\\d,)[1-9]\\d{0,2}(?:,\\d{2,3}){0,4},\\d{3}(?!,\\d)',
  ].join('|')})(?!\\d)`,
  'g'
);

/** These could be groups of a phone number, so they stay only where the run holds nothing else. */
const SHORT_DATE_OR_AMOUNT = new RegExp(
  `^(?:${[
    YEAR,
    ...['-', '/', '\\.'].map(gap => `${dayAndMonth(gap)}${gap}\\d\\d`),
    dayAndMonth('/'),
    `${HOUR}\\.[0-5]\\d`,
    // Nine digits in threes are how much of Europe writes a mobile number: only round sums stay.
    ...['\\.', ' '].flatMap(gap => [
      `[1-9]\\d?(?:${gap}\\d{3}){1,2}${CENTS}`,
      `[1-9]\\d{0,2}(?:${gap}\\d{3}){0,3}${gap}000${CENTS}`,
    ]),
  ].join('|')})$`
);

const CURRENCY_BEFORE = /(?:[$€£¥₩₹₽₺₫฿]|\b(?:rp|rs|usd|eur)\.?) ?$/;
const CURRENCY_AFTER = /^ ?(?:[$€£¥₩₹₽₺₫฿원円元]|(?:won|yen|usd|euros?|eur|vnd)\b)/;
const THOUSANDS = /^[1-9]\d{0,2}(?:[. ]\d{3})+(?:,\d\d)?$/;
const CURRENCY_REACH = 10;

function isPrice({ text: run, start, end }: Found, text: string): boolean {
  return (
    THOUSANDS.test(run) &&
    (CURRENCY_BEFORE.test(text.slice(Math.max(0, start - CURRENCY_REACH), start)) ||
      CURRENCY_AFTER.test(text.slice(end, end + CURRENCY_REACH)))
  );
}

/** One date or amount, or a range or list of them. */
function isDatesOrAmounts(run: string): boolean {
  return [/ ?[-~] ?/, / (?:[-~] )?/, /[ ~/-]+/].some(separator =>
    run.split(separator).every(piece => SHORT_DATE_OR_AMOUNT.test(piece))
  );
}

/** The phone numbers in a folded text, in order. */
export function findPhones(text: string): Mask[] {
  return findAll(blankOut(text, findAll(text, DATE_TIME_OR_AMOUNT)), DIGIT_RUN)
    .filter(run => !isDatesOrAmounts(run.text) && !isPrice(run, text))
    .map(({ start, end }) => ({ start, end, token: '[PHONE]' }));
}
