import { DAY, HOUR } from '../time/units';
import { WEEK_DAYS } from './days';
import type { Patterns } from './schema';
import type { Selection } from './selection';

export function heatMap({ messages: { wall }, stretches }: Selection): Patterns['heatMap'] {
  const weekdays = Array.from({ length: WEEK_DAYS }, () => new Array<number>(24).fill(0));
  for (const { day, from, to } of stretches) {
    const dayStart = day * DAY;
    const sinceSunday = new Date(dayStart * 1000).getUTCDay();
    const hours = weekdays[(sinceSunday + 6) % WEEK_DAYS]!;
    for (let index = from; index < to; index++) hours[((wall[index]! - dayStart) / HOUR) | 0]!++;
  }
  return weekdays;
}
