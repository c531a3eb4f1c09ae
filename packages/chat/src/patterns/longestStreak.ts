import type { ActiveDay } from './activeDays';
import { rangeEndingOn } from './days';
import type { Patterns } from './schema';

export function longestStreak(days: readonly ActiveDay[]): Patterns['longestStreak'] {
  let longest = { days: 0, lastDay: 0 };
  let streak = 0;
  days.forEach(({ day }, index) => {
    streak = days[index - 1]?.day === day - 1 ? streak + 1 : 1;
    if (streak > longest.days) longest = { days: streak, lastDay: day };
  });
  if (longest.days === 0) return null;
  return { ...rangeEndingOn(longest.lastDay, longest.days), days: longest.days };
}
