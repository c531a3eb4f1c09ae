import { APP_ID, APPLE_PRODUCT_IDS } from '@warmread/contracts';
import { describe, expect, it } from 'vitest';

import { createAppleStore } from '../src/subscribers/appleStore';
import { combineStores } from '../src/subscribers/appStores';
import { VERIFIED_FOR_MS } from '../src/subscribers/callers';
import { createAppleSigner, createKeys } from './support/appleSigner';
import { phone } from './support/client';
import { useWorld } from './support/world';

const world = useWorld();
const apple = createAppleSigner();
const [ACTIVE, EXPIRED, BILLING_RETRY, GRACE_PERIOD, REVOKED] = [1, 2, 3, 4, 5];

const TRANSACTION = {
  originalTransactionId: '1000',
  transactionId: '1001',
  bundleId: APP_ID,
  productId: APPLE_PRODUCT_IDS.weekly,
  environment: 'Production',
  signedDate: Date.parse('2026-03-10T00:00:00Z'),
  expiresDate: Date.parse('2026-03-17T00:00:00Z'),
};
const signed = changes => apple.sign({ ...TRANSACTION, ...changes });

function statusAnswer(status, changes = {}) {
  const renewal = { environment: 'Production', gracePeriodExpiresDate: Date.parse('2026-03-20') };
  const latest = {
    originalTransactionId: '1000',
    status,
    signedTransactionInfo: signed(changes),
    signedRenewalInfo: apple.sign(renewal),
  };
  return { status: 200, body: { bundleId: APP_ID, data: [{ lastTransactions: [latest] }] } };
}

async function start(answer) {
  const api = await world.startApi(() => answer);
  const store = createAppleStore({
    appAppleId: 1234,
    issuerId: 'issuer',
    keyId: 'key',
    signingKey: createKeys().privateKey,
    rootCertificate: apple.rootCertificate,
    apiUrls: { Production: `${api.url}/production`, Sandbox: `${api.url}/sandbox` },
  });
  const server = await world.start({}, combineStores({ apple: store }));
  return { api, holderOf: proof => phone(server, { proof }) };
}

describe('an App Store transaction', () => {
  it('earns the plan and expiry that Apple has now, not those it was signed with', async () => {
    const renewed = { productId: APPLE_PRODUCT_IDS.yearly, expiresDate: Date.parse('2027-03-01') };
    const { api, holderOf } = await start(statusAnswer(ACTIVE, renewed));

    expect(await holderOf(signed({ expiresDate: 1 })).quota()).toMatchObject({
      tier: 'premium',
      plan: 'yearly',
      expiresAt: '2027-03-01T00:00:00.000Z',
    });
    expect(api.calls[0].path).toMatch(/^\/production\/inApps\/v1\/subscriptions\/1000\??$/);
    expect(api.calls[0].headers.authorization).toMatch(/^Bearer eyJ/);
  });

  it('shares its count with the renewals that follow it', async () => {
    const { holderOf } = await start(statusAnswer(ACTIVE));
    await holderOf(signed()).read();
    expect(await holderOf(signed({ transactionId: '1002' })).quota()).toMatchObject({ dayUsed: 1 });
  });

  it('holds through a billing grace period', async () => {
    const { holderOf } = await start(statusAnswer(GRACE_PERIOD, { expiresDate: 1 }));
    expect(await holderOf(signed()).quota()).toMatchObject({
      tier: 'premium',
      expiresAt: '2026-03-20T00:00:00.000Z',
    });
  });

  it('from App Review’s sandbox is checked there', async () => {
    const sandbox = { environment: 'Sandbox' };
    const { api, holderOf } = await start(statusAnswer(ACTIVE, sandbox));
    expect(await holderOf(signed(sandbox)).quota()).toMatchObject({ tier: 'premium' });
    expect(api.calls).toMatchObject([{ path: expect.stringMatching(/^\/sandbox\//) }]);
  });

  it.each([
    ['expired', statusAnswer(EXPIRED)],
    ['unpaid', statusAnswer(BILLING_RETRY)],
    ['refunded', statusAnswer(REVOKED)],
    ['unknown', { status: 404, body: { errorCode: 4040010 } }],
  ])('gets the free tier when Apple says that it is %s', async (_, answer) => {
    const { holderOf } = await start(answer);
    expect(await holderOf(signed()).quota()).toMatchObject({ tier: 'free' });
  });

  it.each([
    ['made up', 'eyJhbGciOiJub25lIn0.e30.'],
    ['unreadable', 'eyJ.x.y'],
    ['signed by someone else', createAppleSigner().sign(TRANSACTION)],
    ['altered', signed().replace(/\..*\./, /\..*\./.exec(signed({ transactionId: '7' }))[0])],
    ['another app’s', signed({ bundleId: 'com.example.other' })],
    ['for another product', signed({ productId: 'app.warmread.tip' })],
    ['from Xcode', signed({ environment: 'Xcode' })],
  ])('gets the free tier, without a call to Apple, when it is %s', async (_, proof) => {
    const { api, holderOf } = await start(statusAnswer(ACTIVE));
    expect(await holderOf(proof).quota()).toMatchObject({ tier: 'free' });
    expect(api.calls).toEqual([]);
  });

  it.each([
    ['is down', () => ({ status: 500, body: { errorCode: 5000001 } })],
    ['refuses our key', () => ({ status: 401, body: {} })],
    ['asks us to try again', () => ({ status: 404, body: { errorCode: 4040006 } })],
    ['never answers', () => new Promise(() => {})],
  ])('reads as busy, not as free, when Apple %s', async (_, outage) => {
    const { api, holderOf } = await start(statusAnswer(ACTIVE));
    const user = holderOf(signed());
    await user.read();
    world.advance(VERIFIED_FOR_MS);

    api.answer = outage;
    expect(await user.read()).toMatchObject({ status: 503, body: { error: 'busy' } });
    await api.calls[1].closed;
    api.answer = () => statusAnswer(ACTIVE);
    expect(await user.quota()).toMatchObject({ tier: 'premium', dayUsed: 1 });
  });
});
