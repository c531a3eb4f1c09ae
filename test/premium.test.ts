import { expect, test } from 'vitest';

import { privateChat } from './support/chats';
import { useStack } from './support/stack';

const install = useStack();

test('cancelled, failed and pending purchases unlock nothing until the store approves', async () => {
  const app = await install();
  await app.tap('Settings');
  await app.tap('See Premium');
  await app.tap('Restore');
  await app.see('no active subscription');
  await app.pick(/a month/);
  for (const [outcome, words] of [
    ['cancelled', 'You weren’t charged'],
    ['failed', 'didn’t go through'],
    ['pending', 'Waiting for approval'],
  ]) {
    await app.flip(outcome);
    await app.tap('Subscribe');
    await app.see(words);
  }
  await app.flip('Approve pending');
  await app.see('Premium · Monthly');
});

test('buying from a free reading leaves it locked and offers a new full one', async () => {
  const app = await install();
  await app.tap('Try the sample chat');
  await app.firstReading();
  await app.tap('Unlock with Premium');
  await app.see('Past free ones stay locked');
  await app.tap('Subscribe');
  await app.see('This reading was a free one');
  await app.tap('Get a new full reading');
  await app.tap('Send');
  await app.see('Copy');
  expect((await app.stored('reading')).map(reading => reading.tierAtCreation)).toEqual([
    'free',
    'premium',
  ]);
});

test('Premium holds offline, and lapses without deleting anything', async () => {
  const app = await install();
  await app.subscribe();
  await app.importChat(privateChat());
  await app.firstReading();
  await app.restart();
  await app.flip('Offline');
  await app.tap('History');
  await app.tap(/Priyanka/);
  await app.see(/· score \d+/);
  await app.flip('Expire now');
  await app.see('See how the score changes');
  await app.tap(/with messages/);
  await app.see('Copy');
});
