import { MAX_MESSAGE_CHARS } from '@warmread/contracts';
import emojiRegex from 'emoji-regex';

import { findAll } from './spans';
import type { MaskedText, Span } from './types';

const MOST_UNITS_SENT = 2 * MAX_MESSAGE_CHARS;
/** Longer than any name, number or address that is only recognised whole. */
const MARGIN = 500;
/** More UTF-16 units than the longest emoji or accented letter has. */
const LONGEST_CHARACTER = 32;
const LETTER_WITH_MARKS = /[^][\p{M}\u1160-\u11ff]{1,8}/gu;

function backOutOf(cut: number, spans: Span[]): number {
  return spans.find(({ start, end }) => start < cut && cut < end)?.start ?? cut;
}

/** Cuts to the longest length that may be sent, and never through a character or a mask. */
function trimMasked({ text, masks }: MaskedText): MaskedText {
  if (text.length <= MAX_MESSAGE_CHARS) return { text, masks };

  const head = text.slice(0, MOST_UNITS_SENT + LONGEST_CHARACTER);
  const limit = Array.from(head).slice(0, MAX_MESSAGE_CHARS).join('').length;
  const unbreakable = [findAll(head, LETTER_WITH_MARKS), findAll(head, emojiRegex()), masks];
  const cut = unbreakable.reduce(backOutOf, limit);

  return { text: text.slice(0, cut), masks: masks.filter(({ end }) => end <= cut) };
}

/**
 * Masks, then trims. Of a long paste, only as much is masked as reaches well past the cut, so that
 * it costs no more than a short one.
 */
export function maskAndTrim(text: string, mask: (text: string) => MaskedText): MaskedText {
  const enough = MOST_UNITS_SENT + MARGIN;
  for (let length = enough + MARGIN; ; length *= 4) {
    const masked = mask(text.slice(0, length));
    if (length >= text.length || masked.text.length >= enough) return trimMasked(masked);
  }
}
