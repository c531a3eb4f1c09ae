import { constants, deflateRawSync } from 'node:zlib';

import { chatStatsSchema, MAX_FILE_BYTES, wallTimeSchema } from '@warmread/contracts';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { computeStats, readExport } from '../../src';
import { CASES, fileOf, read, refusalOf, zipOf } from './support';

const MB = 1024 * 1024;
const CHAT = CASES[0].bytes;

/** Overwrites a field in a one-entry zip's local header and, two bytes on, in its directory. */
function setField(zip, offset, value) {
  zip.writeUInt16LE(value, offset);
  zip.writeUInt16LE(value, zip.lastIndexOf('PK\x01\x02') + offset + 2);
  return zip;
}

/** A zip of about 1 MB that inflates to 1 GB and declares only its own size. */
async function zipOfOneGigabyte() {
  const block = deflateRawSync(Buffer.alloc(MB, 'a'), { finishFlush: constants.Z_FULL_FLUSH });
  const deflated = Buffer.concat([...Array(1024).fill(block), deflateRawSync('')]);
  return setField(await zipOf({ '_chat.txt': deflated }, 'STORE'), 8, 8);
}

describe('oversized and broken files', () => {
  it('refuses 51 MB, or a wrong extension, without reading it', async () => {
    const readBase64 = vi.fn();
    const refuse = (name, size) =>
      refusalOf(readExport([{ name, size: async () => size, readBase64 }]));
    expect(await refuse('chat.txt', 51 * MB)).toBe('fileTooLarge');
    expect(await refuse('film.mp4', MAX_FILE_BYTES + 1)).toBe('fileTooLarge');
    expect(await refuse('chat.pdf', 0)).toBe('emptyFile');
    expect(await refuse('chat.pdf', 100)).toBe('unsupportedFormat');
    expect(readBase64).not.toHaveBeenCalled();
  });

  it.each([
    ['a zip that inflates to 1 GB', zipOfOneGigabyte, 'fileTooLarge'],
    ['a cut zip', async () => (await zipOf({ 'chat.txt': CHAT })).subarray(0, 300), 'unreadable'],
    [
      'an encrypted zip',
      async () => setField(await zipOf({ 'chat.txt': CHAT }), 6, 1),
      'unreadable',
    ],
    [
      'a zip of wrong sizes',
      async () => setField(await zipOf({ 'chat.txt': CHAT }), 22, 9),
      'unreadable',
    ],
    ['a zip with no entries', () => zipOf({}), 'unsupportedFormat'],
    ['a 40 MB line', () => Buffer.alloc(40 * MB, '1'), 'unsupportedFormat'],
    [
      'a 40 MB message',
      () => `[3/27/25, 9:41:00] Ann: ${'<a: ?( '.repeat(5.7 * MB)}`,
      'tooFewMessages',
    ],
    [
      'a 40 MB cell',
      () => `Date,User,Message\n2025-03-27 9:41,Ann,"${'a'.repeat(40 * MB)}`,
      'tooFewMessages',
    ],
    ['white space', () => '\ufeff \r\n\t\n', 'emptyFile'],
    ['UTF-16', () => Buffer.from(`\ufeff${CHAT}`, 'utf16le'), 'unsupportedFormat'],
    [
      'Latin-1',
      () =>
        Buffer.from(String(CHAT).replaceAll('Tamsel', 'Zoë').replaceAll('\u202f', ' '), 'latin1'),
      'unsupportedFormat',
    ],
  ])('refuses %s', async (_, make, code) => {
    expect(await refusalOf(read(await make(), null))).toBe(code);
  });

  it.each(['size', 'readBase64'])('is unreadable when %s fails', async method => {
    const file = { ...fileOf(CHAT), [method]: () => Promise.reject(new Error('gone')) };
    expect(await refusalOf(readExport([file]))).toBe('unreadable');
  });
});

describe('a damaged export', () => {
  const SCRAPS = [
    '\n',
    '\r',
    '"',
    '\t',
    ': ',
    '] [',
    '\u200e',
    '\ufeff',
    '\x1c',
    '\x1e',
    '0',
    '9999',
    '<',
    ',',
  ];
  const at = (items, place) => place % (items.length + 1);
  const linesOf = bytes => bytes.toString('latin1').split('\n');

  const damages = fc.oneof(
    fc.nat().map(place => bytes => bytes.subarray(0, at(bytes, place))),
    fc.nat().map(place => bytes => bytes.subarray(at(bytes, place))),
    fc.tuple(fc.nat(), fc.nat(255)).map(
      ([place, value]) =>
        bytes =>
          bytes.map((byte, index) => (index === at(bytes, place) ? value : byte))
    ),
    fc.tuple(fc.nat(), fc.constantFrom(...SCRAPS)).map(([place, scrap]) => bytes => {
      const cut = at(bytes, place);
      return Buffer.concat([bytes.subarray(0, cut), Buffer.from(scrap), bytes.subarray(cut)]);
    }),
    fc.nat().map(seed => bytes => {
      const lines = linesOf(bytes);
      const [shuffled] = fc.sample(fc.shuffledSubarray(lines, { minLength: lines.length }), {
        seed,
        numRuns: 1,
      });
      return Buffer.from(shuffled.join('\n'), 'latin1');
    })
  );

  async function checkResult(reading) {
    const chat = await reading;
    const stats = chatStatsSchema.parse(computeStats(chat, 0));
    expect(stats.countSelf + stats.countOther).toBe(chat.messages.count);
    expect(stats.hourHistogram.reduce((a, b) => a + b)).toBe(chat.messages.count);
    expect(
      wallTimeSchema.parse(chat.firstMessageAt) <= wallTimeSchema.parse(chat.lastMessageAt)
    ).toBe(true);
  }

  it('gives a sound result or a refusal, never another error', () =>
    fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...CASES),
        fc.noBias(fc.array(damages, { minLength: 1, maxLength: 4 })),
        async ({ bytes, name }, steps) => {
          await refusalOf(
            checkResult(
              read(
                steps.reduce((file, step) => step(file), bytes),
                name
              )
            )
          );
        }
      ),
      { seed: 3, numRuns: 2000 }
    ));
});
