import { readFileSync } from 'node:fs';

import { expect, it } from 'vitest';

import { computePatterns, computeStats, maskRecentMessages } from '../../src';
import { read } from '../reading/support';

const SAMPLE = new URL('../../../../apps/mobile/assets/sample-chat.txt', import.meta.url);
const chat = await read(readFileSync(SAMPLE));

it('goes through the real parser with nothing left to ask', () => {
  expect(chat).toMatchObject({
    messenger: 'whatsapp',
    language: 'en',
    names: ['Sam Rivera', 'Jordan Ellis'],
    exporter: 0,
    skipped: 0,
    guessedDateOrder: null,
  });
  expect([chat.firstMessageAt, chat.lastMessageAt].map(at => at.slice(0, 10))).toEqual([
    '2026-09-08',
    '2027-01-03',
  ]);
});

it('fills all six cards', () => {
  const { weekly, hourHistogram, ...figures } = computeStats(chat, 0);

  expect(figures.countSelf + figures.countOther).toBeGreaterThan(600);
  expect(Math.min(...Object.values(figures))).toBeGreaterThan(0);
  expect(weekly.filter(week => week.self > 0 && week.other > 0)).toHaveLength(12);
});

it('has calls, shared things and a rise to show', async () => {
  const { calls, shared, lately } = await computePatterns(chat, 0);

  expect(calls).toMatchObject({ count: 5, missed: 1, totalSec: (9 + 47 + 60 + 23) * 60 });
  expect(Math.min(...Object.values(shared).flatMap(Object.values))).toBeGreaterThan(0);
  expect(lately.messages).toMatchObject({ self: { verdict: 'up' }, other: { verdict: 'up' } });
});

it('shows every kind of mask in the preview', () => {
  const messages = maskRecentMessages({ chat, self: 0, names: { self: [], other: [] } });

  const tokens = messages.flatMap(({ text, masks }) =>
    masks.map(({ start, end }) => text.slice(start, end))
  );
  expect(new Set(tokens)).toEqual(new Set(['A', 'B', '[PHONE]', '[EMAIL]', '[LINK]']));
  expect(messages.map(({ text }) => text).join('\n')).not.toMatch(/\bSam\b|Jordan|555|example/);
});
