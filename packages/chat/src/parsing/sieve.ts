import type { Rule } from './markers';
import type { Records } from './records';
import { createSearcher, finderOf } from './search';

type Clues = Omit<Rule, 'read'>;

/** Gets a record that shows clues, and a bit for each rule whose clues they are. */
export type Catch = (index: number, bits: number) => void;

interface Clue {
  phrase: string;
  bit: number;
}

/** The slot of a length and two outer characters, in a table of 2^16. */
const shapeOf = (length: number, first: number, last: number) =>
  (length * 961 + first * 31 + last) & 0xffff;

const firstCode = (phrase: string) => phrase.charCodeAt(0) || 0;
const lastCode = (phrase: string) => phrase.charCodeAt(phrase.length - 1) || 0;

/** Files clues under the low byte of a character's code. */
function fileBy(clues: readonly Clue[], codeOf: (phrase: string) => number) {
  const buckets = new Array<Clue[] | null>(0x100).fill(null);
  for (const clue of clues) (buckets[codeOf(clue.phrase) & 0xff] ??= []).push(clue);
  return buckets;
}

function indexClues(rules: readonly Clues[]) {
  const cluesOf = (key: 'like' | 'opens' | 'ends' | 'holds'): Clue[] =>
    rules.flatMap((rule, index) => (rule[key] ?? []).map(phrase => ({ phrase, bit: 1 << index })));

  const byShape = new Int32Array(0x10000);
  cluesOf('like').forEach(({ phrase, bit }) => {
    byShape[shapeOf(phrase.length, firstCode(phrase), lastCode(phrase))]! |= bit;
  });
  return {
    byShape,
    byFirst: fileBy(cluesOf('opens'), firstCode),
    byLast: fileBy(cluesOf('ends'), lastCode),
    multiLine: rules.reduce((bits, rule, index) => bits | (rule.spansLines ? 1 << index : 0), 0),
    inner: cluesOf('holds'),
  };
}

/**
 * Makes a function that trims the records in a range and catches those that show a rule's clues.
 * A plain body costs it two character reads and no copy.
 */
export function createSieve(
  records: Records,
  rules: readonly Clues[]
): (from: number, to: number, onCatch: Catch) => void {
  const clues = indexClues(rules);

  function atEdge(candidates: readonly Clue[], at: number, isEnd: boolean): number {
    const { text } = records;
    let bits = 0;
    for (let index = 0; index < candidates.length; index++) {
      const { phrase, bit } = candidates[index]!;
      const start = isEnd ? at - phrase.length : at;
      const mayMatch = phrase.length === 1 || text[start + 1] === phrase[1];
      if (mayMatch && text.startsWith(phrase, start)) bits |= bit;
    }
    return bits;
  }

  return (from, to, onCatch) => {
    const { text, start: starts, end: ends, form } = records;
    const { byShape, byFirst, byLast, multiLine } = clues;
    const codeAt = text.charCodeAt.bind(text);
    const space = 0x20;
    const held = new Int32Array(to - from);
    const search = createSearcher(records, from, to);
    clues.inner.forEach(({ phrase, bit }) =>
      search(finderOf(phrase), index => {
        held[index - from]! |= bit;
        return true;
      })
    );

    for (let index = from; index < to; index++) {
      let start = starts[index]!;
      let end = ends[index]!;
      let first = codeAt(start);
      let last = codeAt(end - 1);
      while (last <= space && end > start) last = codeAt((ends[index] = --end) - 1);
      while (first <= space && start < end) first = codeAt((starts[index] = ++start));
      if (start === end) first = last = 0;

      let bits = byShape[shapeOf(end - start, first, last)]! | held[index - from]!;
      const openers = byFirst[first & 0xff];
      const closers = byLast[last & 0xff];
      if (openers) bits |= atEdge(openers, start, false);
      if (closers) bits |= atEdge(closers, end, true);
      if (form[index]) bits |= multiLine;
      if (bits !== 0) onCatch(index, bits);
    }
  };
}
