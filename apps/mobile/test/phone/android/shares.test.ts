import { setImmediate as settle } from 'node:timers/promises';
import { readExport } from '@warmread/chat';

import { createPhoneServices } from '../../../src/native/phone';
import { copies, native, putFile, receiveShare, unlink } from '../device';

function shared(name) {
  putFile(`content://sender/${name}`, name);
  return { uri: `content://sender/${name}`, name, size: null };
}

test('shares are handed over once each, oldest first', async () => {
  receiveShare([shared('a.txt'), shared('b.jpg')]);
  receiveShare([]);
  const { shares } = createPhoneServices();

  expect(await shares.take()).toMatchObject([{ name: 'a.txt' }, { name: 'b.jpg' }]);
  expect(await shares.take()).toEqual([]);
  expect(await shares.take()).toBeNull();
  expect(copies()).toEqual([]);
});

test('a listener hears of each share until it unsubscribes', () => {
  const onShare = jest.fn();
  const unsubscribe = createPhoneServices().shares.subscribe(onShare);
  receiveShare([]);
  unsubscribe();
  receiveShare([]);
  expect(onShare).toHaveBeenCalledTimes(1);
});

test('a slow sweep at launch doesn’t delete the share that started the app', async () => {
  let finishSweep;
  const slowDisk = new Promise(resolve => (finishSweep = resolve));
  native.RNFSManager.unlink.mockImplementationOnce(folder => slowDisk.then(() => unlink(folder)));
  putFile('/caches/scratch/old/export', 'left behind');
  receiveShare([shared('chat.txt')]);

  const [file] = await createPhoneServices().shares.take();
  const size = file.size();
  await settle();
  finishSweep();
  await settle();

  expect(await size).toBe(8);
  expect(await file.readBase64()).toBe(btoa('chat.txt'));
  expect(copies()).toHaveLength(1);
});

test('a sender’s file name can’t steer where the copy goes', async () => {
  receiveShare([shared('../../databases/warmread')]);
  const [file] = await createPhoneServices().shares.take();
  await file.size();
  expect(copies()).toEqual([expect.not.stringContaining('..')]);
});

test('a URI that stops being readable is refused as unreadable', async () => {
  receiveShare([{ uri: 'content://sender/revoked', name: 'chat.txt', size: 100 }]);
  const files = await createPhoneServices().shares.take();
  await expect(readExport(files)).rejects.toMatchObject({ code: 'unreadable' });
});
