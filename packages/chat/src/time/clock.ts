import { toAsciiDigits } from './digits';
import { HOUR, MINUTE } from './units';

/** Hours and minutes as written, such as `9:41` or `21 h 41`. */
export interface Clock {
  /** In characters. */
  width: number;
  /** In seconds, on a 24-hour clock. Some phones write a day's first hour as 24. */
  of24: number;
  /** In seconds, on a 12-hour clock. */
  of12: number;
}

const CLOCK = /^([01]?\d|2[0-4])(?:[:.]|\sh\s)([0-5]\d)/;

/** Reads the hours and minutes that a text starts with. */
export function parseClock(text: string): Clock | null {
  const match = CLOCK.exec(text) ?? CLOCK.exec(toAsciiDigits(text));
  if (!match) return null;
  const hour = Number(match[1]);
  const minutes = Number(match[2]) * MINUTE;
  return {
    width: match[0].length,
    of24: (hour % 24) * HOUR + minutes,
    of12: (hour % 12) * HOUR + minutes,
  };
}

/** Reads `:35` or `.35`. */
export function parseSeconds(text: string): number | null {
  const digits = /^[:.]([0-5]\d)$/.exec(toAsciiDigits(text))?.[1];
  return digits === undefined ? null : Number(digits);
}
