import { readingRequestSchema } from '@warmread/contracts';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildReadingRequest } from '../../src';
import { maskRows } from './support';

const sendable = {
  messenger: 'whatsapp',
  language: 'en',
  firstMessageAt: '2026-03-02T09:00:00',
  lastMessageAt: '2026-03-03T09:00:00',
  stats: {
    countSelf: 6,
    countOther: 6,
    medianReplySelfSec: 60,
    medianReplyOtherSec: null,
    starterSelf: 1,
    starterOther: 1,
    hourHistogram: Array(24).fill(0),
    peakHour: 9,
    lateNightPct: 0,
    questionPctSelf: 0,
    questionPctOther: 0,
    emojiPctSelf: 0,
    emojiPctOther: 0,
    weekly: [{ weekStart: '2026-03-02', self: 6, other: 6 }],
  },
};
const installId = 'aaaaaaaa-aaaa-4aaa-8aaa-aaaaaaaaaaaa';
const analysis = { ...sendable, selfName: 'Matthew', otherName: 'Alexandra', patterns: {} };
const build = input => buildReadingRequest({ installId, analysis, mode: 'full', ...input });

describe('buildReadingRequest', () => {
  const messages = maskRows(Array.from({ length: 45 }, (_, index) => ({ text: `no. ${index}` })));

  it('sends neither messages nor names for statistics only', () => {
    expect(build({ mode: 'statsOnly', subscriberId: 'sub', messages })).toStrictEqual({
      installId,
      subscriberId: 'sub',
      mode: 'statsOnly',
      ...sendable,
    });
  });

  it('drops a left-out message without taking an older one, and sends no keys', () => {
    const sent = build({ messages, leftOut: [messages[1].key] }).messages;

    expect(sent).toHaveLength(39);
    expect(sent.slice(0, 2)).toStrictEqual([
      { sender: 'A', text: 'no. 5' },
      { sender: 'A', text: 'no. 7' },
    ]);
  });
});

describe('any request', () => {
  const spelled = (letters, minLength, maxLength) =>
    fc.string({ unit: fc.constantFrom(...letters), minLength, maxLength });
  const spacedName = letters =>
    fc.tuple(spelled(letters, 3, 9), spelled(letters, 3, 9)).map(([given, family]) => ({
      display: `${given} ${family}`,
      mentions: [given, family.toUpperCase(), given.normalize('NFD'), given.slice(0, 3)],
    }));
  const unspacedName = letters =>
    spelled(letters, 3, 3).map(display => ({ display, mentions: [display, display.slice(1)] }));
  // The names share no letters with the filler or the tokens, so any that is found has leaked.
  const name = fc.oneof(
    spacedName('qzxvjçžý'),
    spacedName('джзфцчшщ'),
    unspacedName('김민지준호서연'),
    unspacedName('林雅婷陳大文')
  );
  const digits = length => spelled('0123456789', length, length);
  const phone = fc
    .tuple(
      fc.constantFrom('', '+1 ', '0'),
      digits(3),
      digits(3),
      digits(4),
      fc.constantFrom('', ' ', '-', '.')
    )
    .map(([prefix, area, middle, last, gap]) => prefix + [area, middle, last].join(gap));
  const address = fc
    .tuple(
      fc.constantFrom(
        '%@%.com',
        '%.%@%.test',
        'https://%.org/%?a=%',
        'www.%.net',
        '%.com/%',
        'app://%'
      ),
      spelled('wgf', 4, 8)
    )
    .map(([shape, word]) => shape.replaceAll('%', word));
  const filler = fc.constantFrom(
    ' so ',
    ', and then ',
    '\n',
    '! ',
    ' 😀 ',
    '。それで',
    ' 그리고 ',
    ' (',
    ') ',
    ' "'
  );

  it('holds none of the names, numbers, addresses and links planted in its messages', () => {
    const planted = fc.tuple(name, name).chain(people => {
      const secret = fc.oneof(
        fc.constantFrom(...people.flatMap(({ mentions }) => mentions)),
        phone,
        address
      );
      const text = fc.array(fc.tuple(filler, secret), { minLength: 1, maxLength: 80, size: 'max' });
      return fc.record({
        names: fc.constant(people.map(({ display }) => display)),
        text: text.map(pieces => pieces.flat().join('')),
      });
    });

    fc.assert(
      fc.property(planted, ({ names, text }) => {
        const [sent] = build({ messages: maskRows([{ text }], { names }) }).messages;

        expect(sent.text).not.toMatch(/[\dqzxvjçžýcywgfджзфцчшщ김민지준호서연林雅婷陳大文]/i);
      }),
      { seed: 5, numRuns: 300 }
    );
  });

  it('is valid and well formed for any text and any names', () => {
    const anyText = maxLength =>
      fc.oneof(
        ...['binary', 'grapheme', 'grapheme-ascii'].map(unit =>
          fc.string({ unit, maxLength, size: 'max' })
        )
      );

    fc.assert(
      fc.property(anyText(700), anyText(12), anyText(12), (text, self, other) => {
        const messages = maskRows([{ text }], { names: [self, other] });

        expect(readingRequestSchema.safeParse(build({ messages })).success).toBe(true);
        for (const message of messages) {
          expect(message.text.isWellFormed()).toBe(true);
          for (const { start, end } of message.masks) {
            expect(message.text.slice(start, end)).toMatch(/^(A|B|\[(PHONE|EMAIL|LINK)\])$/);
          }
        }
      }),
      { seed: 6, numRuns: 200 }
    );
  });
});
