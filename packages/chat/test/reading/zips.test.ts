import fc from 'fast-check';
import JSZip from 'jszip';
import { describe, expect, it } from 'vitest';

import { generateChat, writeExport } from '../../../../dev/exports';
import { trimZip } from '../../src/files/trimZip';
import { createProgress } from '../../src/progress';
import { read, refusalOf, resultOf, zipOf } from './support';

const { bytes: CHAT } = writeExport(generateChat({ messages: 40 }), 'whatsappIphone');
const VIDEO = Buffer.alloc(200_000, 'PK\x05\x06');
const END_RECORD_SIZE = 22;

const trim = zip => trimZip(zip.toString('base64'), createProgress(undefined));
const withMedia = () => zipOf({ 'a.mp4': VIDEO, '_chat.txt': CHAT, 'b.mp4': VIDEO }, 'STORE');

async function expectSameChat(zip) {
  expect(resultOf(await read(zip, 'chat.zip'))).toEqual(resultOf(await read(CHAT)));
}

/** Moves the place of the list of contents into ZIP64's two records. */
function asZip64(zip) {
  const endStart = zip.length - END_RECORD_SIZE;
  const end = zip.subarray(endStart);
  const record = Buffer.alloc(56);
  record.write('PK\x06\x06\x2c');
  record.writeUInt16LE(end.readUInt16LE(10), 32);
  record.writeUInt32LE(end.readUInt32LE(12), 40);
  record.writeUInt32LE(end.readUInt32LE(16), 48);
  const locator = Buffer.alloc(20);
  locator.write('PK\x06\x07');
  locator.writeUInt32LE(endStart, 8);
  return Buffer.concat([zip.subarray(0, endStart), record, locator, end.fill(0xff, 8, 20)]);
}

describe('a zip with media', () => {
  it('reaches jszip without them', async () => {
    const zip = await withMedia();
    expect((await trim(zip)).length).toBeLessThan(CHAT.length + 200);
    await expectSameChat(zip);
  });

  it('is read in ZIP64 too', async () => expectSameChat(asZip64(await withMedia())));

  it('keeps every text entry, wherever it lies and however the zip was written', async () => {
    const entries = fc.array(fc.tuple(fc.constantFrom('txt', 'CSV', 'jpg'), fc.string()));
    const options = fc.record({
      compression: fc.constantFrom('STORE', 'DEFLATE'),
      streamFiles: fc.boolean(),
      comment: fc.string(),
    });
    const property = fc.asyncProperty(entries, options, async (drawn, written) => {
      const files = drawn.map(([type, text], index) => [`대화/${index}.${type}`, text]);
      const zip = files.reduce((all, [name, text]) => all.file(name, text), new JSZip());
      const bytes = await trim(await zip.generateAsync({ type: 'nodebuffer', ...written }));
      const left = Object.values((await JSZip.loadAsync(bytes, { checkCRC32: true })).files);
      expect(
        await Promise.all(left.map(async file => [file.name, await file.async('string')]))
      ).toEqual(files.filter(([name]) => !name.endsWith('jpg')));
    });
    await fc.assert(property, { seed: 7, numRuns: 60 });
  });

  it('is read or refused whichever byte of its list is damaged', async () => {
    const zip = await zipOf({ 'a.jpg': 'photo', '_chat.txt': CHAT });
    for (let at = zip.indexOf('PK\x01\x02'); at < zip.length; at++) {
      for (const value of [0, 0xff]) {
        const refusal = await refusalOf(read(Buffer.from(zip).fill(value, at, at + 1), 'a.zip'));
        expect([null, 'unreadable', 'unsupportedFormat', 'emptyFile']).toContain(refusal);
      }
    }
  });
});
