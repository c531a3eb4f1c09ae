import fc from 'fast-check';
import { Settings } from 'luxon';
import { afterEach, expect, it, vi } from 'vitest';

import { computePatterns, computeStats, patternsSchema, topWords } from '../../src';
import { CASES, read } from '../reading/support';
import { plainPatterns } from './plainPatterns';
import { DAY, MONDAY, chatOf, dailyTalk, patternsOf } from './support';

/** Both sides of every threshold, and steps back in time. */
const GAPS = [
  0,
  1,
  59,
  60,
  299,
  300,
  3599,
  3600,
  21_599,
  21_600,
  43_200,
  43_201,
  DAY,
  9 * DAY,
  -60,
  -DAY,
];
const PIECES = [
  'tea',
  '안녕',
  'ok?',
  '42',
  '😂',
  '😂😂',
  '❤️',
  '👍🏽',
  '👩‍👩‍👧',
  '🇰🇷🇯🇵',
  'at 21️⃣',
  '→',
  'https://example.com',
];

const rows = fc
  .array(
    fc.record({
      gap: fc.oneof(fc.constantFrom(...GAPS), fc.nat(DAY)),
      sender: fc.nat(1),
      kind: fc.constantFrom('text', 'text', 'text', 'sticker', 'media'),
      text: fc
        .array(fc.constantFrom(...PIECES), { minLength: 1, maxLength: 4 })
        .map(all => all.join(' ')),
    }),
    { minLength: 12, maxLength: 200, size: 'max' }
  )
  .map(drawn => {
    let wall = MONDAY + 70 * DAY;
    return drawn.map((row, index) => ({
      ...row,
      sender: index < 2 ? index : row.sender,
      wall: (wall += row.gap),
    }));
  });

const wallInSpring = fc.integer({ min: MONDAY + 60 * DAY, max: MONDAY + 170 * DAY });
const calls = fc.array(
  fc.record({
    wall: wallInSpring,
    caller: fc.option(fc.nat(1)),
    missed: fc.boolean(),
    seconds: fc.option(fc.nat(9000)),
  })
);
const range = fc.tuple(wallInSpring, wallInSpring).map(walls => {
  const [from, to] = walls.map(wall => new Date(wall * 1000).toISOString().slice(0, 10)).sort();
  return { from, to };
});

afterEach(() => {
  Settings.defaultZone = 'system';
  vi.restoreAllMocks();
});

it.each(['Europe/Berlin', 'Asia/Seoul'])('equals a plain computation in %s', async zone => {
  Settings.defaultZone = zone;
  const input = fc.record({
    rows,
    calls,
    self: fc.nat(1),
    range: fc.option(range, { nil: undefined, freq: 2 }),
    format: fc.constantFrom('whatsappIphone', 'whatsappAndroid', 'kakaoMobile'),
  });

  await fc.assert(
    fc.asyncProperty(input, async ({ rows, calls, self, range, format }) => {
      const chat = { ...(await chatOf(rows, format)), calls };

      const patterns = await computePatterns(chat, self, { range });

      expect(patterns).toMatchObject(plainPatterns(chat, self, range));
      expect(patternsSchema.parse(JSON.parse(JSON.stringify(patterns)))).toEqual(patterns);
    }),
    { seed: 7, numRuns: 60 }
  );
});

it('equals it for a busy month too', async () => {
  const busy = dailyTalk(0, 20, { turns: 40, text: `${'la '.repeat(40)}😂` });
  const chat = await chatOf(
    busy.map((row, index) => ({ ...row, wall: row.wall + (index ** 2 % 97) }))
  );

  expect(await computePatterns(chat, 0)).toMatchObject(plainPatterns(chat, 0));
});

it.each(CASES.filter(({ expected }) => !expected.error))(
  'agrees with the six cards on $id',
  async ({ bytes, name }) => {
    const chat = await read(bytes, name);
    const stats = computeStats(chat, 1);

    const { messages, months } = patternsSchema.parse(await computePatterns(chat, 1));

    expect(messages).toEqual({ self: stats.countSelf, other: stats.countOther });
    expect(months.reduce((sum, { starts }) => sum + starts.self, 0)).toBe(stats.starterSelf);
  }
);

it('counts a heart as one emoji however the keyboard wrote it, and keeps no words', async () => {
  const patterns = await patternsOf(dailyTalk(10, 11, { text: 'secret \u2764 \u2764\ufe0f' }));

  expect(patterns.topEmoji.self).toEqual([{ emoji: '\u2764\ufe0f', count: 10 }]);
  expect(JSON.stringify(patterns)).not.toContain('secret');
});

it.each([computePatterns, topWords])(
  '%o pauses only when due, and can be cancelled',
  async compute => {
    const chat = await chatOf(dailyTalk(0, 20));
    const pause = () => Promise.reject(new Error('cancelled'));
    let now = 0;

    vi.spyOn(Date, 'now').mockImplementation(() => now);
    await expect(compute(chat, 0, { pause })).resolves.toBeDefined();

    vi.spyOn(Date, 'now').mockImplementation(() => (now += 50));
    await expect(compute(chat, 0, { pause })).rejects.toThrow('cancelled');
  }
);
