import type { ReportReason } from '@warmread/contracts';
import type { Kysely } from 'kysely';

/** One call to the model, whatever became of it. Quotas are counts of these rows. */
interface ModelCall {
  /** The install or the subscription that it counts against. */
  subject: string;
  /** Counts up for each subject. */
  number: number;
  /** Its own number or, for a repeat, the first call's slot. A slot is one reading of a quota. */
  slot: number;
  /** The UTC day that its slot belongs to. */
  day: string;
  state: 'reserved' | 'counted' | 'released';
  started_at: Date;
  /** Equal for a request and its repeat. */
  fingerprint: string | null;
}

/** A day's calls by all free users, spread over a few rows so that they don't queue for one. */
interface FreeCalls {
  day: string;
  shard: number;
  calls: number;
}

/** A subscription that took over from another, and the subject that both count against. */
interface SubscriptionLink {
  id: string;
  replaces: string;
  subject: string;
}

interface ReportCount {
  day: string;
  reason: ReportReason;
  reports: number;
}

export interface Tables {
  model_calls: ModelCall;
  free_calls: FreeCalls;
  subscription_links: SubscriptionLink;
  report_counts: ReportCount;
}

export type Database = Kysely<Tables>;
