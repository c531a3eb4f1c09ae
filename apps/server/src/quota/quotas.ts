import { type QuotaStatus, READING_LIMITS } from '@warmread/contracts';

import type { Database } from '../database';
import { Fault, QuotaReached, Refusal } from '../errors';
import type { CoreSettings } from '../settings';
import type { Caller } from '../subscribers';
import * as ledger from './ledger';
import { periodsAt } from './periods';

export interface Reservation {
  /** Counts the reading. */
  commit(): Promise<QuotaStatus>;
  /** Takes it back, even after a commit. */
  release(): Promise<void>;
}

export interface Quotas {
  status(caller: Caller): Promise<QuotaStatus>;
  /** Holds one reading for the caller, or throws `QuotaReached` or an `atCapacity` refusal. */
  reserve(caller: Caller, fingerprint: string | null): Promise<Reservation>;
}

interface QuotasOptions {
  database: Database;
  ceilings: CoreSettings['callCeilings'];
  now: () => Date;
}

function toStatus(caller: Caller, { dayUsed, monthUsed }: ledger.Usage, at: Date): QuotaStatus {
  const limits = READING_LIMITS[caller.tier];
  const { nextDay, nextMonth } = periodsAt(at);
  const monthIsSpent = limits.month !== null && monthUsed >= limits.month;
  return {
    dayUsed,
    dayLimit: limits.day,
    monthUsed,
    monthLimit: limits.month,
    resetsAt: (monthIsSpent ? nextMonth : nextDay).toISOString(),
    tier: caller.tier,
    plan: caller.plan,
    expiresAt: caller.expiresAt?.toISOString() ?? null,
  };
}

export function createQuotas({ database, ceilings, now }: QuotasOptions): Quotas {
  async function status(caller: Caller): Promise<QuotaStatus> {
    const at = now();
    return toStatus(caller, await ledger.countedUsage(database, caller.subject, at), at);
  }

  async function commit(caller: Caller, call: ledger.Call): Promise<QuotaStatus> {
    const at = now();
    const usage = await ledger.commit(database, call, at);
    if (!usage.committed) throw new Fault('reservationExpired');
    return toStatus(caller, usage, at);
  }

  async function reserve(caller: Caller, fingerprint: string | null): Promise<Reservation> {
    const { subject, tier } = caller;
    const limits = {
      ...READING_LIMITS[tier],
      calls: ceilings.perUser[tier],
      freeCalls: tier === 'free' ? ceilings.allFreeUsers : null,
    };
    const at = now();
    const attempt = await ledger.tryReserve(database, { subject, fingerprint, limits }, at);

    if (attempt.verdict === 'quotaReached') throw new QuotaReached(toStatus(caller, attempt, at));
    if (attempt.verdict === 'atCapacity') throw new Refusal('atCapacity', periodsAt(at).nextDay);
    // A lost race means that another of this caller's requests won, so the ceiling bounds this.
    if (attempt.number === null) return reserve(caller, fingerprint);

    const call = { subject, number: attempt.number };
    return { commit: () => commit(caller, call), release: () => ledger.release(database, call) };
  }

  return { status, reserve };
}
