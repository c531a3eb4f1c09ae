import type { Rule } from './markers';

export type Clues = Omit<Rule, 'read'>;

/** A body's place in the text. */
export interface Span {
  start: number;
  end: number;
  spansLines: boolean;
}

interface Clue {
  phrase: string;
  bit: number;
}

const SPACE_CODE = 0x20;
/** Clues are filed under the low byte of a character code. */
const BUCKETS = 0x100;

const shapeOf = (firstCode: number, length: number) => (firstCode * 61 + length) & 0xffff;

function fileBy(clues: readonly Clue[], codeOf: (phrase: string) => number) {
  const buckets = new Array<Clue[] | null>(BUCKETS).fill(null);
  for (const clue of clues) (buckets[codeOf(clue.phrase) % BUCKETS] ??= []).push(clue);
  return buckets;
}

/**
 * Makes a function that trims a span and tells which rules' clues it shows, a bit for each rule.
 * It costs a plain body two character reads and no copy. Spans must come in file order.
 */
export function createSieve(text: string, rules: readonly Clues[]): (span: Span) => number {
  const cluesOf = (key: 'like' | 'opens' | 'ends' | 'holds'): Clue[] =>
    rules.flatMap((rule, index) => (rule[key] ?? []).map(phrase => ({ phrase, bit: 1 << index })));

  const byShape = new Int32Array(0x10000);
  for (const { phrase, bit } of cluesOf('like')) {
    byShape[shapeOf(phrase.charCodeAt(0) || 0, phrase.length)]! |= bit;
  }
  const byFirst = fileBy(cluesOf('opens'), phrase => phrase.charCodeAt(0));
  const byLast = fileBy(cluesOf('ends'), phrase => phrase.charCodeAt(phrase.length - 1));
  const multiLine = rules.reduce((bits, rule, i) => (rule.spansLines ? bits | (1 << i) : bits), 0);

  // Each cursor rests on its phrase's next place in the text, and searches again once passed.
  const cursors = cluesOf('holds').map(clue => ({ ...clue, at: -1 }));
  let nearestCursor = -1;

  function held(start: number, end: number): number {
    let bits = 0;
    nearestCursor = text.length;
    for (let index = 0; index < cursors.length; index++) {
      const cursor = cursors[index]!;
      if (cursor.at < start) cursor.at = text.indexOf(cursor.phrase, start);
      if (cursor.at === -1) cursor.at = text.length;
      if (cursor.at < end) bits |= cursor.bit;
      if (cursor.at < nearestCursor) nearestCursor = cursor.at;
    }
    return bits;
  }

  function opening(clues: readonly Clue[], start: number): number {
    let bits = 0;
    for (let index = 0; index < clues.length; index++) {
      if (text.startsWith(clues[index]!.phrase, start)) bits |= clues[index]!.bit;
    }
    return bits;
  }

  function ending(clues: readonly Clue[], end: number): number {
    let bits = 0;
    for (let index = 0; index < clues.length; index++) {
      if (text.endsWith(clues[index]!.phrase, end)) bits |= clues[index]!.bit;
    }
    return bits;
  }

  return span => {
    let { start, end } = span;
    let first = 0;
    let last = 0;
    while (end > start && (last = text.charCodeAt(end - 1)) <= SPACE_CODE) end--;
    while (start < end && (first = text.charCodeAt(start)) <= SPACE_CODE) start++;
    span.start = start;
    span.end = end;

    let bits = byShape[shapeOf(first, end - start)]!;
    const openers = byFirst[first & (BUCKETS - 1)];
    const closers = byLast[last & (BUCKETS - 1)];
    if (openers) bits |= opening(openers, start);
    if (closers) bits |= ending(closers, end);
    if (nearestCursor < end) bits |= held(start, end);
    return span.spansLines ? bits | multiLine : bits;
  };
}
