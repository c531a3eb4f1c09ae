import { once } from 'node:events';
import { createServer, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';

import { getRequestListener } from '@hono/node-server';
import { REQUEST_TIMEOUT_MS } from '@warmread/contracts';
import type { Hono } from 'hono';

import { StartupError } from '../errors';
import type { CoreSettings } from '../settings';

/** Longer than a load balancer's usual minute, so that it never reuses a socket as we close it. */
const KEEP_ALIVE_MS = 65_000;
const IDLE_SWEEP_MS = 50;

export interface Listener {
  port: number;
  /** Takes no new request, and resolves once those under way are answered. */
  close(): Promise<void>;
}

async function drain(server: Server): Promise<void> {
  // `close` ends only the connections that are idle now, not those that fall idle afterwards.
  const sweep = setInterval(() => server.closeIdleConnections(), IDLE_SWEEP_MS);
  const cutOff = setTimeout(() => server.closeAllConnections(), REQUEST_TIMEOUT_MS);
  await new Promise(resolve => server.close(resolve));
  clearInterval(sweep);
  clearTimeout(cutOff);
}

export async function listen(app: Hono, address: CoreSettings['address']): Promise<Listener> {
  const handle = getRequestListener(app.fetch);
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_MS, requestTimeout: REQUEST_TIMEOUT_MS },
    (request, response) => void handle(request, response)
  );
  await once(server.listen(address), 'listening').catch(({ message }: Error) => {
    throw new StartupError(`Cannot use WARMREAD_API_HOST and WARMREAD_API_PORT: ${message}`);
  });
  return { port: (server.address() as AddressInfo).port, close: () => drain(server) };
}
