import type { Call } from '../chat';
import { DAY } from '../time/units';
import { sum } from './activeDays';
import type { Patterns } from './schema';
import { bySide, type Selection } from './selection';

export function calls(selection: Selection, all: readonly Call[]): Patterns['calls'] {
  const selected = all.filter(({ wall }) => selection.includesDay(Math.floor(wall / DAY)));
  const lengths = selected.flatMap(({ seconds }) => seconds ?? []);
  const anyTimed = lengths.length > 0;
  return {
    count: selected.length,
    missed: selected.filter(({ missed }) => missed).length,
    startedBy: bySide(selection, who => selected.filter(({ caller }) => caller === who).length),
    totalSec: anyTimed ? sum(lengths) : null,
    longestSec: anyTimed ? lengths.reduce((a, b) => Math.max(a, b)) : null,
  };
}
