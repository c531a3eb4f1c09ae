import type { BySide } from '@warmread/contracts';

import { stopWordsOf } from '../words';
import { findAddresses } from './addresses';
import { createFold } from './fold';
import { describePerson, findNames } from './names';
import { findPhones } from './phones';
import { SIDE_TOKEN, blankOut, mergeMasks } from './spans';
import type { Mask } from './spans';
import type { MaskedText, Span } from './types';

function applyMasks(original: string, found: Mask[]): MaskedText {
  const masks: Span[] = [];
  let text = '';
  let copied = 0;
  for (const { start, end, token } of found) {
    text += original.slice(copied, start) + token;
    masks.push({ start: text.length - token.length, end: text.length });
    copied = end;
  }
  return { text: text + original.slice(copied), masks };
}

/** Each search sees only what the ones before it left, so a name inside a link is one [LINK]. */
export function createMasker(
  names: BySide<readonly string[]>,
  language: string
): (text: string) => MaskedText {
  const fold = createFold();
  const stopWords = new Set(fold(stopWordsOf(language).join('\n')).text.split('\n'));
  const people = (['other', 'self'] as const).map(side =>
    describePerson(SIDE_TOKEN[side], names[side], fold, stopWords)
  );

  return original => {
    const folded = fold(original);
    const addresses = findAddresses(folded.text, stopWords);
    const withoutAddresses = blankOut(folded.text, addresses);
    const phones = findPhones(withoutAddresses);
    const rest = { ...folded, text: blankOut(withoutAddresses, phones) };
    const found = [...addresses, ...phones, ...findNames(rest, { people, language, stopWords })];

    return applyMasks(
      original,
      mergeMasks(found.map(mask => ({ ...mask, ...folded.toOriginal(mask) })))
    );
  };
}
