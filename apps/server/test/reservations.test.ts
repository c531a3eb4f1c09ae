import { sql } from 'kysely';
import { describe, expect, it } from 'vitest';

import { RESERVATION_MS } from '../src/quota/ledger';
import { burst, phone, standInProof } from './support/client';
import { useWorld } from './support/world';

const world = useWorld();

describe('a refusal while reservations fill the quota', () => {
  /** Leaves a row as a crashed instance does: reserved, and never settled. */
  async function abandonReading(user, time, options?) {
    world.setTime(time);
    await user.read(options);
    await sql`update model_calls set state = 'reserved' where started_at = ${world.now()}`.execute(
      world.database
    );
  }

  async function expectNextReadingAt(user, quota) {
    expect(await user.read()).toMatchObject({ status: 429, body: quota });
    world.setTime(Date.parse(quota.resetsAt) - 1);
    expect((await user.read()).status).toBe(429);
    world.advance(1);
    expect((await user.read()).status).toBe(200);
  }

  it('counts none of them, and gives midnight only once they have succeeded', async () => {
    const user = phone(await world.start());
    const finish = world.holdProvider();
    const underWay = burst(3, () => user.read());
    await world.providerIsAsked(3);

    const resetsAt = new Date(world.now().getTime() + RESERVATION_MS).toISOString();
    expect(await user.read()).toMatchObject({
      status: 429,
      body: { dayUsed: 0, monthUsed: 0, resetsAt },
    });

    finish();
    expect(await underWay).toEqual({ 200: 3 });
    await expectNextReadingAt(user, { dayUsed: 3, resetsAt: '2026-03-15T00:00:00.000Z' });
  });

  it('gives the moment that the first of a crashed instance’s lapses', async () => {
    const user = phone(await world.start());
    await user.read();
    await abandonReading(user, '2026-03-14T12:00:05Z');
    await abandonReading(user, '2026-03-14T12:00:10Z');
    await expectNextReadingAt(user, { dayUsed: 1, resetsAt: '2026-03-14T12:00:50.000Z' });
    await expectNextReadingAt(user, { dayUsed: 2, resetsAt: '2026-03-14T12:00:55.000Z' });
  });

  it('passes over the repeat of a counted reading, whose lapse frees nothing', async () => {
    const user = phone(await world.start());
    const keyed = { headers: { 'Idempotency-Key': 'one' } };
    await user.read();
    await user.read(keyed);
    await abandonReading(user, '2026-03-14T12:00:05Z', keyed);
    await abandonReading(user, '2026-03-14T12:00:10Z');
    await expectNextReadingAt(user, { dayUsed: 2, resetsAt: '2026-03-14T12:00:55.000Z' });
  });

  it('gives midnight if that comes sooner', async () => {
    const user = phone(await world.start());
    await user.readTimes(2);
    await abandonReading(user, '2026-03-14T23:59:50Z');
    await expectNextReadingAt(user, { dayUsed: 2, resetsAt: '2026-03-15T00:00:00.000Z' });
  });

  it('waits past midnight, and not for next month, when the 300th is held', async () => {
    const user = phone(await world.start(), { proof: standInProof() });
    await abandonReading(user, '2026-03-14T23:59:50Z');
    await sql`
      insert into model_calls (subject, number, slot, day, state, started_at)
      select subject, n, n, '2026-03-02', 'counted', '2026-03-02'
      from model_calls, generate_series(2, 300) as n`.execute(world.database);
    await expectNextReadingAt(user, { monthUsed: 299, resetsAt: '2026-03-15T00:00:35.000Z' });
  });
});
