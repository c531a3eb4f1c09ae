import { KIND, maskRecentMessages } from '../../src';

export const NO_EXTRA_NAMES = { self: [], other: [] };

/** A chat of `{ text, sender, at, kind }` rows, with any text and names: no export's limits. */
export function chatOf(
  rows,
  { names = ['Matthew Okoro', 'Alexandra Quill'], language = 'en' } = {}
) {
  return {
    names,
    language,
    messages: {
      count: rows.length,
      wall: Float64Array.from(rows, (row, index) => row.at ?? index * 60),
      sender: Uint8Array.from(rows, row => row.sender ?? 0),
      kind: Uint8Array.from(rows, row => row.kind ?? KIND.text),
      textAt: index => rows[index].text,
    },
  };
}

export function maskRows(rows, options?) {
  return maskRecentMessages({ chat: chatOf(rows, options), self: 0, names: NO_EXTRA_NAMES });
}

export function maskText(text, options?) {
  return maskRows([{ text }], options)[0].text;
}
