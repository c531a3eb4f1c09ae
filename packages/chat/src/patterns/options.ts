import type { DateRange } from './schema';

export interface PatternOptions {
  /** Counts only what was sent on these days. */
  range?: DateRange;
  /**
   * Awaited whenever about 40 ms of work have passed. The caller hands the thread back here; to
   * cancel, it throws, and that error is passed on.
   */
  pause?: () => Promise<void>;
}
