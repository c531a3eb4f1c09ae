import { type QuotaStatus, READING_LIMITS, readingsLeft } from '@warmread/contracts';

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

/** The day or, once that much use spends it, the month. */
function limitingPeriod({ tier }: Caller, { monthUsed }: ledger.Usage, at: Date) {
  const { today, nextDay, firstOfMonth, nextMonth } = periodsAt(at);
  return monthUsed >= (READING_LIMITS[tier].month ?? Infinity)
    ? { fromDay: firstOfMonth, endsAt: nextMonth }
    : { fromDay: today, endsAt: nextDay };
}

function toStatus(caller: Caller, usage: ledger.Usage, at: Date): QuotaStatus {
  const { dayUsed, monthUsed } = usage;
  const limits = READING_LIMITS[caller.tier];
  return {
    dayUsed,
    dayLimit: limits.day,
    monthUsed,
    monthLimit: limits.month,
    resetsAt: limitingPeriod(caller, usage, at).endsAt.toISOString(),
    tier: caller.tier,
    plan: caller.plan,
    expiresAt: caller.expiresAt?.toISOString() ?? null,
  };
}

export function createQuotas({ database, ceilings, now }: QuotasOptions): Quotas {
  async function statusAt(caller: Caller, at: Date): Promise<QuotaStatus> {
    return toStatus(caller, await ledger.countedUsage(database, caller.subject, at), at);
  }

  /**
   * `held` includes reservations, which refuse a request but aren't readings yet and may never be.
   * While it is they that fill the quota, the time to come back is when the first of them lapses.
   */
  async function refusal(caller: Caller, held: ledger.Usage, at: Date): Promise<QuotaReached> {
    const { subject } = caller;
    const { fromDay, endsAt } = limitingPeriod(caller, held, at);
    // Asked before the count, so that a reservation counted in between isn't missed by both.
    const lapsesAt = (await ledger.firstLapse(database, { subject, fromDay }, at)) ?? at;
    const quota = await statusAt(caller, at);
    if (readingsLeft(quota) === 0) return new QuotaReached(quota);
    const resetsAt = lapsesAt < endsAt ? lapsesAt : endsAt;
    return new QuotaReached({ ...quota, resetsAt: resetsAt.toISOString() });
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

    if (attempt.verdict === 'quotaReached') throw await refusal(caller, attempt, at);
    if (attempt.verdict === 'atCapacity') throw new Refusal('atCapacity', periodsAt(at).nextDay);
    // A lost race means that another of this caller's requests won, so the ceiling bounds this.
    if (attempt.number === null) return reserve(caller, fingerprint);

    const call = { subject, number: attempt.number };
    return { commit: () => commit(caller, call), release: () => ledger.release(database, call) };
  }

  return { status: caller => statusAt(caller, now()), reserve };
}
