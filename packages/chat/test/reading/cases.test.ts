import { chatStatsSchema, languageSchema } from '@warmread/contracts';
import { describe, expect, it } from 'vitest';

import { computeStats } from '../../src';
import { CASES, read, refusalOf } from './support';

describe('the invented exports', () => {
  it.each(CASES.filter(({ expected }) => !expected.error))('reads $id', async example => {
    const { about, ...expected } = example.expected;
    const chat = await read(example.bytes, example.name);
    const byName = field =>
      Object.fromEntries(chat.names.map((name, index) => [name, chat.tally.sides[index][field]]));

    expect(
      {
        messenger: chat.messenger,
        counts: byName('count'),
        stickers: byName('stickers'),
        media: byName('media'),
        first: chat.firstMessageAt.slice(0, 16),
        last: chat.lastMessageAt.slice(0, 16),
        hours: chatStatsSchema.parse(computeStats(chat, 0)).hourHistogram,
        skipped: chat.skipped,
      },
      about
    ).toEqual(expected);
    expect(languageSchema.safeParse(chat.language).success).toBe(true);
  });

  it.each(CASES.filter(({ expected }) => expected.error))('refuses $id', async example => {
    expect(await refusalOf(read(example.bytes, example.name))).toBe(example.expected.error);
  });
});
