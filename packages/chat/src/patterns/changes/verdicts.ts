import { percent } from '../../stats/rules';
import { MINUTE } from '../../time/units';
import type { Change, DailyTotal, ReplySummary, Verdict } from '../schema';

/** The least that one side must have in each period for its rate or its median to be judged. */
const ENOUGH = { messages: 20, replies: 8 };

/** A difference of this many standard errors comes by chance about once in twenty. */
const STANDARD_ERRORS = 2;

/** Below this ratio a change isn't worth telling, however sure it is. */
const NOTABLE_RATIO = 1.2;

/** From this ratio on, two numbers can't be called about the same, however unsure they are. */
const LARGE_RATIO = 1.5;

function judge(before: number, after: number, isBeyondChance: boolean): Verdict {
  const ratio = before === after ? 1 : Math.max(before, after) / Math.min(before, after);
  if (isBeyondChance && ratio >= NOTABLE_RATIO) return after > before ? 'up' : 'down';
  return ratio >= LARGE_RATIO ? 'tooFew' : 'same';
}

function judgeByVariance(before: number, after: number, variance: number): Verdict {
  return judge(before, after, Math.abs(after - before) > STANDARD_ERRORS * Math.sqrt(variance));
}

export function changeInTotal(earlier: DailyTotal, later: DailyTotal, isEnough: boolean): Change {
  const [before, after] = [earlier.total, later.total];
  // A few days can be even by luck, so a count is taken to vary at least as coin tosses do.
  const variance = Math.max(earlier.variance + later.variance, (before + after) / 2);
  const verdict = isEnough ? judgeByVariance(before, after, variance) : 'tooFew';
  return { before, after, verdict };
}

export function changeInReplies(earlier: ReplySummary | null, later: ReplySummary | null): Change {
  const values = { before: earlier?.medianSec ?? null, after: later?.medianSec ?? null };
  if (!earlier || !later || Math.min(earlier.count, later.count) < ENOUGH.replies) {
    return { ...values, verdict: 'tooFew' };
  }
  // Most exports have no seconds, and there the same pace can show as 0 or as 60.
  if (Math.abs(later.medianSec - earlier.medianSec) <= MINUTE)
    return { ...values, verdict: 'same' };

  const areApart = later.lowSec > earlier.highSec || later.highSec < earlier.lowSec;
  return { ...values, verdict: judge(earlier.medianSec, later.medianSec, areApart) };
}

/** Some of a side's messages, and all of them. */
export interface Share {
  part: number;
  whole: number;
}

export function changeInShare(earlier: Share, later: Share): Change {
  const shown = ({ part, whole }: Share): number | null =>
    whole > 0 ? percent(part, whole) : null;
  const values = { before: shown(earlier), after: shown(later) };
  if (Math.min(earlier.whole, later.whole) < ENOUGH.messages)
    return { ...values, verdict: 'tooFew' };

  const pooled = (earlier.part + later.part) / (earlier.whole + later.whole);
  const variance = pooled * (1 - pooled) * (1 / earlier.whole + 1 / later.whole);
  const verdict = judgeByVariance(earlier.part / earlier.whole, later.part / later.whole, variance);
  return { ...values, verdict };
}
