import type { ActiveDay } from './activeDays';
import { dateOfDay } from './days';
import type { Patterns } from './schema';

const totalOf = ({ messages }: ActiveDay): number => messages[0] + messages[1];

export function busiestDay(days: readonly ActiveDay[]): Patterns['busiestDay'] {
  if (days.length === 0) return null;
  const busiest = days.reduce((best, day) => (totalOf(day) > totalOf(best) ? day : best));
  return { date: dateOfDay(busiest.day), messages: totalOf(busiest) };
}
