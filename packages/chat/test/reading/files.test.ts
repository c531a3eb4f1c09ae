import { afterEach, describe, expect, it, vi } from 'vitest';

import { generateChat, writeExport, zipExport } from '../../../../dev/exports';
import { readExport } from '../../src';
import { CASES, fileOf, read, refusalOf, resultOf, zipOf } from './support';

const invented = generateChat({ messages: 120 });
const whatsApp = writeExport(invented, 'whatsappAndroid');

describe('finding the chat', () => {
  it.each([
    null,
    'chat',
    'CHAT.TXT',
    'chat.eml',
    'chat.csv',
    'chat.zip',
    'Talk_2024.3.5',
    'Dr. Lee',
  ])('goes by the content of a file named %s', async name =>
    expect((await read(whatsApp.bytes, name)).messages.count).toBe(120)
  );

  it('passes over media and documents in a share', async () => {
    const video = { name: 'VID-1.mp4', size: async () => 9e8, readBase64: vi.fn() };
    const files = [
      video,
      fileOf('milk', 'list.txt'),
      fileOf('', 'a.txt'),
      fileOf(whatsApp.bytes, 'b.txt'),
    ];
    expect((await readExport(files)).messages.count).toBe(120);
    expect(await refusalOf(readExport(files.slice(0, 3)))).toBe('unsupportedFormat');
  });

  it('takes only the first of two chats', async () => {
    const other = writeExport(generateChat({ messages: 30, language: 'ko' }), 'whatsappAndroid');
    const zip = await zipOf({ 'chat-1.txt': whatsApp.bytes, 'chat-2.txt': other.bytes });
    expect((await read(zip, 'both.zip')).messages.count).toBe(120);
  });

  it('joins KakaoTalk parts in numeric order, whether shared, zipped or joined by hand', async () => {
    const parts = Array.from({ length: 12 }, (_, index) => {
      const messages = invented.messages.slice(index * 10, index * 10 + 10);
      return [
        `KakaoTalkChats-${index + 1}.txt`,
        writeExport({ ...invented, messages }, 'kakaoMobile').text,
      ];
    });
    const whole = resultOf(await read(writeExport(invented, 'kakaoMobile').bytes));
    const mixed = [...parts].sort().reverse();

    expect(resultOf(await readExport(mixed.map(([name, text]) => fileOf(text, name))))).toEqual(
      whole
    );
    expect(resultOf(await read(await zipOf(Object.fromEntries(mixed))))).toEqual(whole);
    expect(resultOf(await read(parts.map(([, text]) => text).join('')))).toEqual(whole);
  });
});

describe('an export that was saved again', () => {
  // In that one, only the line ends tell pasted lines from messages.
  const texts = CASES.filter(
    ({ name, expected }) => !expected.error && !/\.zip$|pasted-full-headers/.test(name)
  );

  it.each([
    ['LF', text => text.replaceAll('\r\n', '\n')],
    ['CRLF', text => text.replace(/\r?\n/g, '\r\n')],
    ['CR', text => text.replace(/\r?\n/g, '\r')],
    [
      'mixed line ends',
      text =>
        text
          .split(/\r?\n/)
          .map((line, n) => (n % 3 ? `${line}\r` : line))
          .join('\n'),
    ],
    ['a BOM', text => `\ufeff${text}`],
    ['a title above', text => `Our chat, 2025\n\n${text}`],
    ['blank lines around', text => `${'\n'.repeat(20)}${text}\n \n\n`],
    ['a blank line after each', text => text.replace(/\r?\n/g, '$&$&')],
    ['no blank lines', text => text.replace(/(\r?\n)+/g, '$1')],
    ['spaces at line ends', text => text.replace(/\r?\n/g, ' $&')],
    ['decomposed letters', text => text.normalize('NFD')],
    ['no-break spaces', text => text.replaceAll(' ', '\u00a0')],
    ['no last line end', text => text.trimEnd()],
  ])('reads the same with %s', async (_, change) => {
    for (const { id, name, bytes } of texts) {
      const changed = await read(change(bytes.toString()), name).then(resultOf, String);
      expect(changed, id).toEqual(resultOf(await read(bytes, name)));
    }
  });
});

describe('pausing', () => {
  const large = generateChat({ messages: 12_000 });

  /** Makes every look at the clock find that a pause is due. */
  function hurryClock() {
    let now = 0;
    vi.spyOn(Date, 'now').mockImplementation(() => (now += 100));
  }
  afterEach(() => vi.restoreAllMocks());

  it.each([
    ['a .txt', () => writeExport(large, 'lineDesktop')],
    ['a .csv', () => writeExport(large, 'kakaoMac')],
    ['a .zip', () => zipExport(writeExport(large, 'whatsappIphone'))],
  ])('reports steady progress through %s, and stops wherever it is told to', async (_, make) => {
    const { bytes, name } = await make();
    hurryClock();
    const seen = [0];
    await read(bytes, name, { pause: async progress => void seen.push(progress) });
    const steps = seen.slice(1).map((progress, index) => progress - seen[index]);
    expect(Math.min(...steps)).toBeGreaterThanOrEqual(0);
    expect(Math.max(...steps)).toBeLessThan(0.1);
    expect(seen.at(-1)).toBeCloseTo(1);

    for (const limit of [0.01, 0.4, 0.75, 0.98]) {
      const cancelled = new Error('cancelled');
      const pause = progress => (progress > limit ? Promise.reject(cancelled) : Promise.resolve());
      await expect(read(bytes, name, { pause })).rejects.toBe(cancelled);
    }
  });
});
