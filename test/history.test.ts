import { expect, test } from 'vitest';

import { invented, privateChat, whatsApp } from './support/chats';
import { useStack } from './support/stack';

const install = useStack();

test('Home keeps three analyses, and the sample stays reachable in History', async () => {
  const app = await install();
  await app.tap('Try the sample chat');
  await app.firstReading();
  for (const other of ['Kofi', 'Ines', 'Tomas']) {
    await app.share(whatsApp(invented({ names: ['Mateo', other] })));
    await app.confirm();
  }
  await app.tap('Back');
  await app.see('Tomas');
  expect(await app.text(/messages ·/).count()).toBe(3);
  expect(await app.text('Jordan').count()).toBe(0);
  for (const row of ['History', /Sample chat/, /with messages/]) await app.tap(row);
  await app.see('interest score');
});

test('a Person can be renamed, and each delete says what goes with it', async () => {
  const app = await install();
  await app.importChat(privateChat());
  await app.firstReading();
  await app.askAgain();
  await app.see('interest score');
  await app.tap('Back');
  await app.tap('Delete');
  await app.see('along with the 2 readings');
  await app.restart();
  for (const button of ['History', /Priyanka/, 'Edit names']) await app.tap(button);
  await app.type('Nickname for them', 'Pri');
  for (const button of ['Save', 'Delete reading', 'Delete']) await app.tap(button);
  await expect.poll(() => app.stored('reading')).toHaveLength(1);
  await app.tap('Delete Pri');
  await app.see('1 export and 1 reading will be removed');
  await app.tap('Delete');
  await app.see('No history yet');
  expect(JSON.stringify(await app.storage())).not.toContain('history/');
});

test('a screen whose record was deleted from the one above says so', async () => {
  const app = await install();
  await app.importChat(privateChat());
  for (const button of ['Back', 'History', /Priyanka/, /10 messages/, 'Delete'])
    await app.tap(button);
  await app.see('Delete these stats?');
  await app.tap('Delete');
  await app.see('This is no longer here');
  await app.tap('Back');
  await app.see('No history yet');
});
