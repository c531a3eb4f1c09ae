import { readingReplySchema } from '@warmread/contracts';
import fc from 'fast-check';
import { describe, expect, it, onTestFinished } from 'vitest';

import {
  createScratchDatabase,
  createStandInModel,
  createStandInStore,
  startDevServer,
} from '../../../dev/server';
import {
  MODEL_OUTPUT,
  readingAnswer,
  readingRequest,
  startLoopbackApi,
  STATS,
} from '../../../dev/server/harness';
import { phone, standInProof } from './support/client';
import { unreachableDatabaseUrl } from './support/databaseProxy';

describe('the development server', () => {
  async function startOnMissingDatabase(env = {}) {
    const { url, drop } = await createScratchDatabase();
    await drop();
    onTestFinished(drop);
    const quiet = { WARMREAD_LOG_LEVEL: 'silent', ...env };
    const server = await startDevServer({ databaseUrl: url, port: 0, env: quiet });
    onTestFinished(server.close);
    return server;
  }

  it('creates its database and hands in both stand-ins', async () => {
    const proof = standInProof({ expiresAt: '2200-01-01T00:00:00Z' });
    const { body } = await phone(await startOnMissingDatabase(), { proof }).read();
    expect(readingReplySchema.parse(body).quota).toMatchObject({ tier: 'premium', dayUsed: 1 });
    expect(body.summary).toMatch(/\{B\}.*stand-in/i);
    expect(body.reasons[0]).toBe('{B} started 18 of your 30 conversations.');
  });

  it('uses the real model client once it has a key', async () => {
    const provider = await startLoopbackApi(() => readingAnswer());
    onTestFinished(provider.close);
    const env = { WARMREAD_ANTHROPIC_KEY: 'made-up', WARMREAD_ANTHROPIC_URL: provider.url };
    const { body } = await phone(await startOnMissingDatabase(env)).read();
    expect(body.summary).toBe(MODEL_OUTPUT.summary);
  });

  it('rejects in one line that names DATABASE_URL when PostgreSQL is unreachable', async () => {
    const databaseUrl = await unreachableDatabaseUrl('hunter2');
    await expect(startDevServer({ databaseUrl, port: 0 })).rejects.toThrow(
      /^Cannot use PostgreSQL at DATABASE_URL: connect ECONNREFUSED [\d.:]+$/
    );
  });
});

describe('the stand-in store', () => {
  const store = createStandInStore(() => new Date(1000));

  it('reads the plan, the expiry and the subscriber from a proof', async () => {
    expect(await store.verify('stand-in:weekly:1001:a:b')).toEqual({
      id: 'stand-in:a:b',
      plan: 'weekly',
      expiresAt: new Date(1001),
    });
  });

  it.each(['stand-in:weekly:1000:a', 'stand-in:daily:2000:a', 'stand-in:weekly:2000:', 'paid'])(
    'finds no subscription in %s',
    async proof => expect(await store.verify(proof)).toBeNull()
  );
});

describe('the stand-in model', () => {
  const write = (stats, readingLanguage = 'en') =>
    createStandInModel().write({
      request: { ...readingRequest(''), stats: { ...STATS, ...stats } },
      readingLanguage,
    });
  const weeks = (...counts) => ({ weekly: counts.map(other => ({ self: 20, other })) });

  it.each([
    ['mutual_spark', {}],
    ['mutual_spark', weeks(40, 40, 40, 40, 40, 0)],
    ['friendly', { emojiPctOther: 2 }],
    ['unclear', { countSelf: 6, countOther: 6 }],
    ['one_sided_self', { starterOther: 1, countOther: 90, questionPctOther: 2 }],
    ['one_sided_other', { starterSelf: 1, countSelf: 90, questionPctSelf: 2 }],
    ['cooling_off', weeks(40, 40, 20, 10, 5, 5)],
    ['slow_burn', weeks(10, 15, 20, 30, 40, 5)],
    ['rekindling', weeks(30, 0, 0, 30, 40, 40, 5)],
  ])('finds %s', async (type, stats) => expect((await write(stats)).type).toBe(type));

  it.each([
    ['ko-KR', /대체 리딩/],
    ['ja', /代替リーディング/],
    ['sv', /Stand-in/],
  ])('writes for %s, with the suggestion in the chat’s language', async (language, notice) => {
    expect(await write({}, language)).toMatchObject({
      summary: expect.stringMatching(notice),
      nextMessage: expect.stringContaining('coffee'),
    });
  });

  it('keeps to the contract on any statistics', async () => {
    const count = fc.oneof(fc.constant(0), fc.nat(5000));
    const statistics = fc.record({
      countSelf: count,
      countOther: count,
      starterSelf: count,
      starterOther: count,
      medianReplyOtherSec: fc.option(count),
      questionPctSelf: fc.nat(100),
      questionPctOther: fc.nat(100),
      weekly: fc.array(fc.record({ self: count, other: count }), { maxLength: 12 }),
    });
    const draftSchema = readingReplySchema.omit({ level: true, quota: true });
    const property = fc.asyncProperty(statistics, async stats => {
      expect(JSON.stringify(draftSchema.parse(await write(stats)))).not.toMatch(/NaN|undefined/);
    });
    await fc.assert(property, { seed: 4, numRuns: 300 });
  });
});
