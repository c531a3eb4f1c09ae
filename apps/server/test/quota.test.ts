import { quotaStatusSchema } from '@warmread/contracts';
import fc from 'fast-check';
import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { errorAnswer, readingAnswer } from '../../../dev/server/harness';
import { purgeOldCounters } from '../src/quota/purge';
import { burst, phone, standInProof, tally } from './support/client';
import { eventually, useWorld } from './support/world';

const world = useWorld();

describe('a free install', () => {
  it('gets three readings a day, then a 429 whose whole body is its quota', async () => {
    const user = phone(await world.start());
    expect(await user.readTimes(3)).toEqual([200, 200, 200]);

    const { status, body } = await user.read();
    expect(status).toBe(429);
    expect(quotaStatusSchema.strict().parse(body)).toEqual({
      dayUsed: 3,
      dayLimit: 3,
      monthUsed: 3,
      monthLimit: null,
      resetsAt: '2026-03-15T00:00:00.000Z',
      tier: 'free',
      plan: null,
      expiresAt: null,
    });
    expect(await user.quota()).toEqual(body);
  });

  it('gets exactly three of 200 simultaneous requests over two instances', async () => {
    const first = phone(await world.start());
    const second = phone(await world.start(), { installId: first.installId });

    const statuses = await burst(200, index => (index % 2 ? first : second).read());

    expect(statuses).toEqual({ 200: 3, 429: 197 });
    expect(world.provider.calls).toHaveLength(3);
    expect(await first.quota()).toMatchObject({ dayUsed: 3 });
  });

  it('has one count however its ID is capitalised, and shares it with no other', async () => {
    const server = await world.start();
    const user = phone(server);
    await user.read();
    const shouting = phone(server, { installId: user.installId.toUpperCase() });
    expect(await shouting.quota()).toMatchObject({ dayUsed: 1 });
    expect(await phone(server).quota()).toMatchObject({ dayUsed: 0 });
  });

  it('starts afresh at UTC midnight, and not a millisecond before', async () => {
    const user = phone(await world.start());
    await user.readTimes(3);
    world.setTime('2026-03-14T23:59:59.999Z');
    expect((await user.read()).status).toBe(429);

    world.advance(1);
    expect((await user.read()).body.quota).toMatchObject({
      dayUsed: 1,
      monthUsed: 4,
      resetsAt: '2026-03-16T00:00:00.000Z',
    });
  });

  it('has a reading that spans midnight counted on the day it began', async () => {
    const user = phone(await world.start());
    world.setTime('2026-03-14T23:59:55Z');
    world.provider.answer = () => {
      world.advance(10_000);
      return readingAnswer();
    };
    expect((await user.read()).body.quota).toMatchObject({ dayUsed: 0, monthUsed: 1 });
  });

  it('is counted right through any run of readings, failures and waits', async () => {
    const server = await world.start();
    const step = fc.record({ hours: fc.constantFrom(0, 0, 0, 5, 13), fails: fc.boolean() });
    const property = fc.asyncProperty(fc.array(step, { minLength: 12 }), async steps => {
      const user = phone(server);
      const counted = [];
      const countIn = period => counted.filter(time => time.startsWith(period)).length;
      world.setTime('2026-03-31T03:00:00Z');
      for (const { hours, fails } of steps.slice(0, 20)) {
        const time = world.advance(hours * 3_600_000).toISOString();
        const [day, month] = [time.slice(0, 10), time.slice(0, 7)];
        world.provider.answer = () => (fails ? errorAnswer(500, 'api_error') : readingAnswer());
        const expected = countIn(day) === 3 ? 429 : fails ? 503 : 200;
        if (expected === 200) counted.push(time);

        expect((await user.read()).status).toBe(expected);
        expect(await user.quota()).toMatchObject({
          dayUsed: countIn(day),
          monthUsed: countIn(month),
        });
      }
    });
    await fc.assert(property, { seed: 20260331, numRuns: 10 });
  });
});

describe('a subscriber', () => {
  it('gets 30 a day and 300 a month, and is told when the next can be had', async () => {
    const user = phone(await world.start(), { proof: standInProof() });
    world.setTime('2026-12-20T10:00:00Z');
    expect(await burst(40, () => user.read())).toEqual({ 200: 30, 429: 10 });
    expect(await user.quota()).toMatchObject({ resetsAt: '2026-12-21T00:00:00.000Z' });

    for (let day = 21; day <= 29; day++) {
      world.setTime(`2026-12-${day}T10:00:00Z`);
      expect(await burst(29, () => user.read())).toEqual({ 200: 29 });
    }
    world.setTime('2026-12-30T10:00:00Z');
    expect(tally(await user.readTimes(8))).toEqual({ 200: 8 });

    const spent = { dayUsed: 9, monthUsed: 300, resetsAt: '2027-01-01T00:00:00.000Z' };
    expect(await user.read()).toMatchObject({ status: 200, body: { quota: spent } });
    expect(await user.read()).toMatchObject({ status: 429, body: spent });

    world.setTime('2026-12-31T23:59:59.999Z');
    expect(await user.read()).toMatchObject({ status: 429, body: { ...spent, dayUsed: 0 } });
    world.advance(1);
    expect((await user.read()).body.quota).toMatchObject({ dayUsed: 1, monthUsed: 1 });
  });

  it('has the 29th of February counted with its month', async () => {
    const user = phone(await world.start(), { proof: standInProof() });
    world.setTime('2028-02-28T10:00:00Z');
    expect((await user.read()).body.quota.resetsAt).toBe('2028-02-29T00:00:00.000Z');
    world.setTime('2028-02-29T10:00:00Z');
    expect((await user.read()).body.quota).toMatchObject({ dayUsed: 1, monthUsed: 2 });
  });
});

describe('old counters', () => {
  async function readOn(user, ...times) {
    for (const time of times) {
      world.setTime(time);
      await user.read();
    }
  }

  it('are purged as an instance starts, and this month’s are kept', async () => {
    world.setTime('2026-02-28T12:00:00Z');
    const user = phone(await world.start());
    await readOn(user, '2026-02-28T12:00:00Z', '2026-03-01T00:00:00Z', '2026-03-14T12:00:00Z');

    await world.start();

    await eventually(() => world.rows('model_calls')).toHaveLength(2);
    expect(await world.rows('free_calls')).toHaveLength(1);
    expect(await user.quota()).toMatchObject({ dayUsed: 1, monthUsed: 2 });
  });

  it('all go, however many batches that takes', async () => {
    await sql`
      insert into model_calls (subject, number, slot, day, state, started_at)
      select 'install:' || n, 1, 1, '2026-02-10', 'counted', '2026-02-10'
      from generate_series(1, 12000) as n`.execute(world.database);
    await purgeOldCounters(world.database, world.now());
    expect(await world.rows('model_calls')).toEqual([]);
  });

  it('outlast the first minutes of a month, when a reading may still need them', async () => {
    await readOn(phone(await world.start()), '2026-03-31T23:59:59Z');
    await purgeOldCounters(world.database, new Date('2026-04-01T00:04:00Z'));
    expect(await world.rows('model_calls')).toHaveLength(1);
  });
});
