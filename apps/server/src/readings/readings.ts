import { createHmac } from 'node:crypto';

import { levelOf, type ReadingReply, type ReadingRequest } from '@warmread/contracts';

import { withDeadline } from '../deadline';
import { Fault } from '../errors';
import { describeError, type Logger } from '../log';
import type { Model } from '../model';
import { periodsAt, type Quotas } from '../quota';
import type { Callers } from '../subscribers';
import { enforceRules } from './rules';

export interface ReadingOrder {
  request: ReadingRequest;
  readingLanguage: string;
  proof?: string;
  idempotencyKey?: string;
  /** Aborts when the client hangs up. */
  clientGone: AbortSignal;
}

export interface Readings {
  create(order: ReadingOrder): Promise<ReadingReply>;
}

interface ReadingsOptions {
  callers: Callers;
  quotas: Quotas;
  model: Model;
  deadlineMs: number;
  log: Logger;
  now: () => Date;
}

/**
 * Only the same request under the same key is a repeat. The key is random and isn't kept here, so
 * the fingerprint can't be used to test a guess at the content.
 */
function fingerprintOf({ idempotencyKey, request }: ReadingOrder): string | null {
  if (!idempotencyKey) return null;
  return createHmac('sha256', idempotencyKey).update(JSON.stringify(request)).digest('base64url');
}

export function createReadings(options: ReadingsOptions): Readings {
  const { callers, quotas, model, deadlineMs, log, now } = options;

  async function create(order: ReadingOrder): Promise<ReadingReply> {
    const { request, readingLanguage, proof, clientGone } = order;
    const dueAt = performance.now() + deadlineMs;
    const caller = await callers.identify({ installId: request.installId, proof });
    const reservation = await quotas.reserve(caller, fingerprintOf(order));
    try {
      const brief = { request, readingLanguage, today: periodsAt(now()).today };
      const deadline = { ms: dueAt - performance.now(), cancel: clientGone };
      const draft = await withDeadline(deadline, signal => model.write(brief, signal));
      const reading = enforceRules(draft, request);
      const quota = await reservation.commit();
      if (clientGone.aborted) throw new Fault('cancelled');
      return { ...reading, level: levelOf(reading.score), quota };
    } catch (error) {
      await reservation.release().catch((cause: unknown) => {
        log.warn({ error: describeError(cause) }, 'reservation left to expire');
      });
      throw error;
    }
  }

  return { create };
}
