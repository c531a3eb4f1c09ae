import type { BySide, Side } from '@warmread/contracts';

import type { Change, Comparison, Period } from '../schema';
import { changeInReplies, changeInShare, changeInTotal, type Share } from './verdicts';

/** The least that both sides must have over both periods for their totals to be judged. */
const ENOUGH_IN_ALL = { messages: 40, starts: 12 };

function eachSide(changeOf: (side: Side) => Change): BySide<Change> {
  return { self: changeOf('self'), other: changeOf('other') };
}

function questionsOf({ questions, messages }: Period, side: Side): Share {
  return { part: questions[side], whole: messages[side].total };
}

function changeInTotals(
  measure: keyof typeof ENOUGH_IN_ALL,
  before: Period,
  after: Period
): BySide<Change> {
  const inAll = (period: Period): number =>
    period[measure].self.total + period[measure].other.total;
  const isEnough = inAll(before) + inAll(after) >= ENOUGH_IN_ALL[measure];
  return eachSide(side => changeInTotal(before[measure][side], after[measure][side], isEnough));
}

export function comparePeriods(before: Period, after: Period, weeks: number): Comparison {
  return {
    weeks,
    before: before.range,
    after: after.range,
    messages: changeInTotals('messages', before, after),
    medianReplySec: eachSide(side => changeInReplies(before.replies[side], after.replies[side])),
    starts: changeInTotals('starts', before, after),
    questionPct: eachSide(side =>
      changeInShare(questionsOf(before, side), questionsOf(after, side))
    ),
  };
}
