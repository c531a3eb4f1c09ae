import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import {
  errorAnswer,
  messageAnswer,
  readingAnswer,
  readingRequest,
} from '../../../dev/server/harness';
import { call, phone, post } from './support/client';
import { useWorld } from './support/world';

const world = useWorld();
const MARKER = 'zebrafish7391';

it('lets a marker in a message reach no table, log or error reply', async () => {
  const server = await world.spawn({ ANTHROPIC_LOG: 'debug' });
  const valid = () => readingRequest(randomUUID(), [`my secret is ${MARKER}`]);
  const headers = { 'Idempotency-Key': MARKER, 'X-Store-Proof': MARKER };
  const replies = [];

  for (const answer of [
    readingAnswer(),
    errorAnswer(400, 'invalid_request_error', `Could not process "${MARKER}"`),
    errorAnswer(500, 'api_error', MARKER),
    messageAnswer(`${MARKER} is not JSON`),
    messageAnswer(MARKER, 'refusal'),
    messageAnswer(`{"summary":"${MARKER}`, 'max_tokens'),
    readingAnswer({ type: MARKER }),
  ]) {
    world.provider.answer = () => answer;
    replies.push(await post(`${server.url}/readings`, valid(), { headers }));
  }
  for (const body of [
    `{"messages": ${MARKER}`,
    { ...valid(), [MARKER]: true },
    { ...valid(), mode: MARKER },
    { ...valid(), messages: [{ sender: 'A', text: MARKER.repeat(25_000) }] },
  ]) {
    replies.push(await post(`${server.url}/readings`, body));
  }
  replies.push(await post(`${server.url}/reports`, { reason: MARKER }));
  replies.push(await call(`${server.url}/${MARKER}?text=${MARKER}`));
  await server.stop('SIGTERM');

  expect(replies.map(reply => reply.status).join(' ')).toBe(
    '200 503 503 503 503 503 503 400 400 400 413 400 404'
  );
  expect(world.provider.calls[0].body).toContain(MARKER);
  expect(server.output().match(/"msg":"request"/g)).toHaveLength(replies.length);

  const tables = await Promise.all((await world.tableNames()).map(world.rows));
  expect(JSON.stringify(tables)).not.toContain(MARKER);
  expect(server.output()).not.toContain(MARKER);
  expect(JSON.stringify(replies.map(r => [r.body, [...r.headers]]))).not.toContain(MARKER);
});

it('logs what went wrong, but not for whom', async () => {
  const user = phone(await world.start());
  world.provider.answer = () => errorAnswer(529, 'overloaded_error');
  await user.read();

  expect(JSON.parse(world.logLines.at(-1))).toMatchObject({
    route: '/readings',
    status: 503,
    error: { kind: 'OverloadedError', status: 529, type: 'overloaded_error' },
  });
  expect(world.logLines.join('')).not.toMatch(new RegExp(`${user.installId}|127\\.0\\.0\\.1`));
});
