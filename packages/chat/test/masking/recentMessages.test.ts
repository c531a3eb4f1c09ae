import { describe, expect, it, vi } from 'vitest';

import { KIND, maskRecentMessages } from '../../src';
import { NO_EXTRA_NAMES, chatOf, maskRows, maskText } from './support';

const numbered = length =>
  Array.from({ length }, (_, index) => ({
    text: `no. ${index}`,
    sender: index % 2,
    at: index * 7,
  }));

describe('choosing messages', () => {
  it('takes the last 40 texts, oldest first', () => {
    const rows = numbered(50);
    const unsent = [
      { text: 'photo', kind: KIND.media },
      { text: '', kind: KIND.sticker },
      { text: ' \n\u3000' },
    ];

    const texts = maskRows([...rows, ...unsent]).map(({ text }) => text);

    expect(texts).toEqual(rows.slice(10).map(({ text }) => text));
  });

  it('reads no older text', () => {
    const chat = chatOf(numbered(5000));
    const textAt = vi.spyOn(chat.messages, 'textAt');

    maskRecentMessages({ chat, self: 0, names: NO_EXTRA_NAMES });

    expect(Math.min(...textAt.mock.calls.flat())).toBe(4960);
  });

  it('calls the user A, whoever wrote first, and hides the extra names', () => {
    const chat = chatOf([{ text: 'Amor, Tom: Bee and Lucía, Tiger' }], {
      names: ['Amor ❤️', 'Tom'],
    });
    const names = { self: ['Tiger'], other: ['Lucia', 'Bee'] };

    expect(maskRecentMessages({ chat, self: 1, names })).toMatchObject([
      { sender: 'B', text: 'B, A: B and B, A' },
    ]);
  });

  it('marks what was masked, and not a typed A or [LINK]', () => {
    const [{ text, masks }] = maskRows([{ text: '😀 A [LINK] for Álex: example.com' }]);

    expect(text).toBe('😀 A [LINK] for B: [LINK]');
    expect(masks).toEqual([
      { start: 16, end: 17 },
      { start: 19, end: 25 },
    ]);
  });
});

describe('keys', () => {
  const keysByText = rows => Object.fromEntries(maskRows(rows).map(({ text, key }) => [text, key]));

  it('differ within one minute, even one that the export returns to', () => {
    const keys = maskRows([0, 0, 30, 600, 0].map(at => ({ text: 'hi', at }))).map(({ key }) => key);

    expect(new Set(keys).size).toBe(5);
  });

  it('stay the same in a later export that is cut short and has no seconds', () => {
    const later = numbered(83)
      .slice(18)
      .map(row => ({ ...row, at: row.at - (row.at % 60) }));

    const before = keysByText(numbered(60));
    const after = keysByText(later);

    for (let index = 43; index < 60; index++) {
      expect(after[`no. ${index}`]).toMatch(/^[AB]\d+\.\d+$/);
      expect(after[`no. ${index}`]).toBe(before[`no. ${index}`]);
    }
  });

  it('owe nothing to the text', () => {
    expect(maskRows([{ text: 'one' }])[0].key).toBe(maskRows([{ text: 'another' }])[0].key);
  });
});

describe('trimming', () => {
  it('counts code points', () => {
    expect(maskText('😀'.repeat(600))).toBe('😀'.repeat(500));
  });

  it.each(['👩‍👩‍👧', '🇰🇷', '👍🏽', 'e\u0301', 'น้'])('does not split %s', character => {
    expect(maskText('.'.repeat(499) + character)).toBe('.'.repeat(499));
  });

  it('drops a mask that does not fit whole', () => {
    const [message] = maskRows([{ text: `${'!'.repeat(497)}202 555 0143` }]);

    expect(message).toMatchObject({ text: '!'.repeat(497), masks: [] });
  });

  it('masks a number that follows a link of any length', () => {
    for (let length = 1960; length < 2000; length++) {
      const text = `https://example.com/${'x'.repeat(length)} 202 555 0143 ${'so '.repeat(3000)}`;

      expect(maskText(text)).toMatch(/^\[LINK\] \[PHONE\] so so/);
    }
  });

  it('keeps what masking made room for', () => {
    expect(maskText(`https://example.com/${'x'.repeat(60_000)} see?`)).toBe('[LINK] see?');
  });
});
