import type { BySide, Side } from '@warmread/contracts';

import type { Change, Comparison, Period } from '../schema';
import { ENOUGH, changeInReplies, changeInShare, changeInTotal, type Share } from './verdicts';

function eachSide(changeOf: (side: Side) => Change): BySide<Change> {
  return { self: changeOf('self'), other: changeOf('other') };
}

function questionsOf({ questions, messages }: Period, side: Side): Share {
  return { part: questions[side], whole: messages[side].total };
}

export function comparePeriods(before: Period, after: Period, weeks: number): Comparison {
  return {
    weeks,
    before: before.range,
    after: after.range,
    messages: eachSide(side =>
      changeInTotal(before.messages[side], after.messages[side], ENOUGH.messageTotal)
    ),
    medianReplySec: eachSide(side => changeInReplies(before.replies[side], after.replies[side])),
    starts: eachSide(side =>
      changeInTotal(before.starts[side], after.starts[side], ENOUGH.startTotal)
    ),
    questionPct: eachSide(side =>
      changeInShare(questionsOf(before, side), questionsOf(after, side))
    ),
  };
}
