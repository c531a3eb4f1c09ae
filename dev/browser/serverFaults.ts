import { READING_LIMITS, type ApiError, type QuotaStatus } from '@warmread/contracts';
import type { Connect, Plugin } from 'vite';

function spentQuota(): QuotaStatus {
  const { day } = READING_LIMITS.free;
  const resetsAt = new Date(new Date().setUTCHours(24, 0, 0, 0)).toISOString();
  return {
    dayUsed: day,
    dayLimit: day,
    monthUsed: day,
    monthLimit: null,
    resetsAt,
    tier: 'free',
    plan: null,
    expiresAt: null,
  };
}

const answer =
  (status: number, body: () => QuotaStatus | ApiError): Connect.SimpleHandleFunction =>
  (_request, response) =>
    response.writeHead(status, { 'Content-Type': 'application/json' }).end(JSON.stringify(body()));

/** Addresses that fail over real HTTP, so that the app's own client meets each failure. */
export function serverFaults(serverIsDown: boolean): Plugin {
  const busy = answer(503, () => ({ error: 'busy' }));
  const serve = ({ middlewares }: { middlewares: Connect.Server }): void => {
    middlewares.use('/fault/429', answer(429, spentQuota));
    middlewares.use('/fault/503', busy);
    middlewares.use(
      '/fault/declined',
      answer(503, () => ({ error: 'declined' }))
    );
    middlewares.use('/fault/timeout', request => request.resume());
    if (serverIsDown) middlewares.use('/api', busy);
  };
  return { name: 'server-faults', configureServer: serve, configurePreviewServer: serve };
}
