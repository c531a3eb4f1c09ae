import type { Records } from './records';

/** Finds the next place of interest in a text; -1 if there is none. */
export type Finder = (text: string, from: number) => number;

/** Gets a record and a place in the whole text. True passes over the rest of that record. */
type Visitor = (index: number, at: number) => boolean;

/** Records passed at once on the way to a distant find. */
const LEAP = 8;

export function finderOf(phrase: string): Finder {
  return (text, from) => text.indexOf(phrase, from);
}

/**
 * Makes a function that visits what a finder finds in the bodies of a range of records. It jumps
 * from one find to the next, so a body with none costs next to nothing.
 */
export function createSearcher(
  records: Records,
  from: number,
  to: number
): (find: Finder, visit: Visitor) => void {
  const offset = records.start[from]!;
  const stretch = records.text.slice(offset, records.end[to - 1]);

  return (find, visit) => {
    const { start, end } = records;
    let index = from;
    let found = find(stretch, 0);
    while (found !== -1) {
      const at = offset + found;
      while (index + LEAP < to && end[index + LEAP]! <= at) index += LEAP;
      while (end[index]! <= at) if (++index === to) return;
      const isSettled = at >= start[index]! && visit(index, at);
      if (isSettled && ++index === to) return;
      const bodyStart = start[index]!;
      found = find(stretch, (at < bodyStart ? bodyStart : at + 1) - offset);
    }
  };
}
