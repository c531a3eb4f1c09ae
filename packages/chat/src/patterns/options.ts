import { createProgress } from '../progress';
import type { DateRange } from './schema';

export type Pause = () => Promise<void>;

export interface PatternOptions {
  /** Counts only what was sent on these days. */
  range?: DateRange;
  /**
   * Awaited whenever about 40 ms of work have passed. The caller hands the thread back here; to
   * cancel, it throws, and that error is passed on.
   */
  pause?: Pause;
}

/** The caller's pause, made cheap to call often: it is skipped until one is due. */
export function pauseWhenDue({ pause }: PatternOptions): Pause {
  const progress = createProgress(pause);
  return () => progress.reach(1);
}
