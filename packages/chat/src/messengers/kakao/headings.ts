import type { DateRules } from '../../time/calendar';
import { SAVED_ON } from './phrases';

export const dateRules: DateRules = {
  // Japanese phones write either of these two.
  formatOf: ({ shape }) => (shape === 'year/' ? 'year年' : shape),
};

/** Whether the line that ends at `lineEnd` is a title, as inside parts that were joined by hand. */
export function isTitle(text: string, lineEnd: number): boolean {
  return SAVED_ON.some(label => text.startsWith(label, lineEnd + 1));
}
