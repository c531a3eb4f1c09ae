import emojiRegex from 'emoji-regex';
import { afterEach, describe, expect, it, vi } from 'vitest';

import { generateChat, writeExport } from '../../../../dev/exports';
import { computeStats, FLAG } from '../../src';
import { read, readCase } from './support';

/** Reads these `[time, sender, text]` messages, the last repeated until there are ten. */
function chatOf(rows, format = 'whatsappIphone') {
  const padded = [...rows, ...Array(Math.max(0, 10 - rows.length)).fill(rows.at(-1))];
  const messages = padded.map(([time, sender, text = 'hi']) => ({
    wall: Date.parse(`2025-${time}Z`) / 1000,
    sender,
    kind: 'text',
    text,
  }));
  return read(writeExport({ names: ['Ann', 'Bob'], messages }, format).bytes);
}
const statsOf = async (...rows) => computeStats(await chatOf(rows), 0);
const chatSaying = (texts, format) =>
  chatOf(
    ['hi', ...texts].map((text, n) => ['03-20T10:00', n % 2, text]),
    format
  );

describe('replies and starts', () => {
  afterEach(() => vi.unstubAllEnvs());

  it.each([
    ['03-20T15:59:59', 21_599, 0],
    ['03-20T16:00:00', 21_600, 1],
    ['03-20T22:00:00', 43_200, 1],
    ['03-20T22:00:01', null, 1],
    ['03-20T01:00:00', null, 0],
  ])('after 10:00, a message at %s', async (time, medianReplyOtherSec, starterOther) => {
    expect(await statsOf(['03-20T10:00', 0], [time, 1])).toMatchObject({
      medianReplySelfSec: null,
      starterSelf: 1,
      medianReplyOtherSec,
      starterOther,
    });
  });

  it('measures real time across a clock change, but keeps the written hours', async () => {
    vi.stubEnv('TZ', 'Europe/Berlin');
    expect(await statsOf(['03-30T01:50', 0], ['03-30T03:10', 1])).toMatchObject({
      medianReplyOtherSec: 1200,
      peakHour: 3,
    });
    expect((await statsOf(['10-26T01:50', 0], ['10-26T03:10', 1])).medianReplyOtherSec).toBe(8400);
  });
});

describe('what a text holds', () => {
  const { question, emoji, link } = FLAG;

  it.each([
    ['why?not', question],
    ['元気？ 😊', question | emoji],
    ['هل وصل؟', question],
    ['https://a.example/b?c=1&next=/d?e', link],
    ['youtube.com/watch?v=1', 0],
    ['seen https://a.example/b?', question | link],
    ['www.a.example?b=1 ok?no', question | link],
    ['awww.so cute', 0],
    ['#1 → ♡ 2*3', 0],
    ['♡ 1\u20e3', emoji],
    ['🇳 alone', 0],
    ['(emoji)', 0],
    ['(aside) (emoji)', emoji, 'linePhone'],
    ['\u{100078}', emoji, 'linePhone'],
    ['고마워(하트)', emoji, 'kakaoPc'],
    ['(혼잣말)', 0, 'kakaoPc'],
  ])('%s', async (text, flags, format) => {
    expect((await chatSaying([text], format)).messages.flags[1]).toBe(flags);
  });

  it('agrees with emoji-regex on every code point', async () => {
    const texts = Array.from({ length: 0x20000 }, (_, code) =>
      `a${String.fromCodePoint(code)}b`.toWellFormed()
    );
    const { flags } = (await chatSaying(texts)).messages;
    const pattern = emojiRegex();
    expect(texts.filter((_, index) => flags[index + 1] & emoji)).toEqual(
      texts.filter(text => text.search(pattern) !== -1)
    );
  });
});

