import { FLAG, KIND } from '../chat';
import type { Patterns } from './schema';
import { bySide, type Selection } from './selection';

export function shared(selection: Selection, stickersKnown: boolean): Patterns['shared'] {
  const { kind, flags, sender } = selection.messages;
  const counts = [0, 1].map(() => ({ media: 0, stickers: 0, links: 0 }));
  for (const { from, to } of selection.stretches) {
    for (let index = from; index < to; index++) {
      const what = kind[index];
      if (what === KIND.media) counts[sender[index]!]!.media++;
      else if (what === KIND.sticker) counts[sender[index]!]!.stickers++;
      else if (flags[index]! & FLAG.link) counts[sender[index]!]!.links++;
    }
  }
  return bySide(selection, who => {
    const { media, stickers, links } = counts[who]!;
    return stickersKnown
      ? { media, stickers, links }
      : { media: media + stickers, stickers: null, links };
  });
}
