import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { inspect } from 'node:util';
import { expect, it, onTestFinished } from 'vitest';

import { failureOf } from '../../src/api/apiFailure';
import { createReadingApi } from '../../src/api/readingApi';
import { aQuota, aReply, minute } from './support/records';

const PROOF = { subscriberId: 'subscriber', proof: 'signed-transaction' };
const CALL = {
  request: { mode: 'full', messages: [{ sender: 'A', text: 'lighthouse 안녕 😀' }] },
  idempotencyKey: 'key',
  language: 'ko',
  proof: PROOF,
};

/** A client of a loopback server that gives one answer or, without a status, none. */
async function answering({ status, body, timeoutMs }) {
  const received = [];
  const server = createServer((request, response) => {
    void text(request).then(sent => {
      received.push({ route: `${request.method} ${request.url}`, headers: request.headers, sent });
      if (status)
        response
          .writeHead(status, { 'Content-Type': 'application/json' })
          .end(JSON.stringify(body));
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const baseUrl = `http://127.0.0.1:${server.address().port}`;
  return { api: createReadingApi({ baseUrl, timeoutMs }), received };
}

it('posts the request unchanged, with its key, language and proof', async () => {
  const { api, received } = await answering({ status: 200, body: aReply() });
  expect(await api.requestReading(CALL)).toEqual(aReply());
  expect(received).toMatchObject([
    {
      route: 'POST /readings',
      sent: JSON.stringify(CALL.request),
      headers: { 'idempotency-key': 'key', 'accept-language': 'ko', 'x-store-proof': PROOF.proof },
    },
  ]);
});

it('asks for the quota with a subscriber’s headers only for a subscriber', async () => {
  const { api, received } = await answering({ status: 200, body: aQuota() });
  expect(await api.getQuota('install', null)).toEqual(aQuota());
  await api.getQuota('install', PROOF);
  expect(Object.keys(received[0].headers).filter(name => name.startsWith('x-'))).toEqual([
    'x-install-id',
  ]);
  expect(received[1]).toMatchObject({
    route: 'GET /quota',
    headers: {
      'x-install-id': 'install',
      'x-subscriber-id': 'subscriber',
      'x-store-proof': PROOF.proof,
    },
  });
});

it.each([
  [
    'a used-up quota',
    429,
    aQuota({ dayUsed: 3 }),
    { kind: 'quota', quota: aQuota({ dayUsed: 3 }) },
  ],
  ['a quota that other requests hold', 429, aQuota(), { kind: 'busy', retryAt: aQuota().resetsAt }],
  [
    'a rate limit',
    429,
    { error: 'rateLimited', retryAt: minute(1) },
    { kind: 'busy', retryAt: minute(1) },
  ],
  ['a declined reading', 422, { error: 'declined' }, { kind: 'declined' }],
  ['a busy server', 503, { error: 'busy' }, { kind: 'busy' }],
  ['a Wi-Fi sign-in page', 200, '<html></html>', { kind: 'busy' }],
  ['a score out of range', 200, aReply({ score: 101 }), { kind: 'busy' }],
])(
  'fails on %s with no retry, and nothing of the request in the error',
  async (_, status, body, failure) => {
    const { api, received } = await answering({ status, body });
    const error = await api.requestReading(CALL).catch(thrown => thrown);
    expect(error).toBeInstanceOf(Error);
    expect(failureOf(error)).toEqual(failure);
    expect(inspect(error, { depth: null })).not.toMatch(/lighthouse|signed-transaction/);
    expect(received).toHaveLength(1);
  }
);

it('gives up on a server that never answers', async () => {
  const { api } = await answering({ timeoutMs: 50 });
  await expect(api.requestReading(CALL)).rejects.toMatchObject({ failure: { kind: 'busy' } });
});
