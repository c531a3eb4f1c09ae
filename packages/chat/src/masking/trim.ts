import { MAX_MESSAGE_CHARS } from '@warmread/contracts';
import emojiRegex from 'emoji-regex';

import { findAll } from './spans';
import type { MaskedText, Span } from './types';

/** More UTF-16 units than the longest emoji or accented letter has. */
const LONGEST_CHARACTER = 32;
const LETTER_WITH_MARKS = /[^][\p{M}\u1160-\u11ff]{1,8}/gu;

function backOutOf(cut: number, spans: Span[]): number {
  return spans.find(({ start, end }) => start < cut && cut < end)?.start ?? cut;
}

/** Cuts to the longest length that may be sent, and never through a character or a mask. */
export function trimMasked({ text, masks }: MaskedText): MaskedText {
  if (text.length <= MAX_MESSAGE_CHARS) return { text, masks };

  const head = text.slice(0, 2 * MAX_MESSAGE_CHARS + LONGEST_CHARACTER);
  const limit = Array.from(head).slice(0, MAX_MESSAGE_CHARS).join('').length;
  const unbreakable = [findAll(head, LETTER_WITH_MARKS), findAll(head, emojiRegex()), masks];
  const cut = unbreakable.reduce(backOutOf, limit);

  return { text: text.slice(0, cut), masks: masks.filter(({ end }) => end <= cut) };
}
