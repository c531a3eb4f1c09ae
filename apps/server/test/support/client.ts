import { randomUUID } from 'node:crypto';

import { readingRequest } from '../../../../dev/server/harness';

export async function call(url, init?) {
  const response = await fetch(url, init);
  const text = await response.text();
  return { status: response.status, headers: response.headers, body: text && JSON.parse(text) };
}

export function post(url, body, { headers = {}, signal = undefined } = {}) {
  return call(url, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json', ...headers },
    body: typeof body === 'string' ? body : JSON.stringify(body),
    signal,
  });
}

/** One install of the app, talking to `server`. */
export function phone(server, { installId = randomUUID(), proof = undefined } = {}) {
  const proofHeader = proof ? { 'X-Store-Proof': proof } : {};
  const read = ({ texts = undefined, headers = {}, signal = undefined } = {}) =>
    post(`${server.url}/readings`, readingRequest(installId, texts), {
      headers: { ...proofHeader, ...headers },
      signal,
    });
  return {
    installId,
    read,
    /** The statuses of that many readings, one after another. */
    async readTimes(count, options?) {
      const statuses = [];
      while (statuses.length < count) statuses.push((await read(options)).status);
      return statuses;
    },
    async quota() {
      const headers = { 'X-Install-Id': installId, ...proofHeader };
      return (await call(`${server.url}/quota`, { headers })).body;
    },
  };
}

export function standInProof({ id = randomUUID(), expiresAt = '2030-01-01T00:00:00Z' } = {}) {
  return `stand-in:monthly:${Date.parse(expiresAt)}:${id}`;
}

export function tally(values) {
  const counts = {};
  for (const value of values) counts[value] = (counts[value] ?? 0) + 1;
  return counts;
}

/** Sends that many requests at once and tallies their statuses. */
export async function burst(count, send) {
  const replies = await Promise.all(Array.from({ length: count }, (_, index) => send(index)));
  return tally(replies.map(reply => reply.status));
}
