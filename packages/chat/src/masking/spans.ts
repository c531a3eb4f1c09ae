import type { Span } from './types';

/** A stretch of text to hide, and what stands in its place. */
export interface Mask extends Span {
  token: 'A' | 'B' | '[PHONE]' | '[EMAIL]' | '[LINK]';
}

export const SIDE_TOKEN = { self: 'A', other: 'B' } as const;

export interface Found extends Span {
  text: string;
}

/** Every match of a global pattern that can't match the empty string. */
export function findAll(text: string, pattern: RegExp): Found[] {
  const found: Found[] = [];
  // `matchAll` would compile a copy of the pattern on each call.
  for (let match = pattern.exec(text); match; match = pattern.exec(text)) {
    found.push({ text: match[0], start: match.index, end: pattern.lastIndex });
  }
  return found;
}

/** Hides ordered spans from later searches, keeping every offset. No pattern crosses a line end. */
export function blankOut(text: string, spans: readonly Span[]): string {
  let result = '';
  for (const { start, end } of spans) {
    result += text.slice(result.length, start) + '\n'.repeat(end - start);
  }
  return result + text.slice(result.length);
}

/** Orders masks and makes one of those that overlap or `belongTogether`. The first token wins. */
export function mergeMasks(
  masks: readonly Mask[],
  belongTogether: (left: Mask, right: Mask) => boolean = () => false
): Mask[] {
  const merged: Mask[] = [];
  for (const mask of [...masks].sort((a, b) => a.start - b.start || b.end - a.end)) {
    const last = merged[merged.length - 1];
    if (last && (mask.start < last.end || belongTogether(last, mask))) {
      last.end = Math.max(last.end, mask.end);
    } else {
      merged.push({ start: mask.start, end: mask.end, token: mask.token });
    }
  }
  return merged;
}
