import type { BySide, Side } from '@warmread/contracts';

/** Which side's number is larger by more than the margin, a ratio; otherwise `even`. */
export function leadOf({ self, other }: BySide<number>, margin = 1.1): Side | 'even' {
  if (self > other * margin) return 'self';
  return other > self * margin ? 'other' : 'even';
}

export function mapSides<T, U>(values: BySide<T>, map: (value: T) => U): BySide<U> {
  return { self: map(values.self), other: map(values.other) };
}
