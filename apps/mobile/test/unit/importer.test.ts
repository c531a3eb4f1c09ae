import { MAX_FILE_BYTES } from '@warmread/contracts';
import { describe, expect, it } from 'vitest';

import { fieldsOf } from '../../src/importing/participants';
import { launch } from './support/app';
import { chatFile, chatText } from './support/chatFile';

const AS_JONAS = { self: 1, person: null, ...fieldsOf(null) };

async function confirming(file = chatFile()) {
  const app = await launch();
  await app.importer.start([file]);
  return { ...app, read: app.importer.state.getState().read };
}

describe('an import', () => {
  it('discards its copy, and saves nothing, before the participants are confirmed', async () => {
    const file = chatFile();
    const { read, storage } = await confirming(file);
    expect(read.chat.names).toEqual(['Maya', 'Jonas']);
    expect(read.swapped).toBeNull();
    expect(file.discard).toHaveBeenCalled();
    expect(storage.data.size).toBe(0);
  });

  it('saves once on a double confirm, with no message text', async () => {
    const { importer, history, storage, read } = await confirming();
    await Promise.all([
      importer.confirm(read.chat, AS_JONAS),
      importer.confirm(read.chat, AS_JONAS),
    ]);
    expect(await history.analyses({})).toMatchObject([
      { selfName: 'Jonas', otherName: 'Maya', stats: { countSelf: 6, countOther: 6 } },
    ]);
    expect(await history.people()).toMatchObject([{ nickname: 'Maya' }]);
    expect([...storage.data].join()).not.toMatch(/lighthouse|picnic/);
  });

  it.each([
    ['unreadable', { ...chatFile(), readBase64: () => Promise.reject(new Error('Denied')) }],
    ['fileTooLarge', { ...chatFile(), size: () => Promise.resolve(MAX_FILE_BYTES + 1) }],
    ['emptyFile', chatFile('')],
    ['unsupportedFormat', chatFile(chatText(), 'chat.pdf')],
    ['groupChat', chatFile(chatText({ names: ['Maya', 'Jonas', 'Ines'] }))],
    ['tooFewMessages', chatFile(chatText({ count: 9 }))],
    ['oneSender', chatFile(chatText({ names: ['Maya'] }))],
  ])('discards its copy and saves nothing when refused as %s', async (code, file) => {
    const { importer, storage } = await launch();
    await importer.start([file]);
    expect(importer.state.getState()).toMatchObject({ step: 'refused', refusal: { code } });
    expect(file.discard).toHaveBeenCalled();
    expect(storage.data.size).toBe(0);
  });

  it('discards its copy when cancelled', async () => {
    const { importer } = await launch();
    const file = chatFile();
    const reading = importer.start([file]);
    importer.cancel();
    await reading;
    expect(importer.state.getState()).toEqual({ step: 'idle' });
    expect(file.discard).toHaveBeenCalled();
  });

  it('saves nothing when cancelled just after the confirm', async () => {
    const { importer, storage, read } = await confirming();
    const saving = importer.confirm(read.chat, AS_JONAS);
    importer.cancel();
    await saving;
    expect(importer.openChat.getState()).toBeNull();
    expect(storage.data.size).toBe(0);
  });

  it('is replaced by a second one, even if it finishes later', async () => {
    const { importer } = await launch();
    const file = chatFile();
    let release;
    const held = new Promise(resolve => (release = resolve));
    const first = importer.start([{ ...file, readBase64: () => held.then(file.readBase64) }]);
    await importer.start([chatFile(chatText({ names: ['Ines', 'Tom'] }))]);
    release();
    await first;
    expect(importer.state.getState().read.chat.names).toEqual(['Ines', 'Tom']);
    expect(file.discard).toHaveBeenCalled();
  });

  it('lets go of the messages when their analysis is deleted', async () => {
    const { importer, history, read } = await confirming();
    await importer.confirm(read.chat, AS_JONAS);
    await history.deleteAnalysis(importer.openChat.getState().analysisId);
    expect(importer.openChat.getState()).toBeNull();
  });
});

describe('the same export, chosen again', () => {
  it.each(['chat', 'swapped'])(
    'reopens with the confirmed "me" and date order (%s)',
    async order => {
      const text = chatText({ days: [4, 5] });
      const { importer, storage, read } = await confirming(chatFile(text));
      expect(read.swapped.lastMessageAt).not.toBe(read.chat.lastMessageAt);
      await importer.confirm(read[order], AS_JONAS);

      const { importer: again } = await launch(storage);
      await again.start([chatFile(text, 'renamed.txt')]);
      expect(again.state.getState()).toEqual(importer.state.getState());
      expect(again.openChat.getState()).toMatchObject({
        self: 1,
        chat: { lastMessageAt: read[order].lastMessageAt },
      });
    }
  );

  it('keeps one sample, linked to no Person', async () => {
    const { importer, history } = await launch();
    await importer.startSample();
    await importer.startSample();
    expect(await history.analyses({})).toMatchObject([{ isSample: true, personId: null }]);
    expect(await history.people()).toEqual([]);
  });
});
