import { describe, expect, it } from 'vitest';

import { errorAnswer, readingAnswer } from '../../../dev/server/harness';
import { REPEAT_WINDOW_MS } from '../src/quota/ledger';
import { burst, phone } from './support/client';
import { useWorld } from './support/world';

const world = useWorld();
const keyed = { headers: { 'Idempotency-Key': '0b9d6c1e-6f0a-4d57-9d0c-3f1f6a2b7c11' } };

describe('a repeated Idempotency-Key', () => {
  it('replaces the first count once, and is counted from then on', async () => {
    const user = phone(await world.start());
    const used = [];
    while (used.length < 4) used.push((await user.read(keyed)).body.quota.dayUsed);

    expect(used).toEqual([1, 1, 2, 3]);
    expect(await user.readTimes(2, keyed)).toEqual([429, 429]);
  });

  it('works when the first count used up the day’s last reading', async () => {
    const user = phone(await world.start());
    await user.readTimes(2);
    await user.read(keyed);

    const viaOtherInstance = phone(await world.start(), { installId: user.installId });
    expect((await viaOtherInstance.read(keyed)).body.quota).toMatchObject({ dayUsed: 3 });
    expect((await user.read(keyed)).status).toBe(429);
  });

  it('earns one repeat, however many are sent at once', async () => {
    const user = phone(await world.start());
    expect(await burst(50, () => user.read(keyed))).toEqual({ 200: 4, 429: 46 });
  });

  it('counts once if the first request is still under way', async () => {
    const user = phone(await world.start());
    const finish = world.holdProvider();
    const both = burst(2, () => user.read(keyed));
    await world.providerIsAsked(2);
    finish();

    expect(await both).toEqual({ 200: 2 });
    expect(await user.quota()).toMatchObject({ dayUsed: 1 });
  });

  it('neither refunds the first count nor is used up by failing', async () => {
    const user = phone(await world.start());
    await user.read(keyed);
    world.provider.answer = () => errorAnswer(529, 'overloaded_error');
    expect((await user.read(keyed)).status).toBe(503);
    expect(await user.quota()).toMatchObject({ dayUsed: 1 });

    world.provider.answer = () => readingAnswer();
    expect((await user.read(keyed)).body.quota).toMatchObject({ dayUsed: 1 });
  });

  it('is counted when the first request failed', async () => {
    const user = phone(await world.start());
    const answers = [errorAnswer(500, 'api_error'), readingAnswer()];
    world.provider.answer = () => answers.shift();
    expect(await user.readTimes(2, keyed)).toEqual([503, 200]);
    expect(await user.quota()).toMatchObject({ dayUsed: 1 });
  });

  it('costs nothing of a new day', async () => {
    const user = phone(await world.start());
    world.setTime('2026-03-14T23:59:00Z');
    await user.read(keyed);
    world.advance(120_000);
    expect((await user.read(keyed)).body.quota).toMatchObject({ dayUsed: 0, monthUsed: 1 });
  });

  it('is a new reading for another chat, for another user, or after five minutes', async () => {
    const server = await world.start();
    const user = phone(server);
    await user.read(keyed);

    expect((await user.read({ ...keyed, texts: ['hi'] })).body.quota.dayUsed).toBe(2);
    expect((await phone(server).read(keyed)).body.quota.dayUsed).toBe(1);
    world.advance(REPEAT_WINDOW_MS);
    expect((await user.read(keyed)).body.quota.dayUsed).toBe(3);
  });
});
