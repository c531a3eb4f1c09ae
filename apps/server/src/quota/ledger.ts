import { type RawBuilder, sql } from 'kysely';

import type { Database } from '../database';
import { before, periodsAt } from './periods';

/** Outlasts the slowest reading, so only a crashed instance's reservation gets this old. */
export const RESERVATION_MS = 45_000;
export const REPEAT_WINDOW_MS = 5 * 60_000;
const FREE_CALL_SHARDS = 32;

export interface Usage {
  dayUsed: number;
  monthUsed: number;
}

export interface Call {
  subject: string;
  number: number;
}

export interface Claim {
  subject: string;
  fingerprint: string | null;
  /** Null where a limit doesn't apply to this subject. */
  limits: { day: number; month: number | null; calls: number; freeCalls: number | null };
}

interface Attempt extends Usage {
  verdict: 'granted' | 'quotaReached' | 'atCapacity';
  /** The new call's number. Null if it was refused, or if another request took that number. */
  number: number | null;
}

/** A call and its repeat share a slot, so together they are one reading. */
function usageColumns(included: RawBuilder<unknown>, at: Date): RawBuilder<unknown> {
  const { today, firstOfMonth } = periodsAt(at);
  return sql`
    count(distinct slot) filter (where ${included} and day = ${today})::int as "dayUsed",
    count(distinct slot) filter (where ${included} and day >= ${firstOfMonth})::int as "monthUsed"`;
}

/** An aggregate without `group by` always gives one row. */
async function onlyRow<Row>(database: Database, query: RawBuilder<Row>): Promise<Row> {
  const { rows } = await query.execute(database);
  return rows[0]!;
}

/**
 * Checks every limit and reserves a call, in one statement.
 *
 * The primary key is what makes it exact. A call takes the number after the last one that it saw,
 * so of two requests that saw the same rows only one can insert, and the other must look again.
 * Only the ceiling on all free calls is loose: statements that run at the same instant all pass it.
 *
 * A repeat is a request with exactly one live, recent call of the same fingerprint. It joins that
 * call's slot, so it needs no room in the quota. A third such request is a new reading.
 */
export function tryReserve(database: Database, claim: Claim, at: Date): Promise<Attempt> {
  const { subject, fingerprint, limits } = claim;
  const { today, dayStart } = periodsAt(at);
  return onlyRow(
    database,
    sql<Attempt>`
      with calls as (
        select *, fingerprint = ${fingerprint} as same_request,
          state = 'counted'
            or (state = 'reserved' and started_at > ${before(at, RESERVATION_MS)}) as live
        from model_calls where subject = ${subject}
      ), usage as (
        select ${usageColumns(sql`live`, at)},
          count(*) filter (where started_at >= ${dayStart}) as calls_today,
          coalesce(max(number), 0) + 1 as next_number,
          count(*) filter (where live and same_request) = 1
            and min(started_at) filter (where live and same_request)
              > ${before(at, REPEAT_WINDOW_MS)} as is_repeat,
          min(slot) filter (where live and same_request) as first_slot,
          min(day) filter (where live and same_request) as first_day
        from calls
      ), decision as (
        select *, case
          when not is_repeat and ("dayUsed" >= ${limits.day} or "monthUsed" >= ${limits.month})
            then 'quotaReached'
          when calls_today >= ${limits.calls} or ${limits.freeCalls}
            <= (select coalesce(sum(calls), 0) from free_calls where day = ${today})
            then 'atCapacity'
          else 'granted' end as verdict
        from usage
      ), reserved as (
        insert into model_calls (subject, number, slot, day, state, started_at, fingerprint)
        select ${subject}, next_number,
          case when is_repeat then first_slot else next_number end,
          case when is_repeat then first_day else ${today} end,
          'reserved', ${at}, ${fingerprint}
        from decision where verdict = 'granted'
        on conflict do nothing
        returning number
      ), free_call as (
        insert into free_calls (day, shard, calls)
        select ${today}, pg_backend_pid() % ${FREE_CALL_SHARDS}, 1
        from reserved where ${limits.freeCalls !== null}
        on conflict (day, shard) do update set calls = free_calls.calls + 1
      )
      select verdict, "dayUsed", "monthUsed", (select number from reserved) from decision`
  );
}

/** Counts a reserved call, unless it has expired and its slot may be someone else's by now. */
export function commit(
  database: Database,
  { subject, number }: Call,
  at: Date
): Promise<Usage & { committed: boolean }> {
  return onlyRow(
    database,
    sql<Usage & { committed: boolean }>`
      with counted as (
        update model_calls set state = 'counted'
        where subject = ${subject} and number = ${number}
          and started_at > ${before(at, RESERVATION_MS)}
        returning number
      )
      select exists (select from counted) as committed,
        ${usageColumns(sql`(state = 'counted' or number = ${number})`, at)}
      from model_calls where subject = ${subject}`
  );
}

/** Frees the call's slot. Its row stays, since a failed call is billed too. */
export async function release(database: Database, { subject, number }: Call): Promise<void> {
  await database
    .updateTable('model_calls')
    .set({ state: 'released' })
    .where('subject', '=', subject)
    .where('number', '=', number)
    .execute();
}

export function countedUsage(database: Database, subject: string, at: Date): Promise<Usage> {
  const columns = usageColumns(sql`state = 'counted'`, at);
  return onlyRow(
    database,
    sql<Usage>`select ${columns} from model_calls where subject = ${subject}`
  );
}

/** When the first slot that only reservations hold, of those from `fromDay` on, falls free. */
export async function firstLapse(
  database: Database,
  { subject, fromDay }: { subject: string; fromDay: string },
  at: Date
): Promise<Date | undefined> {
  const { rows } = await sql<{ heldSince: Date }>`
    select max(started_at) as "heldSince" from model_calls
    where subject = ${subject} and day >= ${fromDay} and state <> 'released'
    group by slot
    having bool_and(state = 'reserved') and max(started_at) > ${before(at, RESERVATION_MS)}
    order by 1 limit 1`.execute(database);
  return rows[0] && new Date(rows[0].heldSince.getTime() + RESERVATION_MS);
}
