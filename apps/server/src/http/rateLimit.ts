import { getConnInfo } from '@hono/node-server/conninfo';
import type { Context, MiddlewareHandler } from 'hono';
import ipaddr from 'ipaddr.js';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';

import { Refusal } from '../errors';
import type { CoreSettings } from '../settings';

/** Some proxies add the client's port: `203.0.113.7:4711`, `[2001:db8::7]:4711`. */
const WITH_PORT = /^(?:([\d.]+)|\[(.+)\]):\d+$/;

/** Each proxy appends the address it heard from. What comes before ours is the client's to forge. */
function clientAddress(c: Context, trustedProxies: number): string {
  const peer = getConnInfo(c).remote.address ?? '';
  const forwarded = c.req.header('X-Forwarded-For')?.split(',') ?? [];
  const address = [...forwarded, peer].at(-1 - trustedProxies) ?? peer;
  return address.trim().replace(WITH_PORT, '$1$2');
}

/** One IPv6 customer holds a whole /64, so that counts as one address. */
function networkOf(address: string): string {
  if (!address.includes(':') || !ipaddr.isValid(address)) return address;
  return ipaddr.process(address).toByteArray().slice(0, 8).join('.');
}

/** Counts in this instance's memory, so that no address is ever written down. */
export function limitRate(
  { requestsPerMinute, trustedProxies }: CoreSettings['rateLimit'],
  now: () => Date
): MiddlewareHandler {
  const limiter = new RateLimiterMemory({ points: requestsPerMinute, duration: 60 });
  return async (c, next) => {
    const network = networkOf(clientAddress(c, trustedProxies));
    await limiter.consume(network).catch(({ msBeforeNext }: RateLimiterRes) => {
      throw new Refusal('rateLimited', new Date(now().getTime() + msBeforeNext));
    });
    await next();
  };
}
