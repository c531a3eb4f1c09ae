import { SPACE } from '../../parsing/patterns';
import type { DateRules } from '../../time/calendar';
import { ANY_DATE } from '../../time/writtenDate';
import { SAVED_ON } from './phrases';

/** A date with its weekday: `2024년 3월 5일 화요일` or `Tuesday, March 5, 2024`. Captures the date. */
export const DAY = `(?:[A-Z][a-z]{2,5}day,?${SPACE})?(${ANY_DATE})(?:${SPACE}?[^\\s\\d-]{1,10})?`;

export const dateRules: DateRules = {
  // Japanese phones write either of these two.
  formatOf: ({ shape }) => (shape === 'year/' ? 'year年' : shape),
};

/** Whether the line that ends at `lineEnd` is a title, as inside parts that were joined by hand. */
export function isTitle(text: string, lineEnd: number): boolean {
  return SAVED_ON.some(label => text.startsWith(label, lineEnd + 1));
}
