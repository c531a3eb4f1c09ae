import { auth } from '@googleapis/androidpublisher';
import { describe, expect, it } from 'vitest';

import { combineStores } from '../src/subscribers/appStores';
import { VERIFIED_FOR_MS } from '../src/subscribers/callers';
import { createGoogleStore } from '../src/subscribers/googleStore';
import { phone } from './support/client';
import { useWorld } from './support/world';

const world = useWorld();
const TOKEN = 'opaquetoken.AO-J1Oy_first';
const TOKENS_PATH =
  '/androidpublisher/v3/applications/app.warmread/purchases/subscriptionsv2/tokens';

function purchase({ state = 'ACTIVE', linkedPurchaseToken = undefined, ...item } = {}) {
  const lineItem = {
    productId: 'premium',
    expiryTime: '2026-04-01T08:00:00.123Z',
    offerDetails: { basePlanId: 'monthly' },
    ...item,
  };
  const subscriptionState = `SUBSCRIPTION_STATE_${state}`;
  return { status: 200, body: { subscriptionState, linkedPurchaseToken, lineItems: [lineItem] } };
}

const failure = status => ({ status, body: { error: { code: status, message: `No ${TOKEN}` } } });

async function start(answer, tokens = { access_token: 'made-up' }) {
  const api = await world.startApi(() => answer);
  const credentials = new auth.OAuth2({ endpoints: { oauth2TokenUrl: `${api.url}/token` } });
  credentials.setCredentials(tokens);
  const store = createGoogleStore({ credentials, now: world.now, rootUrl: `${api.url}/` });
  const server = await world.start({}, combineStores({ google: store }));
  return { api, holderOf: proof => phone(server, { proof }) };
}

describe('a Google Play token', () => {
  it.each(['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'])('earns Premium while %s', async state => {
    const { api, holderOf } = await start(purchase({ state }));
    expect(await holderOf(TOKEN).quota()).toMatchObject({
      tier: 'premium',
      plan: 'monthly',
      expiresAt: '2026-04-01T08:00:00.123Z',
    });
    expect(api.calls).toMatchObject([{ path: `${TOKENS_PATH}/${TOKEN}` }]);
  });

  it.each([
    ['expired or refunded', purchase({ state: 'EXPIRED' })],
    ['on hold', purchase({ state: 'ON_HOLD' })],
    ['paused', purchase({ state: 'PAUSED' })],
    ['cancelled and run out', purchase({ state: 'CANCELED', expiryTime: '2026-03-14T12:00:00Z' })],
    ['for another product', purchase({ productId: 'stickers' })],
    ['another app’s', failure(400)],
    ['made up', failure(404)],
    ['long dead', failure(410)],
  ])('gets the free tier when it is %s', async (_, answer) => {
    const { holderOf } = await start(answer);
    expect(await holderOf(TOKEN).quota()).toMatchObject({ tier: 'free' });
  });

  it('unlocks as soon as a pending payment clears', async () => {
    const { api, holderOf } = await start(purchase({ state: 'PENDING' }));
    expect(await holderOf(TOKEN).quota()).toMatchObject({ tier: 'free' });
    api.answer = () => purchase();
    expect(await holderOf(TOKEN).quota()).toMatchObject({ tier: 'premium' });
  });

  it('stays one segment of the path, whatever it holds', async () => {
    const { api, holderOf } = await start(failure(400));
    await holderOf('a/../b?c#d').quota();
    expect(api.calls[0].path).toBe(`${TOKENS_PATH}/a%2F..%2Fb%3Fc%23d`);
  });

  it('carries its count through changes of plan, and the old tokens stop working', async () => {
    const { api, holderOf } = await start(purchase());
    const answers = {
      [TOKEN]: purchase(),
      second: purchase({ linkedPurchaseToken: TOKEN }),
      third: purchase({ linkedPurchaseToken: 'second' }),
    };
    api.answer = ({ path }) => answers[path.split('/').at(-1)];
    for (const token of Object.keys(answers)) await holderOf(token).read();
    world.advance(VERIFIED_FOR_MS);

    expect(await holderOf('third').quota()).toMatchObject({ tier: 'premium', dayUsed: 3 });
    expect(await holderOf('second').quota()).toMatchObject({ tier: 'free' });
    expect(await holderOf(TOKEN).quota()).toMatchObject({ tier: 'free' });
    expect(JSON.stringify(await world.rows('subscription_links'))).not.toContain(TOKEN);
  });

  it.each([401, 403, 429, 503])('reads as busy on a %i, and is not logged', async status => {
    const { api, holderOf } = await start(failure(status));
    expect(await holderOf(TOKEN).read()).toMatchObject({ status: 503, body: { error: 'busy' } });
    expect(api.calls).toHaveLength(1);
    expect(JSON.parse(world.logLines.at(-1)).error).toMatchObject({ status });
    expect(world.logLines.join('')).not.toContain(TOKEN);
  });

  it('reads as busy when it is our own sign-in that gets a 400', async () => {
    const revoked = { status: 400, body: { error: 'invalid_grant' } };
    const { api, holderOf } = await start(revoked, { refresh_token: 'made-up' });
    expect(await holderOf(TOKEN).quota()).toEqual({ error: 'busy' });
    expect(api.calls).toMatchObject([{ path: '/token' }]);
  });
});
