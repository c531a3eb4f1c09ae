import { chatStatsSchema } from '@warmread/contracts';
import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { FORMATS, generateChat, writeExport, zipExport } from '../../../../dev/exports';
import { plainStats } from '../../../../dev/exports/plainStats';
import { computeStats, FLAG } from '../../src';
import { messagesOf, read } from './support';

const ZONES = ['UTC', 'Asia/Seoul', 'Europe/Berlin', 'America/New_York', 'Australia/Lord_Howe'];
const RUNS = { seed: 2, numRuns: 25 };

/** The chats end soon after a clock change in one of the zones, or on an ordinary day. */
const chats = fc
  .record({
    seed: fc.nat(),
    messages: fc.integer({ min: 40, max: 600 }),
    days: fc.constantFrom(0, 2, 30, 400),
    language: fc.constantFrom('en', 'ko', 'ja', 'ar'),
    endsAt: fc.constantFrom(
      ...['03-30', '10-26', '03-09', '11-02', '04-06', '10-05'].map(day => `2025-${day}T05:00`),
      '2024-12-31T23:59'
    ),
  })
  .map(generateChat);

const ORDERS = { whatsappAndroid: 'dayFirst', whatsappIphoneArabic: 'dayFirst' };

function readBack(invented, format) {
  const { bytes, name } = writeExport(invented, format);
  return read(bytes, name, { dateOrder: ORDERS[format] ?? 'monthFirst' });
}

function expectedStats(invented, format) {
  return plainStats(
    invented.messages.map(({ wall: exact, sender, kind, text }) => {
      const wall = FORMATS[format].hasSeconds ? exact : exact - (exact % 60);
      const instant = new Date(new Date(wall * 1000).toISOString().slice(0, 19)).getTime() / 1000;
      return { wall, instant, isSelf: sender === 0, isSticker: kind === 'sticker', text };
    })
  );
}

afterEach(() => vi.unstubAllEnvs());

describe.each(Object.keys(FORMATS))('any chat written as %s', format => {
  it('reads back to the plainly computed statistics, in any zone', () =>
    fc.assert(
      fc.asyncProperty(chats, fc.constantFrom(...ZONES), async (invented, zone) => {
        vi.stubEnv('TZ', zone);
        const chat = await readBack(invented, format);
        expect(chat.messenger).toBe(FORMATS[format].messenger);
        expect(chatStatsSchema.parse(computeStats(chat, 0))).toEqual(
          expectedStats(invented, format)
        );
      }),
      RUNS
    ));

  it('reads back to the same texts, lengths and links, across many batches', async () => {
    const invented = generateChat({ messages: 7000, seed: 5 });
    const chat = await readBack(invented, format);
    const { flags, textLength } = chat.messages;

    expect(
      messagesOf(chat).map(({ name, kind, text }) => [name, kind === 'text' ? text : kind])
    ).toEqual(
      invented.messages.map(({ sender, kind, text }) => [invented.names[sender], text || kind])
    );
    expect([...textLength]).toEqual(invented.messages.map(({ text }) => text.length));
    expect([...flags].map(held => Boolean(held & FLAG.link))).toEqual(
      invented.messages.map(({ text }) => text.includes('https://'))
    );
    expect(computeStats(chat, 0)).toEqual(expectedStats(invented, format));
  });
});

describe('any chat', () => {
  const formats = fc.constantFrom(...Object.keys(FORMATS));

  it('has mirrored statistics when the other person is "me"', () =>
    fc.assert(
      fc.asyncProperty(chats, formats, async (invented, format) => {
        const chat = await readBack(invented, format);
        const swap = { Self: 'Other', Other: 'Self', self: 'other', other: 'self' };
        const mirrored = JSON.stringify(computeStats(chat, 0)).replace(
          /self|other/gi,
          key => swap[key]
        );
        expect(computeStats(chat, 1)).toEqual(JSON.parse(mirrored));
      }),
      RUNS
    ));

  it('keeps its fingerprint by any route, and loses it with its last message', () =>
    fc.assert(
      fc.asyncProperty(chats, formats, async (invented, format) => {
        vi.stubEnv('TZ', 'Europe/Berlin');
        const { fingerprint } = await readBack(invented, format);
        vi.stubEnv('TZ', 'America/New_York');
        const zip = await zipExport(writeExport(invented, format));
        const shorter = { ...invented, messages: invented.messages.slice(0, -1) };

        expect((await read(zip.bytes, null, { dateOrder: 'dayFirst' })).fingerprint).toBe(
          fingerprint
        );
        expect((await readBack(shorter, format)).fingerprint).not.toBe(fingerprint);
      }),
      RUNS
    ));
});
