import { readFile } from 'node:fs/promises';
import { expect, test } from 'vitest';

import { invented, whatsApp } from './support/chats';
import { useStack } from './support/stack';

const install = useStack();

test('touching a chart shows that point’s values', async () => {
  const app = await install();
  await app.importChat(whatsApp(invented({ messages: 2000, days: 140 })));
  const [{ stats }] = await app.stored('analysis');
  const leftEdge = { position: { x: 3, y: 30 } };
  await app.find('img', /^Messages by hour/).click(leftEdge);
  expect(await app.card('Time of day')).toContain(`12 AM · ${stats.hourHistogram[0]} message`);
  await app.find('img', /^Messages per week/).click(leftEdge);
  expect(await app.card('Last 12 weeks')).toMatch(
    new RegExp(`Week of Mar 30.* You ${stats.weekly[0].self} `)
  );
});

test('a date range recomputes the patterns, and needs the file again after a restart', async () => {
  const app = await install();
  const file = whatsApp(invented({ messages: 2000, days: 140 }));
  await app.importChat(file);
  await app.tap(/More patterns/);
  const whole = await app.card('Last word');
  await app.find('tab', '30 days').click();
  await app.see('May 20, 2026 to Jun 18, 2026');
  await expect.poll(() => app.card('Last word')).not.toBe(whole);

  await app.restart();
  await app.tap(/Priyanka/);
  await app.tap(/More patterns/);
  expect(await app.card('Last word')).toBe(whole);
  await app.choose(file, 'Choose the file again');
  await app.see(/says “.+” the most/);
});

test('the share card is story-sized, with names only when asked for', async () => {
  const app = await install();
  await app.tap('Try the sample chat');
  await app.tap('Share');
  const card = app.page.getByTestId('share-card');
  expect(await card.innerText()).not.toMatch(/Jordan|Sam/);
  await app.find('checkbox', 'Show our names').click();
  expect(await card.innerText()).toContain('Jordan');
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.tap('Share image')]);
  const png = await readFile(await download.path());
  expect([png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual([1080, 1920]);
});

test('dates and numbers follow the device, and a reading follows the chosen language', async () => {
  const app = await install({ locale: 'de-DE' });
  await app.importChat(whatsApp(invented({ messages: 3000 })));
  await app.see(/18\. Juni 2026/);
  expect(await app.card('Messages')).toMatch(/1\.\d{3}/);
  await app.firstReading();
  for (const button of ['Back', 'Back', 'Settings']) await app.tap(button);
  await app.pick('한국어');
  for (const button of ['뒤로', /Priyanka/, 'AI 분석 받기', '보내기']) await app.tap(button);
  await app.see('관심도');
  expect(app.model.briefs.map(brief => brief.readingLanguage)).toEqual(['en', 'ko']);
});
