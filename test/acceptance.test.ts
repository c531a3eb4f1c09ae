import { expect, test } from 'vitest';

import { writeExport, zipExport } from '../dev/exports';
import { invented, NAMES, privateChat, scripted, whatsApp } from './support/chats';
import { useStack } from './support/stack';

const install = useStack();

test('1. Sample chat', async () => {
  const app = await install();
  await app.tap('Try the sample chat');
  expect(await app.card('Messages')).toMatch(/You Jordan \d{3} \d{3}/);
  expect(await app.card('Median reply time')).toMatch(/You \d+ min Jordan \d+ min/);
  expect(await app.card('Who texts first')).toMatch(/You · \d+ Jordan · \d+/);
  expect(await app.card('Time of day')).toMatch(/Busiest at \d+ [AP]M · \d+\.\d% late at night/);
  expect((await app.card('Questions and emoji')).match(/[1-9]\d*\.\d%/g)).toHaveLength(4);
  expect(await app.card('Last 12 weeks')).toMatch(/You [1-9]\d* Jordan [1-9]\d*/);
});

test('2. WhatsApp import (through the share interface, not Android’s own menu)', async () => {
  const app = await install();
  const chat = invented();
  await app.share(await zipExport(writeExport(chat, 'whatsappIphone')));
  await app.see(NAMES[0]);
  await app.see(NAMES[1]);
  await app.confirm();
  const counts = [0, 1].map(side => chat.messages.filter(({ sender }) => sender === side).length);
  expect(await app.card('Messages')).toContain(counts.join(' '));
});

test('3. Group chat rejected', async () => {
  const app = await install();
  const lines = Array.from({ length: 12 }, (_, index) => [`10:${10 + index}`, index % 3, 'hello']);
  await app.choose(scripted(lines, [...NAMES, 'Wren']));
  await app.see('This looks like a group chat');
  await app.see(/including .*Wren/);
  await app.tap('Back');
  await app.see('No chats yet');
  expect(await app.stored('analysis')).toEqual([]);
});

test('4. Reply and starter rules', async () => {
  const app = await install();
  await app.importChat(
    scripted([
      ['10:00', 0, 'hello'],
      ['10:30', 1, 'hi'],
      ...Array(8).fill(['17:30', 1, 'still there']),
    ])
  );
  expect(await app.card('Median reply time')).toContain(`You — ${NAMES[1]} 30 min`);
  expect(await app.card('Who texts first')).toContain(`You · 1 ${NAMES[1]} · 1`);
});

test('5. Weekly trend', async () => {
  const app = await install();
  await app.importChat(whatsApp(invented({ messages: 2000, days: 140 })));
  const weeks = (await app.find('img', /^Messages per week/).getAttribute('aria-label')).match(
    /Week of \w+ \d+/g
  );
  expect(weeks).toHaveLength(12);
  expect([weeks[0], weeks[11]]).toEqual(['Week of Mar 30', 'Week of Jun 15']);
});

test('6. First consent', async () => {
  const app = await install();
  await app.importChat(privateChat());
  await app.tap('Get AI reading');
  expect(await app.find('button', 'Agree').isDisabled()).toBe(true);
  await app.tap('Preview');
  await app.see('morning B');
  await app.see('hi A, ring me on [PHONE]');
  await app.tap('Done');
  expect(await app.find('button', 'Agree').isEnabled()).toBe(true);
  expect(app.model.briefs).toEqual([]);
});

test('7. Stats-only payload', async () => {
  const app = await install();
  await app.importChat(privateChat());
  await app.tap('Get AI reading');
  await app.pick(/^Stats only/);
  await app.previewAndAgree();
  await app.see('interest score');
  const body = app.apiCalls.find(call => call.method() === 'POST').postData();
  expect(Object.keys(JSON.parse(body)).sort()).toEqual([
    'firstMessageAt',
    'installId',
    'language',
    'lastMessageAt',
    'messenger',
    'mode',
    'stats',
    'subscriberId',
  ]);
  expect(body).not.toMatch(/marmalade|morning|Priyanka|Mateo/);
});

test('8. Free quota', async () => {
  const app = await install({ timezoneId: 'UTC' });
  await app.tap('Try the sample chat');
  await app.see('3 of 3 free readings left today');
  await app.firstReading();
  for (const outcome of ['interest score', 'interest score', 'You’ve used 3 of 3 readings today']) {
    await app.askAgain();
    await app.see(outcome);
  }
  await app.see(/The limit resets on .* at 12:00\sAM/);
  await app.tap('See Premium');
  await app.see('Get the whole reading');
  expect(app.model.briefs).toHaveLength(3);
});

test('9. Free reading gating', async () => {
  const app = await install();
  app.model.reword = () => ({
    score: 72,
    type: 'slow_burn',
    summary: '{B} keeps it going.',
    reasons: ['Quick replies.', 'SEALED two', 'SEALED three'],
    nextMessage: 'SEALED message',
    keepInMind: 'SEALED point',
  });
  await app.tap('Try the sample chat');
  await app.firstReading();
  for (const shown of [
    /^72$/,
    /^Warm$/,
    'Slow burn',
    'Jordan keeps it going.',
    'Quick replies.',
    'Unlock with Premium',
    'cannot confirm',
  ])
    await app.see(shown);
  expect(await app.page.content()).not.toContain('SEALED');
  expect(JSON.stringify(await app.storage())).not.toContain('SEALED');
  expect(await app.stored('reading')).toMatchObject([
    { reasons: ['Quick replies.', '', ''], tierAtCreation: 'free' },
  ]);
});

test('10. Premium reading (with the billing stand-in, not a store’s sandbox)', async () => {
  const app = await install({ permissions: ['clipboard-read', 'clipboard-write'] });
  app.model.reword = draft => ({
    ...draft,
    reasons: ['First.', 'Second.', 'Third.'],
    nextMessage: 'Tea on Friday?',
    keepInMind: 'Weeks vary.',
  });
  await app.subscribe();
  await app.importChat(whatsApp(invented()));
  await app.firstReading();
  await app.askAgain();
  for (const shown of ['Second.', 'Third.', 'Tea on Friday?', 'Weeks vary.']) await app.see(shown);
  await app.tap('Copy');
  await app.see('Copied');
  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toBe('Tea on Friday?');
  await app.restart();
  await app.tap('History');
  await app.tap(/Priyanka/);
  await expect
    .poll(() =>
      app
        .find('img', /^Scores of 2 readings/)
        .locator('canvas')
        .count()
    )
    .toBe(1);
});

test('11. Delete all history', async () => {
  const app = await install();
  await app.importChat(privateChat());
  await app.firstReading();
  const before = await app.storage();
  await app.restart();
  await app.tap('Settings');
  await app.tap('Delete all history');
  await app.tap('Delete');
  await app.see('All history deleted');
  await app.restart();
  await app.see('No chats yet');
  const after = await app.storage();
  expect(JSON.stringify(after)).not.toMatch(/Priyanka|Mateo|history\//);
  expect(after['settings/prefs']).toBe(before['settings/prefs']);
});

test('12. Offline stats', async () => {
  const app = await install();
  await app.see('No chats yet');
  await app.page.evaluate(() => Promise.allSettled([...document.fonts].map(font => font.load())));
  await app.page.context().setOffline(true);
  await app.importChat(privateChat());
  expect(await app.card('Messages')).toContain('5 5');
  expect(await app.find('button', 'Needs internet').isDisabled()).toBe(true);
  expect(app.apiCalls).toEqual([]);
});
