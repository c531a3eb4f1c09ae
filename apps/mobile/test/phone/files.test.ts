import { readExport } from '@warmread/chat';
import { MAX_FILE_BYTES } from '@warmread/contracts';
import { Platform } from 'react-native';

import { createPhoneServices } from '../../src/native/phone';
import { copies, failure, files, native, putFile, SAMPLE } from './device';

const NAME = '민지 100% chat #1.txt';
const ORIGINAL = Platform.select({
  android: 'content://documents/document/primary%3Achat.txt',
  ios: `/tmp/app.warmread-Inbox/${NAME}`,
});
const URI = Platform.select({
  android: ORIGINAL,
  ios: `file:///tmp/app.warmread-Inbox/${encodeURIComponent(NAME)}`,
});

function pickFile(content, reply = {}) {
  native.RNDocumentPicker.pick.mockImplementation(async () => {
    putFile(ORIGINAL, content);
    return [{ uri: URI, name: NAME, size: content.length, nativeType: null, ...reply }];
  });
  return createPhoneServices().files.pick();
}

test('a picked file is read through one copy, which discarding deletes', async () => {
  const file = await pickFile('hello');
  expect(file.name).toBe(NAME);
  expect(await Promise.all([file.size(), file.readBase64()])).toEqual([5, btoa('hello')]);
  expect(copies()).toEqual([expect.stringMatching(/^\/caches\/scratch\/[\w-]+\/export$/)]);

  await file.discard();
  await file.discard();
  expect(copies()).toEqual([]);
  expect(files.has(ORIGINAL)).toBe(Platform.OS === 'android');
});

test('cancelling gives null', async () => {
  native.RNDocumentPicker.pick.mockRejectedValue(failure('OPERATION_CANCELED'));
  expect(await createPhoneServices().files.pick()).toBeNull();
});

test.each(['ASYNC_OP_IN_PROGRESS', 'UNABLE_TO_OPEN_FILE_TYPE', 'NULL_PRESENTER'])(
  'the picker’s %s is passed on',
  async code => {
    native.RNDocumentPicker.pick.mockRejectedValue(failure(code));
    await expect(createPhoneServices().files.pick()).rejects.toMatchObject({ code });
  }
);

test.each([null, 0, 2])('a declared size of %p gives way to the real one', async size => {
  const file = await pickFile('hello', { size });
  expect(await file.size()).toBe(5);
  expect(native.RNFSManager.readFile).not.toHaveBeenCalled();
});

test('an empty file is refused as empty', async () => {
  await expect(readExport([await pickFile('')])).rejects.toMatchObject({ code: 'emptyFile' });
});

test('an oversized file is refused without being copied or read', async () => {
  const file = await pickFile('huge', { size: MAX_FILE_BYTES + 1 });
  await expect(readExport([file])).rejects.toMatchObject({ code: 'fileTooLarge' });
  await file.discard();

  expect(native.RNFSManager.copyFile).not.toHaveBeenCalled();
  expect(native.RNFSManager.readFile).not.toHaveBeenCalled();
  expect(copies()).toEqual([]);
});

test('a copy that fails halfway is refused as unreadable and leaves nothing', async () => {
  const fillDisk = async (_, destination) => {
    putFile(destination, 'hel');
    throw failure('ENOSPC');
  };
  native.RNFSManager.copyFile.mockImplementation(fillDisk);
  native.RNFSManager.moveFile.mockImplementation(fillDisk);

  const file = await pickFile('hello');
  await expect(readExport([file])).rejects.toMatchObject({ code: 'unreadable' });
  await file.discard();
  expect(copies()).toEqual([]);
});

test('launching deletes the copies of an earlier run, and nothing else', () => {
  putFile('/caches/scratch/1/export', 'left behind');
  if (Platform.OS === 'ios') putFile(ORIGINAL, 'left behind');
  putFile('/caches/http-cache/journal', 'another library’s');

  createPhoneServices();
  expect(copies()).toEqual(['/caches/http-cache/journal']);
});

test('the sample is read from the app’s bundle, also after being discarded', async () => {
  const sample = createPhoneServices().files.sample();
  await sample.discard();
  expect(await sample.size()).toBe(SAMPLE.length);
  expect(await sample.readBase64()).toBe(SAMPLE.toString('base64'));
});
