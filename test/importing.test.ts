import { expect, test } from 'vitest';

import { writeExport, zipExport } from '../dev/exports';
import { invented, NAMES, privateChat, whatsApp } from './support/chats';
import { useStack } from './support/stack';

const install = useStack();

test.each([
  ['whatsappAndroid', 'whatsapp'],
  ['linePhone', 'line'],
  ['kakaoMobile', 'kakao_mobile'],
  ['kakaoPc', 'kakao_pc'],
  ['kakaoMac', 'kakao_mac'],
])('a %s export becomes Stats that are still there after a restart', async (format, messenger) => {
  const app = await install();
  const chat = invented();
  await app.importChat(writeExport(chat, format));
  await app.restart();
  await app.tap(/Priyanka/);
  const counts = [0, 1].map(side => chat.messages.filter(({ sender }) => sender === side).length);
  expect(await app.card('Messages')).toContain(counts.join(' '));
  expect(await app.stored('analysis')).toMatchObject([{ messenger }]);
});

test('a share waits for the age gate, and "No" blocks the app', async () => {
  const app = await install({ passAgeGate: false });
  await app.tap('No');
  await app.see('Warmread is for ages 16 and up');
  expect(await app.storage()).toEqual({});
  await app.restart();
  await app.share(privateChat());
  await app.tap('Yes, I’m 16 or older');
  await app.see('Which one is you?');
});

test('a refusal says what to do next, and another file can be chosen from it', async () => {
  const app = await install();
  await app.choose({ name: 'chat.txt', bytes: Buffer.from(' \n') });
  await app.see('This file is empty');
  await app.choose({ name: 'notes.txt', bytes: Buffer.from('shopping list') });
  await app.see(/must be saved as UTF-8/);
  await app.flip('Send an unreadable share');
  await app.see(/Couldn’t read what was shared.*Choose a file/);
  await app.importChat(privateChat());
});

test('dates that read both ways offer a switch, which the same export reopens with', async () => {
  const app = await install();
  const lines = Array.from(
    { length: 10 },
    (_, index) => `0${1 + (index >> 2)}/02/2026, 10:0${index} - ${NAMES[index % 2]}: hi`
  );
  const file = { name: 'chat.txt', bytes: Buffer.from(lines.join('\n')) };
  await app.choose(file);
  await app.pick(/Month before day/);
  await app.confirm();
  await app.restart();
  await app.share(await zipExport(file));
  await app.tap(/More patterns/);
  await app.see('Jan 2, 2026 to Mar 2, 2026');
  expect(await app.stored('analysis')).toHaveLength(1);
});

test('a second share takes the place of the first, and Cancel saves nothing', async () => {
  const app = await install();
  // Holds the read of one file for ever, as a slow provider would.
  await app.page.evaluate(() => {
    const { readAsDataURL } = FileReader.prototype;
    FileReader.prototype.readAsDataURL = function (file) {
      if (file.name !== 'slow.txt') readAsDataURL.call(this, file);
    };
  });
  const slow = { ...privateChat(), name: 'slow.txt' };
  await app.share(slow);
  await app.tap('Cancel');
  await app.see('No chats yet');
  await app.share(slow);
  await app.share(whatsApp(invented({ names: ['Ines', 'Kofi'] })));
  await app.confirm();
  expect(await app.stored('analysis')).toMatchObject([{ otherName: 'Kofi' }]);
});

test('going back with a typed nickname asks first', async () => {
  const app = await install();
  await app.choose(privateChat());
  await app.type('Nickname for them', 'Pri');
  await app.tap('Back');
  await app.tap('Keep editing');
  expect(await app.find('textbox', 'Nickname for them').inputValue()).toBe('Pri');
  await app.tap('Back');
  await app.tap('Leave');
  await app.see('No chats yet');
});

test('a second share waits while the first has typed text', async () => {
  const app = await install();
  await app.share(privateChat());
  await app.type('Nickname for them', 'Pri');
  await app.share(whatsApp(invented({ names: ['Ines', 'Kofi'] })));
  await app.tap('See the stats');
  await app.see('Kofi');
  await app.confirm();
  expect((await app.stored('person')).map(({ nickname }) => nickname).sort()).toEqual([
    'Kofi',
    'Pri',
  ]);
});

test('a failed write shows the toast and keeps the result on screen', async () => {
  const app = await install();
  await app.flip('Storage fails');
  await app.importChat(privateChat());
  await app.see(/Couldn’t save to this phone/);
  expect(await app.card('Messages')).toContain('5 5');
  expect(await app.stored('analysis')).toEqual([]);
});

test('a newer export is recognised, and Stats say what changed', async () => {
  const app = await install();
  const chat = invented({ messages: 3000, days: 120 });
  await app.choose(whatsApp({ ...chat, messages: chat.messages.slice(0, 1500) }));
  await app.type('Nickname for them', 'Pri');
  await app.confirm();
  await app.share(whatsApp(chat));
  expect(await app.find('radio', /^Pri Adds this export/).isChecked()).toBe(true);
  expect(await app.find('radio', /^Mateo.*This is me/).isChecked()).toBe(true);
  await app.tap('See the stats');
  expect(await app.card('Since the last export')).toMatch(/Pri \d+ → \d+.*The 4 weeks up to/);
  expect(await app.stored('person')).toHaveLength(1);
});