describe('what a file tells besides', () => {
  it.each([
    ['whatsapp/ios-ja-day-periods.txt', '霧丸'],
    ['whatsapp/ios-colon-in-name.txt', 'Ysolde Marn'],
    ['whatsapp/zip-android-with-media.zip', 'Brisa Quillon'],
    ['whatsapp/zip-desktop.zip', 'You'],
    ['whatsapp/android-odd-names.txt', undefined],
    ['line/ios-zh-hant-clock.txt', 'Ollie 小柚'],
    ['line/ios-th-buddhist.txt', 'ต้นกล้า'],
    ['line/android-en-multiline.txt', 'Fenwick'],
    ['kakao/android_ko_basic.txt', '회원님'],
    ['kakao/pc_ko_multiline.txt', '감여울 [드럼]'],
    ['kakao/pc_en.txt', 'Nerys Holt'],
    ['kakao/ios_ko_12h.txt', undefined],
  ])('%s was exported by %s', async (id, name) => {
    const chat = await readCase(id);
    expect(chat.names[chat.exporter]).toBe(name);
  });

  it.each([
    ['whatsappAndroid', 'Conversa do WhatsApp com Jordan Lee (1).txt'],
    ['whatsappAndroid', '与Jordan Lee的 WhatsApp 聊天.txt'],
    ['lineDesktop', '[LINE]Jordan Lee 2.txt'],
    ['kakaoMac', 'KakaoTalk_Chat_Jordan Lee_2024-03-09-10-44-52.csv'],
  ])('a %s file named %s was exported by the other person', async (format, name) => {
    expect(
      (await read(writeExport(generateChat({ messages: 40 }), format).bytes, name)).exporter
    ).toBe(0);
  });

  it.each([
    [
      'whatsapp/ios-uk-notices-calls.txt',
      ['Tamsel missed', 'Tamsel missed', 'Tamsel missed', 'Jorvik Pell 240'],
    ],
    ['whatsapp/android-uk-calls-deleted.txt', ['Ludo Wrenfield missed', 'Ludo Wrenfield missed']],
    ['whatsapp/zip-desktop.zip', ['nobody null']],
    [
      'line/ios-en-notices.txt',
      ['Marisol missed', 'Barnaby 3889', 'Barnaby missed', 'Marisol missed'],
    ],
    [
      'kakao/android_ko_system_lines.txt',
      ['봉시우 761', '국하람 missed', '국하람 missed', '국하람 3753'],
    ],
  ])('%s has its calls', async (id, expected) => {
    const { calls, names } = await readCase(id);
    expect(
      calls.map(
        call => `${names[call.caller] ?? 'nobody'} ${call.missed ? 'missed' : call.seconds}`
      )
    ).toEqual(expected);
  });

  it.each([
    ['whatsapp/android-us-narrow-space.txt', 'en'],
    ['whatsapp/android-es-spaced-ampm.txt', 'es'],
    ['whatsapp/android-de-day-periods.txt', 'de'],
    ['whatsapp/android-nl-attachments.txt', 'nl'],
    ['whatsapp/android-fi-klo-dots.txt', 'fi'],
    ['whatsapp/android-fa-persian-digits.txt', 'fa'],
    ['whatsapp/ios-ar-arabic-digits.txt', 'ar'],
    ['whatsapp/ios-id-dotted-time.txt', 'id'],
    ['whatsapp/ios-vi-time-first.txt', 'vi'],
    ['line/ios-ja-markers.txt', 'ja'],
    ['line/ios-th-buddhist.txt', 'th'],
    ['line/ios-zh-hant-clock.txt', 'zh'],
    ['kakao/pc_mixed_language_24h.txt', 'ko'],
    ['kakao/mac_en_notices.csv', 'en'],
  ])('%s is in %s', async (id, language) => expect((await readCase(id)).language).toBe(language));

  it('keeps its language despite a few foreign words, and has none without words', async () => {
    const english = generateChat({ messages: 30 }).messages.map(({ text }) => text || 'ok');
    expect((await chatSaying([...english, '사랑해', 'não', 'ありがとう'])).language).toBe('en');
    expect(
      (
        await chatOf([
          ['03-20T10:00', 0, '👍'],
          ['03-20T10:00', 1, '12?'],
        ])
      ).language
    ).toBe('und');
  });
});
