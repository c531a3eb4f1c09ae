import { expect, test } from 'vitest';

import { PRIVATE_LINES, privateChat, scripted } from './support/chats';
import { useStack } from './support/stack';

const install = useStack();
const posts = app => app.apiCalls.filter(call => call.method() === 'POST');

async function askForReading(app) {
  await app.importChat(privateChat());
  await app.tap('Get AI reading');
  await app.previewAndAgree();
}

test('the server receives the previewed request, and storage holds no message', async () => {
  const app = await install();
  await app.subscribe();
  await app.choose(privateChat());
  await app.type('Your other names', 'Bumble');
  await app.type('Nickname for them', 'Gooseberry');
  await app.confirm();
  await app.tap('Get AI reading');
  await app.tap('Preview');
  await app.find('checkbox', /door code/).click();
  await app.find('tab', 'Raw').click();
  const previewed = await app.text(/"installId"/).innerText();
  await app.tap('Done');
  await app.tap('Agree');
  await app.see('interest score');

  expect(app.model.briefs.map(({ request }) => request)).toEqual([JSON.parse(previewed)]);
  expect(JSON.parse(previewed)).toMatchObject({
    subscriberId: expect.any(String),
    messages: { length: 9 },
  });
  expect(previewed).not.toMatch(/zebra|bumble|gooseberry|priyanka|mateo|0143|example\.com/i);
  expect(JSON.stringify(await app.storage())).not.toMatch(/zebra|marmalade|555 0143|example\.com/);
});

test('a message left out stays out of a newer export’s reading', async () => {
  const app = await install();
  await app.importChat(privateChat());
  await app.tap('Get AI reading');
  await app.tap('Preview');
  await app.find('checkbox', /door code/).click();
  await app.share(scripted([...PRIVATE_LINES, ['11:00', 0, 'on my way']]));
  await app.confirm();
  await app.firstReading();
  const sent = JSON.stringify(app.model.briefs);
  expect(sent).toContain('on my way');
  expect(sent).not.toContain('zebra');
});

test('a reopened analysis needs its file again, and messages need their own preview', async () => {
  const app = await install();
  await app.importChat(privateChat());
  await app.restart();
  await app.tap(/Priyanka/);
  await app.tap('Get AI reading');
  await app.see('Choose the file again');
  expect(await app.find('radio', /^Stats \+ recent/).isChecked()).toBe(true);
  await app.pick(/^Stats only/);
  await app.previewAndAgree();
  await app.see('interest score');

  await app.tap('Back');
  await app.tap('Get AI reading');
  await app.pick(/^Stats \+ recent/);
  await app.choose(privateChat(), 'Choose the file again');
  await app.see('Open the preview to continue');
  expect(await app.find('radio', /^Stats \+ recent/).isChecked()).toBe(true);
  expect(await app.find('button', 'Send').isDisabled()).toBe(true);
});

test('a double tap sends once, and a reading that arrives after leaving is saved', async () => {
  const app = await install();
  const release = app.model.hold();
  await app.importChat(privateChat());
  await app.tap('Get AI reading');
  await app.tap('Preview');
  await app.tap('Done');
  await app.find('button', 'Agree').evaluate(button => [button.click(), button.click()]);
  await app.see('Reading the patterns');
  await app.tap('Back');
  await app.see('Reading on its way');
  release();
  await app.see('2 of 3 free readings left today');
  await expect.poll(() => app.stored('reading')).toHaveLength(1);
  expect(posts(app)).toHaveLength(1);
});

test('a reading that arrives for deleted stats is dropped', async () => {
  const app = await install();
  const release = app.model.hold();
  await askForReading(app);
  await app.see('Reading the patterns');
  for (const button of ['Back', 'Delete']) await app.tap(button);
  await app.see('Delete these stats?');
  await app.tap('Delete');
  await app.see('No chats yet');
  release();
  await app.tap('Try the sample chat');
  await app.see('2 of 3 free readings left today');
  expect(await app.stored('reading')).toEqual([]);
});

test('a timeout stores and counts nothing, and Retry repeats the request', async () => {
  const app = await install();
  await app.page.clock.install();
  const release = app.model.hold();
  await askForReading(app);
  await expect.poll(() => app.model.briefs).toHaveLength(1);
  await app.page.clock.fastForward(30_000);
  await app.see('The service is busy');
  expect(await app.stored('reading')).toEqual([]);

  release();
  await app.tap('Retry');
  await app.see('interest score');
  const [first, second] = posts(app).map(call => [
    call.headers()['idempotency-key'],
    call.postData(),
  ]);
  expect(second).toEqual(first);
  await app.restart();
  await app.tap(/Priyanka/);
  await app.see('2 of 3 free readings left today');
});

test('a failure after leaving shows on Stats, and asking again repeats the key', async () => {
  const app = await install();
  await app.flip('503');
  await askForReading(app);
  await app.see('The service is busy');
  await app.tap('Back');
  await app.see('Your last reading didn’t arrive');
  await app.flip('normal');
  for (const button of ['Get AI reading', 'Send']) await app.tap(button);
  await app.see('interest score');
  const [first, second] = posts(app).map(call => call.headers()['idempotency-key']);
  expect(second).toBe(first);
});

test('a declined reading offers Stats only, for that once', async () => {
  const app = await install();
  await app.flip('declined');
  await askForReading(app);
  await app.flip('normal');
  await app.tap('Try Stats only');
  await app.tap('Send');
  await app.see('interest score');
  expect(app.model.briefs).toMatchObject([{ request: { mode: 'statsOnly' } }]);
  expect((await app.storage())['settings/consent']).toContain('"defaultMode":"full"');
});

test('markup and braces in a name, a message and a reading show as typed', async () => {
  const app = await install();
  const name = '<i>{{time}}</i> $& $t(common.you)';
  app.model.reword = draft => ({ ...draft, summary: '{B} <script>x</script> {{count}}' });
  await app.choose(scripted([...PRIVATE_LINES, ['11:00', 0, '<u>{{braces}}</u>']]));
  await app.type('Nickname for them', name);
  await app.confirm();
  await app.see(`${name} usually replies in 1 min`);
  await app.tap('Get AI reading');
  await app.tap('Preview');
  await app.see('<u>{{braces}}</u>');
  await app.tap('Done');
  await app.tap('Agree');
  await app.see(`${name} <script>x</script> {{count}}`);
});

test('a report carries its reason and nothing else', async () => {
  const app = await install();
  await askForReading(app);
  await app.tap('Report this reading');
  await app.pick('Inaccurate');
  await app.tap('Send report');
  await app.see('Report sent');
  expect(posts(app).at(-1).postDataJSON()).toEqual({ reason: 'inaccurate' });
});
