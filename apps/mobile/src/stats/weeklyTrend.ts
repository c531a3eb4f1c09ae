import type { ChatStats } from '@warmread/contracts';

const MIN_WEEKS = 4;
const MIN_MESSAGES = 20;
const CLEAR_CHANGE = 1.25;

export type Trend = 'up' | 'down' | 'steady' | 'revived' | 'tooFew';

const sum = (counts: readonly number[]): number =>
  counts.reduce((total, count) => total + count, 0);

/** The later whole weeks against the earlier ones. A week that is cut short never makes a drop. */
export function weeklyTrend(weekly: ChatStats['weekly'], firstMessageAt: string): Trend {
  const totals = weekly
    .filter(({ weekStart }) => weekStart >= firstMessageAt.slice(0, 10))
    .map(({ self, other }) => self + other);
  const unfinished = totals.pop() ?? 0;
  if (totals.length < MIN_WEEKS || sum(totals) < MIN_MESSAGES) return 'tooFew';

  const half = Math.floor(totals.length / 2);
  const earlier = sum(totals.slice(0, half)) / half;
  const later = sum(totals.slice(-half)) / half;
  if (later > earlier * CLEAR_CHANGE) return 'up';
  if (earlier <= later * CLEAR_CHANGE) return 'steady';
  return unfinished >= earlier ? 'revived' : 'down';
}
