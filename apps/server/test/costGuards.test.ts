import { apiErrorSchema } from '@warmread/contracts';
import { describe, expect, it } from 'vitest';

import { messageAnswer, readingAnswer } from '../../../dev/server/harness';
import { burst, call, phone, standInProof } from './support/client';
import { useWorld } from './support/world';

const world = useWorld();
const AT_CAPACITY = {
  status: 503,
  body: { error: 'atCapacity', retryAt: '2026-03-15T00:00:00.000Z' },
};

describe('the rate limit', () => {
  async function statusesFrom(forwardedFor, trustedProxies) {
    const server = await world.start({
      WARMREAD_REQUESTS_PER_MINUTE: '1',
      WARMREAD_TRUSTED_PROXIES: trustedProxies,
    });
    const statuses = [];
    for (const addresses of forwardedFor) {
      const reply = await phone(server).read({ headers: { 'X-Forwarded-For': addresses } });
      statuses.push(reply.status);
    }
    return statuses;
  }

  it('stops one address inventing install IDs, and says when to come back', async () => {
    const server = await world.start({ WARMREAD_REQUESTS_PER_MINUTE: '5' });
    expect(await burst(8, () => phone(server).read())).toEqual({ 200: 5, 503: 3 });

    const { body, headers } = await phone(server).read();
    const seconds = Math.ceil((Date.parse(body.retryAt) - world.now()) / 1000);
    expect(apiErrorSchema.strict().parse(body).error).toBe('rateLimited');
    expect(seconds).toSatisfy(wait => wait > 0 && wait <= 60);
    expect(headers.get('Retry-After')).toBe(String(seconds));
    expect((await call(`${server.url}/health`)).status).toBe(200);
  });

  it('believes no X-Forwarded-For by default', async () => {
    expect(await statusesFrom(['192.0.2.1', '192.0.2.2'], undefined)).toEqual([200, 503]);
  });

  it.each([
    ['what the client put first', '1', ['192.0.2.1', '192.0.2.9, 192.0.2.1', '192.0.2.2']],
    ['a second proxy', '2', ['192.0.2.1, 10.0.0.1', '192.0.2.1, 10.0.0.2', '192.0.2.2, 10.0.0.1']],
    ['a port', '1', ['192.0.2.1:4001', '192.0.2.1:4002', '192.0.2.2:4001']],
    ['IPv4 written as IPv6', '1', ['::ffff:192.0.2.1', '192.0.2.1', '::ffff:192.0.2.2']],
    ['one /64', '1', ['2001:db8::1', '[2001:db8::ffff:2]:443', '2001:db8:0:1::1']],
  ])('sees through %s behind trusted proxies', async (_, proxies, forwardedFor) => {
    expect(await statusesFrom(forwardedFor, proxies)).toEqual([200, 503, 200]);
  });
});

describe('the daily ceiling for one user', () => {
  it.each([
    ['WARMREAD_DAILY_CALLS_PER_FREE_USER', undefined],
    ['WARMREAD_DAILY_CALLS_PER_SUBSCRIBER', standInProof()],
  ])('%s counts failed calls, and lifts at midnight', async (setting, proof) => {
    const user = phone(await world.start({ [setting]: '5' }), { proof });
    world.provider.answer = () => messageAnswer('', 'refusal');
    await user.readTimes(5);

    const refusal = await user.read();
    expect(refusal).toMatchObject(AT_CAPACITY);
    expect(refusal.headers.get('Retry-After')).toBe('43200');
    expect(world.provider.calls).toHaveLength(5);

    world.provider.answer = () => readingAnswer();
    world.setTime(refusal.body.retryAt);
    expect((await user.read()).status).toBe(200);
  });

  it('does not hide a spent quota', async () => {
    const user = phone(await world.start({ WARMREAD_DAILY_CALLS_PER_FREE_USER: '3' }));
    expect(await user.readTimes(4)).toEqual([200, 200, 200, 429]);
  });
});

describe('the daily ceiling for all free users', () => {
  it('holds across instances, leaves subscribers out and lifts at midnight', async () => {
    const env = { WARMREAD_DAILY_FREE_CALLS: '4' };
    const [first, second] = [await world.start(env), await world.start(env)];
    const subscriber = phone(first, { proof: standInProof() });
    await subscriber.readTimes(5);
    expect(await phone(first).readTimes(5)).toEqual([200, 200, 200, 429, 429]);
    expect((await phone(second).read()).status).toBe(200);

    expect(await phone(first).read()).toMatchObject(AT_CAPACITY);
    expect((await subscriber.read()).status).toBe(200);
    world.setTime(AT_CAPACITY.body.retryAt);
    expect((await phone(second).read()).status).toBe(200);
  });

  it('is overshot by less than one call for each connection', async () => {
    const env = { WARMREAD_DAILY_FREE_CALLS: '10', WARMREAD_DATABASE_CONNECTIONS: '2' };
    const servers = [await world.start(env), await world.start(env)];
    const statuses = await burst(100, index => phone(servers[index % 2]).read());
    expect(statuses[200]).toBeOneOf([10, 11, 12, 13]);
    expect(statuses[503]).toBe(100 - statuses[200]);
  });
});
